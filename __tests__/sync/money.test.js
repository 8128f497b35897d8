import assert from "node:assert/strict";
import { test } from "node:test";
import { registerPush } from "../../src/Api/push.js";
import { formatMoney } from "../../src/Config/money.js";
import { tagOf, worthOf } from "../../src/Revenue/worth.js";
import { ago, DAY_MS, HOUR_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { emptyShop, synced } from "../support/shops.js";
import { isSalesPage } from "../support/stack.js";

const allTime = async device => {
    const { totalCents, count } = (await device.figures()).all;
    return [formatMoney(totalCents), count];
};

const mrr = async device => formatMoney((await device.figures()).mrr.totalCents);

const tags = async device => (await device.rows("sales")).map(tagOf);

test("prices keep their own currency, and revenue is in dollars", async t => {
    const shop = emptyShop();
    const yen = shop.addProduct({ name: "Yen", price: 1000, currency: "jpy", usdRate: 0.7 });
    shop.addProduct({ name: "Won", price: 1_500_000, currency: "krw" });
    shop.addProduct({ name: "Dong", price: 250_000, currency: "vnd" });
    shop.sell(yen);
    const { device } = await synced(t, shop);

    const products = await device.rows("products");
    const shown = name => {
        const { priceCents, currency, revenueCents } = products.find(row => row.name === name);
        return [formatMoney(priceCents, currency), formatMoney(revenueCents)];
    };
    assert.deepEqual(shown("Yen"), ["¥1,000", "$7.00"]);
    assert.deepEqual(shown("Won"), ["₩15,000", "$0.00"]);
    assert.deepEqual(shown("Dong"), ["₫250,000", "$0.00"]);
    assert.deepEqual(await allTime(device), ["$7.00", 1]);
});

test("a product with versions is priced at its cheapest", async t => {
    const shop = emptyShop();
    const products = [
        { price: 0, versions: { Personal: 2900, Studio: 9900 } },
        { price: 1000, versions: { Deluxe: 2000, Plus: 500 } },
        { price: 1000, versions: { Plain: null } },
    ].map(details => shop.addProduct({ name: "Font", ...details }));
    const rows = await (await synced(t, shop)).device.rows("products");
    assert.deepEqual(
        products
            .map(({ id }) => rows.find(row => row.id === id))
            .map(row => [row.priceCents, row.hasHigherPrices]),
        [
            [2900, true],
            [1500, true],
            [1000, false],
        ],
    );
});

test("partial refunds add up once, though a webhook repeats", async t => {
    const shop = emptyShop();
    const sale = shop.sell(shop.book, { price: 2000 });
    const { stack, device } = await synced(t, shop);
    shop.refund(sale, 200);
    await stack.settled();
    stack.behaviour.webhookCopies = 2;
    shop.refund(sale, 300);
    await stack.settled();

    await device.pull();
    assert.deepEqual(await allTime(device), ["$15.00", 1]);
    assert.deepEqual(await tags(device), ["Partly refunded"]);
});

test("a partial refund is read from thousands, cents signs and other currencies", async t => {
    const shop = emptyShop();
    const euros = shop.addProduct({ name: "Euro", price: 3000, currency: "eur", usdRate: 1.09 });
    shop.refund(shop.sell(shop.book, { price: 150_050, ...ago(3000) }), 30_025);
    shop.refund(shop.sell(shop.book, { price: 99, ...ago(2000) }), 49);
    shop.refund(shop.sell(euros, ago(1000)), 1090);
    const { device } = await synced(t, shop);
    assert.deepEqual(
        (await device.rows("sales")).map(sale => sale.refundedCents),
        [1090, 49, 30_025],
    );
});

// At these rates $100 is a whole price in each: £80, €90, ¥16,000, 1,000 kr and ₫2,500,000.
const CURRENCIES = { usd: 1, gbp: 1.25, eur: 10 / 9, jpy: 0.625, sek: 0.1, vnd: 0.004 };

test("a partial refund is right whatever currency the product has moved to", async t => {
    const shop = emptyShop();
    for (const [currency, usdRate] of Object.entries(CURRENCIES)) {
        for (const later of Object.keys(CURRENCIES)) {
            const product = shop.addProduct({
                name: later,
                price: 10_000 / usdRate,
                currency,
                usdRate,
            });
            const sale = shop.sell(product, { price: 10_000 });
            Object.assign(product, { currency: later, usdRate: CURRENCIES[later] });
            shop.refund(sale, 5000);
        }
    }
    const { device } = await synced(t, shop);
    assert.deepEqual([...new Set((await device.rows("sales")).map(worthOf))], [5000]);
    await device.assertEquals(shop);
});

test("tax inside the price is no revenue, before or after a partial refund", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, { taxRate: 0.2 });
    for (const isBusiness of [false, true]) {
        shop.refund(shop.sell(shop.book, { taxRate: 0.2, isBusiness }), 333);
    }
    const { device } = await synced(t, shop);
    assert.deepEqual(await allTime(device), ["$18.33", 3]);
});

