import { DAY_MS, hasPassed } from "../days.js";
import { revokeToken } from "../gumroad/oauth.js";
import { removeWebhooks, webhookUrlOf } from "../sync/webhooks.js";

// Webhooks go first, as only a live token can remove them. But a token does not stay live for their sake.
const WAIT_FOR_WEBHOOKS_MS = DAY_MS;
const GIVE_UP_AFTER_MS = 7 * DAY_MS;

/** Tells Gumroad of one ended session. What fails stays in `revocations`, so it outlasts an outage. */
export const revoke = async ({ db, vault, settings }, send, revocation) => {
    const { id, gumroadToken, hookSecret, endedAt } = revocation;
    const token = vault.open(gumroadToken);
    const owner = `revocation ${id}`;
    if (hookSecret) {
        await removeWebhooks(
            request => send({ ...request, owner, token }),
            webhookUrlOf(settings, vault.open(hookSecret)),
        ).catch(error => {
            const mayMend = error.isRetryable && !hasPassed(endedAt, WAIT_FOR_WEBHOOKS_MS);
            if (mayMend || !error.kind) throw error;
        });
    }
    await revokeToken(request => send({ ...request, owner }), settings, token).catch(error => {
        if (!error.kind || Date.now() - endedAt < GIVE_UP_AFTER_MS) throw error;
    });
    await db("revocations").where({ id }).delete();
};
