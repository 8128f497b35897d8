import { FIRST_RETRY_MS, retryDelayMs } from "../../common/retry.js";

export const RETRY = { firstMs: FIRST_RETRY_MS, longestMs: 15_000 };

/** Runs `step` over and over until it is stopped, and waits longer after each failure in a row. */
export class Loop {
    error = null;
    failures = 0;
    #isStopped = false;
    #woken;
    #wake = () => {};
    #slowWork = null;

    constructor(step, { retry = RETRY, afterStep }) {
        Object.assign(this, { step, retry, afterStep });
    }

    /** Resolves once the loop has been stopped and all its work has ended. */
    async run() {
        while (!this.#isStopped) {
            this.#woken = new Promise(resolve => (this.#wake = resolve));
            try {
                await this.step();
                Object.assign(this, { error: null, failures: 0 });
            } catch (error) {
                Object.assign(this, { error, failures: this.failures + 1 });
            }
            this.afterStep(this.error);
            if (this.error) await this.sleep(retryDelayMs(this.failures, this.retry));
        }
        await Promise.allSettled([this.#slowWork]);
    }

    /** Waits until the loop is woken, or `ms` have passed. */
    sleep(ms) {
        const timer = ms && setTimeout(() => this.wake(), ms);
        return this.#woken.then(() => clearTimeout(timer));
    }

    /** Waits for `work`, unless the loop is woken first. The work then goes on, and the next call joins it. */
    unlessWoken(work) {
        this.#slowWork ??= work().finally(() => (this.#slowWork = null));
        // After a failure, only work that has ended can say that all is well again.
        return this.error ? this.#slowWork : Promise.race([this.#slowWork, this.#woken]);
    }

    wake() {
        this.#wake();
    }

    stop() {
        this.#isStopped = true;
        this.wake();
    }
}
