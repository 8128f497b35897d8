import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, test } from "node:test";
import { registerPush } from "../../src/Api/push.js";
import { formatFigure } from "../../src/Config/money.js";
import { tagOf } from "../../src/Revenue/worth.js";
import { DAY_MS, HOUR_MS, passTime, restoreClock, setClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { stackFor } from "../support/stack.js";

beforeEach(() => setClock("2027-02-10T09:30:00Z"));
afterEach(restoreClock);

const LONGEST_UNUSED_DAYS = 60;

const everyRecurrence = monthly => ({
    monthly,
    quarterly: 3 * monthly,
    biannually: 6 * monthly,
    yearly: 10 * monthly,
});

const mrrOn = async device => {
    await device.refresh();
    return formatFigure((await device.figures()).mrr);
};

/** A shop with one membership, whose MRR is read by a backend that has been following it, or by a new one. */
const clubWith = async (t, isFollowed, tiers, details) => {
    const shop = emptyShop();
    const club = shop.addProduct({ name: "Guild", tiers, ...details });
    const followed = isFollowed ? await synced(t, shop) : null;
    const mrr = async () => {
        await followed?.stack.settled();
        return mrrOn((followed ?? (await synced(t, shop))).device);
    };
    const passDays = async days => {
        for (let left = days; left > 0; left -= LONGEST_UNUSED_DAYS) {
            if (followed) await mrr();
            passTime(Math.min(left, LONGEST_UNUSED_DAYS) * DAY_MS);
        }
    };
    const passToRenewalOf = member => passDays((member.dueAt * 1000 + 5000 - Date.now()) / DAY_MS);
    return { shop, club, mrr, passDays, passToRenewalOf };
};

for (const isFollowed of [true, false]) {
    describe(isFollowed ? "synced as it happens" : "synced only afterwards", () => {
        test("an upgrade during a dispute got no credit, though the dispute is later won", async t => {
            const tiers = { Basic: { monthly: 1000 }, Pro: { monthly: 2500 } };
            const { shop, club, mrr, passDays } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club);
            await passDays(8);
            shop.dispute(member.firstCharge);
            member.changePlan({ tier: "Pro" });
            await passDays(8);
            shop.dispute(member.firstCharge, { isWon: true });
            assert.equal(await mrr(), "$25.00");
        });

        test("a member who has moved to a free tier stops counting", async t => {
            const tiers = { Pro: everyRecurrence(2500), Free: everyRecurrence(0) };
            const { shop, club, mrr, passDays } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club);
            await passDays(10);
            member.changePlan({ tier: "Free" });
            assert.equal(await mrr(), "$25.00");
            await passDays(20);
            assert.equal(await mrr(), "≈ $25");
            await passDays(10);
            assert.equal(await mrr(), "$0.00");
            await passDays(142);
            assert.equal(await mrr(), "$0.00");
        });

        test("a yearly price is not divided by one month while the new charge is in progress", async t => {
            const tiers = { Pro: everyRecurrence(1200) };
            const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(
                t,
                isFollowed,
                tiers,
            );
            const member = shop.subscribe(club, { recurrence: "yearly" });
            await passDays(100);
            member.changePlan({ recurrence: "monthly" });
            await passToRenewalOf(member);
            const charge = member.renew({ isPending: true });
            passTime(20 * HOUR_MS);
            assert.equal(await mrr(), "$10.00");
            shop.settle(charge);
            assert.equal(await mrr(), "$12.00");
        });

        test("a lasting discount survives a change of recurrence", async t => {
            const tiers = { Pro: everyRecurrence(1200) };
            const { shop, club, mrr, passToRenewalOf } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club, { recurrence: "yearly", percentOff: 50 });
            member.changePlan({ recurrence: "monthly" });
            await passToRenewalOf(member);
            member.renew();
            assert.equal(await mrr(), "$6.00");
        });

        test("more seats keep their price when the list price rises", async t => {
            const tiers = { Team: everyRecurrence(2400) };
            const { shop, club, mrr, passDays } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club, { recurrence: "yearly", quantity: 4 });
            await passDays(181);
            member.changePlan({ quantity: 6 });
            assert.equal(await mrr(), "$120.00");
            club.tiers.Team = everyRecurrence(3000);
            assert.equal(await mrr(), "$120.00");
        });

        test("a pay-what-you-want member counts at what they chose", async t => {
            const tiers = { Fan: everyRecurrence(300) };
            const { shop, club, mrr, passDays } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club, { pays: 2000 });
            await passDays(14);
            member.changePlan({ pays: 5000 });
            assert.equal(await mrr(), "$50.00");
            await passDays(3);
            member.changePlan({ pays: 7000 });
            assert.equal(await mrr(), "$70.00");
        });

        test("an upgrade in another currency is prorated in that currency", async t => {
            const tiers = { Basic: { monthly: 1000 }, Pro: { monthly: 2000 } };
            const euros = { currency: "eur", usdRate: 1.1 };
            const { shop, club, mrr, passDays } = await clubWith(t, isFollowed, tiers, euros);
            const member = shop.subscribe(club);
            await passDays(10);
            club.usdRate = 1.25;
            member.changePlan({ tier: "Pro" });
            assert.equal(await mrr(), "$25.00");
        });

        test("an upgrade that was charged Gumroad's minimum is an estimate until the renewal", async t => {
            const tiers = { Fan: { monthly: 300 } };
            const { shop, club, mrr, passToRenewalOf } = await clubWith(t, isFollowed, tiers);
            const member = shop.subscribe(club, { pays: 1000 });
            passTime(HOUR_MS);
            assert.equal(member.changePlan({ pays: 1025 }).price, 99);
            assert.equal(await mrr(), "≈ $11");
            await passToRenewalOf(member);
            member.renew();
            assert.equal(await mrr(), "$10.25");
        });
    });
}

