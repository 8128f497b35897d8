import { create } from "zustand";

const NOWHERE = {
    tops: {},
    jumpCounts: {},
    selectedIds: {},
    productGroup: "published",
    search: null,
    toTopCount: 0,
};

/**
 * Where the seller was in each list, which outlasts the screens: the lock and a change of layout remount them.
 *
 * `tops` has a place for each list, by name. It is null for the very top, the `{ key, offset }` of the row
 * at the top, a `{ key }` alone for a row to bring into view, or a `{ period }` of the list of sales.
 */
export const usePlaces = create(() => NOWHERE);

export const forgetPlaces = () => usePlaces.setState(NOWHERE);

export const placeIn = list => usePlaces.getState().tops[list] ?? null;

export const savePlace = (list, place) =>
    usePlaces.setState(({ tops }) => ({ tops: { ...tops, [list]: place } }));

/** Has a list start again at `place`. */
export const jumpTo = (list, place) =>
    usePlaces.setState(({ tops, jumpCounts }) => ({
        tops: { ...tops, [list]: place },
        jumpCounts: { ...jumpCounts, [list]: (jumpCounts[list] ?? 0) + 1 },
    }));

/** A React key for a list, which mounts it anew at each jump. */
export const useJumpKey = list => usePlaces(({ jumpCounts }) => `${list} ${jumpCounts[list] ?? 0}`);

/** Has Transactions show all sales, from `place`. */
export const jumpInSales = place => {
    usePlaces.setState({ search: null });
    jumpTo("sales", place);
};

/** `period` is "today", "month" or "all". */
export const jumpToPeriod = period => jumpInSales({ period });

/** Notes the row that the list of a `kind`, "sale" or "product", has been seen to select. */
export const noteSelection = (kind, id) =>
    usePlaces.setState(({ selectedIds }) => ({ selectedIds: { ...selectedIds, [kind]: id } }));

/** Calls `jump` once for a detail that was not opened from its own list, so that the list shows its row. */
export const revealSelection = (kind, id, jump) => {
    if (usePlaces.getState().selectedIds[kind] === id) return;
    noteSelection(kind, id);
    jump();
};

/** Has the screen in front scroll to its top. */
export const scrollToTop = () =>
    usePlaces.setState(({ toTopCount }) => ({ toTopCount: toTopCount + 1 }));
