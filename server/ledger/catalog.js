import { nowInSeconds } from "../days.js";
import { highestIn } from "../db/database.js";
import { isOutdated, reviewSubscriptions } from "./members.js";
import { addMissingProductTotals } from "./productTotals.js";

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
        countedSales: row.countedSales,
        isPayWhatYouWant: Boolean(row.isPayWhatYouWant),
        revenueCents: row.countedCents ?? row.revenueCents,
        isDeleted: Boolean(row.isDeleted),
        change: row.change,
    }),
    subscribers: row => ({
        id: row.id,
        productId: row.productId,
        recurrence: row.paidRecurrence ?? row.recurrence,
        status: row.status,
        standing: row.standing,
        amountCents: row.standing === "notCharged" ? 0 : row.amountCents,
        lastAmountCents: row.amountCents,
        isEstimate: Boolean(row.isEstimate),
        change: row.change,
    }),
};

/** Works out again what a page of each table may have changed: products' counts, and members' prices. */
const REVIEWS = {
    // A member's own price does not move with the list, which can only settle an estimate.
    products: async (transaction, rows, changes) => {
        await addMissingProductTotals(transaction);
        const productIds = changes
            .filter(({ before, row }) => before && before.tiers !== row.tiers)
            .map(({ row }) => row.id);
        const members = transaction.from("subscribers").whereIn("productId", productIds);
        await reviewSubscriptions(
            transaction,
            await members.where({ isEstimate: true }).pluck("id"),
        );
    },
    subscribers: async (transaction, rows, changes) => {
        const now = nowInSeconds();
        const stored = await transaction.whereIn(
            "subscribers",
            "id",
            rows.map(({ id }) => id),
        );
        const outdated = stored.filter(member => isOutdated(member, now));
        const ids = [...changes.map(({ row }) => row), ...outdated].map(({ id }) => id);
        await reviewSubscriptions(transaction, ids, now);
    },
};

/** Writes a page of "products" or "subscribers". */
export const writeCatalog = (ledger, table, { rows, readSequence }) =>
    ledger.transact(async transaction => {
        await REVIEWS[table](
            transaction,
            rows,
            await transaction.record(table, rows, readSequence),
        );
    });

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
