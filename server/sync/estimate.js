import { isoOf } from "../../common/iso.js";
import { addDays, daysFromToday, nowInSeconds, startOf, utcDayOf } from "../days.js";
import { FIRST_DAY, getSalesPage } from "../gumroad/sales.js";
import { getSummary, SUMMARY_SPAN_DAYS } from "../gumroad/summary.js";

// While the import runs, Gumroad's summary stands in for the days that it has not read.

/** Enough UTC days to hold the past 30 in any time zone. */
export const RECENT_DAYS = 31;
const YEARS_AT_ONCE = 3;
const SALES_PER_REQUEST = 9.3;

const hasSalesBefore = (send, day) =>
    getSalesPage(send, { after: FIRST_DAY, before: day }).then(
        page => page.seenIds.length > 0,
        // Gumroad refuses such a query only where there is much to search.
        error => error.kind === "queryTimeout" || Promise.reject(error),
    );

/**
 * The summary of all days before `before`, and a day before which the shop sold nothing. Gumroad does
 * not say when a shop opened, so this steps back until nothing is older. Null without a summary.
 */
export const readOlderSummary = async (send, before) => {
    const days = [];
    for (let to = addDays(before, -1); ;) {
        const from = addDays(to, 1 - YEARS_AT_ONCE * SUMMARY_SPAN_DAYS);
        const years = await getSummary(send, { from, to });
        if (!years) return null;
        days.push(...years);
        const wasSellingThen = years.some(({ id }) => id < addDays(from, RECENT_DAYS));
        if (from <= FIRST_DAY || !(wasSellingThen || (await hasSalesBefore(send, from)))) {
            return { days, firstDay: from };
        }
        to = addDays(from, -1);
    }
};

/** Stores the summary's `days`, which carry it back to the day `summaryFrom`. */
export const storeSummary = async (transaction, days, summaryFrom) => {
    await transaction.put(
        "summaryDays",
        days.map(({ id, units, refundedUnits, grossCents, refundedCents }) => ({
            id,
            units,
            count: units - refundedUnits,
            totalCents: grossCents - refundedCents,
        })),
    );
    await transaction.updateSeller({ summaryFrom });
};

const sumOf = async query => {
    const sums = await query
        .sum({ units: "units" })
        .sum({ count: "count" })
        .sum({ totalCents: "totalCents" })
        .first();
    return { units: sums.units ?? 0, count: sums.count ?? 0, totalCents: sums.totalCents ?? 0 };
};

/** How many sales the import has yet to read, or null if that is not known. */
export const unreadCountIn = async (tables, { completeFrom, summaryFrom }) => {
    if (summaryFrom !== FIRST_DAY) return null;
    const before = completeFrom === null ? daysFromToday(2) : utcDayOf(completeFrom);
    return (await sumOf(tables.from("summaryDays").where("id", "<", before))).units;
};

export const progressOf = async (transaction, gumroad) => {
    const unreadCount = await unreadCountIn(transaction, transaction.seller);
    const { units: total } = await sumOf(transaction.from("summaryDays"));
    const isKnown = unreadCount !== null;
    return {
        readCount: isKnown ? total - unreadCount : 0,
        total: isKnown ? total : null,
        minutesLeft: isKnown ? gumroad.minutesFor(unreadCount / SALES_PER_REQUEST) : null,
        isWaiting: gumroad.isWaitingForBudget,
    };
};

/**
 * What Gumroad's summary says of the time from `from` until `completeFrom`, as spans of time: a day
 * each where a period can begin or the read part ends, and one for all that is older.
 */
export const estimateOf = async transaction => {
    const { completeFrom, summaryFrom, utcOffset } = transaction.seller;
    if (summaryFrom === null) return null;
    const timeOf = day => Math.min(startOf(day) - utcOffset, nowInSeconds());
    const lastDay = utcDayOf((completeFrom ?? nowInSeconds()) + utcOffset);
    const [firstSingleDay] = [lastDay, daysFromToday(-RECENT_DAYS - 1)].sort();
    const days = () => transaction.from("summaryDays");
    const older = await sumOf(days().where("id", "<", firstSingleDay));
    const single = await days().whereBetween("id", [firstSingleDay, lastDay]);
    const spanOf = (from, to, { totalCents, count }) => ({
        from: isoOf(from),
        to: isoOf(to),
        totalCents,
        count,
    });
    return {
        from: isoOf(summaryFrom === FIRST_DAY ? 0 : timeOf(summaryFrom)),
        spans: [
            spanOf(0, timeOf(firstSingleDay), older),
            ...single.map(day => spanOf(timeOf(day.id), timeOf(addDays(day.id, 1)), day)),
        ],
    };
};
