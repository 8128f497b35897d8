import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Notifier, NotifierRoot } from "react-native-notifier";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "../Config/sizes.js";
import { useToast } from "../stores/toasts.js";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const Toast = ({ title, isError }) => {
    const colors = useColors();
    const { top } = useSafeAreaInsets();
    const tone = isError ? "red" : "blue";
    // Notifier leaves its last toast mounted off screen, where a screen reader would still find it.
    const isShown = useToast(({ toast }) => toast !== null);
    return (
        <View style={[styles.margin, { paddingTop: top + SPACE.xs }]}>
            {isShown && (
                <View
                    role="alert"
                    style={[
                        styles.toast,
                        { backgroundColor: colors[tone].fill, boxShadow: colors.shadow },
                    ]}
                >
                    <Label variant="label" tone={tone}>
                        {title}
                    </Label>
                </View>
            )}
        </View>
    );
};

const Toasts = () => {
    const toast = useToast(state => state.toast);
    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        Notifier.showNotification({
            title: toast.message,
            Component: Toast,
            componentProps: { isError: toast.isError },
            duration: toast.isError ? 6000 : 3000,
            onHidden: () =>
                useToast.setState(state => (state.toast === toast ? { toast: null } : state)),
        });
    }, [toast]);
    // A toast lies over the header, whose buttons must go on working.
    return <NotifierRoot swipeEnabled={false} containerProps={{ pointerEvents: "none" }} />;
};

export default Toasts;

const styles = StyleSheet.create({
    // Clear of the header's buttons.
    margin: { alignItems: "center", paddingHorizontal: SIZE.header, paddingBottom: SPACE.sm },
    toast: {
        minHeight: SIZE.touch,
        justifyContent: "center",
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
    },
});
