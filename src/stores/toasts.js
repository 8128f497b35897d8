import { AccessibilityInfo } from "react-native";
import { Notifier } from "react-native-notifier";
import { haptic } from "./settings.js";

const show = (title, isError) => {
    AccessibilityInfo.announceForAccessibility(title);
    Notifier.showNotification({
        title,
        componentProps: { isError },
        duration: isError ? 6000 : 3000,
    });
};

export const showToast = message => show(message, false);

const showError = message => {
    haptic("warning");
    show(message, true);
};

const describeFailure = (message, error) =>
    error?.notice ?? (error?.kind === "offline" ? `${message} Check your connection.` : message);

/** Wraps what a control does, so that a failure is always shown: in `message`, unless it has a `notice` of its own. */
export const reportingFailure =
    (message, action) =>
    (...values) => {
        // What was said of the last try must not be taken for the outcome of this one.
        Notifier.clearQueue(true);
        return action(...values).catch(error => showError(describeFailure(message, error)));
    };
