import { addDays, DAY_SECONDS, daysBetween, nowInSeconds, utcDayOf } from "../days.js";
import { salesPages } from "../gumroad/salesPages.js";
import { addRanges } from "../ledger/ranges.js";
import { cutRanges } from "./ranges.js";

// A slow payment can be listed this long after the time that it bears.
const LATEST_ARRIVAL_DAYS = 10;

/** What is left after `page`, down to `untilAt`, cut as if sales had kept that page's pace. */
const rangesAfter = ({ seenIds, newestAt, oldestAt, rest }, untilAt) => {
    const after = utcDayOf(untilAt);
    if (rest.before <= after) return [];
    const salesPerDay = (seenIds.length * DAY_SECONDS) / Math.max(1, newestAt - oldestAt);
    const counts = Array.from({ length: daysBetween(after, rest.before) }, (_, place) => [
        addDays(after, place),
        salesPerDay,
    ]);
    return cutRanges([{ ...rest, after }], new Map(counts)).map(range => ({ ...range, untilAt }));
};

/**
 * Reads the newest page of sales. If that does not reach the ones already read, it queues the rest as
 * a catch-up, and resolves with the `page` and those `ranges`.
 */
export const readNewestPage = async (ledger, reader, send) => {
    const { newestAt, newestId, joinedAt, polledAt } = ledger.seller;
    const untilAt = Math.min(newestAt ?? Math.floor(joinedAt / 1000), nowInSeconds());
    const after = addDays(utcDayOf(untilAt), -LATEST_ARRIVAL_DAYS);
    const startedAt = Date.now();
    for await (const page of salesPages(send, { after, untilAt })) {
        // A window that Gumroad made us narrow can be empty.
        if (page.rest && page.seenIds.length === 0) continue;
        // The time alone cannot tell, where many sales share the newest one's second.
        const hasReached = !page.rest || page.seenIds.includes(newestId);
        const ranges = await reader.store(page, async transaction => {
            await transaction.updateSeller({
                newestAt: page.newestAt ?? untilAt,
                newestId: page.seenIds[0] ?? null,
                polledAt: startedAt,
            });
            const missed = hasReached ? [] : rangesAfter(page, untilAt);
            return addRanges(transaction, "catchUp", missed, polledAt ?? joinedAt);
        });
        return { page, ranges };
    }
};
