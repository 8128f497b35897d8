import { nowInSeconds } from "./clock.js";

const LIMITS = [
    { most: 1500, seconds: 60, keyOf: ({ headers }) => headers.authorization },
    { most: 500, seconds: 10, keyOf: ({ ip }) => ip },
];

/** Gumroad's two limits on `/v2`, for each token and for each address. It counts in fixed windows. */
export class RateLimits {
    refusedCount = 0;
    #windows = new Map();

    /** Counts a request. Answers with the seconds until it would be allowed, or 0 if it is. */
    count(request) {
        if (!request.url.startsWith("/v2/")) return 0;
        const now = nowInSeconds();
        const waits = LIMITS.map(({ most, seconds, keyOf }) => {
            const endsAt = now - (now % seconds) + seconds;
            const window = this.#windows.get(keyOf(request));
            const count = window?.endsAt === endsAt ? window.count + 1 : 1;
            this.#windows.set(keyOf(request), { endsAt, count });
            return count > most ? endsAt - now : 0;
        });
        if (waits.some(Boolean)) this.refusedCount++;
        return Math.max(...waits);
    }
}
