const DAY_MS = 86_400_000;
// Every time zone is a whole number of quarter hours from UTC, from 14 hours ahead to 12 behind.
const QUARTER_MS = 15 * 60_000;
const EARLIEST_QUARTER = -14 * 4;
const LATEST_QUARTER = 12 * 4;

/** The first moment of each period in the device's time zone, in epoch milliseconds. */
export const periodStarts = now => {
    // Intl follows a change of time zone at once. On Hermes, Date keeps the old one until a restart.
    const calendar = new Intl.DateTimeFormat("en-US", {
        year: "numeric",
        month: "numeric",
        day: "numeric",
    });
    const dateAt = time => {
        const [month, day, year] = calendar.format(time).match(/\d+/g).map(Number);
        return Date.UTC(year, month - 1, day);
    };
    // Searched for, as a day can be 23 or 25 hours long, or begin at 1:00.
    const startOf = date => {
        let low = EARLIEST_QUARTER;
        let high = LATEST_QUARTER;
        while (low < high) {
            const middle = Math.floor((low + high) / 2);
            if (dateAt(date + middle * QUARTER_MS) < date) low = middle + 1;
            else high = middle;
        }
        return date + low * QUARTER_MS;
    };
    const today = dateAt(now);
    return {
        today: startOf(today),
        month: startOf(today - 29 * DAY_MS),
        tomorrow: startOf(today + DAY_MS),
    };
};

// An open app's sales are read more often than this, so it rolls over at midnight with no gap.
const LIVE_FOR_MS = 2 * 60_000;

/**
 * The periods that sales last read at `readAt` can speak for. If that was on an earlier day, nothing
 * is known of today, and the past 30 days are still those that ended on that day.
 */
export const periodsAsRead = (now, readAt) => {
    const { today, month } = periodStarts(now);
    const isTodayRead = readAt === null || readAt >= today || now - readAt < LIVE_FOR_MS;
    return { today, month: isTodayRead ? month : periodStarts(readAt).month, isTodayRead };
};
