import Clipboard from "@react-native-clipboard/clipboard";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { trigger } from "react-native-haptic-feedback";
import { Push } from "../../src/Device/push.js";
import { signOut } from "../../src/stores/session.js";
import { saveSettings, useSettings } from "../../src/stores/settings.js";
import { passTime } from "../support/clock.js";
import {
    isOn,
    isRendered,
    launchSignedIn,
    press,
    pullToRefresh,
    relaunch,
    setAppState,
    switchOn,
    toggle,
} from "./phone/app.jsx";
import { backend } from "./phone/backend.js";
import { keychain } from "./phone/keychain.js";
import { tapNotification, tray } from "./phone/notifee.js";
import { databases } from "./phone/storage.js";

const SETTING = "Sale notifications";
const buyer = { email: "second@example.com" };

const alertFor = async details => {
    await backend("sell", { buyer, ...details });
    await waitFor(() => expect(tray.shown.size).toBe(1));
    return [...tray.shown.values()][0];
};

const leaveUntilLocked = async () => {
    await launchSignedIn();
    await switchOn(SETTING);
    await switchOn("Biometric lock");
    await setAppState("background");
    passTime(61_000);
};

test("an alert names the product as text, and a tap opens the sale", async () => {
    await backend("renameBook", "<b>Tips</b> & Tricks");
    await launchSignedIn();
    await switchOn(SETTING);
    const alert = await alertFor();
    const name =
        Platform.OS === "android" ? "&lt;b&gt;Tips&lt;/b&gt; &amp; Tricks" : "<b>Tips</b> & Tricks";
    expect([alert.title, alert.body]).toEqual(["New sale", `${name} · $10.00`]);

    await act(async () => tapNotification(alert));
    await screen.findByText(buyer.email);
    expect(screen.getByTestId("sale-detail")).toBeOnTheScreen();
});

test("an alert makes the default sound, on a phone that has 0.1.0's silent channel too", async () => {
    await launchSignedIn();
    await switchOn(SETTING);
    await screen.findByText("Only while the app is on screen");
    const { ios, android } = await alertFor();
    const sounds = Platform.OS === "ios" ? [ios] : [...tray.channels.values()];
    expect(sounds.map(({ sound }) => sound)).toEqual(["default"]);
    expect(tray.channels.has(android?.channelId)).toBe(Platform.OS === "android");
});

test("a push that starts the app with no screen shows an alert, unless alerts are off", async () => {
    await launchSignedIn();
    await switchOn(SETTING);
    screen.unmount();
    useSettings.setState(useSettings.getInitialState());
    await Push.emit({ saleId: "first" });
    expect([...tray.shown.values()]).toMatchObject([
        { title: "New sale", data: { saleId: "first" } },
    ]);

    await saveSettings({ saleAlerts: false });
    await Push.emit({ saleId: "second" });
    expect(tray.shown.size).toBe(1);
});

test("a tap with the app closed leads through the lock to an uncached sale, once, and Back to the list", async () => {
    await leaveUntilLocked();
    const alert = await alertFor({ type: "test" });
    expect(alert.body).toBe("Open the app to see it.");

    let pass;
    keychain.prompt.mockReturnValue(new Promise(resolve => (pass = resolve)));
    relaunch(() => tapNotification(alert, { isClosed: true }));
    await setAppState("active");
    await screen.findByText("Locked");
    expect(isRendered(buyer.email)).toBe(false);

    pass();
    await screen.findByText(buyer.email);
    fireEvent.press(screen.getByLabelText("Back"));
    await screen.findByTestId("sale-row");
    expect(isRendered(buyer.email)).toBe(false);
});

test("while the app is locked, a free trial still alerts as one", async () => {
    await leaveUntilLocked();
    await backend("subscribe", { type: "trial" });
    await waitFor(() => expect(tray.shown.size).toBe(1));
    expect([...tray.shown.values()]).toMatchObject([
        { title: "New free trial", body: "Open the app to see it." },
    ]);
});

test("no alert shows once a sign-out has begun", async () => {
    await launchSignedIn();
    await switchOn(SETTING);
    let finishWiping;
    jest.spyOn(databases.cache, "clear").mockReturnValueOnce(
        new Promise(resolve => (finishWiping = resolve)),
    );
    const earlier = Push.emit({ saleId: "earlier", isTest: true });
    const signedOut = signOut();
    await Promise.all([earlier, Push.emit({ saleId: "later" })]);
    const shownCount = tray.shown.size;
    finishWiping();
    await signedOut;
    expect(shownCount).toBe(0);
});

test("the switch blames the connection only when that is what failed", async () => {
    await launchSignedIn();
    databases.settings.writesBeforeFailure = 0;
    await toggle(SETTING, true);
    await screen.findByText("Couldn't change sale notifications.");
    await backend("stopBackend");
    await toggle(SETTING, true);
    await screen.findByText("Couldn't change sale notifications. Check your connection.");
});

test("permission that is denied, or taken away later, keeps the toggle off", async () => {
    await launchSignedIn();
    tray.isAllowed = false;
    await toggle(SETTING, true);
    await screen.findByText("Allow notifications in system settings");
    expect(isOn(SETTING)).toBe(false);
    relaunch();
    await press("tab-settings");
    await screen.findByText("Allow notifications in system settings");

    tray.isAllowed = true;
    await switchOn(SETTING);
    tray.isAllowed = false;
    await setAppState("background", "active");
    await waitFor(() => expect(isOn(SETTING)).toBe(false));
});

test("haptics mark a refresh, a copy, a purchase and an error, and none play once they are off", async () => {
    await launchSignedIn();
    const buy = async answer => {
        for (const testId of ["tab-settings", "upgrade", "plan-launch", answer]) {
            await press(testId);
        }
    };
    await pullToRefresh();
    await press("tab-transactions");
    await press("sale-row");
    fireEvent(await screen.findByTestId("buyer-email"), "longPress");
    expect(Clipboard.setString).toHaveBeenCalledWith("first@example.com");
    await buy("store-fail");
    await screen.findByText(/purchase failed/);
    await press("plan-launch");
    await press("store-confirm");
    await screen.findByTestId("current-plan");
    expect(trigger.mock.calls.flat()).toEqual([
        "impactLight",
        "impactLight",
        "notificationWarning",
        "notificationSuccess",
    ]);

    await toggle("Haptics", false);
    await pullToRefresh();
    expect(trigger).toHaveBeenCalledTimes(4);
});
