import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import {
    eventually,
    holdReplies,
    isSalesPage,
    NO_RETRIES,
    SMALL_PAGES,
    stackFor,
} from "../support/stack.js";
import { truthOf } from "../support/truth.js";

afterEach(restoreClock);

const openedAtSignIn = async (stack, shop) => new Device(stack, await stack.signIn(shop)).open();

const daysAskedFor = ({ url }) => {
    const query = new URL(url, "http://localhost").searchParams;
    return (
        (Date.parse(query.get("before") ?? new Date()) - Date.parse(query.get("after") ?? 0)) /
        DAY_MS
    );
};

test("an import reads 28 ranges side by side, in few more pages than a serial walk", async t => {
    const shop = generateShop({ sales: 12_000, days: 1826 });
    const stack = await stackFor(t, [shop]);
    const isForARange = request => isSalesPage(request) && request.url.includes("before=");
    const release = holdReplies(stack, isForARange);
    const device = await openedAtSignIn(stack, shop);
    await eventually(() => assert.equal(stack.requests.filter(isForARange).length, 28));
    release();
    await device.comesToEqual(shop, 60_000);
    await device.assertHasBuyers(shop);
    const pages = stack.requests.filter(isSalesPage).length;
    assert.ok(pages <= 1.3 * 120, `${pages} pages`);
});

test("an import that fails goes on after a restart, with no app open, from where it stopped", async t => {
    const shop = generateShop({ sales: 5000, recentSales: 100, subscribers: 0 });
    const stack = await stackFor(t, [shop], { ...SMALL_PAGES, timings: NO_RETRIES });
    let pages = 0;
    stack.behaviour.queryTimeoutMs = 50;
    stack.behaviour.fault = request => isSalesPage(request) && ++pages >= 400 && "query timeout";
    const device = await Device.signedIn(stack, shop);
    await device.pull();
    assert.deepEqual((await device.certainties()).slice(0, 3), ["exact", "exact", "estimate"]);
    assert.deepEqual(device.sync.problem.unchecked, ["history"]);

    await stack.stopBackend();
    stack.behaviour.fault = "";
    const urls = await stack.requestsDuring(() => stack.startBackend());
    await device.pull();
    await device.assertEquals(shop);
    assert.ok(urls.length < 200, `${urls.length} requests`);
});

test("undated queries are refused after 15 s, and a page of subscribers takes 9 s", async t => {
    const shop = generateShop({ sales: 300 });
    const stack = await stackFor(t, [shop]);
    stack.behaviour.fault = request =>
        isSalesPage(request) && !request.query.after && "query timeout";
    stack.behaviour.onReply = ({ url }) => (url.includes("/subscribers") ? sleep(9000) : null);
    const device = await openedAtSignIn(stack, shop);
    await device.comesToEqual(shop, 30_000);
    assert.deepEqual(device.problems, []);
});

test("a query that is refused after 15 s for being too wide is narrowed, with no notice", async t => {
    const shop = emptyShop();
    for (let days = 3; days < 900; days += 20) shop.sell(shop.book, ago(days * DAY_MS));
    const stack = await stackFor(t, [shop]);
    stack.behaviour.hasSummary = false;
    stack.behaviour.fault = request =>
        isSalesPage(request) && daysAskedFor(request) > 1000 && "query timeout";
    const device = await openedAtSignIn(stack, shop);
    await device.comesToEqual(shop, 40_000);
    assert.deepEqual(device.problems, []);
});

test("the first page is narrowed too", async t => {
    const shop = generateShop({ sales: 100, days: 40 });
    const { stack, device } = await synced(t, shop);
    Object.assign(stack.behaviour, {
        webhookCopies: 0,
        queryTimeoutMs: 50,
        fault: request => isSalesPage(request) && daysAskedFor(request) > 3 && "query timeout",
    });
    shop.sell(shop.products[0]);
    assert.equal(await device.refresh(), null);
    await device.assertEquals(shop);
});

test("a summary that fails for a moment does not make the import serial", async t => {
    const shop = generateShop({ sales: 600 });
    const stack = await stackFor(t, [shop]);
    let faultsLeft = 20;
    stack.behaviour.fault = ({ url }) => url.includes("summary") && faultsLeft-- > 0 && "500";
    await (await openedAtSignIn(stack, shop)).comesToEqual(shop);
    const firstPages = stack.requests.filter(
        request => isSalesPage(request) && !request.url.includes("page_key"),
    );
    assert.ok(firstPages.length > 12, `${firstPages.length} ranges`);
});

for (const [name, behaviour] of Object.entries({
    "is absent": { hasSummary: false },
    "never answers": { fault: ({ url }) => url.includes("summary") && "500" },
})) {
    test(`where the summary ${name}, history is still read, and never shown in part`, async t => {
        const shop = generateShop({ sales: 300 });
        const stack = await stackFor(t, [shop]);
        Object.assign(stack.behaviour, behaviour);
        const device = await openedAtSignIn(stack, shop);
        const seen = [];
        device.onChange = async () => seen.push((await device.figures()).all);
        await device.comesToEqual(shop);
        const known = seen.filter(({ certainty }) => certainty !== "unknown");
        assert.deepEqual(
            new Set(known.map(({ totalCents }) => totalCents)),
            new Set([truthOf(shop).all.totalCents]),
        );
    });
}

test("pages of sales that go in a circle are an error, not a loop", async t => {
    const shop = generateShop({ sales: 300 });
    const stack = await stackFor(t, [shop], SMALL_PAGES);
    stack.behaviour.hasSummary = false;
    stack.behaviour.onReply = ({ query }, json) =>
        query.page_key && { ...json, next_page_key: query.page_key };
    const device = await Device.signedIn(stack, shop);
    assert.equal((await device.refresh()).cause, "gumroadFailing");
    assert.match(stack.logged.join("\n"), /repeated a page key/);
    assert.equal((await device.figures()).all.certainty, "unknown");
});

test("an import finishes on a day when one request in seven fails", async t => {
    const shop = generateShop({ sales: 800 });
    const stack = await stackFor(t, [shop], { timings: { requestTimeoutMs: 1000 } });
    const faults = ["429", "500", "dropped connection", "HTML 200", "502", "redirect", "timeout"];
    const token = await stack.signIn(shop);
    let sent = 0;
    stack.behaviour.fault = () => ++sent % 7 === 0 && faults[(sent / 7) % faults.length];
    await new Device(stack, token).open().comesToEqual(shop, 30_000);
});

test("a shop with years between its sales is read whole", async t => {
    const shop = emptyShop();
    for (const years of [0.1, 4.5, 11]) {
        for (let sold = 0; sold < 45; sold++) {
            shop.sell(shop.book, ago((years * 365 + sold) * DAY_MS));
        }
    }
    const { device } = await synced(t, shop);
    await device.assertEquals(shop);
});
