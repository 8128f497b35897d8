import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createVault, randomToken } from "./accounts/secrets.js";
import { DATABASE_FILE, openDatabase } from "./db/database.js";
import { SetupError } from "./errors.js";

const START_AFRESH = `move ${DATABASE_FILE} away, and sellers sign in again`;

const causeOf = error => {
    if (error.code === "SQLITE_BUSY") return "another server is using it";
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) {
        return `${DATABASE_FILE} is damaged. Restore a backup, or ${START_AFRESH}`;
    }
    if (/migration directory is corrupt/.test(error.message)) {
        return `a later release wrote ${DATABASE_FILE}. Install that release, or restore a backup`;
    }
    return error.message;
};

const opens = (key, sealed) => {
    try {
        return Boolean(createVault(key).open(sealed));
    } catch {
        return false;
    }
};

/** The key that the stored tokens open with. A new one is made only while there are none. */
const tokenKeyFor = async (db, { dataDir, tokenKey }) => {
    const stored = (await db("sessions").first()) ?? (await db("revocations").first());
    const path = join(dataDir, "token.key");
    const key = tokenKey ?? (existsSync(path) ? readFileSync(path, "utf8").trim() : "");
    if (stored && !key) {
        throw new SetupError(
            `${path} is missing or empty, and the stored tokens need it. Restore it or set TOKEN_KEY, or else ${START_AFRESH}.`,
        );
    }
    if (stored && !opens(key, stored.gumroadToken)) {
        throw new SetupError(
            `${tokenKey ? "TOKEN_KEY" : path} is not the key that the data in DATA_DIR was stored with. Restore that key, or else ${START_AFRESH}.`,
        );
    }
    if (key) return key;
    const newKey = randomToken();
    writeFileSync(`${path}.new`, newKey, { mode: 0o600, flush: true });
    renameSync(`${path}.new`, path);
    return newKey;
};

/** The database and the vault. What keeps them from opening is told in one line, with its remedy. */
export const openDataDir = async settings => {
    let db;
    try {
        mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
        db = await openDatabase(settings.dataDir);
        return { db, vault: createVault(await tokenKeyFor(db, settings)) };
    } catch (error) {
        await db?.destroy();
        if (error instanceof SetupError) throw error;
        throw new SetupError(`DATA_DIR ${settings.dataDir} cannot be used: ${causeOf(error)}.`);
    }
};
