import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { minorUnitsPerMajor } from "../../src/Revenue/currency.js";
import { MONTHS_BY_RECURRENCE } from "../../src/Revenue/mrr.js";
import { DAY_SECONDS } from "../days.js";
import { batchesOf } from "../db/database.js";

dayjs.extend(utc);

const EARLIEST_RENEWAL_SECONDS = -3600;
const LATEST_RENEWAL_SECONDS = 7 * DAY_SECONDS;

/** Gumroad also flags the full-price renewal after a downgrade or a price change as an upgrade. */
const isProrated = (charge, previous, recurrence) => {
    if (!charge.isUpgrade || charge.kind === "trial") return false;
    if (!previous) return true;
    const dueAt = dayjs
        .unix(previous.createdAt)
        .utc()
        .add(MONTHS_BY_RECURRENCE[recurrence], "month");
    const lateness = charge.createdAt - dueAt.unix();
    return lateness < EARLIEST_RENEWAL_SECONDS || lateness > LATEST_RENEWAL_SECONDS;
};

const tierPriceInUsd = (charge, recurrence, product) => {
    const listPrice = JSON.parse(product?.tiers ?? "{}")[charge.tier]?.[recurrence];
    if (listPrice === undefined) return null;
    if (product.currency === "USD") return listPrice * charge.quantity;
    if (!charge.listingAmount) return null;
    const usdCentsPerMajor = charge.priceCents / charge.listingAmount;
    const majorUnits = (listPrice * charge.quantity) / minorUnitsPerMajor(product.currency);
    return Math.round(majorUnits * usdCentsPerMajor);
};

/** What a subscriber pays each period in USD cents, or null where that cannot be known. */
const amountOf = ({ recurrence }, charges, product) => {
    // Within one second, an upgrade comes after the charge that it upgrades.
    const [newest, previous] = charges.sort(
        (a, b) => b.createdAt - a.createdAt || b.isUpgrade - a.isUpgrade || b.change - a.change,
    );
    if (!newest) return null;
    return isProrated(newest, previous, recurrence)
        ? tierPriceInUsd(newest, recurrence, product)
        : newest.priceCents;
};

/** Works out these subscribers' amounts again, from the charges that the ledger holds. */
export const reprice = async (transaction, subscriberIds) => {
    for (const ids of batchesOf([...new Set(subscriberIds)])) {
        const subscribers = await transaction.whereIn("subscribers", "id", ids);
        if (subscribers.length === 0) continue;
        const productIds = new Set(subscribers.map(({ productId }) => productId));
        const products = await transaction.byId("products", [...productIds]);
        const charges = new Map(ids.map(id => [id, []]));
        for (const sale of await transaction.whereIn("sales", "subscriptionId", ids)) {
            charges.get(sale.subscriptionId).push(sale);
        }
        const repriced = subscribers.flatMap(row => {
            const amountCents = amountOf(row, charges.get(row.id), products.get(row.productId));
            if (amountCents === row.amountCents) return [];
            return { ...row, amountCents, change: transaction.nextChange() };
        });
        await transaction.put("subscribers", repriced);
    }
};
