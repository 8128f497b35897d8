import { minorUnitsPerMajor } from "../../common/currency.js";

// Building a formatter is slow on Hermes, so each is built once.
const formatters = {};

export const formatMoney = (minorUnits, currency = "USD") => {
    formatters[currency] ??= new Intl.NumberFormat("en-US", { style: "currency", currency });
    return formatters[currency].format(minorUnits / minorUnitsPerMajor(currency));
};

const wholeDollars = new Intl.NumberFormat("en-US", {
    style: "currency",
    currency: "USD",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
});

export const formatDollars = cents => wholeDollars.format(cents / 100);

/** An estimate has no cents, so that it is never taken for exact. */
export const formatAmount = (cents, isEstimate) =>
    isEstimate ? `≈ ${formatDollars(cents)}` : formatMoney(cents);

/** "+$5.00", "−$5.00" or "≈ +$5". */
export const formatChange = (cents, isEstimate) => {
    const sign = cents === 0 ? "" : cents > 0 ? "+" : "−";
    return formatAmount(Math.abs(cents), isEstimate).replace("$", () => `${sign}$`);
};

/** Null for a figure that is not known. */
export const formatFigure = ({ totalCents, certainty }) =>
    certainty === "unknown" ? null : formatAmount(totalCents, certainty === "estimate");
