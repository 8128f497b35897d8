import { AppState } from "react-native";
import { create } from "zustand";
import { retryDelayMs } from "../../common/retry.js";
import { onConnectionChange } from "../Device/network";
import { onWordFromOtherTabs, takeTurnToListen, tellOtherTabs } from "../Device/otherTabs";
import { Push } from "../Device/push.js";
import { cacheStorage, exclusive } from "../Device/storage.js";
import { periodStarts } from "../Revenue/periods.js";
import { LISTS } from "../Sync/lists.js";
import { RETRY } from "../Sync/loop.js";
import { Sync } from "../Sync/sync.js";
import { queryClient, readAgain } from "./queries.js";
import { haptic } from "./settings.js";
import { showToast } from "./toasts.js";

// How soon a change of time zone shows.
const RECOUNT_EVERY_MS = 15_000;
const MOST_TOLD_RETRIES = 3;
const STOPPED = { sync: null, problem: null, isRefreshing: false };

/** The signed-in seller's sync, and its `problem`. */
export const useSync = create(() => STOPPED);

/** The first retries get a toast each. After them the banner alone stands, while the tries go on. */
const showProblem = problem => {
    const before = useSync.getState().problem;
    if (JSON.stringify(problem) === JSON.stringify(before)) return;
    useSync.setState({ problem });
    if (!problem || problem.cause === "offline" || problem.failures === before?.failures) return;
    if (!before) haptic("warning");
    if (problem.failures <= MOST_TOLD_RETRIES) {
        showToast(`Couldn't sync. Retrying in ${retryDelayMs(problem.failures, RETRY) / 1000} s…`);
    }
};

/** The periods move with the clock and the time zone, with no sync. */
const watchClock = () => {
    let timer;
    const wait = () => {
        const now = Date.now();
        timer = setTimeout(recount, Math.min(RECOUNT_EVERY_MS, periodStarts(now).tomorrow - now));
    };
    const recount = () => {
        readAgain();
        wait();
    };
    wait();
    return () => clearTimeout(timer);
};

const onReturn = listener => {
    let wasAway = false;
    const subscription = AppState.addEventListener("change", state => {
        if (state === "active" && wasAway) listener();
        if (state !== "inactive") wasAway = state === "background";
    });
    return () => subscription.remove();
};

/** Opens the signed-in seller's cache and keeps it in step. Returns the function that stops it. */
export const startSync = ({ owner, request, isOwnerSignedIn }) => {
    const sync = new Sync({
        storage: cacheStorage,
        exclusive,
        owner,
        isOwnerSignedIn,
        request,
        takeTurnToListen,
        onChange: lists => {
            readAgain(lists);
            tellOtherTabs("cache");
        },
        // An alert that lands after a sign-out must not reach whoever signs in next.
        onAlert: alert => useSync.getState().sync === sync && Push.emit(alert),
        onProblem: showProblem,
    });
    const stops = [
        watchClock(),
        onConnectionChange(() => sync.refresh()),
        onReturn(() => {
            readAgain();
            sync.refresh();
        }),
        onWordFromOtherTabs("cache", () => {
            readAgain(Object.keys(LISTS));
            sync.noteOtherTab();
        }),
    ];
    useSync.setState({ ...STOPPED, sync });
    sync.start();
    return () => {
        for (const stop of stops) stop();
        sync.stop();
        useSync.setState(STOPPED);
        queryClient.clear();
    };
};

/** The seller's own refresh, which shows that it is running and ends with a tap. */
export const refresh = async () => {
    const { sync } = useSync.getState();
    useSync.setState({ isRefreshing: true });
    const problem = await sync.refresh();
    if (useSync.getState().sync !== sync) return;
    useSync.setState({ isRefreshing: false });
    if (!problem) haptic("light");
};
