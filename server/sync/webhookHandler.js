import { setTimeout as sleep } from "node:timers/promises";
import PQueue from "p-queue";
import QuickLRU from "quick-lru";
import { mergeRuns } from "../../common/mergeRuns.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { getSale } from "../gumroad/sales.js";

const KINDS = {
    sale: { name: "A sale's webhook", subject: "sales" },
    refund: { name: "A refund's webhook", subject: "refunds" },
    test: { name: "A test purchase's webhook" },
};
const READS_AT_ONCE = 8;
// Past this, more are dropped, and the next refresh or daily pass finds what they named.
const MOST_WAITING = 5000;
const MOST_SEEN = 1000;

/** Reads from Gumroad what a webhook about a sale names. Webhooks are unsigned, so none is believed. */
export class WebhookHandler {
    #parts;
    // A line for each topic, so that a thousand refunds do not hold up the next sale.
    #lines = {};
    // A bundle's products are listed, and each has a webhook, but the ledger holds none of them.
    #seenIds = new QuickLRU({ maxSize: MOST_SEEN });
    #readNewSales;

    constructor({ ledger, reader, worker, readNewSales, cooldownMs, onTestPurchase }) {
        this.#parts = { ledger, reader, worker, onTestPurchase };
        reader.on("page", ({ skippedIds }) =>
            skippedIds.forEach(id => this.#seenIds.set(id, true)),
        );
        // During the cooldown, a burst of sales gathers for one read.
        this.#readNewSales = mergeRuns(() => Promise.all([readNewSales(), sleep(cooldownMs)]));
    }

    handle(event) {
        const { topic, id } = event;
        const line = (this.#lines[topic] ??= new PQueue({ concurrency: READS_AT_ONCE }));
        if (line.size >= MOST_WAITING) return;
        const options = { id, priority: Priority.INTERACTIVE, enqueue: run => line.add(run) };
        this.#parts.worker.run(KINDS[topic], options, ({ send }) => {
            if (topic === "sale") return this.#readSale(send, event);
            return topic === "refund" ? this.#readRefund(send, event) : this.#readTest(send, event);
        });
    }

    #isHeld(id) {
        return this.#parts.ledger.from("sales").where({ id }).first();
    }

    /** Only the list tells a sale from a row that merely looks like one, so nothing is read by id. */
    async #readSale(send, { id, orderId }) {
        const isFound = async () => this.#seenIds.has(id) || this.#isHeld(id);
        if (await isFound()) return;
        await this.#readNewSales();
        if (orderId && !(await isFound())) await this.#parts.reader.readOrder(send, orderId);
    }

    async #readRefund(send, { id, orderId }) {
        const { reader } = this.#parts;
        if (await this.#isHeld(id)) await reader.readById(send, id);
        // The import may have a page on its way that was read before this refund.
        else if (orderId) await reader.readOrder(send, orderId);
    }

    async #readTest(send, { id }) {
        const { ledger, onTestPurchase } = this.#parts;
        if (!id || (await ledger.from("alertedTests").where({ id }).first())) return;
        const { sales, isOwnPurchase } = await getSale(send, id, ledger.seller.buyerId);
        if (!isOwnPurchase || sales.length === 0) return;
        await ledger.transact(transaction => transaction.put("alertedTests", [{ id }]));
        const [{ createdAt }] = sales;
        onTestPurchase({ id, createdAt, kind: "test" });
    }
}
