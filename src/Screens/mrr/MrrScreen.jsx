import EmptyState from "../../Components/EmptyState.jsx";
import Gated from "../../Components/Gated.jsx";
import Label from "../../Components/Label.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { formatMoment } from "../../Config/dates.js";
import { useFigures } from "../../stores/records.js";
import MrrAsides from "./MrrAsides.jsx";
import MrrGroups from "./MrrGroups.jsx";
import MrrMovement from "./MrrMovement.jsx";
import MrrSummary from "./MrrSummary.jsx";

const Breakdown = () => {
    const mrr = useFigures(figures => figures.mrr);
    if (!mrr || mrr.certainty === "unknown") return <EmptyState title="Reading your members…" />;
    return (
        <Page>
            <MrrSummary mrr={mrr} />
            {mrr.change && <MrrMovement mrr={mrr} />}
            <SectionTitle>By recurrence</SectionTitle>
            <MrrGroups mrr={mrr} />
            <MrrAsides mrr={mrr} />
            <Label testID="members-read" variant="caption" tone="muted">
                {mrr.readAt && `Members last read ${formatMoment(mrr.readAt)}. `}
                Amounts are per month: each member counts at their own price, spread over the months
                that it pays for. A cheaper plan counts from the next renewal.
            </Label>
        </Page>
    );
};

const MrrScreen = ({ navigation }) => (
    <Screen title="MRR" onBack={() => navigation.goBack()} isSynced>
        <Gated>
            <Breakdown />
        </Gated>
    </Screen>
);

export default MrrScreen;
