import { chunkFor, sizeOf } from "./chunks.js";

/** After every sale's order, so it names the newest chunk whatever arrives. */
export const NEWEST = "~";

/** The order of the last row in the chunk that holds the sale at `position`, newest first. */
export const chunkOrderAt = (index, position) => {
    let end = 0;
    return (index.find(({ size }) => (end += size) > position) ?? index[index.length - 1])?.last;
};

/**
 * The sales in the chunk that holds `order` and in those on each side, and the position of the first.
 * Only for use inside `cache.read`.
 */
export const salesAround = async (cache, order) => {
    const index = cache.indexes.sales;
    const middle = chunkFor(index, order);
    const first = Math.max(0, middle - 1);
    const sales = [];
    for (const entry of index.slice(first, middle + 2)) sales.push(...(await cache.rowsOf(entry)));
    return { start: sizeOf(index.slice(0, first)), sales };
};

/** Null if it is not cached. Without its time, as from a link, it is looked for from the newest back. */
export const findSale = async (cache, { id, createdAt }) => {
    if (createdAt) return (await cache.lookUp("sales", [{ id, createdAt }])).get(id) ?? null;
    // One chunk at a time, so that the sync can write in between.
    for (let place = 0; ; place++) {
        const rows = await cache.read(
            () => cache.indexes.sales[place] && cache.rowsOf(cache.indexes.sales[place]),
        );
        const sale = rows?.find(row => row.id === id);
        if (sale || !rows) return sale ?? null;
    }
};

/** Best sellers first, deleted ones too. */
export const readProducts = cache =>
    cache.read(async () => {
        const chunks = await Promise.all(cache.indexes.products.map(entry => cache.rowsOf(entry)));
        return chunks
            .flat()
            .sort((a, b) => b.revenueCents - a.revenueCents || (a.name < b.name ? -1 : 1));
    });
