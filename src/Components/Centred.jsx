import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "../Config/sizes.js";
import Card from "./Card.jsx";

/** One narrow card in the middle of the screen, which scrolls when it does not fit. */
const Centred = ({ children }) => {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            contentContainerStyle={[
                styles.middle,
                { paddingTop: SPACE.lg + top, paddingBottom: SPACE.lg + bottom },
            ]}
        >
            <Card style={styles.card}>{children}</Card>
        </ScrollView>
    );
};

export default Centred;

const styles = StyleSheet.create({
    middle: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACE.md,
    },
    card: { width: "100%", maxWidth: SIZE.dialog, padding: SPACE.lg, gap: SPACE.md },
});
