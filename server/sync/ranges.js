import { addDays } from "../days.js";

// A range is the UTC days from `after` up to `before`. `counts` maps days to their numbers of sales.
// Counts only guide the cuts: ranges meet exactly, so a wrong count costs time and never a sale.

// With more than this, pages arrive faster than one process can store them.
export const RANGES_AT_ONCE = 28;
// Each range ends on a part-filled page, so smaller ones would waste more than they gain.
const FEWEST_SALES = 100;
// Short enough for the newest days to be read well before the oldest.
const MOST_SALES = 1500;

export const countsOf = sums => new Map([...sums].map(([day, { units }]) => [day, units]));

const daysIn = ({ after, before }, counts) =>
    [...counts]
        .filter(([day]) => day >= after && day < before)
        .sort(([a], [b]) => (a < b ? 1 : -1));

const countIn = (range, counts) => daysIn(range, counts).reduce((sum, [, count]) => sum + count, 0);

/** Cuts ranges into pieces of equal size, newest first, so that those read side by side end together. */
export const cutRanges = (ranges, counts) => {
    const total = ranges.reduce((sum, range) => sum + countIn(range, counts), 0);
    const rounds = Math.max(1, Math.ceil(total / (RANGES_AT_ONCE * MOST_SALES)));
    const size = Math.max(FEWEST_SALES, total / (RANGES_AT_ONCE * rounds));
    return ranges.flatMap(range => {
        const pieces = [{ ...range }];
        let passed = 0;
        let lastShare;
        for (const [day, count] of daysIn(range, counts)) {
            // A day cannot be cut, so it goes with the share that its middle falls in.
            const share = Math.floor((passed + count / 2) / size);
            if (share > lastShare) {
                pieces.at(-1).after = addDays(day, 1);
                pieces.push({ after: range.after, before: addDays(day, 1) });
            }
            passed += count;
            lastShare = share;
        }
        return pieces;
    });
};

/** Ranges that hold these days in any time zone. Two with few sales between them are one. */
export const rangesAround = (days, counts) => {
    const ranges = [];
    for (const day of days.toSorted().reverse()) {
        const range = { after: addDays(day, -1), before: addDays(day, 2) };
        const newer = ranges.at(-1);
        const gap = newer && { after: range.before, before: newer.after };
        const isNear = gap && (gap.after >= gap.before || countIn(gap, counts) < FEWEST_SALES);
        if (isNear) newer.after = range.after;
        else ranges.push(range);
    }
    return ranges;
};
