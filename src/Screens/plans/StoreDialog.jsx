import { useEffect } from "react";
import { useStore } from "zustand";
import Button from "../../Components/Button.jsx";
import Dialog from "../../Components/Dialog.jsx";
import { useMtr } from "../../Components/useMtr.js";
import { formatMoney } from "../../Config/money.js";
import { checkout } from "../../Device/billing.js";
import { isOverLimit, PLANS } from "../../Revenue/plans.js";
import { describePurchase } from "./wording.js";

/** The local store's confirm step, where a real store would show its own sheet. */
const StoreDialog = () => {
    const { offer, answer } = useStore(checkout);
    useEffect(() => () => checkout.getState().answer?.("cancel"), []);
    const { mtrCents, mtrText } = useMtr();
    if (!offer) return null;
    const { product } = offer;
    const { name, limitCents } = PLANS[product.planId];
    const isTooSmall = isOverLimit(product.planId, mtrCents);
    const message = [
        isTooSmall &&
            `${name} is too small for you: your monthly tracked revenue is ${mtrText}, and it hides your figures from ${formatMoney(limitCents)}.`,
        describePurchase(offer),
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
