/** A time in whole seconds, as the API writes it. The app compares these as text. */
export const isoOf = seconds => new Date(seconds * 1000).toISOString().replace(".000", "");
