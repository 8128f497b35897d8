import { StyleSheet } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Card from "./Card.jsx";
import Label from "./Label.jsx";

/** The card that opens a detail: one amount or name, and what it is. */
const Headline = ({ title, caption, testID, children }) => (
    <Card style={styles.card}>
        <Label testID={testID} variant="display" style={styles.words}>
            {title}
        </Label>
        <Label variant="small" tone="muted" style={styles.words}>
            {caption}
        </Label>
        {children}
    </Card>
);

export default Headline;

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.lg },
    words: { textAlign: "center", maxWidth: "100%" },
});
