import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { generateShop } from "../sandbox/generatedShop.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { openApp, signedIn } from "./support/fixture.js";

test("a 429 keeps the figures, is retried after 2, 4 and 8 seconds, and then stops", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    await app.showsFiguresOf(shop);
    let tries = 0;
    app.page.on("request", request => (tries += Number(request.url().includes("/sales?until"))));
    stack.behaviour.fault = "429";
    await app.tap("refresh");
    for (const seconds of [2, 4, 8]) await app.sees(`Couldn't sync. Retrying in ${seconds} s…`);
    await app.holds("banner-sync-stopped", /Gumroad is busy/);
    assert.equal(tries, 4);
    await app.showsFiguresOf(shop);

    stack.behaviour.fault = "";
    stack.behaviour.webhookCopies = 0;
    shop.sell(shop.products[0]);
    await app.byRole("button", "Retry").click();
    await app.showsFiguresOf(shop);
    assert.equal(await app.byId("banner-sync-stopped").count(), 0);
});

test("the Offline banner shows while Gumroad is down behind a working backend", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    stack.behaviour.fault = "502";
    await app.tap("refresh");
    await app.holds("banner-offline", /Offline/);
    await app.showsFiguresOf(shop);
    stack.behaviour.fault = "";
    await app.byId("banner-offline").waitFor({ state: "detached" });
});

test("a first sync says what is incomplete, and resumes after a reload", async t => {
    const shop = generateShop({ sales: 1200 });
    const { app, stack } = await openApp(t, shop);
    const fourMonthsAgo = new Date(Date.now() - 120 * 86_400_000).toISOString();
    stack.behaviour.fault = ({ url }) =>
        url.match(/after=([\d-]+)/)?.[1] < fourMonthsAgo && "query timeout";
    await app.answerConsent("Approve");
    await app.buy("indie");
    await app.tap("tab-dashboard");
    await app.holds("card-all", /Incomplete/);
    await app.holds("card-month", /\d+ sales$/);
    await app.holds("import-progress", /\d+%|Paused/);

    stack.behaviour.fault = "";
    await app.page.reload();
    await app.showsFiguresOf(shop);
    await app.byId("import-progress").waitFor({ state: "detached" });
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

test("Today rolls over at midnight with no sync", async t => {
    const shop = emptyShop();
    shop.sell(shop.book);
    const { app } = await openApp(t, shop);
    await app.page.clock.install();
    await app.signIn();
    await app.holds("total-today", "$10.00");
    await app.context.setOffline(true);
    await app.page.clock.fastForward("13:00:00");
    await app.holds("total-today", "$0.00");
    await app.holds("total-month", "$10.00");
});
