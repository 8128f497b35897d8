import { addDays } from "../days.js";
import { getSummary } from "../gumroad/sales.js";

export const SUMMARY_SPAN_DAYS = 366;

/** Gumroad's sums for each day from `from` to `to`, asked for a year at a time and all at once. */
export const readSummary = async (send, from, to) => {
    const years = [];
    for (let last = to; last >= from; last = addDays(last, -SUMMARY_SPAN_DAYS)) {
        const first = addDays(last, 1 - SUMMARY_SPAN_DAYS);
        years.push(getSummary(send, first > from ? first : from, last));
    }
    return (await Promise.all(years)).flat();
};
