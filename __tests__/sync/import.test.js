import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, isSalesPage, QUICK_POLLS, stackFor } from "../support/stack.js";
import { comparable, truthOf } from "../support/truth.js";

afterEach(restoreClock);

const DEFAULT_BUDGET = { GUMROAD_REQUESTS_PER_MINUTE: "300" };

const openedAtSignIn = async (stack, shop) => new Device(stack, await stack.signIn(shop)).open();

const comesToBe = (device, certainties) =>
    eventually(async () => assert.deepEqual(await device.certainties(), certainties), 30_000);

const assertWithin = (part, { totalCents }, truth) =>
    assert.ok(
        Math.abs(totalCents / truth.totalCents - 1) < part,
        `${totalCents} for ${truth.totalCents}`,
    );

const daysAskedFor = ({ url }) => {
    const query = new URL(url, "http://localhost").searchParams;
    return (
        (Date.parse(query.get("before") ?? new Date()) - Date.parse(query.get("after") ?? 0)) /
        DAY_MS
    );
};

test("one minute's budget makes today, the past 30 days and MRR exact, and all time near", async t => {
    const shop = generateShop({ sales: 12_000, recentSales: 300, subscribers: 150, days: 1826 });
    const stack = await stackFor(t, [shop], { variables: DEFAULT_BUDGET, timings: QUICK_POLLS });
    stack.behaviour.webhookCopies = 0;
    const device = await openedAtSignIn(stack, shop);
    await comesToBe(device, ["exact", "exact", "estimate", "exact"]);
    const [{ all, ...exact }, { all: trueAll, ...truth }] = [
        comparable(await device.figures()),
        truthOf(shop),
    ];
    assert.deepEqual(exact, truth);
    assertWithin(0.01, all, trueAll);

    await eventually(async () => {
        const { isWaiting, minutesLeft } = (await device.figures()).progress;
        assert.ok(isWaiting && minutesLeft >= 3);
    });
    assert.ok(stack.requests.length <= 300);
});

test("with no webhooks, a sale shows while the import waits for the budget", async t => {
    const shop = generateShop({ sales: 5000 });
    const stack = await stackFor(t, [shop], {
        variables: DEFAULT_BUDGET,
        timings: { pollMs: 2000, longPollMs: 500 },
    });
    stack.behaviour.webhookCopies = 0;
    const device = await openedAtSignIn(stack, shop);
    await eventually(() => assert.ok(stack.requests.length >= 270), 30_000);
    shop.sell(shop.products[0]);
    await eventually(async () =>
        assert.deepEqual(comparable(await device.figures()).today, truthOf(shop).today),
    );
    assert.equal((await device.figures()).all.certainty, "estimate");
});

test("a shop too large for one minute has an estimate for each period that is unread", async t => {
    const shop = generateShop({ sales: 20_000, recentSales: 9000, subscribers: 0 });
    const stack = await stackFor(t, [shop], { variables: DEFAULT_BUDGET });
    const device = await openedAtSignIn(stack, shop);
    await comesToBe(device, ["exact", "estimate", "estimate", "unknown"]);
    const { month, all } = await device.figures();
    assertWithin(0.02, month, truthOf(shop).month);
    assertWithin(0.01, all, truthOf(shop).all);
    assert.ok(
        month.leastCents < truthOf(shop).month.totalCents &&
            month.mostCents > truthOf(shop).month.totalCents,
    );
});

test("older history waits for the members' charges, however long those take", async t => {
    const shop = generateShop({ sales: 3000, subscribers: 150 });
    const stack = await stackFor(t, [shop], { timings: { memberListWaitMs: 3000 } });
    const isForMembers = ({ url }) => url.includes("product_id");
    let release;
    const held = new Promise(resolve => (release = resolve));
    stack.behaviour.onReply = request => (isForMembers(request) ? held : null);
    const device = await openedAtSignIn(stack, shop);
    await eventually(() => assert.ok(stack.requests.some(isForMembers)), 30_000);
    await sleep(3500);
    const sincePricing = stack.requests.slice(stack.requests.findIndex(isForMembers));
    release();
    assert.ok(sincePricing.filter(({ url }) => url.includes("before=")).every(isForMembers));
    await device.comesToEqual(shop, 30_000);
});

test("an open app gets every buyer from the import's own pages", async t => {
    const shop = generateShop({ sales: 2000 });
    const stack = await stackFor(t, [shop]);
    const device = await openedAtSignIn(stack, shop);
    await device.comesToEqual(shop, 30_000);
    await device.assertHasBuyers(shop);
    const pages = stack.requests.filter(isSalesPage).length;
    assert.ok(pages <= 250, `${pages} pages`);
});

test("case 10: an import that fails goes on after a restart, with no app open, from where it stopped", async t => {
    const shop = generateShop({ sales: 5000 });
    const stack = await stackFor(t, [shop]);
    let pages = 0;
    stack.behaviour.queryTimeoutMs = 50;
    stack.behaviour.fault = request => isSalesPage(request) && ++pages >= 300 && "query timeout";
    const device = await Device.signedIn(stack, shop);
    await device.pull();
    assert.deepEqual((await device.certainties()).slice(0, 3), ["exact", "exact", "estimate"]);
    assert.deepEqual(device.sync.problem.unchecked, ["history"]);

    await stack.stopBackend();
    stack.behaviour.fault = "";
    const urls = await stack.requestsDuring(() => stack.startBackend());
    await device.pull();
    await device.assertEquals(shop);
    assert.ok(urls.length < 350, `${urls.length} requests`);
});

test("case 28: undated queries are refused after 15 s, and a page of subscribers takes 9 s", async t => {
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
        isSalesPage(request) && daysAskedFor(request) > 2000 && "query timeout";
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

test("a summary that fails for a moment is asked for again, and the import is not serial", async t => {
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
    test(`where the summary ${name}, history is walked page by page and never shown in part`, async t => {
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
    const shop = generateShop({ sales: 80 });
    const stack = await stackFor(t, [shop]);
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
