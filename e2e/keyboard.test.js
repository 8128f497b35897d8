import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, HOUR_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { DESKTOP, PHONE } from "./support/browser.js";
import { signedIn } from "./support/fixture.js";
import { busyShop, focusedIn, hasFocusOn } from "./support/lists.js";

/** Tabs to the control of this name, and presses `key` on it. */
const pressOn = async (app, name, key) => {
    for (let presses = 0; presses < 60; presses++) {
        await app.page.keyboard.press("Tab");
        if (name.test(await focusedIn(app))) return key && app.page.keyboard.press(key);
    }
    assert.fail(`${name} cannot be reached`);
};

test("the keyboard reaches and works every kind of control, and none on a covered screen", async t => {
    const { app } = await signedIn(t, smallShop());
    const press = (name, key) => pressOn(app, name, key);
    await press(/^Transactions$/, "Enter");
    await press(/^Icon Pack, \$6\.00/, "Enter");
    await app.byId("sale-detail").waitFor();
    await assert.rejects(press(/^Icon Pack, |^All time/, "Enter"), /cannot be reached/);
    await press(/^Back$/, "Space");
    await press(/^Settings$/, "Enter");
    await press(/^Dark$/, "Space");
    await press(/^Haptics$/, "Space");
    assert.ok(await app.byRole("radio", "Dark").isChecked());
    assert.equal(await app.byRole("switch", "Haptics").isChecked(), false);
    await press(/Upgrade/, "Enter");
    await app.byId("plan-indie").waitFor();
    await assert.rejects(press(/^Dashboard$/, "Enter"), /cannot be reached/);
});

test("Tab goes through every sale in order, Back returns to the row, and the last row leads out", async t => {
    const shop = emptyShop();
    for (let hours = 70; hours > 0; hours--) {
        shop.sell(shop.book, { price: 1, ...ago(hours * 20 * HOUR_MS) });
    }
    const emails = shop.sales.map(({ buyer }) => buyer.email).reverse();
    const { app } = await signedIn(t, shop);
    await app.tap("tab-transactions");
    await app.sees(emails[0]);
    await pressOn(app, /^Refresh$/);
    const isOn = text => hasFocusOn(app, text);
    await pressOn(app, /^Book/);
    for (const [place, email] of emails.entries()) {
        await isOn(email);
        if (place === 40) {
            await app.page.keyboard.press("Enter");
            await isOn("Back");
            await app.page.keyboard.press("Enter");
            await isOn(email);
            await app.page.keyboard.press("ArrowUp");
            await isOn(emails[39]);
            await app.page.keyboard.press("ArrowDown");
        }
        await app.page.keyboard.press("Tab", { delay: 30 });
    }
    await isOn("Dashboard");
    await app.page.keyboard.press("Shift+Tab");
    await isOn(emails.at(-1));
});

for (const viewport of [PHONE, DESKTOP]) {
    test(`Enter on a row moves to its detail and Escape returns, ${viewport.width} wide`, async t => {
        const shop = busyShop();
        const { app } = await signedIn(t, shop, { viewport });
        const { keyboard } = app.page;
        const openAndReturn = async (detailId, text) => {
            await keyboard.press("ArrowDown");
            for (let times = 0; times < 2; times++) {
                await keyboard.press("Enter");
                await app.holds(detailId, new RegExp(text));
                const first =
                    viewport === PHONE ? app.byRole("button", "Back") : app.byId(detailId);
                await first.and(app.page.locator(":focus")).waitFor();
                await keyboard.press("Escape");
                await hasFocusOn(app, text);
            }
        };
        await pressOn(app, /^Transactions$/, "Enter");
        await app.byId("sale-row").first().focus();
        await openAndReturn("sale-detail", shop.sales.at(-2).buyer.email);
        await openAndReturn("sale-detail", shop.sales.at(-3).buyer.email);
        await app.tap("tab-products");
        await pressOn(app, /^Book/);
        await openAndReturn("product-detail", "Club");
    });
}
