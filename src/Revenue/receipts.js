import dayjs from "dayjs";
import { activePlanOf, NO_ENTITLEMENT, PLANS } from "./plans.js";

export const TRIAL_DAYS = 3;
const TRIAL_MS = TRIAL_DAYS * 86_400_000;

/** The end of the trial, or of the paid month, in which `time` falls. */
const periodEndAfter = (trialEnd, time) => {
    let months = 0;
    while (dayjs(trialEnd).add(months, "month").valueOf() <= time) months++;
    return dayjs(trialEnd).add(months, "month").valueOf();
};

const trialEndOf = ({ purchasedAt, hasTrial = true }) => purchasedAt + (hasTrial ? TRIAL_MS : 0);

/**
 * What a receipt of the local store grants at `now`. A subscription renews until it is cancelled.
 * `paidFor` is a larger plan than the receipt's, which lasts `until` the time that was paid for it ends.
 */
export const entitlementOf = (receipt, now) => {
    if (!receipt) return NO_ENTITLEMENT;
    const { planId, cancelledAt, paidFor } = receipt;
    if (planId === "lifetime") {
        return { plan: planId, status: "active", expiresAt: null, willRenew: false };
    }
    const trialEnd = trialEndOf(receipt);
    const end = periodEndAfter(trialEnd, cancelledAt ?? now);
    const running = now < trialEnd ? "trial" : "active";
    return {
        plan: now < paidFor?.until ? paidFor.planId : planId,
        nextPlan: planId,
        status: now < end ? running : "expired",
        expiresAt: new Date(end).toISOString(),
        willRenew: !cancelledAt,
    };
};

const lastChangeOf = ({ changedAt, cancelledAt, purchasedAt }) =>
    changedAt ?? cancelledAt ?? purchasedAt ?? 0;

/** Each change is dated after the one before, even by a clock that is behind. */
const withChange = (held, change, now) => ({
    ...held,
    ...change,
    changedAt: Math.max(now, lastChangeOf(held) + 1),
});

export const receiptCancelled = (held, now) => withChange(held, { cancelledAt: now }, now);

/** The receipt after `planId` is bought. Only the first purchase has a trial, and none cuts paid time short. */
export const receiptAfter = (held, planId, now) => {
    if (held?.planId === "lifetime") return held;
    const { plan, status, expiresAt } = entitlementOf(held, now);
    if (planId === "lifetime" || status === "none" || status === "expired") {
        return { planId, purchasedAt: now, cancelledAt: null, hasTrial: !held };
    }
    const isSmaller = PLANS[planId].limitCents < PLANS[plan].limitCents;
    const paidFor =
        isSmaller && status === "active" ? { planId: plan, until: Date.parse(expiresAt) } : null;
    return withChange(held, { planId, cancelledAt: null, paidFor }, now);
};

/**
 * Of two purchases, the one that grants the larger plan at `now`, or else the newer. Of two copies of one
 * purchase, the one changed last, so that an old copy never undoes a cancellation. `held` wins a tie.
 */
export const betterReceiptOf = (held, other, now) => {
    if (!held || !other) return held ?? other;
    const rankOf = receipt => Object.keys(PLANS).indexOf(activePlanOf(entitlementOf(receipt, now)));
    const gain = held.purchasedAt === other.purchasedAt ? 0 : rankOf(other) - rankOf(held);
    return (gain || lastChangeOf(other) - lastChangeOf(held)) > 0 ? other : held;
};
