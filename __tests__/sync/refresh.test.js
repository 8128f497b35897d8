import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import {
    ago,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    passTime,
    restoreClock,
    setClock,
} from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced, withoutWebhooks } from "../support/shops.js";
import { isSalesPage, NO_RETRIES, pagesIn, SMALL_PAGES } from "../support/stack.js";

afterEach(restoreClock);

const salesReads = urls => urls.filter(url => url.startsWith("/v2/sales"));

test("a refresh with nothing new costs one page and one summary, at twelve years of history", async t => {
    const shop = generateShop({ sales: 600 });
    shop.sell(shop.products[0], ago(12 * 365 * DAY_MS));
    const { stack, device } = await synced(t, shop);
    const urls = await stack.requestsDuring(() => device.refresh());
    assert.equal(pagesIn(urls), 1);
    assert.equal(salesReads(urls).length, 2);
});

test("neither a sale nor a refund has the backend go through all of the seller's sales", async t => {
    const shop = generateShop({ sales: 100 });
    const { stack, device } = await synced(t, shop);
    const { db } = stack.backend;
    const queries = [];
    db.on("query", query => /^select .* from `sales`/.test(query.sql) && queries.push(query));
    shop.subscribe(shop.products[1]);
    shop.refund(shop.listed.sales[0]);
    await stack.settled();
    await device.pull();
    await device.assertEquals(shop);

    assert.ok(queries.length > 0);
    for (const { sql, bindings } of queries) {
        const [{ detail }] = await db.raw(`EXPLAIN QUERY PLAN ${sql}`, bindings);
        assert.match(detail, /INDEX \w+ \(sellerId=\? AND/, `${sql}: ${detail}`);
    }
});

test("one refresh finds a late sale and an old refund, with every webhook lost", async t => {
    const shop = emptyShop();
    const old = Array.from({ length: 120 }, (_, days) =>
        shop.sell(shop.book, ago((days + 1) * 3 * DAY_MS)),
    );
    for (let sold = 0; sold < 120; sold++) shop.sell(shop.book, ago(HOUR_MS));
    shop.sell(shop.book, ago(3 * HOUR_MS));
    const { stack, device } = await withoutWebhooks(t, shop);

    shop.sell(shop.book, { price: 4000, ...ago(2 * HOUR_MS) });
    shop.refund(old[81]);
    shop.refund(old[119], 250);
    const urls = await stack.requestsDuring(() => device.refresh());
    await device.assertEquals(shop);
    assert.ok(pagesIn(urls) <= 6, urls.join("\n"));
});

test("one refresh finds a late sale that is older than all the others", async t => {
    const shop = emptyShop();
    shop.sell(shop.book);
    const { device } = await withoutWebhooks(t, shop);
    shop.sell(shop.book, ago(40 * DAY_MS));
    await device.refresh();
    await device.assertEquals(shop);
});

test("a permanent difference from the summary is read again once, and hides nothing later", async t => {
    const shop = emptyShop();
    const moment = ago(20 * DAY_MS);
    shop.sell(shop.book, { type: "preorder", ...moment });
    const sale = shop.sell(shop.book, moment);
    for (let sold = 0; sold < 120; sold++) shop.sell(shop.book, ago(HOUR_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    assert.equal(pagesIn(await stack.requestsDuring(() => device.refresh())), 1);

    shop.refund(sale);
    await device.refresh();
    await device.assertEquals(shop);
});

test("a summary that lags behind a busy day causes no re-read of it", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    shop.search.lagMs = 2 * MINUTE_MS;
    for (let sold = 0; sold < 600; sold++) shop.sell(shop.book);
    await device.refresh();
    assert.equal(pagesIn(await stack.requestsDuring(() => device.refresh())), 1);
    await device.assertEquals(shop);
});

/** A shop whose summary lags, and whose `first` sale of today is behind the newest page. */
const withLaggingSummary = async t => {
    setClock("2027-01-06T20:00:00Z");
    const shop = emptyShop();
    const first = shop.sell(shop.book, ago(3 * HOUR_MS));
    for (let sold = 0; sold < 120; sold++) shop.sell(shop.book, ago(HOUR_MS));
    const { device } = await withoutWebhooks(t, shop);
    shop.search.lagMs = 2 * MINUTE_MS;
    return { shop, first, device };
};

test("a sale that the summary lacks so far hides no late sale of another price", async t => {
    const { shop, device } = await withLaggingSummary(t);
    shop.sell(shop.book, { price: 700, ...ago(2 * HOUR_MS) });
    passTime(3 * MINUTE_MS);
    shop.sell(shop.book);
    await device.refresh();
    await device.assertEquals(shop);
});

test("a refund that the summary lacks so far hides no smaller one", async t => {
    const { shop, first, device } = await withLaggingSummary(t);
    shop.refund(first, 400);
    passTime(3 * MINUTE_MS);
    shop.refund(shop.sales.at(-1));
    await device.refresh();
    await device.assertEquals(shop);
});

test("a late sale that a new one cancels out in the sums is found once the summary has both", async t => {
    const { shop, device } = await withLaggingSummary(t);
    shop.sell(shop.book, ago(2 * HOUR_MS));
    passTime(3 * MINUTE_MS);
    shop.sell(shop.book);
    await device.refresh();
    passTime(3 * MINUTE_MS);
    await device.refresh();
    await device.assertEquals(shop);
});

test("a row that Gumroad skips at a page's edge is found by the audit", async t => {
    const shop = emptyShop();
    for (let days = 1; days <= 25; days++) shop.sell(shop.book, ago(days * DAY_MS));
    const skipped = shop.sell(shop.book, { rowId: Number.MAX_SAFE_INTEGER, ...ago(10.5 * DAY_MS) });
    const { device } = await synced(t, shop, SMALL_PAGES);
    assert.ok((await device.rows("sales")).some(({ id }) => id === skipped.id));
});

test("a device that was away for weeks catches up at the cost of what it missed", async t => {
    const shop = generateShop({ sales: 1000 });
    const { stack, device } = await synced(t, shop);
    const other = await Device.signedIn(stack, shop);
    await other.refresh();
    for (let day = 0; day < 40; day++) {
        passTime(DAY_MS);
        shop.renewDue();
        for (let sold = 0; sold < 5; sold++) shop.sell(shop.products[0]);
        shop.refund(shop.listed.sales[day * 7]);
        await stack.settled();
    }
    await other.refresh();

    const urls = await stack.requestsDuring(() => device.refresh());
    assert.ok(salesReads(urls).length <= 34, `${salesReads(urls).length} requests`);
    await device.assertEquals(shop);
    await other.assertEquals(shop);
});

test("every page of products is read, and a page key that repeats is an error", async t => {
    const shop = emptyShop();
    shop.products.reverse();
    shop.subscribe(shop.club);
    while (shop.products.length < 23) {
        shop.addProduct({ name: `Zine ${shop.products.length}`, price: 100 });
    }
    const { stack, device } = await synced(t, shop, { timings: NO_RETRIES });
    assert.equal((await device.rows("products")).length, 23);
    assert.equal((await device.figures()).mrr.totalCents, 1000);

    stack.behaviour.onReply = ({ query }, json) =>
        query.page_key && { ...json, next_page_key: query.page_key };
    const sent = stack.requests.length;
    const { cause, unchecked } = await device.refresh();
    assert.deepEqual([cause, unchecked], ["gumroadFailing", ["products"]]);
    assert.match(stack.logged.join("\n"), /repeated a page key/);
    assert.equal(
        stack.requests.slice(sent).filter(({ url }) => /^\/v2\/products(\?|$)/.test(url)).length,
        2,
    );
});

test("a change of the seller's time zone costs one refresh no more than an import, and the next little", async t => {
    const shop = generateShop({ sales: 12_000 });
    const { stack, device } = await synced(t, shop);
    const importPages = stack.requests.filter(isSalesPage).length;
    shop.setTimeZone("Asia/Tokyo");
    const pages = pagesIn(await stack.requestsDuring(() => device.refresh()));
    assert.ok(pages <= importPages, `${pages} against ${importPages}`);
    await device.assertEquals(shop);
    // A day whose sums were the same in both zones differs once its neighbours have been read.
    assert.ok(pagesIn(await stack.requestsDuring(() => device.refresh())) <= 10);
});

test("a sale made between a refresh's page and its summary has no day read again", async t => {
    const shop = emptyShop();
    for (let sold = 0; sold < 500; sold++) shop.sell(shop.book, ago(MINUTE_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    stack.behaviour.fault = ({ url }) => void (url.includes("summary") && shop.sell(shop.book));
    assert.ok(pagesIn(await stack.requestsDuring(() => device.refresh())) <= 2);
    await device.assertEquals(shop);
});

test("a catch-up after weeks with no webhooks reads what was missed, and little else", async t => {
    const shop = generateShop({ sales: 1000 });
    const { stack, device } = await withoutWebhooks(t, shop);
    for (let sold = 0; sold < 400; sold++) {
        passTime(HOUR_MS);
        shop.renewDue();
        shop.sell(shop.products[0]);
    }
    const urls = await stack.requestsDuring(() => device.refresh());
    await device.assertEquals(shop);
    assert.ok(pagesIn(urls) <= 10, `${pagesIn(urls)} pages`);
});

test("a product that is renamed has one name in the feed, and the new one in the list", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, ago(90 * DAY_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    shop.book.name = "Book, second edition";
    shop.sell(shop.book);
    await device.refresh();

    const { changes } = (await stack.call("/sales/changes?since=0", device)).json;
    const listed = (await device.rows("products")).find(({ id }) => id === shop.book.id);
    assert.deepEqual(
        [...changes.map(({ productName }) => productName), listed.name],
        Array(3).fill(shop.book.name),
    );
});
