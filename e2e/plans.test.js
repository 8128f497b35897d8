import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { openApp, signedIn } from "./support/fixture.js";

const DAY_MS = 86_400_000;

test("a cancelled or failed purchase changes nothing, and small plans are marked", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, { price: 100_000 });
    const { app } = await signedIn(t, shop);
    await app.byRole("button", "See plans").click();
    await app.holds("plan-launch", /3-day free trial\nToo small/);
    await app.holds("plan-growth", /3-day free trial$/);

    await app.tap("plan-growth");
    await app.page.getByText("nothing is charged").waitFor();
    await app.tap("store-cancel");
    await app.tap("plan-growth");
    await app.tap("store-fail");
    await app.sees("The purchase failed. Nothing was charged.");
    await app.byRole("button", "Back").click();
    await app.tap("tab-settings");
    await app.holds("current-plan", /Free\n.*\$1,000 of \$150/);
});

test("a trial turns active, and once cancelled falls back to Free", async t => {
    const { app } = await openApp(t, emptyShop());
    await app.page.clock.install();
    await app.signIn();
    await app.buy("growth");
    await app.page.clock.fastForward(3 * DAY_MS);
    await app.holds("current-plan", /Growth\n/);

    for (const testId of ["upgrade", "cancel-subscription", "cancel-subscription-confirm"]) {
        await app.tap(testId);
    }
    await app.page.getByText(/^Cancelled\./).waitFor();
    await app.byRole("button", "Back").click();
    for (const days of [16, 16]) await app.page.clock.fastForward(days * DAY_MS);
    await app.holds("current-plan", /Free/);
});

test("settings survive a restart, and five failed unlocks offer Sign out", async t => {
    const { app } = await openApp(t, emptyShop());
    const { knowsFinger } = await app.addFingerprintReader();
    await app.signIn();
    await app.switchOn("Biometric lock");
    await app.byRole("radio", "Dark").click();
    await app.byRole("switch", "Haptics").click();
    await app.page.waitForFunction(() => document.documentElement.style.colorScheme === "dark");
    await app.stored();
    await app.page.reload();
    assert.ok(await app.byRole("radio", "Dark").isChecked());
    assert.equal(await app.byRole("switch", "Haptics").isChecked(), false);

    await knowsFinger(false);
    await app.page.reload();
    await app.sees("Not unlocked. Try again.");
    for (let failures = 1; failures < 5; failures++) {
        assert.equal(await app.byId("sign-out").count(), 0);
        await app.tap("unlock");
    }
    await app.tap("sign-out");
    await app.tap("sign-out-confirm");
    await app.byId("sign-in").waitFor();
});
