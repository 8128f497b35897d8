import { addDays, startOf, utcDayOf } from "../days.js";
import { SALES_PER_PAGE } from "../gumroad/sales.js";
import { forEachAtOnce } from "../jobs.js";
import { countOf, countsByDay, salesIn } from "../ledger/sales.js";
import { cutRange, RANGES_AT_ONCE } from "./ranges.js";

export const SCREENFUL = 40;
// Pages come one after another, where reads by id go side by side.
const MOST_PAGES_FOR_A_SCREENFUL = 6;

/** Reads these rows of the ledger from Gumroad again, by the page or by id, whichever costs less. */
export const readAgain = async ({ ledger, reader }, send, rows) => {
    if (rows.length === 0) return;
    const newestFirst = rows.toSorted((a, b) => b.createdAt - a.createdAt);
    const whole = {
        after: utcDayOf(newestFirst.at(-1).createdAt),
        before: addDays(utcDayOf(newestFirst[0].createdAt), 1),
    };
    const counts = await countsByDay(ledger, whole);
    const reads = [];
    for (const range of cutRange(whole, day => counts.get(day))) {
        const [from, to] = [startOf(range.after), startOf(range.before)];
        const wanted = newestFirst.filter(({ createdAt }) => createdAt >= from && createdAt < to);
        if (wanted.length === 0) continue;
        const untilAt = wanted.at(-1).createdAt;
        const depth = await countOf(salesIn(ledger, range).where("createdAt", ">=", untilAt));
        const pages = Math.ceil(depth / SALES_PER_PAGE);
        const isTooSlow = rows.length <= SCREENFUL && pages > MOST_PAGES_FOR_A_SCREENFUL;
        if (wanted.length <= pages || isTooSlow) {
            reads.push(
                ...wanted.map(
                    ({ id }) =>
                        () =>
                            reader.readById(send, id),
                ),
            );
        } else {
            reads.push(() => reader.read(send, { ...range, untilAt }));
        }
    }
    await forEachAtOnce(reads, RANGES_AT_ONCE, read => read());
};
