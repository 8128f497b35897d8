import { mrrOf } from "../Revenue/mrr.js";
import { totalOf } from "../Revenue/worth.js";

/** The cached lists: how each is ordered, how many rows make a chunk, and what its index sums. */
export const LISTS = {
    sales: { orderOf: sale => sale.createdAt + sale.id, mostRows: 200, sumsOf: totalOf },
    products: { orderOf: product => product.id, mostRows: 50, sumsOf: () => undefined },
    // By product, so that a chunk's sums name only a product or two.
    subscribers: { orderOf: ({ productId, id }) => productId + id, mostRows: 200, sumsOf: mrrOf },
};
