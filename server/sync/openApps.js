import { hasPassed } from "../days.js";

// What polling costs for one open app when it is not slowed down.
const REQUESTS_PER_APP_MINUTE = 4;
const POLLING_PART_OF_BUDGET = 0.4;
const OPEN_FOR_MS = 60_000;

/** The sellers who have an app open. The more they are, the less often each one's shop is polled. */
export class OpenApps {
    #heardAt = new Map();

    constructor(requestsPerMinute) {
        this.mostAtFullSpeed =
            (requestsPerMinute * POLLING_PART_OF_BUDGET) / REQUESTS_PER_APP_MINUTE;
    }

    /** Notes that the seller's app is listening, and answers with how many times slower polls must be. */
    slowdownWith(sellerId) {
        this.#heardAt.set(sellerId, Date.now());
        for (const [id, heardAt] of this.#heardAt) {
            if (hasPassed(heardAt, OPEN_FOR_MS)) this.#heardAt.delete(id);
        }
        return Math.max(1, this.#heardAt.size / this.mostAtFullSpeed);
    }
}
