import pLimit from "p-limit";
import { fetchSale, fetchSales } from "../Api/sales.js";
import { readSaleAt } from "./browse.js";

// A page holds ten, so passing this many held sales for each one lacking still saves requests.
const MOST_HELD_PER_LACKING = 5;
const FETCHES_AT_ONCE = 4;
const FETCHES_PER_COMMIT = 20;

/** Applies each change to the sale that is cached, or that came with it. Returns those that had neither. */
const applyToHeld = async (cache, changes, passedOn) => {
    const held = await cache.lookUp("sales", changes);
    const passed = new Map(passedOn.map(sale => [sale.id, sale]));
    const rows = [];
    const lacking = [];
    for (const change of changes) {
        const sale = held.get(change.id) ?? passed.get(change.id);
        if (!sale) lacking.push(change);
        else if (change.change > sale.change) rows.push({ ...sale, ...change });
        else if (!held.has(change.id)) rows.push(sale);
    }
    return { rows, lacking };
};

/** Sales near the head of the list come ten to a request; any others are fetched one by one. */
const fetchLacking = async ({ cache, request }, state, lacking) => {
    const unfetched = new Set(lacking.map(({ id }) => id));
    const headFrom =
        (await readSaleAt(cache, MOST_HELD_PER_LACKING * lacking.length))?.createdAt ?? "";
    const atHead = lacking.filter(({ createdAt }) => createdAt >= headFrom);
    if (atHead.length > 1) {
        // The list is read newest first, so of two sales in one second the later change is the older.
        const oldest = atHead.reduce((a, b) => (a.createdAt < b.createdAt ? a : b));
        let cursor = null;
        do {
            const { sales, nextCursor } = await fetchSales(request, { cursor, until: oldest.id });
            await cache.commit(state, "sales", sales);
            for (const { id } of sales) unfetched.delete(id);
            cursor = nextCursor;
        } while (cursor);
    }
    const ids = [...unfetched];
    while (ids.length > 0) {
        const sales = await pLimit(FETCHES_AT_ONCE).map(ids.splice(0, FETCHES_PER_COMMIT), id =>
            fetchSale(request, id),
        );
        await cache.commit(
            state,
            "sales",
            sales.filter(sale => sale?.change),
        );
    }
};

/** Stores one reply of `/sales/changes`. The position moves only once every sale in it is held. */
export const applyChanges = async (parts, state, reply) => {
    const { cache } = parts;
    const { history, lastSyncAt } = state;
    const { rows, lacking } = await applyToHeld(cache, reply.changes, reply.sales);
    // The import will reach older sales by itself, and afterwards these changes are replayed.
    const due = lacking.filter(
        ({ createdAt }) => !history || (history.completeFrom && createdAt >= history.completeFrom),
    );
    if (due.length > 0) {
        await cache.commit(state, "sales", rows.splice(0));
        await fetchLacking(parts, state, due);
    }
    await cache.commit(state, "sales", rows, {
        since: reply.since,
        replayFrom: state.replayFrom ?? (due.length < lacking.length ? state.since : null),
        unreadableAt: reply.unreadableAt,
        lastSyncAt: reply.hasMore ? lastSyncAt : (reply.readAt ?? lastSyncAt),
    });
};
