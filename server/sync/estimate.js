import { isoOf } from "../../common/iso.js";
import { addDays, DAY_SECONDS, daysFromToday, HOUR_SECONDS, startOf } from "../days.js";
import { unlessGumroadFails } from "../gumroad/errors.js";
import { getSalesPage } from "../gumroad/sales.js";
import { getSummary } from "../gumroad/summary.js";

// While the import runs, Gumroad's summary stands in for the days that it has not read.

// A device's Today and its past 30 days begin within these days from today, whatever the two time zones.
const DAYS_BY_HOUR = [
    [-2, 1],
    [-31, -28],
];
const SINGLE_DAYS = 32;

const readHours = async send => {
    const summaries = await Promise.all(
        DAYS_BY_HOUR.map(days => {
            const [from, to] = days.map(daysFromToday);
            return unlessGumroadFails(getSummary(send, { from, to, groupBy: "hour" }));
        }),
    );
    return summaries.flatMap(summary => [...(summary?.sums ?? [])]);
};

/** The summary is in the seller's time zone, which only a sale gives away. */
const readUtcOffset = async (send, newestDay, polledOffset) =>
    (await polledOffset) ??
    (await getSalesPage(send, { after: addDays(newestDay, -1) })).utcOffset ??
    0;

/** Spans of time: an hour each where a period can begin, a day each between, and one for all that is older. */
const spansOf = (days, hours, { utcOffset, readAt }) => {
    const spanOf = (from, to, rows) => ({
        from: isoOf(Math.max(0, Math.min(from - utcOffset, readAt - 1))),
        to: isoOf(Math.min(to - utcOffset, readAt)),
        totalCents: rows.reduce((sum, row) => sum + row.grossCents - row.refundedCents, 0),
        count: rows.reduce((sum, row) => sum + row.units - row.refundedUnits, 0),
    });
    const firstSingleDay = daysFromToday(-SINGLE_DAYS);
    const daysWithHours = new Set(hours.map(([hour]) => hour.slice(0, 10)));
    const older = days.filter(([day]) => day < firstSingleDay).map(([, sums]) => sums);
    return [
        spanOf(0, startOf(firstSingleDay), older),
        ...days
            .filter(([day]) => day >= firstSingleDay && !daysWithHours.has(day))
            .map(([day, sums]) => spanOf(startOf(day), startOf(day) + DAY_SECONDS, [sums])),
        ...hours
            .map(([hour, sums]) => [startOf(`${hour}Z`), sums])
            .map(([start, sums]) => spanOf(start, start + HOUR_SECONDS, [sums])),
    ];
};

/**
 * Stores the import's estimate, and its number of sales, from the summary of all history by day.
 * `polledOffset` is a promise of the seller's offset from UTC, if a poll is about to give it.
 */
export const storeEstimate = async (ledger, send, { sums, readAt }, polledOffset) => {
    const days = [...sums];
    if (days.length === 0) return;
    const [hours, utcOffset] = await Promise.all([
        readHours(send),
        readUtcOffset(send, [...sums.keys()].sort().at(-1), polledOffset),
    ]);
    const spans = spansOf(days, hours, { utcOffset, readAt });
    await ledger.transact(async transaction => {
        await transaction.from("imports").update({
            total: days.reduce((sum, [, { units }]) => sum + units, 0),
            estimate: JSON.stringify({ from: isoOf(0), to: isoOf(readAt), spans }),
        });
        transaction.nextChange();
    });
};
