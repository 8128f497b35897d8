import { rankIn } from "../Revenue/memberDates.js";
import { linesOf, mrrOf } from "../Revenue/mrr.js";
import { totalOf } from "../Revenue/worth.js";

/** A sale comes by the feed, and its `buyer` may follow later. */
export const hasBuyer = sale => sale.buyer !== undefined;

/** A device reads all of its buyers again each month, and numbers those rounds from 0. */
export const buyerRoundOf = sale => sale.buyer.round ?? 0;

const sumsOfSales = sales => ({
    ...totalOf(sales),
    ...(sales.every(hasBuyer)
        ? { buyerRound: Math.min(...sales.map(buyerRoundOf)) }
        : { lacksBuyers: true }),
});

/** `firstRanks` has the rank of the first of these members in each line, so that a list knows where its top is. */
const sumsOfMembers = members => {
    const firstRanks = {};
    for (const member of members) {
        for (const line of linesOf(member)) {
            firstRanks[line] = Math.min(firstRanks[line] ?? Infinity, rankIn(line, member));
        }
    }
    return { ...mrrOf(members), firstRanks };
};

const newerOf = (stored, row) => (row.change >= stored.change ? row : stored);

/**
 * The cached lists: how each is ordered, how many rows make a chunk, what its index sums, and what
 * is kept of two copies of a row. A sale and its buyer are each replaced whole by their newer copy.
 */
export const LISTS = {
    sales: {
        orderOf: sale => sale.createdAt + sale.id,
        mostRows: 200,
        sumsOf: sumsOfSales,
        merge: (stored, sale) => ({ ...newerOf(stored, sale), buyer: sale.buyer ?? stored.buyer }),
    },
    products: {
        orderOf: product => product.id,
        mostRows: 20,
        sumsOf: () => undefined,
        merge: newerOf,
    },
    subscribers: {
        // By product, so that a chunk's sums name only a product or two.
        orderOf: ({ productId, id }) => productId + id,
        mostRows: 200,
        sumsOf: sumsOfMembers,
        merge: newerOf,
    },
};
