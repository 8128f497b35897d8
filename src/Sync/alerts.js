// An app that has just been opened is told only of sales that are this recent.
const RECENT_MS = 2 * 60_000;

/** Passes each alert on once, however often the backend sends it and however many tabs it reaches. */
export class Alerts {
    #startedAt = Date.now();
    // Kept here as well as in the cache's state, which may fail to store it.
    #lastTold = 0;

    constructor(onAlert) {
        this.onAlert = onAlert;
    }

    lastToldOf(state) {
        return Math.max(this.#lastTold, state.lastAlert);
    }

    /** `state` is the cache's from before these alerts were stored in it. */
    tell(alerts, state) {
        const runningMs = Math.max(0, Date.now() - this.#startedAt);
        for (const { number, ageMs, ...payload } of alerts) {
            if (number <= this.lastToldOf(state)) continue;
            this.#lastTold = number;
            if (ageMs < runningMs + RECENT_MS) this.onAlert(payload);
        }
    }
}
