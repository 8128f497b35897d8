import { setImmediate as letOthersRun } from "node:timers/promises";

// SQLite blocks the whole server while it deletes, so the long tables go a little at a time.
const LONG_TABLES = ["sales", "subscribers", "products", "checkedDays", "ranges"];
const ROWS_AT_ONCE = 250;

/** Cuts a seller off from their ledger at once: nothing can write to it, and a sign-in starts anew. */
export const beginErasing = async (trx, sellerId) => {
    const mark = `erasing ${sellerId}`;
    await trx("sellers")
        .where({ id: sellerId })
        .update({ isErasing: true, gumroadId: mark, hookHash: mark, buyerId: null });
    await trx("epochs").where({ sellerId }).delete();
};

/** Deletes the ledgers that have been cut off. What `signal` interrupts is left for the next call. */
export const finishErasing = async (db, signal) => {
    for (const sellerId of await db("sellers").where({ isErasing: true }).pluck("id")) {
        for (const table of LONG_TABLES) {
            const batch = () => db(table).where({ sellerId }).limit(ROWS_AT_ONCE).select("rowid");
            while (await db(table).whereIn("rowid", batch()).delete()) {
                await letOthersRun(null, { signal });
            }
        }
        await db("sellers").where({ id: sellerId }).delete();
        // SQLite's log still holds the rows as they were written.
        await db.raw("PRAGMA wal_checkpoint(TRUNCATE)");
    }
};
