import QuickLRU from "quick-lru";

const KEEP_MS = 2 * 60_000;
const MOST_KEPT = 20_000;

/**
 * The buyers of the sales that were just read, in memory only, so that an open app gets them without
 * a second read of Gumroad. All sellers share one bound.
 */
export const createBuyerMemory = () => {
    const buyers = new QuickLRU({ maxSize: MOST_KEPT, maxAge: KEEP_MS });
    return {
        of: sellerId => ({
            get: saleId => buyers.peek(`${sellerId} ${saleId}`),
            set: (saleId, buyer) => buyers.set(`${sellerId} ${saleId}`, buyer),
        }),
    };
};
