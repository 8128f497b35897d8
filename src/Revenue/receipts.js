import dayjs from "dayjs";
import { NO_ENTITLEMENT } from "./plans.js";

export const TRIAL_DAYS = 3;
const TRIAL_MS = TRIAL_DAYS * 86_400_000;

/** The end of the trial, or of the paid month, in which `time` falls. */
const periodEndAfter = (trialEnd, time) => {
    let months = 0;
    while (dayjs(trialEnd).add(months, "month").valueOf() <= time) months++;
    return dayjs(trialEnd).add(months, "month").valueOf();
};

/** What a receipt of the local store grants at `now`. A subscription renews until it is cancelled. */
export const entitlementOf = (receipt, now) => {
    if (!receipt) return NO_ENTITLEMENT;
    const { planId: plan, purchasedAt, cancelledAt } = receipt;
    if (plan === "lifetime") return { plan, status: "active", expiresAt: null, willRenew: false };
    const trialEnd = purchasedAt + TRIAL_MS;
    const end = periodEndAfter(trialEnd, cancelledAt ?? now);
    const running = now < trialEnd ? "trial" : "active";
    return {
        plan,
        status: now < end ? running : "expired",
        expiresAt: new Date(end).toISOString(),
        willRenew: !cancelledAt,
    };
};
