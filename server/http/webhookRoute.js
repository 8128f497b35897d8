import formbody from "@fastify/formbody";
import { Refusal } from "../errors.js";
import { webhookEventOf } from "../gumroad/webhooks.js";
import { WEBHOOK_PATH } from "../sync/webhooks.js";

// Gumroad never sends a refused webhook again, so both limits stand far above a launch day.
const LIMITS = { bodyLimit: 256 * 1024, config: { rateLimit: { max: 60_000 } } };

export const webhookRoute = async (app, { sellers }) => {
    app.register(formbody);
    app.post(`${WEBHOOK_PATH}:secret`, LIMITS, async ({ params, body }, reply) => {
        const seller = await sellers.byWebhookSecret(params.secret);
        if (!seller) throw new Refusal(404, "not_found", "There is no such webhook.");
        seller.sync.handleWebhook(webhookEventOf(body));
        return reply.send({});
    });
};
