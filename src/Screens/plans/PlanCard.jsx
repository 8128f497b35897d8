import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatMoney } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { isOverLimit, PLANS } from "../../Revenue/plans.js";
import { TRIAL_DAYS } from "../../Revenue/receipts.js";
import { formatPlanPrice } from "./wording.js";

const PlanCard = ({ product, mtrCents, isCurrent, ...props }) => {
    const { planId, isSubscription, hasTrial } = product;
    const { name, limitCents } = PLANS[planId];
    return (
        <Card testID={`plan-${planId}`} {...props}>
            <View style={[styles.line, styles.spread]}>
                <Label variant="heading">{name}</Label>
                <Label variant="amount" tone="blue">
                    {formatPlanPrice(product)}
                </Label>
            </View>
            <Label variant="small" tone="muted">
                {limitCents === Infinity
                    ? "No limit on monthly tracked revenue"
                    : `Monthly tracked revenue below ${formatMoney(limitCents)}`}
            </Label>
            <View style={styles.line}>
                {isCurrent && <Tag label="Current plan" tone="blue" />}
                {hasTrial && <Tag label={`${TRIAL_DAYS}-day free trial`} tone="green" />}
                {!isSubscription && <Tag label="One-time purchase" tone="green" />}
                {isOverLimit(planId, mtrCents) && (
                    <Tag label="Too small for your revenue" tone="amber" />
                )}
            </View>
        </Card>
    );
};

export default PlanCard;

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
    spread: { justifyContent: "space-between" },
});
