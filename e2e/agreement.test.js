import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../__tests__/support/stack.js";
import { DESKTOP, PHONE } from "./support/browser.js";
import { openApp, signedIn } from "./support/fixture.js";
import { busyShop, scrollBy, staysAt } from "./support/lists.js";

const showsSelected = (app, listId, text) =>
    eventually(async () => {
        const list = app.byId(listId);
        const selected = list.locator('[aria-current="true"]', { hasText: text });
        const [view, row] = [
            await list.boundingBox(),
            await selected.boundingBox({ timeout: 500 }),
        ];
        assert.ok(row.y >= view.y && row.y + row.height <= view.y + view.height, `at ${row.y}`);
    });

test("after a reload the list shows the row whose detail is open, in its own segment", async t => {
    const { app } = await signedIn(t, busyShop(), { viewport: DESKTOP });
    const openFarDownAndReload = async (listId, distance) => {
        const { name } = await scrollBy(app, listId, distance);
        await app.byText(name).click();
        await app.page.waitForURL(/\/app\/\w+\/./);
        await app.page.reload();
        await showsSelected(app, listId, name);
    };
    await app.tap("tab-transactions");
    await openFarDownAndReload("sale-list", 30_000);
    await app.tap("tab-products");
    await app.byRole("radio", "Draft").click();
    await openFarDownAndReload("product-list", 1500);
    assert.ok(await app.byRole("radio", "Draft").isChecked());
});

test("a newest sale opens beside its row, every time, and Back returns to the Dashboard", async t => {
    const shop = busyShop();
    const { email } = shop.sales.at(-4).buyer;
    const { app } = await signedIn(t, shop, { viewport: DESKTOP });
    for (let times = 0; times < 3; times++) {
        await app.byId("newest-sale").filter({ hasText: email }).click();
        await app.holds("sale-detail", new RegExp(email));
        await showsSelected(app, "sale-list", email);
        await app.page.goBack();
        await app.byId("dashboard").waitFor();
        assert.equal(app.page.url(), `${app.url}/`);
        await app.tap("card-all");
        await app.sees("Earlier");
        await app.tap("tab-dashboard");
    }
});

test("on a phone a newest sale opens over the Dashboard, and leaves the list where it was", async t => {
    const shop = busyShop();
    const { app } = await signedIn(t, shop, { viewport: PHONE });
    await app.tap("tab-transactions");
    const place = await scrollBy(app, "sale-list", 2000);
    await app.tap("tab-dashboard");
    for (const goBack of [() => app.byRole("button", "Back").click(), () => app.page.goBack()]) {
        await app.byId("newest-sale").first().click();
        await app.holds("sale-detail", new RegExp(shop.sales.at(-1).buyer.email));
        await goBack();
        await app.byId("dashboard").waitFor();
    }
    await app.tap("tab-transactions");
    await staysAt(app, "sale-list", place);
});

for (const [viewport, cover, wayOn] of [
    [PHONE, "newest-sale", "buyer-purchases"],
    [DESKTOP, "card-mrr", "tab-transactions"],
]) {
    test(`the browser's Back stays in the app after a tab is opened from a screen over the Dashboard, ${viewport.width} wide`, async t => {
        const { app } = await signedIn(t, busyShop(), { viewport });
        await app.byId(cover).first().click();
        await app.tap(wayOn);
        await app.page.waitForURL(`${app.url}/app/sales`);
        await app.page.goBack();
        await app.byId("dashboard").waitFor();
    });
}

test("a link that is opened while signed out is followed after sign-in, and not after the next", async t => {
    const shop = busyShop();
    const { id, buyer } = shop.sales[100];
    const { app } = await openApp(t, shop, { viewport: DESKTOP });
    await app.page.goto(`${app.url}/app/sales/${encodeURIComponent(id)}`);
    await app.answerConsent("Deny");
    await app.answerConsent("Approve");
    await app.holds("sale-detail", new RegExp(buyer.email));
    await showsSelected(app, "sale-list", buyer.email);
    await app.signOut();
    await app.signIn();
    assert.equal(app.page.url(), `${app.url}/`);
});
