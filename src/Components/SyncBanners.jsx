import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "../Config/money.js";
import { describeProblem } from "../Config/notices.js";
import { PLANS } from "../Revenue/plans.js";
import { useAccess } from "../stores/access.js";
import { refresh, useSync } from "../stores/sync.js";
import Banner from "./Banner.jsx";
import Button from "./Button.jsx";
import { useMtr } from "./useMtr.js";

const OverLimitBanner = () => {
    const navigation = useNavigation();
    const { plan, mtrText } = useMtr();
    const { name, limitCents } = PLANS[plan];
    return (
        <Banner
            testID="banner-over-limit"
            tone="amber"
            icon="lock-outline"
            title={`Over the ${name} limit`}
            message={`Your monthly tracked revenue is ${mtrText}, and the limit is ${formatMoney(limitCents)}.`}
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
