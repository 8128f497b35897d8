import { fetchChanges, fetchSales } from "../Api/sales.js";

// Each step reads one reply and stores it with its cursor. It resolves with whether more is left.

/** Takes the ledger's position before the first page, so that no change can fall between them. */
export const takePosition = async ({ cache, request }, state) => {
    if (state.since) return false;
    const { since } = await fetchChanges(request, {});
    await cache.commit(state, "sales", [], { since });
    return false;
};

export const importStep = async ({ cache, request }, state) => {
    if (!state.history) return false;
    const { sales, nextCursor, completeFrom, progress, unreadableAt } = await fetchSales(
        request,
        state.history,
    );
    await cache.commit(state, "sales", sales, {
        unreadableAt,
        knownId: state.knownId ?? sales[0]?.id ?? null,
        history: nextCursor && {
            cursor: nextCursor,
            completeFrom,
            progress: {
                ...progress,
                total: progress.total ?? state.history.progress?.total ?? null,
            },
        },
        ...(!nextCursor && state.replayFrom && { since: state.replayFrom, replayFrom: null }),
    });
    return Boolean(nextCursor);
};

/** `knownId` moves only when the walk reaches it, so a catch-up that is cut short leaves no hole. */
export const catchUpStep = async ({ cache, request }, state, run) => {
    if (state.history && !state.knownId) return false;
    const { catchUp, knownId } = state;
    const { sales, nextCursor } = await fetchSales(request, {
        cursor: catchUp?.cursor,
        until: knownId,
    });
    const newestId = catchUp?.newestId ?? sales[0]?.id ?? null;
    await cache.commit(
        state,
        "sales",
        sales,
        nextCursor
            ? { catchUp: { cursor: nextCursor, newestId } }
            : { catchUp: null, knownId: newestId ?? knownId },
    );
    // A walk left over from before says nothing of what was sold since, so a new one follows it.
    run.hasReadNewest ||= !catchUp;
    return Boolean(nextCursor) || !run.hasReadNewest;
};
