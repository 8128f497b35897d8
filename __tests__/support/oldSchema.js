import { renameSync } from "node:fs";
import { join } from "node:path";
import knex from "knex";
import { DATABASE_FILE } from "../../server/db/database.js";

const MIGRATIONS = join(import.meta.dirname, "../../server/db/migrations");
const NUMBERED = { readNo: "readSequence" };
// For each table that is copied, what fills the columns that it no longer has.
const FORMER_COLUMNS = {
    sellers: { readAt: "polledAt", completeFrom: "0" },
    sessions: {},
    epochs: {},
    sales: NUMBERED,
    products: NUMBERED,
    subscribers: NUMBERED,
    catalogReads: {},
};

const copyTable = async (db, table, former) => {
    const columnsIn = async schema =>
        (await db.raw(`PRAGMA ${schema}.table_info(${table})`)).map(({ name }) => name);
    const present = await columnsIn("present");
    const kept = (await columnsIn("main")).filter(name => present.includes(name));
    await db.raw(`
        INSERT INTO main.${table} (${[...kept, ...Object.keys(former)]})
        SELECT ${[...kept, ...Object.values(former)]} FROM present.${table}`);
};

/**
 * Moves a finished import into a database that only the migrations up to 004 have built, lets `edit` make
 * it what that release would have stored, and starts today's backend on it.
 */
export const restartFromSchema004 = async (stack, edit) => {
    await stack.stopBackend();
    const filename = join(stack.settings.dataDir, DATABASE_FILE);
    renameSync(filename, `${filename}.present`);
    const db = knex({ client: "better-sqlite3", connection: { filename }, useNullAsDefault: true });
    for (let count = 0; count < 4; count++) await db.migrate.up({ directory: MIGRATIONS });
    await db.raw("ATTACH ? AS present", `${filename}.present`);
    for (const [table, former] of Object.entries(FORMER_COLUMNS)) {
        await copyTable(db, table, former);
    }
    await db.raw("DETACH present");
    await db("catalogReads").whereLike("id", "subscribers %").delete();
    await edit?.(db);
    await db.destroy();
    await stack.startBackend();
    await stack.settled();
};
