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

export const writeProducts = (ledger, { rows, readNo }) =>
    ledger.write(async transaction => {
        const { changes } = await transaction.record("products", rows, readNo);
        for (const { before, row } of changes) {
            if (!before || before.tiers === row.tiers) continue;
            const members = transaction.from("subscribers").where({ productId: row.id });
            await reprice(transaction, await members.pluck("id"));
        }
    });

export const writeSubscribers = (ledger, { rows, readNo }) =>
    ledger.write(async transaction => {
        const { changes } = await transaction.record("subscribers", rows, readNo);
        await reprice(
            transaction,
            changes.map(({ row }) => row.id),
        );
    });

/** Ends a full read that began at `readNo`. Gumroad drops what has ended from its lists unannounced. */
export const finishCatalogRead = (ledger, table, { readNo, pages, hasUnreadable }) =>
    ledger.write(async transaction => {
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
        const isNews = !before || Boolean(before.hasUnreadable) !== hasUnreadable;
        const change = isNews ? transaction.nextChange() : before.change;
        await transaction.put("catalogReads", [
            { id: table, readAt: Date.now(), pages, hasUnreadable, change },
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
