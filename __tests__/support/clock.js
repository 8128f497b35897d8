const realNow = Date.now;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Moves the wall clock on, for the sandbox, the backend and the device alike. Timers are untouched. */
export const passTime = ms => {
    const now = Date.now;
    Date.now = () => now() + ms;
};

export const restoreClock = () => {
    Date.now = realNow;
};

/** The details of a sale made this long ago. */
export const ago = ms => ({ at: Math.floor((Date.now() - ms) / 1000) });
