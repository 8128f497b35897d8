import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "../Config/money.js";
import { describeProblem } from "../Config/notices.js";
import { activePlanOf, PLANS } from "../Revenue/plans.js";
import { useEntitlement } from "../stores/entitlement.js";
import { useAccess } from "../stores/access.js";
import { refresh, useSync } from "../stores/sync.js";
import Banner from "./Banner.jsx";
import Button from "./Button.jsx";
import { useMtr } from "./useMtr.js";

const OverLimitBanner = () => {
    const navigation = useNavigation();
    const plan = PLANS[useEntitlement(({ entitlement }) => activePlanOf(entitlement))];
    const { mtrText } = useMtr();
    return (
        <Banner
            testID="banner-over-limit"
            tone="amber"
            icon="lock-outline"
            title={`Over the ${plan.name} limit`}
            message={`Your monthly tracked revenue is ${mtrText}, and the limit is ${formatMoney(plan.limitCents)}.`}
        >
            <Button label="See plans" onPress={() => navigation.navigate("Plans")} />
        </Banner>
    );
};

/** What stands between the seller and current figures: no connection, a failing sync, or their plan. */
const SyncBanners = () => {
    const problem = useSync(state => state.problem);
    const isOffline = problem?.cause === "offline";
    const access = useAccess();
    return (
        <>
            {isOffline && (
                <Banner
                    testID="banner-offline"
                    tone="grey"
                    icon="cloud-off-outline"
                    title="Offline"
                    message="Showing what was last saved on this device."
                />
            )}
            {problem && !isOffline && (
                <Banner
                    testID="banner-sync-stopped"
                    tone="red"
                    icon="sync-alert"
                    title="Not up to date"
                    message={describeProblem(problem)}
                >
                    <Button label="Retry" onPress={refresh} />
                </Banner>
            )}
            {access === "overLimit" && <OverLimitBanner />}
        </>
    );
};

export default SyncBanners;
