import { amountIn } from "./currencies.js";

/**
 * Gumroad gives what is left to refund, in the sale's own currency, and not what was refunded.
 * Null when it says that part was refunded but not how much.
 */
export const refundedCentsOf = row => {
    if (row.refunded) return row.price;
    if (!row.partially_refunded) return 0;
    const left = amountIn(row.amount_refundable_in_currency);
    const total = amountIn(row.formatted_total_price);
    return left && left <= total ? row.price - Math.round((row.price * left) / total) : null;
};