test("a sale in another currency says what the buyer was charged", async t => {
    const shop = emptyShop();
    const tiers = { Basic: { monthly: 1200 } };
    shop.subscribe(shop.addProduct({ name: "Club", tiers, currency: "eur", usdRate: 1.09 }));
    shop.sell(shop.book, { price: 99, ...ago(HOUR_MS) });
    const { device } = await synced(t, shop);
    assert.deepEqual(
        (await device.rows("sales")).map(sale => [sale.priceCents, sale.foreignPrice]),
        [
            [1308, "€12"],
            [99, undefined],
        ],
    );
});

const withOldSales = async (t, count) => {
    const shop = emptyShop();
    const details = { hasOldProcessor: true, ...ago(400 * DAY_MS) };
    const old = Array.from({ length: count }, () => shop.sell(shop.book, details));
    for (let days = 1; days < 15; days++) shop.sell(shop.book, ago(days * DAY_MS));
    const { stack, device } = await synced(t, shop);
    const pagesOfARefresh = async () => {
        const urls = await stack.requestsDuring(() => device.refresh());
        return urls.filter(url => isSalesPage({ url })).length;
    };
    return { shop, old, stack, device, pagesOfARefresh };
};

test("a refund that its row does not state is settled by that day's summary", async t => {
    const { shop, old, stack, device, pagesOfARefresh } = await withOldSales(t, 2);
    shop.refund(old[0], 300);
    await stack.settled();
    await device.pull();
    await device.assertEquals(shop);
    assert.equal(await pagesOfARefresh(), 1);

    stack.behaviour.webhookCopies = 0;
    shop.refund(old[0], 150);
    await device.refresh();
    await device.assertEquals(shop);
    await stack.letADayPass();
    assert.equal(await pagesOfARefresh(), 1);
    await device.assertEquals(shop);
});

test("such a refund stays an estimate while the summary may lack another of its day", async t => {
    t.after(restoreClock);
    const { shop, old, stack, device } = await withOldSales(t, 1);
    const other = shop.sell(shop.book, { at: old[0].at });
    await stack.settled();
    stack.behaviour.webhookCopies = 0;
    shop.refund(old[0], 700);
    shop.search.lagMs = 2 * MINUTE_MS;
    shop.refund(other, 500);
    await device.refresh();
    assert.deepEqual(await device.certainties(), ["exact", "exact", "estimate", "exact"]);

    passTime(6 * MINUTE_MS);
    await device.refresh();
    await device.assertEquals(shop);
});

test("two such refunds on one day make an estimate, and later refreshes cost no more", async t => {
    const { shop, old, stack, device, pagesOfARefresh } = await withOldSales(t, 2);
    for (const sale of old) shop.refund(sale, 300);
    await stack.settled();
    assert.equal(await pagesOfARefresh(), 1);
    assert.deepEqual(await device.certainties(), ["exact", "exact", "estimate", "exact"]);
});

