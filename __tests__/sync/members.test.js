import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, test } from "node:test";
import {
    ago,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    passTime,
    restoreClock,
    setClock,
} from "../support/clock.js";
import { clubWith, everyRecurrence, mrrOn } from "../support/club.js";

beforeEach(() => setClock("2027-02-10T09:30:00Z"));
afterEach(restoreClock);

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

        test("an upgrade with tax inside the price is exact on any day of the month", async t => {
            const tiers = { Basic: { monthly: 1200 }, Pro: { monthly: 2400 } };
            const { shop, club, syncedDevice, passDays } = await clubWith(t, isFollowed, tiers);
            const members = Array.from({ length: 25 }, (_, place) =>
                shop.subscribe(club, { taxRate: 0.2, isBusiness: place % 5 === 0 }),
            );
            for (const member of members) {
                await passDays(1);
                member.changePlan({ tier: "Pro" });
            }
            const device = await syncedDevice();
            assert.equal(await mrrOn(device), "$500.00");
            for (const row of await device.rows("subscribers")) assert.equal(row.amountCents, 2000);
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
    const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { recurrence: "biannually", percentOff: 10 });
    await passToRenewalOf(member);
    await passDays(2);
    member.renew();
    await passDays(15);
    member.changePlan({ tier: "Free", recurrence: "quarterly" });
    assert.match(await mrr(), /^≈/);
});

test("a first charge states its own recurrence, though its price is another's on the list", async t => {
    const tiers = {
        Pro: { monthly: 800, biannually: 4000, yearly: 8000 },
        Free: everyRecurrence(0),
    };
    const { shop, club, mrr, passDays } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { recurrence: "yearly", percentOff: 50 });
    await passDays(100);
    member.changePlan({ tier: "Free", recurrence: "monthly" });
    assert.equal(await mrr(), "$3.33");
});

test("a named price is not divided by the recurrence that a free tier's own row came with", async t => {
    const tiers = { Pro: everyRecurrence(800), Free: everyRecurrence(0) };
    const { shop, club, mrr, passDays, passToRenewalOf } = await clubWith(t, false, tiers);
    const member = shop.subscribe(club, { type: "trial", recurrence: "yearly", pays: 12_000 });
    await passToRenewalOf(member);
    member.renew();
    await passDays(15);
    member.changePlan({ tier: "Free", recurrence: "quarterly" });
    assert.equal(await mrr(), "$10.00");
});

test("the credit for a slow renewal runs from the time that it bears", async t => {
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
    assert.equal(await mrr(), "$56.67");
});

for (const [currency, usdRate, price, least] of [
    ["sek", 0.1, 5000, 999],
    ["huf", 0.003, 200_000, 35_000],
]) {
    test(`an upgrade that was charged the minimum in ${currency} is an estimate`, async t => {
        const tiers = { Basic: { monthly: price }, Pro: { monthly: price + price / 10 } };
        const { shop, club, mrr } = await clubWith(t, false, tiers, { currency, usdRate });
        const charge = shop.subscribe(club).changePlan({ tier: "Pro" });
        assert.equal(charge.price, Math.round(least * usdRate));
        assert.match(await mrr(), /^≈ \$[67]$/);
    });
}

test("a second upgrade from before Gumroad gave small credits is exact", async t => {
    setClock("2026-03-01T09:30:00Z");
    const { shop, club, mrr, passDays } = await clubWith(t, false, { Fan: { yearly: 3000 } });
    const member = shop.subscribe(club, { recurrence: "yearly", pays: 5055 });
    for (const pays of [7077, 19_099]) {
        await passDays(20);
        member.changePlan({ pays });
    }
    assert.equal(await mrr(), "$15.92");
});

test("a member who has more seats than they have been charged for is an estimate", async t => {
    const { shop, club, mrr, passDays } = await clubWith(t, true, { Team: { monthly: 1000 } });
    const member = shop.subscribe(club);
    await passDays(10);
    const charge = member.changePlan({ quantity: 3 }, { isPending: true });
    assert.equal(await mrr(), "≈ $10");
    shop.settle(charge);
    assert.equal(await mrr(), "$30.00");
});

test("the next read of the members mends what a clock that ran ahead did to them", async t => {
    const { shop, club, mrr } = await clubWith(t, true, { Pro: { monthly: 2500 } });
    shop.subscribe(club, ago(20 * DAY_MS));
    assert.equal(await mrr(), "$25.00");
    passTime(31 * DAY_MS);
    assert.equal(await mrr(), "$0.00");
    passTime(2 * MINUTE_MS - 31 * DAY_MS);
    assert.equal(await mrr(), "$25.00");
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
    assert.equal(await mrr(), "$70.52");
});
