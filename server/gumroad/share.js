/** Within one seller's share, a lower number goes first. */
export const Priority = { WATCHED: 0, BACKGROUND: 1, SPARE: 2 };

const ACTIVE_FOR_MS = 15 * 60_000;
// Longer than the gap between two pages of one walk, so that its place is held for it.
export const BUSY_FOR_MS = 2000;

/** One seller's part in the budget: their requests that wait, and those sent in the last minute. */
export class Share {
    sent = { reserve: 0, pool: 0 };
    #queues = Object.values(Priority).map(() => new Set());
    #watchedAt = -Infinity;
    #pooledAt = -Infinity;

    get sentCount() {
        return this.sent.reserve + this.sent.pool;
    }

    get waiting() {
        return this.#queues.flatMap(queue => [...queue]);
    }

    /** The most urgent request that waits, if any does. */
    get next() {
        return this.#queues
            .find(queue => queue.size > 0)
            ?.values()
            .next().value;
    }

    /** Whether someone has lately been watching, and so may soon be again. */
    isActive(now) {
        return now - this.#watchedAt < ACTIVE_FOR_MS;
    }

    /** Whether it competes for the pool. */
    isBusy(now) {
        return Boolean(this.next) || now - this.#pooledAt < BUSY_FOR_MS;
    }

    add(request, now) {
        this.#queues[request.priority].add(request);
        if (request.priority === Priority.WATCHED) this.#watchedAt = now;
    }

    remove(request) {
        this.#queues[request.priority].delete(request);
    }

    /** A request from the pool moves the earlier ones there too, which frees the seller's reserve. */
    noteSent(source, now) {
        this.sent[source]++;
        if (source === "reserve") return;
        this.sent = { reserve: 0, pool: this.sentCount };
        this.#pooledAt = now;
    }

    forgetOldest() {
        this.sent[this.sent.pool > 0 ? "pool" : "reserve"]--;
    }
}
