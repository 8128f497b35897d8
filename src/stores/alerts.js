import { AppState } from "react-native";
import { create } from "zustand";
import { mergeRuns } from "../../common/mergeRuns.js";
import { registerPush, unregisterPush } from "../Api/push.js";
import { mayNotify, notify } from "../Device/notifications";
import { Push } from "../Device/push.js";
import { alertFor, notificationIdOf } from "./alertTexts.js";
import { saveSettings, useSettings } from "./settings.js";
import { useSync } from "./sync.js";
import { reportingFailure, showToast } from "./toasts.js";

const BURST_GAP_MS = 3000;

/** `tapped` is the alert that waits to be opened, `{ saleId }`, with a null id for a burst. */
export const useAlerts = create(() => ({ tapped: null }));

/** One notification, which is replaced as sales join it. Returns the function that adds one. */
const startBurst = (sync, id) => {
    const payloads = new Map();
    const show = mergeRuns(async () => {
        const alert = await alertFor(sync, [...payloads.values()]);
        // The seller may have signed out while the sale was being read.
        const isWanted = useSync.getState().sync === sync && useSettings.getState().saleAlerts;
        if (alert && isWanted) await notify({ id, ...alert }).catch(() => showToast(alert.title));
    });
    return payload => {
        payloads.set(payload.saleId, payload);
        return show();
    };
};

/** Makes the listener that shows each payload. Sales that come close together share one alert, and a test never does. */
const createReceiver = sync => {
    let addToBurst;
    let lastAt = -Infinity;
    return payload => {
        if (payload.isTest) return startBurst(sync, notificationIdOf(payload))(payload);
        if (performance.now() - lastAt > BURST_GAP_MS) {
            addToBurst = startBurst(sync, notificationIdOf(payload));
        }
        lastAt = performance.now();
        return addToBurst(payload);
    };
};

/** Brings the relay and the toggle in line with the settings and the system's permission. */
const reconcile = async () => {
    if (await mayNotify()) await saveSettings({ wereAlertsDenied: false });
    else if (useSettings.getState().saleAlerts) {
        await saveSettings({ saleAlerts: false, wereAlertsDenied: true });
    }
    const { saleAlerts, pushToken } = useSettings.getState();
    const { request } = useSync.getState().sync;
    if (!pushToken) return;
    if (saleAlerts) return registerPush(request, pushToken);
    await unregisterPush(request, pushToken);
    if (useSettings.getState().pushToken === pushToken) await saveSettings({ pushToken: null });
};

// Offline it fails, and runs again at the next launch or return.
const reconcileQuietly = () => reconcile().catch(() => {});

/** Starts alerts for a session. Returns the function that stops them. */
export const watchAlerts = () => {
    const stops = [
        Push.onReceive(createReceiver(useSync.getState().sync)),
        Push.onOpen(tapped => useAlerts.setState({ tapped })),
    ];
    const appState = AppState.addEventListener(
        "change",
        state => state === "active" && reconcileQuietly(),
    );
    reconcileQuietly();
    return () => {
        for (const stop of stops) stop();
        appState.remove();
        useAlerts.setState({ tapped: null });
    };
};

export const setSaleAlerts = reportingFailure("Couldn't change sale notifications.", async isOn => {
    if (!isOn) {
        await saveSettings({ saleAlerts: false });
        return reconcileQuietly();
    }
    const isAllowed = await Push.requestPermission();
    // Remembered, as Android cannot tell a refusal from a question that was never asked.
    await saveSettings({ wereAlertsDenied: !isAllowed });
    if (!isAllowed) return;
    const { sync } = useSync.getState();
    const pushToken = await Push.getToken();
    await registerPush(sync.request, pushToken);
    if (useSync.getState().sync === sync) {
        await saveSettings({ saleAlerts: true, pushToken });
    }
});
