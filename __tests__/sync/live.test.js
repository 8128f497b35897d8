import assert from "node:assert/strict";
import { test } from "node:test";
import { registerPush } from "../../src/Api/push.js";
import { fetchSale } from "../../src/Api/sales.js";
import { ago, DAY_MS, HOUR_MS } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, stackFor } from "../support/stack.js";

const whileOpen = async (device, work) => {
    const close = device.open();
    try {
        await device.refresh();
        await work();
    } finally {
        await close();
    }
};

test("an open app follows sales, refunds, products and MRR with no refresh", async t => {
    const shop = emptyShop();
    const { device } = await synced(t, shop);
    const follows = () => eventually(() => device.assertEquals(shop));
    await whileOpen(device, async () => {
        const sale = shop.sell(shop.book);
        await follows();
        const member = shop.subscribe(shop.club, { recurrence: "quarterly" });
        await follows();
        shop.refund(sale, 400);
        shop.setStatus(member, "pending_cancellation");
        await follows();
        await eventually(async () => {
            const book = (await device.rows("products")).find(({ id }) => id === shop.book.id);
            assert.equal(book.revenueCents, 600);
        });
    });
});

test("a sale shows in an open app while its products are still being read", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    const device = await Device.signedIn(stack, shop);
    let release;
    const held = new Promise(resolve => (release = resolve));
    stack.behaviour.onReply = ({ url }) => (url.startsWith("/v2/products") ? held : null);
    const close = device.open();
    await eventually(async () => assert.ok((await device.figures()).lastSyncAt));
    shop.sell(shop.book);
    await eventually(async () => assert.equal((await device.figures()).all.count, 1), 5000).finally(
        close,
    );
    release();
});

test("a burst of webhooks merges into far fewer requests than sales", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop, {
        timings: { hintRestMs: 200, catalogRestMs: 200 },
    });
    await whileOpen(device, async () => {
        const urls = await stack.requestsDuring(async () => {
            for (let sold = 0; sold < 150; sold++) {
                sold % 3 ? shop.sell(shop.book) : shop.subscribe(shop.club);
            }
            await eventually(() => device.assertEquals(shop));
        });
        assert.ok(urls.length < 150, `${urls.length} requests`);
    });
});

test("a webhook for a sale listed late costs two reads of the list, not a day's pages", async t => {
    const shop = emptyShop();
    for (let sold = 0; sold < 80; sold++) shop.sell(shop.book, ago(HOUR_MS));
    const { stack, device } = await synced(t, shop);
    const urls = await stack.requestsDuring(() => shop.sell(shop.book, ago(2 * HOUR_MS)));
    assert.equal(urls.filter(url => url.startsWith("/v2/sales")).length, 2);
    await device.sync.listenOnce({ wait: false });
    await device.assertEquals(shop);
});

test("where Gumroad refuses webhooks, as for a laptop, polling shows the sale", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop], { timings: { pollMs: 100, longPollMs: 150 } });
    stack.behaviour.refusesLoopbackHooks = true;
    const device = await Device.signedIn(stack, shop);
    assert.deepEqual(stack.sandbox.webhooks.hooks, []);
    await whileOpen(device, async () => {
        for (let sold = 0; sold < 25; sold++) shop.sell(shop.book);
        await eventually(() => device.assertEquals(shop));
    });
});

test("polling stops once a webhook has arrived, and starts again when a sale comes unannounced", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop, { timings: { pollMs: 0, longPollMs: 30 } });
    const polls = async () =>
        (await stack.requestsDuring(() => device.sync.listenOnce({ wait: true }))).length;
    assert.equal(await polls(), 1);
    shop.sell(shop.book);
    await stack.settled();
    await device.sync.listenOnce({ wait: false });
    assert.equal(await polls(), 0);

    stack.behaviour.webhookCopies = 0;
    shop.sell(shop.book);
    await device.refresh();
    assert.equal(await polls(), 1);
});

test("case 12: a sale missed while the backend was down is listed, and a repeated webhook alerts once", async t => {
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
