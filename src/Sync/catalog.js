import { fetchCatalog } from "../Api/catalog.js";

/** Stores one page of changed products or subscribers, and resolves with whether more is left. */
export const catalogStep = async ({ cache, request }, state, run) => {
    const { list } = run;
    // Subscribers' amounts come from the sales, so they wait for the first sync.
    if (list === "subscribers" && state.history) return false;
    const before = state[list];
    const reply = await fetchCatalog(request, list, { since: before.since, kept: run.kept });
    const { since, hasMore, hasUnreadable } = reply;
    const isRead = reply.isRead && (before.isRead || !hasMore);
    await cache.commit(state, list, reply[list], { [list]: { since, isRead, hasUnreadable } });
    // Until the backend has read the list once, asking again waits for that read.
    run.kept = reply.isRead || hasMore;
    return hasMore || !reply.isRead;
};
