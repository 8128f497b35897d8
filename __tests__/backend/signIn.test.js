import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { smallShop } from "../../sandbox/sampleShops.js";
import { registerPush } from "../../src/Api/push.js";
import { DAY_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { approve, eventually, stackFor } from "../support/stack.js";

afterEach(restoreClock);

const redeem = (stack, body) => stack.call("/auth/session", { method: "POST", body });

const signOut = async (stack, token) => {
    assert.equal((await stack.call("/auth/session", { method: "DELETE", token })).status, 204);
    await stack.settled();
};

const filesOf = ({ settings: { dataDir } }) =>
    readdirSync(dataDir).map(name => join(dataDir, name));

const bytesOf = stack =>
    filesOf(stack)
        .map(path => readFileSync(path, "latin1"))
        .join("");

test("a code signs in once, and names the seller", async t => {
    const shop = emptyShop("nameless", { name: null });
    const stack = await stackFor(t, [shop]);
    const grant = await approve(stack, shop);
    const { json } = await redeem(stack, grant);
    assert.deepEqual([json.sellerId, json.sellerName], [shop.id, "nameless@example.com"]);
    assert.equal((await stack.call("/sales", { token: json.accessToken })).status, 200);

    const again = await redeem(stack, grant);
    assert.deepEqual([again.status, again.json.error], [400, "sign_in_refused"]);
});

test("a foreign redirect, or a wrong or missing verifier, signs nobody in", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    const grant = await approve(stack, shop);
    const changes = [
        { redirectUri: "https://example.com/auth/callback" },
        { codeVerifier: "x".repeat(43) },
        { codeVerifier: undefined },
    ];
    for (const change of changes) {
        assert.equal((await redeem(stack, { ...grant, ...change })).status, 400);
    }
    assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []);
});

test("no seller can read another's data", async t => {
    const [mine, theirs] = [emptyShop("mine"), smallShop()];
    const stack = await stackFor(t, [mine, theirs]);
    const other = await Device.signedIn(stack, theirs);
    await other.refresh();
    const { since } = await other.cache.read();
    const { nextCursor } = (await stack.call("/sales", other)).json;
    const saleId = encodeURIComponent(theirs.sales[0].id);
    const token = await stack.signIn(mine);

    assert.equal((await stack.call(`/sales/${saleId}`, { token })).status, 404);
    for (const end of ["from", "until"]) {
        assert.equal((await stack.call(`/sales?${end}=${saleId}`, { token })).status, 410);
    }
    for (const path of ["/sales/changes", "/products", "/subscribers"]) {
        assert.equal((await stack.call(`${path}?since=${since}`, { token })).status, 410);
    }
    const { text } = await stack.call(`/sales?cursor=${nextCursor}`, { token });
    assert.ok(theirs.sales.every(({ id }) => !text.includes(id)));
    for (const path of [
        "/sales",
        "/sales/changes",
        `/sales/${saleId}`,
        "/products",
        "/subscribers",
    ]) {
        assert.equal((await stack.call(path)).status, 401);
        assert.equal((await stack.call(path, { token: "made-up" })).status, 401);
    }
});

test("error pages, redirects and a wrong client secret end no session", async t => {
    const shop = smallShop();
    const { stack, device } = await synced(t, shop, { timings: { requestTimeoutMs: 300 } });
    for (const fault of ["502", "redirect", "HTML 401", "timeout"]) {
        stack.behaviour.fault = fault;
        assert.equal((await stack.call("/sales", device)).status, 502, fault);
    }
    stack.behaviour.fault = "";
    await stack.restartBackend({ GUMROAD_CLIENT_SECRET: "wrong" });
    assert.equal((await redeem(stack, await approve(stack, shop))).status, 502);
    assert.match(stack.logged.join("\n"), /client id or secret/);

    await device.refresh();
    await device.assertEquals(shop);
});

test("a dead token ends its own session and no other", async t => {
    const shop = smallShop();
    const { stack, device } = await synced(t, shop);
    const doomed = await stack.signInAndImport(shop);
    stack.sandbox.grants.shopsByToken.delete(stack.sandbox.grants.tokensOf(shop)[1]);

    assert.equal((await stack.call("/sales", { token: doomed })).status, 401);
    assert.equal((await stack.call("/sales/changes", { token: doomed })).status, 401);
    await device.refresh();
    await device.assertEquals(shop);
});

test("the last sign-out removes the webhooks, then revokes the token and erases the ledger", async t => {
    const shop = smallShop();
    const { stack, device } = await synced(t, shop);
    const { grants, webhooks } = stack.sandbox;
    await signOut(stack, await stack.signIn(shop));
    assert.deepEqual([grants.tokensOf(shop).length, webhooks.hooks.length], [1, 8]);

    await signOut(stack, device.token);
    assert.deepEqual([grants.tokensOf(shop).length, webhooks.hooks.length], [0, 0]);
    const bytes = bytesOf(stack);
    assert.ok([shop, ...shop.sales, ...shop.products].every(({ id }) => !bytes.includes(id)));
});

test("a sign-out during an outage reaches Gumroad later, across a restart", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    stack.behaviour.fault = "500";
    await signOut(stack, device.token);
    assert.equal(stack.sandbox.grants.tokensOf(shop).length, 1);

    stack.behaviour.fault = "";
    await stack.restartBackend();
    await stack.keepUp();
    assert.deepEqual([stack.sandbox.grants.tokensOf(shop), stack.sandbox.webhooks.hooks], [[], []]);
});

