import { addDays, nowInSeconds, utcDayOf } from "../days.js";
import { FIRST_DAY } from "../gumroad/sales.js";
import { getSummary } from "../gumroad/summary.js";
import { addRanges, importedFrom } from "../ledger/ranges.js";
import { sumsByDay } from "../ledger/sales.js";
import { countsOf, cutRanges, rangesAround } from "./ranges.js";

// An audit finds what lost webhooks missed, by holding Gumroad's summary against the ledger day by day.

const NO_SALES = { units: 0, grossCents: 0, refundedCents: 0 };

const hasOtherSales = (a, b) => a.units !== b?.units || a.grossCents !== b?.grossCents;

const hasOtherRefunds = (a, b) => a.refundedCents !== b?.refundedCents;

/**
 * A summary with fewer sales than the ledger is only lagging. One that differs for good, as by a
 * preorder, still has the sums that it had when the day was last `checked`.
 */
const isDue = (theirs, ours = NO_SALES, checked = undefined) => {
    const isLagging = theirs.units < ours.units && theirs.grossCents <= ours.grossCents;
    return (
        (!isLagging && hasOtherSales(theirs, ours) && hasOtherSales(theirs, checked)) ||
        (hasOtherRefunds(theirs, ours) && hasOtherRefunds(theirs, checked))
    );
};

/** The summary of the days that the ledger should hold whole. Null if there are none, or it has none. */
export const readAuditSummary = async (ledger, send) => {
    const from = await importedFrom(ledger);
    if (from > nowInSeconds()) return null;
    // The seller's day can begin on the UTC day before.
    const firstDay = ledger.isImported ? FIRST_DAY : addDays(utcDayOf(from), 2);
    return firstDay > utcDayOf(nowInSeconds()) ? null : getSummary(send, { from: firstDay });
};

/** The seller's days for which Gumroad's `sums` show something that the ledger lacks. */
export const findDueDays = async (ledger, { sums }) => {
    const ours = await sumsByDay(ledger);
    const checked = new Map((await ledger.from("checkedDays")).map(row => [row.id, row]));
    return [...sums.keys()].filter(day => isDue(sums.get(day), ours.get(day), checked.get(day)));
};

/** Queues these days to be read again, and resolves with their ranges. */
export const queueDays = (ledger, { sums }, days) =>
    ledger.transact(async transaction => {
        await transaction.put(
            "checkedDays",
            days.map(id => {
                const { units, grossCents, refundedCents } = sums.get(id);
                return { id, units, grossCents, refundedCents };
            }),
        );
        const counts = countsOf(sums);
        return addRanges(transaction, "recheck", cutRanges(rangesAround(days, counts), counts));
    });
