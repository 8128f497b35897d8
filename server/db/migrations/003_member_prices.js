export const up = async db => {
    await db.schema
        .alterTable("sales", table => {
            table.dropIndex(["sellerId", "productId", "worthCents"]);
            table.text("foreignPrice");
            // The member's recurrence when the charge was first read, and that time.
            table.text("seenRecurrence");
            table.bigInteger("seenAt");
            table.boolean("isPlanChange");
            table.boolean("isDisputeWon").notNullable().defaultTo(0);
            // Part was refunded, and Gumroad's row does not say how much. 0 is stored until that is known.
            table.boolean("isRefundUnstated").notNullable().defaultTo(0);
            table.index(["sellerId", "refundedCents", "createdAt"], "unstated_refunds", {
                predicate: db.whereRaw("isRefundUnstated"),
            });
        })
        .alterTable("subscribers", table => {
            table.text("state").notNullable().defaultTo("left");
            table.bigInteger("trialEndsAt");
            // What the member pays, as of `pricedAt`. With no standing, it has yet to be worked out.
            table.text("paidRecurrence");
            table.text("standing");
            table.boolean("isEstimate");
            table.bigInteger("pricedAt");
            table.bigInteger("holdsUntil");
        });
    await db.raw("ALTER TABLE sales DROP COLUMN worthCents");

    const states = { alive: "alive", cancelled: "cancelling", failed_payment: "failing" };
    for (const [status, state] of Object.entries(states)) {
        await db("subscribers").where({ status }).update({ state });
    }
    const lastReadAt = db("catalogReads")
        .where({ id: "subscribers", sellerId: db.ref("subscribers.sellerId") })
        .select(db.raw("CAST(readAt / 1000 AS INTEGER)"));
    await db("subscribers").update({ pricedAt: lastReadAt });
};

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
