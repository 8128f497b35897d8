import { sessionEnded } from "../errors.js";

/** Sends one seller's requests to Gumroad, with any token of theirs. */
export const createClient = (sellerId, sessions, transport) => ({
    /** A token that Gumroad calls dead ends its own session, and the next token is tried. */
    async send(request) {
        for (;;) {
            const session = await sessions.lastUsedOf(sellerId);
            if (!session) throw sessionEnded();
            const token = sessions.gumroadTokenOf(session);
            try {
                return await transport.send({ ...request, token, owner: sellerId });
            } catch (error) {
                if (error.kind !== "deadToken") throw error;
                await sessions.end(session, { isRevoked: true });
            }
        }
    },

    /** A number above those of all reads so far, and below those of all to come. */
    nextReadSequence: () => transport.nextReadSequence(),

    delayMsFor: priority => transport.delayMsFor(sellerId, priority),
});
