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

test("a failure is no longer told once the retry has succeeded, and Lifetime is offered no upgrade", async t => {
    const { app } = await signedIn(t, emptyShop());
    const failure = app.byText("The purchase failed. Nothing was charged.");
    for (const testId of ["tab-settings", "upgrade", "plan-lifetime", "store-fail"]) {
        await app.tap(testId);
    }
    await failure.waitFor();
    for (const testId of ["plan-lifetime", "store-confirm"]) await app.tap(testId);
    await app.holds("current-plan", /Lifetime/);
    assert.equal(await failure.isVisible(), false);
    assert.equal(await app.page.getByText(/upgrade/i).count(), 0);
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

test("a double tap buys nothing, a plan that is too small says so, and there is one trial", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, { price: 100_000 });
    const { app } = await signedIn(t, shop);
    await app.byRole("button", "See plans").click();
    await app.tap("plan-growth");
    const confirm = await app.byId("store-confirm").boundingBox();
    await app.tap("store-cancel");
    const card = await app.byId("plan-growth").boundingBox();
    await app.page.mouse.click(card.x + 50, card.y + 20);
    await app.page.mouse.click(confirm.x + 50, confirm.y + 20, { delay: 100 });
    await app.byRole("button", "Start free trial").click();
    await app.holds("total-all", "$1,000.00");

    for (const testId of ["tab-settings", "upgrade", "plan-launch"]) await app.tap(testId);
    await app.page.getByText(/^Launch is too small[^]*trial goes on as Launch until/).waitFor();
    await app.byRole("button", "Buy anyway").waitFor();
    assert.equal(await app.page.getByText("3-day free trial").count(), 0);
});

test("after a write fails, what the app says agrees with the switch and the store", async t => {
    const { app } = await openApp(t, emptyShop());
    await app.addFingerprintReader();
    await app.signIn();
    await app.page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;
        window.isFull = true;
        IDBObjectStore.prototype.put = function (...values) {
            if (window.isFull && this.transaction.db.name === "settings") {
                throw new Error("The disk is full.");
            }
            return put.apply(this, values);
        };
    });
    await app.tap("tab-settings");
    await app.byRole("switch", "Biometric lock").click();
    await app.sees("The lock couldn't be changed, so it is as it was.");
    assert.equal(await app.byRole("switch", "Biometric lock").isChecked(), false);

    for (const testId of ["upgrade", "plan-lifetime", "store-confirm"]) await app.tap(testId);
    await app.sees(
        "The store has the change, but this device couldn't save it. Use Restore purchases.",
    );
    await app.page.evaluate(() => (window.isFull = false));
    await app.byRole("button", "Back").click();
    await app.tap("restore");
    await app.holds("current-plan", /Lifetime/);
});
