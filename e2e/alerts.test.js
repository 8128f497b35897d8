import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { signedIn } from "./support/fixture.js";

const withAlerts = async (t, shop) => {
    const { app } = await signedIn(t, shop, { permissions: ["notifications"] });
    await app.isInstalled();
    await app.switchOn("Sale notifications");
    return app;
};

const shows = (app, title, body) =>
    eventually(async () => assert.deepEqual(await app.notifications(), [{ title, body }]));

test("case 11: an alert opens a sale with an awkward id and no name, and an unknown id is not found", async t => {
    const shop = emptyShop();
    const app = await withAlerts(t, shop);
    shop.sell(shop.book, {
        id: "-Ab_cD3fGh1jKlMnOpQrSt==",
        orderId: 418_273_645,
        buyer: { email: "plain@example.com" },
    });
    await shows(app, "New sale", "Book · $10.00");
    await app.tapNotification();
    await app.holds("sale-detail", /plain@example\.com.*Country\nNot given.*418273645/s);

    await app.page.goto(`${app.url}/app/sales/unknown%3D%3D`);
    await app.sees("Sale not found.");
});

test("a burst becomes one alert, which opens the list", async t => {
    const shop = emptyShop();
    const app = await withAlerts(t, shop);
    for (let sold = 0; sold < 4; sold++) shop.sell(shop.book);
    await shows(app, "4 new sales", "Open the app to see them.");
    await app.tapNotification();
    await eventually(async () => assert.equal(await app.byId("sale-row").count(), 4));
});

test("the sale that crosses the limit alerts with no product or amount", async t => {
    const shop = emptyShop();
    const app = await withAlerts(t, shop);
    shop.sell(shop.book, { price: 15_000 });
    await shows(app, "New sale", "Open the app to see it.");
});

test("denied permission keeps the toggle off and says what to do", async t => {
    const { app } = await signedIn(t, emptyShop(), { permissions: [] });
    await app.tap("tab-settings");
    await app.byRole("switch", "Sale notifications").click();
    await app.sees("Allow notifications in system settings");
    assert.equal(await app.byRole("switch", "Sale notifications").isChecked(), false);
    assert.ok(await app.byRole("switch", "Biometric lock").isDisabled());
});
