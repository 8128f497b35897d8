import { hasFields, isAbsentOr, isBoolean, isOneOf } from "./shapes.js";

const LATEST_TIME = Date.UTC(2200, 0);

const isPaidPlan = isOneOf(["launch", "growth", "indie", "lifetime"]);

const isTime = value => Number.isInteger(value) && value >= 0 && value < LATEST_TIME;

const hasReceiptFields = hasFields({
    planId: isPaidPlan,
    purchasedAt: isAbsentOr(isTime),
    changedAt: isAbsentOr(isTime),
    cancelledAt: isAbsentOr(isTime),
    hasTrial: isAbsentOr(isBoolean),
    paidFor: isAbsentOr(hasFields({ planId: isPaidPlan, until: isTime })),
});

/** Whether a value is a receipt of the local store, from any release. A subscription's must say when it began. */
export const isReceipt = value =>
    hasReceiptFields(value) && (value.planId === "lifetime" || isTime(value.purchasedAt));

/** What a receipt says was bought, without its buyer or any other field. */
export const termsOf = ({ planId, purchasedAt, changedAt, cancelledAt, hasTrial, paidFor }) => ({
    planId,
    purchasedAt,
    changedAt,
    cancelledAt,
    hasTrial,
    paidFor: paidFor && { planId: paidFor.planId, until: paidFor.until },
});
