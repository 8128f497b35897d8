import { EventEmitter } from "node:events";
import { FIRST_DAY, getSale, getSalesPage } from "../gumroad/sales.js";
import { writeSales } from "../ledger/sales.js";

/**
 * The one path from Gumroad's sales into the ledger, whoever asks. Emits "page" with each page that it
 * has stored, and its `news`: the changes that are not merely the import reaching an old sale.
 */
export class SalesReader extends EventEmitter {
    #ledger;
    #buyers;

    constructor(ledger, buyers) {
        super();
        this.#ledger = ledger;
        this.#buyers = buyers;
    }

    /** `alongside` writes in the same transaction, and its result is this one's. */
    async store(page, alongside) {
        const { news, result } = await this.#ledger.transact(async transaction => {
            const { isImported, seller } = transaction;
            const joinedAt = Math.floor(seller.joinedAt / 1000);
            const isNews = ({ before, row }) => isImported || before || row.createdAt >= joinedAt;
            const changes = await writeSales(transaction, page);
            for (const { id, buyer } of page.sales) this.#buyers.set(id, buyer);
            return { news: changes.filter(isNews), result: await alongside?.(transaction) };
        });
        this.emit("page", { ...page, news });
        return result;
    }

    /** Only for a sale that is known to be listed, as Gumroad answers by id for other rows too. */
    async readById(send, id) {
        await this.store(await getSale(send, id));
    }

    async readOrder(send, orderId) {
        await this.store(await getSalesPage(send, { after: FIRST_DAY, orderId }));
    }
}
