import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { retryDelayMs } from "../../common/retry.js";
import { fetchSale } from "../Api/sales.js";
import { findSale, readProducts, salesAround } from "../Sync/browse.js";
import { storeBuyers } from "../Sync/buyers.js";
import { figuresIn, readFigures } from "../Sync/figures.js";
import { hasBuyer, LISTS } from "../Sync/lists.js";
import { RETRY } from "../Sync/loop.js";
import { useSync } from "./sync.js";

const MOST_RETRIES = 3;

/** A query of the cache. A key that begins with a list's name is read again when that list changes. */
export const useCached = (queryKey, read, options) => {
    const sync = useSync(state => state.sync);
    return useQuery({
        queryKey,
        queryFn: () => read(sync.cache),
        enabled: sync !== null,
        ...options,
    }).data;
};

/** Undefined until the cache has been read, as are the answers of the hooks below. */
export const useFigures = select =>
    useCached(["figures"], readFigures, { select, gcTime: Infinity });

const useAllProducts = select =>
    useCached(["products"], readProducts, { select, gcTime: Infinity });

const listed = products => products.filter(product => !product.isDeleted);

const namesById = products => new Map(products.map(({ id, name }) => [id, name]));

export const useProducts = () => useAllProducts(listed);

export const useProductNames = () => useAllProducts(namesById);

/** The member whom a sale was to, or null if Gumroad no longer lists them. */
export const useMemberOf = ({ productId, subscriptionId: id }) =>
    useCached(["subscribers", id], async cache => {
        return (await cache.lookUp("subscribers", [{ productId, id }])).get(id) ?? null;
    });

/** The figures, and the sales around the one of this `order`, as they stood at one moment. */
export const useSalesAround = order =>
    useCached(
        ["figures", order],
        cache =>
            cache.read(async () => ({
                figures: await figuresIn(cache),
                ...(await salesAround(cache, order)),
            })),
        { placeholderData: keepPreviousData },
    );

/** While a sale is shown at a `position` in the list of all sales, its buyer comes first. */
export const useBuyerFirst = (sale, position) => {
    const sync = useSync(state => state.sync);
    useEffect(() => {
        const isWanted = sale && !hasBuyer(sale) && position !== undefined;
        return isWanted ? sync?.wantBuyerOf(sale, position) : undefined;
    }, [sync, sale, position]);
};

const useCachedSale = ({ id, createdAt }) =>
    useCached(["sales", id], cache => findSale(cache, { id, createdAt }));

/** A sale's order in the list of sales, or null while the list does not reach back to it. */
export const useOrderInList = params => {
    const sale = useCachedSale(params);
    const listedFrom = useCached(
        ["figures", "completeFrom"],
        async cache => (await cache.read()).completeFrom,
    );
    return sale && listedFrom && listedFrom <= sale.createdAt ? LISTS.sales.orderOf(sale) : null;
};

/** A sale from the cache, which is also read again, as its buyer can be edited or erased. Null if there is none. */
export const useSale = ({ id, createdAt }) => {
    const sync = useSync(state => state.sync);
    const cached = useCachedSale({ id, createdAt });
    const fetched = useQuery({
        queryKey: ["fetchedSale", id],
        queryFn: async () => {
            const basis = await sync.cache.read();
            const sale = await fetchSale(sync.request, id);
            // A sale that cannot be stored can still be shown. The sync's own banner tells of a full device.
            if (sale) await storeBuyers(sync.cache, basis, [sale]).catch(() => {});
            return sale;
        },
        enabled: sync !== null,
        retry: (failures, error) => error.kind !== "offline" && failures < MOST_RETRIES,
        retryDelay: failures => retryDelayMs(failures + 1, RETRY),
    });
    return {
        sale: cached ? { ...cached, buyer: cached.buyer ?? fetched.data?.buyer } : fetched.data,
        hasFailed: fetched.isError,
        retry: () => fetched.refetch(),
    };
};
