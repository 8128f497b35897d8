import { Pressable, StyleSheet } from "react-native";
import { SIZE } from "../Config/sizes.js";
import { noteTap } from "../stores/lastTap.js";

/** A control that is large enough for a thumb, shows that it is pressed, and takes a double tap as one. */
const Tappable = ({ style, onPress, ...props }) => (
    <Pressable
        role="button"
        style={({ pressed }) => [
            styles.target,
            style,
            (pressed || props.disabled) && styles.dimmed,
        ]}
        onPress={event => {
            noteTap(event);
            onPress?.(event);
        }}
        {...props}
    />
);

export default Tappable;

const styles = StyleSheet.create({
    target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
    dimmed: { opacity: 0.6 },
});
