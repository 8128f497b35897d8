import { GumroadError } from "../gumroad/errors.js";

// Past this, more are dropped, and the next audit or read of the lists finds what they named.
const MOST_WAITING = 5000;

/** Things to `handle`, each with an `id`. Those that wait merge, and stay until that has succeeded. */
export class Inbox {
    #waiting = new Map();

    constructor(tasks, details, handle) {
        this.task = tasks.add(details, async () => {
            const taken = [...this.#waiting.values()];
            this.#waiting = new Map();
            try {
                if (taken.length > 0) await handle(taken);
            } catch (error) {
                // What Gumroad refuses for good must not hold up those that come after it.
                if (!(error instanceof GumroadError) || error.isRetryable) this.#keep(taken);
                throw error;
            }
        });
    }

    add(items) {
        if (items.length === 0) return;
        this.#keep(items);
        this.task.run();
    }

    #keep(items) {
        for (const item of items) {
            if (this.#waiting.size < MOST_WAITING) this.#waiting.set(item.id, item);
        }
    }
}
