import { mrrOf } from "../Revenue/mrr.js";
import { totalOf } from "../Revenue/worth.js";

/** A sale comes by the feed, and its buyer may follow later. */
export const hasBuyer = sale => sale.buyerEmail !== undefined;

const sumsOfSales = sales => ({
    ...totalOf(sales),
    ...(!sales.every(hasBuyer) && { lacksBuyers: true }),
});

/** The cached lists: how each is ordered, how many rows make a chunk, and what its index sums. */
export const LISTS = {
    sales: { orderOf: sale => sale.createdAt + sale.id, mostRows: 200, sumsOf: sumsOfSales },
    products: { orderOf: product => product.id, mostRows: 20, sumsOf: () => undefined },
    // By product, so that a chunk's sums name only a product or two.
    subscribers: { orderOf: ({ productId, id }) => productId + id, mostRows: 200, sumsOf: mrrOf },
};
