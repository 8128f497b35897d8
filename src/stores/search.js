import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { SaleSearch } from "../Sync/search.js";
import { jumpTo, placeIn, usePlaces } from "./places.js";
import { useSync } from "./sync.js";

const RESULTS_PER_PAGE = 30;

// What a search keeps in memory goes with its sync, at sign-out.
const searches = new WeakMap();

const searchOf = sync => {
    if (!searches.has(sync)) searches.set(sync, new SaleSearch(sync.cache));
    return searches.get(sync);
};

/** Null while search is closed. It is kept only in memory, with the seller's other places. */
export const useSearch = () => usePlaces(places => places.search);

export const searchFor = (text, options) => {
    usePlaces.setState({ search: { text, limit: RESULTS_PER_PAGE, ...options } });
    if (placeIn("results")) jumpTo("results", null);
};

const amendSearch = change =>
    usePlaces.setState(({ search }) => ({ search: search && { ...search, ...change } }));

export const openSearch = () => searchFor("", { wantsFocus: true });

/** The field takes focus once, and not again each time that the lock or a rotation remounts it. */
export const noteSearchFocus = () => amendSearch({ wantsFocus: false });

export const closeSearch = () => usePlaces.setState({ search: null });

export const showMoreResults = ({ sales, count }) => {
    if (sales.length < count) amendSearch({ limit: sales.length + RESULTS_PER_PAGE });
};

/** As `SaleSearch` finds them, and again whenever sales change. With no `limit`, search is closed. */
export const useSearchResults = (terms, limit) => {
    const sync = useSync(state => state.sync);
    return useQuery({
        queryKey: ["sales", { terms, limit }],
        queryFn: ({ client, queryKey, signal }) => {
            const onProgress = results => signal.aborted || client.setQueryData(queryKey, results);
            return searchOf(sync).find(terms, { limit, signal, onProgress });
        },
        enabled: sync !== null && limit > 0,
        // A change of layout cancels a search, and must not leave its first results as its last.
        refetchOnMount: "always",
        // A closed search has no results, so the next does not begin with those of the last.
        initialData: limit > 0 ? undefined : null,
        placeholderData: keepPreviousData,
    });
};
