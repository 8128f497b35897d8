import pLimit from "p-limit";
import { addDays, DAY_SECONDS, daysFromToday, startOf, utcDayOf } from "../days.js";
import { GumroadError } from "../gumroad/errors.js";
import { allEnded } from "../jobs.js";
import { daySums } from "../ledger/sales.js";
import { acceptedGaps, acceptGap, Gap } from "./gaps.js";
import { readSummary } from "./summary.js";

export const LATEST_ARRIVAL_DAYS = 10;
const DAYS_AT_ONCE = 4;
const UNREADABLE_DAYS_PER_AUDIT = 3;

export const drain = async pages => {
    while (!(await pages.next()).done);
};

const pagesOfUtcDay = (shop, send, day) =>
    shop.readSales(send, { after: day, before: addDays(day, 1) });

/** A seller's day overlaps one or two UTC days. Those that the ledger links to it come first. */
async function* pagesOfSellerDay(shop, send, day) {
    const { first, last } = await shop.ledger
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
    for (const utcDay of new Set([...known, day, ...neighbours])) {
        yield* pagesOfUtcDay(shop, send, utcDay);
    }
}

const retryUnreadable = async (shop, send) => {
    const unreadable = () => shop.ledger.from("unreadableSales");
    const times = await unreadable().orderBy("createdAt", "desc").limit(100).pluck("createdAt");
    for (const day of [...new Set(times.map(utcDayOf))].slice(0, UNREADABLE_DAYS_PER_AUDIT)) {
        const readNo = shop.transport.nextReadNo();
        await drain(pagesOfUtcDay(shop, send, day));
        await unreadable()
            .whereBetween("createdAt", [startOf(day), startOf(day) + DAY_SECONDS - 1])
            .where("readNo", "<", readNo)
            .delete();
    }
};

const summaryOrNull = async shop => {
    const { oldest } = await shop.ledger.from("sales").min({ oldest: "day" }).first();
    // The seller's own date can be a day ahead of UTC.
    const to = daysFromToday(1);
    try {
        return await readSummary(shop.sender(), addDays(oldest ?? to, -LATEST_ARRIVAL_DAYS), to);
    } catch (error) {
        if (error instanceof GumroadError) return null;
        throw error;
    }
};

const byDay = rows => new Map(rows.map(row => [row.day, row]));

/**
 * Finds what lost webhooks missed: compares Gumroad's summary with the ledger day by day, and
 * reads again only the days that differ. Resolves with whether the summary could be read.
 */
export const auditDays = async shop => {
    if (!shop.seller.isHistoryRead) return true;
    const send = shop.taperingSender();
    const [summary] = await Promise.all([summaryOrNull(shop), retryUnreadable(shop, send)]);
    if (!summary) return false;

    const theirs = byDay(summary);
    const ours = byDay(await daySums(shop.ledger));
    const accepted = await acceptedGaps(shop.ledger);
    const gaps = [...new Set([...theirs.keys(), ...ours.keys()])]
        .sort()
        .reverse()
        .map(day => ({
            day,
            gap: new Gap(shop, {
                figures: ["units", "grossCents", "refundedCents"],
                theirs: theirs.get(day),
                ours: ours.get(day),
                readOurs: () => daySums(shop.ledger, { day }).first(),
                accepted: accepted.get(day),
                isAbout: change => change.day === day,
            }),
        }));
    const reread = async ({ day, gap }) => {
        if (await gap.explainBy(pagesOfSellerDay(shop, send, day))) return;
        await acceptGap(shop.ledger, day, gap);
    };
    const limit = pLimit(DAYS_AT_ONCE);
    await allEnded(gaps.filter(({ gap }) => gap.hasMoved).map(moved => limit(reread, moved)));
    return true;
};
