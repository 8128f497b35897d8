import { create } from "zustand";
import { fetchReceipt, saveReceipt } from "../Api/receipt.js";
import { Billing } from "../Device/billing.js";
import { planLabelOf } from "../Revenue/plans.js";
import { haptic } from "./settings.js";
import { reportingFailure, showToast } from "./toasts.js";

export const useEntitlement = create(() => ({ entitlement: null }));

export const watchEntitlement = () =>
    Billing.onEntitlementChange(entitlement => useEntitlement.setState({ entitlement }));

/** Lets Billing keep this seller's receipt on the backend. Returns the function that stops that. */
export const connectBilling = (sellerId, request) =>
    Billing.identify({
        sellerId,
        fetchCopy: () => fetchReceipt(request),
        saveCopy: receipt => saveReceipt(request, receipt),
    });

/** Resolves with the entitlement if the plan was bought. */
export const buyPlan = reportingFailure(
    "The purchase failed. Nothing was charged.",
    async planId => {
        const entitlement = await Billing.purchase(planId);
        if (entitlement) haptic("success");
        return entitlement;
    },
);

export const restorePurchases = reportingFailure("Couldn't restore purchases.", async () => {
    const entitlement = await Billing.restore();
    if (!entitlement) showToast("No purchases to restore.");
    else if (entitlement.status === "expired") {
        showToast("Your subscription has ended, so there is nothing to restore.");
    } else showToast(`Restored ${planLabelOf(entitlement)}.`);
});

export const cancelSubscription = reportingFailure(
    "Couldn't cancel. Try again.",
    Billing.cancelSubscription,
);
