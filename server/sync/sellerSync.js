import { hasPassed } from "../days.js";
import { unlessGumroadFails } from "../gumroad/errors.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { getSummary } from "../gumroad/summary.js";
import { priceAllMembers } from "../ledger/members.js";
import { addMissingProductTotals } from "../ledger/productTotals.js";
import { settleUnstatedRefunds } from "../ledger/unstatedRefunds.js";
import { findDueDays, queueDays, readAuditSummary } from "./audit.js";
import { Catalog } from "./catalog.js";
import { storeEstimate } from "./estimate.js";
import { planDailyPass, planImport } from "./import.js";
import { readNewestPage } from "./newSales.js";
import { RangeQueue } from "./rangeQueue.js";
import { WebhookHandler } from "./webhookHandler.js";
import { WebhookMonitor } from "./webhookMonitor.js";
import { ensureWebhooks } from "./webhooks.js";

const START = { name: "Starting the sync", subject: "history" };
const ESTIMATE = { name: "Estimating history" };
const PRICING = { name: "Pricing members", subject: "members" };
const POLL = { name: "Reading new sales", subject: "sales" };
const AUDIT = { name: "An audit", subject: "refunds" };
const DAILY_PASS = { name: "Planning a daily pass", subject: "history" };
const WEBHOOKS = { name: "Registering webhooks" };
const ALERT = { name: "An alert" };
const REFRESH = { name: "A refresh" };

/** Keeps one seller's ledger equal to Gumroad. It says which jobs run, and when. */
export class SellerSync {
    #parts;
    #queue;
    #catalog;
    #webhookHandler;
    #webhookMonitor;
    #polledAt = Date.now();
    #refreshedAt = Date.now();
    // Apps that were opened together do not all refresh together.
    #jitter = 1 - Math.random() / 4;
    /** `salesChecked` and then `ended` resolve as it goes. What it could not check is the worker's `problem`. */
    latestRefresh = { isDone: true, salesChecked: Promise.resolve(), ended: Promise.resolve() };

