import { hasPassed } from "../days.js";
import { privateServer } from "../errors.js";
import { exchangeCode, getSeller } from "../gumroad/oauth.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { allEnded, endsWithin } from "../promises.js";

const VALID_FOR_MS = 5 * 60_000;
// While Gumroad fails, requests for the ledger do not each ask it again.
const FAILURE_STANDS_MS = 30_000;

/**
 * Decides, by asking Gumroad, who may sign in and whose session is still valid. Gumroad tells nobody
 * when it revokes a token, and a restored backup can hold sessions that have ended since.
 */
export class Admission {
    #parts;
    // The sellers who have been held against ALLOWED_SELLERS since the server started.
    #admitted = new Set();
    // Each session's latest validation since the server started.
    #validations = new Map();

    constructor({ sessions, transport, settings, timings }) {
        this.#parts = { sessions, transport, settings, timings };
        sessions.on("ended", ({ tokenHash }) => this.#validations.delete(tokenHash));
    }

    tokenFor(grant) {
        return exchangeCode(this.#sender(), this.#parts.settings, grant);
    }

    /** The seller whose Gumroad token this is. Rejects if they may not sign in. */
    async sellerOf(token) {
        const seller = await getSeller(this.#sender({ token }));
        if (!this.#admits(seller)) throw privateServer(seller.gumroadId);
        return seller;
    }

    /** For a session whose token Gumroad has just answered. */
    noteValid(session) {
        this.#track(session, Promise.resolve("valid"));
    }

    /**
     * Resolves with "valid", or ends the session and resolves with "ended". If Gumroad cannot say, it
     * rejects. With `allowUnknown` it resolves with "unknown" instead, unless the session is in doubt.
     */
    async validateSession(session, { allowUnknown = false } = {}) {
        const isLenient = allowUnknown && !session.needsCheck;
        const last = this.#validations.get(session.tokenHash);
        const stands = last?.hasFailed
            ? isLenient && !hasPassed(last.startedAt, FAILURE_STANDS_MS)
            : last && !session.needsCheck && !hasPassed(last.startedAt, VALID_FOR_MS);
        const validation = stands ? last : this.#track(session, this.#askGumroad(session));
        return isLenient ? validation.promptVerdict : validation.verdict;
    }

    /** Ends the sessions of sellers who signed in before ALLOWED_SELLERS left them out. */
    async endUnwelcome() {
        if (!this.#parts.settings.allowedSellers) return;
        const sessions = await this.#parts.sessions.live();
        const unknown = sessions.filter(({ gumroadId }) => !this.#admitted.has(gumroadId));
        await allEnded(unknown.map(session => this.validateSession(session)));
    }

    /** For a caller who is waiting, and would rather be refused than wait long for the rate limiter. */
    #sender({ token, owner = Symbol("a sign-in"), priority = Priority.SIGN_IN } = {}) {
        const { transport, timings } = this.#parts;
        const signal = AbortSignal.timeout(timings.signInWaitMs);
        return request => transport.send({ token, owner, priority, signal, ...request });
    }

    #admits({ gumroadId, email }) {
        const isAllowed = this.#parts.settings.allowedSellers?.includes(email) ?? true;
        if (isAllowed) this.#admitted.add(gumroadId);
        return isAllowed;
    }

    /** `promptVerdict` is "unknown" if the `verdict` fails, and for as long as it is late. */
    #track({ tokenHash }, verdict) {
        const validation = { startedAt: Date.now(), verdict };
        const settled = verdict.then(
            () => (validation.promptVerdict = verdict),
            () => (validation.hasFailed = true),
        );
        validation.promptVerdict = endsWithin(this.#parts.timings.answerWithinMs, settled).then(
            hasEnded => (hasEnded && !validation.hasFailed ? verdict : "unknown"),
        );
        this.#validations.set(tokenHash, validation);
        return validation;
    }

    async #askGumroad(session) {
        const { sessions } = this.#parts;
        const token = sessions.gumroadTokenOf(session);
        const send = this.#sender({
            token,
            owner: session.sellerId,
            priority: Priority.INTERACTIVE,
        });
        const seller = await getSeller(send).catch(error => {
            if (error.kind !== "deadToken") throw error;
        });
        if (!seller || !this.#admits(seller)) {
            await sessions.end(session, { isRevoked: !seller });
            return "ended";
        }
        if (session.needsCheck) await sessions.markChecked(session);
        return "valid";
    }
}
