import { once, setMaxListeners } from "node:events";
import pLimit from "p-limit";
import { isoOf } from "../../common/iso.js";
import { ledgerChanged, Refusal } from "../errors.js";
import { RequestCancelled } from "../gumroad/errors.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { getSale } from "../gumroad/sales.js";
import { importedFrom } from "../ledger/ranges.js";
import {
    CHANGE_COLUMNS,
    changeJson,
    changesJson,
    newestUnreadableAt,
    withBuyer,
} from "../ledger/sales.js";
import { allEnded, endsWithin } from "../promises.js";
import { readStretch, stretchesOf } from "./buyerPages.js";
import { decodeCursor, encodeCursor, LATEST_TIME } from "./cursor.js";
import { importStatusOf } from "./importStatus.js";

const FIRST_REPLY_SALES = 10;
const MOST_SALES_PER_REPLY = 2400;
const SCREENFUL = 40;
const UNKNOWN_BUYER = { buyerEmail: "", buyerName: null, country: null };

/**
 * Serves `GET /sales`: the ledger's rows, newest first, each with its buyer. Buyers that are not in
 * memory are read from Gumroad, but only while a request is waiting for them.
 */
export class SalesPager {
    #parts;

    constructor({ gumroad, ledger, reader, buyers, readNewSales, timings }) {
        this.#parts = { gumroad, ledger, reader, buyers, readNewSales, timings };
    }

    /** `from` and `until` are ids of sales. `spare` is for buyers whom nobody is waiting to see. */
    async readPage({ cursor: text, from, until, spare }) {
        const { readNewSales, timings } = this.#parts;
        const cursor = text ? decodeCursor(text) : await this.#cursorFor(from, until);
        if (!cursor.last && !(await endsWithin(timings.answerWithinMs, readNewSales()))) {
            return this.#reply(cursor, [], false);
        }
        const deadline = AbortSignal.timeout(timings.answerWithinMs);
        // A caller that names its first sale has the ledger's rows already, and wants only buyers.
        const readFrom = from ? 0 : await this.#waitForImport(cursor, deadline);
        const size = cursor.last ? MOST_SALES_PER_REPLY : FIRST_REPLY_SALES;
        const rows = await this.#rowsAfter(cursor, readFrom).limit(size + 1);

        const due = rows.slice(0, size);
        const send = this.#senderFor(spare ? Priority.BULK : Priority.INTERACTIVE, deadline);
        const [{ reason }] = await Promise.allSettled([this.#readBuyers(send, due, spare)]);
        const sales = await this.#withBuyers(due);
        if (reason && sales.length === 0 && !(reason instanceof RequestCancelled)) throw reason;
        return this.#reply(
            cursor,
            sales,
            readFrom <= cursor.untilAt && sales.length === rows.length,
        );
    }

    /** A sale that the list has never shown comes back with no change number, and joins no total. */
    async readOne(id) {
        const { ledger, reader, timings } = this.#parts;
        const deadline = AbortSignal.timeout(timings.resendWindowMs);
        const send = this.#senderFor(Priority.INTERACTIVE, deadline);
        const page = await getSale(send, id, ledger.seller.buyerId);
        const [sale] = page.sales;
        if (!sale) throw new Refusal(404, "not_found", "Sale not found.");
        const stored = () => ledger.from("sales").where({ id: sale.id });
        if (!(await stored().first())) {
            const kind = page.isOwnPurchase ? "test" : sale.kind;
            return withBuyer(changeJson({ ...sale, kind }), sale.buyer);
        }
        await reader.store(page);
        const [change] = await changesJson(ledger, await stored());
        return withBuyer(change, sale.buyer);
    }

    /** No request begins after `signal` has aborted. */
    #senderFor(priority, signal) {
        setMaxListeners(0, signal);
        return request => this.#parts.gumroad.send({ ...request, priority, signal });
    }

