import { TTLCache } from "@isaacs/ttlcache";

const MOST_BUYERS = 50_000;

/**
 * The buyers of the sales that were just read, in memory only, so that an open app gets them without
 * a second read of Gumroad. A timer drops each after `ttl` ms. All sellers share one bound.
 */
export const createBuyerCache = ttl => {
    const buyers = new TTLCache({ max: MOST_BUYERS, ttl });
    return {
        of: sellerId => ({
            get: saleId => buyers.get(`${sellerId} ${saleId}`),
            set: (saleId, buyer) => buyers.set(`${sellerId} ${saleId}`, buyer),
            clear() {
                for (const key of [...buyers.keys()]) {
                    if (key.startsWith(`${sellerId} `)) buyers.delete(key);
                }
            },
        }),
        clear: () => buyers.clear(),
    };
};
