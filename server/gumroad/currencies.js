// The least that Gumroad charges, in each currency's minor units (its config/currencies.json).
const LEAST_CHARGES = {
    USD: 99,
    JPY: 99,
    AUD: 99,
    CAD: 99,
    SGD: 99,
    NZD: 99,
    GBP: 59,
    EUR: 79,
    INR: 7300,
    HKD: 799,
    TWD: 2999,
    BRL: 533,
    ZAR: 1300,
    CHF: 100,
    ILS: 700,
    PHP: 4500,
    KRW: 111_000,
    PLN: 379,
    CZK: 2149,
    SEK: 999,
    NOK: 949,
    DKK: 649,
    MXN: 1699,
    SAR: 372,
    AED: 364,
    TRY: 4812,
    COP: 307_474,
    RON: 449,
    THB: 3270,
    MYR: 403,
    VND: 25_618,
    IDR: 1_743_007,
};

/** In a currency that Gumroad has added since, any charge may be the least. */
export const leastChargeIn = currency => LEAST_CHARGES[currency] ?? Infinity;

/** The amount in "€1,200.50 a month" or "99¢", in major units; null when there is none above 0. */
export const amountIn = text => {
    const [, digits, cents] = text?.match(/(\d[\d,]*(?:\.\d+)?)(¢)?/) ?? [];
    return Number(digits?.replaceAll(",", "")) / (cents ? 100 : 1) || null;
};

/** "€12" for "€12 a month", and null for a price in US dollars. */
export const foreignPriceIn = text =>
    text && !/^(\$|\d+¢)/.test(text) ? text.replace(/ (a|every|x|once)\b.*/, "") : null;
