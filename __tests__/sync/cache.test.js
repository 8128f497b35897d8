import assert from "node:assert/strict";
import { test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { Cache, CacheIsClosed, wipeCache } from "../../src/Sync/cache.js";
import { Device } from "../support/device.js";
import { synced } from "../support/shops.js";
import { stackFor } from "../support/stack.js";
import { comparable, truthOf } from "../support/truth.js";

test("50,000 sales fit a store that cannot read 2 MB, through a failed write and a restart offline", async t => {
    const shop = generateShop({ sales: 50_000, subscribers: 10_000 });
    const stack = await stackFor(t, [shop]);
    const device = await Device.signedIn(stack, shop);
    const { storage } = device;

    storage.writesBeforeFailure = 12;
    await assert.rejects(device.pull(), /disk is full/);
    await device.close();
    assert.deepEqual(await device.certainties(), Array(4).fill("unknown"));

    await device.pull();
    await device.assertEquals(shop);
    storage.bytesWritten = 0;
    shop.subscribe(shop.products[1]);
    await stack.settled();
    await device.pull();
    assert.ok(storage.bytesWritten < 300_000, `${storage.bytesWritten} bytes written for one sale`);

    await stack.stopBackend();
    await device.close();
    storage.bytesRead = 0;
    assert.deepEqual(comparable(await device.figures()), truthOf(shop));
    assert.ok(storage.bytesRead < 300_000, `${storage.bytesRead} bytes read to open`);
    assert.ok([...storage.values.values()].every(value => value.length < 200_000));
});

const DAMAGES = {
    "a chunk that is cut short": values =>
        values.set("chunk 0", values.get("chunk 0").slice(0, 50)),
    "a chunk too large to be read back": values => values.set("chunk 0", " ".repeat(3_000_000)),
    "a chunk whose rows are not rows": values => values.set("chunk 0", "[null]"),
    "an index whose entries are not entries": values => values.set("sales", "[null]"),
    "a state that lacks a list": values =>
        values.set("state", JSON.stringify({ ...JSON.parse(values.get("state")), products: null })),
    "a missing index": values => values.delete("sales"),
    "a state that is not JSON": values => values.set("state", "\0\0"),
    "another format version": values =>
        values.set("state", values.get("state").replace(/"version":\d+/, '"version":99')),
};

for (const [name, damage] of Object.entries(DAMAGES)) {
    test(`a cache with ${name} is fetched again`, async t => {
        const shop = generateShop({ sales: 60 });
        const { device } = await synced(t, shop);
        damage(device.storage.values);
        await device.close();
        await device.open().refresh();
        await device.comesToEqual(shop);
    });
}

test("two tabs that sync at once share one whole cache", async t => {
    const shop = generateShop({ sales: 900 });
    const stack = await stackFor(t, [shop]);
    const first = await Device.signedIn(stack, shop);
    const { storage, exclusive } = first;
    const second = new Device(stack, first.token, { storage, exclusive });

    await Promise.all([first.refresh(), second.refresh()]);
    shop.sell(shop.products[0]);
    await second.refresh();
    await first.assertEquals(shop);
    await second.assertEquals(shop);
});

test("a cache is never read for another seller, and nothing is written after a wipe", async t => {
    const { device } = await synced(t, generateShop({ sales: 20 }));
    const { storage, cache } = device;
    const basis = await cache.read();
    const [sale] = await device.rows("sales");
    cache.isOwnerSignedIn = async () => false;

    const other = new Cache({
        ...cache,
        owner: "another seller",
        isOwnerSignedIn: async () => true,
    });
    assert.deepEqual(await other.read(() => other.indexes.sales), []);
    await wipeCache(cache);
    await assert.rejects(cache.commit(basis, "sales", [sale]), CacheIsClosed);
    assert.equal(storage.values.size, 0);
});
