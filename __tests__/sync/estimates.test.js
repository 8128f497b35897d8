import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import {
    ago,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    passTime,
    restoreClock,
    setClock,
} from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced, withoutWebhooks } from "../support/shops.js";
import { eventually, holdReplies, isSalesPage, stackFor } from "../support/stack.js";
import { comparable, truthOf } from "../support/truth.js";

process.env.TZ = "Europe/London";
afterEach(restoreClock);

const isLaterPage = request => isSalesPage(request) && request.query.page_key;

const comesToBe = (device, certainties) =>
    eventually(async () => assert.deepEqual(await device.certainties(), certainties), 30_000);

const assertWithin = (part, { totalCents }, truth) =>
    assert.ok(
        Math.abs(totalCents / truth.totalCents - 1) < part,
        `${totalCents} for ${truth.totalCents}`,
    );

/** An open app whose import gets no further than each range's first page, until `release`. */
const midImport = async (t, shop) => {
    const stack = await stackFor(t, [shop]);
    const release = holdReplies(stack, isLaterPage);
    const device = new Device(stack, await stack.signIn(shop)).open();
    return { stack, device, release };
};

/** A shop with 7,000 sales of $20 in the six hours up to now. */
const launchingShop = timeZone => {
    const shop = emptyShop("launch", { timeZone });
    for (let left = 7000; left > 0; left--) {
        shop.sell(shop.book, { price: 2000, ...ago((left / 7000) * 6 * HOUR_MS) });
    }
    return shop;
};

test("each period that is unread has a close estimate, which takes in new sales", async t => {
    const shop = generateShop({ sales: 20_000, recentSales: 9000, subscribers: 0 });
    const { device } = await midImport(t, shop);
    await eventually(
        async () => assert.equal((await device.figures()).all.certainty, "estimate"),
        30_000,
    );
    const { month, all, mrr } = await device.figures();
    const truth = truthOf(shop);
    assert.deepEqual([month.certainty, mrr.certainty], ["estimate", "unknown"]);
    assertWithin(0.01, month, truth.month);
    assertWithin(0.01, all, truth.all);
    assert.ok(
        month.leastCents < truth.month.totalCents && month.mostCents > truth.month.totalCents,
    );

    passTime(1000);
    shop.sell(shop.products[0], { price: 12_345 });
    await device.refresh();
    assert.equal((await device.figures()).all.totalCents, all.totalCents + 12_345);
});

test("a device that is behind the import has the estimates from its first page", async t => {
    const shop = generateShop({ sales: 6000, subscribers: 0 });
    const { stack, device } = await midImport(t, shop);
    await eventually(async () => {
        const { readCount, total } = (await device.figures()).progress;
        assert.ok(readCount > 2000 && total);
    }, 30_000);
    const slow = new Device(stack, device.token);
    await slow.cache.read();
    slow.storage.writesBeforeFailure = 1;
    await assert.rejects(slow.pull());
    const { all, progress } = await slow.figures();
    assert.deepEqual([all.certainty, progress.total], ["estimate", 6000]);
    assertWithin(0.01, all, truthOf(shop).all);
});

test("a launch that spans the shop's midnight, but not the device's, is all in Today's estimate", async t => {
    setClock("2027-01-06T10:30:00Z");
    const shop = launchingShop("America/Los_Angeles");
    const { device } = await midImport(t, shop);
    await comesToBe(device, ["estimate", "estimate", "estimate", "unknown"]);
    assert.equal((await device.figures()).today.totalCents, 14_000_000);
});

test("a Today that begins in the middle of one of the summary's busy hours is a dash", async t => {
    setClock("2027-01-06T01:00:00Z");
    const { device } = await midImport(t, launchingShop("Asia/Kolkata"));
    await comesToBe(device, ["unknown", "estimate", "estimate", "unknown"]);
});

test("progress moves with every page of one long day", async t => {
    setClock("2027-01-06T10:30:00Z");
    const shop = launchingShop("UTC");
    const stack = await stackFor(t, [shop]);
    const held = [];
    stack.behaviour.onReply = request =>
        isLaterPage(request) ? new Promise(release => held.push(release)) : null;
    const token = await stack.signIn(shop);
    for (let page = 1; page < 70; page++) {
        await eventually(async () => {
            const { readCount, total } = (await stack.call("/sales/changes", { token })).json
                .progress;
            assert.deepEqual([readCount, total, held.length], [100 * page, 7000, 1]);
        });
        held.pop()();
    }
});

test("a period that is known to differ is an estimate while its long day is read again", async t => {
    const shop = emptyShop();
    const moment = ago(10 * DAY_MS);
    for (let sold = 0; sold < 500; sold++) shop.sell(shop.book, moment);
    const { stack, device } = await withoutWebhooks(t, shop);
    shop.refund(shop.sales[0]);
    const release = holdReplies(stack, isLaterPage);
    await comesToBe(device.open(), ["exact", "estimate", "estimate", "exact"]);
    assert.equal((await device.figures()).all.doubt, "rechecking");
    release();
    await device.comesToEqual(shop);
});

test("a week later and offline, Today is not known, and the past 30 days are as they last were", async t => {
    const shop = generateShop({ sales: 200, days: 60, subscribers: 0 });
    const { device } = await synced(t, shop);
    const before = comparable(await device.figures());
    passTime(7 * DAY_MS);
    device.isOffline = true;
    await device.refresh();
    const { month, all } = comparable(await device.figures());
    assert.deepEqual(await device.certainties(), ["unknown", "exact", "exact", "exact"]);
    assert.deepEqual([month, all], [before.month, before.all]);

    device.isOffline = false;
    await device.refresh();
    await device.assertEquals(shop);
});

test("an app that is in step rolls over at midnight with no dash", async t => {
    setClock("2027-01-06T23:59:00Z");
    const shop = generateShop({ sales: 200, days: 60, subscribers: 0 });
    const { device } = await synced(t, shop);
    passTime(MINUTE_MS);
    await device.assertEquals(shop);
    assert.equal((await device.figures()).today.count, 0);
});
