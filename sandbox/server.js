import { setTimeout as sleep } from "node:timers/promises";
import formbody from "@fastify/formbody";
import Fastify from "fastify";
import { apiRoutes } from "./api.js";
import { controlRoutes } from "./control.js";
import { answerDeadToken, answerRateLimited, FAULTS } from "./faults.js";
import { Grants, oauthRoutes } from "./oauth.js";
import { RateLimits } from "./rateLimits.js";
import { Webhooks } from "./webhooks.js";

const isApiCall = ({ url }) => /^\/(v2\/|oauth\/(token|revoke))/.test(url);

/** The pace that Gumroad is assumed to have. */
export const REAL_PACE = { latencyMs: 150, msPerRow: 5 };

/** A stand-in for gumroad.com and api.gumroad.com, on loopback. */
export const startSandbox = async shops => {
    const behaviour = {
        // A reply takes `latencyMs`, and a page of a list `msPerRow` more for each of its rows.
        latencyMs: 0,
        msPerRow: 0,
        // Of sales and of subscribers.
        pageSize: 100,
        hasRateLimits: true,
        queryTimeoutMs: 15_000,
        retryAfterSeconds: 5,
        hasSummary: true,
        refusesLoopbackHooks: false,
        webhookCopies: 1,
        // The name of a fault for every API call, or a function that picks one for a request.
        fault: "",
        // Sees each API call as it arrives.
        onRequest: null,
        // Sees each JSON reply once it is built, and may delay or replace it.
        onReply: null,
    };
    const grants = new Grants();
    const rateLimits = new RateLimits();
    const webhooks = new Webhooks(behaviour, grants);
    for (const shop of shops) shop.on("ping", (...ping) => webhooks.ping(shop, ...ping));

    const revokeApp = shop => {
        for (const token of grants.tokensOf(shop)) grants.shopsByToken.delete(token);
        webhooks.removeAll(shop);
    };

    const app = Fastify({ forceCloseConnections: true });
    app.register(formbody);
    app.addHook("onRequest", async (request, reply) => {
        if (!isApiCall(request)) return;
        behaviour.onRequest?.(request);
        const waitSeconds = behaviour.hasRateLimits && rateLimits.count(request);
        if (waitSeconds) return answerRateLimited(reply, waitSeconds);
        if (behaviour.latencyMs) await sleep(behaviour.latencyMs);
        const { fault } = behaviour;
        const name = typeof fault === "function" ? fault(request) : fault;
        if (name) {
            await FAULTS[name](reply, behaviour);
            return reply;
        }
    });
    app.addHook("preSerialization", async (request, reply, json) => {
        const rows = json.sales ?? json.subscribers ?? json.products ?? [];
        if (behaviour.msPerRow) await sleep(behaviour.msPerRow * rows.length);
        return (await behaviour.onReply?.(request, json)) ?? json;
    });
    app.setErrorHandler((error, request, reply) =>
        error.body ? reply.code(error.body.status).send(error.body) : reply.send(error),
    );
    app.register(controlRoutes, { shops, behaviour, revokeApp });
    app.register(oauthRoutes, { prefix: "/oauth", grants, shops });
    app.register(
        async v2 => {
            v2.decorateRequest("shop", null);
            v2.addHook("onRequest", async (request, reply) => {
                const token = request.headers.authorization?.replace("Bearer ", "");
                request.shop = grants.shopsByToken.get(token);
                if (!request.shop) return answerDeadToken(reply);
            });
            v2.register(apiRoutes, { behaviour });
            v2.register(webhooks.routes);
        },
        { prefix: "/v2" },
    );

    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    return { url, behaviour, grants, webhooks, rateLimits, revokeApp, close: () => app.close() };
};
