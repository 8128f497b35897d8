const realNow = Date.now;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

let offsetMs = 0;

/** Moves the wall clock on, for the sandbox, the backend and the device alike. Timers are untouched. */
export const passTime = ms => {
    offsetMs += ms;
    Date.now = () => realNow() + offsetMs;
};

export const setClock = time => passTime(new Date(time) - Date.now());

export const restoreClock = () => {
    offsetMs = 0;
    Date.now = realNow;
};

/** The details of a sale made this long ago. */
export const ago = ms => ({ at: Math.floor((Date.now() - ms) / 1000) });
