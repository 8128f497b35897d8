import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime.js";

dayjs.extend(relativeTime);

const MOST_RELATIVE_DAYS = 30;
const TIME = { hour: "numeric", minute: "2-digit" };
const DATE = { year: "numeric", month: "long", day: "numeric" };

/** Formats in the device's locale. Building a formatter is slow, so that is done only when the time zone moves. */
const formatterOf = options => {
    let built = {};
    return time => {
        const offset = new Date().getTimezoneOffset();
        if (built.offset !== offset) {
            built = { offset, formatter: new Intl.DateTimeFormat(undefined, options) };
        }
        return built.formatter.format(new Date(time));
    };
};

const formatTime = formatterOf(TIME);

const formatShortDate = formatterOf({ ...DATE, month: "short" });

export const formatDate = formatterOf(DATE);

export const formatDateTime = formatterOf({ ...DATE, ...TIME });

/** A device's clock can run behind Gumroad's, and a sale is never "in a minute". */
export const formatAgo = time => {
    // Calendar days, so that dates begin where the past 30 days end.
    const days = dayjs().diff(dayjs(time).startOf("day"), "day");
    if (days >= MOST_RELATIVE_DAYS) return formatShortDate(time);
    // dayjs would call the last few of those days "a month".
    if (days > 1) return `${days} days ago`;
    return dayjs().diff(time, "second") < 45 ? "just now" : dayjs(time).fromNow();
};

export const formatMoment = time =>
    dayjs().isSame(time, "day") ? formatTime(time) : formatDateTime(time);

export const timeZoneName = () =>
    new Intl.DateTimeFormat().resolvedOptions().timeZone?.replace(/_/g, " ") ?? "local";
