import QuickLRU from "quick-lru";
import { daysFromToday } from "../days.js";
import { getSale } from "../gumroad/sales.js";
import { Priority } from "../gumroad/share.js";
import { Inbox } from "./inbox.js";
import { LATEST_ARRIVAL_DAYS } from "./newSales.js";
import { readAgain } from "./readAgain.js";

const MOST_SEEN = 1000;

/** Turns one seller's webhooks about sales into as few reads as will do. */
export class Hints {
    // A bundle's products are listed, and each has a webhook, but the ledger holds none of them.
    #seen = new QuickLRU({ maxSize: MOST_SEEN });

    constructor({ gumroad, ledger, reader, tasks, newSales, restMs, onTestPurchase }) {
        Object.assign(this, { gumroad, ledger, reader, newSales, onTestPurchase });
        reader.on("page", ({ seenIds }) => seenIds.forEach(id => this.#seen.set(id, true)));
        const inbox = (name, checks, read) => new Inbox(tasks, { name, checks, restMs }, read);
        // Apart, so that a thousand refunds do not hold up the next sale.
        this.inboxes = {
            sale: inbox("A sale's webhook", "sales", hints => this.#readSales(hints)),
            money: inbox("A refund's webhook", "refunds", hints => this.#readRefunds(hints)),
            test: inbox("A test purchase's webhook", null, hints => this.#readTests(hints)),
        };
    }

    add(hint) {
        this.inboxes[hint.subject].add([hint]);
    }

    #heldOf(hints) {
        return this.ledger.byId(
            "sales",
            hints.map(({ id }) => id),
        );
    }

    /** Only the list tells a sale from a row that merely looks like one, so nothing is read by id. */
    async #readSales(hints) {
        const isUnseen = ({ id }) => !this.#seen.has(id);
        const held = await this.#heldOf(hints);
        const unknown = hints.filter(hint => !held.has(hint.id) && isUnseen(hint));
        if (unknown.length === 0) return;
        await this.newSales.read();
        const found = await this.#heldOf(unknown);
        const send = this.gumroad.sender(Priority.WATCHED);
        const after = daysFromToday(-3 * LATEST_ARRIVAL_DAYS);
        for (const { id, orderId } of unknown.filter(isUnseen)) {
            if (orderId && !found.has(id)) await this.reader.read(send, { orderId, after });
        }
    }

    async #readRefunds(hints) {
        const held = await this.#heldOf(hints);
        const send = this.gumroad.sender(Priority.WATCHED);
        await readAgain(this, send, [...held.values()]);
        // The import may have a page on its way that was read before this refund.
        for (const { id, orderId } of hints) {
            if (orderId && !held.has(id)) await this.reader.read(send, { orderId });
        }
    }

    async #readTests(hints) {
        const { ledger } = this;
        const send = this.gumroad.sender(Priority.WATCHED);
        for (const { id } of hints) {
            if (!id || (await ledger.from("alertedTests").where({ id }).first())) continue;
            const { sales, isOwnPurchase } = await getSale(send, id, ledger.seller.buyerId);
            if (!isOwnPurchase || sales.length === 0) continue;
            await ledger.transact(transaction => transaction.put("alertedTests", [{ id }]));
            this.onTestPurchase(sales[0]);
        }
    }
}
