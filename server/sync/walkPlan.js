import { addDays, daysFromToday, startOf, utcDayOf } from "../days.js";
import { GumroadError } from "../gumroad/errors.js";
import { getSalesPage } from "../gumroad/sales.js";
import { MOST_RANGES } from "./cursor.js";
import { readSummary, SUMMARY_SPAN_DAYS } from "./summary.js";

export const RANGES_AT_ONCE = 16;
// Each range ends on a part-filled page, so smaller ones would waste more than they gain.
const FEWEST_SALES_PER_RANGE = 30;
const MOST_SALES_PER_RANGE = 60;
const YEARS_AT_ONCE = 3;

/** Gumroad does not say when a shop opened, so each step back also asks whether anything is older. */
const readAllDays = async send => {
    const days = [];
    for (let to = daysFromToday(1); to;) {
        const from = addDays(to, 1 - YEARS_AT_ONCE * SUMMARY_SPAN_DAYS);
        const [summary, older] = await Promise.all([
            readSummary(send, from, to),
            getSalesPage(send, { before: from }),
        ]);
        days.push(...summary);
        to = older.seenIds.length > 0 && addDays(from, -1);
    }
    return days;
};

/** How many sales each day holds, newest day first. Null without a summary: the walk is then serial. */
export const readWalkPlan = async (send, until) => {
    try {
        const days = until
            ? await readSummary(send, utcDayOf(until.createdAt), daysFromToday(1))
            : await readAllDays(send);
        const total = days.reduce((sum, { units }) => sum + units, 0);
        return { total, days: days.sort((a, b) => b.day.localeCompare(a.day)) };
    } catch (error) {
        if (error instanceof GumroadError) return null;
        throw error;
    }
};

export const splitRange = (range, day) => [
    { ...range, after: day },
    { after: range.after, before: day, key: null, reachedAt: startOf(day) - 1 },
];

/**
 * Cuts ranges that can be read side by side off the open-ended one. The plan only guides the cuts:
 * the ranges meet exactly, so a wrong count costs time and never a sale.
 * `isCutShort` says that the open-ended range still holds more than one range's worth.
 */
export const cutRanges = ({ ranges, until }, plan) => {
    const cut = [...ranges];
    if (!plan || cut.at(-1).after) return { ranges: cut, isCutShort: false };
    const size = Math.min(
        MOST_SALES_PER_RANGE,
        Math.max(FEWEST_SALES_PER_RANGE, plan.total / RANGES_AT_ONCE),
    );
    const newestDay = utcDayOf(cut.at(-1).reachedAt);
    let held = 0;
    for (const { day, units } of plan.days) {
        if (day > newestDay) continue;
        if (until && day < utcDayOf(until.createdAt)) break;
        if (held > 0 && held + units > size) {
            if (cut.length >= MOST_RANGES) return { ranges: cut, isCutShort: true };
            cut.push(...splitRange(cut.pop(), addDays(day, 1)));
            held = 0;
        }
        held += units;
    }
    return { ranges: cut, isCutShort: false };
};
