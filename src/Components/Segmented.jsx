import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../Config/sizes.js";
import Label from "./Label.jsx";
import Tappable from "./Tappable.jsx";
import { useBreakpoints } from "./useBreakpoints.js";
import { useColors } from "./useColors.js";

/** One choice among a few. `options` maps each value to its name. */
const Segmented = ({ label, options, value, onChange }) => {
    const colors = useColors();
    const { hasLargeText } = useBreakpoints();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[
                styles.track,
                !hasLargeText && styles.row,
                { backgroundColor: colors.grey.fill },
            ]}
        >
            {Object.entries(options).map(([option, name]) => (
                <Tappable
                    key={option}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    // On the web only buttons answer to the space bar by themselves.
                    onKeyDown={({ key }) => key === " " && onChange(option)}
                    style={[
                        styles.segment,
                        !hasLargeText && styles.share,
                        option === value && { backgroundColor: colors.button },
                    ]}
                >
                    <Label variant="label" tone={option === value ? "onBrand" : "text"}>
                        {name}
                    </Label>
                </Tappable>
            ))}
        </View>
    );
};

export default Segmented;

const styles = StyleSheet.create({
    track: { borderRadius: RADIUS.card },
    row: { flexDirection: "row" },
    share: { flex: 1 },
    segment: {
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.card,
    },
});
