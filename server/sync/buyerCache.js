import QuickLRU from "quick-lru";

const MOST_BUYERS = 30_000;

/**
 * The buyers of the sales that were just read, in memory only, so that an open app gets them without
 * a second read of Gumroad. Each is kept for `maxAge` ms. All sellers share one bound.
 */
export const createBuyerCache = maxAge => {
    const buyers = new QuickLRU({ maxSize: MOST_BUYERS, maxAge });
    // The cache lets go of an old entry only when it is looked at.
    const sweeping = setInterval(() => [...buyers.keys()], maxAge / 10);
    return {
        of: sellerId => ({
            get: saleId => buyers.peek(`${sellerId} ${saleId}`),
            set: (saleId, buyer) => buyers.set(`${sellerId} ${saleId}`, buyer),
            clear() {
                for (const key of [...buyers.keys()]) {
                    if (key.startsWith(`${sellerId} `)) buyers.delete(key);
                }
            },
        }),
        close: () => clearInterval(sweeping),
    };
};
