import { setImmediate as letOthersRun } from "node:timers/promises";
import { hashOf } from "./accounts/secrets.js";
import { DAY_MS } from "./days.js";
import { Feed } from "./feed/feed.js";
import { SalesPager } from "./feed/salesPager.js";
import { createClient } from "./gumroad/client.js";
import { Priority } from "./gumroad/rateLimiter.js";
import { Worker } from "./jobs/worker.js";
import { Ledger } from "./ledger/ledger.js";
import { createBuyerCache } from "./sync/buyerCache.js";
import { SalesReader } from "./sync/salesReader.js";
import { SellerSync } from "./sync/sellerSync.js";
import { webhookUrlOf } from "./sync/webhooks.js";

/**
 * What runs for each seller: the `sync` that reads Gumroad into their `ledger`, its `worker`, and the
 * `feed` and `pager` that serve their devices. These start when first needed, and run until stopped.
 */
export class Sellers {
    #parts;
    #byId = new Map();
    #buyerCache;
    #hasStartedAll = false;
    #isStopped = false;

    constructor(parts) {
        this.#parts = parts;
        this.#buyerCache = createBuyerCache(parts.timings.buyerCacheMs);
    }

    of(sellerId) {
        if (!this.#byId.has(sellerId)) {
            const starting = this.#start(sellerId);
            this.#byId.set(sellerId, starting);
            starting.catch(() => this.#byId.delete(sellerId));
        }
        return this.#byId.get(sellerId);
    }

    async byWebhookSecret(secret) {
        const seller = await this.#rows()
            .where({ hookHash: hashOf(secret) })
            .first("id");
        return seller && this.of(seller.id);
    }

    /** Starts the daily passes that are due. The first call also starts every seller, and checks their webhooks. */
    async startWhatIsDue() {
        for (const { id, nextPassAt } of await this.#rows().select("id", "nextPassAt")) {
            // A pass is never more than a day away, unless the clock has been set back.
            const isPassDue = nextPassAt <= Date.now() || nextPassAt > Date.now() + DAY_MS;
            if (this.#isStopped || (this.#hasStartedAll && !isPassDue)) continue;
            const starting = this.of(id).then(({ sync }) => {
                sync.ensureWebhooks(Priority.UPKEEP);
                return isPassDue && sync.startDailyPass();
            });
            // One at a time, so that thousands of them do not keep requests from the database.
            await Promise.allSettled([starting]);
            await letOthersRun();
        }
        this.#hasStartedAll = true;
    }

    async workers() {
        const outcomes = await Promise.allSettled(this.#byId.values());
        return outcomes.flatMap(({ value }) => value?.worker ?? []);
    }

    async hasStorageProblem() {
        return (await this.workers()).some(({ problem }) => problem?.cause === "server_storage");
    }

    async stop(sellerId) {
        const starting = this.#byId.get(sellerId);
        this.#byId.delete(sellerId);
        this.#buyerCache.of(sellerId).clear();
        await (await starting?.catch(() => null))?.worker.stop();
    }

    async stopAll() {
        this.#isStopped = true;
        await Promise.all((await this.workers()).map(worker => worker.stop()));
        this.#buyerCache.close();
    }

    #rows() {
        return this.#parts.db("sellers").where({ isErasing: false });
    }

    async #start(sellerId) {
        const { db, vault, sessions, transport, relay, settings, timings } = this.#parts;
        const ledger = await Ledger.open(db, sellerId);
        const log = this.#parts.log.child({ seller: ledger.seller.gumroadId });
        const gumroad = createClient(sellerId, sessions, transport);
        const worker = new Worker({ send: gumroad.send, retry: timings.jobRetry, log });
        const buyers = this.#buyerCache.of(sellerId);
        const reader = new SalesReader(ledger, buyers);
        const sync = new SellerSync({
            ...{ gumroad, ledger, reader, worker, timings, log },
            announce: sales => relay.announce(sellerId, sales),
            webhookUrl: webhookUrlOf(settings, vault.open(ledger.seller.hookSecret)),
        });
        if (this.#isStopped) worker.stop();
        sync.start();
        const readNewSales = () => sync.readNewSales();
        return {
            ledger,
            sync,
            worker,
            feed: new Feed({ gumroad, ledger, buyers, worker, timings }),
            pager: new SalesPager({ gumroad, ledger, reader, buyers, readNewSales, timings }),
        };
    }
}
