import { useEffect } from "react";
import { useStore } from "zustand";
import Button from "../../Components/Button.jsx";
import Dialog from "../../Components/Dialog.jsx";
import { useMtr } from "../../Components/useMtr.js";
import { formatMoney } from "../../Config/money.js";
import { checkout } from "../../Device/billing.js";
import { isOverLimit, PLANS } from "../../Revenue/plans.js";
import { TRIAL_DAYS } from "../../Revenue/receipts.js";
import { priceOf } from "./price.js";

/** The local store's confirm step, where a real store would show its own sheet. */
const StoreDialog = () => {
    const { product, answer } = useStore(checkout);
    useEffect(() => () => checkout.getState().answer?.("cancel"), []);
    const { mtrCents, mtrText } = useMtr();
    if (!product) return null;
    const { name, limitCents } = PLANS[product.planId];
    const isTooSmall = isOverLimit(product.planId, mtrCents);
    const message = [
        isTooSmall &&
            `${name} is too small for you: your monthly tracked revenue is ${mtrText}, and it hides your figures from ${formatMoney(limitCents)}.`,
        product.hasTrial
            ? `Free for ${TRIAL_DAYS} days, then ${priceOf(product)}.`
            : `${priceOf(product)}.`,
        product.isSubscription &&
            !product.hasTrial &&
            "There is no second trial. You keep any time that you have paid for.",
        "This is a test store on your device: nothing is charged.",
    ];
    const action = product.hasTrial ? "Start free trial" : "Buy";
    return (
        <Dialog
            title={name}
            message={message.filter(Boolean).join("\n\n")}
            onDismiss={() => answer("cancel")}
        >
            <Button
                testID="store-confirm"
                label={isTooSmall ? `${action} anyway` : action}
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
