import { setTimeout as sleep } from "node:timers/promises";
import { mergeRuns } from "../../common/mergeRuns.js";
import { getSale } from "../gumroad/sales.js";
import { drain } from "./audit.js";

// Past this, hints are dropped and the audit finds what they named.
const MOST_WAITING = 5000;
const SALES_PER_PAGE = 10;
const MOST_UNHINTED_PAGES = 30;

/** Turns one seller's webhooks, and the polls that stand in for them, into as few reads as will do. */
export class Hints {
    #waiting = new Map();
    #inHand = new Map();
    #isPollDue = false;
    #polledAt = 0;
    #areWebhooksArriving = false;

    constructor(shop) {
        this.shop = shop;
    }

    add(hint) {
        this.#areWebhooksArriving = true;
        if (hint.subject === "subscription") {
            if (hint.id) this.shop.catalog.noteSubscription(hint.id);
            return;
        }
        if (this.#waiting.size < MOST_WAITING) {
            this.#waiting.set(`${hint.subject} ${hint.id}`, hint);
        }
        this.shop.jobs.start("A webhook", this.#runRound());
    }

    noteArrivals(sales) {
        const isAnnounced = ({ id }) =>
            this.#inHand.has(`sale ${id}`) || this.#waiting.has(`sale ${id}`);
        if (!sales.every(isAnnounced)) this.#areWebhooksArriving = false;
    }

    /** Called while an app listens. Polls often unless webhooks are known to work. */
    pollIfDue() {
        const { shop } = this;
        const { pollMs, slowPollMs } = shop.timings;
        const isCalm = this.#areWebhooksArriving && shop.isReachable && this.#waiting.size === 0;
        const quietMs = Date.now() - Math.max(this.#polledAt, shop.newestReadAt ?? 0);
        if (shop.isReachable && quietMs < (isCalm ? slowPollMs : pollMs)) return;
        this.#polledAt = Date.now();
        this.#isPollDue = true;
        shop.jobs.start("A poll", this.#runRound());
        if (Date.now() - shop.auditedAt >= slowPollMs) shop.audit();
    }

    #runRound = mergeRuns(async () => {
        const isPoll = this.#isPollDue;
        this.#isPollDue = false;
        this.#inHand = this.#waiting;
        this.#waiting = new Map();
        try {
            await this.#read([...this.#inHand.values()], isPoll);
        } catch (error) {
            // Gumroad will not send them again, so they wait for the next webhook or poll.
            if (error.isPassing) {
                this.#waiting = new Map([...this.#inHand, ...this.#waiting].slice(0, MOST_WAITING));
            }
            throw error;
        } finally {
            this.#inHand = new Map();
            await sleep(this.shop.timings.hintRestMs, null, { signal: this.shop.jobs.signal });
        }
    });

    async #read(hints, isPoll) {
        const { shop } = this;
        const send = shop.sender();
        const held = await shop.ledger.byId(
            "sales",
            hints.map(({ id }) => id),
        );
        const missing = hints.filter(({ subject, id }) => subject !== "test" && !held.has(id));
        if (isPoll || missing.length > 0) await this.#findSales(send, missing);
        for (const { subject, id } of hints) {
            if (subject === "money" && held.has(id)) await shop.takeIn(await getSale(send, id));
            if (subject === "test" && id) await this.#announceTest(send, id);
        }
    }

    /** Only the list tells a sale from a row that merely looks like one, so nothing is read by id. */
    async #findSales(send, hints) {
        const { shop } = this;
        const missing = new Map(hints.map(({ id, orderId }) => [id, orderId]));
        let pagesLeft = MOST_UNHINTED_PAGES + Math.floor(missing.size / SALES_PER_PAGE);
        for await (const page of shop.readSales(send)) {
            for (const id of page.seenIds) missing.delete(id);
            // A page of nothing but new sales has more behind it, and is the cheapest way to them.
            const isAllNew = shop.seller.isHistoryRead && page.newCount === page.sales.length;
            if (!isAllNew) pagesLeft = Math.min(pagesLeft, Math.ceil(missing.size / 2));
            if (--pagesLeft <= 0) break;
        }
        for (const orderId of missing.values()) {
            if (orderId) await drain(shop.readSales(send, { orderId }));
        }
    }

    async #announceTest(send, saleId) {
        const { ledger, relay, seller } = this.shop;
        if (await ledger.from("alertedTests").where({ id: saleId }).first()) return;
        const { sales, isOwnPurchase } = await getSale(send, saleId, seller.buyerId);
        if (!isOwnPurchase || sales.length === 0) return;
        await ledger.write(transaction => transaction.put("alertedTests", [{ id: saleId }]));
        await relay.announce(seller.id, sales);
        this.shop.emit("news");
    }
}