test("a reply from Gumroad that lands after the erase writes nothing", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    stack.behaviour.webhookCopies = 0;
    const sale = shop.sell(shop.book);
    stack.behaviour.onReply = async () => {
        stack.behaviour.onReply = null;
        await stack.call("/auth/session", { method: "DELETE", token: device.token });
    };
    assert.equal((await stack.call("/sales", device)).status, 401);
    await stack.settled();
    assert.ok(!bytesOf(stack).includes(sale.id));
});

test("a session that its app never used ends after ten minutes, and leaves nothing", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    await stack.call("/auth/session", { method: "POST", body: await approve(stack, shop) });
    const token = await stack.signInAndImport(shop);
    await stack.call("/auth/session", { method: "DELETE", token });
    passTime(9 * MINUTE_MS);
    await stack.keepUp();
    assert.equal(stack.sandbox.grants.tokensOf(shop).length, 1);

    passTime(MINUTE_MS);
    await stack.keepUp();
    assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []);
    assert.deepEqual(stack.sandbox.webhooks.hooks, []);
    assert.deepEqual(await stack.backend.db("sellers"), []);
});

test("a session ends after 90 days without use", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    passTime(89 * DAY_MS);
    await device.refresh();
    passTime(89 * DAY_MS);
    await stack.keepUp();
    assert.equal(stack.sandbox.grants.tokensOf(shop).length, 1);

    passTime(DAY_MS);
    await stack.keepUp();
    assert.equal((await stack.call("/sales", device)).status, 401);
    assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []);
});

test("no buyer and no usable token is in the backend's files or log, and Gumroad's token is in no reply", async t => {
    const shop = smallShop();
    const stack = await stackFor(t, [shop]);
    const replies = [await redeem(stack, await approve(stack, shop))];
    const device = new Device(stack, replies[0].json.accessToken);
    await device.refresh();
    await stack.settled();
    const sale = shop.subscribe(shop.products[3]).firstCharge;
    shop.sell(shop.products[0], { wireOverrides: { price: null } });
    await stack.settled();
    const paths = [
        "/auth/config",
        "/sales",
        `/sales/${encodeURIComponent(sale.id)}`,
        "/sales/changes",
        "/products",
        "/subscribers",
    ];
    for (const path of paths) replies.push(await stack.call(path, device));
    stack.behaviour.onReply = (request, json) => ({ ...json, sales: { moved: json.sales } });
    replies.push(await stack.call("/sales", device));

    const [gumroadToken] = stack.sandbox.grants.tokensOf(shop);
    const secrets = [
        gumroadToken,
        device.token,
        stack.sandbox.webhooks.hooks[0].post_url.split("/").pop(),
        stack.settings.clientSecret,
    ];
    const buyers = shop.sales.flatMap(({ buyer }) =>
        [buyer.email, buyer.name, buyer.country[0]].filter(Boolean),
    );
    const kept = bytesOf(stack) + stack.logged.join("\n");
    assert.ok(
        kept.includes(sale.id) && stack.logged.length > 0,
        "the ledger and the log were read",
    );
    assert.deepEqual(
        [...secrets, ...buyers].filter(text => kept.includes(text)),
        [],
    );
    assert.ok(replies.every(({ text }) => !text.includes(gumroadToken)));
    for (const path of filesOf(stack)) assert.equal(statSync(path).mode & 0o077, 0, path);
});

test("after the app is revoked on Gumroad, a new sign-in leaves the old device nothing more", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await device.open().refresh();
    stack.sandbox.revokeApp(shop);
    await stack.signInAndImport(shop);
    shop.sell(shop.book);

    await eventually(() => assert.equal(device.sync.problem?.cause, "sessionEnded"));
    assert.deepEqual(await device.rows("sales"), []);
});

test("a revoked device that makes no request is sent no alert, and a failed check loses no other's", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "old device");
    stack.sandbox.revokeApp(shop);
    const second = await Device.signedIn(stack, shop);
    await registerPush(second.request, "second device");
    await stack.signInAndImport(shop);
    let faultsLeft = 10;
    stack.behaviour.fault = ({ url }) => url === "/v2/user" && faultsLeft-- > 0 && "500";
    const sale = shop.sell(shop.book);

    const registered = () => stack.backend.db("sessions").whereNotNull("pushToken");
    await eventually(async () =>
        assert.deepEqual(await registered().pluck("pushToken"), ["second device"]),
    );
    await stack.settled();
    await second.pull();
    assert.deepEqual(second.alerts, [sale.id]);
});

test("a ledger is erased a little at a time, across a restart, and its seller can sign in meanwhile", async t => {
    const shop = generateShop({ sales: 3000 });
    const { stack, device } = await synced(t, shop);
    const deletedCounts = [];
    stack.backend.db.on(
        "query-response",
        (result, { method }) => method === "del" && deletedCounts.push(result),
    );
    await stack.call("/auth/session", { method: "DELETE", token: device.token });
    await stack.restartBackend();
    assert.ok(Math.max(...deletedCounts) <= 250, `${deletedCounts}`);

    const again = await Device.signedIn(stack, shop);
    await again.refresh();
    await again.assertEquals(shop);
    assert.deepEqual(await stack.backend.db("sales").count({ rows: "*" }), [{ rows: 3000 }]);
});
