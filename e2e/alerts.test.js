import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { signedIn } from "./support/fixture.js";

const withAlerts = async (t, shop) => {
    const { app, stack } = await signedIn(t, shop, { permissions: ["notifications"] });
    await app.isInstalled();
    await app.switchOn("Sale notifications");
    return Object.assign(app, { stack });
};

const shows = (app, title, body) =>
    eventually(async () => assert.deepEqual(await app.notifications(), [{ title, body }]));

test("an alert opens a sale with an awkward id and no name, and an unknown id is not found", async t => {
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

    for (const id of ["unknown%3D%3D", "changes", "summary"]) {
        await app.page.goto(`${app.url}/app/sales/${id}`);
        await app.sees("Sale not found.");
    }
});

test("a burst becomes one alert, which opens the list", async t => {
    const shop = emptyShop();
    const app = await withAlerts(t, shop);
    for (let sold = 0; sold < 4; sold++) shop.sell(shop.book);
    await shows(app, "4 new sales", "$40.00 in all");
    await app.tapNotification();
    await eventually(async () => assert.equal(await app.byId("sale-row").count(), 4));
});

test("a sale that was refunded while the app was offline is left out of the alert", async t => {
    const shop = emptyShop();
    const app = await withAlerts(t, shop);
    await app.context.setOffline(true);
    await app.page.reload();
    await app.tap("tab-dashboard");
    await app.byId("banner-offline").waitFor();
    const [refunded, kept] = [700, 900].map(price => shop.sell(shop.book, { price }));
    await app.stack.settled();
    shop.refund(refunded);
    await app.stack.settled();

    await app.context.setOffline(false);
    await shows(app, "New sale", "Book · $9.00");
    await app.tapNotification();
    await app.holds("sale-detail", new RegExp(kept.buyer.email));
});

test("with Gumroad slow, each test purchase is told as a test, and a renewal among them as a renewal", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club, ago(28 * DAY_MS));
    const app = await withAlerts(t, shop);
    app.stack.behaviour.latencyMs = 400;
    for (const price of [100, 200, 300]) shop.sell(shop.book, { type: "test", price });
    member.renew();
    await eventually(async () =>
        assert.deepEqual(
            (await app.notifications()).map(({ title, body }) => `${title}: ${body}`).sort(),
            [
                "Renewal: Club · $10.00",
                "Test purchase: Book · $1.00",
                "Test purchase: Book · $2.00",
                "Test purchase: Book · $3.00",
            ],
        ),
    );
});

test("the alerts switch shows that it is working while the server is slow", async t => {
    const { app } = await signedIn(t, emptyShop(), {
        permissions: ["notifications"],
        serviceWorkers: "block",
    });
    let answer;
    await app.page.route("**/push/register", route => (answer = () => route.continue()));
    await app.tap("tab-settings");
    await app.byRole("switch", "Sale notifications").click();
    await app.byId("working").waitFor();
    await eventually(() => answer());
    await app.byId("working").waitFor({ state: "detached" });
    assert.ok(await app.byRole("switch", "Sale notifications").isChecked());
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
