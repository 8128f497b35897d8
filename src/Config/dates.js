import dayjs from "dayjs";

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

const formatMonthAndDay = formatterOf({ month: "short", day: "numeric" });

/** Leaves out the year within half a year of today, where it cannot be mistaken. */
export const formatNearDate = time =>
    Math.abs(dayjs().diff(time, "month")) < 6 ? formatMonthAndDay(time) : formatShortDate(time);

export const formatDate = formatterOf(DATE);

export const formatDateTime = formatterOf({ ...DATE, ...TIME });

const formatUnitsAgo = (count, unit) => `${count} ${unit}${count === 1 ? "" : "s"} ago`;

/** A device's clock can run behind Gumroad's, and a sale is never "in a minute". */
export const formatAgo = time => {
    // Calendar days, so that dates begin where the past 30 days end.
    const days = dayjs().diff(dayjs(time).startOf("day"), "day");
    if (days >= MOST_RELATIVE_DAYS) return formatShortDate(time);
    if (days > 1) return formatUnitsAgo(days, "day");
    const minutes = dayjs().diff(time, "minute");
    if (minutes < 1) return "just now";
    if (minutes < 60) return formatUnitsAgo(minutes, "minute");
    const hours = Math.floor(minutes / 60);
    return days === 1 && hours >= 24 ? "yesterday" : formatUnitsAgo(hours, "hour");
};

export const formatMoment = time =>
    dayjs().isSame(time, "day") ? formatTime(time) : formatDateTime(time);

/** Such as "New York time". A zone that names no place, as "Etc/GMT+4" does not, is "local time". */
export const timeZoneName = () => {
    const { timeZone = "" } = new Intl.DateTimeFormat().resolvedOptions();
    const place = timeZone.match(/^(?!Etc\/).*\/(.+)$/)?.[1].replace(/_/g, " ");
    return `${place ?? "local"} time`;
};
