import { Platform, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "../Config/sizes.js";
import { useScrollToTop } from "./useScrollToTop.js";

/** A scrolling column of cards, centred on wide screens. */
const Page = ({ maxWidth = SIZE.column, ...props }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            ref={useScrollToTop()}
            // A page with no control in it could not otherwise be scrolled from the keyboard.
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            contentContainerStyle={[styles.column, { maxWidth, paddingBottom: SPACE.md + bottom }]}
            {...props}
        />
    );
};

export default Page;

const styles = StyleSheet.create({
    column: { flexGrow: 1, width: "100%", alignSelf: "center", padding: SPACE.md, gap: SPACE.md },
});
