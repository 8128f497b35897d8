import assert from "node:assert/strict";
import { cpSync, rmSync } from "node:fs";
import { test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, HOUR_MS } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, stackFor } from "../support/stack.js";
import { comparable, truthOf } from "../support/truth.js";

const isPage = ({ url }) => /^\/v2\/sales(\?|$)/.test(url);

test("case 10: a first sync that fails and is killed resumes, and All time is incomplete until whole", async t => {
    const shop = generateShop({ sales: 5000 });
    const stack = await stackFor(t, [shop], { timings: { answerWithinMs: 20_000 } });
    const device = await Device.signedIn(stack, shop);
    let pages = 0;
    stack.behaviour.fault = request => isPage(request) && ++pages >= 300 && "query timeout";
    await assert.rejects(device.refresh(), { kind: "unreachable" });

    device.relaunch();
    const { month, all } = await device.figures();
    assert.deepEqual([month.isComplete, all.isComplete], [true, false]);
    assert.equal(month.totalCents, truthOf(shop).month.totalCents);

    stack.behaviour.fault = "";
    await stack.restartBackend();
    const urls = await stack.requestsDuring(() => device.refresh());
    await device.assertEquals(shop);
    assert.ok(urls.length < 350, `${urls.length} requests`);
});

test("a query that times out for being too wide is asked again with dates", async t => {
    const shop = generateShop({ sales: 150, days: 100 });
    const stack = await stackFor(t, [shop]);
    stack.behaviour.hasSummary = false;
    stack.behaviour.fault = ({ url }) =>
        url.includes("page_key") && !url.includes("after=") && "query timeout";
    const device = await Device.signedIn(stack, shop);
    await device.refresh();
    await device.assertEquals(shop);
});

test("pages of sales that go in a circle are an error, not a loop", async t => {
    const shop = generateShop({ sales: 50 });
    const stack = await stackFor(t, [shop]);
    stack.behaviour.hasSummary = false;
    let firstKey;
    stack.behaviour.onReply = (request, json) => {
        if (!json.sales) return json;
        firstKey ??= json.next_page_key;
        return { ...json, next_page_key: json.next_page_key ?? firstKey };
    };
    const device = await Device.signedIn(stack, shop);
    await assert.rejects(device.refresh(), /repeated a page key/);
    assert.equal((await device.figures()).all.isComplete, false);
});

test("an import finishes on a day when one request in seven fails, and the app never hears of it", async t => {
    const shop = generateShop({ sales: 800 });
    const stack = await stackFor(t, [shop], { timings: { requestTimeoutMs: 500 } });
    const device = await Device.signedIn(stack, shop);
    const faults = ["429", "500", "dropped connection", "HTML 200", "502", "redirect", "timeout"];
    let sent = 0;
    stack.behaviour.fault = () => ++sent % 7 === 0 && faults[(sent / 7) % faults.length];
    await device.refresh();
    await device.assertEquals(shop);
});

test("a catch-up that is cut short says so, and leaves no hole", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, ago(DAY_MS));
    const { stack, device } = await synced(t, shop);
    stack.behaviour.webhookCopies = 0;
    stack.behaviour.hasSummary = false;
    for (let sold = 0; sold < 35; sold++) shop.sell(shop.book, ago(HOUR_MS));
    stack.behaviour.fault = ({ url }) => url.includes("page_key") && "500";
    await assert.rejects(device.refresh());
    assert.equal((await device.figures()).all.isComplete, false);

    stack.behaviour.fault = "";
    shop.sell(shop.book);
    device.relaunch();
    await device.refresh();
    await device.assertEquals(shop);
});

test("a sale made during a long import shows before the import ends", async t => {
    const shop = generateShop({ sales: 2000 });
    const stack = await stackFor(t, [shop], {
        variables: { GUMROAD_REQUESTS_PER_MINUTE: "100" },
        timings: { answerWithinMs: 200 },
    });
    const device = await Device.signedIn(stack, shop);
    const importing = device.refresh().catch(() => {});
    await eventually(() => assert.ok(stack.requests.length >= 90));
    const sale = shop.sell(shop.products[0]);
    await eventually(async () =>
        assert.ok((await device.rows("sales")).some(({ id }) => id === sale.id)),
    );

    const { all, importing: progress } = await device.figures();
    assert.equal(all.isComplete, false);
    assert.ok(progress.minutesLeft >= 1);
    assert.ok(stack.requests.length <= 100);
    device.requestsBeforeKill = 0;
    await importing;
});

test("a malformed row blocks no other, and only the figures it belongs to are incomplete", async t => {
    const shop = generateShop({ sales: 60 });
    const broken = shop.sell(shop.products[0], {
        wireOverrides: { price: "n/a" },
        ...ago(10 * DAY_MS),
    });
    shop.sell(shop.products[0], {
        wireOverrides: { full_name: 7, new_field: {}, variants: [], country: null },
    });
    const { device } = await synced(t, shop);
    const { today, month, all } = await device.figures();
    assert.deepEqual([today.isComplete, month.isComplete, all.isComplete], [true, false, false]);
    assert.equal(all.totalCents, truthOf(shop).all.totalCents - broken.price);

    broken.wireOverrides = {};
    await device.refresh();
    await device.assertEquals(shop);
});

test("a malformed subscriber blocks no other, and MRR says it is incomplete", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club);
    shop.subscribe(shop.club).wireOverrides = { recurrence: "fortnightly" };
    const { device } = await synced(t, shop);
    const { totalCents, isComplete } = (await device.figures()).mrr;
    assert.deepEqual([totalCents, isComplete], [1000, false]);
});

test("a slow reply never overwrites what a later read wrote", async t => {
    const shop = emptyShop();
    const sale = shop.sell(shop.book);
    const { stack, device } = await synced(t, shop);
    stack.behaviour.hasSummary = false;
    stack.behaviour.onReply = async request => {
        if (!isPage(request)) return;
        stack.behaviour.onReply = null;
        shop.refund(sale);
        await eventually(async () => {
            const { json } = await stack.call(`/sales/${encodeURIComponent(sale.id)}`, device);
            assert.equal(json.isRefunded, true);
        });
    };
    await device.refresh();
    await device.assertEquals(shop);
});

test("after the backend is restored from a backup, the device reads everything again", async t => {
    const shop = generateShop({ sales: 40 });
    const { stack, device } = await synced(t, shop);
    const { dataDir } = stack.settings;
    await stack.stopBackend();
    cpSync(dataDir, `${dataDir}-backup`, { recursive: true });
    t.after(() => rmSync(`${dataDir}-backup`, { recursive: true }));
    await stack.startBackend();
    shop.refund(shop.listed.sales[0]);
    await device.refresh();

    await stack.stopBackend();
    cpSync(`${dataDir}-backup`, dataDir, { recursive: true });
    await stack.startBackend();
    stack.behaviour.webhookCopies = 0;
    shop.dispute(shop.listed.sales[1]);
    await device.refresh();
    assert.deepEqual(comparable(await device.figures()), truthOf(shop));
});
