import { z } from "zod";
import { sessionEnded } from "../errors.js";
import { readCatalog, readChanges } from "../sync/feed.js";
import { readOneSale } from "../sync/oneSale.js";
import { walkSales } from "../sync/walk.js";

const saleId = z.string().min(1).max(200);
const since = z
    .string()
    .regex(/^([\w-]{12}\.\d{1,16})?$/, "not a position that this server gave out")
    .optional();
const flag = z.stringbool().default(false);

const WALK = {
    querystring: z.object({ cursor: z.string().max(15_000).optional(), until: saleId.optional() }),
};
const CHANGES = {
    querystring: z.object({ since, audit: z.enum(["start", "finish"]).optional(), wait: flag }),
};
const CATALOG = { querystring: z.object({ since, kept: flag }) };
const PUSH = { body: z.object({ token: z.string().min(1).max(4096) }) };

/** Every route here acts for the seller whose session the bearer token names, and for no other. */
export const sellerRoutes = async (app, { accounts, relay, mailboxes }) => {
    const sessionOf = async ({ headers }) => {
        const [, token] = headers.authorization?.match(/^Bearer (\S+)$/i) ?? [];
        const session = token && (await accounts.sessions.find(token));
        if (!session) throw sessionEnded();
        return session;
    };
    app.decorateRequest("session", null);
    app.decorateRequest("shop", null);
    app.addHook("preParsing", async request => {
        request.session = await sessionOf(request);
        request.shop = await accounts.shopOf(request.session.sellerId);
    });

    app.get("/sales", { schema: WALK }, ({ shop, session, query }) =>
        walkSales(shop, session, query),
    );

    app.get("/sales/changes", { schema: CHANGES }, async (request, reply) => {
        const news = await readChanges(request.shop, {
            ...request.query,
            hasAlerts: () => mailboxes.has(request.session.pushToken),
            hungUp: new Promise(resolve => reply.raw.once("close", resolve)),
        });
        if (reply.raw.destroyed) return {};
        // The session may have ended, or registered for alerts, during the wait.
        const { pushToken } = await sessionOf(request);
        return { ...news, alerts: mailboxes.collect(pushToken) };
    });

    app.get(
        "/sales/:id",
        { schema: { params: z.object({ id: saleId }) } },
        ({ shop, session, params }) => readOneSale(shop, session, params.id),
    );

    for (const table of ["products", "subscribers"]) {
        app.get(`/${table}`, { schema: CATALOG }, ({ shop, query }) =>
            readCatalog(shop, table, query),
        );
    }

    app.post("/push/register", { schema: PUSH }, async ({ session, body }, reply) => {
        if (session.pushToken !== body.token) mailboxes.collect(body.token);
        await relay.register(session, body.token);
        return reply.code(204).send();
    });

    app.delete("/push/register", { schema: PUSH }, async ({ session, body }, reply) => {
        await relay.unregister(session, body.token);
        return reply.code(204).send();
    });

    app.delete("/auth/session", async ({ session }, reply) => {
        await accounts.sessions.end(session);
        return reply.code(204).send();
    });
};
