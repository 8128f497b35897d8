import { z } from "zod";
import { isReceipt, termsOf } from "../../common/receipt.js";
import { hashOf } from "../accounts/secrets.js";

const SAVE = {
    bodyLimit: 1024,
    schema: {
        body: z.object({
            receipt: z.custom(isReceipt, "not a receipt of the local store").transform(termsOf),
        }),
    },
};

// The row stays after the seller's ledger has been erased, so it does not hold their id.
const keyOf = ({ gumroadId }) => ({ sellerHash: hashOf(gumroadId) });

/** Keeps one copy of the local store's receipt for the session's seller, for Restore on another device. */
export const receiptRoutes = async (app, { db }) => {
    app.get("/receipt", async ({ session }) => {
        const row = await db("receipts").where(keyOf(session)).first();
        return { receipt: row ? JSON.parse(row.receipt) : null };
    });

    app.put("/receipt", SAVE, async ({ session, body }, reply) => {
        await db("receipts")
            .insert({ ...keyOf(session), receipt: JSON.stringify(body.receipt) })
            .onConflict("sellerHash")
            .merge();
        return reply.code(204).send();
    });
};
