import { mergeRuns } from "../../common/mergeRuns.js";
import { fetchChanges } from "../Api/sales.js";
import { CacheWasReset } from "./cache.js";
import { catalogStep } from "./catalog.js";
import { applyChanges } from "./changes.js";
import { catchUpStep, importStep, takePosition } from "./walks.js";

const MOST_RESETS = 2;

/**
 * Keeps a cache equal to the seller's account. The work is cut into steps that each end in a
 * commit. Steps run one at a time within a lane, so products and subscribers never hold up sales.
 */
export class Sync {
    // Resolves when the latest refresh has done with sales, whatever is left of the catalog.
    salesAtRest = Promise.resolve();
    #catalogVersion = null;
    #syncedCatalogVersion = null;

    /** `retrying` runs a step again after a passing fault. `onReply` hears each reply about changes. */
    constructor({ cache, request, exclusive, retrying, onReply }) {
        Object.assign(this, { cache, request, exclusive, retrying, onReply });
    }

    #step(lane, work) {
        return this.exclusive(lane, async () => {
            const state = await this.cache.read();
            try {
                return await work(state);
            } catch (error) {
                if (error.kind !== "ledgerChanged") throw error;
                await this.cache.reset(state);
                throw new CacheWasReset();
            }
        });
    }

    async #repeat(lane, step, run = {}) {
        while (await this.retrying(() => this.#step(lane, state => step(this, state, run))));
    }

    async #take(state, reply) {
        try {
            if (state) await applyChanges(this, state, reply);
        } finally {
            this.#catalogVersion = reply.catalogVersion;
            this.onReply(reply);
        }
    }

    #changesStep = async (parts, state, run) => {
        if (!state.since) throw new CacheWasReset();
        const audit = state.history ? null : run.audit;
        const reply = await fetchChanges(this.request, { since: state.since, audit });
        await this.#take(state, reply);
        run.audit = reply.isAuditing && "finish";
        return reply.hasMore || reply.isAuditing;
    };

    #catchUp = mergeRuns(async () => {
        await this.#repeat("sales", takePosition);
        await this.#repeat("sales", catchUpStep);
        await this.#repeat("sales", this.#changesStep, { audit: "start" });
    });

    #importHistory = mergeRuns(async () => {
        if (!(await this.cache.read()).history) return false;
        await this.#repeat("sales", async (parts, state) => {
            if (!state.since) throw new CacheWasReset();
            if (!(await importStep(this, state))) return false;
            // New sales and refunds show during a long import too.
            while (await this.#changesStep(this, await this.cache.read(), {}));
            return true;
        });
        return true;
    });

    /** Subscribers have waited for the import, and the shop has gone on selling meanwhile. */
    #followImport = hasImported =>
        hasImported &&
        Promise.all([
            this.#repeat("catalog", catalogStep, { list: "subscribers" }),
            this.#catchUp(),
        ]);

    async #syncCatalog(kept) {
        const version = this.#catalogVersion;
        await this.#repeat("catalog", catalogStep, { list: "products", kept });
        await this.#repeat("catalog", catalogStep, { list: "subscribers", kept });
        this.#syncedCatalogVersion = version;
    }

    #refreshCatalog = mergeRuns(() => this.#syncCatalog(false));

    /** Takes the products and subscribers that the backend has said are changed. */
    followCatalog = mergeRuns(async () => {
        if (this.#syncedCatalogVersion !== this.#catalogVersion) await this.#syncCatalog(true);
    });

    /** Resolves when all is read. `onCaughtUp` comes sooner: once the newest sales are in. */
    async refresh(onCaughtUp) {
        for (let resets = 0; ; resets++) {
            const sales = this.#catchUp().then(onCaughtUp).then(this.#importHistory);
            this.salesAtRest = Promise.allSettled([sales]);
            const outcomes = await Promise.allSettled([
                sales.then(this.#followImport),
                this.#refreshCatalog(),
            ]);
            const failures = outcomes.flatMap(({ reason }) => reason ?? []);
            if (failures.length === 0) return;
            const isReset = failures.some(failure => failure instanceof CacheWasReset);
            if (!isReset || resets === MOST_RESETS) throw failures[0];
        }
    }

    /** Asks what has changed, if `wait` then until something has, and applies it. */
    async listenOnce({ wait, signal }) {
        const asked = await this.cache.read();
        const reply = await fetchChanges(this.request, { since: asked.since, wait, signal });
        await this.#step("sales", async state => {
            // A refresh, or another tab, may have moved on while this request waited.
            const isCurrent = asked.since && state.since === asked.since;
            await this.#take(isCurrent && state, reply);
        });
        return reply;
    }
}
