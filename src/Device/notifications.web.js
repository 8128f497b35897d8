// Shown through the service worker, so that a tap still works after the page has closed.
// web/public/notification-taps.js is the other half.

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
