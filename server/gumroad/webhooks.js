import { z } from "zod";
import { id, optionalText, pageOf, readableRows } from "./replies.js";

const PATH = "/v2/resource_subscriptions";
const REFUND_EVENTS = ["refund", "dispute", "dispute_won"];
const SUBSCRIPTION_EVENTS = [
    "cancellation",
    "subscription_updated",
    "subscription_ended",
    "subscription_restarted",
];

export const WEBHOOK_EVENTS = ["sale", ...REFUND_EVENTS, ...SUBSCRIPTION_EVENTS];

const hookRow = z
    .object({ id, post_url: z.string() })
    .transform(row => ({ id: row.id, url: row.post_url }));

const namedId = z
    .string()
    .regex(/^[\w=-]{1,200}$/)
    .nullable()
    .catch(null);

// A checkout's custom fields can overwrite any key, so no value here is required or believed.
const ping = z.object({
    resource_name: optionalText,
    sale_id: namedId,
    subscription_id: namedId,
    order_number: z
        .string()
        .regex(/^\d{1,20}$/)
        .nullable()
        .catch(null),
    test: optionalText,
});

/** What a webhook suggests reading. Its amounts and buyer data go no further than this. */
export const webhookEventOf = body => {
    const form = ping.parse({ ...body });
    if (SUBSCRIPTION_EVENTS.includes(form.resource_name)) {
        return { topic: "subscription", id: form.subscription_id };
    }
    const topic = REFUND_EVENTS.includes(form.resource_name) ? "refund" : "sale";
    return {
        topic: form.test === "true" ? "test" : topic,
        id: form.sale_id,
        orderId: form.order_number,
    };
};

/** Lists other applications' webhooks too. */
export const listWebhooks = async (send, event) => {
    const { json } = await send({ path: PATH, query: { resource_name: event } });
    return readableRows(hookRow, pageOf(json, "resource_subscriptions").rows).rows;
};

/** False when Gumroad refuses the address, as it does any that is not public. */
export const addWebhook = async (send, event, url) => {
    const form = { resource_name: event, post_url: url };
    const { json } = await send({ method: "PUT", path: PATH, form, isRepeatable: false });
    return json.success === true;
};

export const removeWebhook = (send, hookId) =>
    send({ method: "DELETE", path: `${PATH}/${encodeURIComponent(hookId)}` });
