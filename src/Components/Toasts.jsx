import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { NotifierRoot } from "react-native-notifier";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "../Config/sizes.js";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const Toast = ({ title, isError }) => {
    const colors = useColors();
    const tone = isError ? "red" : "blue";
    return (
        <View
            style={[
                styles.toast,
                {
                    backgroundColor: colors[tone].fill,
                    borderColor: colors[tone].text,
                    boxShadow: colors.shadow,
                },
            ]}
        >
            <Label variant="label" tone={tone}>
                {title}
            </Label>
        </View>
    );
};

/** Toasts stand above the tabs, clear of the header and the banners. */
const Toasts = () => {
    const { bottom } = useSafeAreaInsets();
    // Notifier keeps the last toast off screen, where the keyboard would still stop at it.
    const [isShown, setIsShown] = useState(false);
    return (
        <View
            role="alert"
            style={[
                styles.place,
                { bottom: bottom + SIZE.header + SPACE.md },
                !isShown && styles.hidden,
            ]}
        >
            <NotifierRoot
                Component={Toast}
                containerStyle={styles.inPlace}
                swipeEnabled={false}
                // At 0 an animation ends before Notifier has noted its start, and the next toast never shows.
                animationDuration={1}
                onShown={() => setIsShown(true)}
                onHidden={() => setIsShown(false)}
            />
        </View>
    );
};

export default Toasts;

const styles = StyleSheet.create({
    place: { position: "absolute", left: SPACE.md, right: SPACE.md, pointerEvents: "none" },
    hidden: { display: "none" },
    inPlace: { position: "relative", alignItems: "center", transform: [] },
    toast: {
        minHeight: SIZE.touch,
        justifyContent: "center",
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
        borderWidth: StyleSheet.hairlineWidth,
    },
});
