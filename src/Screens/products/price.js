import { formatMoney } from "../../Config/money.js";
import { recurrencePeriod } from "../../Config/wording.js";

/** A product's price is in its own currency. A membership's is that of its lowest tier. */
export const priceOf = ({ priceCents, currency, priceRecurrence }) =>
    `${formatMoney(priceCents, currency)} ${recurrencePeriod(priceRecurrence)}`.trim();
