/** From the smallest to the largest. */
export const PLANS = {
    free: { name: "Free", limitCents: 15_000 },
    launch: { name: "Launch", limitCents: 100_000 },
    growth: { name: "Growth", limitCents: 500_000 },
    indie: { name: "Indie", limitCents: Infinity },
    lifetime: { name: "Lifetime", limitCents: Infinity },
};

export const NO_ENTITLEMENT = { plan: "free", status: "none", expiresAt: null, willRenew: false };

export const activePlanOf = ({ plan, status }) =>
    status === "trial" || status === "active" ? plan : "free";

export const planLabelOf = entitlement =>
    PLANS[activePlanOf(entitlement)].name + (entitlement.status === "trial" ? " (trial)" : "");

export const isOverLimit = (plan, mtrCents) => mtrCents >= PLANS[plan].limitCents;

const NEAR_LIMIT_SHARE = 0.9;

export const isNearLimit = (plan, mtrCents) =>
    mtrCents >= NEAR_LIMIT_SHARE * PLANS[plan].limitCents;

/**
 * Whether figures may be shown: "open", "overLimit", or "unknown" while the last 30 days could still
 * turn out either way. Holding them back until then keeps them from flashing up and vanishing.
 */
export const accessOf = (plan, { leastCents, mostCents }) => {
    if (isOverLimit(plan, leastCents)) return "overLimit";
    return PLANS[plan].limitCents === Infinity || !isOverLimit(plan, mostCents)
        ? "open"
        : "unknown";
};
