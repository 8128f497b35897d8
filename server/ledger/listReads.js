import { memberships } from "./catalog.js";

// The last whole read of each list: "products", each membership's members, and "subscribers" for them all.

const GONE = {
    products: { isDeleted: true },
    subscribers: { status: "other", state: "left", standing: "left" },
};

const listIdOf = productId => `subscribers ${productId}`;

export const lastListRead = (tables, id) => tables.from("catalogReads").where({ id }).first();

const membershipReadsIn = async tables => {
    const ids = await memberships(tables).pluck("id");
    const reads = await tables.byId("catalogReads", ids.map(listIdOf));
    return { reads: [...reads.values()], unreadIds: ids.filter(id => !reads.has(listIdOf(id))) };
};

export const unreadMemberships = async tables => (await membershipReadsIn(tables)).unreadIds;

const markGone = async (transaction, table, rows, readSequence) => {
    const ids = await rows.whereNot(row => row.where(GONE[table])).pluck("id");
    const gone = ids.map(id => ({ id, ...GONE[table] }));
    await transaction.record(table, gone, readSequence);
};

/** Open apps hear of every finished read, but fetch the list again only if it differs. */
const storeRead = async (transaction, id, { readAt, pages, hasUnreadable }) => {
    const before = await lastListRead(transaction, id);
    const next = transaction.nextChange();
    const change = before && Boolean(before.hasUnreadable) === hasUnreadable ? before.change : next;
    await transaction.put("catalogReads", [{ id, readAt, pages, hasUnreadable, change }]);
};

/** The subscribers are as old as their oldest list. A membership that is new leaves them incomplete. */
const storeSubscribersRead = async transaction => {
    const products = await lastListRead(transaction, "products");
    const { reads, unreadIds } = await membershipReadsIn(transaction);
    const isFirst = !(await lastListRead(transaction, "subscribers"));
    if (!products || (isFirst && unreadIds.length > 0)) return;
    await storeRead(transaction, "subscribers", {
        readAt: reads.length > 0 ? Math.min(...reads.map(({ readAt }) => readAt)) : products.readAt,
        pages: reads.reduce((sum, { pages }) => sum + pages, 0),
        hasUnreadable: unreadIds.length > 0 || reads.some(({ hasUnreadable }) => hasUnreadable),
    });
};

/**
 * Ends a whole read, which began at `readSequence`, of the products or of one membership's subscribers.
 * Gumroad drops what has ended from its lists unannounced.
 */
export const finishListRead = (ledger, { table, productId }, read) =>
    ledger.transact(async transaction => {
        const { readSequence } = read;
        const unseen = transaction.from(table).where("readSequence", "<", readSequence);
        await markGone(
            transaction,
            table,
            productId ? unseen.where({ productId }) : unseen,
            readSequence,
        );
        if (table === "products") {
            const deleted = transaction.from("products").where({ isDeleted: true }).select("id");
            const members = transaction.from("subscribers").whereIn("productId", deleted);
            await markGone(transaction, "subscribers", members, readSequence);
        }
        await storeRead(transaction, productId ? listIdOf(productId) : table, read);
        await storeSubscribersRead(transaction);
    });
