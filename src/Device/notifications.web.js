// Shown through the service worker, so that a tap still works after the page has closed.
// web/public/notification-taps.js is the other half.

const needsHomeScreen =
    !window.Notification &&
    (navigator.standalone === false || /iPhone|iPad/.test(navigator.userAgent));

export const ALERT_REACH = needsHomeScreen
    ? "First add the app to your Home Screen: Share, then Add to Home Screen"
    : "Only while the app is open. On a phone, only while it is on screen";

/** Safari on an iPhone has no notifications in a tab, so there is nothing to allow. */
export const CAN_ASK_TO_NOTIFY = !needsHomeScreen;

export const askToNotify = async () =>
    (await window.Notification?.requestPermission()) === "granted";

export const mayNotify = async () => window.Notification?.permission === "granted";

/** A second notification with the same `id` replaces the first. */
export const notify = async ({ id, title, body, saleId }) => {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, {
        tag: id,
        body,
        icon: "/icon-192.png",
        data: { saleId },
    });
};

export const clearNotifications = async () => {
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const notification of (await worker?.getNotifications?.()) ?? []) notification.close();
};

export const onNotificationTap = listener => {
    const onMessage = ({ data }) => data?.tapped && listener(data.tapped);
    navigator.serviceWorker?.addEventListener("message", onMessage);
    return () => navigator.serviceWorker?.removeEventListener("message", onMessage);
};
