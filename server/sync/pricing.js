import { MONTHS_BY_RECURRENCE } from "../../src/Revenue/mrr.js";
import { addDays, daysBetween, startOf, utcDayOf } from "../days.js";
import { FIRST_DAY, SALES_PER_PAGE } from "../gumroad/sales.js";
import { forEachAtOnce } from "../jobs.js";
import { memberships } from "../ledger/catalog.js";
import { cutRange, RANGES_AT_ONCE } from "./ranges.js";

// A member's price is in their newest charges, which for a yearly plan lie far back in history.

const DAYS_PER_MONTH = 30.5;
const LONGEST_STEP_MONTHS = 12;
const MEMBERSHIPS_AT_ONCE = 2;

const monthsOf = member => MONTHS_BY_RECURRENCE[member.recurrence];

/** The members whose price may lie before the day `readFrom`, each with the ids of their unread charges. */
const unpricedAmong = async (ledger, members, readFrom) => {
    const charges = await ledger.whereIn(
        "sales",
        "subscriptionId",
        members.map(({ id }) => id),
    );
    const held = new Set(charges.map(({ id }) => id));
    // An upgrade is charged less than the plan's price, so it does not price a member by itself.
    const priced = new Set(
        charges
            .filter(charge => charge.kind === "sale" && !charge.isUpgrade)
            .filter(charge => charge.createdAt >= startOf(readFrom))
            .map(charge => charge.subscriptionId),
    );
    return members
        .filter(({ id }) => !priced.has(id))
        .map(member => ({
            ...member,
            unreadIds: JSON.parse(member.chargeIds).filter(id => !held.has(id)),
        }))
        .filter(({ unreadIds }) => unreadIds.length > 0);
};

/** Steps back through one membership's sales, until reading the rest by id takes fewer requests. */
const priceMembership = async ({ ledger, reader }, send, productId, spend) => {
    let before = utcDayOf(ledger.seller.completeFrom);
    let unpriced = await ledger.from("subscribers").where({ productId }).whereNotNull("chargeIds");
    const chargesPerDay = unpriced.reduce(
        (sum, member) => sum + 1 / (monthsOf(member) * DAYS_PER_MONTH),
        0,
    );
    for (;;) {
        unpriced = await unpricedAmong(ledger, unpriced, before);
        const ids = unpriced.flatMap(({ unreadIds }) => unreadIds);
        const longest = unpriced.reduce((most, member) => Math.max(most, monthsOf(member)), 1);
        const after = addDays(
            before,
            -Math.ceil(Math.min(longest, LONGEST_STEP_MONTHS) * DAYS_PER_MONTH),
        );
        const ranges = cutRange({ after, before }, () => chargesPerDay);
        const pages = ranges.length + (daysBetween(after, before) * chargesPerDay) / SALES_PER_PAGE;
        if (!spend(Math.min(ids.length, pages))) return;
        if (ids.length <= pages || before <= FIRST_DAY) {
            return forEachAtOnce(ids, RANGES_AT_ONCE, id => reader.readById(send, id));
        }
        await forEachAtOnce(ranges, RANGES_AT_ONCE, range =>
            reader.read(send, { ...range, productId }),
        );
        before = after;
    }
};

/**
 * Reads ahead of the import the charges that price the members. It gives up, and resolves with false,
 * where that would cost half as much as the `unreadCount` sales that the import has left.
 */
export const priceMembers = async (parts, send, unreadCount) => {
    let requestsLeft = unreadCount / SALES_PER_PAGE / 2;
    const spend = requests => (requestsLeft -= requests) >= 0;
    const productIds = await memberships(parts.ledger).pluck("id");
    await forEachAtOnce(productIds, MEMBERSHIPS_AT_ONCE, id =>
        priceMembership(parts, send, id, spend),
    );
    return requestsLeft >= 0;
};
