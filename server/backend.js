import { mkdirSync } from "node:fs";
import { Accounts } from "./accounts/accounts.js";
import { createVault, keptTokenKey } from "./accounts/secrets.js";
import { Sessions } from "./accounts/sessions.js";
import { lastReadNoIn, openDatabase } from "./db/database.js";
import { SetupError } from "./errors.js";
import { Transport } from "./gumroad/transport.js";
import { buildApp } from "./http/app.js";
import { createLocalSender } from "./push/localSender.js";
import { createRelay } from "./push/relay.js";
import { Syncs } from "./sync/syncs.js";
import { TIMINGS } from "./timings.js";

const openData = async ({ dataDir, tokenKey }) => {
    try {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 });
        const vault = createVault(tokenKey ?? keptTokenKey(dataDir));
        return { vault, db: await openDatabase(dataDir) };
    } catch (error) {
        const cause = error.code === "SQLITE_BUSY" ? "another server is using it" : error.message;
        throw new SetupError(`DATA_DIR ${dataDir} cannot be used: ${cause}.`);
    }
};

const checkTokenKey = async (db, vault) => {
    const stored = (await db("sessions").first()) ?? (await db("revocations").first());
    try {
        if (stored) vault.open(stored.gumroadToken);
    } catch {
        throw new SetupError("TOKEN_KEY is not the key that the data in DATA_DIR was stored with.");
    }
};

const listen = (app, { host, port }) =>
    app.listen({ host, port }).catch(error => {
        throw new SetupError(
            error.code === "EADDRINUSE"
                ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
                : `Cannot listen on HOST ${host}, PORT ${port}: ${error.code}.`,
        );
    });

export const startBackend = async (settings, { timings = TIMINGS, log = console } = {}) => {
    const { db, vault } = await openData(settings);
    const transport = new Transport({ ...settings, timings, lastReadNo: await lastReadNoIn(db) });
    const sender = createLocalSender();
    const relay = createRelay({ db, sender, log });
    const sessions = new Sessions(db, vault);
    const syncs = new Syncs({ db, vault, sessions, transport, relay, settings, timings, log });
    const accounts = new Accounts({
        db,
        vault,
        sessions,
        syncs,
        transport,
        settings,
        timings,
        log,
    });
    const app = buildApp({
        db,
        accounts,
        sessions,
        syncs,
        relay,
        mailboxes: sender,
        settings,
        timings,
        log,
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
        await checkTokenKey(db, vault);
        await listen(app, settings);
    } catch (error) {
        await close();
        throw error;
    }
    accounts.keepUp();
    return { db, accounts, close };
};
