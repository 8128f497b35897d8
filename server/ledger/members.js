import { setImmediate as letOthersRun } from "node:timers/promises";
import { nowInSeconds } from "../days.js";
import { batchesOf } from "../db/database.js";
import { movementOf } from "../members/movement.js";
import { firstPausesOf, updatedPausesOf } from "../members/pauses.js";
import { oldestFirst } from "../members/plan.js";
import { memberPriceOf } from "../members/price.js";
import { PriceList } from "../members/priceList.js";

const SHOWN_COLUMNS = [
    "amountCents",
    "paidRecurrence",
    "standing",
    "isEstimate",
    "movement",
    "lastSale",
];

/** Every uncharged row but a subscription's first is a change of plan, not a new trial. */
const markPlanChanges = async (transaction, rowsOfEach) => {
    const marked = [...rowsOfEach]
        .flatMap(rows => rows.slice(1))
        .filter(row => row.kind === "trial" && !row.isPlanChange)
        .map(row => ({ ...row, isPlanChange: true, change: transaction.nextChange() }));
    await transaction.put("sales", marked);
    return marked.map(({ id }) => id);
};

/** Once history has been read, a charge that Gumroad names and the ledger lacks may be the newest. */
const lacksACharge = ({ isImported }, member, rows) => {
    const held = new Set(rows.map(({ id }) => id));
    return isImported && JSON.parse(member.chargeIds)?.some(id => !held.has(id));
};

/** From when the ledger has followed the members, and whether it has had a whole list of them. */
const trackingIn = async transaction => {
    const { trackedSince, joinedAt } = transaction.seller;
    const wholeRead = transaction
        .from("catalogReads")
        .where({ id: "subscribers", hasUnreadable: false });
    return {
        trackedSince: Math.floor((trackedSince ?? joinedAt) / 1000),
        wereAllListed: Boolean(await wholeRead.first()),
    };
};

const repriced = (transaction, member, rows, { prices, tracking, readAt }) => {
    // Only a read of the member proves that no charge has been made since.
    const now = readAt ?? member.pricedAt ?? nowInSeconds();
    const price = memberPriceOf(member, rows, prices, now);
    price.isEstimate ||= Boolean(lacksACharge(transaction, member, rows));
    const storedPauses = JSON.parse(member.pauses) ?? firstPausesOf(member, tracking);
    const pauses = updatedPausesOf(member, storedPauses, now);
    const moved = movementOf({ ...member, pauses }, rows, prices, { price, now, ...tracking });
    const limits = [price, moved].flatMap(({ holdsUntil }) => holdsUntil ?? []);
    const row = {
        ...member,
        amountCents: price.priceCents,
        paidRecurrence: price.recurrence,
        standing: price.standing,
        isEstimate: Number(price.isEstimate),
        pauses: JSON.stringify(pauses),
        movement: JSON.stringify(moved.movement),
        lastSale: JSON.stringify(rows.at(-1) ?? null, ["id", "createdAt", "variant"]),
        holdsUntil: limits.length > 0 ? Math.min(...limits) : null,
        pricedAt: now,
    };
    const isChanged = SHOWN_COLUMNS.some(column => row[column] !== member[column]);
    return { ...row, change: isChanged ? transaction.nextChange() : row.change };
};

/** The ids of those `members` whom time has overtaken. So has a clock that was ahead, and is set back. */
export const outdatedIdsIn = (members, now) =>
    members
        .where(member => member.where("holdsUntil", "<=", now).orWhere("pricedAt", ">", now))
        .pluck("id");

/**
 * Works out again what these subscriptions' rows mean, and what their members pay. `readAt` is given
 * when the members have just been read. Answers with the ids of rows that turned out to be plan changes.
 */
export const reviewSubscriptions = async (transaction, subscriptionIds, readAt) => {
    const planChangeIds = [];
    for (const ids of batchesOf([...new Set(subscriptionIds)])) {
        const rowsById = new Map(ids.map(id => [id, []]));
        // No price is shown until the import has ended, so until then only trials are of use.
        const sales = await transaction
            .from("sales")
            .whereIn("subscriptionId", ids)
            .where(transaction.isImported ? {} : { kind: "trial" });
        for (const sale of sales.sort(oldestFirst)) rowsById.get(sale.subscriptionId).push(sale);
        planChangeIds.push(...(await markPlanChanges(transaction, rowsById.values())));

        const members = await transaction.whereIn("subscribers", "id", ids);
        const productIds = [...new Set(members.map(({ productId }) => productId))];
        const products = await transaction.byId("products", productIds);
        const priceLists = new Map(productIds.map(id => [id, new PriceList(products.get(id))]));
        const tracking = await trackingIn(transaction);
        await transaction.put(
            "subscribers",
            members.map(member => {
                const context = { prices: priceLists.get(member.productId), tracking, readAt };
                return repriced(transaction, member, rowsById.get(member.id), context);
            }),
        );
    }
    return planChangeIds;
};

/** Works out what every member pays, a little at a time: after the import, and after a migration. */
export const priceAllMembers = async ledger => {
    for (const ids of batchesOf(await ledger.from("subscribers").pluck("id"))) {
        await ledger.transact(transaction => reviewSubscriptions(transaction, ids));
        await letOthersRun();
    }
    await ledger.updateSeller({ areMembersPriced: true });
};
