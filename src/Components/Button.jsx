import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "../Config/sizes.js";
import Label from "./Label.jsx";
import Tappable from "./Tappable.jsx";
import { useColors } from "./useColors.js";

/** A filled pill, or with a `tone` a tinted one. */
const Button = ({ label, tone, isBusy = false, ...props }) => {
    const colors = useColors();
    return (
        <Tappable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isBusy}
            style={[styles.pill, { backgroundColor: tone ? colors[tone].fill : colors.button }]}
            {...props}
        >
            {isBusy && (
                <ActivityIndicator color={colors[tone]?.text ?? colors.onBrand} aria-hidden />
            )}
            <Label variant="label" tone={tone ?? "onBrand"} style={styles.label}>
                {label}
            </Label>
        </Tappable>
    );
};

export default Button;

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.pill,
    },
    label: { flexShrink: 1, textAlign: "center" },
});