    constructor({ gumroad, ledger, reader, worker, announce, webhookUrl, timings, log }) {
        this.#parts = { ledger, reader, worker, announce, webhookUrl, timings, log };
        this.#catalog = new Catalog({ gumroad, ledger, worker });
        const onImported = () => this.#afterImport();
        this.#queue = new RangeQueue({ ledger, reader, worker, onImported });
        this.#webhookHandler = new WebhookHandler({
            ledger,
            reader,
            worker,
            readNewSales: () => this.readNewSales(),
            cooldownMs: timings.webhookCooldownMs,
            onTestPurchase: sale => this.#announce([sale]),
        });
        this.#webhookMonitor = new WebhookMonitor(log);
        reader.on("page", ({ news }) => this.#afterPage(news));
    }

    /** Starts, or after a restart takes up, whatever has not been read yet. */
    start() {
        const { ledger, worker } = this.#parts;
        worker.run(START, {}, async ({ send }) => {
            await this.#catalog.resume();
            if (ledger.seller.importState === "unplanned") await this.#planImport(send);
            else if (!ledger.isImported) this.#estimate();
            else if (!ledger.seller.areMembersPriced) this.#priceMembers();
            await this.#queue.resume();
            await ledger.transact(addMissingProductTotals);
        });
    }

    /** Resolves when every sale made before this call has been read. */
    async readNewSales(priority = Priority.INTERACTIVE) {
        await this.#poll(priority);
        await this.#queue.finish("catchUp", priority);
    }

    /** Reads "products" or "subscribers" again, unless the list is long and was lately read. */
    async readList(table) {
        await this.#catalog.resume();
        await this.#catalog.readUnlessLong(table, Priority.INTERACTIVE);
    }

    /** Reads new sales, audits the ledger, and reads the lists. One that nobody asked for may skip a long list. */
    refresh(priority = Priority.INTERACTIVE) {
        const { worker } = this.#parts;
        this.#refreshedAt = Date.now();
        // A new seller's app is waiting for its first figures.
        for (const kind of [START, ESTIMATE]) worker.promote(kind, priority);
        const salesChecked = Promise.allSettled([
            this.readNewSales(priority),
            this.#audit(priority),
        ])
            .then(() => this.#queue.finish("recheck", priority))
            .then(() => worker.settled(AUDIT));
        const lists = ["products", "subscribers"].map(table =>
            priority === Priority.INTERACTIVE
                ? this.#catalog.read(table, priority)
                : this.#catalog.readUnlessLong(table, priority),
        );
        worker.retryFailed();
        const refresh = { isDone: false, salesChecked };
        refresh.ended = Promise.allSettled([salesChecked, ...lists]).then(
            () => (refresh.isDone = true),
        );
        // As a job, so that a stop waits for it.
        worker.run(REFRESH, {}, () => refresh.ended);
        if (priority === Priority.INTERACTIVE) this.latestRefresh = refresh;
    }

    /** Called while an app listens. Any webhook can be lost, so polls do not depend on them. */
    pollIfDue() {
        const { worker, timings } = this.#parts;
        if (hasPassed(this.#refreshedAt, timings.refreshPollMs * this.#jitter)) {
            this.refresh(Priority.POLL);
        } else if (hasPassed(this.#polledAt, timings.pollMs)) {
            this.#poll(Priority.POLL);
            worker.retryFailed();
        }
    }

    handleWebhook(event) {
        this.#webhookMonitor.noteWebhook();
        if (event.topic !== "subscription") this.#webhookHandler.handle(event);
        else if (event.id) this.#catalog.readMember(event.id);
    }

    ensureWebhooks(priority) {
        const { worker, webhookUrl } = this.#parts;
        worker.run(WEBHOOKS, { priority }, async ({ send }) =>
            this.#webhookMonitor.noteRegistration(await ensureWebhooks(send, webhookUrl)),
        );
    }

    /** Resolves once the pass has been queued. */
    startDailyPass() {
        const { ledger, worker } = this.#parts;
        return worker.run(DAILY_PASS, {}, async () => {
            this.#queue.start(await planDailyPass(ledger));
            this.refresh(Priority.UPKEEP);
        });
    }

    async #planImport(send) {
        const { ledger, log } = this.#parts;
        log.info("Importing");
        const polledOffset = this.#poll(Priority.BULK).catch(() => null);
        const summary = await unlessGumroadFails(getSummary(send));
        await planImport(ledger, summary);
        this.#estimate(summary, polledOffset);
    }

    #estimate(summaryAtHand, polledOffset) {
        const { ledger, worker } = this.#parts;
        worker.run(ESTIMATE, {}, async ({ send }) => {
            const summary = !ledger.isImported && (summaryAtHand ?? (await getSummary(send)));
            if (summary) await storeEstimate(ledger, send, summary, polledOffset);
        });
    }

    #afterImport() {
        this.#parts.log.info("Imported");
        this.#priceMembers();
        // Gumroad can skip a row at a page's edge, which an audit finds.
        this.#audit(Priority.BULK);
    }

    #priceMembers() {
        const { ledger, worker } = this.#parts;
        worker.run(PRICING, {}, () => priceAllMembers(ledger));
    }

    /** Resolves with the seller's offset from UTC, if the page had a sale. */
    #poll(priority) {
        const { ledger, reader, worker } = this.#parts;
        this.#polledAt = Date.now();
        return worker.run(POLL, { priority }, async job => {
            const { page, ranges } = await readNewestPage(ledger, reader, job.send);
            this.#queue.start(ranges, job.priority);
            return page.utcOffset;
        });
    }

    #audit(priority) {
        const { ledger, worker } = this.#parts;
        return worker.run(AUDIT, { priority }, async job => {
            const summary = await readAuditSummary(ledger, job.send);
            if (!summary) return;
            if ((await findDueDays(ledger, summary)).length > 0) {
                // A sale that is merely newer than the last poll must not have its whole day read.
                await Promise.allSettled([this.readNewSales(job.priority)]);
                const days = await findDueDays(ledger, summary);
                this.#queue.start(await queueDays(ledger, summary, days), job.priority);
            }
            await settleUnstatedRefunds(ledger, summary);
        });
    }

    #afterPage(news) {
        const newSales = news.filter(({ before }) => !before).map(({ row }) => row);
        if (newSales.length > 0) this.#webhookMonitor.noteNewSales();
        this.#catalog.noteNewSales(newSales);
        this.#announce(newSales.filter(({ isPlanChange }) => !isPlanChange));
        // Only the summary can say how much was refunded.
        if (news.some(({ row }) => row.isRefundUnstated)) this.#audit(Priority.INTERACTIVE);
    }

    #announce(sales) {
        const { worker, announce } = this.#parts;
        if (sales.length > 0) worker.run(ALERT, { id: sales[0].id }, () => announce(sales));
    }
}
