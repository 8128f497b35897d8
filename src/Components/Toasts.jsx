import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Notifier, NotifierRoot } from "react-native-notifier";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "../Config/sizes.js";
import { dismissToast, useToast } from "../stores/toasts.js";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const Toast = ({ title, isError }) => {
    const colors = useColors();
    const { top } = useSafeAreaInsets();
    const tone = isError ? "red" : "blue";
    return (
        <View style={[styles.margin, { paddingTop: top + SPACE.xs }]}>
            <View
                style={[
                    styles.toast,
                    { backgroundColor: colors[tone].fill, boxShadow: colors.shadow },
                ]}
            >
                <Label variant="label" tone={tone}>
                    {title}
                </Label>
            </View>
        </View>
    );
};

const Toasts = () => {
    const { toast, count } = useToast();
    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        Notifier.showNotification({
            title: toast.message,
            Component: Toast,
            componentProps: { isError: toast.isError },
            duration: toast.isError ? 6000 : 3000,
            onHidden: () => dismissToast(toast),
        });
    }, [toast]);
    // Notifier keeps an empty button mounted off screen, so it exists only while a toast does.
    // It lies over the header, whose own buttons must go on working.
    return (
        toast && (
            <NotifierRoot
                key={count}
                swipeEnabled={false}
                containerProps={{ role: "alert", pointerEvents: "none" }}
            />
        )
    );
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
