export const up = async db => {
    await db.schema
        .alterTable("sellers", table => {
            // From when members' changes are known, in milliseconds, if that is later than `joinedAt`.
            table.bigInteger("trackedSince");
        })
        .alterTable("subscribers", table => {
            table.bigInteger("joinedAt");
            table.bigInteger("cancelRequestedAt");
            table.bigInteger("endsAt");
            // These are JSON, and are worked out along with the member's price.
            table.text("pauses");
            table.text("movement");
            table.text("lastSale");
        });
    await db("subscribers").where({ state: "alive" }).update({ pauses: "[]" });
    // Nothing was kept of how members stood before their last read. Pricing them again gives each a
    // `lastSale`, and so a new change number, which sends them to every device.
    await db("sellers").update({
        trackedSince: db("catalogReads")
            .where({ id: "subscribers", sellerId: db.ref("sellers.id") })
            .select("readAt"),
        areMembersPriced: false,
    });
};

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
