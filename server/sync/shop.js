import { EventEmitter, setMaxListeners } from "node:events";
import QuickLRU from "quick-lru";
import { mergeRuns } from "../../common/mergeRuns.js";
import { sessionEnded } from "../errors.js";
import { pagesFrom } from "../gumroad/replies.js";
import { getSalesPage } from "../gumroad/sales.js";
import { Jobs } from "../jobs.js";
import { writeSales } from "../ledger/sales.js";
import { auditDays } from "./audit.js";
import { Catalog } from "./catalog.js";
import { Hints } from "./hints.js";
import { RecentChanges } from "./recentChanges.js";
import { ensureWebhooks } from "./webhooks.js";

const OUTAGE_KINDS = new Set(["unreachable", "timeout"]);
const WALKS_AT_ONCE = 8;
const LIVE_REQUESTS = 10;

/**
 * One seller while the server runs: their ledger, their line to Gumroad and the work under way.
 * Emits "news" when an open app has something to hear, with any sales that were just read.
 */
export class Shop extends EventEmitter {
    isReachable = true;
    newestReadAt = null;
    auditedAt = Date.now();
    lastAudit = Promise.resolve();
    recent = new RecentChanges();
    walkPlans = new QuickLRU({ maxSize: WALKS_AT_ONCE });

    constructor({ seller, ledger, sessions, transport, relay, webhookUrl, timings, log }) {
        super();
        Object.assign(this, {
            seller,
            ledger,
            sessions,
            transport,
            relay,
            webhookUrl,
            timings,
            log,
        });
        this.jobs = new Jobs(log);
        setMaxListeners(0, this, this.jobs.signal);
        this.catalog = new Catalog(this);
        this.hints = new Hints(this);
    }

    /**
     * A function that sends a request to Gumroad. Without a `session` it takes any of the seller's
     * tokens. A token that Gumroad calls dead ends its own session and no other.
     */
    sender({ session, isBulk = false, signal = this.jobs.signal } = {}) {
        return async request => {
            for (;;) {
                this.jobs.signal.throwIfAborted();
                const used = session ?? (await this.sessions.lastUsedOf(this.seller.id));
                if (!used) throw sessionEnded();
                const token = this.sessions.gumroadTokenOf(used);
                try {
                    return await this.transport.send({
                        ...request,
                        token,
                        owner: this.seller.id,
                        isBulk,
                        signal,
                    });
                } catch (error) {
                    if (error.kind !== "deadToken") throw error;
                    await this.sessions.end(used);
                    if (session) throw sessionEnded();
                }
            }
        };
    }

    /** For work of unknown length: the first few requests go ahead of imports, and the rest wait with them. */
    taperingSender() {
        let sent = 0;
        return request => this.sender({ isBulk: ++sent > LIVE_REQUESTS })(request);
    }

    /** Reads pages of the sales list into the ledger, newest first, for as long as the caller asks. */
    async *readSales(send, { key = null, ...filter } = {}) {
        const isFromTheTop = !key && !filter.before && !filter.productId && !filter.orderId;
        try {
            const pages = pagesFrom(key, next => getSalesPage(send, { ...filter, key: next }));
            for await (const page of pages) {
                filter.reachedAt = page.oldestAt;
                if (isFromTheTop) this.newestReadAt = Date.now();
                this.#setReachable(true);
                yield await this.takeIn(page);
            }
        } catch (error) {
            if (OUTAGE_KINDS.has(error.kind)) this.#setReachable(false);
            throw error;
        }
    }

    /** Writes listed sales, and sets off all that follows from a change, whichever read found it. */
    async takeIn(page) {
        const { sales, changes } = await writeSales(this.ledger, page);
        const { isHistoryRead, joinedAt } = this.seller;
        const news = changes.filter(
            ({ before, row }) =>
                isHistoryRead || before || row.createdAt >= Math.floor(joinedAt / 1000),
        );
        const arrivals = news.filter(({ before }) => !before).map(({ row }) => row);
        this.recent.note(changes, news);
        this.hints.noteArrivals(arrivals);
        this.catalog.noteSales(news);
        await this.relay.announce(this.seller.id, arrivals);
        const changedIds = new Set(news.map(({ row }) => row.id));
        if (changes.length > 0 || page.unreadable.length > 0) {
            this.emit(
                "news",
                sales.filter(sale => changedIds.has(sale.id)),
            );
        }
        return { ...page, sales, newCount: changes.filter(({ before }) => !before).length };
    }

    #setReachable(isReachable) {
        if (this.isReachable === isReachable) return;
        this.isReachable = isReachable;
        this.emit("news");
    }

    #audit = mergeRuns(() => this.jobs.start("An audit", auditDays(this)));

    /** Resolves with whether Gumroad's summary could be read. */
    audit() {
        this.auditedAt = Date.now();
        this.lastAudit = this.#audit();
        // Jobs logs a failure; the app hears of it only if it is waiting.
        this.lastAudit.catch(() => {});
        return this.lastAudit;
    }

    ensureWebhooks = mergeRuns(() => ensureWebhooks(this));

    close() {
        const stopped = this.jobs.stop(sessionEnded());
        this.emit("news");
        return stopped;
    }
}
