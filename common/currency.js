const WHOLE_UNIT_CURRENCIES = ["JPY", "VND"];

/** Gumroad keeps yen and dong in whole units and every other currency, won included, in hundredths. */
export const minorUnitsPerMajor = currency => (WHOLE_UNIT_CURRENCIES.includes(currency) ? 1 : 100);
