import { fetchSales } from "../Api/sales.js";
import { hasBuyer } from "./lists.js";

// Gumroad lists ten sales to a page, so passing over fewer than that saves no request.
const LONGEST_GAP = 10;

/** The first run of sales that lack their buyers. */
const firstRunIn = sales => {
    const lacking = sales.flatMap((sale, place) => (hasBuyer(sale) ? [] : { sale, place }));
    const gap = lacking.findIndex(
        ({ place }, step) => step > 0 && place - lacking[step - 1].place > LONGEST_GAP,
    );
    return lacking.slice(0, gap === -1 ? undefined : gap).map(({ sale }) => sale);
};

/** The next sales whose buyers to fetch when nobody is waiting for any: the newest that lack them. */
export const nextWithoutBuyers = cache =>
    cache.read(async () => {
        const entry = cache.indexes.sales.find(({ sums }) => sums.lacksBuyers);
        return entry ? firstRunIn(await cache.rowsOf(entry)) : [];
    });

/** Those of `sales` that are cached and still lack their buyers, newest first. */
export const stillWithoutBuyers = async (cache, sales) =>
    [...(await cache.lookUp("sales", sales)).values()]
        .filter(sale => !hasBuyer(sale))
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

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
