import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, test } from "node:test";
import { gunzipSync } from "node:zlib";
import { STORED_AT, storedShops } from "../fixtures/0.1.0/shops.js";
import { MINUTE_MS, restoreClock, setClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { eventually, isSalesPage, stackFor } from "../support/stack.js";
import { comparable, countedSalesOf, truthOf } from "../support/truth.js";

afterEach(restoreClock);

const stored = name =>
    gunzipSync(readFileSync(join(import.meta.dirname, "../fixtures/0.1.0", name)));

/** Today's backend on the DATA_DIR that 0.1.0 wrote, with Gumroad down, and a device on 0.1.0's cache. */
const upgraded = async (t, name) => {
    setClock(STORED_AT + 10 * MINUTE_MS);
    const shops = storedShops();
    const { tokenKey, devices } = JSON.parse(stored("devices.json.gz"));
    const stack = await stackFor(t, Object.values(shops));
    for (const [key, { gumroadToken }] of Object.entries(devices)) {
        stack.sandbox.grants.shopsByToken.set(gumroadToken, shops[key]);
    }
    stack.behaviour.fault = "502";
    await stack.stopBackend();
    writeFileSync(join(stack.settings.dataDir, "ledger.sqlite"), stored("ledger.sqlite.gz"));
    await stack.restartBackend({ TOKEN_KEY: tokenKey });

    const device = new Device(stack, devices[name].token);
    device.storage.values = new Map(Object.entries(devices[name].cache));
    return { shop: shops[name], stack, device };
};

test("what 0.1.0 stored opens whole with Gumroad down, and is not imported again", async t => {
    const { shop, stack, device } = await upgraded(t, "whole");
    const isWhole = async () => {
        await device.assertEquals(shop);
        await device.assertHasBuyers(shop);
    };
    const { mrrCents, ...periods } = comparable(await device.figures());
    assert.deepEqual({ ...periods, mrrCents: mrrCents + 4000 }, truthOf(shop));
    await device.assertHasBuyers(shop);

    // The member whom 0.1.0 took to pay $10 is worked out again, from the ledger alone.
    await stack.settled();
    assert.equal((await device.refresh()).cause, "gumroadFailing");
    await isWhole();
    const newDevice = new Device(stack, device.token);
    await newDevice.pull();
    await newDevice.assertEquals(shop);

    stack.behaviour.fault = "";
    stack.requests.length = 0;
    shop.sell(shop.book);
    assert.equal(await device.refresh(), null);
    await stack.settled();
    await isWhole();
    const pages = stack.requests.filter(request => request.shop === shop && isSalesPage(request));
    assert.ok(pages.length <= 2, `${pages.length} pages`);
});

test("a new device gets what 0.1.0's ledger did not keep along with the buyers", async t => {
    const { shop, stack, device } = await upgraded(t, "whole");
    stack.behaviour.fault = "";
    const newDevice = new Device(stack, device.token).open();
    await newDevice.comesToEqual(shop);
    await eventually(() => newDevice.assertHasBuyers(shop));
    const rows = (await newDevice.rows("sales")).map(({ isUpgrade: _newSince, ...sale }) => sale);
    assert.deepEqual(rows, await device.rows("sales"));
    const book = (await newDevice.rows("products")).find(({ id }) => id === shop.book.id);
    assert.equal(book.countedSales, countedSalesOf(shop, shop.book));
});

test("a first sync that 0.1.0 left unfinished keeps its rows, and the backend finishes it", async t => {
    const { shop, stack, device } = await upgraded(t, "halfRead");
    await device.refresh();
    assert.deepEqual(await device.certainties(), ["exact", "unknown", "unknown", "unknown"]);
    assert.equal((await device.rows("sales")).length, 10);
    await device.assertHasBuyers(shop);

    stack.behaviour.fault = "";
    await device.open().comesToEqual(shop);
});
