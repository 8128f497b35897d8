import { Accounts } from "./accounts/accounts.js";
import { Admission } from "./accounts/admission.js";
import { Sessions } from "./accounts/sessions.js";
import { openDataDir } from "./dataDir.js";
import { lastReadSequenceIn } from "./db/database.js";
import { SetupError } from "./errors.js";
import { Transport } from "./gumroad/transport.js";
import { addRoutes, createApp } from "./http/app.js";
import { createLocalSender } from "./push/localSender.js";
import { createRelay } from "./push/relay.js";
import { Sellers } from "./sellers.js";
import { TIMINGS } from "./timings.js";

const listen = (app, { host, port }) =>
    app.listen({ host, port }).catch(error => {
        throw new SetupError(
            error.code === "EADDRINUSE"
                ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
                : `Cannot listen on HOST ${host}, PORT ${port}: ${error.code}.`,
        );
    });

/** `logger` has options for Fastify's logger, such as its `level` or `stream`. */
export const startBackend = async (settings, { timings = TIMINGS, logger } = {}) => {
    const { db, vault } = await openDataDir(settings);
    const app = createApp(settings, logger);
    const { log } = app;
    const transport = new Transport({
        ...settings,
        timings,
        lastReadSequence: await lastReadSequenceIn(db),
    });
    const sender = createLocalSender();
    const sessions = new Sessions(db, vault);
    const admission = new Admission({ sessions, transport, settings, timings });
    const relay = createRelay({ db, sessions, admission, sender, log });
    const sellers = new Sellers({ db, vault, sessions, transport, relay, settings, timings, log });
    const accounts = new Accounts({
        db,
        vault,
        sessions,
        admission,
        sellers,
        transport,
        settings,
        timings,
        log,
    });
    addRoutes(app, {
        db,
        accounts,
        sessions,
        admission,
        sellers,
        relay,
        mailboxes: sender,
        settings,
        timings,
    });
    const upkeep = setInterval(() => accounts.keepUp(), timings.upkeepMs);

    const close = async () => {
        clearInterval(upkeep);
        // Connections go first: a request cut off by the stop must not be answered "Session ended."
        await app.close();
        const stopping = accounts.stop();
        transport.close();
        await stopping;
        await db.destroy();
    };
    try {
        await listen(app, settings);
    } catch (error) {
        await close();
        throw error;
    }
    accounts.keepUp();
    return { db, accounts, close };
};
