import QuickLRU from "quick-lru";
import { HOUR_SECONDS } from "../days.js";
import { RequestCancelled, throttled } from "./errors.js";

/** A lower number goes first. Someone is waiting for the first two, and the others are background work. */
export const Priority = { SIGN_IN: 0, INTERACTIVE: 1, POLL: 2, BULK: 3, UPKEEP: 4 };

const BACKGROUND_SHARE = 0.8;
// Counted by the second, so that thousands of daily passes never fill a window ahead of an import.
const UPKEEP_SHARE = 0.25;
// Gumroad allows a token 1,500 requests a minute, and used to allow an address 6,000 an hour.
const SELLER_LIMITS = [{ most: 1450, seconds: 60 }];
const SELLER_BULK_LIMITS = [
    { most: 1300, seconds: 60 },
    { most: 5000, seconds: HOUR_SECONDS },
];
// Past this, those who have sent nothing for longest are forgotten.
const MOST_SELLERS = 20_000;
// A longer pause fails the requests that it holds, so that the seller hears of it.
const LONGEST_SILENT_PAUSE_MS = 3000;

/**
 * Keeps all requests to Gumroad within its limits, in sliding windows: one that all sellers share, and
 * each seller's own. The most urgent request goes first, and among equals the sellers take turns.
 */
export class RateLimiter {
    #perSecond;
    #secondMs;
    #sentAt = [];
    #upkeepSentAt = [];
    #sellers = new QuickLRU({ maxSize: MOST_SELLERS });
    // For each priority, a map from seller to waiting requests, in the order of their turns.
    #waiting = Object.values(Priority).map(() => new Map());
    #timer;

    /** `secondMs` is how long each second of a window lasts. */
    constructor(requestsPerMinute, secondMs) {
        this.#secondMs = secondMs;
        this.#perSecond = requestsPerMinute / 60;
    }

    /** Resolves when `owner` may send one request. Rejects if `signal` aborts first. */
    acquire({ owner, priority, signal }) {
        const seller = this.#sellerOf(owner);
        if (signal.aborted) return Promise.reject(new RequestCancelled());
        if (this.#isLongPaused(seller)) return Promise.reject(throttled());
        const turns = this.#waiting[priority];
        const requests = turns.get(seller) ?? new Set();
        return new Promise((resolve, reject) => {
            const settle = error => {
                requests.delete(settle);
                if (requests.size === 0) turns.delete(seller);
                signal.removeEventListener("abort", cancel);
                if (error) reject(error);
                else resolve();
            };
            const cancel = () => settle(new RequestCancelled());
            signal.addEventListener("abort", cancel);
            turns.set(seller, requests.add(settle));
            this.#serve();
        });
    }

    /** Holds back one seller, whom Gumroad has told to wait. */
    pause(owner, seconds) {
        const seller = this.#sellerOf(owner);
        const until = performance.now() + Math.min(seconds, HOUR_SECONDS) * 1000;
        seller.pausedUntil = Math.max(seller.pausedUntil, until);
        if (!this.#isLongPaused(seller)) return;
        for (const turns of this.#waiting) {
            for (const settle of turns.get(seller) ?? []) settle(throttled());
        }
    }

    /** How long it is until the limits have room for such a request. */
    delayMsFor(owner, priority) {
        const ownAt = this.#ownRoomAt(this.#sellerOf(owner), priority);
        return Math.max(ownAt, this.#sharedRoomAt(priority)) - performance.now();
    }

    close() {
        clearTimeout(this.#timer);
        this.#sellers.clear();
    }

    #sellerOf(owner) {
        if (!this.#sellers.has(owner)) this.#sellers.set(owner, { sentAt: [], pausedUntil: 0 });
        return this.#sellers.get(owner);
    }

    #isLongPaused({ pausedUntil }) {
        return pausedUntil - performance.now() > LONGEST_SILENT_PAUSE_MS;
    }

    /** When the window will hold fewer than `most` of the requests that were sent at these times. */
    #roomAt(sentAt, { most, seconds }) {
        return (sentAt.at(-most) ?? -Infinity) + seconds * this.#secondMs;
    }

    #sharedRoomAt(priority) {
        const roomAt = (sentAt, share, seconds) => {
            const most = Math.max(1, Math.floor(share * seconds * this.#perSecond));
            return this.#roomAt(sentAt, { most, seconds });
        };
        return Math.max(
            roomAt(this.#sentAt, priority <= Priority.INTERACTIVE ? 1 : BACKGROUND_SHARE, 10),
            priority === Priority.UPKEEP ? roomAt(this.#upkeepSentAt, UPKEEP_SHARE, 1) : 0,
        );
    }

    #ownRoomAt({ sentAt, pausedUntil }, priority) {
        // Polls are few, and must go on when an import has used up the seller's hour.
        const limits = priority >= Priority.BULK ? SELLER_BULK_LIMITS : SELLER_LIMITS;
        return Math.max(pausedUntil, ...limits.map(limit => this.#roomAt(sentAt, limit)));
    }

    #noteSent(sentAt, now, keptSeconds) {
        sentAt.push(now);
        while (sentAt[0] < now - keptSeconds * this.#secondMs) sentAt.shift();
    }

    #serve() {
        clearTimeout(this.#timer);
        const now = performance.now();
        let nextAt = Infinity;
        for (const [priority, turns] of this.#waiting.entries()) {
            // A seller who is put back at the end of the map comes up again in this loop.
            for (const [seller, requests] of turns) {
                const sharedAt = this.#sharedRoomAt(priority);
                const at = sharedAt > now ? sharedAt : this.#ownRoomAt(seller, priority);
                if (at > now) nextAt = Math.min(nextAt, at);
                if (sharedAt > now) break;
                if (at > now) continue;
                this.#noteSent(this.#sentAt, now, 10);
                this.#noteSent(seller.sentAt, now, HOUR_SECONDS);
                if (priority === Priority.UPKEEP) this.#noteSent(this.#upkeepSentAt, now, 1);
                turns.delete(seller);
                turns.set(seller, requests);
                const [settle] = requests;
                settle();
            }
        }
        if (nextAt < Infinity) this.#timer = setTimeout(() => this.#serve(), nextAt - now);
    }
}
