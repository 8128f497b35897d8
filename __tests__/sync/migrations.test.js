import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { ago, DAY_MS, restoreClock, setClock } from "../support/clock.js";
import { restartFromSchema004 } from "../support/oldSchema.js";
import { emptyShop, synced } from "../support/shops.js";

beforeEach(() => setClock("2027-02-20T09:30:00Z"));
afterEach(restoreClock);

test("refunds that were misread are estimates after the upgrade, until their days have been read again", async t => {
    const shop = emptyShop();
    const halfRefunded = (days, currency, usdRate, later) => {
        const price = 10_000 / usdRate;
        const product = shop.addProduct({ name: "Font", price, currency, usdRate });
        const sale = shop.sell(product, ago(days * DAY_MS));
        shop.refund(sale, 5000);
        Object.assign(product, later);
        return sale.id;
    };
    halfRefunded(2, "gbp", 1.25);
    halfRefunded(3, "usd", 1, { isDeleted: true });
    const misread = [
        [halfRefunded(40, "gbp", 1.25, { currency: "usd" }), 6000],
        [halfRefunded(50, "jpy", 0.625, { currency: "usd", isDeleted: true }), 2000],
        [halfRefunded(60, "jpy", 0.625, { currency: "eur" }), 9950],
        [halfRefunded(70, "usd", 1, { currency: "jpy" }), 9950],
    ];
    const { stack, device } = await synced(t, shop);
    stack.behaviour.fault = "502";
    await restartFromSchema004(stack, async db => {
        for (const [id, refundedCents] of misread) {
            await db("sales").where({ id }).update({ refundedCents });
        }
    });
    await device.pull();
    assert.deepEqual(await device.certainties(), ["exact", "exact", "estimate", "exact"]);

    // Neither the summary nor the daily pass is needed: only reads of a single day are answered.
    stack.behaviour.fault = ({ query: { after, before } }) =>
        Date.parse(before) - Date.parse(after) !== DAY_MS && "502";
    await device.open().comesToEqual(shop);
});

test("the upgrade reads the tax inside old charges, and the versions of old products", async t => {
    const shop = emptyShop();
    const font = shop.addProduct({ name: "Font", versions: { Personal: 2900 } });
    for (let days = 1; days < 10; days++) {
        const member = shop.subscribe(shop.club, { taxRate: 0.2, ...ago(15 * DAY_MS) });
        member.changePlan({ tier: "Pro" }, ago(days * DAY_MS));
    }
    const { stack, device } = await synced(t, shop);
    await restartFromSchema004(stack, db => db("products").update({ priceCents: 0 }));
    await device.pull();
    assert.equal((await device.rows("products")).find(({ id }) => id === font.id).priceCents, 2900);
    for (const row of await device.rows("subscribers")) {
        assert.deepEqual([row.amountCents, row.isEstimate], [2083, false]);
    }
});
