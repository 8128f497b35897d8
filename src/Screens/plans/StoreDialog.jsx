import { useEffect } from "react";
import { useStore } from "zustand";
import Button from "../../Components/Button.jsx";
import Dialog from "../../Components/Dialog.jsx";
import { checkout } from "../../Device/billing.js";
import { PLANS } from "../../Revenue/plans.js";
import { TRIAL_DAYS } from "../../Revenue/receipts.js";
import { priceOf } from "./price.js";

/** The local store's confirm step, where a real store would show its own sheet. */
const StoreDialog = () => {
    const { product, answer } = useStore(checkout);
    useEffect(() => () => checkout.getState().answer?.("cancel"), []);
    if (!product) return null;
    const terms = product.isSubscription
        ? `Free for ${TRIAL_DAYS} days, then ${priceOf(product)}.`
        : `${priceOf(product)}.`;
    return (
        <Dialog
            title={PLANS[product.planId].name}
            message={`${terms} This is a test store on your device: nothing is charged.`}
            onDismiss={() => answer("cancel")}
        >
            <Button
                testID="store-confirm"
                label={product.isSubscription ? "Start free trial" : "Buy"}
                onPress={() => answer("confirm")}
            />
            <Button
                testID="store-fail"
                label="Simulate a failure"
                tone="amber"
                onPress={() => answer("fail")}
            />
            <Button
                testID="store-cancel"
                label="Cancel"
                tone="grey"
                onPress={() => answer("cancel")}
            />
        </Dialog>
    );
};

export default StoreDialog;
