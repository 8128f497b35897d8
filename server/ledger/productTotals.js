import { batchesOf } from "../db/database.js";

/**
 * Sums these products' sales again, as the Dashboard sums them. Gumroad's own totals lag behind its
 * sales, and for a membership count its members. Nothing is summed before the import has ended.
 */
export const updateProductTotals = async (transaction, productIds) => {
    if (!transaction.isImported) return;
    for (const ids of batchesOf([...new Set(productIds)])) {
        const totals = await transaction
            .from("sales")
            .whereIn("productId", ids)
            .where({ kind: "sale", isRefunded: false, isChargedBack: false })
            .groupBy("productId")
            .select("productId", transaction.db.raw("SUM(priceCents - refundedCents) AS cents"))
            .count({ count: "*" });
        for (const product of await transaction.whereIn("products", "id", ids)) {
            const { count = 0, cents = 0 } = totals.find(row => row.productId === product.id) ?? {};
            if (count === product.countedSales && cents === product.countedCents) continue;
            await transaction.from("products").where({ id: product.id }).update({
                countedSales: count,
                countedCents: cents,
                change: transaction.nextChange(),
            });
        }
    }
};

export const addMissingProductTotals = async transaction =>
    updateProductTotals(
        transaction,
        await transaction.from("products").whereNull("countedCents").pluck("id"),
    );
