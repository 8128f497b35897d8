import { create } from "zustand";
import { parseJsonAs } from "../../common/json.js";
import { hasFields, isText } from "../../common/shapes.js";
import { createRequest } from "../Api/request.js";
import { BACKEND_URL, IS_BACKEND_URL_SAFE } from "../Config/backend.js";
import { forgetOwner } from "../Device/biometrics";
import { askToKeepData } from "../Device/database";
import { readSecret, removeSecret, writeSecret } from "../Device/keychain";
import { clearNotifications } from "../Device/notifications";
import { onWordFromOtherTabs, tellOtherTabs } from "../Device/otherTabs";
import { appStorage, cacheStorage, exclusive } from "../Device/storage.js";
import { wipeCache } from "../Sync/cache.js";
import { watchAlerts } from "./alerts.js";
import { connectBilling } from "./entitlement.js";
import { askForSession } from "./grants.js";
import { watchLock } from "./lock.js";
import { forgetPlaces } from "./places.js";
import { haptic, loadSettings, saveSettings, SETTINGS_KEY, useSettings } from "./settings.js";
import { queueSignOut, sendSignOuts } from "./signOuts.js";
import { startSync } from "./sync.js";
import { reportingFailure, showToast } from "./toasts.js";

// The token is in the keychain and the rest in the app's storage. A session needs both, as the
// keychain outlives a reinstall and the storage can come back from a backup without it.
const KEY = "session";
const SESSION_ENDED = "Session ended.";
const SIGN_IN_PROBLEMS = {
    offline: "The server can't be reached. Check your connection and try again.",
    serverPrivate: "This server is private. Ask its owner to let your Gumroad account in.",
    unreadable: "This device's storage can't be read. Restart the app, or sign in again.",
    noBrowser: "Signing in needs a web browser. Install one and try again.",
    unsafe: "This build has no https address for its server. Set backendUrl in app.json.",
};

/**
 * `status` is "starting", "signedOut" or "signedIn". `notice` is for the sign-in screen.
 * `running` has the session's token, and stops all that runs for it.
 */
export const useSession = create(() => ({
    status: "starting",
    session: null,
    running: null,
    isSigningIn: false,
    notice: null,
}));

const runningToken = () => useSession.getState().running?.token;

const isRecord = hasFields({ sellerId: isText, sellerName: isText, signedInAt: isText });

const readRecord = async () => parseJsonAs(isRecord, await appStorage.getItem(KEY));

const ownerOf = record => record && `${record.sellerId} ${record.signedInAt}`;

const stopRunning = notice => {
    const { running } = useSession.getState();
    useSession.setState({ status: "signedOut", session: null, running: null, notice });
    running?.stop();
};

const run = (record, token) => {
    const owner = ownerOf(record);
    // A late 401 for an earlier token must not end the session that followed it.
    const onSessionEnded = () => runningToken() === token && end({ notice: SESSION_ENDED });
    const request = createRequest({ baseUrl: BACKEND_URL, token, onSessionEnded });
    const stopSync = startSync({
        owner,
        request,
        isOwnerSignedIn: async () => ownerOf(await readRecord()) === owner,
    });
    askToKeepData();
    const stops = [
        stopSync,
        watchLock(),
        watchAlerts(),
        connectBilling(record.sellerId, request),
        forgetPlaces,
    ];
    const running = { token, stop: () => stops.forEach(stop => stop()) };
    useSession.setState({ status: "signedIn", session: record, running, notice: null });
};

/**
 * No step that fails skips the others. The record goes first: without it nothing can write to the
 * cache, and a restart finishes the job.
 */
const erase = async tokenToRevoke => {
    const { pushToken } = useSettings.getState();
    const steps = [
        () => appStorage.removeItem(KEY),
        () => wipeCache({ storage: cacheStorage, exclusive }),
        () => tokenToRevoke && queueSignOut({ token: tokenToRevoke, pushToken }),
        () => removeSecret(KEY),
        () => saveSettings({ biometricLock: false, saleAlerts: false, pushToken: null }),
        forgetOwner,
        clearNotifications,
    ];
    const failures = [];
    for (const step of steps) await Promise.resolve(step()).catch(error => failures.push(error));
    if (failures.length > 0) throw failures[0];
};

/** For work that replaces the stored token, and so can go on without reading it. */
const readTokenIfPossible = () => readSecret(KEY).catch(() => null);

const end = reportingFailure(
    "Some data couldn't be removed. Restart the app to finish.",
    async ({ notice = null }) => {
        const token = runningToken();
        stopRunning(notice);
        try {
            await exclusive(KEY, async () => {
                // Another tab may have signed in anew.
                if ([token, null].includes(await readTokenIfPossible())) await erase(token);
            });
        } finally {
            tellOtherTabs(KEY);
            await sendSignOuts();
        }
    },
);

export const signOut = () => end({});

/** Takes up the stored session and settings. Rejects, and changes nothing, while the keychain cannot be read. */
export const restoreSession = () =>
    exclusive(KEY, async () => {
        const [record, token] = await Promise.all([readRecord(), readSecret(KEY)]);
        if (runningToken() && !(record && token === runningToken())) stopRunning(null);
        // Only now, as a sign-out elsewhere turns the lock off, which must not show this tab's figures.
        await loadSettings();
        if (runningToken()) return;
        if (record && token) return run(record, token);
        await erase(token);
        useSession.setState({ status: "signedOut" });
    });

/** For a keychain that goes on failing. Nothing is erased, so a later launch can still take the session up. */
export const offerSignIn = () => stopRunning(SIGN_IN_PROBLEMS.unreadable);

const tellOfFailedSignIn = ({ kind }) => {
    const { session } = useSession.getState();
    // A browser's Back button leads to the consent page even after a sign-in.
    if (session) {
        return showToast("You are already signed in. To use another account, sign out first.");
    }
    haptic("warning");
    useSession.setState({ notice: SIGN_IN_PROBLEMS[kind] ?? "Sign-in failed, try again." });
};

/** Signs in with the session that `getSession` gives. With none, as after a cancel, nothing changes. */
export const signInWith = async getSession => {
    useSession.setState({ isSigningIn: true });
    try {
        const session = await getSession();
        if (!session) return;
        const { accessToken, sellerId, sellerName } = session;
        const record = { sellerId, sellerName, signedInAt: new Date().toISOString() };
        await exclusive(KEY, async () => {
            if (runningToken()) stopRunning(null);
            await erase(await readTokenIfPossible());
            await writeSecret(KEY, accessToken);
            await appStorage.setItem(KEY, JSON.stringify(record));
            run(record, accessToken);
        });
        tellOtherTabs(KEY);
    } catch (error) {
        tellOfFailedSignIn(error);
    } finally {
        useSession.setState({ isSigningIn: false });
    }
};

export const signIn = () =>
    IS_BACKEND_URL_SAFE
        ? signInWith(askForSession)
        : useSession.setState({ notice: SIGN_IN_PROBLEMS.unsafe });

/** Follows the session and the settings in other tabs. Returns the function that stops that, and the session. */
export const watchSession = () => {
    const follow = () => restoreSession().catch(offerSignIn);
    const stops = [KEY, SETTINGS_KEY].map(subject => onWordFromOtherTabs(subject, follow));
    return () => {
        for (const stop of stops) stop();
        stopRunning(null);
        useSession.setState({ status: "starting" });
    };
};
