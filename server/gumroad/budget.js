import { KeptWaiting } from "./errors.js";

// A little over a minute, as a request reaches Gumroad a little after it is counted here.
const WINDOW_MS = 60_500;
const BULK_SHARE = 0.9;
const LONGEST_THROTTLE_STEP = 8;
const LONGEST_RETRY_AFTER_MS = 5 * 60_000;

/**
 * The one request budget that all sellers share: a sliding minute that allows bursts.
 * Bulk reads stop short of the limit, so live reads get through. In each lane, sellers take turns.
 */
export class Budget {
    #sentAt = [];
    #timer;
    #pausedUntil = 0;
    #throttleStep = 1;

    constructor(perMinute, firstThrottleMs) {
        this.firstThrottleMs = firstThrottleMs;
        this.live = { limit: perMinute, waiting: new Map() };
        this.bulk = { limit: Math.floor(perMinute * BULK_SHARE), waiting: new Map() };
    }

    get isThrottled() {
        return performance.now() < this.#pausedUntil;
    }

    /** Resolves when one request may be sent. */
    take({ owner, isBulk, signal }) {
        if (signal.aborted) return Promise.reject(new KeptWaiting());
        const { waiting } = isBulk ? this.bulk : this.live;
        if (!waiting.has(owner)) waiting.set(owner, new Set());
        const queue = waiting.get(owner);
        return new Promise((resolve, reject) => {
            const grant = () => {
                signal.removeEventListener("abort", giveUp);
                resolve();
            };
            const giveUp = () => {
                queue.delete(grant);
                if (queue.size === 0) waiting.delete(owner);
                reject(new KeptWaiting());
                this.#serve();
            };
            signal.addEventListener("abort", giveUp, { once: true });
            queue.add(grant);
            this.#serve();
        });
    }

    /** Holds everyone back after a 429, for longer each time until a request gets through. */
    throttle(retryAfterSeconds) {
        if (this.isThrottled && !retryAfterSeconds) return;
        const pauseMs = retryAfterSeconds * 1000 || this.firstThrottleMs * this.#throttleStep;
        this.#pausedUntil = performance.now() + Math.min(pauseMs, LONGEST_RETRY_AFTER_MS);
        this.#throttleStep = Math.min(this.#throttleStep * 2, LONGEST_THROTTLE_STEP);
    }

    noteSuccess() {
        if (!this.isThrottled) this.#throttleStep = 1;
    }

    /** Whole minutes for which the budget would hold up this many more bulk requests. */
    minutesFor(requests) {
        const { limit, waiting } = this.bulk;
        const unspent = Math.max(0, limit - this.#sentAt.length);
        return Math.ceil((Math.max(0, requests - unspent) * Math.max(1, waiting.size)) / limit);
    }

    #serve() {
        clearTimeout(this.#timer);
        const now = performance.now();
        while (this.#sentAt[0] <= now - WINDOW_MS) this.#sentAt.shift();
        for (;;) {
            const lane = [this.live, this.bulk].find(({ waiting }) => waiting.size > 0);
            if (!lane) return;
            const freeAt = (this.#sentAt.at(-lane.limit) ?? -Infinity) + WINDOW_MS;
            const waitMs = Math.max(freeAt, this.#pausedUntil) - now;
            if (waitMs > 0) {
                this.#timer = setTimeout(() => this.#serve(), waitMs);
                return;
            }
            const [[owner, queue]] = lane.waiting;
            const [grant] = queue;
            queue.delete(grant);
            lane.waiting.delete(owner);
            if (queue.size > 0) lane.waiting.set(owner, queue);
            this.#sentAt.push(now);
            grant();
        }
    }
}
