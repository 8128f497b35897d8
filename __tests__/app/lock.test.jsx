import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { HOUR_MS, passTime } from "../support/clock.js";
import {
    isOn,
    isRendered,
    launchSignedIn,
    press,
    relaunch,
    setAppState,
    showsTotal,
    switchOn,
    toggle,
    TOTAL,
} from "./phone/app.jsx";
import { cancelled, failure, keychain } from "./phone/keychain.js";

const SETTING = "Biometric lock";

const launchWithLock = async () => {
    await launchSignedIn();
    await switchOn(SETTING);
    await press("tab-dashboard");
    keychain.prompt.mockClear();
};

const leaveFor = async seconds => {
    await setAppState("inactive", "background");
    passTime(seconds * 1000);
    await setAppState("active");
};

/** Holds back the answer to the next prompt, and fails those after it. Returns the function that lets it arrive. */
const holdPrompt = () => {
    let pass;
    keychain.prompt.mockReturnValueOnce(new Promise(resolve => (pass = resolve)));
    keychain.prompt.mockRejectedValue(cancelled());
    return () => act(async () => pass());
};

test("61 seconds away prompts once, though the prompt itself makes the app inactive", async () => {
    await launchWithLock();
    await press("tab-transactions");
    await press("sale-row");
    const pass = holdPrompt();
    await leaveFor(61);
    await screen.findByText("Locked");
    expect(isRendered(TOTAL)).toBe(false);

    await setAppState("inactive", "active");
    await pass();
    await screen.findByTestId("sale-detail");
    await setAppState("inactive", "active");
    expect(keychain.prompt).toHaveBeenCalledTimes(1);
});

describe.each([
    ["unlocks", launchWithLock, () => leaveFor(61)],
    ["turns the lock on", launchSignedIn, () => toggle(SETTING, true)],
])(
    "a prompt that %s, passed just before an hour away, leaves the app locked",
    (_, open, prompt) => {
        test.each(["on leaving", "on waking", "after the return"])(
            "its answer arrives %s",
            async when => {
                await open();
                const pass = holdPrompt();
                await prompt();
                await setAppState("inactive", "background");
                if (when === "on leaving") await pass();
                passTime(HOUR_MS);
                if (when === "on waking") await pass();
                await setAppState("active");
                if (when === "after the return") await pass();
                await screen.findByText("Not unlocked. Try again.");
                expect(isRendered(TOTAL)).toBe(false);
                expect(keychain.prompt).toHaveBeenCalledTimes(2);
            },
        );
    },
);

test("a passcode screen that sends the app to the background unlocks with one prompt", async () => {
    await launchWithLock();
    const pass = holdPrompt();
    await leaveFor(61);
    await setAppState("background");
    passTime(20_000);
    await pass();
    await setAppState("active");
    await showsTotal(TOTAL);
    expect(keychain.prompt).toHaveBeenCalledTimes(1);
});

test("59 seconds away prompts for nothing, and the app switcher sees no figure", async () => {
    await launchWithLock();
    await setAppState("inactive");
    expect(screen.queryByTestId("total-all")).toBeNull();
    await leaveFor(59);
    await showsTotal(TOTAL);
    expect(keychain.prompt).not.toHaveBeenCalled();
});

test("a false 'active' neither unlocks after a cancel nor restarts the minute", async () => {
    await launchWithLock();
    keychain.prompt.mockRejectedValue(cancelled());
    await leaveFor(40);
    await leaveFor(40);
    await screen.findByText("Not unlocked. Try again.");
    await setAppState("inactive", "active", "background", "active");
    expect(isRendered(TOTAL)).toBe(false);
    expect(keychain.prompt).toHaveBeenCalledTimes(1);
});

test("setting the clock back does not skip the lock", async () => {
    await launchWithLock();
    keychain.prompt.mockRejectedValue(cancelled());
    await leaveFor(-3600);
    await screen.findByText("Locked");
});

test("a missing marker is no unlock, and a lockout offers Sign out without turning the lock off", async () => {
    await launchWithLock();
    keychain.prompt.mockRejectedValue(failure("E_BIOMETRIC_LOCKOUT"));
    relaunch(() => (keychain.biometry = null));
    await screen.findByTestId("sign-out");

    relaunch(() => keychain.items.delete("sales-dashboard.lock"));
    await press("sign-out");
    expect(isRendered(TOTAL)).toBe(false);
    await press("sign-out-confirm");
    await screen.findByTestId("sign-in");
});

test("the lock stays off unless a prompt really protects it", async () => {
    await launchSignedIn();
    if (Platform.OS === "android") keychain.hasStrongBiometrics = false;
    else keychain.prompt.mockRejectedValue(cancelled());
    await toggle(SETTING, true);
    await screen.findByText(/lock couldn't be changed/);
    expect(isOn(SETTING)).toBe(false);
    expect(keychain.items.has("sales-dashboard.lock")).toBe(false);
});

test("with no biometrics the toggle is disabled and says why", async () => {
    keychain.biometry = null;
    await launchSignedIn();
    await press("tab-settings");
    await screen.findByText("No face or fingerprint is set up on this device");
    await waitFor(() =>
        expect(screen.UNSAFE_getByProps({ title: SETTING, disabled: true })).toBeTruthy(),
    );
});
