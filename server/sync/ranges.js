import { addDays, daysFromToday } from "../days.js";
import { forEachAtOnce } from "../jobs.js";

// A range is the UTC days from `after` up to `before`, or up to now when that is null.

export const RANGES_AT_ONCE = 24;
// Each range ends on a part-filled page, so smaller ones would waste more than they gain.
const FEWEST_SALES_PER_RANGE = 30;
const MOST_SALES_PER_RANGE = 120;

/**
 * Cuts a range into ranges that can be read side by side, newest first. `salesOn(day)` only guides
 * the cuts: the ranges meet exactly, so a wrong count costs time and never a sale.
 */
export const cutRange = ({ after, before }, salesOn) => {
    const days = [];
    for (let day = addDays(before ?? daysFromToday(1), -1); day >= after; day = addDays(day, -1)) {
        days.push({ day, count: salesOn(day) ?? 0 });
    }
    const total = days.reduce((sum, { count }) => sum + count, 0);
    // Cuts fall between days, which leaves a remainder, so one place in flight is kept for that.
    const size = Math.min(
        MOST_SALES_PER_RANGE,
        Math.max(FEWEST_SALES_PER_RANGE, total / (RANGES_AT_ONCE - 1)),
    );
    const ranges = [{ after, before }];
    let held = 0;
    for (const { day, count } of days) {
        if (held > 0 && count > 0 && held + count > size) {
            ranges.at(-1).after = addDays(day, 1);
            ranges.push({ after, before: addDays(day, 1) });
            held = 0;
        }
        held += count;
    }
    return ranges;
};

/** The ranges that are still to be read for one purpose. They are stored, so a restart loses no work. */
export class RangeQueue {
    constructor(purpose, { ledger, reader }) {
        Object.assign(this, { purpose, ledger, reader });
    }

    rowsIn(tables) {
        return tables.from("ranges").where({ purpose: this.purpose });
    }

    async isEmpty(tables = this.ledger) {
        return !(await this.rowsIn(tables).first());
    }

    add(transaction, ranges) {
        const { purpose } = this;
        return transaction.put(
            "ranges",
            ranges.map(({ after, before, key = null, untilAt = null }) => ({
                id: [purpose, after, before, key].join(" "),
                purpose,
                after,
                before,
                key,
                untilAt,
            })),
        );
    }

    /** Reads those that begin on or after `from`, newest first. `onDone` shares each one's last write. */
    async read(send, { from = "", onDone } = {}) {
        const due = await this.rowsIn(this.ledger)
            .where("after", ">=", from)
            .orderBy("after", "desc");
        await forEachAtOnce(due, RANGES_AT_ONCE, async ({ id, after, before, key, untilAt }) => {
            for await (const { rest } of this.reader.pages(send, { after, before, key, untilAt })) {
                if (rest?.key) {
                    await this.rowsIn(this.ledger).where({ id }).update({ key: rest.key });
                }
            }
            await this.ledger.transact(async transaction => {
                await this.rowsIn(transaction).where({ id }).delete();
                await onDone?.(transaction);
            });
        });
    }
}
