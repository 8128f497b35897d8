import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import IconTile from "./IconTile.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

/** Without an `icon` it stands for something that is still loading. */
const EmptyState = ({ icon, title, hint, children }) => {
    const colors = useColors();
    return (
        <View style={styles.centred}>
            {icon ? (
                <IconTile name={icon} />
            ) : (
                <ActivityIndicator color={colors.blue.text} aria-hidden />
            )}
            <Label variant="strong" style={styles.words}>
                {title}
            </Label>
            {hint && (
                <Label variant="small" tone="muted" style={styles.words}>
                    {hint}
                </Label>
            )}
            {children}
        </View>
    );
};

export default EmptyState;

const styles = StyleSheet.create({
    centred: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        padding: SPACE.lg,
    },
    words: { textAlign: "center" },
});
