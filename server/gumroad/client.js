import { sessionEnded } from "../errors.js";
import { Priority } from "./share.js";

// Work that takes more is a walk, however it began, and must not hold up the seller's next sale.
const MOST_WATCHED_REQUESTS = 20;

/** Sends one seller's requests to Gumroad, with any token of theirs, until `signal` aborts. */
export class GumroadClient {
    constructor({ sellerId, sessions, transport, signal }) {
        Object.assign(this, { sellerId, sessions, transport, signal });
    }

    /** The `send` function for one piece of work. `signal` ends its waits for the budget sooner. */
    sender(priority, signal = this.signal) {
        let sent = 0;
        return request => {
            const isDemoted = priority === Priority.WATCHED && ++sent > MOST_WATCHED_REQUESTS;
            return this.#send({
                ...request,
                priority: isDemoted ? Priority.BACKGROUND : priority,
                signal,
            });
        };
    }

    /** A token that Gumroad calls dead ends its own session, and the next token is tried. */
    async #send(request) {
        for (;;) {
            this.signal.throwIfAborted();
            const session = await this.sessions.lastUsedOf(this.sellerId);
            if (!session) throw sessionEnded();
            const token = this.sessions.gumroadTokenOf(session);
            try {
                return await this.transport.send({ ...request, token, owner: this.sellerId });
            } catch (error) {
                if (error.kind !== "deadToken") throw error;
                await this.sessions.end(session, { isRevoked: true });
            }
        }
    }

    /** A number above those of all reads so far, and below those of all to come. */
    nextReadNo() {
        return this.transport.nextReadNo();
    }

    get isWaitingForBudget() {
        return this.transport.budget.isHoldingUp(this.sellerId);
    }

    minutesFor(requests) {
        return this.transport.budget.minutesFor(this.sellerId, requests);
    }
}
