import formbody from "@fastify/formbody";
import { Refusal } from "../errors.js";
import { hintOf } from "../gumroad/webhooks.js";
import { WEBHOOK_PATH } from "../sync/webhooks.js";

// Gumroad never sends a refused webhook again, so both limits stand far above a launch day.
const LIMITS = { bodyLimit: 256 * 1024, config: { rateLimit: { max: 60_000 } } };

export const webhookRoute = async (app, { accounts }) => {
    app.register(formbody);
    app.post(`${WEBHOOK_PATH}:secret`, LIMITS, async ({ params, body }, reply) => {
        const shop = await accounts.shopByWebhookSecret(params.secret);
        if (!shop) throw new Refusal(404, "not_found", "There is no such webhook.");
        shop.hints.add(hintOf(body));
        return reply.send({});
    });
};
