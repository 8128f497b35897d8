import { Pressable, StyleSheet } from "react-native";
import { SIZE } from "../Config/sizes.js";

/** A control that is large enough for a thumb and shows that it is pressed. */
const Tappable = ({ style, ...props }) => (
    <Pressable
        role="button"
        style={({ pressed }) => [
            styles.target,
            style,
            (pressed || props.disabled) && styles.dimmed,
        ]}
        {...props}
    />
);

export default Tappable;

const styles = StyleSheet.create({
    target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
    dimmed: { opacity: 0.6 },
});
