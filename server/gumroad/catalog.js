import { z } from "zod";
import { id, optionalText, pageOf, readableRows, recurrence, seconds, text } from "./replies.js";

// For each of Gumroad's statuses, the API's `status`, and the finer `state` that MRR is explained by.
const STATUSES = new Map([
    ["alive", { status: "alive", state: "alive" }],
    ["pending_cancellation", { status: "cancelled", state: "cancelling" }],
    ["cancelled", { status: "cancelled", state: "left" }],
    ["pending_failure", { status: "failed_payment", state: "failing" }],
    ["payment_method_update_required", { status: "other", state: "failing" }],
    ["failed_payment", { status: "failed_payment", state: "left" }],
    ["fixed_subscription_period_ended", { status: "ended", state: "left" }],
]);
const UNKNOWN_STATUS = { status: "other", state: "unknown" };

/** A membership's tier, or a version of any other product. */
const optionRow = z.object({
    name: text,
    price_difference: z.number().nullable().catch(null),
    is_pay_what_you_want: z.boolean().catch(false),
    recurrence_prices: z.record(text, z.object({ price_cents: z.number() })).nullish(),
});

const tierPricesOf = options =>
    Object.fromEntries(
        options
            .filter(tier => tier.recurrence_prices)
            .map(({ name, recurrence_prices: prices }) => [
                name,
                Object.fromEntries(
                    Object.entries(prices).map(([key, price]) => [key, price.price_cents]),
                ),
            ]),
    );

/**
 * Each `[recurrence, price]` that a product is sold at, the lowest first. A tiered membership's own price
 * is 0, and any other product's versions each add to its price.
 */
const offersOf = (row, options, tiers) => {
    const tierOffers = Object.values(tiers).flatMap(prices => Object.entries(prices));
    const differences = options.flatMap(option => option.price_difference ?? []);
    const versionOffers = (differences.length > 0 ? differences : [0]).map(difference => [
        row.subscription_duration,
        (row.price ?? 0) + difference,
    ]);
    return (tierOffers.length > 0 ? tierOffers : versionOffers).sort(([, a], [, b]) => a - b);
};

const productRow = z
    .object({
        id,
        name: optionalText,
        published: z.boolean(),
        deleted: z.boolean().catch(false),
        price: z.number().nullish(),
        customizable_price: z.boolean().catch(false),
        currency: z.string().regex(/^[a-z]{3}$/i),
        sales_count: z.number(),
        sales_usd_cents: z.number(),
        is_tiered_membership: z.boolean().catch(false),
        subscription_duration: optionalText,
        recurrences: z.array(text).nullable().catch(null),
        variants: z.array(z.object({ options: z.array(optionRow) })).catch([]),
    })
    .transform(row => {
        const options = row.variants.flatMap(category => category.options);
        const tiers = tierPricesOf(options);
        const offers = offersOf(row, options, tiers);
        const [priceRecurrence, priceCents] = offers[0];
        return {
            id: row.id,
            isDeleted: row.deleted,
            name: row.name ?? "Unnamed product",
            published: row.published,
            priceCents,
            priceRecurrence,
            hasHigherPrices: offers.some(([, price]) => price > priceCents),
            isPayWhatYouWant:
                row.customizable_price || options.some(tier => tier.is_pay_what_you_want),
            currency: row.currency.toUpperCase(),
            isSubscription: row.is_tiered_membership || row.subscription_duration !== null,
            recurrences: JSON.stringify(
                row.recurrences ?? [row.subscription_duration].filter(Boolean),
            ),
            tiers: JSON.stringify(tiers),
            salesCount: row.sales_count,
            revenueCents: Math.round(row.sales_usd_cents),
        };
    });

const optionalTime = seconds.nullable().catch(null);

const subscriberRow = z
    .object({
        id,
        product_id: id,
        recurrence,
        quantity: z.int().positive().nullable().catch(null),
        created_at: optionalTime,
        free_trial_ends_at: optionalTime,
        user_requested_cancellation_at: optionalTime,
        cancelled_at: optionalTime,
        failed_at: optionalTime,
        ended_at: optionalTime,
        status: optionalText,
        purchase_ids: z.array(id),
    })
    .transform(row => ({
        id: row.id,
        productId: row.product_id,
        recurrence: row.recurrence,
        quantity: row.quantity,
        ...(STATUSES.get(row.status) ?? UNKNOWN_STATUS),
        joinedAt: row.created_at,
        trialEndsAt: row.free_trial_ends_at,
        cancelRequestedAt: row.user_requested_cancellation_at,
        endsAt: row.ended_at ?? row.cancelled_at ?? row.failed_at,
        chargeIds: JSON.stringify(row.purchase_ids.toSorted()),
    }));

const getPage = async (send, request, name, schema) => {
    const { json, readSequence } = await send(request);
    // A product that was deleted a moment ago has no subscribers left to list.
    const isGone = name === "subscribers" && /product was not found/.test(json.message);
    const { rows, nextKey } = isGone ? { rows: [], nextKey: null } : pageOf(json, name);
    return { ...readableRows(schema, rows), nextKey, readSequence };
};

export const getProductsPage = (send, key) =>
    getPage(send, { path: "/v2/products", query: { page_key: key } }, "products", productRow);

export const getSubscribersPage = (send, productId, key) =>
    getPage(
        send,
        {
            path: `/v2/products/${encodeURIComponent(productId)}/subscribers`,
            query: { paginated: "true", page_key: key },
        },
        "subscribers",
        subscriberRow,
    );

export const getSubscriber = async (send, subscriberId) => {
    const { json, readSequence } = await send({
        path: `/v2/subscribers/${encodeURIComponent(subscriberId)}`,
    });
    return {
        ...readableRows(subscriberRow, json.subscriber ? [json.subscriber] : []),
        readSequence,
    };
};
