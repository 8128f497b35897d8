import { useBuyerFirst } from "../../stores/records.js";
import { hasBuyer } from "../../Sync/lists.js";
import { useWait } from "./useWait.js";

const WAITS = {
    loading: "Loading buyer…",
    offline: "Buyer not saved yet",
    late: "Buyer not received yet",
};

/** What a row says of a sale's buyer: their address, or why it is missing. Empty with no `sale`. */
export const useBuyerText = (sale, position) => {
    useBuyerFirst(sale, position);
    const wait = useWait(sale && !hasBuyer(sale) ? sale.id : null);
    if (!sale) return "";
    return wait ? WAITS[wait] : sale.buyer.email || "No e-mail given";
};
