import { randomBytes } from "node:crypto";
import { EventEmitter } from "node:events";
import { batchesOf, highestIn, inTransaction } from "../db/database.js";
import { ledgerChanged, sessionEnded } from "../errors.js";

const PAGE_SIZE = 2000;
// SQLite gives booleans back as numbers.
const isSame = (a, b) => (typeof a === "boolean" ? a === Boolean(b) : a === b);

/** One seller's rows in each table, inside a transaction or outside one. */
class Tables {
    /** The seller's own row, with the state of their sync. */
    seller;

    constructor(db, sellerId) {
        Object.assign(this, { db, sellerId });
    }

    get isImported() {
        return this.seller.importState === "done";
    }

    from(table) {
        return this.db(table).where({ sellerId: this.sellerId });
    }

    async whereIn(table, column, values, columns = "*") {
        const found = [];
        for (const batch of batchesOf(values)) {
            found.push(...(await this.from(table).whereIn(column, batch).select(columns)));
        }
        return found;
    }

    async byId(table, ids, columns) {
        return new Map((await this.whereIn(table, "id", ids, columns)).map(row => [row.id, row]));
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

/** Sees the ledger at one moment. */
class Transaction extends Tables {
    epoch;
    lastChange;

    nextChange() {
        return ++this.lastChange;
    }

    /** Takes a change number, as open apps show this state. */
    async updateSeller(values) {
        await this.db("sellers").where({ id: this.sellerId }).update(values);
        Object.assign(this.seller, values);
        this.nextChange();
    }

    /** One page of the rows that changed after `number`, oldest change first. */
    async changedAfter(table, number, columns = "*") {
        const rows = await this.from(table)
            .select(columns)
            .where("change", ">", number)
            .orderBy("change")
            .limit(PAGE_SIZE);
        const hasMore = rows.length === PAGE_SIZE;
        const reached = hasMore ? rows.at(-1).change : this.lastChange;
        return { rows, hasMore, since: `${this.epoch}.${reached}` };
    }

    /**
     * The one way in which what was read from Gumroad is written. A row takes a new change number
     * if it differs, and is left alone if a read that began later has written it.
     * `fixed` columns keep the first value that they are given, and make no change.
     */
    async record(table, rows, readSequence, fixed = []) {
        const stored = await this.byId(
            table,
            rows.map(row => row.id),
        );
        const changes = [];
        const written = new Map();
        const sameIds = [];
        for (const read of rows) {
            const before = stored.get(read.id);
            if (before?.readSequence > readSequence) continue;
            const differs = column =>
                !fixed.includes(column) && !isSame(read[column], before[column]);
            const isChanged = !before || Object.keys(read).some(differs);
            const change = isChanged ? this.nextChange() : before.change;
            const isFilledIn = column => before[column] === null && (read[column] ?? null) !== null;
            if (!isChanged && !fixed.some(isFilledIn)) {
                sameIds.push(read.id);
                continue;
            }
            const row = { ...before, ...read, readSequence, change };
            for (const column of fixed) row[column] = before?.[column] ?? read[column];
            if (isChanged) changes.push({ before, row });
            stored.set(row.id, row);
            written.set(row.id, row);
        }
        await this.put(table, [...written.values()]);
        for (const ids of batchesOf(sameIds)) {
            await this.from(table).whereIn("id", ids).update({ readSequence });
        }
        return changes;
    }
}

/**
 * A seller's ledger, whose changes are numbered. A position in it, `since`, is an epoch and a
 * number. Each run of the server opens a new epoch, so a position from before an erase, or from
 * after the backup that was restored, is recognised as foreign.
 */
export class Ledger extends Tables {
    /** Emits "change" once a new change number has been stored. */
    events = new EventEmitter().setMaxListeners(0);

    static async open(db, sellerId) {
        const ledger = new Ledger(db, sellerId);
        await inTransaction(db, async trx => {
            const tables = new Tables(trx, sellerId);
            ledger.seller = await trx("sellers").where({ id: sellerId, isErasing: false }).first();
            if (!ledger.seller) throw sessionEnded();
            const last = await highestIn([tables.from("epochs")], "lastChange");
            ledger.epoch = randomBytes(9).toString("base64url");
            // Starting from the clock keeps numbers above those that a restore has lost.
            ledger.lastChange = Math.max(last, Date.now() * 100);
            await tables.put("epochs", [{ id: ledger.epoch, lastChange: ledger.lastChange }]);
        });
        return ledger;
    }

    /** Runs `work` on a transaction. Once the seller's last session has ended, nothing runs. */
    async transact(work) {
        const { lastChange, seller, result } = await inTransaction(this.db, async trx => {
            const transaction = new Transaction(trx, this.sellerId);
            const epoch = () => transaction.from("epochs").where({ id: this.epoch });
            const before = await epoch().first();
            if (!before) throw sessionEnded();
            transaction.epoch = this.epoch;
            transaction.lastChange = before.lastChange;
            transaction.seller = await trx("sellers").where({ id: this.sellerId }).first();
            const outcome = await work(transaction);
            if (transaction.lastChange > before.lastChange) {
                await epoch().update({ lastChange: transaction.lastChange });
            }
            return { ...transaction, result: outcome };
        });
        if (lastChange > this.lastChange) {
            Object.assign(this, { lastChange, seller });
            this.events.emit("change");
        }
        return result;
    }

    updateSeller(values) {
        return this.transact(transaction => transaction.updateSeller(values));
    }

    /** The change number in `since`, if this ledger gave it out. "0" is the ledger's start. */
    async numberOf(since) {
        if (since === "0") return 0;
        const [id, digits] = since.split(".");
        const epoch = await this.from("epochs").where({ id }).first();
        if (!(Number(digits) <= epoch?.lastChange)) throw ledgerChanged();
        return Number(digits);
    }
}
