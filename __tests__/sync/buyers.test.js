import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { hasBuyer } from "../../src/Sync/lists.js";
import { ago, DAY_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop } from "../support/shops.js";
import { eventually, isSalesPage, stackFor } from "../support/stack.js";

afterEach(restoreClock);

/** A device that signs in long after the import, when the backend has forgotten every buyer. */
const secondDevice = async (t, shop, variables) => {
    const stack = await stackFor(t, [shop]);
    const device = await Device.signedIn(stack, shop);
    await stack.restartBackend(variables);
    await stack.settled();
    stack.requests.length = 0;
    return { stack, device };
};

const getsEveryBuyer = (device, shop) => eventually(() => device.assertHasBuyers(shop), 30_000);

test("a second device has every figure from the ledger alone, and then every buyer for one read of each page", async t => {
    const shop = generateShop({ sales: 2500 });
    const { stack, device } = await secondDevice(t, shop);
    await device.pull();
    await device.assertEquals(shop);
    assert.deepEqual(stack.requests, []);
    assert.ok(!(await device.rows("sales")).some(hasBuyer));

    await getsEveryBuyer(device.open(), shop);
    assert.ok(stack.requests.length <= 1.25 * 250, `${stack.requests.length} requests`);
});

test("a day of more sales than one reply holds is read once", async t => {
    const shop = emptyShop();
    const { at } = ago(50 * DAY_MS);
    const noon = at - (at % 86_400) + 43_200;
    for (let sold = 0; sold < 900; sold++) shop.sell(shop.book, { at: noon + sold });
    const { stack, device } = await secondDevice(t, shop);
    await device.pull();
    await getsEveryBuyer(device.open(), shop);
    const pages = stack.requests.filter(isSalesPage).length;
    assert.ok(pages <= 1.25 * 90, `${pages} pages`);
});

test("rows on screen get their buyers while the rest wait for the budget", async t => {
    const shop = generateShop({ sales: 4000 });
    const { stack, device } = await secondDevice(t, shop, { GUMROAD_REQUESTS_PER_MINUTE: "300" });
    await device.open().refresh();
    await eventually(() => assert.ok(stack.requests.length >= 162), 30_000);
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

test("the backend forgets a buyer within minutes", async t => {
    const shop = emptyShop();
    shop.sell(shop.book);
    const stack = await stackFor(t, [shop]);
    const token = await stack.signInAndImport(shop);
    const wholeSales = async () =>
        (await stack.call("/sales/changes?since=0", { token })).json.sales.length;
    assert.equal(await wholeSales(), 1);
    passTime(2 * MINUTE_MS);
    assert.equal(await wholeSales(), 0);
});
