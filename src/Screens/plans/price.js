import { formatMoney } from "../../Config/money.js";

export const priceOf = ({ priceCents, isSubscription }) =>
    `${formatMoney(priceCents)} ${isSubscription ? "a month" : "once"}`;
