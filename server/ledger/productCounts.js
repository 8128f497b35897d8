/**
 * Counts these products' sales again, as the Dashboard counts them. Gumroad's own count is, for a
 * membership, of its members. Nothing is counted before all of history has been read.
 */
export const recountProducts = async (transaction, productIds) => {
    if (transaction.seller.completeFrom !== 0) return;
    for (const { id, countedSales } of await transaction.whereIn("products", "id", [
        ...new Set(productIds),
    ])) {
        const { count } = await transaction
            .from("sales")
            .where({ productId: id, kind: "sale", isRefunded: false, isChargedBack: false })
            .count({ count: "*" })
            .first();
        if (count === countedSales) continue;
        await transaction
            .from("products")
            .where({ id })
            .update({ countedSales: count, change: transaction.nextChange() });
    }
};

export const countUncountedProducts = async transaction =>
    recountProducts(
        transaction,
        await transaction.from("products").whereNull("countedSales").pluck("id"),
    );
