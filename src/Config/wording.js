import countryNames from "countries-list/minimal/countries.en.min.json";

const numbers = new Intl.NumberFormat("en-US");

const RECURRENCES = {
    monthly: { name: "Monthly", period: "a month" },
    quarterly: { name: "Quarterly", period: "every 3 months" },
    biannually: { name: "Biannual", period: "every 6 months" },
    yearly: { name: "Yearly", period: "a year" },
    every_two_years: { name: "Every two years", period: "every 2 years" },
};

const STANDINGS = {
    paying: "Active",
    trial: "On trial",
    cancelling: "Cancelling",
    failing: "Payment failing",
    notCharged: "Not being charged",
    left: "Ended",
};

export const standingName = standing => STANDINGS[standing] ?? "Not known";

/** What a member's charge was for, if it was not their first. */
export const chargeName = ({ isUpgrade, isRecurringCharge }) => {
    if (isUpgrade) return "New plan";
    return isRecurringCharge ? "Renewal" : null;
};

export const formatNumber = count => numbers.format(count);

export const formatCount = (count, noun) =>
    `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

export const recurrenceName = recurrence => RECURRENCES[recurrence]?.name ?? recurrence;

export const recurrencePeriod = recurrence => RECURRENCES[recurrence]?.period ?? "";

/** Where Gumroad gave no country code, `country` is already a name. */
export const countryName = country => countryNames[country] ?? country;
