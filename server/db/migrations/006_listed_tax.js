const DAY_SECONDS = 86_400;

const dayOf = seconds => new Date(seconds * 1000).toISOString().slice(0, 10);

/**
 * A partial refund used to be converted as for its product's present currency. That went wrong where the
 * product had moved into dollars, or into or out of yen. A deleted product's currency is not known.
 */
const mayBeMisread = ({ foreignPrice, currency, priceCents, refundedCents }) => {
    if (!foreignPrice) return (currency ?? "JPY") === "JPY" && refundedCents >= 0.99 * priceCents;
    return (currency ?? "USD") === "USD" || foreignPrice.includes("¥") !== (currency === "JPY");
};

const queueMisreadRefunds = async db => {
    const sales = await db("sales")
        .leftJoin("products", {
            "products.sellerId": "sales.sellerId",
            "products.id": "sales.productId",
        })
        .where({ isRefunded: false })
        .where(sale => sale.where("refundedCents", ">", 0).orWhere({ isRefundUnstated: true }))
        .select("sales.*", "products.currency");
    for (const { sellerId, createdAt } of sales.filter(mayBeMisread)) {
        const [after, before] = [dayOf(createdAt), dayOf(createdAt + DAY_SECONDS)];
        const range = { after, before, unreadBefore: Date.parse(before) / 1000 };
        await db("ranges")
            .insert({ sellerId, id: `refunds of ${after}`, reason: "recheck", ...range })
            .onConflict()
            .ignore();
    }
};

export const up = async db => {
    await db.schema
        .alterTable("sales", table => {
            // The tax that was inside the listed price, which `priceCents` leaves out.
            table.integer("listedTaxCents").notNullable().defaultTo(0);
        })
        .alterTable("products", table => {
            table.boolean("hasHigherPrices");
        })
        .alterTable("subscribers", table => {
            table.integer("quantity");
        });
    await queueMisreadRefunds(db);
    // A daily pass fills in the new columns, and the prices of products that have versions.
    await db("sellers").where({ importState: "done" }).update({ nextPassAt: 0 });
    await db("sellers").update({ areMembersPriced: false });
};

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
