import { minorUnitsPerMajor } from "../Revenue/currency.js";

// Building a formatter is slow on Hermes, so each is built once.
const formatters = {};

export const formatMoney = (minorUnits, currency = "USD") => {
    formatters[currency] ??= new Intl.NumberFormat("en-US", { style: "currency", currency });
    return formatters[currency].format(minorUnits / minorUnitsPerMajor(currency));
};
