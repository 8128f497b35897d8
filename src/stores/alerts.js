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
import { isLockedNow } from "./lock.js";
import { saveSettings, useSettings } from "./settings.js";
import { currentAccess } from "./access.js";
import { recount, refreshQuietly, useShop } from "./shop.js";
import { reportingFailure, showToast } from "./toasts.js";

const BURST_GAP_MS = 3000;
const TITLES = { sale: "New sale", trial: "New free trial", test: "Test purchase" };
const NO_DETAILS = { title: TITLES.sale, body: "Open the app to see it." };

/** `tapped` is the alert that waits to be opened, `{ saleId }`, with a null id for a burst. */
export const useAlerts = create(() => ({ isDenied: false, tapped: null }));

let burst = null;

const describe = async saleId => {
    const { cache, request } = useShop.getState();
    const cached = await findSale(cache, { id: saleId });
    // The local Push comes with the changes themselves, so only an unknown sale calls for a sync.
    if (!cached) refreshQuietly();
    const sale = cached ?? (await fetchSale(request, saleId));
    await recount();
    if (isLockedNow() || currentAccess() !== "open") return NO_DETAILS;
    return {
        title: TITLES[sale.kind],
        body: `${sale.productName} · ${formatMoney(sale.priceCents)}`,
    };
};

const showBurst = mergeRuns(async () => {
    const { id, saleIds } = burst;
    const [saleId] = saleIds;
    const alert =
        saleIds.size === 1
            ? { ...(await describe(saleId).catch(() => NO_DETAILS)), saleId }
            : {
                  title: formatCount(saleIds.size, "new sale"),
                  body: "Open the app to see them.",
                  saleId: null,
              };
    if (useSettings.getState().saleAlerts) {
        await notify({ id, ...alert }).catch(() => showToast(alert.title));
    }
});

const onReceive = ({ saleId }) => {
    const now = performance.now();
    if (!burst || now - burst.lastAt > BURST_GAP_MS) {
        burst = { id: `sales ${saleId}`, saleIds: new Set() };
    }
    burst.lastAt = now;
    burst.saleIds.add(saleId);
    showBurst();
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
    const { request } = useShop.getState();
    if (!pushToken) return;
    if (saleAlerts) return registerPush(request, pushToken);
    await unregisterPush(request, pushToken);
    if (useSettings.getState().pushToken === pushToken) await saveSettings({ pushToken: null });
};

// Offline it fails, and runs again at the next launch or return.
const reconcileQuietly = () => reconcile().catch(() => {});

/** Starts alerts for a session. Returns the function that stops them. */
export const watchAlerts = () => {
    burst = null;
    const stops = [
        Push.onReceive(onReceive),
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
        const { request } = useShop.getState();
        const pushToken = await Push.getToken();
        await registerPush(request, pushToken);
        if (useShop.getState().request === request) {
            await saveSettings({ saleAlerts: true, pushToken });
        }
    },
);
