import { hasPassed } from "../days.js";

const SUMMARY_LAG_MS = 5 * 60_000;

const isSummed = row => row?.kind === "sale";

/** At each place `count`, the `least` and the `most` that so many of `amounts` can come to. */
const totalsOf = amounts => {
    const sorted = amounts.toSorted((a, b) => a - b);
    const totals = [{ least: 0, most: 0 }];
    for (const [count, amount] of sorted.entries()) {
        const { least, most } = totals[count];
        totals.push({ least: least + amount, most: most + sorted.at(-1 - count) });
    }
    return totals;
};

const isWithin = (total, cents) =>
    total !== undefined && cents >= total.least && cents <= total.most;

/** The last few minutes' sales and refunds, which Gumroad's summary may not show yet. */
export class RecentChanges {
    #changes = [];

    note(changes) {
        this.#forgetTheOld();
        for (const { before, row, isBackfill } of changes) {
            const isOld = isBackfill && row.createdAt * 1000 < Date.now() - SUMMARY_LAG_MS;
            if (isOld || !isSummed(row)) continue;
            const add = (kind, cents) =>
                this.#changes.push({ at: Date.now(), day: row.day, kind, cents });
            const refundedCents = row.refundedCents - (before?.refundedCents ?? 0);
            if (!isSummed(before)) add("sale", row.priceCents);
            if (refundedCents !== 0) add("refund", refundedCents);
        }
    }

    /** Whether the summary's sums for `day` could stand this far from the ledger's by lagging alone. */
    couldExplain(day, { units, grossCents, refundedCents }) {
        const sales = totalsOf(this.#amountsOf("sale", day));
        const refunds = totalsOf(this.#amountsOf("refund", day));
        return (
            isWithin(sales[-units], -grossCents) &&
            refunds.some(total => isWithin(total, -refundedCents))
        );
    }

    hasRefundOn(day) {
        return this.#amountsOf("refund", day).length > 0;
    }

    #amountsOf(kind, day) {
        this.#forgetTheOld();
        return this.#changes
            .filter(change => change.kind === kind && change.day === day)
            .map(({ cents }) => cents);
    }

    #forgetTheOld() {
        const firstRecent = this.#changes.findIndex(({ at }) => !hasPassed(at, SUMMARY_LAG_MS));
        this.#changes.splice(0, firstRecent === -1 ? Infinity : firstRecent);
    }
}
