import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Icon from "./Icon.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const Banner = ({ tone, icon, title, message, children, testID }) => (
    <View
        testID={testID}
        role="status"
        style={[styles.banner, { backgroundColor: useColors()[tone].fill }]}
    >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
            <Label variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
                {title}
            </Label>
            <Label variant="caption" tone={tone} maxFontSizeMultiplier={1.5}>
                {message}
            </Label>
        </View>
        {children}
    </View>
);

export default Banner;

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
    },
    words: { flex: 1 },
});
