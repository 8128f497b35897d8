import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { MONTHS_BY_RECURRENCE } from "../../common/mrr.js";
import { DAY_SECONDS, HOUR_SECONDS } from "../days.js";

dayjs.extend(utc);

/** The renewal of an Indian card stays in progress, and unlisted, for about 26 hours. */
export const LATEST_RENEWAL_SECONDS = 27 * HOUR_SECONDS;
/** A member who is alive, and longer past due than this, is not being charged. */
export const GRACE_SECONDS = 10 * DAY_SECONDS;

export const endOfPeriod = (startAt, recurrence) =>
    dayjs.unix(startAt).utc().add(MONTHS_BY_RECURRENCE[recurrence], "month").unix();

/** Whether `at` is in the first `seconds` after the period that `charge` paid for. */
export const isJustAfterPeriod = (charge, recurrence, at, seconds) => {
    const lateness = at - endOfPeriod(charge.createdAt, recurrence);
    return lateness >= 0 && lateness <= seconds;
};
