import { StyleSheet, View } from "react-native";
import Blurred from "../../Components/Blurred.jsx";
import Card from "../../Components/Card.jsx";
import IconTile from "../../Components/IconTile.jsx";
import Label from "../../Components/Label.jsx";
import Tag from "../../Components/Tag.jsx";
import { useColors } from "../../Components/useColors.js";
import { DOUBTS } from "../../Config/notices.js";
import { SPACE } from "../../Config/sizes.js";
import { TEXT_STYLES } from "../../Config/typography.js";

/** `figure` is `{ amount, count, doubt }`, or null while it is unknown or `isHidden`. */
const FigureTile = ({ id, icon, name, figure, isHidden, onPress }) => {
    const colors = useColors();
    const absence = isHidden ? "Upgrade to see" : "Not known yet";
    const caption = figure ? (DOUBTS[figure.doubt] ?? figure.count) : absence;
    const spoken = [figure?.amount, caption, figure?.doubt && "estimate"]
        .filter(Boolean)
        .join(", ");
    return (
        <Card
            testID={`card-${id}`}
            aria-label={`${name}: ${spoken}`}
            onPress={onPress}
            style={styles.tile}
        >
            <IconTile name={icon} gradient={colors.tileGradients[id]} />
            <View style={styles.amount}>
                {isHidden ? (
                    <Blurred />
                ) : (
                    <Label
                        testID={figure ? `total-${id}` : undefined}
                        variant="title"
                        tone={figure ? "text" : "muted"}
                    >
                        {figure?.amount ?? "—"}
                    </Label>
                )}
            </View>
            <Label variant="label" tone="muted">
                {name}
            </Label>
            <Label variant="caption" tone="muted" style={styles.caption}>
                {caption}
            </Label>
            {figure?.doubt && <Tag label="Estimate" tone="amber" />}
        </Card>
    );
};

export default FigureTile;

const styles = StyleSheet.create({
    tile: { flex: 1, alignItems: "center", gap: 0, paddingHorizontal: SPACE.sm },
    caption: { textAlign: "center" },
    amount: {
        minHeight: TEXT_STYLES.title.lineHeight,
        maxWidth: "100%",
        justifyContent: "center",
        marginTop: SPACE.sm,
    },
});
