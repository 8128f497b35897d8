import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { generateShop } from "../../sandbox/generatedShop.js";
import { hasBuyer } from "../../src/Sync/lists.js";
import { ago, DAY_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, isSalesPage, SMALL_PAGES, stackFor } from "../support/stack.js";

afterEach(restoreClock);

/** A device that signs in long after the import, when the backend has forgotten every buyer. */
const secondDevice = async (t, shop, options) => {
    const stack = await stackFor(t, [shop], options);
    const device = await Device.signedIn(stack, shop);
    await stack.restartBackend();
    await stack.settled();
    stack.requests.length = 0;
    return { stack, device };
};

const getsEveryBuyer = (device, shop) => eventually(() => device.assertHasBuyers(shop), 90_000);

test("a second device has every figure from the ledger alone, and then every buyer for one read of each page", async t => {
    const shop = generateShop({ sales: 12_000 });
    const { stack, device } = await secondDevice(t, shop);
    await device.pull();
    await device.assertEquals(shop);
    assert.deepEqual(
        stack.requests.map(({ url }) => url),
        ["/v2/user"],
    );
    assert.ok(!(await device.rows("sales")).some(hasBuyer));

    await getsEveryBuyer(device.open(), shop);
    assert.ok(stack.requests.length <= 1.3 * 120, `${stack.requests.length} requests`);
});

const longDay = () => {
    const shop = emptyShop();
    const { at } = ago(50 * DAY_MS);
    const noon = at - (at % 86_400) + 43_200;
    for (let sold = 0; sold < 12_000; sold++) shop.sell(shop.book, { at: noon + sold });
    return shop;
};

for (const [name, hasKeys] of Object.entries({
    "that this release read": true,
    "with no page keys": false,
})) {
    test(`short visits each get more buyers of one long day ${name}, and nothing is read between them`, async t => {
        const shop = longDay();
        const timings = { answerWithinMs: 500 };
        const { stack, device } = await secondDevice(t, shop, { timings });
        if (!hasKeys) await stack.backend.db("sales").update({ nextPageKey: null });
        await device.pull();
        const buyerCount = async () => (await device.rows("sales")).filter(hasBuyer).length;
        for (let visit = 0; visit < 2; visit++) {
            const before = await buyerCount();
            device.open();
            await eventually(async () => assert.ok((await buyerCount()) > before), 30_000);
            await device.close();
            await sleep(3 * timings.answerWithinMs);
            assert.deepEqual(await stack.requestsDuring(() => sleep(500)), []);
        }
        await getsEveryBuyer(device.open(), shop);
        const pages = stack.requests.filter(isSalesPage).length;
        assert.ok(pages <= (hasKeys ? 1.1 : 2.2) * 120, `${pages} pages`);
    });
}

test("rows on screen get their buyers while the rest wait for the rate limit", async t => {
    const shop = generateShop({ sales: 4000 });
    const { stack, device } = await secondDevice(t, shop, SMALL_PAGES);
    // No window ever moves on, so the rest wait for as long as the test lasts.
    stack.timings.rateLimitSecondMs = 100_000;
    await stack.restartBackend({ GUMROAD_REQUESTS_PER_MINUTE: "1200" });
    await device.open().refreshed;
    await eventually(() => assert.ok(stack.requests.length >= 160), 30_000);
    // A list that has jumped still has a few rows drawn where it was.
    const positions = [2500, 2501, ...Array.from({ length: 15 }, (_, row) => 3500 + row)];
    const screenful = async () =>
        (await device.rows("sales")).filter((_, at) => positions.includes(at));
    (await screenful()).forEach((sale, row) => device.sync.wantBuyerOf(sale, positions[row]));

    await eventually(async () => assert.ok((await screenful()).every(hasBuyer)));
    assert.ok(!hasBuyer((await device.rows("sales"))[3000]));
});

test("buyers that cannot be fetched are told of, hold up no figure, and come later", async t => {
    const shop = generateShop({ sales: 100 });
    const { stack, device } = await secondDevice(t, shop);
    stack.behaviour.fault = ({ url }) => url.includes("before=") && "500";
    await device.open().comesToEqual(shop);
    await eventually(() => assert.deepEqual(device.sync.problem?.unchecked, ["buyers"]));

    stack.behaviour.fault = "";
    await getsEveryBuyer(device, shop);
    await eventually(() => assert.equal(device.sync.problem, null));
});

test("a page that is read for its buyers puts the ledger right too", async t => {
    const shop = generateShop({ sales: 100, subscribers: 0 });
    const { stack, device } = await secondDevice(t, shop);
    stack.behaviour.webhookCopies = 0;
    shop.dispute(shop.listed.sales[3]);
    await device.open().comesToEqual(shop);
});

test("an edited sale has its new values after a day, and an edited or erased buyer after a month", async t => {
    const shop = emptyShop();
    const details = { tier: "Hardback", quantity: 3, ...ago(50 * DAY_MS) };
    const [erased, edited] = [
        shop.sell(shop.book, ago(60 * DAY_MS)),
        shop.sell(shop.book, details),
    ];
    const { stack, device } = await synced(t, shop);
    Object.assign(edited, { tier: "Paperback", quantity: 1 });
    await stack.letADayPass();
    await device.pull();
    const [{ variant, quantity }] = await device.rows("sales");
    assert.deepEqual([variant, quantity], ["Paperback", undefined]);

    edited.buyer.email = "corrected@example.com";
    erased.buyer = {};
    await stack.restartBackend();
    passTime(30 * DAY_MS);
    device.open();
    await eventually(async () =>
        assert.deepEqual(
            (await device.rows("sales")).map(({ buyer }) => [buyer.email, buyer.name]),
            [
                ["corrected@example.com", edited.buyer.name],
                ["", null],
            ],
        ),
    );
    assert.doesNotMatch([...device.storage.values.values()].join(), /buyer\d+@/);
});
