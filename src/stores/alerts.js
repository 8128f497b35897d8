import { AppState } from "react-native";
import { create } from "zustand";
import { mergeRuns } from "../../common/mergeRuns.js";
import { registerPush, unregisterPush } from "../Api/push.js";
import { mayNotify, notify } from "../Device/notifications";
import { Push } from "../Device/push.js";
import { plainTextOf, textOf } from "./alertTexts.js";
import { loadSettings, saveSettings, useSettings } from "./settings.js";
import { useSync } from "./sync.js";
import { reportingFailure, showToast } from "./toasts.js";

const BURST_GAP_MS = 3000;

const idOf = ({ saleId }) => `sales ${saleId}`;

/** `tapped` is the alert that waits to be opened, `{ saleId }`, with a null id for a burst. */
export const useAlerts = create(() => ({ isDenied: false, tapped: null }));

/** One notification, which is replaced as sales join it. Returns the function that adds one. */
const startBurst = (sync, id) => {
    const payloads = new Map();
    const show = mergeRuns(async () => {
        const shown = [...payloads.values()];
        const text = await textOf(sync, shown);
        if (!useSettings.getState().saleAlerts) return;
        const saleId = shown.length === 1 ? shown[0].saleId : null;
        await notify({ id, ...text, saleId }).catch(() => showToast(text.title));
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
        if (payload.isTest) return startBurst(sync, idOf(payload))(payload);
        if (performance.now() - lastAt > BURST_GAP_MS) addToBurst = startBurst(sync, idOf(payload));
        lastAt = performance.now();
        return addToBurst(payload);
    };
};

/** Brings the relay and the toggle in line with the settings and the system's permission. */
const reconcile = async () => {
    const isAllowed = await mayNotify();
    if (isAllowed) useAlerts.setState({ isDenied: false });
    if (!isAllowed && useSettings.getState().saleAlerts) {
        useAlerts.setState({ isDenied: true });
        await saveSettings({ saleAlerts: false });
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

/** A push service can start the app with no screen, and so with no session to say what was sold. */
export const alertWithoutSession = () =>
    Push.onReceive(async payload => {
        if (useSync.getState().sync) return;
        await loadSettings();
        if (useSettings.getState().saleAlerts) {
            await notify({ id: idOf(payload), ...plainTextOf([payload]), saleId: payload.saleId });
        }
    });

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
        useAlerts.setState({ isDenied: false, tapped: null });
    };
};

export const setSaleAlerts = reportingFailure(
    "Couldn't change sale notifications. Check your connection.",
    async isOn => {
        if (!isOn) {
            await saveSettings({ saleAlerts: false });
            return reconcileQuietly();
        }
        const isAllowed = await Push.requestPermission();
        useAlerts.setState({ isDenied: !isAllowed });
        if (!isAllowed) return;
        const { sync } = useSync.getState();
        const pushToken = await Push.getToken();
        await registerPush(sync.request, pushToken);
        if (useSync.getState().sync === sync) {
            await saveSettings({ saleAlerts: true, pushToken });
        }
    },
);
