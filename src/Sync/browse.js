/** The index entry of the chunk that holds the sale at `position`, newest first, and its place in it. */
export const locate = (index, position) => {
    let offset = position;
    for (const entry of index) {
        if (offset < entry.size) return { entry, offset };
        offset -= entry.size;
    }
    return null;
};

/** A chunk's sales, or null if it has been written again since `entry` described it. */
export const readChunk = (cache, entry) =>
    cache.read(() => {
        const isCurrent = ({ key, revision }) => key === entry.key && revision === entry.revision;
        return cache.indexes.sales.some(isCurrent) ? cache.rowsOf(entry) : null;
    });

/** Null if it is not cached. Without its time, as from an alert, it is looked for among the newest only. */
export const findSale = async (cache, { id, createdAt }) => {
    if (createdAt) return (await cache.lookUp("sales", [{ id, createdAt }])).get(id) ?? null;
    return cache.read(async () => {
        const [newest] = cache.indexes.sales;
        return (newest && (await cache.rowsOf(newest)).find(sale => sale.id === id)) ?? null;
    });
};

/** Best sellers first, deleted ones too. */
export const readProducts = cache =>
    cache.read(async () => {
        const chunks = await Promise.all(cache.indexes.products.map(entry => cache.rowsOf(entry)));
        return chunks
            .flat()
            .sort((a, b) => b.revenueCents - a.revenueCents || (a.name < b.name ? -1 : 1));
    });
