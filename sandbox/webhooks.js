import { pingForm } from "./wire.js";

const RESOURCE_NAMES = new Set([
    "sale",
    "refund",
    "dispute",
    "dispute_won",
    "cancellation",
    "subscription_updated",
    "subscription_ended",
    "subscription_restarted",
]);
const LOOPBACK_HOSTS = new Set(["localhost", "127.0.0.1", "[::1]"]);
const REPLY_WITHIN_MS = 5000;

const isLoopback = url => LOOPBACK_HOSTS.has(new URL(url).hostname);

const refusal = message => ({ success: false, message });

const hookJson = ({ id, resource_name, post_url }) => ({ id, resource_name, post_url });

/** Gumroad's resource subscriptions: who asked for which pings, and their delivery. */
export class Webhooks {
    hooks = [];
    #deliveries = new Set();

    constructor(behaviour, grants) {
        Object.assign(this, { behaviour, grants });
    }

    of(shop) {
        return this.hooks.filter(hook => hook.shop === shop);
    }

    removeAll(shop) {
        this.hooks = this.hooks.filter(hook => hook.shop !== shop || hook.isAnotherApps);
    }

    ping(shop, resourceName, record) {
        if (this.grants.tokensOf(shop).length === 0) return;
        for (const hook of this.of(shop)) {
            // The sandbox never posts to another machine.
            if (hook.resource_name !== resourceName || !isLoopback(hook.post_url)) continue;
            for (let copy = 0; copy < this.behaviour.webhookCopies; copy++) {
                this.#deliver(hook.post_url, () => pingForm(shop, resourceName, record));
            }
        }
    }

    #deliver(url, form) {
        // Like Gumroad's job queue, delivery waits for the records to be whole and drops failures.
        const delivery = Promise.resolve()
            .then(() =>
                fetch(url, {
                    method: "POST",
                    body: form(),
                    signal: AbortSignal.timeout(REPLY_WITHIN_MS),
                }),
            )
            .then(response => response.arrayBuffer())
            .catch(() => {})
            .finally(() => this.#deliveries.delete(delivery));
        this.#deliveries.add(delivery);
    }

    delivered() {
        return Promise.all(this.#deliveries);
    }

    routes = async app => {
        app.get("/resource_subscriptions", async ({ shop, query }) => {
            if (!RESOURCE_NAMES.has(query.resource_name)) {
                return refusal("Valid resource_name parameter required");
            }
            const hooks = this.of(shop).filter(hook => hook.resource_name === query.resource_name);
            return { success: true, resource_subscriptions: hooks.map(hookJson) };
        });

        app.put("/resource_subscriptions", async ({ shop, body }) => {
            const { resource_name, post_url } = body ?? {};
            const isAllowed =
                /^https?:/.test(post_url) &&
                URL.canParse(post_url) &&
                !(this.behaviour.refusesLoopbackHooks && isLoopback(post_url));
            if (!isAllowed) return refusal(`Invalid post URL '${post_url}'`);
            if (!RESOURCE_NAMES.has(resource_name)) {
                return refusal(`Unable to subscribe to '${resource_name}'.`);
            }
            const hook = { id: shop.newId(), shop, resource_name, post_url };
            this.hooks.push(hook);
            return { success: true, resource_subscription: hookJson(hook) };
        });

        app.delete("/resource_subscriptions/:id", async ({ shop, params }) => {
            const hook = this.of(shop).find(({ id }) => id === params.id);
            if (!hook || hook.isAnotherApps) {
                return refusal("The resource_subscription was not found.");
            }
            this.hooks = this.hooks.filter(other => other !== hook);
            return {
                success: true,
                message: "The resource_subscription was deleted successfully.",
            };
        });
    };
}
