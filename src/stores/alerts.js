import { AppState } from "react-native";
import { create } from "zustand";
import { mergeRuns } from "../../common/mergeRuns.js";
import { registerPush, unregisterPush } from "../Api/push.js";
import { fetchSale } from "../Api/sales.js";
import { formatMoney } from "../Config/money.js";
import { formatCount } from "../Config/wording.js";
import { mayNotify, notify } from "../Device/notifications";
import { Push } from "../Device/push.js";
import { findSale } from "../Sync/browse.js";
import { accessTo } from "./access.js";
import { useEntitlement } from "./entitlement.js";
import { isLockedNow } from "./lock.js";
import { currentFigures } from "./records.js";
import { loadSettings, saveSettings, useSettings } from "./settings.js";
import { useSync } from "./sync.js";
import { reportingFailure, showToast } from "./toasts.js";

const BURST_GAP_MS = 3000;
const TITLES = { sale: "New sale", trial: "New free trial", test: "Test purchase" };
const NO_DETAILS = { title: TITLES.sale, body: "Open the app to see it." };

/** `tapped` is the alert that waits to be opened, `{ saleId }`, with a null id for a burst. */
export const useAlerts = create(() => ({ isDenied: false, tapped: null }));

const describe = async (sync, saleId) => {
    const cached = await findSale(sync.cache, { id: saleId });
    // The local Push comes with the changes themselves, so only an unknown sale calls for a refresh.
    if (!cached) sync.refresh();
    const sale = cached ?? (await fetchSale(sync.request, saleId));
    const access = accessTo(await currentFigures(sync.cache), useEntitlement.getState());
    if (isLockedNow() || access !== "open") return NO_DETAILS;
    return {
        title: TITLES[sale.kind],
        body: `${sale.productName} · ${formatMoney(sale.priceCents)}`,
    };
};

/** Makes the listener that shows each payload, and merges those that come close together. */
const createReceiver = sync => {
    let burst = null;
    const showBurst = mergeRuns(async () => {
        const { id, saleIds } = burst;
        const [saleId] = saleIds;
        const alert =
            saleIds.size === 1
                ? { ...(await describe(sync, saleId).catch(() => NO_DETAILS)), saleId }
                : {
                      title: formatCount(saleIds.size, "new sale"),
                      body: "Open the app to see them.",
                      saleId: null,
                  };
        if (useSettings.getState().saleAlerts) {
            await notify({ id, ...alert }).catch(() => showToast(alert.title));
        }
    });
    return ({ saleId }) => {
        const now = performance.now();
        if (!burst || now - burst.lastAt > BURST_GAP_MS) {
            burst = { id: `sales ${saleId}`, saleIds: new Set() };
        }
        burst.lastAt = now;
        burst.saleIds.add(saleId);
        showBurst();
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
    Push.onReceive(async ({ saleId }) => {
        if (useSync.getState().sync) return;
        await loadSettings();
        if (useSettings.getState().saleAlerts)
            await notify({ id: `sales ${saleId}`, ...NO_DETAILS, saleId });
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
