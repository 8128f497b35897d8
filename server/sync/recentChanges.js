import { hasPassed } from "../days.js";

const SUMMARY_LAG_MS = 5 * 60_000;

const sumsOf = row => {
    const isCharged = row?.kind === "sale";
    return {
        units: Number(isCharged),
        grossCents: isCharged ? row.priceCents : 0,
        refundedCents: isCharged ? row.refundedCents : 0,
    };
};

/** The last few minutes' changes, which Gumroad's summary may not show yet. */
export class RecentChanges {
    #changes = [];

    note(changes) {
        this.#forgetTheOld();
        for (const { before, row, isBackfill } of changes) {
            if (isBackfill && row.createdAt * 1000 < Date.now() - SUMMARY_LAG_MS) continue;
            this.#changes.push({
                at: Date.now(),
                day: row.day,
                from: sumsOf(before),
                to: sumsOf(row),
            });
        }
    }

    /** Whether a lag behind the changes to `day` could put the summary's sum `name` off by `gap`. */
    couldExplain(day, name, gap) {
        this.#forgetTheOld();
        let lowest = 0;
        let highest = 0;
        for (const change of this.#changes) {
            if (change.day !== day) continue;
            const unseen = change.from[name] - change.to[name];
            if (unseen < 0) lowest += unseen;
            else highest += unseen;
        }
        return gap >= lowest && gap <= highest;
    }

    #forgetTheOld() {
        const firstRecent = this.#changes.findIndex(({ at }) => !hasPassed(at, SUMMARY_LAG_MS));
        this.#changes.splice(0, firstRecent === -1 ? Infinity : firstRecent);
    }
}
