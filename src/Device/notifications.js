import notifee, { AndroidImportance, AuthorizationStatus, EventType } from "@notifee/react-native";
import escapeHtml from "escape-html";
import { Platform } from "react-native";

let lastTapped = null;
let waitingTap = null;
let tapListener = null;

// One tap can be reported twice: as an event, and as the notification that launched the app.
const reportTap = notification => {
    if (!notification || notification.data?.shownAt === lastTapped) return;
    lastTapped = notification.data?.shownAt;
    const payload = { saleId: notification.data?.saleId ?? null };
    if (tapListener) tapListener(payload);
    else waitingTap = payload;
};

const handleEvent = async ({ type, detail }) =>
    type === EventType.PRESS && reportTap(detail.notification);

const isGranted = ({ authorizationStatus }) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** The system stops the app's requests once it has left the screen. */
export const ALERT_REACH = "Only while the app is on screen";

export const CAN_ASK_TO_NOTIFY = true;

/**
 * Must run as the bundle loads. Android can deliver a tap before any screen exists. On iOS the tap that launched
 * the app is one event, lost if nobody listens: notifee looks for it in launch options, which a scene does not get.
 */
export const listenForTaps = () => {
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
};

export const askToNotify = async () => isGranted(await notifee.requestPermission());

export const mayNotify = async () => isGranted(await notifee.getNotificationSettings());

/** A second notification with the same `id` replaces the first. */
export const notify = async ({ id, title, body, saleId }) => {
    // A channel cannot be changed, so the silent one that release 0.1.0 made is replaced.
    await notifee.deleteChannel("sales");
    const channelId = await notifee.createChannel({
        id: "sale-alerts",
        name: "Sales",
        sound: "default",
        importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
        id,
        title,
        // Android reads notification text as HTML.
        body: Platform.OS === "android" ? escapeHtml(body) : body,
        data: { shownAt: String(Date.now()), ...(saleId && { saleId }) },
        android: {
            channelId,
            smallIcon: "ic_notification",
            onlyAlertOnce: true,
            pressAction: { id: "default" },
        },
        ios: { sound: "default" },
    });
};

export const clearNotifications = () => notifee.cancelDisplayedNotifications();

export const onNotificationTap = listener => {
    tapListener = listener;
    if (waitingTap) listener(waitingTap);
    waitingTap = null;
    notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
    return () => {
        tapListener = null;
    };
};
