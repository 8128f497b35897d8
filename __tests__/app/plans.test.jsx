import { screen } from "@testing-library/react-native";
import { DAY_MS, passTime } from "../support/clock.js";
import { launchSignedIn, press, relaunch, setAppState, signIn } from "./phone/app.jsx";
import { backend } from "./phone/backend.js";
import { keychain } from "./phone/keychain.js";
import { databases, wipeAppData } from "./phone/storage.js";

const STORE_RECORD = "sales-dashboard.local-store-receipts";

const buy = async planId => {
    for (const testId of ["tab-settings", "upgrade", `plan-${planId}`, "store-confirm"]) {
        await press(testId);
    }
    await screen.findByTestId("current-plan");
};

const relaunchWithReceipt = receipt =>
    relaunch(() => {
        const text = JSON.stringify(receipt);
        keychain.items.set(STORE_RECORD, { password: text });
        databases.settings.values.set("receipt", text);
    });

const restoreFromFree = async outcome => {
    await press("tab-settings");
    await screen.findByText("Free");
    await press("restore");
    await screen.findByText(outcome);
};

/** As on a new phone, or on Android, where the keychain goes with the app. */
const signInWithNothingStored = async () => {
    relaunch(() => {
        wipeAppData();
        keychain.items.clear();
    });
    await signIn();
};

test("a receipt that outlasts a reinstall in the keychain is restored with the backend down", async () => {
    await launchSignedIn();
    await buy("lifetime");
    relaunch(wipeAppData);
    await signIn();
    await backend("stopBackend");
    await restoreFromFree("Lifetime");
});

test("with no receipt here and the backend down, Restore does not say that nothing was bought", async () => {
    await launchSignedIn();
    await backend("stopBackend");
    await restoreFromFree("Couldn't restore purchases. Check your connection.");
});

test("an earlier release's receipt is copied at launch, and restored on another phone", async () => {
    await launchSignedIn();
    relaunchWithReceipt({
        planId: "indie",
        purchasedAt: Date.now() - 9 * DAY_MS,
        cancelledAt: null,
    });
    await backend("waitForReceipt");
    await signInWithNothingStored();
    await restoreFromFree("Indie");
});

test("a damaged receipt is Free, and Restore brings the plan back", async () => {
    await launchSignedIn();
    await buy("lifetime");
    await backend("waitForReceipt");
    const purchasedAt = Date.now();
    for (const receipt of [
        { planId: "platinum", purchasedAt },
        { planId: "launch", purchasedAt: "soon" },
        { planId: "launch", purchasedAt, paidFor: { planId: "gold", until: purchasedAt + DAY_MS } },
        7,
    ]) {
        relaunchWithReceipt(receipt);
        await restoreFromFree("Lifetime");
    }
});

test("a trial that ended in the background has ended on return", async () => {
    await launchSignedIn();
    await buy("launch");
    await screen.findByText("Launch (trial)");
    await setAppState("background");
    passTime(3 * DAY_MS);
    await setAppState("active");
    expect(screen.getByText("Launch")).toBeOnTheScreen();
});
