import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, test } from "node:test";
import { gunzipSync } from "node:zlib";
import { STORED_AT, storedShops } from "../fixtures/shops.js";
import { MINUTE_MS, restoreClock, setClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { eventually, stackFor } from "../support/stack.js";
import { comparable, countedSalesOf, revenueCentsOf, truthOf } from "../support/truth.js";

afterEach(restoreClock);

// `mrrErrorCents` is how far the release's own MRR was off, and `halfRead` what it showed in mid-import.
const RELEASES = {
    "0.1.0": {
        mrrErrorCents: -4000,
        halfRead: { rowCount: 10, certainties: ["exact", "unknown", "unknown", "unknown"] },
    },
    "0.2.0": {
        mrrErrorCents: 0,
        halfRead: { rowCount: 54, certainties: ["exact", "exact", "estimate", "unknown"] },
    },
};

/** Today's backend on the DATA_DIR that a release wrote, with Gumroad down, and a device on that release's cache. */
const upgraded = async (t, release, name) => {
    const stored = file =>
        gunzipSync(readFileSync(join(import.meta.dirname, "../fixtures", release, file)));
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

for (const [release, { mrrErrorCents, halfRead }] of Object.entries(RELEASES)) {
    test(`what ${release} stored opens whole with Gumroad down, and is not imported again`, async t => {
        const { shop, stack, device } = await upgraded(t, release, "whole");
        const isWhole = async () => {
            await device.assertEquals(shop);
            await device.assertHasBuyers(shop);
        };
        const { mrrCents, ...periods } = comparable(await device.figures());
        assert.deepEqual({ ...periods, mrrCents: mrrCents - mrrErrorCents }, truthOf(shop));
        await device.assertHasBuyers(shop);

        // What each member pays is worked out again, from the ledger alone.
        await stack.settled();
        assert.equal((await device.refresh()).cause, "gumroadFailing");
        await isWhole();
        const newDevice = new Device(stack, device.token);
        await newDevice.pull();
        await newDevice.assertEquals(shop);

        stack.behaviour.fault = "";
        shop.sell(shop.book);
        await eventually(async () => assert.equal(await device.open().refresh(), null));
        await eventually(isWhole);
        const logged = stack.logged.map(line => JSON.parse(line));
        assert.ok(!logged.some(({ seller, msg }) => seller === shop.id && msg === "Importing"));
    });

    test(`a new device gets all that one on ${release}'s cache holds`, async t => {
        const { shop, stack, device } = await upgraded(t, release, "whole");
        stack.behaviour.fault = "";
        const newDevice = new Device(stack, device.token).open();
        await newDevice.comesToEqual(shop);
        await eventually(() => newDevice.assertHasBuyers(shop));
        const salesOn = async one =>
            (await one.rows("sales")).map(sale => ({
                ...sale,
                buyer: { ...sale.buyer, round: 0 },
                change: null,
                isUpgrade: null,
            }));
        assert.deepEqual(await salesOn(newDevice), await salesOn(device));
        const book = (await newDevice.rows("products")).find(({ id }) => id === shop.book.id);
        assert.deepEqual(
            [book.countedSales, book.revenueCents],
            [countedSalesOf(shop, shop.book), revenueCentsOf(shop, shop.book)],
        );
    });

    test(`an import that ${release} left unfinished keeps its rows and figures, and the backend finishes it`, async t => {
        const { shop, stack, device } = await upgraded(t, release, "halfRead");
        const isAsItWas = async () => {
            assert.deepEqual(await device.certainties(), halfRead.certainties);
            assert.equal((await device.rows("sales")).length, halfRead.rowCount);
            await device.assertHasBuyers(shop);
            const { certainty, totalCents } = (await device.figures()).all;
            const error = Math.abs(totalCents / truthOf(shop).all.totalCents - 1);
            assert.ok(certainty === "unknown" || error < 0.02, `${totalCents}`);
        };
        await isAsItWas();
        await device.refresh();
        await isAsItWas();

        stack.behaviour.fault = "";
        await device.open().comesToEqual(shop);
    });
}
