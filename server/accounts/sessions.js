import { EventEmitter } from "node:events";
import { DAY_MS } from "../days.js";
import { hashOf, randomToken } from "./secrets.js";

const UNUSED_LIFE_MS = 90 * DAY_MS;
const TOUCH_EVERY_MS = 60 * 60_000;

/** The sessions on record. Emits "ended" with the seller's id and whether that was their last. */
export class Sessions extends EventEmitter {
    constructor(db, vault) {
        super();
        Object.assign(this, { db, vault });
    }

    async begin({ gumroadId, buyerId }, gumroadToken) {
        const accessToken = randomToken();
        const hookSecret = randomToken();
        const now = Date.now();
        const sellerId = await this.db.transaction(async trx => {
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
            await trx("sessions").insert({
                tokenHash: hashOf(accessToken),
                sellerId: id,
                gumroadToken: this.vault.seal(gumroadToken),
                usedAt: now,
            });
            return id;
        });
        return { accessToken, sellerId };
    }

    #live() {
        return this.db("sessions").where("usedAt", ">", Date.now() - UNUSED_LIFE_MS);
    }

    async find(accessToken) {
        const tokenHash = hashOf(accessToken);
        const session = await this.#live().where({ tokenHash }).first();
        if (session && Date.now() - session.usedAt > TOUCH_EVERY_MS) {
            await this.db("sessions").where({ tokenHash }).update({ usedAt: Date.now() });
        }
        return session;
    }

    lastUsedOf(sellerId) {
        return this.#live().where({ sellerId }).orderBy("usedAt", "desc").first();
    }

    gumroadTokenOf(session) {
        return this.vault.open(session.gumroadToken);
    }

    /** Drops the session, and with the last one the ledger. What Gumroad must be told is queued. */
    async end({ tokenHash, sellerId, gumroadToken }) {
        const ending = await this.db.transaction(async trx => {
            if (!(await trx("sessions").where({ tokenHash }).delete())) return null;
            const isLast = !(await trx("sessions").where({ sellerId }).first());
            const [seller] = isLast ? await trx("sellers").where({ id: sellerId }) : [];
            if (isLast) await trx("sellers").where({ id: sellerId }).delete();
            await trx("revocations").insert({
                gumroadToken,
                hookSecret: seller?.hookSecret,
                endedAt: Date.now(),
            });
            return { isLast };
        });
        if (ending) this.emit("ended", sellerId, ending.isLast);
    }

    async endUnused() {
        const unused = await this.db("sessions").where("usedAt", "<=", Date.now() - UNUSED_LIFE_MS);
        for (const session of unused) await this.end(session);
    }
}
