import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { withoutWebhooks } from "../support/shops.js";
import { eventually, isSalesPage, NO_RETRIES, pagesIn, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const isRightAfterAPass = async ({ stack, device }, shop) => {
    await stack.letADayPass();
    await device.pull();
    await device.assertEquals(shop);
};

test("one daily pass finds all that no webhook and no sum told of", async t => {
    const shop = generateShop({ sales: 600, days: 400 });
    const [product, club] = shop.products;
    const [lost, won] = [300, 200].map(days => shop.sell(product, ago(days * DAY_MS)));
    const deleted = shop.addProduct({ name: "Gone", price: 700, isDeleted: true });
    const orphan = shop.sell(deleted, ago(950 * DAY_MS));
    const completion = shop.sell(product, { type: "commissionCompletion", ...ago(500 * DAY_MS) });
    shop.dispute(won);
    const parts = await withoutWebhooks(t, shop);

    shop.dispute(lost);
    shop.dispute(won, { isWon: true });
    shop.dispute(orphan);
    shop.refund(completion);
    shop.subscribe(club, { type: "trial", ...ago(5 * DAY_MS) });
    await isRightAfterAPass(parts, shop);
});

test("a daily pass reads one page at a time, and no more of them than an import", async t => {
    const shop = generateShop({ sales: 5000 });
    const { stack } = await withoutWebhooks(t, shop);
    const importPages = stack.requests.filter(isSalesPage).length;
    const isForARange = request => isSalesPage(request) && request.query.before;
    let [open, mostOpen] = [0, 0];
    Object.assign(stack.behaviour, {
        msPerRow: 0.1,
        fault: request => void (isForARange(request) && (mostOpen = Math.max(mostOpen, ++open))),
        onReply: request => void (isForARange(request) && open--),
    });
    const pages = pagesIn(await stack.requestsDuring(() => stack.letADayPass()));
    assert.ok(pages >= 50 && pages <= importPages + 5, `${pages} against ${importPages}`);
    assert.equal(mostOpen, 1);
});

for (const route of ["subscribers", "summary", "products"]) {
    test(`while ${route} alone fails, the pass finds a chargeback, and only that is asked for again`, async t => {
        const shop = generateShop({ sales: 600, subscribers: 0 });
        const { stack, device } = await withoutWebhooks(t, shop);
        const isFailing = ({ url }) => new URL(url, stack.url).pathname.endsWith(route);
        stack.behaviour.fault = request => isFailing(request) && "500";
        shop.dispute(shop.listed.sales.find(sale => !sale.refundedCents));
        await isRightAfterAPass({ stack, device }, shop);

        stack.requests.length = 0;
        await eventually(() => assert.ok(stack.requests.length >= 8));
        assert.deepEqual(
            stack.requests.filter(request => !isFailing(request)).map(({ url }) => url),
            [],
        );
    });
}

test("a range that always fails holds up no other, nor another seller", async t => {
    const shops = [1, 2].map(seed => generateShop({ seed, sales: 1000, subscribers: 0 }));
    const stack = await stackFor(t, shops, { timings: NO_RETRIES });
    const devices = [
        await Device.signedIn(stack, shops[0]),
        await Device.signedIn(stack, shops[1]),
    ];
    const today = new Date(Date.now()).toISOString();
    Object.assign(stack.behaviour, {
        webhookCopies: 0,
        fault: request =>
            stack.shopOf(request) === shops[0] && request.query.before > today && "500",
    });
    for (const shop of shops) shop.dispute(shop.listed.sales.find(sale => !sale.refundedCents));
    await stack.letADayPass();
    for (const [place, device] of devices.entries()) {
        await device.pull();
        await device.assertEquals(shops[place]);
    }
    assert.deepEqual(
        devices.map(({ sync }) => sync.problem?.unchecked),
        [["history"], undefined],
    );
});
