import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateShop } from "../../sandbox/generatedShop.js";
import { SaleSearch } from "../../src/Sync/search.js";
import { termsOf } from "../../src/Sync/searchTerms.js";
import { ago, DAY_MS } from "../support/clock.js";
import { Device } from "../support/device.js";
import { synced } from "../support/shops.js";
import { eventually, stackFor } from "../support/stack.js";
import { listedSales, truthOf } from "../support/truth.js";

const finderOn = ({ cache }) => {
    const search = new SaleSearch(cache);
    return (text, options) => search.find(termsOf({ text }), { limit: 30, ...options });
};

const withEveryBuyer = async (t, shop) => {
    const { stack, device } = await synced(t, shop);
    await eventually(() => device.open().assertHasBuyers(shop), 30_000);
    await device.close();
    return { stack, device, find: finderOn(device) };
};

test("any part of an address, a name or an order number finds what the shop's own records do, newest first", async t => {
    const shop = generateShop({ sales: 4000 });
    const { find } = await withEveryBuyer(t, shop);
    const parts = [];
    const all = await find("example", { onProgress: results => parts.push(results) });
    assert.deepEqual(
        [all.count, all.totalCents, all.isComplete],
        [4000, truthOf(shop).all.totalCents, true],
    );
    assert.ok(parts.length > 0 && parts.every(({ isComplete }) => !isComplete));
    assert.deepEqual(parts[0].sales, all.sales);

    const newestFirst = listedSales(shop).toSorted((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1));
    const fieldsOf = ({ buyer, orderId }) =>
        `${buyer.email} ${buyer.name ?? ""} ${orderId}`.toUpperCase();
    const findsAsTheShopDoes = async (sale, word, start, length, limit) => {
        const words = fieldsOf(newestFirst[sale]).match(/[\w@]+/g);
        const whole = words[word % words.length];
        const text = whole.slice(start % whole.length).slice(0, length);
        const expected = newestFirst
            .filter(row => fieldsOf(row).includes(text))
            .map(({ id }) => id);
        const { count, sales } = await find(text, { limit });
        assert.equal(count, expected.length);
        assert.deepEqual(
            sales.map(({ id }) => id),
            expected.slice(0, limit),
        );
    };
    const upTo = max => fc.integer({ min: 1, max });
    await fc.assert(
        fc.asyncProperty(fc.nat(3999), fc.nat(), fc.nat(), upTo(12), upTo(500), findsAsTheShopDoes),
        { seed: 1 },
    );
});

test("a later search reads only what has changed, stores nothing, and has the new sale and the refund", async t => {
    const shop = generateShop({ sales: 4000 });
    const buyer = { email: "regular@example.com" };
    const first = shop.sell(shop.products[0], { buyer, price: 1000 });
    const { stack, device, find } = await withEveryBuyer(t, shop);
    assert.equal((await find("regular")).totalCents, 1000);
    shop.refund(first, 300);
    shop.sell(shop.products[0], { buyer, price: 500 });
    await stack.settled();
    await device.pull();
    Object.assign(device.storage, { bytesRead: 0, bytesWritten: 0 });
    const { count, totalCents } = await find("regular", { onProgress: assert.fail });
    assert.deepEqual([count, totalCents, device.storage.bytesWritten], [2, 1200, 0]);
    assert.ok(device.storage.bytesRead < 10_000, `${device.storage.bytesRead} bytes`);
});

test("a first search reads a small part of the cache, and finds the same where digests are missing or damaged", async t => {
    const { device, find } = await withEveryBuyer(t, generateShop({ sales: 4000 }));
    const { storage } = device;
    storage.bytesRead = 0;
    const results = await find("sample");
    const bytesWithDigests = storage.bytesRead;
    const [garbled, short, ...missing] = [...storage.values.keys()].filter(key =>
        key.startsWith("digest"),
    );
    storage.values.set(garbled, "{").set(short, '{"fields":[]}');
    for (const key of missing) storage.values.delete(key);
    storage.bytesRead = 0;
    assert.deepEqual(await finderOn(device)("sample"), results);
    assert.ok(storage.bytesRead > 3 * bytesWithDigests);
});

test("an old sale's refund and corrected address are found after a relaunch, and the old address is gone", async t => {
    const shop = generateShop({ sales: 1000 });
    const buyer = { email: "mistyped@example.com" };
    const sale = shop.sell(shop.products[0], { buyer, price: 1000, ...ago(900 * DAY_MS) });
    const { stack, device } = await withEveryBuyer(t, shop);
    buyer.email = "corrected@example.com";
    shop.refund(sale, 300);
    await stack.settled();
    await device.refresh();
    assert.equal((await finderOn(device)("corrected")).totalCents, 700);
    assert.doesNotMatch([...device.storage.values.values()].join(), /mistyped/);
});

test("a search is not complete while the device lacks sales or buyers", async t => {
    const shop = generateShop({ sales: 2100 });
    const stack = await stackFor(t, [shop]);
    const device = await Device.signedIn(stack, shop);
    await stack.restartBackend();
    const find = finderOn(device);
    const progress = async () => {
        const { searchedCount, saleCount, isComplete } = await find("nobody");
        return [searchedCount, saleCount, isComplete];
    };
    await device.cache.read();
    device.storage.writesBeforeFailure = 1;
    await assert.rejects(device.pull());
    assert.deepEqual(await progress(), [0, null, false]);
    await device.pull();
    assert.deepEqual(await progress(), [0, 2100, false]);
    device.open();
    await eventually(async () => assert.deepEqual(await progress(), [2100, 2100, true]), 30_000);
});
