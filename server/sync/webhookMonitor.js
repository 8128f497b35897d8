import { hasPassed } from "../days.js";

// A webhook comes ten seconds after its sale, so a poll can find one sale first, but not minute after minute.
const FINDS_APART_MS = 60_000;
const MOST_UNTOLD_FINDS = 3;

/** Warns the host when Gumroad has our webhooks, and yet sales are found that none has told of. */
export class WebhookMonitor {
    #log;
    #isRegistered = false;
    #untoldCount = 0;
    #countedAt = 0;

    constructor(log) {
        this.#log = log;
    }

    noteRegistration(isAccepted) {
        this.#isRegistered = isAccepted;
        this.#untoldCount = Math.min(this.#untoldCount, MOST_UNTOLD_FINDS);
        if (isAccepted) return;
        this.#log.warn("Gumroad takes no webhook at PUBLIC_URL, so sales show only by polling.");
    }

    noteWebhook() {
        this.#untoldCount = 0;
    }

    /** The warning comes once, and again after each daily registration while it still holds. */
    noteNewSales() {
        if (!this.#isRegistered || !hasPassed(this.#countedAt, FINDS_APART_MS)) return;
        this.#countedAt = Date.now();
        if (++this.#untoldCount !== MOST_UNTOLD_FINDS + 1) return;
        this.#log.warn(
            "Webhooks are not arriving: polls keep finding sales that none told of. " +
                "Check that Gumroad can reach PUBLIC_URL, and that its certificate is trusted.",
        );
    }
}
