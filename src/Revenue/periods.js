/** The first moment of each period in the device's time zone, in epoch milliseconds. */
export const periodStarts = now => {
    const date = new Date(now);
    // Built from calendar parts, as days of 23 or 25 hours defeat plain subtraction.
    const midnight = offset =>
        new Date(date.getFullYear(), date.getMonth(), date.getDate() + offset).getTime();
    return { today: midnight(0), month: midnight(-29), tomorrow: midnight(1) };
};
