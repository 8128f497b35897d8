import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS, HOUR_MS, passTime, restoreClock } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { dollars, truthOf } from "../__tests__/support/truth.js";
import { generateShop } from "../sandbox/generatedShop.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { FIRST_DAY } from "../server/gumroad/sales.js";
import { TIMINGS } from "../server/timings.js";
import { openApp, signedIn } from "./support/fixture.js";

test("a 429 keeps the figures, and a notice stands through the retries until one succeeds", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop, { timings: { jobRetry: TIMINGS.jobRetry } });
    await app.showsFiguresOf(shop);
    Object.assign(stack.behaviour, { fault: "429", retryAfterSeconds: 0.1 });
    await app.tap("refresh");
    for (const seconds of [2, 4, 8]) {
        await app.sees(`Couldn't sync. Retrying in ${seconds} s…`);
        assert.match(await app.byId("banner-sync-stopped").innerText(), /Gumroad is busy/);
    }
    await app.showsFiguresOf(shop);

    stack.behaviour.fault = "";
    stack.behaviour.webhookCopies = 0;
    shop.sell(shop.products[0]);
    await app.byRole("button", "Retry").click();
    await app.showsFiguresOf(shop);
    await app.byId("banner-sync-stopped").waitFor({ state: "detached" });
});

test("while Gumroad is down the notice names it, the figures stand, and nothing says Offline", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    stack.behaviour.fault = "500";
    await app.tap("refresh");
    await app.holds("banner-sync-stopped", /Gumroad isn't answering.*Couldn't check new sales/);
    await app.showsFiguresOf(shop);
    assert.equal(await app.byId("banner-offline").count(), 0);
    stack.behaviour.fault = "";
    await app.byId("banner-sync-stopped").waitFor({ state: "detached" });
});

test("a refresh that fails recovers while the tab is hidden", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    await stack.stopBackend();
    await app.tap("refresh");
    await app.holds("banner-offline", /Offline/);
    await app.setVisibility("hidden");
    shop.sell(shop.products[0]);
    await stack.startBackend();
    await app.showsFiguresOf(shop);
    await app.byId("banner-offline").waitFor({ state: "detached" });
});

test("a first sync shows an estimate for what is unread, and goes on with the app closed", async t => {
    const shop = generateShop({ sales: 1200 });
    const { app, stack } = await openApp(t, shop);
    const fourMonthsAgo = new Date(Date.now() - 120 * DAY_MS).toISOString().slice(0, 10);
    stack.behaviour.fault = ({ url }) => {
        const after = url.match(/after=([\d-]+)/)?.[1];
        return after > FIRST_DAY && after < fourMonthsAgo && "502";
    };
    await app.answerConsent("Approve");
    await app.buy("indie");
    await app.tap("tab-dashboard");
    await app.holds("total-all", /^≈ \$[\d,]+$/);
    await app.holds("card-all", /Still importing/);
    await app.holds("total-month", dollars(truthOf(shop, app).month.totalCents));
    await app.holds("import-progress", /You can close the app/);

    await app.page.close();
    stack.behaviour.fault = "";
    await eventually(async () => assert.equal(await stack.backend.db("ranges").first(), undefined));
    const reopened = Object.assign(await app.anotherTab(), { timeZone: app.timeZone });
    await reopened.showsFiguresOf(shop);
    await reopened.byId("import-progress").waitFor({ state: "detached" });
});

test("on a second device the figures come with Gumroad down, and the buyers follow", async t => {
    const shop = smallShop();
    const { app, stack } = await openApp(t, shop);
    await stack.signInAndImport(shop);
    // The backend forgets the buyers that it has just read.
    await stack.restartBackend();
    stack.behaviour.fault = ({ url }) => url.startsWith("/v2/sales") && "502";
    await app.signIn();
    await app.showsFiguresOf(shop);
    await app.tap("tab-transactions");
    await app.holds("sale-row", /Icon Pack[^]*Loading buyer…/);

    stack.behaviour.fault = "";
    await app.holds("sale-row", /Icon Pack[^]*@example\.com/);
});

test("a second device says how much it has copied, and not that it may be closed meanwhile", async t => {
    const shop = generateShop({ sales: 2100 });
    const { app, stack } = await openApp(t, shop, { serviceWorkers: "block" });
    await stack.signInAndImport(shop);
    await app.page.route(/\/sales\/changes.*since=(?!0&)/, () => {});
    await app.answerConsent("Approve");
    await app.holds("import-progress", "Importing your sales\n2,000 sales on this device so far");
    await app.holds("card-all", /Not known yet|Upgrade to see/);
});

test("a product that is renamed has one name in the list", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, ago(90 * DAY_MS));
    const { app } = await signedIn(t, shop);
    shop.book.name = "Atlas";
    shop.sell(shop.book);
    await app.tap("tab-transactions");
    await eventually(async () => assert.equal(await app.byText("Atlas").count(), 2));
    assert.equal(await app.byText("Book").count(), 0);
});

test("figures never flash up during a first sync that ends over the limit", async t => {
    const shop = emptyShop();
    for (let sold = 0; sold < 60; sold++) shop.sell(shop.book, { price: 300 });
    const { app, stack } = await openApp(t, shop, { timings: { answerWithinMs: 100 } });
    stack.behaviour.latencyMs = 60;
    await app.page.addInitScript(() => {
        const look = () =>
            (window.sawFigure ||= Boolean(document.querySelector('[data-testid^="total-"]')));
        new MutationObserver(look).observe(document, {
            childList: true,
            subtree: true,
            attributes: true,
        });
    });
    await app.signIn();
    await app.holds("banner-over-limit", /is \$180\.00/);
    assert.equal(await app.page.evaluate(() => window.sawFigure), false);
});

test("offline past midnight, Today is not known and the past 30 days stand, until the app can sync", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, { price: 700, ...ago(29 * DAY_MS) });
    shop.sell(shop.book);
    const { app } = await openApp(t, shop);
    t.after(restoreClock);
    await app.page.clock.install();
    await app.signIn();
    await app.holds("total-today", "$10.00");
    await app.context.setOffline(true);
    passTime(13 * HOUR_MS);
    await app.page.clock.fastForward(13 * HOUR_MS);
    await app.holds("card-today", /^—\n[^]*Not known yet$/);
    await app.holds("total-month", "$17.00");

    await app.context.setOffline(false);
    await app.holds("total-today", "$0.00");
    await app.holds("total-month", "$10.00");
});
