import { nowInSeconds } from "../days.js";
import { memberships } from "./catalog.js";
import { outdatedIdsIn, reviewSubscriptions } from "./members.js";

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
    return transaction.record(table, gone, readSequence);
};

/**
 * Marks these unlisted `members` as gone, and answers with the ids of those who were alive. No page will
 * name any of them again, so it is here that they drop out of MRR's movement in time.
 */
const reviewUnlisted = async (transaction, members, readSequence) => {
    const now = nowInSeconds();
    const changes = await markGone(transaction, "subscribers", members.clone(), readSequence);
    const ids = [...changes.map(({ row }) => row.id), ...(await outdatedIdsIn(members, now))];
    await reviewSubscriptions(transaction, ids, now);
    return changes.filter(({ before }) => before.state === "alive").map(({ row }) => row.id);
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
 * Gumroad drops what has ended from its lists unannounced. Resolves with the ids of the members who
 * have vanished from a list with no sign that they would.
 */
export const finishListRead = (ledger, { table, productId }, read) =>
    ledger.transact(async transaction => {
        const { readSequence } = read;
        const unseen = transaction.from(table).where("readSequence", "<", readSequence);
        let vanishedIds = [];
        if (table === "products") {
            await markGone(transaction, table, unseen, readSequence);
            const deleted = transaction.from("products").where({ isDeleted: true }).select("id");
            const members = transaction.from("subscribers").whereIn("productId", deleted);
            await reviewUnlisted(transaction, members, readSequence);
        } else {
            vanishedIds = await reviewUnlisted(
                transaction,
                unseen.where({ productId }),
                readSequence,
            );
        }
        await storeRead(transaction, productId ? listIdOf(productId) : table, read);
        await storeSubscribersRead(transaction);
        return vanishedIds;
    });
