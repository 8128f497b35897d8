import { useState } from "react";
import { findLastSale, readMembers } from "../Sync/members.js";
import { useCached } from "./records.js";

/** The members in one line of MRR, which must not change. A change to a member reads only their chunk again. */
export const useMembers = line => {
    const [found] = useState(() => new WeakMap());
    return useCached(["subscribers", "line", line], cache => readMembers(cache, line, found));
};

export const useLastSale = member =>
    useCached(["sales", "last", member.lastSale?.id], cache => findLastSale(cache, member));
