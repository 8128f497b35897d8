import { formatMoney } from "../Config/money.js";
import { useShop } from "../stores/shop.js";

/** Monthly tracked revenue so far, which every plan may see, and how to say it. */
export const useMtr = () => {
    const month = useShop(shop => shop.figures?.month);
    const mtrCents = month?.totalCents ?? 0;
    return { mtrCents, mtrText: `${month?.isComplete ? "" : "at least "}${formatMoney(mtrCents)}` };
};