test("an upgrade that reads as the list price with a credit, and as the old discount without, is an estimate", async t => {
    const tiers = { Basic: { monthly: 999 }, Pro: { monthly: 2076 } };
    const { shop, club, mrr, passDays } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { percentOff: 25, quantity: 4 });
    await passDays(8);
    shop.refund(member.firstCharge);
    member.changePlan({ tier: "Pro" });
    assert.match(await mrr(), /^≈/);
});

test("a discounted price is not divided by the recurrence that came with a move to a free tier", async t => {
    const tiers = { Pro: everyRecurrence(800), Free: everyRecurrence(0) };
    const { shop, club, mrr, passDays } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { recurrence: "biannually", percentOff: 10 });
    await passDays(15);
    member.changePlan({ tier: "Free", recurrence: "quarterly" });
    assert.match(await mrr(), /^≈/);
});

test("a list price that is also another recurrence's at half off is an estimate after a move to a free tier", async t => {
    const tiers = {
        Pro: { monthly: 800, biannually: 4000, yearly: 8000 },
        Free: everyRecurrence(0),
    };
    const { shop, club, mrr, passDays } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { recurrence: "yearly", percentOff: 50 });
    await passDays(100);
    member.changePlan({ tier: "Free", recurrence: "monthly" });
    assert.match(await mrr(), /^≈/);
});

test("a named price is not divided by the recurrence that a free tier's own row came with", async t => {
    const tiers = { Pro: everyRecurrence(800), Free: everyRecurrence(0) };
    const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { type: "trial", recurrence: "yearly", pays: 12_000 });
    await passToRenewalOf(member);
    member.renew();
    await passDays(15);
    member.changePlan({ tier: "Free", recurrence: "quarterly" });
    assert.match(await mrr(), /^≈/);
});

test("an upgrade after a slow renewal is not taken for the round price that a quick one would give", async t => {
    const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(t, false, {
        Pro: { quarterly: 8500 },
    });
    const member = shop.subscribe(club, { recurrence: "quarterly" });
    await passToRenewalOf(member);
    const renewal = member.renew({ isPending: true });
    passTime(26 * HOUR_MS);
    shop.settle(renewal);
    await passDays(30);
    member.changePlan({ quantity: 2 });
    assert.match(await mrr(), /^≈ \$5[67]$/);
});

test("a named price of $10.00 is not taken for the list's $9.99", async t => {
    const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(t, false, {
        Pro: { monthly: 999, yearly: 9990 },
    });
    const member = shop.subscribe(club, { pays: 1400 });
    await passDays(5);
    member.changePlan({ pays: 1000 });
    await passToRenewalOf(member);
    member.renew();
    assert.equal(await mrr(), "$10.00");
});

test("an upgrade whose charge is round by chance is not taken for a full price", async t => {
    const { shop, club, mrr, passDays } = await clubWith(t, false, { Fan: everyRecurrence(300) });
    const member = shop.subscribe(club, { recurrence: "yearly", pays: 25_800 });
    await passDays(190);
    assert.equal(member.changePlan({ pays: 84_627 }).price, 72_300);
    assert.match(await mrr(), /^≈/);
});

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
    const { totalCents, asides } = (await device.figures()).mrr;
    assert.equal(totalCents, 1000);
    assert.deepEqual(asides, {
        trial: { count: 1, mrrCents: 1000 },
        cancelling: { count: 1, mrrCents: 1000 },
        failing: { count: 1, mrrCents: 2500 },
        notCharged: { count: 1, mrrCents: 2500 },
    });
});
