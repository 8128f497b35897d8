import { useQuery } from "@tanstack/react-query";
import { useEffect, useReducer, useState } from "react";
import { fetchSale } from "../Api/sales.js";
import { findSale, peekSaleAt, readProducts, readSaleAt } from "../Sync/browse.js";
import { useShop } from "./shop.js";

// A read fails only when the cache is reset or closed, and either one redraws the screen.
const ignore = () => {};

/** What `read` finds in the cache, read again when `list` changes. Undefined until the first answer. */
const useCached = (list, read, key) => {
    const cache = useShop(shop => shop.cache);
    const index = useShop(shop => shop.figures?.indexes[list]);
    const [answer, setAnswer] = useState(null);
    useEffect(() => {
        let isCurrent = true;
        if (index) {
            read(cache, key).then(
                value => isCurrent && setAnswer({ key, value: value ?? null }),
                ignore,
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [cache, index, read, key]);
    return answer?.key === key ? answer?.value : undefined;
};

export const useProducts = () => useCached("products", readProducts);

/** The sale at `position` in the list, or null while its chunk is being read. */
export const useSaleAt = position => {
    const cache = useShop(shop => shop.cache);
    const index = useShop(shop => shop.figures?.indexes.sales);
    const [, redraw] = useReducer(count => count + 1, 0);
    const sale = index ? peekSaleAt(cache, position) : null;
    useEffect(() => {
        if (index && !sale) readSaleAt(cache, position).then(redraw, ignore);
    }, [cache, index, position, sale]);
    return sale;
};

/** A sale from the cache, or else from the backend. It is null when there is no such sale. */
export const useSale = reference => {
    const request = useShop(shop => shop.request);
    const cached = useCached("sales", findSale, reference);
    const fetched = useQuery({
        queryKey: ["sale", reference.id],
        queryFn: () => fetchSale(request, reference.id),
        enabled: cached === null,
    });
    return {
        sale: cached ?? fetched.data,
        hasFailed: !cached && fetched.isError,
        retry: () => fetched.refetch(),
    };
};
