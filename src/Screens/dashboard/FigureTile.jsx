import { StyleSheet, View } from "react-native";
import Blurred from "../../Components/Blurred.jsx";
import Card from "../../Components/Card.jsx";
import IconTile from "../../Components/IconTile.jsx";
import Label from "../../Components/Label.jsx";
import { useColors } from "../../Components/useColors.js";
import { DOUBTS } from "../../Config/notices.js";
import { SPACE } from "../../Config/sizes.js";
import { TEXT_STYLES } from "../../Config/typography.js";

/**
 * `figure` is `{ amount, count, doubt, change }`, or null while it is unknown or `isHidden`. `variant` is the
 * amount's. The caption stands beside the icon, or with `isCaptionBelow` across the tile.
 */
const FigureTile = ({ id, icon, name, figure, variant, isCaptionBelow, isHidden, onPress }) => {
    const colors = useColors();
    const absence = isHidden ? "Upgrade to see" : "Not known yet";
    const caption = figure ? (DOUBTS[figure.doubt] ?? figure.count) : absence;
    const spoken = [figure?.amount, caption, figure?.change?.text, figure?.doubt && "estimate"]
        .filter(Boolean)
        .join(", ");
    const captionLabel = (
        <Label variant="caption" tone={figure?.doubt ? "amber" : "muted"}>
            {caption}
        </Label>
    );
    return (
        <Card
            testID={`card-${id}`}
            aria-label={`${name}: ${spoken}`}
            onPress={onPress}
            style={styles.tile}
        >
            <View style={[styles.amount, { minHeight: TEXT_STYLES[variant].lineHeight }]}>
                {isHidden ? (
                    <Blurred />
                ) : (
                    <Label
                        testID={figure ? `total-${id}` : undefined}
                        variant={variant}
                        tone={figure ? "text" : "muted"}
                    >
                        {figure?.amount ?? "—"}
                    </Label>
                )}
            </View>
            <View style={styles.line}>
                <IconTile name={icon} gradient={colors.tileGradients[id]} />
                <View style={styles.words}>
                    <Label variant="label" tone="muted">
                        {name}
                    </Label>
                    {!isCaptionBelow && captionLabel}
                </View>
            </View>
            {isCaptionBelow && captionLabel}
            {figure?.change && (
                <Label testID={`change-${id}`} variant="caption" tone={figure.change.tone}>
                    {figure.change.text}
                </Label>
            )}
        </Card>
    );
};

export default FigureTile;

export const TILE_PADDING = SPACE.sm + SPACE.xs;

const styles = StyleSheet.create({
    tile: { flex: 1, paddingHorizontal: TILE_PADDING },
    amount: { justifyContent: "center" },
    line: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
    // On a narrow phone the longest name takes two lines.
    words: { flex: 1, justifyContent: "center", minHeight: 2 * TEXT_STYLES.label.lineHeight },
});
