import { isoOf } from "../common/iso.js";

// Calendar days are "YYYY-MM-DD" strings, and times are whole epoch seconds.

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 86_400;
export const DAY_MS = DAY_SECONDS * 1000;

export const nowInSeconds = () => Math.floor(Date.now() / 1000);

export const utcDayOf = seconds => isoOf(seconds).slice(0, 10);

export const startOf = day => Date.parse(day) / 1000;

export const addDays = (day, count) => utcDayOf(startOf(day) + count * DAY_SECONDS);

export const daysFromToday = count => addDays(utcDayOf(nowInSeconds()), count);

export const daysBetween = (first, last) => (startOf(last) - startOf(first)) / DAY_SECONDS;

/** True too when the clock has been set back past `sinceMs`, so that no wait can outlast its length. */
export const hasPassed = (sinceMs, ms) => {
    const elapsedMs = Date.now() - sinceMs;
    return elapsedMs >= ms || elapsedMs < 0;
};
