import { isoOf } from "../../common/iso.js";
import { estimateBetween, isCloseEnough } from "../Revenue/estimate.js";
import { addMrr, mrrChangeOf } from "../Revenue/mrr.js";
import { periodsAsRead } from "../Revenue/periods.js";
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

const doubtAbout = ({ isBehind, staleBefore, unreadableAt }, start) => {
    if (isBehind) return "catchingUp";
    if (staleBefore && staleBefore > start) return "rechecking";
    return unreadableAt && unreadableAt >= start ? "unreadableSale" : null;
};

/** Gumroad's summary up to the time that it was read, and the sales since. `held` is a lower bound. */
const estimateFrom = async (cache, start, held) => {
    const { estimate } = cache.state;
    if (!estimate || estimate.from > start) {
        return { ...held, leastCents: held.totalCents, mostCents: Infinity, ...UNKNOWN };
    }
    const summed = estimateBetween(estimate.spans, start, estimate.to);
    const since = await heldFrom(cache, estimate.to > start ? estimate.to : start);
    const inAll = cents => Math.max(held.totalCents, cents + since.totalCents);
    const totalCents = inAll(summed.totalCents);
    return {
        totalCents,
        count: Math.max(held.count, summed.count + since.count),
        leastCents: inAll(summed.leastCents),
        mostCents: inAll(summed.mostCents),
        ...(isCloseEnough(totalCents, summed) ? sureBut("importing") : UNKNOWN),
    };
};

/** `rowCount` leaves out the rows that the import has read ahead, so that the list has no holes. */
const periodFrom = async (cache, start) => {
    const { completeFrom } = cache.state;
    const held = await heldFrom(cache, start);
    if (completeFrom !== null && completeFrom <= start) {
        const bounds = { leastCents: held.totalCents, mostCents: held.totalCents };
        return { ...held, ...bounds, ...sureBut(doubtAbout(cache.state, start)), isRead: true };
    }
    const { rowCount } = completeFrom === null ? held : await heldFrom(cache, completeFrom);
    return { ...(await estimateFrom(cache, start, held)), rowCount, isRead: false };
};

const mrrIn = ({ indexes, state: { subscribers, membersReadAt } }) => {
    const mrr = addMrr(indexes.subscribers.map(({ sums }) => sums));
    if (!subscribers.isRead) return { ...mrr, ...UNKNOWN, readAt: null, change: null };
    const isShort = subscribers.hasUnreadable || mrr.unpricedCount > 0 || mrr.asides.unknown;
    const doubt = isShort ? "unpricedMembers" : mrr.asides.estimated ? "estimatedMembers" : null;
    const figure = { ...mrr, ...sureBut(doubt), readAt: membersReadAt };
    // Members that an earlier release cached have no movement until they have been fetched again.
    const { trackedSince } = subscribers;
    return { ...figure, change: trackedSince ? mrrChangeOf(figure, trackedSince) : null };
};

/** All that the Dashboard shows, for `periods` as `periodsAsRead` gives them. Only for use inside `cache.read`. */
export const figuresIn = async (
    cache,
    periods = periodsAsRead(Date.now(), cache.state.salesReadAt),
) => {
    const { progress, lastSyncAt, products } = cache.state;
    const today = await periodFrom(cache, isoOf(periods.today / 1000));
    return {
        today: periods.isTodayRead ? today : { ...today, ...UNKNOWN, isRead: false },
        month: await periodFrom(cache, isoOf(periods.month / 1000)),
        all: await periodFrom(cache, BEGINNING_OF_TIME),
        mrr: mrrIn(cache),
        salesIndex: cache.indexes.sales,
        products,
        progress,
        lastSyncAt,
    };
};

export const readFigures = (cache, periods) => cache.read(() => figuresIn(cache, periods));
