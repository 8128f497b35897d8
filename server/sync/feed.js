import { isoOf } from "../../common/iso.js";
import { CATALOG_JSON, catalogVersion, lastCatalogRead } from "../ledger/catalog.js";
import { changesJson, newestUnreadableAt } from "../ledger/sales.js";
import { estimateOf, progressOf } from "./estimate.js";

const timeOf = ms => (ms ? new Date(ms).toISOString() : null);

/** Subscribers are only as complete as the list of products that they were read by. */
const listStatusOf = async (transaction, table) => {
    const products = await lastCatalogRead(transaction, "products");
    const own = await lastCatalogRead(transaction, table);
    return {
        isRead: Boolean(products && own),
        hasUnreadable: Boolean(products?.hasUnreadable || own?.hasUnreadable),
        readAt: timeOf(own?.readAt),
    };
};

/** What devices mirror: the ledger's changes, and how far they can be trusted. It asks nothing of Gumroad. */
export class Feed {
    constructor({ gumroad, ledger, buyers, tasks, newSales }) {
        Object.assign(this, { gumroad, ledger, buyers, tasks, newSales });
    }

    /** Differs whenever `problem` does, so that a device can say which one it has seen. */
    get problemKey() {
        const { problem } = this.tasks;
        return problem ? [problem.cause, ...problem.unchecked, problem.failures].join("-") : "none";
    }

    /** One page of the sales that changed after `number`. The status holds once the last page is stored. */
    readSales(number) {
        return this.ledger.transact(async transaction => {
            const { rows, ...position } = await transaction.changedAfter("sales", number);
            const changes = await changesJson(transaction, rows);
            return {
                changes,
                ...position,
                sales: changes.flatMap(change => {
                    const buyer = this.buyers.get(change.id);
                    return buyer ? { ...change, ...buyer } : [];
                }),
                ...(await this.#statusOf(transaction)),
            };
        });
    }

    async #statusOf(transaction) {
        const { completeFrom, readAt, areMembersPriced } = transaction.seller;
        const { problem } = this.tasks;
        const isImporting = completeFrom !== 0;
        const members = await listStatusOf(transaction, "subscribers");
        return {
            readAt: timeOf(readAt),
            completeFrom: completeFrom === null ? null : isoOf(completeFrom),
            estimate: isImporting ? await estimateOf(transaction) : null,
            progress: isImporting ? await progressOf(transaction, this.gumroad) : null,
            isCatchingUp: await this.newSales.isBehind(transaction),
            unreadableAt: await newestUnreadableAt(transaction),
            catalogVersion: await catalogVersion(transaction),
            membersReadAt: areMembersPriced && members.isRead ? members.readAt : null,
            problem,
            problemKey: this.problemKey,
            isGumroadReachable: problem?.cause !== "gumroad_failing",
        };
    }

    /** Products or subscribers: all of them, or those that changed after `number`, gone ones included. */
    readCatalog(table, number) {
        return this.ledger.transact(async transaction => {
            const { rows, ...position } = await transaction.changedAfter(table, number ?? 0);
            const { isRead, hasUnreadable } = await listStatusOf(transaction, table);
            const shown = rows
                .filter(row => number !== undefined || !row.isDeleted)
                .map(CATALOG_JSON[table]);
            const reply = { [table]: shown, ...position, isRead, hasUnreadable };
            if (table === "products" || transaction.seller.areMembersPriced) return reply;
            // A newer charge may be unread, so no amount is given, and every row will be sent again.
            return {
                ...reply,
                subscribers: shown.map(row => ({
                    ...row,
                    amountCents: null,
                    lastAmountCents: null,
                })),
                since: position.hasMore ? position.since : `${transaction.epoch}.0`,
            };
        });
    }
}
