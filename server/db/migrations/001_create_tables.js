const belongsToSeller = table =>
    table.integer("sellerId").notNullable().references("sellers.id").onDelete("CASCADE");

const keyedBySeller = table => {
    belongsToSeller(table);
    table.text("id").notNullable();
    table.primary(["sellerId", "id"]);
};

const numbered = table => {
    keyedBySeller(table);
    table.bigInteger("change").notNullable();
    table.bigInteger("readNo").notNullable();
    table.index(["sellerId", "change"]);
};

export const up = ({ schema }) =>
    schema
        // An id is never reused, so work begun before an erase cannot write to a later ledger.
        .createTable("sellers", table => {
            table.increments("id");
            table.text("gumroadId").notNullable().unique();
            table.text("buyerId");
            table.text("hookSecret").notNullable();
            table.text("hookHash").notNullable().unique();
            table.bigInteger("joinedAt").notNullable();
            table.bigInteger("nextPassAt").notNullable();
            table.boolean("isHistoryRead").notNullable().defaultTo(0);
        })
        .createTable("sessions", table => {
            table.text("tokenHash").primary();
            belongsToSeller(table).index();
            table.text("gumroadToken").notNullable();
            table.bigInteger("usedAt").notNullable();
            table.text("pushToken").unique();
            table.bigInteger("pushSince");
        })
        .createTable("revocations", table => {
            table.increments("id");
            table.text("gumroadToken").notNullable();
            table.text("hookSecret");
            table.bigInteger("endedAt").notNullable();
        })
        .createTable("epochs", table => {
            keyedBySeller(table);
            table.bigInteger("lastChange").notNullable();
        })
        .createTable("sales", table => {
            numbered(table);
            table.bigInteger("createdAt").notNullable();
            table.text("day").notNullable();
            table.text("kind").notNullable();
            table.integer("priceCents").notNullable();
            table.integer("refundedCents").notNullable();
            table.integer("worthCents").notNullable();
            table.boolean("isRefunded").notNullable();
            table.boolean("isChargedBack").notNullable();
            table.text("productId").notNullable();
            table.text("subscriptionId");
            table.text("tier");
            table.integer("quantity").notNullable();
            table.boolean("isUpgrade").notNullable();
            table.double("listingAmount");
            table.index(["sellerId", "day", "kind", "priceCents", "refundedCents"]);
            table.index(["sellerId", "productId", "worthCents"]);
            table.index(["sellerId", "subscriptionId"]);
        })
        .createTable("unreadableSales", table => {
            keyedBySeller(table);
            table.bigInteger("createdAt").notNullable();
            table.bigInteger("readNo").notNullable();
        })
        .createTable("alertedTests", keyedBySeller)
        .createTable("acceptedGaps", table => {
            keyedBySeller(table);
            table.text("gap").notNullable();
        })
        .createTable("products", table => {
            numbered(table);
            table.boolean("isDeleted").notNullable();
            table.text("name").notNullable();
            table.boolean("published").notNullable();
            table.integer("priceCents").notNullable();
            table.text("priceRecurrence");
            table.text("currency").notNullable();
            table.boolean("isSubscription").notNullable();
            table.text("recurrences").notNullable();
            table.text("tiers").notNullable();
            table.integer("salesCount").notNullable();
            table.integer("revenueCents").notNullable();
        })
        .createTable("subscribers", table => {
            numbered(table);
            table.text("productId").notNullable();
            table.text("recurrence").notNullable();
            table.text("status").notNullable();
            table.integer("amountCents");
        })
        // The last finished read of all products, and of all subscribers.
        .createTable("catalogReads", table => {
            keyedBySeller(table);
            table.bigInteger("readAt").notNullable();
            table.integer("pages").notNullable();
            table.boolean("hasUnreadable").notNullable();
            table.bigInteger("change").notNullable();
        });

export const down = () => {
    throw new Error("The first migration cannot be undone. Delete DATA_DIR instead.");
};
