import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import { useLock } from "../stores/lock.js";
import Centred from "./Centred.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

// A button can open under the finger, where the second half of a double tap must not press it.
const DOUBLE_TAP_MS = 500;

/** A question over the screen. Its children are the buttons that answer it. */
const Dialog = ({ title, message, onDismiss, children }) => {
    const colors = useColors();
    // A modal is a window of its own, above the cover that the app switcher sees.
    const isCovered = useLock(lock => lock.isCovered);
    const navigation = useContext(NavigationContext);
    const [isReady, setIsReady] = useState(false);
    useEffect(() => navigation?.addListener("blur", onDismiss), [navigation, onDismiss]);
    useEffect(() => {
        const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <Modal
            visible={!isCovered}
            transparent
            statusBarTranslucent
            supportedOrientations={["portrait", "landscape"]}
            aria-label={title}
            onRequestClose={onDismiss}
        >
            <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
                <Centred>
                    <Label role="heading" variant="title">
                        {title}
                    </Label>
                    <Label variant="small" tone="muted">
                        {message}
                    </Label>
                    <View
                        testID="answers"
                        inert={!isReady}
                        style={[styles.answers, !isReady && styles.deaf]}
                    >
                        {children}
                    </View>
                </Centred>
            </View>
        </Modal>
    );
};

export default Dialog;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    answers: { gap: SPACE.md },
    deaf: { pointerEvents: "none" },
});
