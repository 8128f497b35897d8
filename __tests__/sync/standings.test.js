import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { registerPush } from "../../src/Api/push.js";
import { tagOf } from "../../src/Revenue/worth.js";
import { DAY_MS, passTime, restoreClock, setClock } from "../support/clock.js";
import { mrrOn } from "../support/club.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { stackFor } from "../support/stack.js";

beforeEach(() => setClock("2027-02-10T09:30:00Z"));
afterEach(restoreClock);

test("a change of plan by a member who began with a trial is no new trial", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club, { type: "trial" });
    const { stack, device } = await synced(t, shop);
    await registerPush(device.request, "device-token");
    passTime(DAY_MS);
    member.changePlan({ recurrence: "quarterly" });
    await stack.settled();
    passTime(7 * DAY_MS);
    shop.renewDue();
    await stack.settled();
    passTime(10 * DAY_MS);
    const upgrade = member.changePlan({ tier: "Pro" });
    await stack.settled();
    assert.equal(await mrrOn(device), "$23.33");
    assert.deepEqual(device.alerts.slice(-1), [upgrade.id]);
    assert.ok(device.alerts.every(id => shop.salesById.get(id).type === "sale"));

    const later = await Device.signedIn(await stackFor(t, [shop]), shop);
    await later.refresh();
    for (const one of [device, later]) {
        const tags = (await one.rows("sales")).map(tagOf).filter(Boolean);
        assert.deepEqual(tags, ["Plan change", "Plan change", "Free trial"]);
    }
});

test("a member whose newest charge is missing is an estimate, and is not taken for lapsed", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club);
    const { stack, device } = await synced(t, shop);
    stack.behaviour.webhookCopies = 0;
    stack.behaviour.fault = ({ url }) => url.startsWith("/v2/sales") && "500";
    passTime(50 * DAY_MS);
    member.renew({ at: member.dueAt });
    assert.match(await mrrOn(device), /^≈/);
    stack.behaviour.fault = "";
    await device.open().comesToEqual(shop);
});

test("the members who explain MRR are counted apart, each with their monthly amount", async t => {
    const shop = emptyShop();
    shop.club.tiers.Free = { monthly: 0 };
    const free = shop.subscribe(shop.club, { tier: "Pro" });
    free.changePlan({ tier: "Free" });
    passTime(45 * DAY_MS);
    shop.subscribe(shop.club, { type: "trial" });
    shop.subscribe(shop.club, { recurrence: "yearly" }).setStatus("pending_cancellation");
    shop.subscribe(shop.club, { tier: "Pro" }).failPayment();
    const leaving = shop.subscribe(shop.club);
    const { stack, device } = await synced(t, shop);
    leaving.setStatus("cancelled");
    await stack.settled();
    await device.pull();
    const { totalCents, asides, activeByProduct } = (await device.figures()).mrr;
    assert.equal(totalCents, 1000);
    assert.deepEqual(activeByProduct, { [shop.club.id]: 1 });
    assert.deepEqual(asides, {
        trial: { count: 1, mrrCents: 1000 },
        cancelling: { count: 1, mrrCents: 1000 },
        failing: { count: 1, mrrCents: 2500 },
        notCharged: { count: 1, mrrCents: 2500 },
    });
});
