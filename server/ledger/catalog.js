import { isoOf } from "../../common/iso.js";
import { nowInSeconds } from "../days.js";
import { highestIn } from "../db/database.js";
import { outdatedIdsIn, reviewSubscriptions } from "./members.js";
import { addMissingProductTotals } from "./productTotals.js";

const optionalIso = seconds => (seconds ? isoOf(seconds) : undefined);

/** What a list of members shows. A device holds thousands, so what does not apply is left out. */
const memberDetailsJson = row => {
    const [lastSale, movement] = [JSON.parse(row.lastSale), JSON.parse(row.movement)];
    // A member can vanish from Gumroad's list before the end that they were given.
    const hasLeftEarly = row.state === "left" && row.endsAt > row.pricedAt;
    return {
        tier: lastSale?.variant ?? undefined,
        joinedAt: optionalIso(row.joinedAt),
        trialEndsAt: optionalIso(row.standing === "trial" && row.trialEndsAt),
        endsAt: optionalIso(!hasLeftEarly && row.endsAt),
        ...(lastSale && { lastSale: { id: lastSale.id, createdAt: isoOf(lastSale.createdAt) } }),
        ...(movement && { movement: { ...movement, at: optionalIso(movement.at) } }),
    };
};

export const CATALOG_JSON = {
    products: row => ({
        id: row.id,
        name: row.name,
        published: Boolean(row.published),
        priceCents: row.priceCents,
        priceRecurrence: row.priceRecurrence,
        hasHigherPrices: Boolean(row.hasHigherPrices),
        currency: row.currency,
        isSubscription: Boolean(row.isSubscription),
        recurrences: JSON.parse(row.recurrences),
        salesCount: row.salesCount,
        countedSales: row.countedSales,
        isPayWhatYouWant: Boolean(row.isPayWhatYouWant),
        revenueCents: row.countedCents ?? row.revenueCents,
        isDeleted: Boolean(row.isDeleted),
        change: row.change,
    }),
    subscribers: row => ({
        id: row.id,
        productId: row.productId,
        recurrence: row.paidRecurrence ?? row.recurrence,
        status: row.status,
        standing: row.standing,
        amountCents: row.standing === "notCharged" ? 0 : row.amountCents,
        lastAmountCents: row.amountCents,
        isEstimate: Boolean(row.isEstimate),
        ...memberDetailsJson(row),
        change: row.change,
    }),
};

/** Works out again what a page of each table may have changed: products' counts, and members' prices. */
const REVIEWS = {
    // A member's own price does not move with the list, which can only settle an estimate.
    products: async (transaction, rows, changes) => {
        await addMissingProductTotals(transaction);
        const productIds = changes
            .filter(({ before, row }) => before && before.tiers !== row.tiers)
            .map(({ row }) => row.id);
        const members = transaction.from("subscribers").whereIn("productId", productIds);
        await reviewSubscriptions(
            transaction,
            await members.where({ isEstimate: true }).pluck("id"),
        );
    },
    subscribers: async (transaction, rows, changes) => {
        const now = nowInSeconds();
        const read = transaction.from("subscribers").whereIn(
            "id",
            rows.map(({ id }) => id),
        );
        const ids = [...changes.map(({ row }) => row.id), ...(await outdatedIdsIn(read, now))];
        await reviewSubscriptions(transaction, ids, now);
    },
};

/** Writes a page of "products" or "subscribers". */
export const writeCatalog = (ledger, table, { rows, unreadableIds, readSequence }) =>
    ledger.transact(async transaction => {
        // A row that cannot be read is still listed, so it stays as it was and is not taken for gone.
        await transaction
            .from(table)
            .whereIn("id", unreadableIds)
            .where("readSequence", "<", readSequence)
            .update({ readSequence });
        await REVIEWS[table](
            transaction,
            rows,
            await transaction.record(table, rows, readSequence),
        );
    });

export const memberships = ledger =>
    ledger.from("products").where({ isSubscription: true, isDeleted: false });

/** A number that moves whenever a product, a subscriber or their completeness changes. */
export const catalogVersion = ledger => {
    // No device takes subscribers before they are priced.
    const tables = [
        "products",
        "catalogReads",
        ...(ledger.seller.areMembersPriced ? ["subscribers"] : []),
    ];
    return highestIn(
        tables.map(table => ledger.from(table)),
        "change",
    );
};
