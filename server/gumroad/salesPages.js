import { addDays, daysBetween, daysFromToday, utcDayOf } from "../days.js";
import { pagesFrom } from "./replies.js";
import { FIRST_DAY, getSalesPage } from "./sales.js";

const NARROWING = 4;

/**
 * Pages through a range, newest first: the UTC days from `after` up to `before`, from the page
 * `key`, and down to the time `untilAt`. Each page has `rest`, the range that is left after it, or null.
 * Where Gumroad refuses a query as too wide, the range is read in narrower windows.
 */
export async function* salesPages(
    send,
    { after = FIRST_DAY, before = null, key = null, untilAt = null },
) {
    let rest = { after, before, key };
    let windowDays = Infinity;
    while (rest) {
        const top = rest.before ?? daysFromToday(1);
        const from = daysBetween(after, top) > windowDays ? addDays(top, -windowDays) : after;
        const query = { after: from, before: rest.before };
        try {
            const readPage = next => getSalesPage(send, { ...query, key: next });
            for await (const page of pagesFrom(rest.key, readPage)) {
                query.reachedAt = page.oldestAt;
                if (page.nextKey) {
                    rest = {
                        after,
                        before: addDays(utcDayOf(page.oldestAt), 1),
                        key: page.nextKey,
                    };
                } else {
                    rest = from > after ? { after, before: from, key: null } : null;
                }
                if (page.oldestAt < untilAt) rest = null;
                yield { ...page, rest };
                if (!rest) return;
            }
        } catch (error) {
            const refusedDays = daysBetween(from, rest.before ?? top);
            if (error.kind !== "queryTimeout" || refusedDays <= 1) throw error;
            windowDays = Math.ceil(refusedDays / NARROWING);
        }
    }
}
