import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced, withoutWebhooks } from "../support/shops.js";
import { eventually, NO_RETRIES, stackFor } from "../support/stack.js";
import { truthOf } from "../support/truth.js";

afterEach(restoreClock);

const isProductsPage = ({ url }) => /^\/v2\/products(\?|$)/.test(url);

const shopWith = ({ memberships, membersOfEach }) => {
    const shop = emptyShop();
    for (let place = 0; place < memberships; place++) {
        const club = shop.addProduct({ name: `Club ${place}`, tiers: shop.club.tiers });
        for (let joined = 0; joined < membersOfEach; joined++) shop.subscribe(club);
    }
    return { shop, members: [...shop.subscriptionsById.values()] };
};

for (const size of [
    { memberships: 60, membersOfEach: 1 },
    { memberships: 1, membersOfEach: 1100 },
]) {
    test(`one refresh finds a failed payment among ${size.memberships} × ${size.membersOfEach} members`, async t => {
        const { shop, members } = shopWith(size);
        const { device } = await withoutWebhooks(t, shop);
        members[0].failPayment();
        await device.refresh();
        await device.assertEquals(shop);
    });
}

test("an open app reads a long list by itself only every ten minutes", async t => {
    const shop = generateShop({ sales: 10, products: 500, subscribers: 0 });
    const { stack, device } = await synced(t, shop, { timings: { longPollMs: 1 } });
    const productPagesAfter = async minutes => {
        passTime(minutes * MINUTE_MS);
        const urls = await stack.requestsDuring(() =>
            stack.call("/sales/changes?wait=true", device),
        );
        return urls.filter(url => isProductsPage({ url })).length;
    };
    assert.deepEqual([await productPagesAfter(4), await productPagesAfter(8)], [0, 50]);
});

test("a list that fails goes on from the page that failed, and holds up no total", async t => {
    const shop = generateShop({ sales: 30, products: 150, subscribers: 0 });
    const stack = await stackFor(t, [shop]);
    stack.behaviour.fault = request =>
        isProductsPage(request) && request.url.endsWith("-50") && "500";
    const device = await Device.signedIn(stack, shop);
    await device.pull();
    assert.deepEqual(await device.certainties(), ["exact", "exact", "exact", "unknown"]);

    stack.behaviour.fault = "";
    await eventually(() => device.pull().then(() => device.assertEquals(shop)));
    assert.equal(stack.requests.filter(({ url }) => url === "/v2/products").length, 1);
});

test("one membership's list that fails holds up no other's", async t => {
    const { shop, members } = shopWith({ memberships: 3, membersOfEach: 1 });
    const { stack, device } = await withoutWebhooks(t, shop);
    const { readAt } = (await device.figures()).mrr;
    const failing = encodeURIComponent(members[1].product.id);
    stack.behaviour.fault = ({ url }) => url.includes(failing) && "500";
    for (const member of [members[0], members[2]]) member.setStatus("cancelled");
    assert.deepEqual((await device.refresh()).unchecked, ["members"]);
    const { mrr } = await device.figures();
    assert.equal(mrr.totalCents, truthOf(shop).mrrCents);
    assert.ok(Date.parse(mrr.readAt) - Date.parse(readAt) < 50, "MRR is as old as its oldest list");
});

for (const fault of ["500", "403"]) {
    test(`a member who answers ${fault} holds up no other's cancellation, and is put right by the list`, async t => {
        const { shop, members } = shopWith({ memberships: 1, membersOfEach: 3 });
        const { stack, device } = await synced(t, shop, { timings: NO_RETRIES });
        stack.behaviour.fault = ({ url }) =>
            url.includes(encodeURIComponent(members[0].id)) && fault;
        for (const member of members) member.setStatus("pending_cancellation");
        await stack.settled();
        await device.pull();
        assert.equal((await device.figures()).mrr.totalCents, 1000);
        assert.deepEqual(device.sync.problem.unchecked, ["members"]);

        await device.refresh();
        await device.assertEquals(shop);
        await stack.settled();
        assert.equal(await device.refresh(), null);
    });
}

test("the first member of a new membership, and a deleted membership, reach MRR", async t => {
    const shop = emptyShop();
    const { stack, device } = await synced(t, shop);
    const club = shop.addProduct({ name: "New Club", tiers: shop.club.tiers });
    shop.subscribe(club);
    await stack.settled();
    await device.pull();
    assert.equal((await device.figures()).mrr.totalCents, 1000);

    club.isDeleted = true;
    await device.refresh();
    await device.assertEquals(shop);
});

test("a product's sales and revenue move together, however far Gumroad's own totals lag", async t => {
    const shop = emptyShop();
    for (let sold = 0; sold < 7; sold++) shop.sell(shop.book);
    const { stack, device } = await synced(t, shop);
    shop.search.lagMs = 5 * MINUTE_MS;
    shop.sell(shop.book);
    await stack.settled();
    await device.refresh();
    const book = (await device.rows("products")).find(({ id }) => id === shop.book.id);
    assert.deepEqual([book.countedSales, book.revenueCents], [8, 8000]);
});
