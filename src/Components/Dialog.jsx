import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import { useLastTap } from "../stores/lastTap.js";
import { useLock } from "../stores/lock.js";
import Centred from "./Centred.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

/** A question over the screen. Its children are the buttons that answer it. */
const Dialog = ({ title, message, onDismiss, children }) => {
    const colors = useColors();
    // A modal is a window of its own, above the cover that the app switcher sees.
    const isCovered = useLock(lock => lock.isCovered);
    // It is above the DoubleTapGuard too, so its answers wait until that has gone.
    const isReady = useLastTap(({ tap }) => tap === null);
    const navigation = useContext(NavigationContext);
    useEffect(() => navigation?.addListener("blur", onDismiss), [navigation, onDismiss]);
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
