import { Modal, StyleSheet, View } from "react-native";
import { useLock } from "../stores/lock.js";
import Centred from "./Centred.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

/** A question over the screen. Its children are the buttons that answer it. */
const Dialog = ({ title, message, onDismiss, children }) => {
    const colors = useColors();
    // A modal is a window of its own, above the cover that the app switcher sees.
    const isCovered = useLock(lock => lock.isCovered);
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
                    {children}
                </Centred>
            </View>
        </Modal>
    );
};

export default Dialog;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
