import { setMaxListeners } from "node:events";
import pLimit from "p-limit";

/** Whether `work` ended within `ms`. It goes on either way; a failure in time is thrown. */
export const endsWithin = (ms, work) => {
    let timer;
    const late = new Promise(resolve => (timer = setTimeout(resolve, ms, false)));
    return Promise.race([work.then(() => true), late]).finally(() => clearTimeout(timer));
};

/** Like Promise.all, but fails only once all have ended, so that nothing is left running. */
export const allEnded = async work => {
    await Promise.allSettled(work);
    return Promise.all(work);
};

/** Does `work` for each item in order, `atOnce` at a time, and begins no more after a failure. */
export const forEachAtOnce = (items, atOnce, work) => {
    const limit = pLimit(atOnce);
    let hasFailed = false;
    const workUnlessFailed = async item => {
        try {
            if (!hasFailed) await work(item);
        } catch (error) {
            hasFailed = true;
            throw error;
        }
    };
    return allEnded(items.map(item => limit(workUnlessFailed, item)));
};

/** Work that outlives the request that began it, and can be stopped and waited for. */
export class Jobs {
    #running = new Set();
    #stop = new AbortController();
    signal = this.#stop.signal;

    constructor(log) {
        this.log = log;
        setMaxListeners(0, this.signal);
    }

    /** For work whose failure is told elsewhere. */
    track(work) {
        const watched = work.catch(() => {}).finally(() => this.#running.delete(watched));
        this.#running.add(watched);
        return work;
    }

    start(name, work) {
        work.catch(error => this.logFailure(name, error));
        return this.track(work);
    }

    logFailure(name, error) {
        if (!this.signal.aborted) this.log.warn(`${name} failed: ${error.message}`);
    }

    get isIdle() {
        return this.#running.size === 0;
    }

    async idle() {
        while (!this.isIdle) await Promise.all(this.#running);
    }

    stop(reason) {
        this.#stop.abort(reason);
        return this.idle();
    }
}
