import { MONTHS_BY_RECURRENCE } from "../../src/Revenue/mrr.js";
import { HOUR_SECONDS } from "../days.js";
import {
    endOfPeriod,
    GRACE_SECONDS,
    isJustAfterPeriod,
    LATEST_RENEWAL_SECONDS,
} from "./periods.js";
import { afterDiscount } from "./priceList.js";

// Gumroad says only which recurrence a member has now. It changes before the charge for it is listed,
// and with no charge at all on a move to a free tier. A `plan` here is a charge with its full `amount`.

const ALL = Object.keys(MONTHS_BY_RECURRENCE);
const USUAL_PERCENTS_OFF = [5, 10, 15, 20, 25, 30, 40, 50];

const unique = lists => [...new Set(lists.flat())];

/** The recurrences that the tier's prices show, and the time since a charge for the same plan. */
export const recurrencesShownBy = ({ charge, amount }, previous, prices) =>
    ALL.filter(
        recurrence =>
            prices.isSame(charge, amount, prices.pricesFor(charge)[recurrence] * charge.quantity) ||
            (previous &&
                !charge.isUpgrade &&
                prices.isSame(charge, amount, previous.amount) &&
                isJustAfterPeriod(previous.charge, recurrence, charge.createdAt, GRACE_SECONDS)),
    );

const nearestInPrice = ({ charge, amount }, prices) =>
    Object.entries(prices.pricesFor(charge))
        .filter(([, price]) => price > 0)
        .map(([recurrence, price]) => ({
            recurrence,
            distance: Math.abs(Math.log(amount / charge.quantity / price)),
        }))
        .sort((a, b) => a.distance - b.distance)
        .slice(0, 1)
        .map(({ recurrence }) => recurrence);

/** The recurrences whose list price comes to the plan's with a usual discount code. */
const discountedTo = ({ charge, amount }, prices) =>
    Object.entries(prices.pricesFor(charge))
        .filter(([, price]) =>
            USUAL_PERCENTS_OFF.some(percent =>
                prices.isSame(charge, amount, afterDiscount(price, percent) * charge.quantity),
            ),
        )
        .map(([recurrence]) => recurrence);

/** What `plan` can have been for, when the member was seen to have `recurrence` at the time `at`. */
const givenSighting = (plan, shown, prices, { recurrence, at }) => {
    const { charge } = plan;
    if (at - charge.createdAt < HOUR_SECONDS || shown.includes(recurrence)) return [recurrence];
    const seemsLapsed = at > endOfPeriod(charge.createdAt, recurrence) + GRACE_SECONDS;
    const window = seemsLapsed ? GRACE_SECONDS : LATEST_RENEWAL_SECONDS;
    const beingRenewed = unique([shown, prices.recurrences]).filter(other =>
        isJustAfterPeriod(charge, other, at, window),
    );
    // Members who name their own price are often nearest to a longer recurrence's, which shows nothing.
    const hinted = nearestInPrice(plan, prices).filter(
        other => MONTHS_BY_RECURRENCE[other] < MONTHS_BY_RECURRENCE[recurrence],
    );
    const leftForFree = prices.hasFreeTier
        ? [...shown, ...hinted, ...discountedTo(plan, prices)]
        : [];
    const rivals = unique([beingRenewed, leftForFree]);
    const backed = rivals.filter(other => shown.includes(other));
    // Only a member on a free tier stays alive after their paid time has run out.
    const isRuledOut = seemsLapsed && backed.length > 0 && !prices.hasFreeTier;
    return isRuledOut ? backed : unique([backed, recurrence, rivals]);
};

/**
 * The recurrences that `plan` can have been for, the likeliest first. `sightings` say which one the
 * member had at times before their next charge, and `present` which they have now.
 */
export const recurrencesOf = (plan, { shown, sightings, present, prices }) => {
    const [surest] = sightings
        .map(sighting => givenSighting(plan, shown, prices, sighting))
        .sort((a, b) => a.length - b.length);
    return surest ?? unique([shown, present, prices.recurrences]);
};
