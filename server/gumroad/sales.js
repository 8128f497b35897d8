import { z } from "zod";
import { nowInSeconds, utcDayOf } from "../days.js";
import { amountIn, foreignPriceIn } from "./currencies.js";
import { refundedCentsOf } from "./refunds.js";
import { cutText, id, optionalText, pageOf, recurrence, seconds, text } from "./replies.js";

// Gumroad opened in 2011.
export const FIRST_DAY = "2011-01-01";

const MONTHS = "JanFebMarAprMayJunJulAugSepOctNovDec".match(/.../g);
const DEFAULT_TIER = "Untitled";
const DAYSTAMP = /^(\d\d?) (\w{3}) (\d{4}) +(\d\d?):(\d\d) ([AP])M/;

const flag = z.boolean().nullish().transform(Boolean);

// Strict about what bears on money, and forgiving about the rest.
const saleRow = z.object({
    id,
    created_at: seconds,
    price: z.int().nonnegative(),
    price_including_listed_tax_cents: z.int().nonnegative().nullish(),
    product_id: id,
    refunded: flag,
    partially_refunded: flag,
    chargedback: flag,
    dispute_won: flag,
    recurring_charge: flag,
    is_upgrade_purchase: flag,
    is_bundle_product_purchase: flag,
    is_gift_receiver_purchase: flag,
    free_trial_ends_on: optionalText,
    subscription_id: optionalText,
    subscription_duration: recurrence.nullable().default(null).catch(null),
    order_id: z.union([z.int(), text]).transform(String).nullable().catch(null),
    quantity: z.int().positive().catch(1),
    variants: z.record(z.string(), text).default({}).catch({}),
    daystamp: optionalText,
    formatted_display_price: optionalText,
    formatted_total_price: optionalText,
    amount_refundable_in_currency: optionalText,
    product_name: optionalText,
    purchaser_id: optionalText,
    email: optionalText,
    purchase_email: optionalText,
    full_name: optionalText,
    country: optionalText,
    country_iso2: optionalText,
});

/** Seconds by which the seller's time zone, in which the summary cuts its days, is ahead of UTC. */
const utcOffsetOf = row => {
    const [, date, month, year, hour, minute, half] = row.daystamp?.match(DAYSTAMP) ?? [];
    if (!MONTHS.includes(month)) return 0;
    const hours = (hour % 12) + (half === "P" ? 12 : 0);
    const local = Date.UTC(year, MONTHS.indexOf(month), date, hours, minute) / 1000;
    return local - (row.created_at - (row.created_at % 60));
};

const saleOf = row => {
    const refundedCents = refundedCentsOf(row);
    const listedTaxCents = Math.max(0, (row.price_including_listed_tax_cents ?? 0) - row.price);
    // The total of a business buyer, who is let off the tax, is less than what was listed.
    const listedPrice = listedTaxCents ? row.formatted_display_price : row.formatted_total_price;
    const options = Object.values(row.variants);
    return {
        id: row.id,
        createdAt: row.created_at,
        day: utcDayOf(row.created_at + utcOffsetOf(row)),
        kind: row.free_trial_ends_on && !row.recurring_charge ? "trial" : "sale",
        priceCents: row.price,
        listedTaxCents,
        refundedCents: refundedCents ?? 0,
        isRefundUnstated: refundedCents === null,
        isRefunded: row.refunded,
        isChargedBack: row.chargedback,
        isDisputeWon: row.dispute_won,
        productId: row.product_id,
        subscriptionId: row.subscription_id,
        tier: row.subscription_id && (options[0] ?? DEFAULT_TIER),
        quantity: row.quantity,
        isUpgrade: row.is_upgrade_purchase,
        listingAmount: amountIn(listedPrice),
        foreignPrice: row.price > 0 ? foreignPriceIn(row.formatted_total_price) : null,
        // The member's recurrence as this is read, which need not be the one that the row was for.
        seenRecurrence: row.subscription_duration,
        seenAt: row.subscription_id && nowInSeconds(),
        orderId: row.order_id,
        productName: row.product_name ?? "Unnamed product",
        variant: cutText(options.filter(name => name !== DEFAULT_TIER).join(", ")) || null,
        isRecurringCharge: row.recurring_charge,
        // Only the device keeps this. The ledger has no column for any of it.
        buyer: {
            buyerEmail: row.email ?? row.purchase_email ?? "",
            buyerName: row.full_name,
            country: row.country_iso2 ?? row.country,
        },
    };
};

const isShadow = row => row.is_bundle_product_purchase || row.is_gift_receiver_purchase;

/** `seenIds`, `newestAt` and `oldestAt` are of all the rows, those that are skipped or unreadable too. */
const salesOf = (rows, newerThanAll) => {
    const page = { sales: [], unreadable: [], seenIds: [], skippedIds: [], oldestAt: newerThanAll };
    for (const raw of rows) {
        const row = saleRow.safeParse(raw).data;
        const rowId = row?.id ?? id.safeParse(raw?.id).data;
        // A row with no time of its own is no newer than the one before it.
        page.oldestAt = row?.created_at ?? seconds.safeParse(raw?.created_at).data ?? page.oldestAt;
        page.newestAt ??= page.oldestAt;
        page.seenIds.push(rowId);
        if (!row) {
            page.unreadable.push({ id: rowId ?? `at ${page.oldestAt}`, createdAt: page.oldestAt });
            continue;
        }
        page.utcOffset ??= utcOffsetOf(row);
        if (isShadow(row)) page.skippedIds.push(row.id);
        else page.sales.push(saleOf(row));
    }
    return page;
};

/** `after` is the first UTC day included, and `before` the first left out. */
export const getSalesPage = async (send, { after, before, orderId, key, reachedAt }) => {
    const { json, readSequence } = await send({
        path: "/v2/sales",
        query: { after, before, order_id: orderId, page_key: key },
    });
    const { rows, nextKey } = pageOf(json, "sales");
    const now = nowInSeconds();
    return {
        ...salesOf(rows, Math.min(reachedAt ?? now, now)),
        nextKey,
        readSequence,
    };
};

/** Gumroad answers by id for rows that it does not list, so this alone never proves a sale. */
export const getSale = async (send, saleId, sellerBuyerId) => {
    const { json, readSequence } = await send({ path: `/v2/sales/${encodeURIComponent(saleId)}` });
    return {
        ...salesOf(json.sale ? [json.sale] : [], nowInSeconds()),
        isOwnPurchase: Boolean(sellerBuyerId) && json.sale?.purchaser_id === sellerBuyerId,
        readSequence,
    };
};
