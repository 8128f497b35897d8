import assert from "node:assert/strict";
import { cpSync, rmSync } from "node:fs";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { describeProblem } from "../../src/Config/notices.js";
import { ago, DAY_MS, HOUR_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced, withoutWebhooks } from "../support/shops.js";
import {
    eventually,
    holdReplies,
    isSalesPage,
    NO_RETRIES,
    pagesIn,
    stackFor,
} from "../support/stack.js";
import { comparable, truthOf } from "../support/truth.js";

afterEach(restoreClock);

const ALL_EXACT = Array(4).fill("exact");

const hasProblem = (device, cause) =>
    eventually(() => assert.equal(device.sync.problem?.cause, cause));

const causesSeenBy = device => device.problems.map(problem => problem?.cause ?? null);

for (const [fault, cause] of Object.entries({ 500: "gumroadFailing", 429: "gumroadBusy" })) {
    test(`while Gumroad answers ${fault}, one notice stands, across a reopening, and the figures stand too`, async t => {
        const shop = emptyShop();
        shop.sell(shop.book);
        const { stack, device } = await synced(t, shop, { behaviour: { retryAfterSeconds: 0.01 } });
        await device.open().refresh();
        const before = await device.figures();
        stack.behaviour.fault = fault;
        shop.sell(shop.book);
        await hasProblem(device, cause);
        await device.close();
        await device.open().refresh();
        await eventually(() => assert.ok(device.sync.problem.failures >= 4));
        assert.deepEqual(await device.figures(), before);

        stack.behaviour.fault = "";
        await device.comesToEqual(shop);
        await hasProblem(device, undefined);
        assert.deepEqual(causesSeenBy(device), [cause, null]);
    });
}

test("an app that is reopened shows a standing notice before its own refresh has ended", async t => {
    const shop = emptyShop();
    const timings = { ...NO_RETRIES, answerWithinMs: 25_000 };
    const { stack, device } = await synced(t, shop, { timings });
    stack.behaviour.fault = "500";
    await device.refresh();
    stack.behaviour.fault = "timeout";
    device.problems = [];
    device.open();
    await eventually(() => assert.equal(device.problems[0]?.cause, "gumroadFailing"));
});

test("only a backend that cannot be reached is offline, and the app catches up by itself", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await device.open().refresh();
    await stack.stopBackend();
    await hasProblem(device, "offline");
    assert.deepEqual(await device.certainties(), ALL_EXACT);
    shop.sell(shop.book);
    await stack.settled();
    await stack.startBackend();
    await device.comesToEqual(shop);
    assert.deepEqual(causesSeenBy(device), ["offline", null]);
});

test("members who join or cancel while Gumroad fails are put right with no refresh", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club, { tier: "Pro" });
    const { stack, device } = await synced(t, shop);
    await device.open().refresh();
    const { readAt } = (await device.figures()).mrr;
    stack.behaviour.fault = ({ url }) => url.includes("subscribers") && "500";
    member.setStatus("pending_cancellation");
    shop.subscribe(shop.club);
    await eventually(() => assert.deepEqual(device.sync.problem?.unchecked, ["members"]));
    assert.equal((await device.figures()).mrr.readAt, readAt);

    stack.behaviour.fault = "";
    await device.comesToEqual(shop);
});

for (const [route, unchecked] of Object.entries({ summary: "refunds", subscribers: "members" })) {
    test(`a refresh while the ${route} route fails says so, and the next one asks Gumroad again`, async t => {
        const shop = emptyShop();
        const sale = shop.sell(shop.book, ago(50 * DAY_MS));
        const member = shop.subscribe(shop.club);
        const { stack, device } = await withoutWebhooks(t, shop, { timings: NO_RETRIES });
        stack.behaviour.fault = ({ url }) => url.includes(route) && "502";
        shop.refund(sale);
        member.setStatus("cancelled");
        assert.deepEqual((await device.refresh()).unchecked, [unchecked]);

        stack.behaviour.fault = "";
        assert.equal(await device.refresh(), null);
        await device.assertEquals(shop);
    });
}

