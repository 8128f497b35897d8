import { closeSync, openSync } from "node:fs";
import { join } from "node:path";
import knex from "knex";
import QuickLRU from "quick-lru";

export const DATABASE_FILE = "ledger.sqlite";
// SQLite takes at most 500 rows in one of knex's inserts.
const BATCH_SIZE = 250;
const STATEMENTS_KEPT = 100;

export function* batchesOf(rows) {
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
        yield rows.slice(start, start + BATCH_SIZE);
    }
}

/** knex prepares each query anew, and SQLite holds a statement's memory until it is collected. */
const reuseStatements = connection => {
    const prepare = connection.prepare.bind(connection);
    const statements = new QuickLRU({ maxSize: STATEMENTS_KEPT });
    connection.prepare = sql => {
        if (!statements.has(sql)) statements.set(sql, prepare(sql));
        return statements.get(sql);
    };
};

/** A damaged page would otherwise show only when a request came to read it. */
const checkIntact = async db => {
    const [{ quick_check: verdict }] = await db.raw("PRAGMA quick_check(1)");
    if (verdict !== "ok") throw Object.assign(new Error(verdict), { code: "SQLITE_CORRUPT" });
};

export const openDatabase = async dataDir => {
    const filename = join(dataDir, DATABASE_FILE);
    closeSync(openSync(filename, "a", 0o600));
    const db = knex({
        client: "better-sqlite3",
        connection: { filename },
        useNullAsDefault: true,
        // Keeps the values of a failed query out of its error, and so out of the log.
        compileSqlOnError: false,
        migrations: { directory: join(import.meta.dirname, "migrations") },
        // Its failures are thrown as well, and told once by whoever catches them.
        log: { warn: () => {}, error: () => {} },
        pool: {
            min: 1,
            max: 1,
            afterCreate: (connection, done) => {
                reuseStatements(connection);
                connection.pragma("foreign_keys = ON");
                connection.pragma("secure_delete = ON");
                done(null, connection);
            },
        },
    });
    try {
        // The rate limiter and the change numbers assume one server, so a second one is locked out.
        await db.raw("PRAGMA busy_timeout = 200");
        await db.raw("PRAGMA locking_mode = EXCLUSIVE");
        await db.raw("PRAGMA journal_mode = WAL");
        await db.raw("PRAGMA synchronous = NORMAL");
        // Each page of an import touches most of an index, so fewer checkpoints write far less.
        await db.raw("PRAGMA wal_autocheckpoint = 4000");
        await checkIntact(db);
        await db.migrate.latest();
    } catch (error) {
        await db.destroy();
        throw error;
    }
    return db;
};

/**
 * Runs `work` in a transaction. On a full disk SQLite rolls back by itself, so knex's own rollback fails,
 * and knex would report that in place of the cause.
 */
export const inTransaction = (db, work) => {
    let cause;
    return db
        .transaction(trx => work(trx).catch(error => Promise.reject((cause = error))))
        .catch(error => Promise.reject(cause ?? error));
};

export const isStorageError = error => /^SQLITE_(?!CONSTRAINT|ERROR)/.test(error.code);

/** Rejects if the database cannot be written to, as on a full disk. */
export const checkWritable = db => db.raw("PRAGMA user_version = 0");

/** The highest value of `column` in any of `queries`, or 0 when they have no rows. */
export const highestIn = async (queries, column) => {
    const rows = await Promise.all(queries.map(query => query.max({ highest: column }).first()));
    return Math.max(...rows.map(({ highest }) => highest ?? 0));
};

export const lastReadSequenceIn = db => {
    const tables = ["sales", "unreadableSales", "products", "subscribers"];
    return highestIn(
        tables.map(table => db(table)),
        "readSequence",
    );
};
