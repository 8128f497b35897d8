import { mergeRuns } from "../../common/mergeRuns.js";
import { privateServer } from "../errors.js";
import { exchangeCode, getSeller } from "../gumroad/oauth.js";
import { Priority } from "../gumroad/share.js";

/** Decides, by asking Gumroad, who may sign in and whose session may go on. */
export class Admission {
    // The sellers who have been held against ALLOWED_SELLERS since the server started.
    #admitted = new Set();

    constructor({ sessions, transport, settings, timings }) {
        Object.assign(this, { sessions, transport, settings, timings });
    }

    /** For a caller who is waiting, and would rather be refused than wait long for the budget. */
    #impatientSender({ token, owner = "sign-ins" } = {}) {
        const signal = AbortSignal.timeout(this.timings.resendWindowMs);
        return request =>
            this.transport.send({ token, owner, priority: Priority.WATCHED, signal, ...request });
    }

    #admits({ gumroadId, email }) {
        const isAllowed = this.settings.allowedSellers?.includes(email) ?? true;
        if (isAllowed) this.#admitted.add(gumroadId);
        return isAllowed;
    }

    tokenFor(grant) {
        return exchangeCode(this.#impatientSender(), this.settings, grant);
    }

    /** The seller whose Gumroad token this is. Rejects if they may not sign in. */
    async sellerOf(token) {
        const seller = await getSeller(this.#impatientSender({ token }));
        if (!this.#admits(seller)) throw privateServer(seller.gumroadId);
        return seller;
    }

    /** Whether a session may be sent anything more. One that may not is ended. */
    async mayGoOn(session) {
        return !session.needsCheck || this.#verify(session);
    }

    async #verify(session) {
        const token = this.sessions.gumroadTokenOf(session);
        const send = this.#impatientSender({ token, owner: session.sellerId });
        const seller = await getSeller(send).catch(error => {
            if (error.kind !== "deadToken") throw error;
        });
        const isAdmitted = Boolean(seller) && this.#admits(seller);
        if (isAdmitted) await this.sessions.markChecked(session);
        else await this.sessions.end(session, { isRevoked: !seller });
        return isAdmitted;
    }

    /** Ends the sessions of sellers who signed in before ALLOWED_SELLERS left them out. */
    endUnwelcome = mergeRuns(async () => {
        if (!this.settings.allowedSellers) return;
        for (const session of await this.sessions.live()) {
            if (!this.#admitted.has(session.gumroadId)) await this.#verify(session);
        }
    });
}
