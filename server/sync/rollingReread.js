import { daysBetween, daysFromToday } from "../days.js";
import { FIRST_DAY } from "../gumroad/sales.js";
import { Priority } from "../gumroad/share.js";
import { countsByDay } from "../ledger/sales.js";
import { cutRange, RangeQueue } from "./ranges.js";

// Short of 30, so that a day's place in the round can shift as the shop grows.
const ROUND_DAYS = 25;
const FEWEST_SALES_PER_SLICE = 60;

/** The first day of a slice that holds its part of `counts`, when `daysLeft` slices must hold them all. */
const sliceStartOf = (counts, daysLeft) => {
    const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
    const size = Math.max(FEWEST_SALES_PER_SLICE, total / daysLeft);
    const days = [...counts.keys()].sort();
    for (let held = 0; days.length > 1;) {
        const day = days.pop();
        held += counts.get(day);
        if (held >= size) return day;
    }
    return FIRST_DAY;
};

/** Reads all of history again, a slice a day, so that no mistake lasts whatever caused it. */
export class RollingReread {
    constructor({ gumroad, ledger, reader, tasks }) {
        this.ledger = ledger;
        this.queue = new RangeQueue("reread", { ledger, reader });
        this.task = tasks.add({ name: "The rolling re-read", checks: "history" }, () =>
            this.queue.read(gumroad.sender(Priority.SPARE)),
        );
    }

    /** Starts on today's slice, which is larger after days on which the server was off. */
    async startTodaysSlice() {
        const today = daysFromToday(0);
        const { rereadBeganOn, rereadMovedOn, rereadBefore } = this.ledger.seller;
        if (rereadMovedOn === today) return;
        const beganOn = rereadBefore && rereadBeganOn <= today ? rereadBeganOn : today;
        const daysLeft = Math.max(1, ROUND_DAYS - daysBetween(beganOn, today));
        await this.#start({ beganOn, before: rereadBefore, daysLeft });
    }

    /** Starts on a whole round at once. */
    startWholeRound() {
        return this.#start({ beganOn: daysFromToday(0), before: null, daysLeft: 1 });
    }

    async #start({ beganOn, before, daysLeft }) {
        const unread = { after: FIRST_DAY, before: before ?? daysFromToday(1) };
        const counts = await countsByDay(this.ledger, unread);
        const after = sliceStartOf(counts, daysLeft);
        const ranges = cutRange({ ...unread, after }, day => counts.get(day));
        await this.ledger.transact(async transaction => {
            // A new round covers whatever the last one has not got to.
            if (!before && after === FIRST_DAY) await this.queue.rowsIn(transaction).delete();
            await this.queue.add(transaction, ranges);
            await transaction.updateSeller({
                rereadBeganOn: beganOn,
                rereadMovedOn: daysFromToday(0),
                rereadBefore: after === FIRST_DAY ? null : after,
            });
        });
        this.task.run();
    }
}
