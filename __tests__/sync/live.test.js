import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { TIMINGS } from "../../server/timings.js";
import { registerPush } from "../../src/Api/push.js";
import { fetchSale } from "../../src/Api/sales.js";
import { ago, DAY_MS, HOUR_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced, withoutWebhooks } from "../support/shops.js";
import { eventually, holdReplies, pagesIn, QUICK_POLLS, stackFor } from "../support/stack.js";

afterEach(restoreClock);

test("an open app follows sales, refunds, products and MRR with no refresh", async t => {
    const shop = emptyShop();
    const { device } = await synced(t, shop);
    await device.open().refresh();
    const sale = shop.sell(shop.book);
    await device.comesToEqual(shop);
    const member = shop.subscribe(shop.club, { recurrence: "quarterly" });
    await device.comesToEqual(shop);
    shop.refund(sale, 400);
    member.setStatus("pending_cancellation");
    await device.comesToEqual(shop);
    await eventually(async () => {
        const book = (await device.rows("products")).find(({ id }) => id === shop.book.id);
        assert.equal(book.revenueCents, 600);
    });
    await device.assertHasBuyers(shop);
});

test("a sale shows in an open app while its products are still being read", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    const release = holdReplies(stack, ({ url }) => url.startsWith("/v2/products"));
    const device = new Device(stack, await stack.signIn(shop)).open();
    await eventually(() => assert.equal(stack.sandbox.webhooks.hooks.length, 8));
    shop.sell(shop.book);
    await eventually(async () => assert.equal((await device.figures()).all.count, 1), 5000);
    release();
});

test("a burst of webhooks merges into far fewer requests than sales", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop, {
        timings: { webhookCooldownMs: 200 },
    });
    await device.open().refresh();
    const urls = await stack.requestsDuring(async () => {
        for (let sold = 0; sold < 150; sold++) {
            sold % 3 ? shop.sell(shop.book) : shop.subscribe(shop.club);
        }
        await device.comesToEqual(shop);
    });
    assert.ok(urls.length < 150, `${urls.length} requests`);
});

test("many refunds cost a request each", async t => {
    const shop = generateShop({ sales: 300, subscribers: 0, days: 60 });
    const { stack, device } = await synced(t, shop);
    const urls = await stack.requestsDuring(() => shop.sales.forEach(sale => shop.refund(sale)));
    await device.pull();
    await device.assertEquals(shop);
    assert.equal(urls.length, 300);
});

test("a webhook for a sale listed late costs two reads of the list, not a day's pages", async t => {
    const shop = emptyShop();
    for (let sold = 0; sold < 800; sold++) shop.sell(shop.book, ago(HOUR_MS));
    const { stack, device } = await synced(t, shop);
    const urls = await stack.requestsDuring(() => shop.sell(shop.book, ago(2 * HOUR_MS)));
    assert.equal(urls.filter(url => url.startsWith("/v2/sales")).length, 2);
    await device.pull();
    await device.assertEquals(shop);
});

test("after a bundle's new product has gone to thousands of past buyers, an idle poll costs one page", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, ago(HOUR_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    for (let sent = 0; sent < 2000; sent++) shop.sell(shop.book, { price: 0, type: "bundleChild" });
    await device.refresh();
    assert.equal(pagesIn(await stack.requestsDuring(() => device.refresh())), 1);

    const parts = Array(120).fill(shop.book);
    for (let sold = 0; sold < 10; sold++) shop.sellBundle(shop.book, parts);
    await device.refresh();
    assert.equal(pagesIn(await stack.requestsDuring(() => device.refresh())), 1);
    await device.assertEquals(shop);
});

test("where Gumroad refuses webhooks, as for a laptop, polling shows sales and cancellations", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club);
    const stack = await stackFor(t, [shop], { timings: QUICK_POLLS });
    stack.behaviour.refusesLoopbackHooks = true;
    const device = await Device.signedIn(stack, shop);
    assert.deepEqual(stack.sandbox.webhooks.hooks, []);
    await device.open().refresh();
    for (let sold = 0; sold < 25; sold++) shop.sell(shop.book);
    await device.comesToEqual(shop);
    member.setStatus("pending_cancellation");
    await device.comesToEqual(shop);
});

