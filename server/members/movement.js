import { monthlyCentsOf, MOVEMENT_DAYS } from "../../common/mrr.js";
import { DAY_SECONDS } from "../days.js";
import { planOf } from "./plan.js";
import { dueAtOf, priceOnPlan } from "./price.js";

// What a member used to count for is worked out from their charges each time, and never remembered.
// So whatever corrects their price corrects their past too, and is no movement.

const WINDOW_SECONDS = MOVEMENT_DAYS * DAY_SECONDS;
const NOT_COUNTED = { standing: "left", isEstimate: false, holdsUntil: null };

const countedCentsOf = ({ standing, priceCents, recurrence }) =>
    standing === "paying" || standing === "trial" ? monthlyCentsOf(priceCents, recurrence) : 0;

/** The seconds of a pause, from its first up to the first that is past it. */
const spanOf = ({ earliest, latest, endedBy }, rows, dueAt, trackedSince) => {
    // Between two reads, a member is likeliest to stop as they fall due, and to return with a charge.
    const stoppedAt = Math.min(latest, Math.max(earliest, dueAt ?? latest));
    const charge = rows.find(
        ({ kind, createdAt }) =>
            kind !== "trial" && createdAt > latest && createdAt >= trackedSince,
    );
    const returnedAt = endedBy ? Math.min(endedBy, charge?.createdAt ?? endedBy) : Infinity;
    return { from: stoppedAt + 1, until: returnedAt + 1 };
};

/** A member's price at any time up to `now`, and the `times` of their charges and pauses, oldest first. */
const pastOf = (member, rows, prices, { now, trackedSince }) => {
    const planAt = at => planOf(member, rows, prices, { now, at });
    const spans = member.pauses.map(pause => {
        const plan = planAt(pause.latest);
        return spanOf(pause, rows, plan && dueAtOf(member, plan), trackedSince);
    });
    const priceAt = at => {
        const plan = spans.some(({ from, until }) => from <= at && at < until) ? null : planAt(at);
        return plan ? priceOnPlan({ ...member, state: "alive" }, plan, prices, at) : NOT_COUNTED;
    };
    const times = [...rows.map(row => row.createdAt), ...spans.flatMap(Object.values)];
    return { priceAt, times: times.filter(Number.isFinite).sort((a, b) => a - b) };
};

/**
 * How a member whose `price` is as of `now` has moved MRR in the 30 days before, or since `trackedSince`.
 * The `movement` is null, or the `fromCents` that they counted for, when they joined or changed, and whether it
 * `isEstimate`. As those days move on, the answer `holdsUntil` that time, or for good if that is null.
 */
export const movementOf = (member, rows, prices, { price, now, trackedSince }) => {
    const start = Math.min(now, Math.max(trackedSince, now - WINDOW_SECONDS));
    const { priceAt, times } = pastOf(member, rows, prices, { now, trackedSince });
    const timesSince = times.filter(at => at > start);
    const before = priceAt(start);
    const nextTime = Math.min(before.holdsUntil ?? Infinity, timesSince[0] ?? Infinity);
    const holdsUntil = nextTime === Infinity ? null : nextTime + WINDOW_SECONDS;

    const [fromCents, toCents] = [before, price].map(countedCentsOf);
    if (fromCents === toCents) return { movement: null, holdsUntil };
    const isAsNow = at => countedCentsOf(priceAt(at)) === toCents;
    const changedAt = timesSince.findLast(time => isAsNow(time) && !isAsNow(time - 1)) ?? null;
    const at = fromCents === 0 && member.joinedAt >= start ? member.joinedAt : changedAt;
    const isNowInDoubt = member.state === "alive" ? price.isEstimate : member.state === "unknown";
    return {
        movement: { fromCents, at, isEstimate: before.isEstimate || isNowInDoubt },
        holdsUntil,
    };
};
