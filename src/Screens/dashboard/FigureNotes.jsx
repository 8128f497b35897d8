import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Label from "../../Components/Label.jsx";
import Tappable from "../../Components/Tappable.jsx";
import { formatMoment, timeZoneName } from "../../Config/dates.js";
import { SPACE } from "../../Config/sizes.js";

// Members are read every few minutes, so a shorter gap than this is nothing to tell of.
const MEMBERS_BEHIND_MS = 5 * 60_000;

const updatedText = ({ lastSyncAt, mrr }) => {
    if (!lastSyncAt) return "Not updated yet";
    const isMrrBehind =
        mrr.readAt && Date.parse(lastSyncAt) - Date.parse(mrr.readAt) > MEMBERS_BEHIND_MS;
    return `Last updated ${formatMoment(lastSyncAt)}${isMrrBehind ? `. MRR is as of ${formatMoment(mrr.readAt)}` : ""}`;
};

/** What a seller needs to know to hold these figures against Gumroad's own. */
const FigureNotes = ({ figures }) => {
    const navigation = useNavigation();
    return (
        <Tappable
            testID="figure-notes"
            style={styles.notes}
            onPress={() => navigation.navigate("Differences")}
        >
            <Label testID="last-updated" variant="caption" tone="muted" style={styles.words}>
                {updatedText(figures)}. Today starts at midnight, {timeZoneName()}. US dollars,
                before fees.
            </Label>
            <Label variant="tag" tone="blue" style={styles.words}>
                Why does Gumroad show another number?
            </Label>
        </Tappable>
    );
};

export default FigureNotes;

const styles = StyleSheet.create({
    notes: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
    words: { textAlign: "center" },
});
