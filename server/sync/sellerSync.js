import { hasPassed } from "../days.js";
import { sessionEnded } from "../errors.js";
import { GumroadClient } from "../gumroad/client.js";
import { Priority } from "../gumroad/share.js";
import { allEnded, Jobs } from "../jobs.js";
import { reviewOldAmounts } from "../ledger/members.js";
import { countUncountedProducts } from "../ledger/productCounts.js";
import { audit } from "./audit.js";
import { Catalog } from "./catalog.js";
import { runDailyPass } from "./dailyPass.js";
import { Feed } from "./feed.js";
import { Hints } from "./hints.js";
import { Import } from "./import.js";
import { Inbox } from "./inbox.js";
import { NewSales } from "./newSales.js";
import { SalesReader } from "./reader.js";
import { RecentChanges } from "./recentChanges.js";
import { RollingReread } from "./rollingReread.js";
import { Tasks } from "./tasks.js";
import { Walks } from "./walks.js";
import { ensureWebhooks } from "./webhooks.js";

/** Keeps one seller's ledger equal to Gumroad. It wires the parts together, and says when each runs. */
export class SellerSync {
    #refresh = { isDone: true, ended: Promise.resolve() };
    #refreshedAt = Date.now();
    // Apps that were opened together do not all refresh together.
    #jitter = 1 - Math.random() / 4;

    constructor({ ledger, buyers, sessions, transport, relay, webhookUrl, timings, log }) {
        const { sellerId } = ledger;
        const jobs = new Jobs(log);
        const tasks = new Tasks({ jobs, retry: timings.taskRetry });
        const gumroad = new GumroadClient({ sellerId, sessions, transport, signal: jobs.signal });
        const reader = new SalesReader({ ledger, buyers });
        const parts = { gumroad, ledger, reader, tasks };
        const recent = new RecentChanges();
        const newSales = new NewSales(parts);
        const catalog = new Catalog({ ...parts, restMs: timings.catalogRestMs });
        const reread = new RollingReread(parts);
        const alerts = new Inbox(tasks, { name: "An alert" }, sales =>
            relay.announce(sellerId, sales),
        );
        Object.assign(this, { ...parts, jobs, newSales, catalog, reread, timings });

        this.audit = tasks.add({ name: "An audit", checks: "refunds" }, () =>
            audit({ ledger, reader, recent }, gumroad.sender(Priority.WATCHED)),
        );
        this.import = new Import({
            ...parts,
            log,
            timings,
            newSales,
            subscribers: catalog.subscribers,
            // Gumroad can skip a row at a page's edge, which the audit finds.
            onFinished: () => this.audit.run(),
        });
        this.hints = new Hints({
            ...parts,
            newSales,
            restMs: timings.hintRestMs,
            onTestPurchase: sale => alerts.add([{ ...sale, kind: "test" }]),
        });
        this.webhooks = tasks.add({ name: "Registering webhooks" }, async () => {
            if (await ensureWebhooks(gumroad.sender(Priority.BACKGROUND), webhookUrl)) return;
            log.warn("Gumroad takes no webhook at PUBLIC_URL, so sales show only by polling.");
        });
        this.dailyPass = tasks.add({ name: "A daily pass", checks: "history" }, () =>
            runDailyPass({ gumroad, ledger, reader, recent, newSales, catalog, reread }),
        );
        this.upgrade = tasks.add(
            { name: "Working out what an earlier release stored", checks: "members" },
            async () => {
                await reviewOldAmounts(ledger);
                await ledger.transact(countUncountedProducts);
            },
        );
        this.feed = new Feed({ gumroad, ledger, buyers, tasks, newSales });
        this.walks = new Walks({
            ...parts,
            buyers,
            jobs,
            newSales,
            importing: this.import.task,
            timings,
        });

        reader.on("page", ({ changes }) => {
            const live = changes.filter(change => !change.isBackfill);
            const arrivals = live
                .filter(({ before, row }) => !before && !row.isPlanChange)
                .map(({ row }) => row);
            recent.note(changes);
            catalog.noteSales(live);
            // Only the summary can say how much was refunded.
            if (live.some(({ row }) => row.isRefundUnstated)) this.audit.run();
            alerts.add(arrivals);
        });
    }

    /** Starts, or after a restart takes up, whatever has not been read yet. */
    start() {
        if (!this.ledger.isImported) this.newSales.firstPage.run();
        for (const task of [
            this.upgrade,
            this.import.task,
            this.newSales.catchUp,
            this.reread.task,
        ]) {
            task.run();
        }
        this.jobs.track(this.catalog.products.readOnce());
        if (this.ledger.isImported) this.import.members.run();
    }

    noteWebhook(hint) {
        if (hint.subject === "subscription") this.catalog.noteSubscription(hint.id);
        else this.hints.add(hint);
    }

    /** The latest refresh: `{ isDone, ended }`. What it could not check shows in the feed's `problem`. */
    get latestRefresh() {
        return this.#refresh;
    }

    /** Reads new sales, audits the ledger, and reads the short lists again. */
    refresh() {
        this.#refreshedAt = Date.now();
        const work = allEnded([
            this.newSales.read().then(() => this.audit.run()),
            this.catalog.refresh(),
        ]);
        this.tasks.retryFailed();
        const refresh = { isDone: false };
        refresh.ended = this.jobs.track(
            Promise.allSettled([work]).then(() => (refresh.isDone = true)),
        );
        this.#refresh = refresh;
    }

    /** Called while an app listens. Any webhook can be lost, so polls do not depend on them. */
    pollIfDue(slowdown) {
        const { pollMs, refreshPollMs } = this.timings;
        const { firstPage } = this.newSales;
        if (hasPassed(this.#refreshedAt, refreshPollMs * slowdown * this.#jitter)) {
            this.refresh();
        } else if (!firstPage.isRunning && hasPassed(firstPage.startedAt, pollMs * slowdown)) {
            firstPage.run();
            this.tasks.retryFailed();
        }
    }

    startDailyPass() {
        if (this.dailyPass.isRunning || this.dailyPass.error) return;
        this.webhooks.run();
        this.dailyPass.run();
    }

    stop() {
        return this.jobs.stop(sessionEnded());
    }
}
