import { EventEmitter } from "node:events";
import { DAY_MS, hasPassed } from "../days.js";
import { inTransaction } from "../db/database.js";
import { sessionEnded } from "../errors.js";
import { beginErasing } from "../ledger/erase.js";
import { hashOf, randomToken } from "./secrets.js";

const UNUSED_LIFE_MS = 90 * DAY_MS;
const UNCLAIMED_LIFE_MS = 10 * 60_000;
const TOUCH_EVERY_MS = 60 * 60_000;

/**
 * The sessions on record. Emits "ended" with the session, `isLast`, `isRevoked` and the last one's `hookSecret`,
 * and `changed ${tokenHash}` for the requests that one session has waiting.
 *
 * Revoking the app on Gumroad kills all of a seller's tokens, and nobody is told. So a new sign-in,
 * or one dead token, leaves their other sessions with `needsCheck`.
 */
export class Sessions extends EventEmitter {
    constructor(db, vault) {
        super();
        this.setMaxListeners(0);
        Object.assign(this, { db, vault });
    }

    async begin({ gumroadId, buyerId }, gumroadToken) {
        const accessToken = randomToken();
        const hookSecret = randomToken();
        const now = Date.now();
        const sellerId = await inTransaction(this.db, async trx => {
            const [{ id }] = await trx("sellers")
                .insert({
                    gumroadId,
                    buyerId,
                    hookSecret: this.vault.seal(hookSecret),
                    hookHash: hashOf(hookSecret),
                    joinedAt: now,
                    nextPassAt: now + DAY_MS,
                })
                .onConflict("gumroadId")
                .merge(["buyerId"])
                .returning("id");
            await trx("sessions").where({ sellerId: id }).update({ needsCheck: true });
            await trx("sessions").insert({
                tokenHash: hashOf(accessToken),
                sellerId: id,
                gumroadToken: this.vault.seal(gumroadToken),
                // Its app may never get the token, so it starts near its end, and its first use renews it.
                usedAt: now - UNUSED_LIFE_MS + UNCLAIMED_LIFE_MS,
            });
            return id;
        });
        return { accessToken, tokenHash: hashOf(accessToken), sellerId };
    }

    #all() {
        return this.db("sessions")
            .join("sellers", "sellers.id", "sellerId")
            .select("sessions.*", "gumroadId");
    }

    live() {
        return this.#all().where("usedAt", ">", Date.now() - UNUSED_LIFE_MS);
    }

    /** The live session that `accessToken` names. */
    async require(accessToken = "") {
        const tokenHash = hashOf(accessToken);
        const session = await this.live().where({ tokenHash }).first();
        if (!session) throw sessionEnded();
        if (hasPassed(session.usedAt, TOUCH_EVERY_MS)) {
            await this.db("sessions").where({ tokenHash }).update({ usedAt: Date.now() });
        }
        return session;
    }

    lastUsedOf(sellerId) {
        return this.live()
            .where({ sellerId })
            .orderBy("needsCheck")
            .orderBy("usedAt", "desc")
            .first();
    }

    noteChanged({ tokenHash }) {
        this.emit(`changed ${tokenHash}`);
    }

    markChecked({ tokenHash }) {
        return this.db("sessions").where({ tokenHash }).update({ needsCheck: false });
    }

    gumroadTokenOf(session) {
        return this.vault.open(session.gumroadToken);
    }

    /** Drops the session, and with the last one the ledger. What Gumroad must be told is queued. */
    async end(session, { isRevoked = false } = {}) {
        const { tokenHash, sellerId, gumroadToken } = session;
        const ending = await inTransaction(this.db, async trx => {
            if (!(await trx("sessions").where({ tokenHash }).delete())) return null;
            const isLast = !(await trx("sessions").where({ sellerId }).first());
            const [seller] = isLast ? await trx("sellers").where({ id: sellerId }) : [];
            if (isLast) await beginErasing(trx, sellerId);
            if (isRevoked) await trx("sessions").where({ sellerId }).update({ needsCheck: true });
            await trx("revocations").insert({
                gumroadToken,
                hookSecret: seller?.hookSecret,
                endedAt: Date.now(),
            });
            return { isLast, hookSecret: seller?.hookSecret };
        });
        if (!ending) return;
        this.noteChanged({ tokenHash });
        this.emit("ended", session, { ...ending, isRevoked });
    }

    async endUnused() {
        const unused = await this.#all().where("usedAt", "<=", Date.now() - UNUSED_LIFE_MS);
        for (const session of unused) await this.end(session);
    }
}
