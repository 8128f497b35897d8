import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { formatChange } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { mrrMovementsOf } from "../../Revenue/mrr.js";
import MrrLine from "./MrrLine.jsx";
import { periodOfChange, toneOfChange } from "./wording.js";

/** MRR's change, and the four lines that add up to it. */
const MrrMovement = ({ mrr }) => {
    const { change } = mrr;
    return (
        <>
            <View testID="mrr-change" style={styles.title}>
                <SectionTitle>Change {periodOfChange(change)}</SectionTitle>
                <Label variant="amount" tone={toneOfChange(change.cents)}>
                    {formatChange(change.cents, change.isEstimate)}
                </Label>
            </View>
            <Card testID="mrr-movement" isGroup>
                {mrrMovementsOf(mrr).map(({ name, ...group }) => (
                    <MrrLine
                        key={name}
                        line={name}
                        group={group}
                        caption={formatCount(group.count, "member")}
                        tone={toneOfChange(group.mrrCents)}
                    />
                ))}
            </Card>
        </>
    );
};

export default MrrMovement;

const styles = StyleSheet.create({
    title: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACE.md,
    },
});
