import { isoOf } from "../../common/iso.js";
import { inTransaction } from "../db/database.js";
import { allEnded } from "../promises.js";

/** Tells a seller's devices of new sales. `sender` is anything with `send(token, payload)`. */
export const createRelay = ({ db, sessions, admission, sender, log }) => ({
    async register(session, pushToken) {
        if (session.pushToken === pushToken) return;
        await inTransaction(db, async trx => {
            await trx("sessions").where({ pushToken }).update({ pushToken: null });
            await trx("sessions")
                .where({ tokenHash: session.tokenHash })
                .update({ pushToken, pushSince: Date.now() });
        });
    },

    unregister: ({ tokenHash }, pushToken) =>
        db("sessions").where({ tokenHash, pushToken }).update({ pushToken: null }),

    async announce(sellerId, sales) {
        const devices = await sessions.live().where({ sellerId }).whereNotNull("pushToken");
        // All are checked before any is sent to, so that a retry tells nobody twice.
        const verdicts = await allEnded(
            devices.map(session => admission.validateSession(session, { allowUnknown: true })),
        );
        const live = devices.filter((_, place) => verdicts[place] !== "ended");
        const oldestFirst = sales.toSorted((a, b) => a.createdAt - b.createdAt);
        for (const { pushToken, pushSince } of live) {
            // A time still to come was stored by a clock that has since been set right.
            const since = pushSince > Date.now() ? 0 : Math.floor(pushSince / 1000);
            for (const { id, createdAt, kind } of oldestFirst) {
                if (createdAt < since) continue;
                sender
                    .send(pushToken, {
                        saleId: id,
                        createdAt: isoOf(createdAt),
                        isTest: kind === "test",
                        isTrial: kind === "trial",
                    })
                    .catch(error => log.warn(`A push failed: ${error.message}`));
            }
        }
    },
});