    async #cursorFor(from, until) {
        const timeOf = async id => {
            const row = await this.#parts.ledger.from("sales").where({ id }).first("createdAt");
            if (!row) throw ledgerChanged();
            return row.createdAt;
        };
        return {
            // With a space added, the id sorts just above its own sale.
            last: from ? { id: `${from} `, createdAt: await timeOf(from) } : null,
            untilAt: until ? await timeOf(until) : 0,
            readCount: 0,
        };
    }

    /** Waits until the import has read past the cursor, and resolves with how far back it has come. */
    async #waitForImport(cursor, signal) {
        const { ledger } = this.#parts;
        for (;;) {
            const { lastChange } = ledger;
            const from = await importedFrom(ledger);
            const isReady = from <= cursor.untilAt || (await this.#rowsAfter(cursor, from).first());
            if (isReady || signal.aborted) return from;
            if (ledger.lastChange > lastChange) continue;
            await Promise.allSettled([once(ledger.events, "change", { signal })]);
        }
    }

    #rowsAfter({ last, untilAt }, from) {
        const rows = this.#parts.ledger
            .from("sales")
            .select("id", "createdAt", "nextPageKey")
            .where("createdAt", ">=", Math.min(Math.max(untilAt, from), LATEST_TIME))
            .orderBy("createdAt", "desc")
            .orderBy("id", "desc");
        return last ? rows.whereRaw("(createdAt, id) < (?, ?)", [last.createdAt, last.id]) : rows;
    }

    /** A screenful is read by id, which is quickest, and any more by the page. */
    async #readBuyers(send, rows, isSpare) {
        const { ledger, reader, buyers } = this.#parts;
        const isLacking = ({ id }) => !buyers.get(id);
        const limit = pLimit(SCREENFUL);
        const readById = async row => {
            if (isLacking(row)) await reader.readById(send, row.id);
            if (isLacking(row)) buyers.set(row.id, UNKNOWN_BUYER);
        };
        const readEach = some => allEnded(some.filter(isLacking).map(row => limit(readById, row)));
        if (!isSpare && rows.filter(isLacking).length <= SCREENFUL) return readEach(rows);
        const stretches = stretchesOf(rows, isLacking);
        const reads = stretches.map(stretch => readStretch(ledger, reader, send, stretch));
        const outcomes = await Promise.allSettled(reads);
        // Gumroad can skip a row at a page's edge, and orders the sales of one second its own way.
        await readEach(
            stretches.filter((_, place) => outcomes[place].status === "fulfilled").flat(),
        );
        await Promise.all(reads);
    }

    /** The rows up to the first that has no buyer yet, as the ledger now has them. */
    async #withBuyers(rows) {
        const { ledger } = this.#parts;
        const buyers = rows.map(({ id }) => this.#parts.buyers.get(id));
        const ready = buyers.includes(undefined) ? rows.slice(0, buyers.indexOf(undefined)) : rows;
        const ids = ready.map(({ id }) => id);
        const fresh = await ledger.byId("sales", ids, CHANGE_COLUMNS);
        const changes = await changesJson(
            ledger,
            ids.map(id => fresh.get(id)),
        );
        return changes.map((change, place) => withBuyer(change, buyers[place]));
    }

    #reply(cursor, sales, isDone) {
        const oldest = sales.at(-1);
        const last = oldest
            ? { id: oldest.id, createdAt: Date.parse(oldest.createdAt) / 1000 }
            : cursor.last;
        const readCount = cursor.readCount + sales.length;
        return this.#parts.ledger.transact(async transaction => {
            const { total = null, minutesLeft = null } =
                (await importStatusOf(transaction)).progress ?? {};
            return {
                sales,
                nextCursor: isDone ? null : encodeCursor({ ...cursor, last, readCount }),
                completeFrom: isDone ? null : isoOf((last?.createdAt ?? LATEST_TIME) + 1),
                progress: { readCount, total, minutesLeft },
                unreadableAt: await newestUnreadableAt(transaction),
            };
        });
    }
}
