import { ApiError, kindOfCode } from "../Api/request.js";
import { Alerts } from "./alerts.js";
import { pullBuyers, runsOnScreen } from "./buyers.js";
import { BuyerSweep } from "./buyerSweep.js";
import { Cache, CacheIsClosed, CacheWasReset } from "./cache.js";
import { pullCatalog, pullChanges } from "./feed.js";
import { Loop } from "./loop.js";
import { StorageError } from "./storageError.js";

// Rows that only fly past in a scroll cost no request.
const SCROLL_DEBOUNCE_MS = 120;

const causeOf = error => {
    if (error instanceof ApiError) return error.kind;
    if (error instanceof CacheIsClosed) return "sessionEnded";
    return error instanceof StorageError ? "deviceStorage" : "app";
};

const problemOf = ({ error, failures }, unchecked) =>
    error && { cause: causeOf(error), unchecked, failures };

/**
 * Mirrors the backend's ledger into the device's cache, from `start` until `stop`. One loop follows
 * the money. A second fetches buyers, so that no figure waits for them.
 *
 * `onChange` hears which lists were written, `onAlert` each alert, and `onProblem` the `problem`.
 */
export class Sync {
    #stop = new AbortController();
    // "start" while a refresh is due, and "finish" while the backend works on it.
    #refreshStage = null;
    #refreshWaiters = [];
    #onScreen = new Set();
    #buyerSweep;
    #moneyLoop;
    #buyersLoop;
    #alerts;

    constructor({ request, retry, takeTurnToListen, onChange, onAlert, onProblem, ...cacheParts }) {
        const { signal } = this.#stop;
        this.request = (path, options) => request(path, { ...options, signal });
        this.cache = new Cache({
            ...cacheParts,
            onChange: lists => {
                this.#noteChange();
                onChange(lists);
            },
            onReset: () => this.refresh(),
        });
        Object.assign(this, { takeTurnToListen, onProblem });
        this.#alerts = new Alerts(onAlert);
        this.#buyerSweep = new BuyerSweep(this.cache, this.request);
        const afterStep = error => this.#afterStep(error);
        const loopOf = step => new Loop(() => this.#surviveReset(step), { retry, afterStep });
        this.#moneyLoop = loopOf(() => this.#followMoney());
        this.#buyersLoop = loopOf(() => this.#followBuyers());
    }

    /** Begins with a refresh, and resolves as that does. */
    start() {
        const refreshed = this.refresh();
        this.running = Promise.all([this.#moneyLoop.run(), this.#buyersLoop.run()]);
        return refreshed;
    }

    /** Resolves when nothing of it runs any more. */
    stop() {
        this.#stop.abort();
        this.#moneyLoop.stop();
        this.#buyersLoop.stop();
        return this.running;
    }

    /** Has the backend check Gumroad now. Resolves when that has ended, with `problem`. */
    refresh() {
        this.#refreshStage = "start";
        this.#moneyLoop.wake();
        return new Promise(resolve => this.#refreshWaiters.push(resolve));
    }

    /** Puts a sale's buyer ahead of the others. Returns the function that says it has left the screen. */
    wantBuyerOf(sale, position) {
        const row = { sale, position };
        this.#onScreen.add(row);
        if (!this.#buyersLoop.error) this.#buyersLoop.wake();
        return () => void this.#onScreen.delete(row);
    }

    /** Takes up what another tab has stored. */
    noteOtherTab() {
        // If the cache cannot be read, the loops meet that too, and tell of it.
        this.cache.read().then(
            () => this.#noteChange(),
            () => {},
        );
    }

    /**
     * Null, or why the cache may be out of date: a `cause`, what it leaves `unchecked`, and a count of
     * `failures`. It stands from the first failure, here or on the backend, until that work succeeds.
     */
    get problem() {
        const reported = this.cache.state?.problem;
        return (
            problemOf(this.#moneyLoop, []) ??
            (reported && { ...reported, cause: kindOfCode(reported.cause) }) ??
            problemOf(this.#buyersLoop, ["buyers"])
        );
    }

    #noteChange() {
        this.#buyersLoop.wake();
        if (!this.#stop.signal.aborted) this.onProblem(this.problem);
    }

    #afterStep(error) {
        if (error && causeOf(error) === "app") console.error(error);
        if (!this.#stop.signal.aborted) this.onProblem(this.problem);
        if (this.#refreshStage && !this.#moneyLoop.error && !this.#stop.signal.aborted) return;
        for (const resolve of this.#refreshWaiters.splice(0)) resolve(this.problem);
    }

    /** A cache that has begun afresh is no failure: the next step fills it. */
    async #surviveReset(step) {
        const basis = this.cache.state;
        try {
            await step();
        } catch (error) {
            if (error.kind === "ledgerChanged") await this.cache.reset(basis ?? this.cache.state);
            else if (!(error instanceof CacheWasReset)) throw error;
        }
    }

    async #followMoney() {
        const { error } = this.#moneyLoop;
        if (error?.kind === "offline") this.#refreshStage = "start";
        if (this.#refreshStage) return this.#stepRefresh();
        if (error) return this.pull();
        await this.#moneyLoop.unlessWoken(() => this.takeTurnToListen(() => this.#listen()));
    }

    async #stepRefresh() {
        const audit = this.#refreshStage;
        this.#refreshStage = "finish";
        const { isAuditing, hasMore } = await this.pull({ audit, wait: true }).catch(error => {
            if (audit === "start") this.#refreshStage = audit;
            throw error;
        });
        if (this.#refreshStage === "finish" && !isAuditing && !hasMore) this.#refreshStage = null;
    }

    #listen() {
        // A phone drops its connections while it sleeps, so a wait that breaks proves nothing.
        return this.pull({ wait: true }).catch(error =>
            error.kind === "offline" ? this.pull() : Promise.reject(error),
        );
    }

    /** Stores the ledger's changes, and then its products and subscribers. */
    async pull(query = {}) {
        const { cache, request } = this;
        const reply = await pullChanges({ cache, request, alerts: this.#alerts }, query);
        if (!reply.hasMore) await pullCatalog(cache, request, reply);
        return reply;
    }

    async #followBuyers() {
        const { cache, request } = this;
        if (this.#onScreen.size > 0) {
            const shownIds = new Set([...this.#onScreen].map(({ sale }) => sale.id));
            await new Promise(resolve => setTimeout(resolve, SCROLL_DEBOUNCE_MS));
            const stayed = [...this.#onScreen].filter(({ sale }) => shownIds.has(sale.id));
            const runs = await runsOnScreen(cache, stayed);
            if (runs.length > 0) {
                return Promise.all(runs.map(run => pullBuyers(cache, request, run)));
            }
        }
        if (await this.#buyerSweep.hasWork()) {
            return this.#buyersLoop.unlessWoken(() => this.#buyerSweep.step());
        }
        if (!this.#buyersLoop.error) await this.#buyersLoop.sleep();
    }
}
