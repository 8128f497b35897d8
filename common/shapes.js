// Checks for values that were stored or sent, and so can be anything. Each takes a value and says whether it fits.

export const isText = value => typeof value === "string";

export const isBoolean = value => typeof value === "boolean";

export const isOneOf = choices => value => choices.includes(value);

export const isAbsentOr = fits => value => value === undefined || value === null || fits(value);

/** An object whose fields pass the checks of the same names. */
export const hasFields = checks => value =>
    typeof value === "object" &&
    value !== null &&
    Object.entries(checks).every(([name, fits]) => fits(value[name]));
