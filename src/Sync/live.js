import { CacheIsClosed, CacheWasReset } from "./cache.js";

const RECONNECT_MS = 3000;
const RESUME_AFTER_MS = 60_000;

/** Runs a sync for as long as the app is open: it listens, and refreshes again after an outage. */
export class LiveSync {
    #stop = new AbortController();
    #isBehind = false;
    #failedAt = null;

    constructor({ sync, exclusive, onOffline, onRefresh, onFailure }) {
        Object.assign(this, { sync, exclusive, onOffline, onRefresh, onFailure });
    }

    start() {
        this.refresh();
        return this.#listen();
    }

    stop() {
        this.#stop.abort();
    }

    setOffline(isOffline) {
        this.#isBehind ||= isOffline;
        this.onOffline(isOffline);
    }

    /** Never rejects: a failure goes to `onFailure`. */
    refresh(onCaughtUp) {
        this.#failedAt = null;
        this.#isBehind = false;
        this.onRefresh();
        return this.#watch(this.sync.refresh(onCaughtUp));
    }

    #watch(work) {
        return work.catch(error => {
            if (this.#stop.signal.aborted || error instanceof CacheIsClosed) return;
            if (error.isOutage) this.setOffline(true);
            // Refreshes that merged fail together, and are told once.
            if (this.#failedAt === null) this.onFailure(error);
            this.#failedAt = Date.now();
        });
    }

    async #listen() {
        const { signal } = this.#stop;
        let failures = 0;
        while (!signal.aborted) {
            await this.sync.salesAtRest;
            try {
                // One tab listens at a time, as a browser allows few connections to one host.
                const { isGumroadReachable } = await this.exclusive("listen", () =>
                    this.sync.listenOnce({ wait: failures === 0, signal }),
                );
                const isRested =
                    this.#failedAt !== null && Date.now() - this.#failedAt >= RESUME_AFTER_MS;
                const isBehind = this.#isBehind || failures > 0 || isRested;
                if (isGumroadReachable && isBehind) this.refresh();
                else this.#watch(this.sync.followCatalog());
                failures = 0;
            } catch (error) {
                if (signal.aborted || error instanceof CacheIsClosed) return;
                if (error.kind === "ledgerChanged" || error instanceof CacheWasReset) {
                    await this.refresh();
                }
                // A phone drops its connections while it sleeps, so one failure proves nothing.
                if (++failures === 1) continue;
                if (error.isOutage) this.setOffline(true);
                await new Promise(resolve => setTimeout(resolve, RECONNECT_MS));
            }
        }
    }
}
