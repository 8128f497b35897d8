import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { DAY_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { folderFor } from "../support/command.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, NO_RETRIES, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const signOut = (stack, token) => stack.call("/auth/session", { method: "DELETE", token });

/** A backend in a process of its own that has imported a shop for an open app, and a count of the buyers in its heap. */
const importedApart = async (t, buyerCacheMs) => {
    const shop = generateShop({ sales: 400 });
    const stack = await stackFor(t, [shop]);
    await stack.stopBackend();
    const options = JSON.stringify([stack.settings, { ...stack.timings, buyerCacheMs }]);
    const child = fork(join(import.meta.dirname, "../support/backendProcess.js"), [options]);
    t.after(() => child.kill());
    await once(child, "message");
    const device = new Device(stack, await stack.signIn(shop)).open();
    await device.comesToEqual(shop, 30_000);
    await eventually(() => device.assertHasBuyers(shop));
    await device.close();
    const countBuyers = async () => {
        child.send(join(stack.settings.dataDir, "heap"));
        const [path] = await once(child, "message");
        return new Set(readFileSync(path, "utf8").match(/buyer\d+@example\.com/g)).size;
    };
    return { stack, device, countBuyers };
};

test("buyers leave the backend's memory when their time is up, with nobody asking for them", async t => {
    const { countBuyers } = await importedApart(t, 1500);
    await eventually(async () => assert.equal(await countBuyers(), 0), 20_000);
});

test("buyers leave the backend's memory at their seller's sign-out", async t => {
    const { stack, device, countBuyers } = await importedApart(t, 10 * MINUTE_MS);
    assert.ok((await countBuyers()) > 200);
    await signOut(stack, device.token);
    await eventually(async () => assert.equal(await countBuyers(), 0), 20_000);
});

test("a sign-out that Gumroad fails holds up no other, is tried gently, and loses its token in a day", async t => {
    const [failing, other] = [emptyShop("failing"), emptyShop("other")];
    const stack = await stackFor(t, [failing, other], { timings: NO_RETRIES });
    const { grants, webhooks } = stack.sandbox;
    const tokens = [await stack.signInAndImport(failing), await stack.signInAndImport(other)];
    stack.behaviour.fault = request => stack.shopOf(request) === failing && "500";
    stack.requests.length = 0;
    for (const token of tokens) await signOut(stack, token);
    for (let minute = 0; minute < 5; minute++) await stack.keepUp();
    assert.deepEqual([grants.tokensOf(other), webhooks.of(other)], [[], []]);
    assert.equal(stack.requests.filter(({ shop }) => shop === failing).length, 4);

    passTime(DAY_MS);
    await stack.restartBackend();
    await stack.settled();
    assert.deepEqual(grants.tokensOf(failing), []);
});

test("a device that signed out after the backup stays signed out when it is restored", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    const token = await stack.signInAndImport(shop);
    // The backend reads with the token that was used last, so nothing else will meet the dead one.
    passTime(DAY_MS);
    await device.refresh();
    const backup = folderFor(t);
    await stack.stopBackend();
    cpSync(stack.settings.dataDir, backup, { recursive: true });
    await stack.startBackend();
    await signOut(stack, token);
    await stack.settled();

    await stack.stopBackend();
    cpSync(backup, stack.settings.dataDir, { recursive: true });
    await stack.startBackend();
    assert.equal((await stack.call("/sales/changes?since=0", { token })).status, 401);
    assert.equal(await device.refresh(), null);
});

test("a token whose app was revoked on Gumroad loses the ledger within five minutes", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    stack.sandbox.revokeApp(shop);
    passTime(5 * MINUTE_MS);
    assert.equal((await stack.call("/sales/changes?since=0", device)).status, 401);
});

test("a session that Gumroad cannot vouch for is sent the ledger, but no buyer", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    stack.behaviour.fault = ({ url }) => url === "/v2/user" && "500";
    passTime(5 * MINUTE_MS);
    shop.sell(shop.book);
    await stack.settled();
    const { json } = await stack.call("/sales/changes?since=0", device);
    assert.deepEqual([json.changes.length, json.sales], [1, []]);
    assert.equal((await stack.call("/sales", device)).status, 502);
});

test("names of many megabytes are cut to 255 characters, and the cache still opens", async t => {
    const shop = emptyShop();
    shop.book.name = "b".repeat(10_000_000);
    shop.sell(shop.book, { buyer: { email: "long@example.com", name: "n".repeat(3_000_000) } });
    const { device } = await synced(t, shop);
    await device.assertEquals(shop);
    const [{ productName, buyer }] = await device.rows("sales");
    const { name } = (await device.rows("products")).find(({ id }) => id === shop.book.id);
    assert.deepEqual(
        [productName, name, buyer.name],
        ["b", "b", "n"].map(one => one.repeat(255)),
    );
});
