import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS, HOUR_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { newShop, smallShop } from "../sandbox/sampleShops.js";
import { openApp, signedIn } from "./support/fixture.js";

const shopWith = (...prices) => {
    const shop = emptyShop();
    for (const price of prices) shop.sell(shop.book, { price });
    return shop;
};

test("sign in: the totals match the platform, or are zero for a new account", async t => {
    const [small, fresh] = [smallShop(), newShop()];
    const { app } = await openApp(t, [small, fresh]);
    await app.signIn(small);
    await app.sees("Welcome, Paper Lantern Studio");
    await app.showsFiguresOf(small);

    await app.signOut();
    await app.signIn(fresh);
    for (const figure of ["today", "month", "all", "mrr"]) {
        await app.holds(`total-${figure}`, "$0.00");
    }
    await app.sees("No sales yet.");
});

test("today's total: two sales today and one yesterday", async t => {
    const shop = shopWith(1200, 850);
    shop.sell(shop.book, ago(DAY_MS));
    const { app } = await signedIn(t, shop);
    await app.holds("total-today", "$20.50");
    await app.holds("card-today", /2 sales/);
    await app.holds("last-updated", /Today starts at midnight, local time/);
});

test("refund excluded: a refresh finds it though no webhook came", async t => {
    const shop = emptyShop();
    const refunded = shop.sell(shop.book, { price: 2500, ...ago(3 * DAY_MS) });
    for (let sold = 0; sold < 11; sold++) shop.sell(shop.book, { price: 100, ...ago(HOUR_MS) });
    const { app, stack } = await signedIn(t, shop, { viewport: { width: 390, height: 1400 } });
    await app.holds("total-all", "$36.00");
    stack.behaviour.webhookCopies = 0;
    shop.refund(refunded);

    await app.tap("refresh");
    await app.holds("total-all", "$11.00");
    await app.tap("tab-transactions");
    await app
        .byId("sale-row")
        .filter({ hasText: refunded.buyer.email })
        .getByText("Refunded")
        .waitFor();
});

test("MRR: yearly $120 and quarterly $30 are $20.00, and a cancelled member is nothing", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club, { recurrence: "yearly", ...ago(40 * DAY_MS) });
    shop.subscribe(shop.club, { recurrence: "quarterly" });
    shop.subscribe(shop.club).setStatus("cancelled");
    const { app } = await signedIn(t, shop);
    await app.holds("total-mrr", "$20.00");
    await app.tap("card-mrr");
    await app.holds("mrr-total", "$20.00");
    assert.equal(await app.byText("$10.00").count(), 2);
    assert.equal(await app.byText("1 active member").count(), 2);
});

test("transaction detail: the buyer, product, price and date", async t => {
    const shop = emptyShop();
    const buyer = {
        email: "reader@example.com",
        name: "Sample Reader",
        country: ["Germany", "DE"],
    };
    const { firstCharge } = shop.subscribe(shop.club, {
        tier: "Pro",
        buyer,
        at: Date.parse("2026-02-16T16:00Z") / 1000,
    });
    const { app } = await signedIn(t, shop, {
        timezoneId: "Asia/Tokyo",
        locale: "en-GB",
        permissions: ["clipboard-read", "clipboard-write"],
    });
    await app.tap("tab-transactions");
    await app.tap("sale-row");
    const fields = [
        buyer.email,
        buyer.name,
        "Germany",
        "Club",
        "Pro",
        "$25.00",
        "17 February 2026 at 1:00",
        String(firstCharge.orderId),
    ];
    for (const field of fields) await app.sees(field);

    await app.byId("buyer-email").click({ delay: 700 });
    await app.sees("E-mail copied.");
    assert.equal(await app.page.evaluate(() => navigator.clipboard.readText()), buyer.email);
});

test("products filter: Draft lists only the draft", async t => {
    const shop = emptyShop();
    shop.book.published = false;
    shop.subscribe(shop.club);
    const { app } = await signedIn(t, shop);
    await app.tap("tab-products");
    await app.holds("product-row", /^Club\n\$10\.00\nfrom \$10\.00 a month\n1 sale$/);
    await app.byRole("radio", "Draft").click();
    await app.holds("product-row", /^Book/);
    assert.equal(await app.byId("product-row").count(), 1);

    await app.byRole("radio", "Published").click();
    await app.tap("product-row");
    await app.holds(
        "product-detail",
        /Monthly, Quarterly, Yearly, Every two years\nActive members\n1$/,
    );
});

