import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, withoutWebhooks } from "../support/shops.js";
import { eventually, isSalesPage, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const isRightAfterAPass = async ({ stack, device }, shop) => {
    await stack.letADayPass();
    await device.pull();
    await device.assertEquals(shop);
};

const pagesIn = urls => urls.filter(url => isSalesPage({ url })).length;

test("the daily pass finds a chargeback, a won dispute and a late trial that no webhook told of", async t => {
    const shop = generateShop({ sales: 600, days: 400 });
    const [product, club] = shop.products;
    const [lost, won] = [300, 200].map(days => shop.sell(product, ago(days * DAY_MS)));
    const deleted = shop.addProduct({ name: "Gone", price: 700, isDeleted: true });
    const orphan = shop.sell(deleted, ago(160 * DAY_MS));
    shop.dispute(won);
    const parts = await withoutWebhooks(t, shop);

    shop.dispute(lost);
    shop.dispute(won, { isWon: true });
    shop.dispute(orphan);
    shop.subscribe(club, { type: "trial", ...ago(7 * DAY_MS) });
    await isRightAfterAPass(parts, shop);
});

test("a lost chargeback is found on a product that never stops selling, behind a lagging summary and a preorder", async t => {
    const shop = emptyShop();
    for (let days = 400; days > 20; days--) shop.sell(shop.book, ago(days * DAY_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    shop.dispute(shop.sales[5]);
    shop.sell(shop.book, { type: "preorder" });
    shop.search.lagMs = 3 * MINUTE_MS;
    passTime(DAY_MS);
    for (let sold = 0; sold < 5; sold++) {
        passTime(2 * MINUTE_MS);
        shop.sell(shop.book);
        await device.refresh();
    }
    await stack.keepUp();
    await device.pull();
    await device.assertEquals(shop);
});

test("a busy product with no chargeback is not read again", async t => {
    const shop = emptyShop();
    for (let days = 900; days > 20; days--) shop.sell(shop.book, ago(days * DAY_MS));
    const { stack } = await withoutWebhooks(t, shop);
    let salesLeft = 2;
    stack.behaviour.onReply = ({ url }) =>
        void (url.startsWith("/v2/products") && salesLeft-- > 0 && shop.sell(shop.book));
    const urls = await stack.requestsDuring(() => stack.letADayPass());
    assert.deepEqual(
        urls.filter(url => url.includes("product_id")),
        [],
    );
});

test("a summary that fails during the pass is asked for again, and holds up no other seller", async t => {
    const [shop, other] = [
        generateShop({ sales: 2000 }),
        generateShop({ sales: 200, subscribers: 0 }),
    ];
    const stack = await stackFor(t, [shop, other]);
    const devices = [await Device.signedIn(stack, shop), await Device.signedIn(stack, other)];
    stack.behaviour.webhookCopies = 0;
    shop.refund(shop.listed.sales[0]);
    other.refund(other.listed.sales[0]);
    stack.requests.length = 0;
    stack.behaviour.fault = request =>
        request.url.includes("summary") && stack.shopOf(request) === shop && "500";
    await isRightAfterAPass({ stack, device: devices[1] }, other);

    stack.behaviour.fault = "";
    await eventually(async () => {
        await devices[0].pull();
        await devices[0].assertEquals(shop);
    });
    await stack.settled();
    const pages = pagesIn(stack.requests.filter(sent => sent.shop === shop).map(({ url }) => url));
    assert.ok(pages < 50, `${pages} pages`);
});

test("with no summary, the pass reads all of history and finds an old refund", async t => {
    const shop = generateShop({ sales: 300 });
    const parts = await withoutWebhooks(t, shop);
    parts.stack.behaviour.hasSummary = false;
    shop.refund(shop.listed.sales[0]);
    await isRightAfterAPass(parts, shop);
});

test("what no sum betrays is mended within 30 days, by a small slice a day", async t => {
    const shop = generateShop({ sales: 2000, days: 900 });
    const [product, club] = shop.products;
    const deleted = shop.addProduct({ name: "Gone", price: 700, isDeleted: true });
    const orphan = shop.sell(deleted, ago(950 * DAY_MS));
    const completion = shop.sell(product, { type: "commissionCompletion", ...ago(500 * DAY_MS) });
    const { stack, device } = await withoutWebhooks(t, shop);
    await stack.letADayPass();

    shop.dispute(orphan);
    shop.refund(completion);
    shop.subscribe(club, { type: "trial", ...ago(12 * DAY_MS) });
    for (let day = 0; day < 30; day++) {
        const pages = pagesIn(await stack.requestsDuring(() => stack.letADayPass()));
        assert.ok(pages <= 30, `${pages} pages on day ${day}`);
    }
    await device.pull();
    await device.assertEquals(shop);
});

test("a server that is on only every tenth day still reads everything within 30", async t => {
    const shop = generateShop({ sales: 2000, days: 900, subscribers: 0 });
    const completion = shop.sell(shop.products[0], {
        type: "commissionCompletion",
        ...ago(950 * DAY_MS),
    });
    const { stack, device } = await withoutWebhooks(t, shop);
    shop.refund(completion);
    for (const days of [1, 10, 10, 9]) {
        passTime(days * DAY_MS);
        await stack.keepUp();
    }
    await device.pull();
    await device.assertEquals(shop);
});
