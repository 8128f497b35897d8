import { isoOf } from "../../common/iso.js";
import { DAY_SECONDS, startOf, utcDayOf } from "../days.js";
import { highestIn } from "../db/database.js";
import { reviewSubscriptions } from "./members.js";
import { recountProducts } from "./productCounts.js";

// The device files a sale by its time, and a product's present name is in the list of products.
const FIXED_COLUMNS = [
    "createdAt",
    "orderId",
    "productName",
    "variant",
    "isRecurringCharge",
    "seenRecurrence",
    "seenAt",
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

/** These rows as changes, each under its product's present name. */
export const changesJson = async (tables, rows) => {
    const products = await tables.byId("products", [...new Set(rows.map(row => row.productId))]);
    return rows.map(row => changeJson(row, products.get(row.productId)?.name));
};

/** A refund that Gumroad's row does not state keeps the amount that the ledger has for it. */
const ledgerRowsOf = async (transaction, sales) => {
    const unstatedIds = sales.filter(sale => sale.isRefundUnstated).map(({ id }) => id);
    const stored = await transaction.byId("sales", unstatedIds);
    return sales.map(({ buyer: _neverStored, ...sale }) => ({
        ...sale,
        refundedCents: stored.get(sale.id)?.refundedCents ?? sale.refundedCents,
    }));
};

/** Writes a page of listed sales, and answers with what changed. */
export const writeSales = (ledger, { sales, unreadable, readNo }) =>
    ledger.transact(async transaction => {
        const rows = await ledgerRowsOf(transaction, sales);
        const changes = await transaction.record("sales", rows, readNo, FIXED_COLUMNS);
        const subscriptionIds = changes.map(({ row }) => row.subscriptionId).filter(Boolean);
        const planChangeIds = await reviewSubscriptions(transaction, subscriptionIds);
        for (const { row } of changes) row.isPlanChange ||= planChangeIds.includes(row.id);
        await recountProducts(
            transaction,
            changes.map(({ row }) => row.productId),
        );
        const mendedCount = await transaction
            .from("unreadableSales")
            .whereIn(
                "id",
                rows.map(row => row.id),
            )
            .where("readNo", "<", readNo)
            .delete();
        await transaction.put(
            "unreadableSales",
            unreadable.map(row => ({ ...row, readNo })),
        );
        if (mendedCount > 0 || unreadable.length > 0) transaction.nextChange();
        return changes;
    });

export const unstatedRefundsIn = tables => tables.from("sales").whereRaw("isRefundUnstated");

/** The time of the newest sale whose worth is not known, or null. */
export const newestUnreadableAt = async tables => {
    const unsettled = unstatedRefundsIn(tables).where({ refundedCents: 0 });
    const newest = await highestIn([tables.from("unreadableSales"), unsettled], "createdAt");
    return newest ? isoOf(newest) : null;
};

export const countOf = async query => (await query.count({ count: "*" }).first()).count;

/** The sales of the UTC days from `after` up to `before`. */
export const salesIn = (tables, { after, before }, table = "sales") =>
    tables.from(table).whereBetween("createdAt", [startOf(after), startOf(before) - 1]);

/** How many sales each UTC day of a range holds. */
export const countsByDay = async (ledger, range) => {
    const rows = await salesIn(ledger, range)
        .select(ledger.db.raw(`createdAt - createdAt % ${DAY_SECONDS} AS start`))
        .count({ count: "*" })
        .groupBy("start");
    return new Map(rows.map(({ start, count }) => [utcDayOf(start), count]));
};

/** The seller's day of the oldest sale, or null. */
export const oldestDayIn = async ledger =>
    (await ledger.from("sales").min({ oldest: "day" }).first()).oldest;

/** Each day's figures as Gumroad's summary counts them: trials out, chargebacks still in. */
export const daySums = ledger =>
    ledger
        .from("sales")
        .where({ kind: "sale" })
        .groupBy("day")
        .select("day")
        .count({ units: "*" })
        .sum({ grossCents: "priceCents" })
        .sum({ refundedCents: "refundedCents" });
