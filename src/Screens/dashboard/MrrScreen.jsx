import Card from "../../Components/Card.jsx";
import EmptyState from "../../Components/EmptyState.jsx";
import Field from "../../Components/Field.jsx";
import Gated from "../../Components/Gated.jsx";
import Headline from "../../Components/Headline.jsx";
import Label from "../../Components/Label.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatFigure, formatMoney } from "../../Config/money.js";
import { formatCount, recurrenceName } from "../../Config/wording.js";
import { mrrGroupsOf } from "../../Revenue/mrr.js";
import { useFigures } from "../../stores/records.js";

const Breakdown = () => {
    const mrr = useFigures(figures => figures.mrr);
    if (!mrr || mrr.certainty === "unknown") return <EmptyState title="Reading your members…" />;
    return (
        <Page>
            <Headline
                testID="mrr-total"
                title={formatFigure(mrr)}
                caption="Monthly recurring revenue"
            >
                {mrr.doubt && (
                    <Tag
                        label="Estimate: Gumroad gave no amount for some subscribers"
                        tone="amber"
                    />
                )}
            </Headline>
            <Card isGroup>
                {mrrGroupsOf(mrr).map(({ recurrence, count, mrrCents }) => (
                    <Field
                        key={recurrence}
                        name={recurrenceName(recurrence)}
                        caption={formatCount(count, "active subscriber")}
                        value={formatMoney(mrrCents)}
                    />
                ))}
            </Card>
            <Label variant="caption" tone="muted">
                Each active subscriber counts at their latest charge, spread over the months that it
                pays for. Free trials count. Cancellations and failed payments do not.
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
