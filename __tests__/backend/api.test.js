import assert from "node:assert/strict";
import { get } from "node:http";
import { test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { emptyShop, synced } from "../support/shops.js";
import { eventually, isSalesPage, NO_RETRIES, pagesIn, stackFor } from "../support/stack.js";

const signedIn = async (t, shop) => {
    const stack = await stackFor(t, [shop]);
    return { stack, token: await stack.signIn(shop) };
};

test("/sales pages through everything, newest first, in the documented shape", async t => {
    const shop = generateShop({ sales: 3000 });
    const { stack, token } = await signedIn(t, shop);
    const sales = [];
    for (let cursor = ""; cursor !== null;) {
        const { json } = await stack.call(`/sales?cursor=${cursor}`, { token });
        sales.push(...json.sales);
        cursor = json.nextCursor;
        assert.ok(!(cursor?.length > 200), cursor);
    }
    const iso = at => new Date(at * 1000).toISOString().replace(".000", "");
    assert.equal(new Set(sales.map(({ id }) => id)).size, 3000);
    assert.deepEqual(
        sales.map(({ createdAt }) => createdAt),
        shop.listed.sales.map(({ at }) => iso(at)).reverse(),
    );

    const plain = shop.sales.find(
        sale => !sale.subscription && !sale.refundedCents && !sale.isDisputed,
    );
    const { change, ...sent } = sales.find(({ id }) => id === plain.id);
    assert.ok(Number.isSafeInteger(change));
    assert.deepEqual(sent, {
        id: plain.id,
        orderId: String(plain.orderId),
        productId: plain.product.id,
        productName: plain.product.name,
        variant: null,
        kind: "sale",
        priceCents: plain.price,
        refundedCents: 0,
        currency: "USD",
        buyerEmail: plain.buyer.email,
        buyerName: plain.buyer.name,
        country: plain.buyer.country[1],
        isRefunded: false,
        isChargedBack: false,
        isRecurringCharge: false,
        subscriptionId: null,
        createdAt: iso(plain.at),
    });
});

test("a membership's price is its lowest tier, and an amount is null until its charges are read", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club);
    const stack = await stackFor(t, [shop]);
    stack.behaviour.fault = request => isSalesPage(request) && "500";
    const token = await stack.signIn(shop);
    const first = (await stack.call("/subscribers", { token })).json;
    assert.deepEqual([first.isRead, first.subscribers[0].amountCents], [true, null]);
    stack.behaviour.fault = "";
    await eventually(async () => {
        const { json } = await stack.call(`/subscribers?since=${first.since}`, { token });
        assert.equal(json.subscribers[0].amountCents, 1000);
    });

    const club = (await stack.call("/products", { token })).json.products.find(
        ({ isSubscription }) => isSubscription,
    );
    assert.deepEqual(
        [club.priceCents, club.priceRecurrence, club.recurrences.length],
        [1000, "monthly", 4],
    );
});

test("bad input gets a refusal that names it", async t => {
    const { stack, token } = await signedIn(t, emptyShop());
    const post = body => ["/push/register", { token, method: "POST", body }];
    const calls = [
        [400, /^cursor:/, "/sales?cursor=nonsense", { token }],
        [400, /^cursor:/, "/sales?cursor=a&cursor=b", { token }],
        [400, /^since:/, "/sales/changes?since=12", { token }],
        [400, /^token:/, ...post({ token: 7 })],
        [400, /JSON/, ...post("{")],
        [400, /^body:/, ...post(`${"[".repeat(5000)}${"]".repeat(5000)}`)],
        [413, /too large/, ...post({ token: "x".repeat(20_000) })],
        [404, /not found/, "/sales/..%2Fuser", { token }],
        [404, /no such route/, "/nothing"],
    ];
    for (const [status, message, ...call] of calls) {
        const reply = await stack.call(...call);
        assert.equal(reply.status, status, reply.text);
        assert.match(reply.json.message, message);
    }
});

test("too many sign-in attempts are refused without reaching Gumroad", async t => {
    const stack = await stackFor(t, [emptyShop()]);
    const body = {
        code: "wrong",
        codeVerifier: "x".repeat(43),
        redirectUri: stack.settings.redirectUris[0],
    };
    const statuses = [];
    for (let tries = 0; tries < 302; tries++) {
        statuses.push((await stack.call("/auth/session", { method: "POST", body })).status);
    }
    assert.deepEqual(statuses.slice(299), [400, 429, 429]);
    assert.equal(stack.requests.length, 300);
});

test("the web app is compressed, cacheable and under a strict policy", async t => {
    const stack = await stackFor(t, [emptyShop()]);
    const page = await fetch(`${stack.url}/app/sales`);
    assert.equal(page.headers.get("cache-control"), "no-cache");
    assert.match(page.headers.get("content-security-policy"), /default-src 'self';/);
    assert.doesNotMatch(page.headers.get("content-security-policy"), /unsafe|\*|https?:/);

    const script = await fetch(stack.url + (await page.text()).match(/\/assets\/[^"]+\.js/)[0]);
    assert.match(script.headers.get("cache-control"), /immutable/);
    assert.match(script.headers.get("content-encoding"), /br|gzip/);
    assert.ok((await script.text()).length > 100_000);
});

test("a page opened under another loopback name moves to PUBLIC_URL", async t => {
    const stack = await stackFor(t, [emptyShop()]);
    const response = await new Promise(resolve =>
        get(`http://127.0.0.1:${stack.settings.port}/app/plans`, resolve),
    );
    response.resume();
    assert.equal(response.headers.location, `${stack.url}/app/plans`);
});

test("a reply from Gumroad past the size limit is refused, and not read again at once", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop, {
        timings: { ...NO_RETRIES, answerWithinMs: 25_000 },
    });
    stack.behaviour.onReply = (request, json) =>
        (isSalesPage(request) && { ...json, padding: "x".repeat(17 * 2 ** 20) }) || json;
    const urls = await stack.requestsDuring(async () => {
        const { status, json } = await stack.call("/sales", device);
        assert.deepEqual([status, json.message], [502, "Gumroad's reply was too large."]);
    });
    assert.equal(pagesIn(urls), 1);
});
