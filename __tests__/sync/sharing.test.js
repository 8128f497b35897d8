import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { DAY_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop } from "../support/shops.js";
import { eventually, SMALL_PAGES, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const BACKGROUND_REQUESTS_IN_TEN_SECONDS = 304;
// No window ever moves on, so a test that passes has waited for none.
const STOPPED_WINDOWS = {
    isRateLimited: true,
    timings: { rateLimitSecondMs: 100_000 },
    ...SMALL_PAGES,
};

const shopsOf = count => Array.from({ length: count }, (_, place) => emptyShop(`seller-${place}`));

const fillsTheWindow = stack =>
    eventually(
        () => assert.ok(stack.requests.length >= BACKGROUND_REQUESTS_IN_TEN_SECONDS),
        30_000,
    );

test("200 sellers sign in at once, and neither the backend nor Gumroad refuses any", async t => {
    const shops = shopsOf(200);
    const stack = await stackFor(t, shops, { isRateLimited: true });
    const tokens = await Promise.all(shops.map(shop => stack.signIn(shop)));
    assert.equal(tokens.filter(Boolean).length, 200);
    assert.equal(stack.sandbox.rateLimits.refusedCount, 0);
});

test("sellers refresh twice, and the importer sees a sale, while an import waits for the rate limit", async t => {
    const [large, others] = [generateShop({ sales: 5000, subscribers: 0 }), shopsOf(7)];
    const stack = await stackFor(t, [large, ...others], STOPPED_WINDOWS);
    const devices = [];
    for (const shop of others) devices.push(await Device.signedIn(stack, shop));
    stack.behaviour.webhookCopies = 0;
    const importer = new Device(stack, await stack.signIn(large));
    await fillsTheWindow(stack);

    for (let round = 0; round < 2; round++) {
        const problems = await Promise.all(devices.map(device => device.refresh()));
        assert.deepEqual(problems, Array(7).fill(null));
    }
    const sale = large.sell(large.products[0]);
    await importer.refresh();
    assert.equal((await importer.rows("sales"))[0].id, sale.id);
    const { all, progress } = await importer.figures();
    assert.deepEqual([all.certainty, progress.isWaiting], ["estimate", true]);
});

test("a refresh does not wait behind its own seller's daily pass", async t => {
    const [large, shop] = [generateShop({ sales: 5000, subscribers: 0 }), emptyShop()];
    const stack = await stackFor(t, [large, shop], STOPPED_WINDOWS);
    const device = await Device.signedIn(stack, shop);
    stack.behaviour.webhookCopies = 0;
    await stack.signIn(large);
    await fillsTheWindow(stack);
    passTime(DAY_MS);
    stack.backend.accounts.keepUp();
    const isPassDue = () =>
        stack.backend.db("sellers").where("nextPassAt", "<", Date.now()).first();
    await eventually(async () => assert.ok(!(await isPassDue())));

    shop.subscribe(shop.club);
    await device.refresh();
    await device.assertEquals(shop);
});

test("a 429 pauses the seller who got it, for as long as it says, and nobody else", async t => {
    const [limited, other] = shopsOf(2);
    const stack = await stackFor(t, [limited, other], { behaviour: { retryAfterSeconds: 60 } });
    const devices = [await Device.signedIn(stack, limited), await Device.signedIn(stack, other)];
    stack.behaviour.fault = request => stack.shopOf(request) === limited && "429";
    assert.equal((await devices[0].refresh()).cause, "gumroadBusy");
    await stack.settled();
    stack.requests.length = 0;

    other.sell(other.book);
    assert.equal(await devices[1].refresh(), null);
    await devices[1].assertEquals(other);
    assert.equal((await devices[0].refresh()).cause, "gumroadBusy");
    assert.ok(stack.requests.every(({ shop }) => shop === other));
});

test("the sandbox refuses what Gumroad would", async t => {
    const shop = emptyShop();
    const { sandbox } = await stackFor(t, [shop], { isRateLimited: true });
    sandbox.grants.shopsByToken.set("token", shop);
    const minute = Math.ceil(Date.now() / 60_000) * 60_000;
    const now = t.mock.method(Date, "now");
    const lastOf = async (count, second) => {
        now.mock.mockImplementation(() => minute + second * 1000);
        let response;
        for (let sent = 0; sent < count; sent++) {
            response = await fetch(`${sandbox.url}/v2/user`, {
                headers: { authorization: "Bearer token" },
            });
            await response.json();
        }
        return [response.status, response.headers.get("retry-after")];
    };
    assert.deepEqual(await lastOf(500, 2), [200, null]);
    assert.deepEqual(await lastOf(1, 2), [429, "8"]);
    await lastOf(500, 10);
    assert.deepEqual(await lastOf(499, 20), [200, null]);
    assert.deepEqual(await lastOf(1, 35), [429, "25"]);
});
