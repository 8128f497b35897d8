import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, NO_RETRIES, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const assertOneOfEach = ({ sandbox, settings }) => {
    const ours = sandbox.webhooks.hooks.filter(hook => !hook.isAnotherApps);
    assert.equal(ours.length, 8);
    assert.equal(new Set(ours.map(hook => hook.resource_name)).size, 8);
    for (const { post_url } of ours) {
        assert.match(post_url, new RegExp(`^${settings.publicUrl}/hooks/gumroad/[\\w-]{43}$`));
    }
};

const post = (url, form) => fetch(url, { method: "POST", body: new URLSearchParams(form) });

test("sign-ins leave exactly one webhook of each kind, and other apps' alone", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    const foreign = {
        id: "foreign",
        shop,
        resource_name: "sale",
        post_url: "https://example.com/ping",
        isAnotherApps: true,
    };
    stack.sandbox.webhooks.hooks.push(foreign);
    await Promise.all([stack.signInAndImport(shop), stack.signInAndImport(shop)]);
    assertOneOfEach(stack);
    assert.ok(stack.sandbox.webhooks.hooks.includes(foreign));
});

test("an add whose answer is lost is not doubled", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    stack.behaviour.onReply = request => {
        if (request.method !== "PUT") return;
        stack.behaviour.onReply = null;
        request.raw.socket.destroy();
    };
    await stack.signInAndImport(shop);
    await eventually(() => assertOneOfEach(stack));
});

test("webhooks come back after a revoke, and follow a change of address", async t => {
    const shop = emptyShop();
    const { stack } = await synced(t, shop);
    stack.sandbox.revokeApp(shop);
    await stack.signInAndImport(shop);
    assertOneOfEach(stack);

    await stack.restartBackend({ PUBLIC_URL: `http://127.0.0.1:${stack.settings.port}` });
    await stack.settled();
    assertOneOfEach(stack);
});

test("webhooks that are missing are added after a restart, and daily", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop], { timings: NO_RETRIES });
    stack.behaviour.fault = ({ method }) => method === "PUT" && "500";
    await stack.signInAndImport(shop);
    stack.behaviour.fault = "";
    await stack.restartBackend();
    await stack.settled();
    assertOneOfEach(stack);

    stack.sandbox.webhooks.hooks.pop();
    await stack.letADayPass();
    assertOneOfEach(stack);
});

test("a webhook is never believed, and its address cannot be guessed", async t => {
    const shop = emptyShop();
    const real = shop.sell(shop.book);
    const pending = shop.sell(shop.book, { isPending: true });
    const { stack, device } = await synced(t, shop);
    const [{ post_url }] = stack.sandbox.webhooks.hooks;
    await stack.call("/push/register", {
        ...device,
        method: "POST",
        body: { token: "device-token" },
    });
    const forms = [
        { resource_name: "sale", sale_id: "made-up==", price: "999999", order_number: "1" },
        { resource_name: "sale", sale_id: pending.id, order_number: pending.orderId },
        { resource_name: "sale", sale_id: real.id, test: "true" },
        { resource_name: "refund", sale_id: real.id, refunded: "true" },
        { resource_name: "cancellation", subscription_id: "../user" },
        {},
    ];
    for (const form of forms) assert.equal((await post(post_url, form)).status, 200);
    assert.equal((await post(`${stack.url}/hooks/gumroad/${shop.digitId}`, forms[0])).status, 404);
    await stack.settled();

    await device.pull();
    await device.assertEquals(shop);
    assert.deepEqual(device.alerts, []);
});

test("a webhook is not lost to a passing outage", async t => {
    const shop = emptyShop();
    const old = shop.sell(shop.book);
    const { stack, device } = await synced(t, shop);
    stack.behaviour.fault = "500";
    shop.dispute(old);
    await stack.settled();

    stack.behaviour.fault = "";
    await eventually(async () => {
        await device.pull();
        await device.assertEquals(shop);
    });
});

for (const [webhookCopies, warningCount] of [
    [0, 1],
    [1, 0],
]) {
    test(`the host is ${warningCount ? "warned once when webhooks never" : "not warned when webhooks"} arrive`, async t => {
        const shop = emptyShop();
        const { stack, device } = await synced(t, shop, { behaviour: { webhookCopies } });
        for (let sold = 0; sold < 8; sold++) {
            shop.sell(shop.book);
            await device.refresh();
            await stack.settled();
            passTime(2 * MINUTE_MS);
        }
        const warnings = stack.logged.filter(line => line.includes("Webhooks are not arriving"));
        assert.equal(warnings.length, warningCount);
    });
}
