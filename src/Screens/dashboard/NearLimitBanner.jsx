import { useNavigation } from "@react-navigation/native";
import Banner from "../../Components/Banner.jsx";
import Button from "../../Components/Button.jsx";
import { useMtr } from "../../Components/useMtr.js";
import { isNearLimit, PLANS } from "../../Revenue/plans.js";
import { useAccess } from "../../stores/access.js";

const NearLimitBanner = () => {
    const navigation = useNavigation();
    const { plan, mtrCents, usageText } = useMtr();
    if (useAccess() !== "open" || !isNearLimit(plan, mtrCents)) return null;
    return (
        <Banner
            testID="banner-near-limit"
            tone="blue"
            icon="gauge"
            title={`Near the ${PLANS[plan].name} limit`}
            message={`${usageText} in 30 days. At the limit, figures are hidden.`}
        >
            <Button label="See plans" onPress={() => navigation.navigate("Plans")} />
        </Banner>
    );
};

export default NearLimitBanner;
