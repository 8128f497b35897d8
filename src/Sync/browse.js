const locate = (index, position) => {
    let offset = position;
    for (const entry of index) {
        if (offset < entry.size) return { entry, offset };
        offset -= entry.size;
    }
    return null;
};

/** The sale at `position`, newest first, if its chunk is in memory. */
export const peekSaleAt = (cache, position) => {
    const place = locate(cache.indexes.sales, position);
    return (place && cache.peek(place.entry)?.[place.offset]) ?? null;
};

export const readSaleAt = (cache, position) =>
    cache.read(async () => {
        const place = locate(cache.indexes.sales, position);
        return place && (await cache.rowsOf(place.entry))[place.offset];
    });

/** Without its time, as from an alert, a sale is looked for among the newest only. */
export const findSale = async (cache, { id, createdAt }) => {
    if (createdAt) return (await cache.lookUp("sales", [{ id, createdAt }])).get(id);
    return cache.read(async () => {
        const [newest] = cache.indexes.sales;
        return newest && (await cache.rowsOf(newest)).find(sale => sale.id === id);
    });
};

/** Best sellers first. */
export const readProducts = cache =>
    cache.read(async () => {
        const chunks = await Promise.all(cache.indexes.products.map(entry => cache.rowsOf(entry)));
        return chunks
            .flat()
            .filter(product => !product.isDeleted)
            .sort((a, b) => b.revenueCents - a.revenueCents || (a.name < b.name ? -1 : 1));
    });
