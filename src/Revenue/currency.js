/** Gumroad keeps yen in whole units and every other currency, won included, in hundredths. */
export const minorUnitsPerMajor = currency => (currency === "JPY" ? 1 : 100);
