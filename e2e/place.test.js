import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS } from "../__tests__/support/clock.js";
import { eventually } from "../__tests__/support/stack.js";
import { generateShop } from "../sandbox/generatedShop.js";
import { DESKTOP, PHONE, TABLET } from "./support/browser.js";
import { openApp, signedIn } from "./support/fixture.js";
import { busyShop, scrollBy, staysAt } from "./support/lists.js";
import { withLock } from "./support/withLock.js";

test("the list of sales keeps its place through late sales, the lock and every layout", async t => {
    const shop = busyShop();
    const { app, stack, lockAndUnlock } = await withLock(t, shop);
    await app.tap("tab-dashboard");
    await app.tap("card-all");
    await app.sees("Earlier");
    const place = await scrollBy(app, "sale-list", 20_030);
    for (const days of [0, 40, 120]) shop.sell(shop.book, { price: 1, ...ago(days * DAY_MS) });
    await stack.settled();
    await staysAt(app, "sale-list", place);
    await lockAndUnlock();
    await staysAt(app, "sale-list", place);
    for (const viewport of [TABLET, DESKTOP, PHONE]) {
        await app.page.setViewportSize(viewport);
        await staysAt(app, "sale-list", place);
    }
    await app.tap("tab-transactions");
    await app.sees(shop.sales.at(-3).buyer.email);
});

test("turning a tablet moves no list, wherever it began", async t => {
    const upright = { width: 768, height: 1024 };
    const shop = generateShop({ sales: 3000, subscribers: 300, products: 60 });
    const { app } = await signedIn(t, shop, { viewport: upright });
    await app.buy("indie");
    const scrollOpenAndTurn = async (listId, distance) => {
        const place = await scrollBy(app, listId, distance);
        await app.byText(place.name).first().click();
        for (const viewport of [{ width: 1024, height: 768 }, upright]) {
            await app.page.setViewportSize(viewport);
            await staysAt(app, listId, place);
        }
    };
    await app.tap("tab-dashboard");
    await app.tap("card-all");
    await scrollOpenAndTurn("sale-list", 1000);
    // This list begins under no heading, and meets its first on the way up.
    await scrollOpenAndTurn("sale-list", 2000);
    await app.page.reload();
    await app.page.locator('[data-row][aria-current="true"]').waitFor();
    await scrollOpenAndTurn("sale-list", -5000);
    await app.tap("tab-products");
    await scrollOpenAndTurn("product-list", 1000);
});

test("each segment keeps its own place", async t => {
    const shop = busyShop();
    for (let made = 0; made < 40; made++) shop.addProduct({ name: `Zine ${100 + made}` });
    const { app } = await signedIn(t, shop);
    await app.tap("tab-products");
    const places = { Published: await scrollBy(app, "product-list", 1500) };
    await app.byRole("radio", "Draft").click();
    places.Draft = await scrollBy(app, "product-list", 600);
    for (const [segment, place] of Object.entries(places)) {
        await app.byRole("radio", segment).click();
        await staysAt(app, "product-list", place);
    }
});

test("Draft and its place outlast the lock and every layout, and the open tab scrolls to the top", async t => {
    const { app, lockAndUnlock } = await withLock(t, busyShop());
    await app.tap("tab-products");
    await app.byRole("radio", "Draft").click();
    const place = await scrollBy(app, "product-list", 1030);
    await lockAndUnlock();
    await staysAt(app, "product-list", place);
    for (const viewport of [TABLET, DESKTOP]) {
        await app.page.setViewportSize(viewport);
        await staysAt(app, "product-list", place);
    }
    await app.tap("tab-products");
    await staysAt(app, "product-list", { name: "Draft 100", y: 4 });
});

test("unlocking returns to the sale that was open, after an alert and after a Dashboard card", async t => {
    const shop = busyShop();
    const { app, lockAndUnlock } = await withLock(t, shop, { permissions: ["notifications"] });
    await app.isInstalled();
    await app.switchOn("Sale notifications");
    const alerted = shop.sell(shop.book);
    await eventually(async () => assert.equal((await app.notifications()).length, 1));
    await app.tapNotification();
    await app.holds("sale-detail", new RegExp(alerted.buyer.email));
    const { email } = shop.sales.at(-2).buyer;
    const outlastsTheLock = async () => {
        await app.byId("sale-row").filter({ hasText: email }).click();
        for (let times = 0; times < 2; times++) {
            await lockAndUnlock();
            await app.page.waitForTimeout(300);
            assert.match(await app.byId("sale-detail").innerText(), new RegExp(email));
        }
        await app.byRole("button", "Back").click();
    };
    await app.byRole("button", "Back").click();
    await outlastsTheLock();
    await app.tap("tab-dashboard");
    await app.tap("card-today");
    await outlastsTheLock();
});

for (const viewport of [PHONE, DESKTOP]) {
    test(`the browser's Back returns to the open sale and takes a dialog away, ${viewport.width} wide`, async t => {
        const { app } = await openApp(t, busyShop(), { viewport });
        await app.signIn();
        await app.tap("tab-transactions");
        await app.byId("sale-row").first().click();
        await app.byId("sale-detail").waitFor();
        await app.tap("tab-settings");
        await app.tap("sign-out");
        await app.byId("sign-out-confirm").waitFor();
        await app.page.goBack();
        await app.page.getByTestId("sign-out-confirm").waitFor({ state: "detached" });
        await app.byId("sale-detail").waitFor();
    });
}

test("a locked tab opens when another turns the lock off, but not when another signs out", async t => {
    const { app, lock } = await withLock(t, busyShop());
    const other = await app.anotherTab();
    // This reader does not hold the passkey.
    await other.addFingerprintReader();
    await other.page.reload();
    await other.sees("Not unlocked. Try again.");
    await app.page.bringToFront();
    await app.byRole("switch", "Biometric lock").click();
    await other.holds("total-all", "$7.00");

    await app.switchOn("Biometric lock");
    await lock();
    await app.page.evaluate(() =>
        new MutationObserver(
            () => (window.sawTabs ||= Boolean(document.querySelector('[data-testid^="tab-"]'))),
        ).observe(document, { childList: true, subtree: true }),
    );
    await other.page.bringToFront();
    await other.signOut();
    await app.byId("sign-in").waitFor();
    assert.equal(await app.page.evaluate(() => window.sawTabs), false);
});
