import { addDays, DAY_SECONDS, daysBetween, daysFromToday, startOf, utcDayOf } from "../days.js";
import { getSummary, SUMMARY_SPAN_DAYS } from "../gumroad/summary.js";
import { forEachAtOnce } from "../jobs.js";
import { daySums, oldestDayIn } from "../ledger/sales.js";
import { acceptedGaps, Gap } from "./gaps.js";
import { LATEST_ARRIVAL_DAYS } from "./newSales.js";
import { settleUnstatedRefunds } from "./unstatedRefunds.js";

const DAYS_AT_ONCE = 4;

/** A seller's day overlaps one or two UTC days. Those that the ledger links to it come first. */
async function* pagesOfSellerDay({ ledger, reader }, send, day) {
    const { first, last } = await ledger
        .from("sales")
        .where({ day })
        .min({ first: "createdAt" })
        .max({ last: "createdAt" })
        .first();
    const known = first === null ? [] : [utcDayOf(last), utcDayOf(first)];
    // No day is longer than 25 hours, so the sales already filed under it bound the rest.
    const reach = DAY_SECONDS + 3600;
    const neighbours = [addDays(day, 1), addDays(day, -1)].filter(
        other =>
            first === null ||
            (startOf(other) < first + reach && startOf(other) + DAY_SECONDS > last - reach),
    );
    for (const after of new Set([...known, day, ...neighbours])) {
        yield* reader.pages(send, { after, before: addDays(after, 1) });
    }
}

/** The seller's days that the ledger should hold whole, and that Gumroad's summary is asked for. */
export const importedDaysOf = async ledger => {
    // The seller's own date can be a day ahead of UTC, or behind it.
    const to = daysFromToday(1);
    if (!ledger.isImported) return { from: addDays(utcDayOf(ledger.seller.completeFrom), 1), to };
    const days = daysBetween((await oldestDayIn(ledger)) ?? to, to) + LATEST_ARRIVAL_DAYS + 1;
    // A whole span costs no more than a part, and may hold a late sale that is older than all others.
    return { from: addDays(to, 1 - Math.ceil(days / SUMMARY_SPAN_DAYS) * SUMMARY_SPAN_DAYS), to };
};

/**
 * Finds what lost webhooks missed: compares Gumroad's summary with the ledger day by day, and
 * reads again only the days that differ. Resolves with whether Gumroad has a summary.
 */
export const audit = async ({ ledger, reader, recent }, send) => {
    if (ledger.seller.completeFrom === null) return true;
    const { from, to } = await importedDaysOf(ledger);
    const summary = await getSummary(send, { from, to });
    if (!summary) return false;

    const theirs = new Map(summary.map(row => [row.id, row]));
    const sums = await daySums(ledger).whereBetween("day", [from, to]);
    const ours = new Map(sums.map(row => [row.day, row]));
    const accepted = await acceptedGaps(ledger);
    const gaps = [...new Set([...theirs.keys(), ...ours.keys()])]
        .sort()
        .reverse()
        .map(
            day =>
                new Gap({
                    id: day,
                    names: ["units", "grossCents", "refundedCents"],
                    theirs: theirs.get(day),
                    ours: ours.get(day),
                    readOurs: () => daySums(ledger).where({ day }).first(),
                    accepted,
                    isLag: moves => recent.couldExplain(day, moves),
                }),
        );
    await forEachAtOnce(
        gaps.filter(gap => !gap.isExplained),
        DAYS_AT_ONCE,
        gap => gap.settle(ledger, pagesOfSellerDay({ ledger, reader }, send, gap.id)),
    );
    await settleUnstatedRefunds({ ledger, recent }, theirs);
    return true;
};
