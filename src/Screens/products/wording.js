import { formatMoney } from "../../Config/money.js";
import { recurrencePeriod } from "../../Config/wording.js";

export const GROUP_NAMES = { published: "Published", draft: "Draft" };

export const groupOf = ({ published }) => (published ? "published" : "draft");

/** A product's price is in its own currency, and is that of its cheapest tier or version. */
export const formatListPrice = product => {
    const { priceCents, currency, priceRecurrence, isPayWhatYouWant, hasHigherPrices } = product;
    const price = formatMoney(priceCents, currency);
    const shown = isPayWhatYouWant ? `${price.replace(/\.00$/, "")}+` : price;
    return `${hasHigherPrices ? "from " : ""}${shown} ${recurrencePeriod(priceRecurrence)}`.trim();
};

/** A product's sales are counted once all of history has been read. */
export const isCounted = ({ countedSales }) => typeof countedSales === "number";
