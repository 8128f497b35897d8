// Behaves as notifee 9 does on each platform, and checks notifications with its own validator.
import { AuthorizationStatus, EventType } from "@notifee/react-native/dist/types/Notification";
import validateChannel from "@notifee/react-native/dist/validators/validateAndroidChannel";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import { Platform } from "react-native";

export { AndroidImportance } from "@notifee/react-native/dist/types/NotificationAndroid";
export { AuthorizationStatus, EventType };

export const tray = {};

const foregroundListeners = new Set();
let onBackground;

export const resetTray = () =>
    Object.assign(tray, {
        shown: new Map(),
        // Each channel as it was first made, which is how it stays. 0.1.0 left a silent one.
        channels: new Map([["sales", {}]]),
        launchedBy: null,
        isAllowed: true,
    });

const settings = async () => ({
    authorizationStatus: tray.isAllowed
        ? AuthorizationStatus.AUTHORIZED
        : AuthorizationStatus.DENIED,
});

/**
 * Android reports a tap that launches the app twice: as a background event, and as the initial notification.
 * iOS, under the scene life cycle, has no initial notification, and sends one event to whoever listens by then.
 */
export const tapNotification = (notification, { isClosed = false } = {}) => {
    if (Platform.OS === "android" && !notification.android.pressAction) return;
    const event = { type: EventType.PRESS, detail: { notification } };
    if (isClosed && Platform.OS === "android") {
        tray.launchedBy = event;
        onBackground(event);
    } else foregroundListeners.forEach(listener => listener(event));
};

export default {
    requestPermission: settings,
    getNotificationSettings: settings,
    async createChannel(channel) {
        if (Platform.OS === "ios") return "";
        if (!tray.channels.has(channel.id)) tray.channels.set(channel.id, validateChannel(channel));
        return channel.id;
    },
    deleteChannel: async id => void tray.channels.delete(id),
    async displayNotification(given) {
        const notification = validateNotification(given);
        const hasChannel =
            Platform.OS === "ios" || tray.channels.has(notification.android.channelId);
        if (hasChannel && tray.isAllowed) tray.shown.set(notification.id, notification);
    },
    cancelDisplayedNotifications: async () => tray.shown.clear(),
    async getInitialNotification() {
        const event = tray.launchedBy;
        tray.launchedBy = null;
        return event?.detail ?? null;
    },
    onBackgroundEvent: listener => (onBackground = listener),
    onForegroundEvent(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
    },
};
