import { create } from "zustand";

const NOWHERE = {
    sales: null,
    products: null,
    productGroup: "published",
    jumpCount: 0,
    toTopCount: 0,
};

/**
 * Where the seller was in each list, which outlasts the screens: the lock and a change of layout remount them.
 * `sales` is a `{ period }` to open at, or like `products` the `{ key, offset }` of the row at the top.
 */
export const usePlaces = create(() => NOWHERE);

export const forgetPlaces = () => usePlaces.setState(NOWHERE);

/** Has the list of sales start again at "today", "month" or "all". */
export const jumpToPeriod = period =>
    usePlaces.setState(({ jumpCount }) => ({ sales: { period }, jumpCount: jumpCount + 1 }));

/** Has the screen in front scroll to its top. */
export const scrollToTop = () =>
    usePlaces.setState(({ toTopCount }) => ({ toTopCount: toTopCount + 1 }));
