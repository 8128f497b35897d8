import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import { useColors } from "../../Components/useColors.js";
import { RADIUS, SPACE } from "../../Config/sizes.js";

const timeLeft = minutes => (minutes > 0 ? `About ${minutes} min left` : "Less than a minute left");

const describe = (importing, isPaused) => {
    if (!importing) return { percent: 99, words: "Reading your subscribers" };
    const { readCount, total, minutesLeft } = importing;
    const percent = total ? Math.min(99, Math.floor((100 * readCount) / total)) : null;
    if (isPaused) return { percent, words: "Paused. It will go on from where it stopped." };
    if (percent === null) {
        return { percent, words: "Newest first, so recent figures are ready soonest" };
    }
    return {
        percent,
        words: minutesLeft === null ? `${percent}%` : `${percent}% · ${timeLeft(minutesLeft)}`,
    };
};

/** `importing` is null once the sales are in and only the subscribers are left. */
const ImportProgress = ({ importing, isPaused }) => {
    const colors = useColors();
    const { percent, words } = describe(importing, isPaused);
    return (
        <Card testID="import-progress">
            <Label variant="label">Importing your sales</Label>
            <View
                role="progressbar"
                aria-label="Import"
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent ?? undefined}
                style={[styles.bar, { backgroundColor: colors.blue.fill }]}
            >
                <View
                    style={[
                        styles.bar,
                        { width: `${Math.max(percent, 3)}%`, backgroundColor: colors.blue.text },
                    ]}
                />
            </View>
            <Label variant="caption" tone="muted">
                {words}
            </Label>
        </Card>
    );
};

export default ImportProgress;

const styles = StyleSheet.create({
    bar: { height: SPACE.sm, borderRadius: RADIUS.pill },
});