test("an audit that fails after the route has answered is tried again by itself", async t => {
    const shop = emptyShop();
    const sale = shop.sell(shop.book, ago(50 * DAY_MS));
    const { stack, device } = await withoutWebhooks(t, shop, { timings: { answerWithinMs: 20 } });
    shop.refund(sale);
    Object.assign(stack.behaviour, {
        latencyMs: 40,
        fault: ({ url }) => url.includes("before=") && "500",
    });
    assert.deepEqual((await device.open().refresh()).unchecked, ["refunds"]);
    stack.behaviour.fault = "";
    await device.comesToEqual(shop);
});

test("a backend that cannot write says so, in the app and at /health, and then mends", async t => {
    const shop = emptyShop();
    const old = shop.sell(shop.book);
    const { stack, device } = await synced(t, shop);
    await device.open().refresh();
    const { lastSyncAt } = await device.figures();
    await stack.backend.db.raw("PRAGMA query_only = ON");
    shop.sell(shop.book, { price: 700 });
    shop.dispute(old);
    await hasProblem(device, "serverStorage");
    const { status, json } = await stack.call("/health");
    assert.deepEqual([status, json.error], [503, "server_storage"]);
    assert.equal((await device.figures()).lastSyncAt, lastSyncAt);

    await stack.backend.db.raw("PRAGMA query_only = OFF");
    await device.comesToEqual(shop);
    await eventually(async () => assert.equal((await stack.call("/health")).status, 200));
});

test("a full disk is told as the server's storage, though the rollback fails too", async t => {
    const shop = emptyShop();
    const { stack, device } = await withoutWebhooks(t, shop);
    await stack.backend.db.raw("PRAGMA max_page_count = 1");
    let problem = null;
    while (!problem) {
        shop.sell(shop.book);
        problem = await device.refresh();
    }
    assert.equal(problem.cause, "serverStorage");

    await stack.backend.db.raw("PRAGMA max_page_count = 1000000");
    await device.open().comesToEqual(shop);
});

test("a fault of the server's own is logged with its stack", async t => {
    const { stack, device } = await synced(t, emptyShop(), { timings: NO_RETRIES });
    await stack.backend.db.schema.dropTable("checkedDays");
    assert.equal((await device.refresh()).cause, "server");
    assert.match(stack.logged.join(""), /An audit failed: .*no such table.*\\n +at /);
});

test("a fault of the app's own is not blamed on the device's storage, and is logged with its stack", async t => {
    const { device } = await synced(t, emptyShop());
    const logged = t.mock.method(console, "error", () => {});
    device.onChange = () => undefined.length;
    assert.equal(
        describeProblem(await device.refresh()),
        "Something went wrong in the app. Trying again.",
    );
    assert.match(logged.mock.calls[0].arguments[0].stack, /^TypeError.*\n +at /);
});

test("a notice that an outage raised during an import goes as soon as pages arrive again", async t => {
    const shop = generateShop({ sales: 6000, subscribers: 0 });
    const stack = await stackFor(t, [shop]);
    stack.behaviour.fault = request => isSalesPage(request) && "500";
    const device = new Device(stack, await stack.signIn(shop)).open();
    await eventually(() => assert.ok(device.sync.problem?.unchecked.includes("history")));
    await stack.settled();

    const release = holdReplies(stack, ({ query }) => query.page_key);
    stack.behaviour.fault = "";
    await hasProblem(device, undefined);
    assert.notEqual((await device.figures()).progress, null);
    release();
    await device.comesToEqual(shop, 30_000);
});

test("an outage costs a few requests at each try, however many ranges are due", async t => {
    const shop = generateShop({ sales: 6000, subscribers: 0 });
    const stack = await stackFor(t, [shop], { timings: NO_RETRIES });
    stack.behaviour.fault = request => isSalesPage(request) && "500";
    const device = await Device.signedIn(stack, shop);
    const pages = pagesIn(await stack.requestsDuring(() => device.refresh()));
    assert.ok(pages <= 12, `${pages} pages`);
});

