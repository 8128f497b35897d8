import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import {
    isOn,
    isRendered,
    launch,
    launchSignedIn,
    press,
    pullToRefresh,
    relaunch,
    setAppState,
    showsTotal,
    signIn,
    TOTAL,
} from "./phone/app.jsx";
import { backend } from "./phone/backend.js";
import { failure, keychain } from "./phone/keychain.js";
import { databases, wipeAppData } from "./phone/storage.js";

const FAILED = "Sign-in failed, try again.";
const { authorize } = NativeModules.RNAppAuth;

const CANCEL = Platform.select({
    ios: {
        code: "authentication_failed",
        message: "The operation couldn’t be completed. (org.openid.appauth.general error -3.)",
    },
    android: { code: "authentication_error", message: "User cancelled flow" },
});

const tokensAtGumroad = count =>
    waitFor(async () => expect(await backend("tokenCount")).toBe(count));

test("sign-in leaves the code to the backend, and keeps the token in this device's keychain alone", async () => {
    await launchSignedIn();
    const [, redirectUrl, , clientSecret, scopes, , , skipCodeExchange] = authorize.mock.calls[0];
    expect([redirectUrl, clientSecret, scopes, skipCodeExchange]).toEqual([
        "salesdashboard://oauth",
        undefined,
        ["view_sales"],
        true,
    ]);
    const { password, accessible } = keychain.items.get("sales-dashboard.session");
    expect(accessible).toMatch(/ThisDeviceOnly$/);
    expect(
        Object.values(databases)
            .flatMap(({ values }) => [...values.values()])
            .join(),
    ).not.toContain(password);

    relaunch();
    await showsTotal(TOTAL);
});

test("a cancel changes nothing, a refusal and a missing browser are told, and the button works again", async () => {
    launch();
    authorize.mockRejectedValueOnce(Object.assign(new Error(), CANCEL));
    await press("sign-in");
    await waitFor(() => expect(authorize).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByTestId("sign-in")).toBeEnabled());
    expect(screen.queryByRole("alert")).toBeNull();

    authorize.mockRejectedValueOnce(failure("access_denied"));
    await press("sign-in");
    await screen.findByText(FAILED);
    authorize.mockRejectedValueOnce(failure("browser_not_found"));
    await press("sign-in");
    await screen.findByText(/needs a web browser/);
    await signIn();
});

test("a token left by an earlier install signs nobody in, and is revoked", async () => {
    await launchSignedIn();
    relaunch(wipeAppData);
    await screen.findByTestId("sign-in");
    await tokensAtGumroad(0);
    await waitFor(() => expect(keychain.items.size).toBe(0));
});

test("a token that cannot be decrypted leads to sign-in, with no old figures", async () => {
    await launchSignedIn();
    relaunch(
        () =>
            (keychain.readError = failure(
                "E_INTERNAL_ERROR",
                "Decryption failed: Authentication tag verification failed.",
            )),
    );
    await screen.findByTestId("sign-in");
    expect(databases.cache.values.size).toBe(0);
});

test("stored values of the wrong shape give way to the defaults, and hold up no sign-out", async () => {
    await launchSignedIn();
    const store = (key, value) => databases.settings.values.set(key, JSON.stringify(value));
    relaunch(() => {
        store("settings", { theme: "constructor", haptics: false, saleAlerts: [], pushToken: {} });
        keychain.items.set("sales-dashboard.signed-out", { password: "[null, 7]" });
    });
    await press("tab-settings");
    expect(await screen.findByRole("radio", { name: "System" })).toBeChecked();
    expect([isOn("Haptics"), isOn("Sale notifications")]).toEqual([false, false]);

    relaunch(() => store("session", { sellerId: 1, sellerName: {} }));
    await screen.findByTestId("sign-in");
    await tokensAtGumroad(0);
});

test("a read while the phone is locked is tried again, and wipes nothing", async () => {
    await launchSignedIn();
    await backend("stopBackend");
    relaunch(() => (keychain.readError = failure("E_AUTH_INTERACTION_NOT_ALLOWED")));
    await act(() => new Promise(resolve => setTimeout(resolve, 200)));
    expect(screen.queryByTestId("sign-in")).toBeNull();
    expect(isRendered(TOTAL)).toBe(false);

    keychain.readError = null;
    await showsTotal(TOTAL);
});

test("a Keystore error erases nothing: one that passes is outwaited, and one that lasts offers sign-in", async () => {
    await launchSignedIn();
    const keystoreIsBusy = () =>
        (keychain.readError = failure("E_INTERNAL_ERROR", "Keystore operation failed"));
    relaunch(keystoreIsBusy);
    await act(() => new Promise(resolve => setTimeout(resolve, 200)));
    expect(screen.queryByTestId("sign-in")).toBeNull();
    keychain.readError = null;
    await showsTotal(TOTAL);

    relaunch(keystoreIsBusy);
    await screen.findByText(/storage can't be read/);
    expect(isRendered(TOTAL)).toBe(false);
    relaunch(() => (keychain.readError = null));
    await showsTotal(TOTAL);
});

test("a sign-out ends the session and revokes its token, though the app's storage fails", async () => {
    await launchSignedIn();
    for (const storage of Object.values(databases)) {
        for (const call of ["removeItem", "clear"]) {
            jest.spyOn(storage, call).mockRejectedValueOnce(new Error("The database is closed."));
        }
    }
    for (const testId of ["tab-settings", "sign-out", "sign-out-confirm"]) await press(testId);
    await screen.findByText(/Some data couldn't be removed/);
    await tokensAtGumroad(0);
    relaunch();
    await screen.findByTestId("sign-in");
    await waitFor(() => expect(databases.cache.values.size).toBe(0));
});

test("an error page from Gumroad keeps the session, and a dead token ends it", async () => {
    await launchSignedIn();
    await backend("behave", { fault: "502" });
    await setAppState("background", "active");
    await screen.findByText(/Retrying in 2 s/);
    await showsTotal(TOTAL);

    await backend("revokeApp");
    await showsTotal(TOTAL);
    await backend("behave", { fault: "" });
    await screen.findByText("Session ended.");
    await waitFor(() => expect(databases.cache.values.size).toBe(0));
});

test("a refresh fetches, and the banner clears, whatever NetInfo says", async () => {
    await launchSignedIn();
    const [[report]] = NetInfo.addEventListener.mock.calls.slice(-1);
    await backend("stopBackend");
    await act(async () =>
        [true, false].forEach(isConnected => report({ isConnected, isInternetReachable: false })),
    );
    await screen.findByTestId("banner-offline");

    await backend("sell");
    await backend("startBackend");
    await act(async () => report({ isConnected: null, isInternetReachable: null }));
    await pullToRefresh();
    await showsTotal("$53.21");
    expect(screen.queryByTestId("banner-offline")).toBeNull();
});

test("a return to the foreground refreshes", async () => {
    await launchSignedIn();
    await backend("behave", { webhookCopies: 0 });
    await setAppState("inactive", "background");
    await backend("sell");
    await setAppState("active");
    await showsTotal("$53.21");
});

test("a sign-out with the backend down wipes at once, and lands at the next launch", async () => {
    await launchSignedIn();
    await backend("stopBackend");
    for (const testId of ["tab-settings", "sign-out", "sign-out-confirm"]) await press(testId);
    await waitFor(() => expect([...keychain.items.keys()]).toEqual(["sales-dashboard.signed-out"]));
    expect(databases.cache.values.size).toBe(0);

    await backend("startBackend");
    relaunch();
    await tokensAtGumroad(0);
});
