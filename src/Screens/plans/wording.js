import { formatDate } from "../../Config/dates.js";
import { formatMoney } from "../../Config/money.js";
import { activePlanOf, PLANS } from "../../Revenue/plans.js";
import { TRIAL_DAYS } from "../../Revenue/receipts.js";

export const formatPlanPrice = ({ priceCents, isSubscription }) =>
    `${formatMoney(priceCents)} ${isSubscription ? "a month" : "once"}`;

/** What buying `product` does, and when, given the entitlements `before` and `after` it. */
export const describePurchase = ({ product, before, after }) => {
    const { name } = PLANS[product.planId];
    const price = formatPlanPrice(product);
    const held = activePlanOf(before);
    const heldName = PLANS[held].name;
    if (held === "lifetime") return "You already own Lifetime, so this only restores it.";
    if (!product.isSubscription) {
        const start = `${name} starts now, for ${price}.`;
        const running = before.status === "trial" ? "trial" : "subscription";
        return held === "free"
            ? start
            : `${start} Your ${heldName} ${running} ends now, and will not renew.`;
    }
    const date = formatDate(after.expiresAt);
    if (product.hasTrial) return `Free for ${TRIAL_DAYS} days, then ${price} from ${date}.`;
    if (held === "free") return `${name} starts now, at ${price}. There is no second trial.`;
    if (after.status === "trial") {
        return `Your trial goes on as ${name} until ${date}, then costs ${price}. There is no second trial.`;
    }
    if (after.plan !== product.planId) {
        return `You keep ${heldName} until ${date}. ${name} starts then, at ${price}.`;
    }
    return `${name} ${held === product.planId ? "goes on" : "starts now"}, and renews on ${date} at ${price}.`;
};
