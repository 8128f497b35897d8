import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Label from "./Label.jsx";

/** A name and its value, side by side while they fit. */
const Field = ({ name, caption, value }) => (
    <View accessible style={styles.row}>
        <View style={styles.words}>
            <Label variant="small" tone={caption ? "text" : "muted"}>
                {name}
            </Label>
            {caption && (
                <Label variant="caption" tone="muted">
                    {caption}
                </Label>
            )}
        </View>
        <Label variant="label" style={styles.words}>
            {value}
        </Label>
    </View>
);

export default Field;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: SPACE.md,
        padding: SPACE.md,
    },
    words: { maxWidth: "100%" },
});
