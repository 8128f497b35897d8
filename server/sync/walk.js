import { setMaxListeners } from "node:events";
import pLimit from "p-limit";
import { isoOf } from "../../common/iso.js";
import { addDays, utcDayOf } from "../days.js";
import { ledgerChanged } from "../errors.js";
import { GumroadError, KeptWaiting } from "../gumroad/errors.js";
import { endsWithin } from "../jobs.js";
import { markHistoryRead, newestUnreadableAt } from "../ledger/sales.js";
import { decodeCursor, encodeCursor, MOST_RANGES, newCursor } from "./cursor.js";
import { cutRanges, RANGES_AT_ONCE, readWalkPlan, splitRange } from "./walkPlan.js";

const NARROW_DAYS = 31;
const SALES_PER_REQUEST = 9.3;
const STRAGGLER_GRACE = 1.3;

/** One reply's worth of a walk through the sales list. */
class Stretch {
    sales = [];
    failures = [];
    hasAdvanced = false;
    #closing = new AbortController();

    constructor(shop, session, cursor) {
        Object.assign(this, { shop, cursor });
        const { signal } = this.#closing;
        setMaxListeners(0, signal);
        this.send = shop.sender({ session, isBulk: !cursor.isFirstPage, signal });
    }

    close() {
        this.#closing.abort();
    }

    #replace(range, ...parts) {
        this.cursor.ranges = this.cursor.ranges.flatMap(other => (other === range ? parts : other));
    }

    /** Gumroad gives up on a query that spans too much, and then answers a narrower one. */
    #narrow(range, error) {
        const isTooSlow =
            error.kind === "queryTimeout" || (error.kind === "timeout" && !this.cursor.isFirstPage);
        const day = addDays(utcDayOf(range.reachedAt), -NARROW_DAYS);
        const oldest =
            range.after ?? (this.cursor.until ? utcDayOf(this.cursor.until.createdAt) : "2011");
        if (!isTooSlow || day <= oldest || this.cursor.ranges.length >= 2 * MOST_RANGES) {
            return false;
        }
        this.#replace(range, ...splitRange(range, day));
        return true;
    }

    async read(range) {
        const { until, isFirstPage } = this.cursor;
        try {
            for await (const page of this.shop.readSales(this.send, range)) {
                this.hasAdvanced = true;
                this.sales.push(...page.sales);
                Object.assign(range, { key: page.nextKey, reachedAt: page.oldestAt });
                const isCaughtUp =
                    until && (page.seenIds.includes(until.id) || page.oldestAt < until.createdAt);
                if (!page.nextKey || isCaughtUp) return this.#replace(range);
                if (isFirstPage) return;
            }
        } catch (error) {
            if (!(error instanceof KeptWaiting) && !this.#narrow(range, error)) {
                this.failures.push(error);
            }
        }
    }
}

const planFor = (shop, { walkId, until }) => {
    if (!shop.walkPlans.has(walkId)) {
        const plan = readWalkPlan(shop.sender({ isBulk: true }), until);
        shop.walkPlans.set(walkId, shop.jobs.start("Planning a walk", plan));
    }
    return shop.walkPlans.get(walkId);
};

const needsPlan = ({ isFirstPage, until, ranges }) =>
    !isFirstPage && (!until || utcDayOf(until.createdAt) < utcDayOf(ranges[0].reachedAt));

const cursorFor = async (shop, { cursor, until }) => {
    if (cursor) return decodeCursor(cursor);
    if (!until) return newCursor(null);
    const known = await shop.ledger.from("sales").where({ id: until }).first("id", "createdAt");
    if (!known) throw ledgerChanged();
    return newCursor(known);
};

const replyFor = async (shop, cursor, sales, plan) => {
    const { ranges } = cursor;
    const readCount = cursor.readCount + sales.length;
    const total = plan ? Math.max(plan.total, readCount) : null;
    return {
        sales: sales.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
        nextCursor: ranges.length > 0 ? encodeCursor({ ...cursor, readCount }) : null,
        // Every sale from this time on has now been passed on.
        completeFrom: ranges.length > 0 ? isoOf(ranges[0].reachedAt + 1) : null,
        progress: {
            readCount,
            total,
            minutesLeft:
                plan && shop.transport.budget.minutesFor((total - readCount) / SALES_PER_REQUEST),
        },
        unreadableAt: await newestUnreadableAt(shop.ledger),
    };
};

/**
 * Reads the next stretch of a walk into the ledger and passes it on. The first reply is the newest
 * page alone; later ones read many ranges of days side by side. The cursor holds all that is left,
 * so either side can stop at any moment.
 */
export const walkSales = async (shop, session, query) => {
    const { answerWithinMs } = shop.timings;
    const cursor = await cursorFor(shop, query);
    const planning = needsPlan(cursor) ? planFor(shop, cursor) : Promise.resolve(null);
    if (!(await endsWithin(answerWithinMs, planning))) return replyFor(shop, cursor, [], null);
    const plan = await planning;
    const { ranges, isCutShort } = cutRanges(cursor, plan);
    cursor.ranges = ranges;

    const stretch = new Stretch(shop, session, cursor);
    const closing = setTimeout(() => stretch.close(), answerWithinMs);
    const reading = pLimit(RANGES_AT_ONCE).map(isCutShort ? ranges.slice(0, -1) : ranges, range =>
        stretch.read(range),
    );
    shop.jobs.start("A walk", reading);
    // A hanging request holds up the reply only when there is nothing else to send.
    if (!(await endsWithin(answerWithinMs * STRAGGLER_GRACE, reading)) && !stretch.hasAdvanced) {
        await reading;
    }
    clearTimeout(closing);
    stretch.close();

    const { failures, hasAdvanced, sales } = stretch;
    // A range that failed stays in the cursor for the next reply, unless its pages go in a circle.
    const isFatal = error => !(error instanceof GumroadError) || error.kind === "repeatedKey";
    const failure = failures.find(isFatal) ?? (!hasAdvanced && failures[0]);
    if (failure) throw failure;
    const isFirstPage = cursor.isFirstPage && !hasAdvanced && cursor.ranges.length === 1;
    const reply = await replyFor(shop, { ...cursor, isFirstPage }, [...sales], plan);
    if (!reply.nextCursor && !cursor.until && !shop.seller.isHistoryRead) {
        await markHistoryRead(shop.ledger);
        shop.seller.isHistoryRead = true;
    }
    return reply;
};
