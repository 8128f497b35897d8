import { EventEmitter } from "node:events";
import { getSale } from "../gumroad/sales.js";
import { salesPages } from "../gumroad/salesPages.js";
import { writeSales } from "../ledger/sales.js";

/**
 * The one path from Gumroad's sales into the ledger, whoever asks.
 * Emits "page" with each page that it has stored, and its `changes`. A change `isBackfill` when it
 * is only the import reaching an old sale.
 */
export class SalesReader extends EventEmitter {
    constructor({ ledger, buyers }) {
        super();
        this.setMaxListeners(0);
        Object.assign(this, { ledger, buyers });
    }

    /** Stores and yields the pages of `range`, newest first, down to `untilAt` if it has one. */
    async *pages(send, { untilAt = null, ...range }) {
        for await (const page of salesPages(send, range)) {
            await this.store(page);
            const isLast = untilAt !== null && page.oldestAt < untilAt;
            yield isLast ? { ...page, rest: null } : page;
            if (isLast) return;
        }
    }

    async read(send, range) {
        const pages = this.pages(send, range);
        while (!(await pages.next()).done);
    }

    /** Only for a sale that is known to be listed. */
    async readById(send, id) {
        await this.store(await getSale(send, id));
    }

    async store(page) {
        // First, as the write wakes the apps that will ask for them.
        for (const { id, buyer } of page.sales) this.buyers.set(id, buyer);
        const { completeFrom, joinedAt } = this.ledger.seller;
        const importedFrom = completeFrom ?? Math.floor(joinedAt / 1000);
        const changes = (await writeSales(this.ledger, page)).map(({ before, row }) => ({
            before,
            row,
            isBackfill: !before && row.createdAt < importedFrom,
        }));
        this.emit("page", { ...page, changes });
    }
}
