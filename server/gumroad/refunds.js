import { minorUnitsPerMajor } from "../../src/Revenue/currency.js";
import { getProduct } from "./catalog.js";
import { amountIn, foreignPriceIn } from "./currencies.js";

// Gumroad gives what is left to refund, not what was refunded. It converts that amount as for the
// product's currency today, at the sale's rate, and then writes it in the sale's currency.

const leftIn = row => amountIn(row.amount_refundable_in_currency);

/** A sale in dollars is converted too if its product has moved to yen, and then looks nearly all refunded. */
const dependsOnProduct = row =>
    row.partially_refunded &&
    leftIn(row) &&
    (foreignPriceIn(row.formatted_total_price) || leftIn(row) * 100 * 100 <= row.price);

/** The present currency of each product whose rows cannot be read without it. */
export const productCurrenciesFor = async (send, rows) => {
    const ids = [...new Set(rows.filter(dependsOnProduct).map(row => row.product_id))];
    const products = await Promise.all(ids.map(id => getProduct(send, id)));
    return new Map(products.flatMap(page => page.rows).map(({ id, currency }) => [id, currency]));
};

/** Null when Gumroad says that part was refunded but not how much. */
export const refundedCentsOf = (row, productCurrency) => {
    if (row.refunded) return row.price;
    if (!row.partially_refunded) return 0;
    const total = amountIn(row.formatted_total_price);
    if (!leftIn(row) || !total) return null;
    const saleUnits = minorUnitsPerMajor(row.formatted_total_price.includes("¥") ? "JPY" : "USD");
    const productUnits = productCurrency ? minorUnitsPerMajor(productCurrency) : saleUnits;
    const left = leftIn(row) * saleUnits;
    const leftCents = Math.round(
        productCurrency === "USD" ? left : (row.price * left) / productUnits / total,
    );
    return leftCents <= row.price ? row.price - leftCents : null;
};
