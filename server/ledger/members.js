import { setImmediate as letOthersRun } from "node:timers/promises";
import { nowInSeconds } from "../days.js";
import { batchesOf } from "../db/database.js";
import { oldestFirst } from "../members/plan.js";
import { memberPriceOf } from "../members/price.js";
import { PriceList } from "../members/priceList.js";

const SHOWN_COLUMNS = ["amountCents", "paidRecurrence", "standing", "isEstimate"];

/** Every uncharged row but a subscription's first is a change of plan, not a new trial. */
const markPlanChanges = async (transaction, rowsOfEach) => {
    const marked = [...rowsOfEach]
        .flatMap(rows => rows.toSorted(oldestFirst).slice(1))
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

const repriced = (transaction, member, rows, prices, readAt) => {
    // Only a read of the member proves that no charge has been made since.
    const pricedAt = readAt ?? member.pricedAt ?? nowInSeconds();
    const price = memberPriceOf(member, rows, prices, pricedAt);
    const row = {
        ...member,
        amountCents: price.priceCents,
        paidRecurrence: price.recurrence,
        standing: price.standing,
        isEstimate: Number(price.isEstimate || Boolean(lacksACharge(transaction, member, rows))),
        holdsUntil: price.holdsUntil,
        pricedAt,
    };
    const isChanged = SHOWN_COLUMNS.some(column => row[column] !== member[column]);
    return { ...row, change: isChanged ? transaction.nextChange() : row.change };
};

/** Whether time has overtaken what was worked out for a member. So has a clock that was ahead, and is set back. */
export const isOutdated = ({ pricedAt, holdsUntil }, now) =>
    now < pricedAt || (holdsUntil !== null && holdsUntil <= now);

/**
 * Works out again what these subscriptions' rows mean, and what their members pay. `readAt` is given
 * when the members have just been read. Answers with the ids of rows that turned out to be plan changes.
 */
export const reviewSubscriptions = async (transaction, subscriptionIds, readAt) => {
    const planChangeIds = [];
    for (const ids of batchesOf([...new Set(subscriptionIds)])) {
        const rowsById = new Map(ids.map(id => [id, []]));
        for (const sale of await transaction.whereIn("sales", "subscriptionId", ids)) {
            rowsById.get(sale.subscriptionId).push(sale);
        }
        planChangeIds.push(...(await markPlanChanges(transaction, rowsById.values())));

        const members = await transaction.whereIn("subscribers", "id", ids);
        const productIds = [...new Set(members.map(({ productId }) => productId))];
        const products = await transaction.byId("products", productIds);
        const priceLists = new Map(productIds.map(id => [id, new PriceList(products.get(id))]));
        await transaction.put(
            "subscribers",
            members.map(member =>
                repriced(
                    transaction,
                    member,
                    rowsById.get(member.id),
                    priceLists.get(member.productId),
                    readAt,
                ),
            ),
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
