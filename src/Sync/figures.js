import { isoOf } from "../../common/iso.js";
import { estimateBetween } from "../Revenue/estimate.js";
import { addMrr } from "../Revenue/mrr.js";
import { addTotals, totalOf } from "../Revenue/worth.js";
import { chunkFor, sizeOf } from "./chunks.js";
import { BEGINNING_OF_TIME } from "./state.js";

// A figure's `certainty` is "exact", "unknown", or "estimate", and then `doubt` says why.

const sureBut = doubt => ({ certainty: doubt ? "estimate" : "exact", doubt });

const UNKNOWN = { certainty: "unknown", doubt: null };

/** Whole chunks come from the index, so only the one that the period starts in is read. */
const heldFrom = async (cache, start) => {
    const index = cache.indexes.sales;
    const edge = chunkFor(index, start);
    const isEdgeSplit = index[edge]?.last < start;
    const whole = isEdgeSplit ? index.slice(0, edge) : index;
    const edgeRows = isEdgeSplit
        ? (await cache.rowsOf(index[edge])).filter(sale => sale.createdAt >= start)
        : [];
    return {
        ...addTotals([...whole.map(({ sums }) => sums), totalOf(edgeRows)]),
        rowCount: sizeOf(whole) + edgeRows.length,
    };
};

const doubtAbout = ({ isBehind, unreadableAt }, start) => {
    if (isBehind) return "catchingUp";
    return unreadableAt !== null && unreadableAt >= start ? "unreadableSale" : null;
};

/** `rowCount` leaves out the rows that the import has read ahead, so that the list has no holes. */
const periodFrom = async (cache, start) => {
    const { completeFrom, estimate } = cache.state;
    const held = await heldFrom(cache, start);
    if (completeFrom !== null && completeFrom <= start) {
        const bounds = { leastCents: held.totalCents, mostCents: held.totalCents };
        return { ...held, ...bounds, ...sureBut(doubtAbout(cache.state, start)), isRead: true };
    }
    const read =
        completeFrom === null
            ? { ...addTotals([]), rowCount: held.rowCount }
            : await heldFrom(cache, completeFrom);
    if (!estimate || estimate.from > start) {
        return {
            ...read,
            leastCents: held.totalCents,
            mostCents: Infinity,
            ...UNKNOWN,
            isRead: false,
        };
    }
    const unread = estimateBetween(estimate.spans, start, completeFrom);
    const withRead = cents => Math.max(held.totalCents, read.totalCents + cents);
    return {
        totalCents: withRead(unread.totalCents),
        count: Math.max(held.count, read.count + unread.count),
        rowCount: read.rowCount,
        leastCents: withRead(unread.leastCents),
        mostCents: withRead(unread.mostCents),
        ...sureBut("importing"),
        isRead: false,
    };
};

const mrrIn = ({ indexes, state: { subscribers, membersReadAt } }) => {
    const mrr = addMrr(indexes.subscribers.map(({ sums }) => sums));
    if (!subscribers.isRead) return { ...mrr, ...UNKNOWN, readAt: null };
    const isShort = subscribers.hasUnreadable || mrr.unpricedCount > 0;
    const doubt = isShort ? "unpricedMembers" : mrr.asides.estimated ? "estimatedMembers" : null;
    return { ...mrr, ...sureBut(doubt), readAt: membersReadAt };
};

/** All that the Dashboard shows, for periods that begin at `starts`. Only for use inside `cache.read`. */
export const figuresIn = async (cache, starts) => {
    const { progress, lastSyncAt, products } = cache.state;
    return {
        today: await periodFrom(cache, isoOf(starts.today / 1000)),
        month: await periodFrom(cache, isoOf(starts.month / 1000)),
        all: await periodFrom(cache, BEGINNING_OF_TIME),
        mrr: mrrIn(cache),
        salesIndex: cache.indexes.sales,
        products,
        progress,
        lastSyncAt,
    };
};

export const readFigures = (cache, starts) => cache.read(() => figuresIn(cache, starts));
