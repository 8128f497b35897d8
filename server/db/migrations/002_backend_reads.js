const keyedBySeller = table => {
    table.integer("sellerId").notNullable().references("sellers.id").onDelete("CASCADE");
    table.text("id").notNullable();
    table.primary(["sellerId", "id"]);
};

export const up = async db => {
    await db.schema
        .alterTable("sellers", table => {
            // Every sale from this time on has been read: 0 for all of history, null for none.
            table.bigInteger("completeFrom");
            // The import has queued its ranges, and has stored Gumroad's summary, back to these days.
            table.text("plannedFrom");
            table.text("summaryFrom");
            table.integer("utcOffset").notNullable().defaultTo(0);
            table.boolean("areMembersPriced").notNullable().defaultTo(0);
            // The newest sale that the last read of new sales saw, and when they were last all read.
            table.bigInteger("newestAt");
            table.text("newestId");
            table.bigInteger("readAt");
            // The rolling re-read: the days on which its round began and last moved, and how far it is.
            table.text("rereadBeganOn");
            table.text("rereadMovedOn");
            table.text("rereadBefore");
            table.boolean("isErasing").notNullable().defaultTo(0);
        })
        .alterTable("sessions", table => {
            table.boolean("needsCheck").notNullable().defaultTo(0);
        })
        // These are null in older rows until those are next read.
        .alterTable("sales", table => {
            table.text("orderId");
            table.text("productName");
            table.text("variant");
            table.boolean("isRecurringCharge");
            table.index(["sellerId", "createdAt", "id"]);
        })
        .alterTable("subscribers", table => {
            table.text("chargeIds");
        })
        .createTable("ranges", table => {
            keyedBySeller(table);
            table.text("purpose").notNullable();
            table.text("after").notNullable();
            table.text("before");
            table.text("key");
            table.bigInteger("untilAt");
        })
        .createTable("summaryDays", table => {
            keyedBySeller(table);
            table.integer("units").notNullable();
            table.integer("count").notNullable();
            table.integer("totalCents").notNullable();
        });

    await db("sellers").update({
        newestAt: db("sales").max("createdAt").where("sales.sellerId", db.ref("sellers.id")),
    });
    await db("sellers")
        .where({ isHistoryRead: true })
        .update({ completeFrom: 0, areMembersPriced: true });
    // An unfinished import starts again, and prices members by a list that it reads itself.
    await db("catalogReads")
        .where({ id: "subscribers" })
        .whereIn("sellerId", db("sellers").where({ isHistoryRead: false }).select("id"))
        .delete();
    // The gaps accepted for products measured revenue, where they now measure chargebacks.
    await db("acceptedGaps")
        .whereRaw("id NOT GLOB '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'")
        .delete();
    // knex would drop a column by rebuilding the table, which deletes every row that refers to it.
    await db.raw("ALTER TABLE sellers DROP COLUMN isHistoryRead");
};

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
