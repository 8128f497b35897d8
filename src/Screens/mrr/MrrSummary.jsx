import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import Icon from "../../Components/Icon.jsx";
import Label from "../../Components/Label.jsx";
import Tag from "../../Components/Tag.jsx";
import { useColors } from "../../Components/useColors.js";
import { formatFigure } from "../../Config/money.js";
import { DOUBTS } from "../../Config/notices.js";
import { RADIUS, SIZE, SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { countedMembersOf } from "../../Revenue/mrr.js";

const MrrSummary = ({ mrr }) => {
    const colors = useColors();
    return (
        <LinearGradient
            colors={colors.summaryGradient}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.card}
        >
            <View style={styles.line}>
                <View style={[styles.iconTile, { backgroundColor: colors.onBrandFill }]}>
                    <Icon name="autorenew" tone="onBrand" />
                </View>
                <Label variant="strong" tone="onBrand" style={styles.name}>
                    Monthly recurring revenue
                </Label>
            </View>
            <Label testID="mrr-total" variant="figure" tone="onBrand">
                {formatFigure(mrr)}
            </Label>
            <Label variant="small" tone="onBrand">
                From {formatCount(countedMembersOf(mrr), "active member")}
            </Label>
            {mrr.doubt && <Tag label={DOUBTS[mrr.doubt]} tone="amber" />}
        </LinearGradient>
    );
};

export default MrrSummary;

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.xs, alignItems: "flex-start" },
    line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, marginBottom: SPACE.sm },
    iconTile: {
        width: SIZE.iconTile,
        height: SIZE.iconTile,
        borderRadius: RADIUS.card,
        alignItems: "center",
        justifyContent: "center",
    },
    name: { flexShrink: 1 },
});
