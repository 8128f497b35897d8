import { formatMoney } from "../../Config/money.js";
import { recurrencePeriod } from "../../Config/wording.js";

/** A product's price is in its own currency. A membership's is that of its lowest tier. */
export const priceOf = ({ priceCents, currency, priceRecurrence, isPayWhatYouWant }) => {
    const price = formatMoney(priceCents, currency);
    const shown = isPayWhatYouWant ? `${price.replace(/\.00$/, "")}+` : price;
    return `${shown} ${recurrencePeriod(priceRecurrence)}`.trim();
};

/** A product's sales are counted once all of history has been read. */
export const isCounted = ({ countedSales }) => typeof countedSales === "number";