test("a device that cannot write says so, and then mends", async t => {
    const shop = emptyShop();
    const { device } = await synced(t, shop);
    await device.open().refresh();
    const before = await device.figures();
    device.storage.isFull = true;
    shop.sell(shop.book);
    await eventually(() => assert.ok(device.sync.problem?.failures >= 3));
    assert.deepEqual(await device.figures(), before);

    device.storage.isFull = false;
    await device.comesToEqual(shop);
    await hasProblem(device, undefined);
    assert.deepEqual(causesSeenBy(device), ["deviceStorage", null]);
});

test("a catch-up that is cut short is an estimate, and leaves no hole", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, ago(DAY_MS));
    const { stack, device } = await withoutWebhooks(t, shop);
    passTime(2 * HOUR_MS);
    const { lastSyncAt } = await device.figures();
    stack.behaviour.hasSummary = false;
    for (let sold = 0; sold < 350; sold++) shop.sell(shop.book, ago(HOUR_MS));
    stack.behaviour.fault = ({ url }) => url.includes("page_key") && "500";
    assert.deepEqual((await device.refresh()).unchecked, ["sales"]);
    const figures = await device.figures();
    assert.deepEqual([figures.all.doubt, figures.lastSyncAt], ["catchingUp", lastSyncAt]);

    stack.behaviour.fault = "";
    shop.sell(shop.book);
    await stack.restartBackend();
    await device.refresh();
    await device.assertEquals(shop);
});

test("a malformed row blocks no other, makes estimates only of its own figures, and costs a refresh nothing", async t => {
    const shop = generateShop({ sales: 200, subscribers: 0 });
    const broken = shop.sell(shop.products[0], {
        wireOverrides: { price: "n/a" },
        ...ago(20 * DAY_MS),
    });
    shop.sell(shop.products[0], {
        wireOverrides: { full_name: 7, new_field: {}, variants: [], country: null },
    });
    const { stack, device } = await synced(t, shop);
    assert.deepEqual(await device.certainties(), ["exact", "estimate", "estimate", "exact"]);
    assert.equal(
        comparable(await device.figures()).all.totalCents,
        truthOf(shop).all.totalCents - broken.price,
    );
    const urls = await stack.requestsDuring(() => device.refresh());
    assert.equal(urls.filter(url => isSalesPage({ url })).length, 1);

    broken.wireOverrides = {};
    await stack.letADayPass();
    await device.pull();
    await device.assertEquals(shop);
});

test("a malformed subscriber blocks no other, and MRR is an estimate", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club);
    shop.subscribe(shop.club).wireOverrides = { recurrence: "fortnightly" };
    const { device } = await synced(t, shop);
    const { totalCents, certainty } = (await device.figures()).mrr;
    assert.deepEqual([totalCents, certainty], [1000, "estimate"]);
});

test("a slow reply never overwrites what a later read wrote", async t => {
    const shop = emptyShop();
    const sale = shop.sell(shop.book);
    const { stack, device } = await synced(t, shop);
    stack.behaviour.hasSummary = false;
    stack.behaviour.onReply = async request => {
        if (!isSalesPage(request)) return;
        stack.behaviour.onReply = null;
        shop.refund(sale);
        await eventually(async () => {
            const { json } = await stack.call(`/sales/${encodeURIComponent(sale.id)}`, device);
            assert.equal(json.isRefunded, true);
        });
    };
    await device.refresh();
    await device.assertEquals(shop);
});

test("after the backend is restored from a backup, the device reads everything again", async t => {
    const shop = generateShop({ sales: 40 });
    const { stack, device } = await synced(t, shop);
    const { dataDir } = stack.settings;
    await stack.stopBackend();
    cpSync(dataDir, `${dataDir}-backup`, { recursive: true });
    t.after(() => rmSync(`${dataDir}-backup`, { recursive: true }));
    await stack.startBackend();
    shop.refund(shop.listed.sales[0]);
    await device.refresh();

    await stack.stopBackend();
    cpSync(`${dataDir}-backup`, dataDir, { recursive: true });
    await stack.startBackend();
    stack.behaviour.webhookCopies = 0;
    shop.dispute(shop.listed.sales[1]);
    await device.refresh();
    await stack.letADayPass();
    await device.pull();
    await device.assertEquals(shop);
});
