import { MONTHS_BY_RECURRENCE } from "../../common/mrr.js";
import { HOUR_SECONDS } from "../days.js";
import {
    endOfPeriod,
    GRACE_SECONDS,
    isJustAfterPeriod,
    LATEST_RENEWAL_SECONDS,
} from "./periods.js";
import { afterDiscount } from "./priceList.js";

// But for their first row, Gumroad says only which recurrence a member has now. That changes before the
// charge for it is listed, and with no charge at all on a move to a free tier.

const ALL = Object.keys(MONTHS_BY_RECURRENCE);
const USUAL_PERCENTS_OFF = [5, 10, 15, 20, 25, 30, 40, 50];

const unique = lists => [...new Set(lists.flat())];

/**
 * The recurrence of one of a member's `rows`, if Gumroad has stated it. Their first row states its own. If
 * they began with a trial, each later plan opens with an uncharged row, which does so until the next.
 */
export const statedRecurrenceOf = (row, rows) => {
    const planRows = rows.filter(({ kind }) => kind === "trial");
    const opening = planRows.findLast(({ createdAt }) => createdAt <= row.createdAt) ?? row;
    if (opening === rows[0] && !opening.isRecurringCharge) return opening.seenRecurrence;
    const next = planRows.find(({ createdAt }) => createdAt > row.createdAt);
    const isSeenInTime = !next || opening.seenAt < next.createdAt;
    return opening.kind === "trial" && isSeenInTime ? opening.seenRecurrence : null;
};

/**
 * If `charge` renewed the `previous` one on time and unchanged, the time between them is the recurrence of
 * both. A late one proves nothing, as a member who has left can come back on any day.
 */
export const recurrenceBetween = (previous, { kind, isUpgrade, tier, quantity, createdAt }) =>
    kind === "trial" || isUpgrade || tier !== previous.tier || quantity !== previous.quantity
        ? undefined
        : ALL.find(one => isJustAfterPeriod(previous, one, createdAt, HOUR_SECONDS));

/** The recurrences whose list price is the plan's. */
export const recurrencesShownBy = ({ charge, amount }, prices) =>
    ALL.filter(recurrence =>
        prices.isSame(charge, amount, prices.pricesFor(charge)[recurrence] * charge.quantity),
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
