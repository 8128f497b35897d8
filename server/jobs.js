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

/** Work that outlives the request that began it, and can be stopped and waited for. */
export class Jobs {
    #running = new Set();
    #stop = new AbortController();
    signal = this.#stop.signal;

    constructor(log) {
        this.log = log;
    }

    start(name, work) {
        const watched = work
            .catch(error => {
                if (!this.signal.aborted) this.log.warn(`${name} failed: ${error.message}`);
            })
            .finally(() => this.#running.delete(watched));
        this.#running.add(watched);
        return work;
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
