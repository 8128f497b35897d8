import { useState } from "react";
import Button from "../../Components/Button.jsx";
import Card from "../../Components/Card.jsx";
import Dialog from "../../Components/Dialog.jsx";
import Label from "../../Components/Label.jsx";
import { formatDate } from "../../Config/dates.js";
import { planLabelOf, PLANS } from "../../Revenue/plans.js";
import { cancelSubscription } from "../../stores/entitlement.js";

const Subscription = ({ entitlement }) => {
    const [isConfirming, setIsConfirming] = useState(false);
    const { plan, nextPlan, status, expiresAt, willRenew } = entitlement;
    const date = formatDate(expiresAt);
    const renewal =
        status === "trial"
            ? `Your trial turns into a subscription on ${date}.`
            : `Renews on ${date}${nextPlan === plan ? "" : `, as ${PLANS[nextPlan].name}`}.`;
    const ending = `You keep the plan until ${date}, then return to Free with no ${status === "trial" ? "" : "further "}charge.`;
    const dismiss = () => setIsConfirming(false);
    return (
        <Card>
            <Label variant="strong">{planLabelOf(entitlement)}</Label>
            <Label variant="small" tone="muted">
                {willRenew ? renewal : `Cancelled. ${ending}`}
            </Label>
            {willRenew && (
                <Button
                    testID="cancel-subscription"
                    label="Cancel subscription"
                    tone="red"
                    onPress={() => setIsConfirming(true)}
                />
            )}
            {isConfirming && (
                <Dialog title="Cancel your subscription?" message={ending} onDismiss={dismiss}>
                    <Button
                        testID="cancel-subscription-confirm"
                        label="Cancel subscription"
                        tone="red"
                        onPress={() => cancelSubscription().then(dismiss)}
                    />
                    <Button label="Keep it" tone="grey" onPress={dismiss} />
                </Dialog>
            )}
        </Card>
    );
};

export default Subscription;
