import { isoOf } from "../../common/iso.js";
import { startOf, utcDayOf } from "../days.js";
import { ledgerChanged } from "../errors.js";
import { SALES_PER_PAGE } from "../gumroad/sales.js";
import { Priority } from "../gumroad/share.js";
import { allEnded, endsWithin } from "../jobs.js";
import { changesJson, newestUnreadableAt } from "../ledger/sales.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { progressOf } from "./estimate.js";
import { readAgain, SCREENFUL } from "./readAgain.js";

const MOST_SALES_PER_REPLY = 1000;
const UNKNOWN_BUYER = { buyerEmail: "", buyerName: null, country: null };

/**
 * Serves `GET /sales`: the ledger's rows, newest first, each with its buyer. Buyers that are not in
 * memory are read from Gumroad, and a reply that is kept waiting has as many rows as have theirs.
 */
export class Walks {
    // For each priority, the read that is under way for a sale's buyer.
    #reads = { [Priority.WATCHED]: new Map(), [Priority.SPARE]: new Map() };

    constructor({ gumroad, ledger, reader, buyers, jobs, newSales, importing, timings }) {
        Object.assign(this, {
            gumroad,
            ledger,
            reader,
            buyers,
            jobs,
            newSales,
            importing,
            timings,
        });
    }

    /** `from` and `until` are ids of sales. `spare` is for buyers whom nobody is waiting to see. */
    async next({ cursor: text, from, until, spare }) {
        const cursor = text ? decodeCursor(text) : await this.#cursorFor({ from, until });
        const answerAt = performance.now() + this.timings.answerWithinMs;
        const inTime = work => endsWithin(answerAt - performance.now(), work);
        if (!cursor.last && !(await inTime(this.newSales.read()))) {
            return this.#reply(cursor, [], false);
        }

        const size = cursor.last ? MOST_SALES_PER_REPLY : SALES_PER_PAGE;
        // A caller that names its first sale has the ledger's rows already, and wants only buyers.
        const completeFrom = () => (from ? 0 : (this.ledger.seller.completeFrom ?? Infinity));
        const isWhole = () => completeFrom() <= cursor.untilAt;
        const rowsLeft = () => this.#rowsAfter(cursor, completeFrom());
        if (!isWhole() && !(await rowsLeft().first())) await inTime(this.importing.join());

        const reachesTheEnd = isWhole();
        const rows = await rowsLeft().limit(size + 1);
        const due = rows.slice(0, size);
        await inTime(this.#readBuyers(due, spare ? Priority.SPARE : Priority.WATCHED));
        const sales = await this.#withBuyers(due);
        return this.#reply(cursor, sales, reachesTheEnd && sales.length === rows.length);
    }

    async #cursorFor({ from, until }) {
        const timeOf = async id => {
            const row = await this.ledger.from("sales").where({ id }).first("createdAt");
            if (!row) throw ledgerChanged();
            return row.createdAt;
        };
        return {
            // Every id sorts after the empty one, so the walk begins with the sales of that second.
            last: from ? { id: "", createdAt: (await timeOf(from)) + 1 } : null,
            untilAt: until ? await timeOf(until) : 0,
            readCount: 0,
        };
    }

    #rowsAfter({ last, untilAt }, completeFrom = 0) {
        const rows = this.ledger
            .from("sales")
            .where(
                "createdAt",
                ">=",
                Math.min(Math.max(untilAt, completeFrom), Number.MAX_SAFE_INTEGER),
            )
            .orderBy("createdAt", "desc")
            .orderBy("id", "desc");
        return last ? rows.whereRaw("(createdAt, id) < (?, ?)", [last.createdAt, last.id]) : rows;
    }

    async #readBuyers(rows, priority) {
        const reads = this.#reads[priority];
        const isLacking = ({ id }) => !this.buyers.get(id);
        const isUnasked = row => isLacking(row) && !reads.has(row.id);
        const unasked = rows.filter(isUnasked);
        if (unasked.length > SCREENFUL) {
            // Gumroad lists a day only from its top, so a long walk takes the rest of it while there.
            const last = unasked.at(-1);
            const untilAt = startOf(utcDayOf(last.createdAt));
            unasked.push(...(await this.#rowsAfter({ last, untilAt })).filter(isUnasked));
        }
        if (unasked.length > 0) {
            const read = this.#readFromGumroad(unasked, priority).finally(() => {
                for (const { id } of unasked) reads.delete(id);
            });
            for (const { id } of unasked) reads.set(id, read);
            this.jobs.track(read);
        }
        await allEnded([...new Set(rows.filter(isLacking).map(({ id }) => reads.get(id)))]);
    }

    async #readFromGumroad(rows, priority) {
        const send = this.gumroad.sender(priority);
        const seen = new Set();
        const noteSeen = ({ sales }) => sales.forEach(({ id }) => seen.add(id));
        this.reader.on("page", noteSeen);
        try {
            await readAgain(this, send, rows);
            for (const { id } of rows) {
                // Gumroad can skip a row at a page's edge, or send one that cannot be read.
                if (!seen.has(id)) await this.reader.readById(send, id);
                if (!seen.has(id)) this.buyers.set(id, UNKNOWN_BUYER);
            }
        } finally {
            this.reader.off("page", noteSeen);
        }
    }

    /** The rows up to the first that has no buyer yet, as the ledger now has them. */
    async #withBuyers(rows) {
        const buyers = rows.map(({ id }) => this.buyers.get(id));
        const ready = buyers.includes(undefined) ? rows.slice(0, buyers.indexOf(undefined)) : rows;
        const ids = ready.map(({ id }) => id);
        const fresh = await this.ledger.byId("sales", ids);
        const changes = await changesJson(
            this.ledger,
            ids.map(id => fresh.get(id)),
        );
        return changes.map((change, place) => ({ ...change, ...buyers[place] }));
    }

    #reply(cursor, sales, isDone) {
        const oldest = sales.at(-1);
        const last = oldest
            ? { id: oldest.id, createdAt: Date.parse(oldest.createdAt) / 1000 }
            : cursor.last;
        const readCount = cursor.readCount + sales.length;
        return this.ledger.transact(async transaction => {
            const { total, minutesLeft } = await progressOf(transaction, this.gumroad);
            return {
                sales,
                nextCursor: isDone ? null : encodeCursor({ ...cursor, last, readCount }),
                completeFrom: isDone ? null : isoOf((last?.createdAt ?? 2 ** 33) + 1),
                progress: { readCount, total: total || null, minutesLeft },
                unreadableAt: await newestUnreadableAt(transaction),
            };
        });
    }
}
