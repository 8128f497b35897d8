import { z } from "zod";
import { sessionEnded } from "../errors.js";
import { Priority } from "../gumroad/share.js";
import { endsWithin } from "../jobs.js";
import { LONGEST_CURSOR } from "../sync/cursor.js";
import { readOneSale } from "../sync/oneSale.js";
import { holdRequest } from "./longPoll.js";

const saleId = z.string().min(1).max(200);
const since = z
    .string()
    .regex(/^([\w-]{12}\.\d{1,16}|0)?$/, "not a position that this server gave out")
    .optional();
const flag = z.stringbool().default(false);

const WALK = {
    querystring: z.object({
        cursor: z.string().max(LONGEST_CURSOR).optional(),
        from: saleId.optional(),
        until: saleId.optional(),
        spare: flag,
    }),
};
const CHANGES = {
    querystring: z.object({
        since,
        audit: z.enum(["start", "finish"]).optional(),
        wait: flag,
        lastAlert: z.coerce.number().int().nonnegative().optional(),
        problemKey: z.string().max(200).optional(),
    }),
};
const CATALOG = { querystring: z.object({ since, kept: flag }) };
const PUSH = { body: z.object({ token: z.string().min(1).max(4096) }) };

/** Every route here acts for the seller whose session the bearer token names, and for no other. */
export const sellerRoutes = async (
    app,
    { sessions, admission, syncs, relay, mailboxes, timings },
) => {
    const tokenOf = ({ headers }) => headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    app.decorateRequest("session", null);
    app.addHook("preParsing", async request => {
        request.session = await sessions.require(tokenOf(request));
    });

    const check = async session => {
        if (!(await admission.mayGoOn(session))) throw sessionEnded();
    };

    /** A route that sends the seller's data. A session that ends while it works is sent none. */
    const dataRoute = (path, schema, read) =>
        app.get(path, { schema }, async request => {
            await check(request.session);
            const sync = await syncs.of(request.session.sellerId);
            return read(sync, request).finally(async () =>
                check(await sessions.require(tokenOf(request))),
            );
        });

    dataRoute("/sales", WALK, (sync, { query }) => sync.walks.next(query));

    dataRoute("/sales/:id", { params: z.object({ id: saleId }) }, (sync, { params }) => {
        const send = sync.gumroad.sender(
            Priority.WATCHED,
            AbortSignal.timeout(timings.resendWindowMs),
        );
        return readOneSale(sync, send, params.id);
    });

    dataRoute("/sales/changes", CHANGES, async (sync, request) => {
        const { query, session } = request;
        const number = query.since
            ? await sync.ledger.numberOf(query.since)
            : sync.ledger.lastChange;
        if (query.audit === "start") sync.refresh();
        if (query.wait) sync.pollIfDue(syncs.openApps.slowdownWith(session.sellerId));
        const refresh = query.audit && sync.latestRefresh;
        const { pushToken } = session;
        mailboxes.confirm(pushToken, query.lastAlert ?? 0);
        await holdRequest({ sync, sessions, mailboxes, timings }, request, { number, refresh });
        if (request.raw.socket.destroyed) return {};
        const isAuditing = Boolean(refresh) && !refresh.isDone;
        // Taken first, and held back until the last page, so that no alert is ahead of its sale.
        const waiting = mailboxes.peek(pushToken);
        const page = await sync.feed.readSales(number);
        const alerts = page.hasMore ? [] : waiting;
        if (query.lastAlert === undefined) mailboxes.confirm(pushToken, alerts.at(-1)?.number ?? 0);
        return { isAuditing, ...page, alerts };
    });

    for (const table of ["products", "subscribers"]) {
        dataRoute(`/${table}`, CATALOG, async ({ ledger, catalog, feed }, { query }) => {
            const number = query.since ? await ledger.numberOf(query.since) : undefined;
            const list = catalog[table];
            if (!query.kept) {
                await endsWithin(
                    timings.answerWithinMs,
                    Promise.all([list.refresh(), list.readOnce()]),
                );
            }
            return feed.readCatalog(table, number);
        });
    }

    app.post("/push/register", { schema: PUSH }, async ({ session, body }, reply) => {
        if (session.pushToken !== body.token) mailboxes.clear(body.token);
        await relay.register(session, body.token);
        sessions.noteChanged(session);
        return reply.code(204).send();
    });

    app.delete("/push/register", { schema: PUSH }, async ({ session, body }, reply) => {
        await relay.unregister(session, body.token);
        return reply.code(204).send();
    });

    app.delete("/auth/session", async ({ session }, reply) => {
        await sessions.end(session);
        return reply.code(204).send();
    });
};
