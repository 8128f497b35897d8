import { AppState } from "react-native";
import { create } from "zustand";
import { mergeRuns } from "../../common/mergeRuns.js";
import { onConnectionChange } from "../Device/network";
import { onWordFromOtherTabs, tellOtherTabs } from "../Device/otherTabs";
import { Push } from "../Device/push.js";
import { cacheStorage, exclusive } from "../Device/storage.js";
import { periodStarts } from "../Revenue/periods.js";
import { Cache, CacheIsClosed, CacheWasReset } from "../Sync/cache.js";
import { readFigures } from "../Sync/figures.js";
import { LiveSync } from "../Sync/live.js";
import { Sync } from "../Sync/sync.js";
import { queryClient, retrying } from "./queries.js";
import { haptic } from "./settings.js";
import { showError } from "./toasts.js";

// Also how soon a change of time zone shows.
const RECOUNT_EVERY_MS = 15_000;
const CLOSED = {
    cache: null,
    request: null,
    figures: null,
    isOffline: false,
    isRefreshing: false,
    failure: null,
};

export const useShop = create(() => CLOSED);

let open = null;

const CAUSES = { busy: "Gumroad is busy", unreachable: "Gumroad or the server can't be reached" };

const messageFor = ({ kind }) =>
    kind
        ? `${CAUSES[kind] ?? "The server has a problem"}, so syncing has stopped. Refresh to try again.`
        : "This device couldn't store your sales. Free some space, then refresh.";

// The Offline banner and the sign-in screen tell of these already.
const isToldElsewhere = error =>
    ["offline", "sessionEnded"].includes(error.kind) || error instanceof CacheIsClosed;

/** Works the figures out again from the cache. */
export const recount = async () => open?.recount();

/** Opens the signed-in seller's cache, and keeps it in step until `closeShop`. */
export const openShop = ({ owner, request, isOwnerSignedIn }) => {
    let nextRecount;
    let wasAway = false;
    // What lands after a sign-out must not reach the screen of whoever signs in next.
    const isOpen = () => useShop.getState().cache === cache;
    const set = values => isOpen() && useShop.setState(values);
    const onFailure = error => {
        if (!isOpen() || isToldElsewhere(error)) return;
        set({ failure: messageFor(error) });
        // The Offline banner takes the place of the one that would carry this message.
        if (error.isOutage) showError(messageFor(error));
        else haptic("warning");
    };

    const recountNow = mergeRuns(async () => {
        let waitMs = RECOUNT_EVERY_MS;
        try {
            const starts = periodStarts(Date.now());
            waitMs = Math.min(waitMs, starts.tomorrow - Date.now());
            set({ figures: await readFigures(cache, starts) });
        } catch (error) {
            if (!(error instanceof CacheWasReset)) onFailure(error);
        }
        clearTimeout(nextRecount);
        if (isOpen()) nextRecount = setTimeout(recountNow, waitMs);
    });
    const cache = new Cache({
        storage: cacheStorage,
        exclusive,
        owner,
        isOwnerSignedIn,
        onChange: () => {
            recountNow();
            tellOtherTabs("cache");
        },
        onReset: () => refresh(),
    });
    const sync = new Sync({
        cache,
        request,
        exclusive,
        retrying: step => retrying(step, error => error.isOutage && live.setOffline(true)),
        onReply: ({ isGumroadReachable, alerts }) => {
            live.setOffline(!isGumroadReachable);
            if (isOpen()) alerts.forEach(Push.emit);
        },
    });
    const live = new LiveSync({
        sync,
        exclusive,
        onOffline: isOffline => set({ isOffline }),
        onRefresh: () => set({ failure: null }),
        onFailure,
    });
    const refresh = onCaughtUp => live.refresh(onCaughtUp);

    const appState = AppState.addEventListener("change", state => {
        const hasReturned = state === "active" && wasAway;
        if (state !== "inactive") wasAway = state === "background";
        if (hasReturned) recountNow().then(() => refresh());
    });
    const stopWatchingConnection = onConnectionChange(refresh);
    const close = () => {
        appState.remove();
        stopWatchingConnection();
        live.stop();
        clearTimeout(nextRecount);
    };
    open = { recount: recountNow, refresh, set, close };
    useShop.setState({ ...CLOSED, cache, request });
    recountNow();
    live.start();
};

export const closeShop = () => {
    open?.close();
    open = null;
    useShop.setState(CLOSED);
    queryClient.clear();
};

export const refreshQuietly = () => open?.refresh();

/** The seller's own refresh, which shows that it is running and ends with a tap. */
export const refreshShop = async () => {
    const { refresh, set } = open;
    set({ isRefreshing: true });
    await refresh(() => {
        if (useShop.getState().isRefreshing) haptic("light");
        set({ isRefreshing: false });
    });
    set({ isRefreshing: false });
};

onWordFromOtherTabs("cache", recount);