test("chargebacks are worth nothing, and a won dispute counts again", async t => {
    const shop = emptyShop();
    const [both, lost, won] = [5000, 3000, 2000].map(price =>
        shop.sell(shop.book, { price, ...ago(10_000 - price) }),
    );
    shop.refund(both);
    shop.dispute(both);
    shop.dispute(lost);
    shop.dispute(won, { isWon: true });
    const { device } = await synced(t, shop);
    assert.deepEqual(await allTime(device), ["$20.00", 1]);
    assert.deepEqual(await tags(device), ["Refunded", "Chargeback", null]);
});

test("a bundle is one sale and one alert, and so is a gift", async t => {
    const shop = emptyShop();
    const bundle = shop.addProduct({ name: "Bundle", price: 3000 });
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    const sale = shop.sellBundle(bundle, [shop.book, shop.book, shop.book]);
    await stack.settled();
    await device.pull();
    assert.deepEqual(await allTime(device), ["$30.00", 1]);
    assert.deepEqual(device.alerts, [sale.id]);

    const gift = shop.sellGift(shop.book);
    await stack.settled();
    await device.pull();
    assert.deepEqual(await allTime(device), ["$40.00", 2]);
    assert.deepEqual(device.alerts, [sale.id, gift.id]);
});

test("an instalment plan is not recurring revenue", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club);
    shop.subscribe(shop.book);
    const { stack, device } = await synced(t, shop);
    shop.subscribe(shop.book);
    await stack.settled();
    await device.refresh();
    assert.equal(await mrr(device), "$10.00");
});

test("sales made in the same second are each counted once", async t => {
    const shop = emptyShop();
    const moments = [ago(HOUR_MS), ago(2 * HOUR_MS)];
    for (let sold = 0; sold < 25; sold++) {
        shop.sell(shop.book, { price: 100, ...moments[sold % 2] });
    }
    const { device } = await synced(t, shop);
    assert.deepEqual(await allTime(device), ["$25.00", 25]);
    await device.assertEquals(shop);
});

test("a trial is listed, worth nothing and in MRR; a free download counts; a test purchase is neither", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club, { type: "trial", ...ago(2000) });
    shop.sell(shop.book, { price: 0, ...ago(1000) });
    const { stack, device } = await synced(t, shop);
    const tested = shop.subscribe(shop.club, { type: "test" });
    shop.emit("ping", "subscription_updated", tested);
    await stack.settled();
    await device.refresh();
    assert.deepEqual(await allTime(device), ["$0.00", 1]);
    assert.deepEqual(await tags(device), [null, "Free trial"]);
    assert.equal(await mrr(device), "$10.00");
});

test("only alive subscribers count, whatever status Gumroad invents", async t => {
    const shop = emptyShop();
    const statuses = [
        "alive",
        "pending_cancellation",
        "pending_failure",
        "payment_method_update_required",
    ];
    for (const status of statuses) shop.subscribe(shop.club).setStatus(status);
    const { device } = await synced(t, shop);
    const held = (await device.rows("subscribers")).map(({ status }) => status);
    assert.deepEqual(held.sort(), ["alive", "cancelled", "failed_payment", "other"]);
    assert.equal(await mrr(device), "$10.00");
});

for (const status of [null, "paused"]) {
    test(`members whose status is ${status} make MRR an estimate`, async t => {
        const shop = emptyShop();
        shop.subscribe(shop.club);
        for (let joined = 0; joined < 5; joined++) {
            shop.subscribe(shop.club).wireOverrides = { status };
        }
        const { device } = await synced(t, shop);
        const { certainty, totalCents, asides } = (await device.figures()).mrr;
        assert.deepEqual([certainty, totalCents], ["estimate", 1000]);
        assert.deepEqual(asides, { unknown: { count: 5, mrrCents: 5000 } });
    });
}
