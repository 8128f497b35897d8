import { highestIn } from "../db/database.js";
import { reprice } from "./amounts.js";

const GONE = { products: { isDeleted: true }, subscribers: { status: "other" } };

export const CATALOG_JSON = {
    products: row => ({
        id: row.id,
        name: row.name,
        published: Boolean(row.published),
        priceCents: row.priceCents,
        priceRecurrence: row.priceRecurrence,
        currency: row.currency,
        isSubscription: Boolean(row.isSubscription),
        recurrences: JSON.parse(row.recurrences),
        salesCount: row.salesCount,
        revenueCents: row.revenueCents,
        isDeleted: Boolean(row.isDeleted),
        change: row.change,
    }),
    subscribers: ({ id, productId, recurrence, status, amountCents, change }) => ({
        id,
        productId,
        recurrence,
        status,
        amountCents,
        change,
    }),
};

/** The subscribers whose amounts may have changed with these rows. */
const AFFECTED_MEMBERS = {
    products: (transaction, changes) => {
        const repriced = changes.filter(({ before, row }) => before && before.tiers !== row.tiers);
        const productIds = repriced.map(({ row }) => row.id);
        return transaction.from("subscribers").whereIn("productId", productIds).pluck("id");
    },
    subscribers: (transaction, changes) => changes.map(({ row }) => row.id),
};

/** Writes a page of "products" or "subscribers". */
export const writeCatalog = (ledger, table, { rows, readNo }) =>
    ledger.transact(async transaction => {
        const changes = await transaction.record(table, rows, readNo);
        await reprice(transaction, await AFFECTED_MEMBERS[table](transaction, changes));
    });

/** Ends a full read that began at `readNo`. Gumroad drops what has ended from its lists unannounced. */
export const finishCatalogRead = (ledger, table, { readNo, readAt, pages, hasUnreadable }) =>
    ledger.transact(async transaction => {
        const unseen = await transaction
            .from(table)
            .where("readNo", "<", readNo)
            .whereNot(GONE[table])
            .pluck("id");
        await transaction.record(
            table,
            unseen.map(id => ({ id, ...GONE[table] })),
            readNo,
        );
        const before = await lastCatalogRead(transaction, table);
        // Open apps hear of every finished read, but fetch the list again only if it differs.
        const next = transaction.nextChange();
        const change =
            before && Boolean(before.hasUnreadable) === hasUnreadable ? before.change : next;
        await transaction.put("catalogReads", [
            { id: table, readAt, pages, hasUnreadable, change },
        ]);
    });

export const lastCatalogRead = (ledger, table) =>
    ledger.from("catalogReads").where({ id: table }).first();

export const memberships = ledger =>
    ledger.from("products").where({ isSubscription: true, isDeleted: false });

/** A number that moves whenever a product, a subscriber or their completeness changes. */
export const catalogVersion = ledger => {
    const tables = ["products", "subscribers", "catalogReads"];
    return highestIn(
        tables.map(table => ledger.from(table)),
        "change",
    );
};
