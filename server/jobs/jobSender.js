import { setMaxListeners } from "node:events";
import { RequestCancelled } from "../gumroad/errors.js";

const newController = () => {
    const controller = new AbortController();
    setMaxListeners(0, controller.signal);
    return controller;
};

/** Sends one job's requests at its `priority`, which can rise while they wait for the rate limiter. */
export class JobSender {
    #send;
    #waits = newController();

    constructor(send, priority) {
        this.#send = send;
        this.priority = priority;
    }

    send = async request => {
        for (;;) {
            const { signal } = this.#waits;
            try {
                return await this.#send({ ...request, priority: this.priority, signal });
            } catch (error) {
                const wasPromoted =
                    error instanceof RequestCancelled && signal !== this.#waits.signal;
                if (!wasPromoted) throw error;
            }
        }
    };

    /** The requests that are waiting queue again, at `priority` if that is more urgent. */
    promote(priority) {
        if (priority >= this.priority || this.#waits.signal.aborted) return;
        const earlier = this.#waits;
        this.priority = priority;
        this.#waits = newController();
        earlier.abort();
    }

    cancel() {
        this.#waits.abort();
    }
}
