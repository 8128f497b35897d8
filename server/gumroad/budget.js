import { KeptWaiting, throttled } from "./errors.js";
import { BUSY_FOR_MS, Priority, Share } from "./share.js";

// A little over a minute, as a request reaches Gumroad a little after it is counted here.
const WINDOW_MS = 60_500;
const SMALLEST_RESERVE = 0.1;
const LARGEST_RESERVE = 0.5;
// Enough for a refresh and a few sales.
const RESERVED_PER_ACTIVE_SELLER = 15;
const SPARE_PART_OF_SHARE = 0.6;
const LONGEST_THROTTLE_STEP = 8;
const LONGEST_RETRY_AFTER_MS = 5 * 60_000;
// A longer pause fails the requests that it holds, so that sellers hear of it.
const LONGEST_SILENT_PAUSE_MS = 3000;

/**
 * The one request budget that all sellers share: a sliding minute that allows bursts.
 *
 * Part of the minute is a reserve, which grows with the number of active sellers. Each seller may
 * draw a few watched requests from it. All other requests come from the pool, which the busy
 * sellers share equally. A seller who has used up their share still has their part of the reserve.
 */
export class Budget {
    #shares = new Map();
    #sent = [];
    #timer;
    #pausedUntil = 0;
    #throttleStep = 1;

    constructor(perMinute, firstThrottleMs) {
        Object.assign(this, { perMinute, firstThrottleMs });
        this.smallestReserve = Math.ceil(perMinute * SMALLEST_RESERVE);
        this.reservedPerSeller = Math.min(RESERVED_PER_ACTIVE_SELLER, this.smallestReserve);
    }

    get #pauseLeftMs() {
        return this.#pausedUntil - performance.now();
    }

    /** Resolves when one request may be sent. */
    take({ owner, priority, signal }) {
        if (signal.aborted) return Promise.reject(new KeptWaiting());
        if (!this.#shares.has(owner)) this.#shares.set(owner, new Share());
        const share = this.#shares.get(owner);
        return new Promise((resolve, reject) => {
            const request = {
                priority,
                settle: error => {
                    share.remove(request);
                    signal.removeEventListener("abort", giveUp);
                    if (error) reject(error);
                    else resolve();
                },
            };
            const giveUp = () => {
                request.settle(new KeptWaiting());
                this.#serve();
            };
            signal.addEventListener("abort", giveUp, { once: true });
            share.add(request, performance.now());
            this.#serve();
        });
    }

    /** Holds everyone back after a 429, for longer each time until a request gets through. */
    throttle(retryAfterSeconds) {
        if (this.#pauseLeftMs > 0 && !retryAfterSeconds) return;
        const pauseMs = retryAfterSeconds * 1000 || this.firstThrottleMs * this.#throttleStep;
        this.#pausedUntil = performance.now() + Math.min(pauseMs, LONGEST_RETRY_AFTER_MS);
        this.#throttleStep = Math.min(this.#throttleStep * 2, LONGEST_THROTTLE_STEP);
        this.#serve();
    }

    noteSuccess() {
        if (this.#pauseLeftMs <= 0) this.#throttleStep = 1;
    }

    isHoldingUp(owner) {
        return Boolean(this.#shares.get(owner)?.next);
    }

    /** Whole minutes for which the budget would hold up this many more of `owner`'s requests. */
    minutesFor(owner, requests) {
        const share = this.#shares.get(owner) ?? new Share();
        const { perSeller } = this.#poolFor(share, this.#census(performance.now()));
        const unspent = Math.max(0, perSeller - share.sentCount);
        return Math.ceil(Math.max(0, requests - unspent) / perSeller);
    }

    #census(now) {
        const shares = [...this.#shares.values()];
        return {
            active: new Set(shares.filter(share => share.isActive(now))),
            busyCount: shares.filter(share => share.isBusy(now)).length,
            pooledCount: shares.reduce((sum, share) => sum + share.sent.pool, 0),
        };
    }

    #poolFor(share, { active, busyCount }) {
        const sellerCount = active.size + Number(!active.has(share));
        const wanted = Math.min(
            sellerCount * this.reservedPerSeller,
            this.perMinute * LARGEST_RESERVE,
        );
        const size = this.perMinute - Math.max(this.smallestReserve, wanted);
        return { size, perSeller: size / Math.max(1, busyCount) };
    }

    /** "reserve" or "pool" if the share's next request may go now, or else null. */
    #sourceFor(share, census) {
        const { priority } = share.next;
        const mostFromReserve = share.sent.pool > 0 ? this.reservedPerSeller : this.smallestReserve;
        if (priority === Priority.WATCHED && share.sent.reserve < mostFromReserve) return "reserve";
        const { size, perSeller } = this.#poolFor(share, census);
        const ownLimit = priority === Priority.SPARE ? perSeller * SPARE_PART_OF_SHARE : perSeller;
        const hasRoom =
            this.#sent.length < this.perMinute - this.smallestReserve &&
            census.pooledCount + share.sent.reserve < size &&
            share.sentCount < ownLimit;
        return hasRoom ? "pool" : null;
    }

    /** Lets one request go, that of the seller who has had the fewest. False if none may. */
    #grantOne(now) {
        if (this.#sent.length >= this.perMinute) return false;
        const census = this.#census(now);
        const waiting = [...this.#shares.values()].filter(share => share.next);
        for (const share of waiting.sort((a, b) => a.sentCount - b.sentCount)) {
            const source = this.#sourceFor(share, census);
            if (!source) continue;
            share.noteSent(source, now);
            this.#sent.push({ at: now, share });
            share.next.settle();
            return true;
        }
        return false;
    }

    #forgetTheOld(now) {
        while (this.#sent[0]?.at <= now - WINDOW_MS) this.#sent.shift().share.forgetOldest();
        for (const [owner, share] of this.#shares) {
            if (!share.next && share.sentCount === 0 && !share.isActive(now)) {
                this.#shares.delete(owner);
            }
        }
    }

    #serve() {
        clearTimeout(this.#timer);
        const now = performance.now();
        this.#forgetTheOld(now);
        const shares = [...this.#shares.values()];
        const pauseLeftMs = this.#pauseLeftMs;
        if (pauseLeftMs > LONGEST_SILENT_PAUSE_MS) {
            for (const request of shares.flatMap(share => share.waiting)) {
                request.settle(throttled());
            }
        }
        if (pauseLeftMs <= 0) while (this.#grantOne(now));
        if (!shares.some(share => share.next)) return;
        const nextFreeMs = Math.min(BUSY_FOR_MS, (this.#sent[0]?.at ?? now) + WINDOW_MS - now);
        this.#timer = setTimeout(() => this.#serve(), pauseLeftMs > 0 ? pauseLeftMs : nextFreeMs);
    }
}
