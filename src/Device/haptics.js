import { trigger } from "react-native-haptic-feedback";

const FEEDBACK = {
    light: "impactLight",
    success: "notificationSuccess",
    warning: "notificationWarning",
};

export const playHaptic = kind => trigger(FEEDBACK[kind]);
