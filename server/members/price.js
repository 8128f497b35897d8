import { endOfPeriod, GRACE_SECONDS, LATEST_RENEWAL_SECONDS } from "./periods.js";
import { oldestFirst, planOf } from "./plan.js";

/** How a member who is alive stands at `now`, if their next charge is due at `dueAt`. */
const standingOf = ({ trialEndsAt }, dueAt, prices, now) => {
    if (now < trialEndsAt) return { standing: "trial", isSure: true, holdsUntil: trialEndsAt };
    if (now <= dueAt) return { standing: "paying", isSure: true, holdsUntil: dueAt };
    if (now > dueAt + GRACE_SECONDS) {
        return { standing: "notCharged", isSure: true, holdsUntil: null };
    }
    // A renewal in progress looks the same as a move to a free tier.
    const isSure = !prices.hasFreeTier && now <= dueAt + LATEST_RENEWAL_SECONDS;
    return { standing: "paying", isSure, holdsUntil: now };
};

export const dueAtOf = ({ trialEndsAt }, { charge, recurrences }, recurrence = recurrences[0]) =>
    charge.kind === "trial"
        ? (trialEndsAt ?? endOfPeriod(charge.createdAt, "monthly"))
        : endOfPeriod(charge.createdAt, recurrence);

/**
 * What a member on `plan` pays at `now`: `priceCents` for each `recurrence`, their `standing`, and whether
 * that `isEstimate`. Unless more is read, the answer `holdsUntil` that time, or for good if that is null.
 */
export const priceOnPlan = (member, plan, prices, now) => {
    const { priceCents, recurrences, isSure } = plan;
    const isAlive = member.state === "alive";
    const [likeliest, ...rivals] = recurrences.map(recurrence => {
        if (!isAlive) return { standing: member.state, isSure: true, holdsUntil: null };
        if (priceCents === 0) return { standing: "notCharged", isSure: true, holdsUntil: null };
        return standingOf(member, dueAtOf(member, plan, recurrence), prices, now);
    });
    const isFreeAnyway = [likeliest, ...rivals].every(({ standing }) => standing === "notCharged");
    const isEstimate = !isFreeAnyway && !(isSure && likeliest.isSure && rivals.length === 0);
    return {
        priceCents,
        recurrence: recurrences[0],
        standing: likeliest.standing,
        isEstimate,
        holdsUntil: isEstimate && isAlive ? now : likeliest.holdsUntil,
    };
};

/** The same for the member's newest plan, from the `rows` that the ledger holds of their subscription. */
export const memberPriceOf = (member, rows, prices, now) => {
    const plan = planOf(member, rows.toSorted(oldestFirst), prices, { now });
    if (!plan) {
        const standing = member.state === "alive" ? "paying" : member.state;
        const { recurrence } = member;
        return { priceCents: null, recurrence, standing, isEstimate: true, holdsUntil: null };
    }
    // More seats than were charged for mean an upgrade whose charge is not listed yet.
    const isSure = plan.isSure && !(member.quantity > plan.charge.quantity);
    return priceOnPlan(member, { ...plan, isSure }, prices, now);
};