test("with its real timings, an open app polls for sales within a minute and members within five", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club);
    const { device } = await withoutWebhooks(t, shop, { timings: { longPollMs: 50 } });
    await device.open().refresh();
    shop.sell(shop.book);
    passTime(MINUTE_MS - TIMINGS.longPollMs);
    await device.comesToEqual(shop);
    member.setStatus("pending_cancellation");
    passTime(4 * MINUTE_MS);
    await device.comesToEqual(shop);
});

test("polls go on, and the daily pass comes, when the clock steps back or ahead and back", async t => {
    const shop = emptyShop();
    const old = shop.sell(shop.book, ago(40 * DAY_MS));
    const { stack, device } = await withoutWebhooks(t, shop, { timings: { longPollMs: 50 } });
    await device.open().refresh();
    passTime(-HOUR_MS);
    shop.sell(shop.book);
    await device.comesToEqual(shop);

    passTime(30 * DAY_MS);
    await stack.keepUp();
    passTime(-30 * DAY_MS);
    shop.dispute(old);
    await stack.letADayPass();
    await device.comesToEqual(shop);
});

test("a sale missed while the backend was down is listed, and a repeated webhook alerts once", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    await stack.stopBackend();
    shop.sell(shop.book);
    await stack.settled();
    await stack.startBackend();
    stack.behaviour.webhookCopies = 2;
    const second = shop.sell(shop.book);
    await stack.settled();

    await device.refresh();
    await device.assertEquals(shop);
    assert.equal(device.alerts.filter(id => id === second.id).length, 1);
});

test("a test purchase alerts once and opens, and joins no total", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    stack.behaviour.webhookCopies = 2;
    const purchase = shop.sell(shop.book, { type: "test" });
    await stack.settled();
    shop.emit("ping", "sale", purchase);
    await stack.settled();

    assert.equal((await fetchSale(device.request, purchase.id)).kind, "test");
    await device.refresh();
    assert.deepEqual(device.alerts, [purchase.id]);
    await device.assertEquals(shop);
});

test("a sale alerts whichever read finds it, but never one older than the registration", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    shop.sell(shop.book, ago(DAY_MS));
    await stack.settled();
    stack.behaviour.webhookCopies = 0;
    const unannounced = shop.sell(shop.book);
    await device.refresh();
    await device.refresh();
    assert.deepEqual(device.alerts, [unannounced.id]);
});

test("a running app that was offline for an hour, or lost the reply, is told of each sale once", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    await device.open().refreshed;
    device.isOffline = true;
    const sales = [shop.sell(shop.book)];
    await stack.settled();
    passTime(HOUR_MS);
    sales.push(shop.sell(shop.book));
    await stack.settled();
    assert.deepEqual(device.alerts, []);

    device.isOffline = false;
    await device.comesToEqual(shop);
    await device.refresh();
    assert.deepEqual(
        device.alerts,
        sales.map(({ id }) => id),
    );
});

test("two tabs tell of a sale once between them, and an app that was closed tells of no old sale", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    shop.sell(shop.book);
    await stack.settled();
    passTime(HOUR_MS);
    await device.close();

    const { storage, exclusive, alerts } = device;
    const tabs = [device, new Device(stack, device.token, { storage, exclusive, alerts })];
    for (const tab of tabs) await tab.open().refreshed;
    const sale = shop.sell(shop.book);
    await stack.settled();
    for (const tab of tabs) await tab.refresh();
    assert.deepEqual(alerts, [sale.id]);
});

test("sales still alert after the server has restarted with its clock set back", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    passTime(30 * DAY_MS);
    await registerPush(device.request, "device-token");
    const sellAndLook = async () => {
        const { id } = shop.sell(shop.book);
        await stack.settled();
        await device.refresh();
        return id;
    };
    const ids = [await sellAndLook()];
    passTime(-30 * DAY_MS);
    await stack.restartBackend();
    ids.push(await sellAndLook(), await sellAndLook());
    assert.deepEqual(device.alerts, ids);
});
