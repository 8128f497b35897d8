import { MONTHS_BY_RECURRENCE } from "../../common/mrr.js";
import { DAY_SECONDS, HOUR_SECONDS } from "../days.js";

/** The renewal of an Indian card stays in progress, and unlisted, for about 26 hours. */
export const LATEST_RENEWAL_SECONDS = 27 * HOUR_SECONDS;
/** A member who is alive, and longer past due than this, is not being charged. */
export const GRACE_SECONDS = 10 * DAY_SECONDS;

/** Calendar months later, in UTC. Pricing one member needs a dozen of these, which is slow with dayjs. */
export const endOfPeriod = (startAt, recurrence) => {
    const end = new Date(startAt * 1000);
    const day = end.getUTCDate();
    end.setUTCMonth(end.getUTCMonth() + MONTHS_BY_RECURRENCE[recurrence]);
    // In a month that lacks the day, the period ends on its last.
    if (end.getUTCDate() !== day) end.setUTCDate(0);
    return end.getTime() / 1000;
};

/** Whether `at` is in the first `seconds` after the period that `charge` paid for. */
export const isJustAfterPeriod = (charge, recurrence, at, seconds) => {
    const lateness = at - endOfPeriod(charge.createdAt, recurrence);
    return lateness >= 0 && lateness <= seconds;
};