test("sale alert, but with the app running: a test purchase alerts, and the tap opens it from a cold start", async t => {
    const shop = emptyShop();
    const { app } = await signedIn(t, shop, { permissions: ["notifications"] });
    await app.isInstalled();
    await app.switchOn("Sale notifications");
    const purchase = shop.sell(shop.book, { type: "test" });
    await eventually(async () =>
        assert.deepEqual(await app.notifications(), [
            { title: "Test purchase", body: "Book · $10.00" },
        ]),
    );

    await app.leave();
    const reopened = await app.anotherTab(await app.tapNotification());
    await reopened.sees(purchase.buyer.email);
    await reopened.sees("Test");
    await reopened.byRole("button", "Back").click();
    await reopened.sees("No sales yet.");
});

test("over the limit: a banner, and no figure or buyer on any screen", async t => {
    const shop = shopWith(12_345, 7655);
    shop.subscribe(shop.club, { recurrence: "yearly", price: 9996, ...ago(40 * DAY_MS) });
    const { app } = await signedIn(t, shop);
    for (const tab of ["dashboard", "transactions", "products"]) {
        await app.tap(`tab-${tab}`);
        await app.holds("banner-over-limit", /\$200\.00.*\$150\.00/);
        await app.byId("blurred").first().waitFor();
    }
    for (const path of [
        "/app/mrr",
        `/app/sales/${shop.sales[0].id}`,
        `/app/products/${shop.book.id}`,
        "/",
    ]) {
        await app.page.goto(app.url + path);
        await app.byId("banner-over-limit").waitFor();
        assert.doesNotMatch(
            await app.page.content(),
            /123\.45|76\.55|299\.96|8\.33|example\.com|\d sales/,
        );
    }
    await app.byRole("button", "See plans").click();
    await app.holds("mtr", "$200 of $150");
});

test("trial: Launch shows as a trial, and the figures come back", async t => {
    const shop = shopWith(20_000);
    const { app } = await signedIn(t, shop);
    await app.buy("launch");
    await app.sees("Launch (trial)");
    await app.tap("tab-dashboard");
    await app.showsFiguresOf(shop);
    assert.equal(await app.byId("banner-over-limit").count(), 0);
});

test("restore: Lifetime comes back after a reinstall", async t => {
    const { app, stack, anotherDevice } = await signedIn(t, emptyShop());
    await app.tap("tab-settings");
    await app.tap("restore");
    await app.sees("No purchases to restore.");
    await app.buy("lifetime");
    await eventually(async () => assert.ok(await stack.backend.db("receipts").first()));
    await app.context.close();

    const reinstalled = await anotherDevice();
    await reinstalled.signIn();
    await reinstalled.tap("tab-settings");
    await reinstalled.holds("current-plan", /Free/);
    await reinstalled.tap("restore");
    await reinstalled.holds("current-plan", /Lifetime/);
});

test("biometric lock: two minutes away locks, and a cancel keeps the data hidden", async t => {
    const shop = shopWith(4321);
    const { app } = await openApp(t, shop);
    await app.page.clock.install();
    const { knowsFinger } = await app.addFingerprintReader();
    await app.signIn();
    await app.switchOn("Biometric lock");
    await app.tap("tab-transactions");
    await app.tap("sale-row");

    await knowsFinger(false);
    await app.setVisibility("hidden");
    await app.page.clock.fastForward("02:00");
    await app.setVisibility("visible");
    await app.sees("Not unlocked. Try again.");
    assert.doesNotMatch(await app.page.content(), /43\.21|example\.com|Test Shop/);

    await knowsFinger(true);
    await app.tap("unlock");
    await app.holds("sale-detail", /\$43\.21/);
});

test("offline: the app opens on its cached figures, under the banner", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    await app.isInstalled();
    await app.context.setOffline(true);
    await stack.stopBackend();
    await app.page.reload();
    await app.holds("banner-offline", /Offline/);
    await app.showsFiguresOf(shop);
    await app.tap("tab-transactions");
    await app.holds("sale-row", /Icon Pack/);

    await app.tap("tab-dashboard");
    shop.sell(shop.products[0]);
    await stack.startBackend();
    await app.context.setOffline(false);
    await app.showsFiguresOf(shop);
    await app.byId("banner-offline").waitFor({ state: "detached" });
});
