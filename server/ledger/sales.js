import { isoOf } from "../../common/iso.js";
import { highestIn } from "../db/database.js";
import { reviewSubscriptions } from "./members.js";
import { updateProductTotals } from "./productTotals.js";

// The device files a sale by its time, and a product's present name is in the list of products.
const FIXED_COLUMNS = ["createdAt", "productName", "seenRecurrence", "seenAt", "nextPageKey"];

// What `changeJson` reads. Fetching only these takes half the time of whole rows.
export const CHANGE_COLUMNS = [
    ...["id", "change", "createdAt", "orderId", "productId", "productName", "variant", "quantity"],
    ...["kind", "subscriptionId", "isPlanChange", "isRecurringCharge", "isUpgrade"],
    ...["priceCents", "foreignPrice", "refundedCents", "isRefunded", "isChargedBack"],
];

/** A whole sale but for its buyer. What the ledger has yet to learn of an older row is left out. */
export const changeJson = (row, productName) => ({
    id: row.id,
    createdAt: isoOf(row.createdAt),
    productId: row.productId,
    productName: productName ?? row.productName ?? undefined,
    subscriptionId: row.subscriptionId,
    kind: row.isPlanChange ? "planChange" : row.kind,
    priceCents: row.priceCents,
    refundedCents: row.refundedCents,
    currency: "USD",
    isRefunded: Boolean(row.isRefunded),
    isChargedBack: Boolean(row.isChargedBack),
    change: row.change ?? null,
    ...(row.productName !== null && {
        orderId: row.orderId,
        variant: row.variant,
        isRecurringCharge: Boolean(row.isRecurringCharge),
    }),
    ...(Boolean(row.isUpgrade) && { isUpgrade: true }),
    ...(row.foreignPrice && { foreignPrice: row.foreignPrice }),
    ...(row.quantity > 1 && { quantity: row.quantity }),
});

/** V8 copies a change this way five times as fast as with a spread. */
export const withBuyer = (change, buyer) => Object.assign({}, change, buyer);

/** These rows as changes, each under its product's present name. */
export const changesJson = async (tables, rows) => {
    const products = await tables.byId("products", [...new Set(rows.map(row => row.productId))]);
    return rows.map(row => changeJson(row, products.get(row.productId)?.name));
};

/** A refund that Gumroad's row does not state keeps the amount that the ledger has for it. */
const ledgerRowsOf = async (transaction, { sales, nextKey = null }) => {
    const unstatedIds = sales.filter(sale => sale.isRefundUnstated).map(({ id }) => id);
    const stored = await transaction.byId("sales", unstatedIds);
    return sales.map(({ buyer: _neverStored, ...sale }, place) => ({
        ...sale,
        refundedCents: stored.get(sale.id)?.refundedCents ?? sale.refundedCents,
        nextPageKey: place === sales.length - 1 ? nextKey : null,
    }));
};

/** Marks the rows that could not be read, and drops the marks of those that now could. */
const markUnreadable = async (transaction, { sales, skippedIds, unreadable, readSequence }) => {
    // A row that had no id of its own was marked by its time.
    const ids = [...skippedIds, ...sales.flatMap(({ id, createdAt }) => [id, `at ${createdAt}`])];
    const mendedCount = await transaction
        .from("unreadableSales")
        .whereIn("id", ids)
        .where("readSequence", "<", readSequence)
        .delete();
    await transaction.put(
        "unreadableSales",
        unreadable.map(row => ({ ...row, readSequence })),
    );
    if (mendedCount > 0 || unreadable.length > 0) transaction.nextChange();
};

/** Writes a page of listed sales, and answers with what changed. */
export const writeSales = async (transaction, page) => {
    const rows = await ledgerRowsOf(transaction, page);
    const changes = await transaction.record("sales", rows, page.readSequence, FIXED_COLUMNS);
    const changed = changes.map(({ row }) => row);
    // All members are priced when the import ends. Until then, only trials are told from plan changes.
    const charges = changed.filter(
        ({ subscriptionId, kind }) =>
            subscriptionId && (transaction.isImported || kind === "trial"),
    );
    const subscriptionIds = charges.map(({ subscriptionId }) => subscriptionId);
    const planChangeIds = await reviewSubscriptions(transaction, subscriptionIds);
    for (const row of changed) row.isPlanChange ||= planChangeIds.includes(row.id);
    await updateProductTotals(
        transaction,
        changed.map(({ productId }) => productId),
    );
    await markUnreadable(transaction, page);
    return changes;
};

export const unstatedRefundsIn = tables => tables.from("sales").whereRaw("isRefundUnstated");

/** The time of the newest sale whose worth is not known, or null. */
export const newestUnreadableAt = async tables => {
    const unsettled = unstatedRefundsIn(tables).where({ refundedCents: 0 });
    const newest = await highestIn([tables.from("unreadableSales"), unsettled], "createdAt");
    return newest ? isoOf(newest) : null;
};

/** A map from the seller's days to their sums as Gumroad's summary has them: trials out, chargebacks still in. */
export const sumsByDay = async (tables, filter = {}) => {
    const rows = await tables
        .from("sales")
        .where({ kind: "sale", ...filter })
        .groupBy("day")
        .select("day", tables.db.raw("SUM(refundedCents > 0) AS refundedUnits"))
        .count({ units: "*" })
        .sum({ grossCents: "priceCents" })
        .sum({ refundedCents: "refundedCents" });
    return new Map(rows.map(({ day, ...sums }) => [day, sums]));
};
