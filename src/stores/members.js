import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { findLastSale, readMembers } from "../Sync/members.js";
import { useCached } from "./records.js";

/** The name under which a line's list keeps its place. */
export const listNameOf = line => `members ${line}`;

/** `atLeast` the first members of a `line`, which must not change. A change to one reads only their chunk again. */
export const useMembers = (line, atLeast) => {
    const [found] = useState(() => new WeakMap());
    return useCached(
        ["subscribers", "line", line, atLeast],
        cache => readMembers(cache, line, { atLeast, found }),
        { placeholderData: keepPreviousData },
    );
};

export const useLastSale = member =>
    useCached(["sales", "last", member.lastSale?.id], cache => findLastSale(cache, member));
