import { isoOf } from "../../common/iso.js";
import { worthOf } from "../../src/Revenue/worth.js";
import { reprice } from "./amounts.js";

// The device files a sale by its time, so the time first seen stands.
const FIXED_COLUMNS = ["createdAt"];

/** A sale's money state, as a change carries it. */
export const changeJson = row => ({
    id: row.id,
    createdAt: isoOf(row.createdAt),
    kind: row.kind,
    priceCents: row.priceCents,
    refundedCents: row.refundedCents,
    isRefunded: Boolean(row.isRefunded),
    isChargedBack: Boolean(row.isChargedBack),
    change: row.change ?? null,
});

export const saleJson = (row, details) => ({
    ...changeJson(row),
    productId: row.productId,
    subscriptionId: row.subscriptionId,
    currency: "USD",
    ...details,
});

const ledgerRowOf = ({ details: _forTheDevice, ...sale }) => ({
    ...sale,
    worthCents: worthOf(sale),
});

/** Writes a page of listed sales. Answers with them as the ledger now has them, and with what changed. */
export const writeSales = (ledger, { sales, unreadable, readNo }) =>
    ledger.write(async transaction => {
        const rows = sales.map(ledgerRowOf);
        const { stored, changes } = await transaction.record("sales", rows, readNo, FIXED_COLUMNS);
        await reprice(transaction, changes.map(({ row }) => row.subscriptionId).filter(Boolean));
        await transaction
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
        return { sales: sales.map(sale => saleJson(stored.get(sale.id), sale.details)), changes };
    });

export const markHistoryRead = ledger =>
    ledger.write(async transaction => {
        await transaction
            .db("sellers")
            .where({ id: ledger.sellerId })
            .update({ isHistoryRead: true });
        await reprice(transaction, await transaction.from("subscribers").pluck("id"));
    });

export const newestUnreadableAt = async ledger => {
    const { newest } = await ledger.from("unreadableSales").max({ newest: "createdAt" }).first();
    return newest === null ? null : isoOf(newest);
};

/** Each day's figures as Gumroad's summary counts them: trials out, chargebacks still in. */
export const daySums = (ledger, where = {}) =>
    ledger
        .from("sales")
        .where({ kind: "sale", ...where })
        .groupBy("day")
        .select("day")
        .count({ units: "*" })
        .sum({ grossCents: "priceCents" })
        .sum({ refundedCents: "refundedCents" });

export const productSums = (ledger, where = {}) =>
    ledger
        .from("sales")
        .where(where)
        .groupBy("productId")
        .select("productId")
        .sum({ worthCents: "worthCents" });
