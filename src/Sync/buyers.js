import { fetchSales } from "../Api/sales.js";
import { hasBuyer } from "./lists.js";

// A list keeps a few rows drawn far from where it has jumped to.
const LONGEST_GAP_ON_SCREEN = 10;

/** Cuts `{ sale, position }` rows, which are in the list's order, into runs that stand close together. */
export const runsOf = (rows, longestGap) => {
    const runs = [];
    rows.forEach((row, step) => {
        if (step === 0 || row.position - rows[step - 1].position > longestGap) runs.push([]);
        runs[runs.length - 1].push(row.sale);
    });
    return runs;
};

/** The runs of sales that still lack their buyers, among the `{ sale, position }` rows that are drawn. */
export const runsOnScreen = async (cache, rows) => {
    const held = await cache.lookUp(
        "sales",
        rows.map(({ sale }) => sale),
    );
    const lacking = rows.filter(({ sale }) => held.has(sale.id) && !hasBuyer(held.get(sale.id)));
    return runsOf(
        lacking.sort((a, b) => a.position - b.position),
        LONGEST_GAP_ON_SCREEN,
    );
};

/** Marks these sales' buyers as read in the round that the cache's `state` is in. */
export const inRound = ({ buyerRound }, sales) =>
    sales.map(sale => ({ ...sale, buyer: { ...sale.buyer, round: buyerRound.number } }));

/** Stores those of these sales that are cached, for their buyers. Only the feed adds a sale. */
export const storeBuyers = async (cache, basis, sales) => {
    const held = await cache.lookUp("sales", sales);
    const known = sales.filter(({ id }) => held.has(id));
    await cache.commit(basis, "sales", inRound(basis, known));
};

/** Fetches buyers for `sales`, which stand together in the list. A slow reply may leave some for later. */
export const pullBuyers = async (cache, request, sales, options) => {
    const basis = await cache.read();
    const reply = await fetchSales(request, {
        from: sales[0].id,
        until: sales[sales.length - 1].id,
        ...options,
    });
    await storeBuyers(cache, basis, reply.sales);
};
