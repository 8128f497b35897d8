import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { z } from "zod";
import { checkWritable, isStorageError } from "../db/database.js";
import { badRequest, Refusal } from "../errors.js";
import { GumroadError, RequestCancelled } from "../gumroad/errors.js";
import { sellerRoutes } from "./sellerRoutes.js";
import { signInRoutes } from "./signInRoutes.js";
import { SECURITY_HEADERS, webApp } from "./webApp.js";
import { webhookRoute } from "./webhookRoute.js";

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUESTS_PER_MINUTE = 6000;

const storageFailing = () =>
    new Refusal(
        503,
        "server_storage",
        "The server cannot write to DATA_DIR. Its disk may be full.",
    );

const refusalFor = error => {
    if (error instanceof Refusal) return error;
    if (error instanceof RequestCancelled || error.kind === "throttled") {
        return new Refusal(429, "gumroad_busy", error.message);
    }
    if (error.kind === "badGrant") return new Refusal(400, "sign_in_refused", error.message);
    if (error instanceof GumroadError) {
        return new Refusal(
            502,
            error.isRetryable ? "gumroad_unreachable" : "gumroad_unexpected",
            error.message,
        );
    }
    if (isStorageError(error)) return storageFailing();
    if (error.statusCode === 429) return new Refusal(429, "too_many_requests", error.message);
    if (error.statusCode < 500) return new Refusal(error.statusCode, "bad_request", error.message);
    return new Refusal(500, "server_error", "The server failed. Its log has the cause.");
};

const validatorFor =
    ({ schema }) =>
    input => {
        const { data, error } = schema.safeParse(input);
        if (!error) return { value: data };
        const [issue] = error.issues;
        return { error: badRequest(`${z.core.toDotPath(issue.path) || "body"}: ${issue.message}`) };
    };

/** A request is named by its route's pattern, not its address, which can hold a webhook's secret. */
const routeOf = request => `${request.method} ${request.routeOptions?.url ?? "(no route)"}`;

export const createApp = ({ trustedProxies }, logger) =>
    Fastify({
        bodyLimit: BODY_LIMIT_BYTES,
        forceCloseConnections: true,
        requestTimeout: 30_000,
        routerOptions: { maxParamLength: 200 },
        trustProxy: trustedProxies,
        logController: new Fastify.LogController({ disableRequestLogging: true }),
        logger: {
            base: null,
            timestamp: () => `,"time":"${new Date().toISOString()}"`,
            formatters: { level: level => ({ level }) },
            serializers: { req: routeOf },
            ...logger,
        },
    });

export const addRoutes = (app, parts) => {
    app.setValidatorCompiler(validatorFor);
    app.setErrorHandler((error, request, reply) => {
        const { status, code, message } = refusalFor(error);
        // A request that the server's own stop cut off has not failed.
        if (status >= 500 && app.server.listening) {
            app.log.error(
                { seller: request.session?.gumroadId },
                `${routeOf(request)}: ${status === 500 ? error.stack : message}`,
            );
        }
        return reply.code(status).send({ error: code, message });
    });
    app.setNotFoundHandler(() => {
        throw new Refusal(404, "not_found", "There is no such route.");
    });
    app.register(helmet, SECURITY_HEADERS);
    app.register(compress, { globalDecompression: false, encodings: ["br", "gzip"] });
    app.register(rateLimit, { max: REQUESTS_PER_MINUTE, timeWindow: "1 minute" });
    app.register(webApp, parts);
    app.register(async api => {
        api.addHook("onRequest", async (request, reply) => {
            reply.header("cache-control", "no-store");
        });
        api.get("/health", async () => {
            await checkWritable(parts.db);
            // A disk can have room for that one page, and none for a seller's sales.
            if (await parts.sellers.hasStorageProblem()) throw storageFailing();
            return { status: "ready" };
        });
        api.register(signInRoutes, parts);
        api.register(sellerRoutes, parts);
        api.register(webhookRoute, parts);
    });
};
