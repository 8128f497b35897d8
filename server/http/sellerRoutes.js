import { z } from "zod";
import { sessionEnded } from "../errors.js";
import { LONGEST_CURSOR } from "../feed/cursor.js";
import { endsWithin } from "../promises.js";
import { holdRequest } from "./longPoll.js";
import { receiptRoutes } from "./receiptRoutes.js";

const saleId = z.string().min(1).max(200);
const since = z
    .string()
    .regex(/^([\w-]{12}\.\d{1,16}|0)?$/, "not a position that this server gave out")
    .optional();
const flag = z.stringbool().default(false);

const SALES = {
    querystring: z.object({
        cursor: z.string().max(LONGEST_CURSOR).optional(),
        from: saleId.optional(),
        until: saleId.optional(),
        spare: flag,
    }),
};
const ONE_SALE = { params: z.object({ id: saleId }) };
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
    { db, sessions, admission, sellers, relay, mailboxes, timings },
) => {
    const tokenOf = ({ headers }) => headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    app.decorateRequest("session", null);
    app.addHook("preParsing", async request => {
        request.session = await sessions.require(tokenOf(request));
    });

    /** Whether Gumroad has lately answered the session's token. Rejects if the session has ended. */
    const validate = async (session, options) => {
        const verdict = await admission.validateSession(session, options);
        if (verdict === "ended") throw sessionEnded();
        return verdict === "valid";
    };

    /** A route that sends the seller's data. A session that ends while it works is sent none. */
    const dataRouteOf = options => (path, schema, read) =>
        app.get(path, { schema }, async request => {
            const isValid = await validate(request.session, options);
            const seller = await sellers.of(request.session.sellerId);
            return read(seller, request, isValid).finally(async () =>
                validate(await sessions.require(tokenOf(request)), options),
            );
        });
    // The ledger is served while Gumroad is down, but buyers go only to a session that it has vouched for.
    const buyersRoute = dataRouteOf({ allowUnknown: false });
    const ledgerRoute = dataRouteOf({ allowUnknown: true });

    buyersRoute("/sales", SALES, ({ pager }, { query }) => pager.readPage(query));

    buyersRoute("/sales/:id", ONE_SALE, ({ pager }, { params }) => pager.readOne(params.id));

    ledgerRoute("/sales/changes", CHANGES, async (seller, request, isValid) => {
        const { ledger, sync, feed } = seller;
        const { query, session } = request;
        const number = query.since ? await ledger.numberOf(query.since) : ledger.lastChange;
        if (query.audit === "start") sync.refresh();
        if (query.wait) sync.pollIfDue();
        const refresh = query.audit && sync.latestRefresh;
        // The first reply brings the sales, without waiting for long lists.
        const refreshed = query.audit === "start" ? refresh.salesChecked : refresh?.ended;
        const { pushToken } = session;
        mailboxes.confirm(pushToken, query.lastAlert ?? 0);
        await holdRequest({ seller, sessions, mailboxes, timings }, request, { number, refreshed });
        if (request.raw.socket.destroyed) return {};
        const isAuditing = Boolean(refresh) && !refresh.isDone;
        // Taken first, and held back until the last page, so that no alert is ahead of its sale.
        const waiting = mailboxes.peek(pushToken);
        const page = await feed.readSales(number, { withBuyers: isValid });
        const alerts = page.hasMore ? [] : waiting;
        if (query.lastAlert === undefined) mailboxes.confirm(pushToken, alerts.at(-1)?.number ?? 0);
        return { isAuditing, ...page, alerts };
    });

    for (const table of ["products", "subscribers"]) {
        ledgerRoute(`/${table}`, CATALOG, async ({ ledger, sync, feed }, { query }) => {
            const number = query.since ? await ledger.numberOf(query.since) : undefined;
            if (!query.kept) await endsWithin(timings.answerWithinMs, sync.readList(table));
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

    app.register(receiptRoutes, { db });

    app.delete("/auth/session", async ({ session }, reply) => {
        await sessions.end(session);
        return reply.code(204).send();
    });
};
