import { useQuery } from "@tanstack/react-query";
import Headline from "../../Components/Headline.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import { useMtr } from "../../Components/useMtr.js";
import { Billing } from "../../Device/billing.js";
import { buyPlan, useEntitlement } from "../../stores/entitlement.js";
import PlanCard from "./PlanCard.jsx";
import StoreDialog from "./StoreDialog.jsx";
import Subscription from "./Subscription.jsx";

const PlansScreen = ({ navigation }) => {
    const { data: products = [] } = useQuery({
        queryKey: ["store products"],
        queryFn: Billing.getProducts,
    });
    const entitlement = useEntitlement(state => state.entitlement);
    const { plan, mtrCents, mtrText, usageText } = useMtr();
    const buy = async planId => (await buyPlan(planId)) && navigation.goBack();
    return (
        <Screen title="Plans" onBack={() => navigation.goBack()}>
            <Page>
                <Headline
                    testID="mtr"
                    title={usageText}
                    caption={`Monthly tracked revenue (MTR) is your sales in the past 30 days: ${mtrText}`}
                />
                {plan !== "free" && entitlement.expiresAt && (
                    <Subscription entitlement={entitlement} />
                )}
                {products.map(product => (
                    <PlanCard
                        key={product.planId}
                        product={product}
                        mtrCents={mtrCents}
                        isCurrent={product.planId === plan}
                        disabled={
                            plan === "lifetime" ||
                            (product.planId === entitlement.nextPlan && entitlement.willRenew)
                        }
                        onPress={() => buy(product.planId)}
                    />
                ))}
            </Page>
            <StoreDialog />
        </Screen>
    );
};

export default PlansScreen;
