import { fetchSales } from "../Api/sales.js";
import { hasBuyer } from "./lists.js";

// Gumroad lists ten sales to a page, so passing over fewer than that saves no request.
const LONGEST_GAP = 10;

/** Cuts `{ sale, position }` rows, which are in the list's order, into runs that stand close together. */
const runsOf = rows => {
    const runs = [];
    rows.forEach((row, step) => {
        if (step === 0 || row.position - rows[step - 1].position > LONGEST_GAP) runs.push([]);
        runs[runs.length - 1].push(row.sale);
    });
    return runs;
};

/** The next sales whose buyers to fetch when nobody is waiting for any: the newest that lack them. */
export const nextWithoutBuyers = cache =>
    cache.read(async () => {
        const entry = cache.indexes.sales.find(({ sums }) => sums.lacksBuyers);
        if (!entry) return [];
        const rows = (await cache.rowsOf(entry)).map((sale, position) => ({ sale, position }));
        return runsOf(rows.filter(({ sale }) => !hasBuyer(sale)))[0];
    });

/**
 * The sales that still lack their buyers among the `{ sale, position }` rows that are drawn. They come
 * in runs, as a list keeps some rows drawn far from where it has jumped to.
 */
export const runsOnScreen = async (cache, rows) => {
    const held = await cache.lookUp(
        "sales",
        rows.map(({ sale }) => sale),
    );
    const lacking = rows.filter(({ sale }) => held.has(sale.id) && !hasBuyer(held.get(sale.id)));
    return runsOf(lacking.sort((a, b) => a.position - b.position));
};

/** Gives cached sales the buyers that these whole sales have. Money comes by the feed alone. */
export const storeBuyers = async (cache, basis, sales) => {
    const held = await cache.lookUp("sales", sales);
    const outranked = sales.filter(({ id }) => held.has(id)).map(sale => ({ ...sale, change: 0 }));
    await cache.commit(basis, "sales", outranked);
};

/** Fetches buyers for `sales`, which stand together in the list. A slow reply may leave some for later. */
export const pullBuyers = async ({ cache, request }, sales, options) => {
    const basis = await cache.read();
    const reply = await fetchSales(request, {
        from: sales[0].id,
        until: sales[sales.length - 1].id,
        ...options,
    });
    await storeBuyers(cache, basis, reply.sales);
};
