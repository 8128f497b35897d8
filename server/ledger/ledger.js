import { randomBytes } from "node:crypto";
import { batchesOf, highestIn } from "../db/database.js";
import { ledgerChanged, sessionEnded } from "../errors.js";

const PAGE_SIZE = 2000;
// SQLite gives booleans back as numbers.
const isSame = (a, b) => (typeof a === "boolean" ? a === Boolean(b) : a === b);

/** One seller's rows in each table, inside a transaction or outside one. */
class Tables {
    constructor(db, sellerId) {
        Object.assign(this, { db, sellerId });
    }

    from(table) {
        return this.db(table).where({ sellerId: this.sellerId });
    }

    async whereIn(table, column, values) {
        const found = [];
        for (const batch of batchesOf(values)) {
            found.push(...(await this.from(table).whereIn(column, batch)));
        }
        return found;
    }

    async byId(table, ids) {
        return new Map((await this.whereIn(table, "id", ids)).map(row => [row.id, row]));
    }

    async put(table, rows) {
        for (const batch of batchesOf(rows)) {
            await this.db(table)
                .insert(batch.map(row => ({ ...row, sellerId: this.sellerId })))
                .onConflict(["sellerId", "id"])
                .merge();
        }
    }
}

class Transaction extends Tables {
    lastChange;

    nextChange() {
        return ++this.lastChange;
    }

    /**
     * The one way in which what was read from Gumroad is written. A row takes a new change number
     * if it differs, and is left alone if a read that began later has written it.
     * `fixed` columns keep their first value.
     */
    async record(table, rows, readNo, fixed = []) {
        const stored = await this.byId(
            table,
            rows.map(row => row.id),
        );
        const changes = [];
        const written = new Map();
        for (const read of rows) {
            const before = stored.get(read.id);
            if (before?.readNo > readNo) continue;
            const columns = Object.keys(read).filter(column => !before || !fixed.includes(column));
            const isChanged =
                !before || columns.some(column => !isSame(read[column], before[column]));
            const row = {
                ...before,
                readNo,
                change: isChanged ? this.nextChange() : before.change,
            };
            for (const column of columns) row[column] = read[column];
            if (isChanged) changes.push({ before, row });
            stored.set(row.id, row);
            written.set(row.id, row);
        }
        await this.put(table, [...written.values()]);
        return { stored, changes };
    }
}

/**
 * A seller's ledger, whose changes are numbered. A position in it, `since`, is an epoch and a
 * number. Each run of the server opens a new epoch, so a position from before an erase, or from
 * after the backup that was restored, is recognised as foreign.
 */
export class Ledger extends Tables {
    static async open(db, sellerId) {
        const ledger = new Ledger(db, sellerId);
        const last = await highestIn([ledger.from("epochs")], "lastChange");
        ledger.epoch = randomBytes(9).toString("base64url");
        // Starting from the clock keeps numbers above those that a restore has lost.
        ledger.lastChange = Math.max(last, Date.now() * 100);
        await ledger.put("epochs", [{ id: ledger.epoch, lastChange: ledger.lastChange }]);
        return ledger;
    }

    get since() {
        return `${this.epoch}.${this.lastChange}`;
    }

    async write(work) {
        const { lastChange, result } = await this.db.transaction(async trx => {
            const transaction = new Transaction(trx, this.sellerId);
            const epoch = () => transaction.from("epochs").where({ id: this.epoch });
            const before = await epoch().first();
            if (!before) throw sessionEnded();
            transaction.lastChange = before.lastChange;
            const outcome = await work(transaction);
            if (transaction.lastChange > before.lastChange) {
                await epoch().update({ lastChange: transaction.lastChange });
            }
            return { lastChange: transaction.lastChange, result: outcome };
        });
        this.lastChange = Math.max(this.lastChange, lastChange);
        return result;
    }

    /** The change number in `since`, if this ledger gave it out. */
    async numberOf(since) {
        const [id, digits] = since.split(".");
        const epoch = await this.from("epochs").where({ id }).first();
        if (!(Number(digits) <= epoch?.lastChange)) throw ledgerChanged();
        return Number(digits);
    }

    /** One page of the rows that changed after `number`, oldest change first. */
    async changedAfter(table, number) {
        const upTo = this.lastChange;
        const rows = await this.from(table)
            .whereBetween("change", [number + 1, upTo])
            .orderBy("change")
            .limit(PAGE_SIZE);
        const hasMore = rows.length === PAGE_SIZE;
        return { rows, hasMore, since: `${this.epoch}.${hasMore ? rows.at(-1).change : upTo}` };
    }
}
