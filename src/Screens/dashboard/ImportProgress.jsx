import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card.jsx";
import Label from "../../Components/Label.jsx";
import { useColors } from "../../Components/useColors.js";
import { RADIUS, SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { useSync } from "../../stores/sync.js";

const timeLeft = minutes => (minutes > 0 ? `About ${minutes} min left` : "Less than a minute left");

const describe = ({ all, progress }, hasProblem) => {
    if (all.isRead) return { percent: 99, words: "Reading your members" };
    const { readCount, total, minutesLeft, isWaiting } = progress ?? {};
    const percent = total ? Math.min(99, Math.floor((100 * readCount) / total)) : null;
    if (hasProblem) return { percent, words: "It will go on from where it stopped" };
    // The backend has no import to report while a new device copies what it already holds.
    if (!progress) {
        return { percent, words: `${formatCount(all.rowCount, "sale")} on this device so far` };
    }
    const parts = [
        percent === null ? "Newest first, so recent figures are ready soonest" : `${percent}%`,
        isWaiting && "Waiting for Gumroad's request limit",
        minutesLeft !== null && timeLeft(minutesLeft),
    ];
    return { percent, words: parts.filter(Boolean).join(" · ") };
};

const ImportProgress = ({ figures }) => {
    const colors = useColors();
    const { percent, words } = describe(
        figures,
        useSync(({ problem }) => problem !== null),
    );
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
            {figures.progress && (
                <Label variant="caption" tone="muted">
                    You can close the app. The import goes on without it.
                </Label>
            )}
        </Card>
    );
};

export default ImportProgress;

const styles = StyleSheet.create({
    bar: { height: SPACE.sm, borderRadius: RADIUS.pill },
});
