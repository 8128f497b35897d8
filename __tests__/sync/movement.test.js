import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { formatChange } from "../../src/Config/money.js";
import { ago, DAY_MS, HOUR_MS, passTime, restoreClock, setClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { restartFromSchema004 } from "../support/oldSchema.js";
import { emptyShop, synced } from "../support/shops.js";

beforeEach(() => setClock("2027-03-01T09:30:00Z"));
afterEach(restoreClock);

/** A shop with these members, who joined ten days before the sign-in, an hour after it. */
const followedWith = async (t, ...plans) => {
    const shop = emptyShop();
    const members = plans.map(({ status = "alive", ...plan }) => {
        const member = shop.subscribe(shop.club, { ...plan, ...ago(10 * DAY_MS) });
        member.setStatus(status);
        return member;
    });
    const { stack, device } = await synced(t, shop);
    passTime(HOUR_MS);
    const passDays = days => {
        passTime(days * DAY_MS);
        shop.renewDue();
    };
    const movement = async (on = device) => {
        await on.refresh();
        await stack.settled();
        await on.pull();
        const lines = Object.entries((await on.figures()).mrr.movement);
        return Object.fromEntries(
            lines.map(([name, { count, mrrCents, isEstimate }]) => [
                name,
                `${count}: ${formatChange(mrrCents, isEstimate)}`,
            ]),
        );
    };
    return { shop, members, stack, device, passDays, movement };
};

test("the import is no movement, and nor is a renewal or the end of a member who was cancelling", async t => {
    const { members, device, passDays, movement } = await followedWith(
        t,
        {},
        { status: "pending_cancellation" },
        { status: "pending_failure" },
    );
    assert.deepEqual(await movement(), {});
    assert.match((await device.figures()).mrr.change.since, /^2027-03-01T09:30/);
    passDays(25);
    members[1].setStatus("cancelled");
    assert.deepEqual(await movement(), {});
});

test("the four lines are the same on every device, and each change drops out after 30 days", async t => {
    const { shop, members, stack, device, passDays, movement } = await followedWith(
        t,
        {},
        { tier: "Pro" },
        { recurrence: "yearly" },
    );
    shop.subscribe(shop.club, { tier: "Pro", recurrence: "quarterly" });
    members[0].changePlan({ tier: "Pro" });
    members[1].changePlan({ tier: "Basic" });
    members[2].setStatus("cancelled");
    await stack.settled();
    passDays(29);
    const all = {
        new: "1: +$23.33",
        payingMore: "1: +$15.00",
        payingLess: "1: −$15.00",
        lost: "1: −$10.00",
    };
    assert.deepEqual(await movement(), all);
    assert.deepEqual(await movement(await Device.signedIn(stack, shop)), all);

    passDays(2);
    // A device that cannot sync keeps the 30 days that ended at its last read.
    assert.equal((await device.figures()).mrr.change.cents, 1333);
    assert.deepEqual(await movement(), { payingLess: all.payingLess });
    const { cents, since, isWholeWindow } = (await device.figures()).mrr.change;
    assert.deepEqual([cents, since.slice(0, 13), isWholeWindow], [-1500, "2027-03-02T10", true]);
    passDays(20);
    assert.deepEqual(await movement(), {});
});

test("a member who leaves and returns is no movement, and one who had left before the sign-in is new", async t => {
    const { members, passDays, movement } = await followedWith(t, {}, { status: "cancelled" });
    members[0].setStatus("pending_cancellation");
    assert.deepEqual(await movement(), { lost: "1: −$10.00" });
    passDays(5);
    for (const member of members) member.restart();
    assert.deepEqual(await movement(), { new: "1: +$10.00" });
    passDays(27);
    assert.deepEqual(await movement(), { new: "2: +$20.00" });
});

test("what happened while the server was off counts from when it happened", async t => {
    const yearly = { recurrence: "yearly" };
    const { shop, members, stack, passDays, movement } = await followedWith(t, yearly, yearly, {});
    await stack.stopBackend();
    stack.behaviour.webhookCopies = 0;
    shop.subscribe(shop.club);
    members[0].setStatus("cancelled");
    members[2].changePlan({ tier: "Pro" });
    passDays(25);
    shop.subscribe(shop.club, { tier: "Pro" });
    members[1].setStatus("cancelled");
    passDays(20);
    await stack.startBackend();
    assert.deepEqual(await movement(), { new: "1: +$25.00", lost: "1: −$10.00" });
});

test("the members of a deleted membership are lost for 30 days", async t => {
    const { shop, movement } = await followedWith(t, {}, { recurrence: "yearly" });
    shop.club.isDeleted = true;
    assert.deepEqual(await movement(), { lost: "2: −$20.00" });
    passTime(31 * DAY_MS);
    assert.deepEqual(await movement(), {});
});

test("a member or a membership whose row cannot be read has not left", async t => {
    const { shop, members, device, movement } = await followedWith(t, {});
    members[0].wireOverrides = { recurrence: "weekly" };
    assert.deepEqual(await movement(), {});
    shop.club.wireOverrides = { published: "yes" };
    assert.deepEqual(await movement(), {});
    const { totalCents, certainty, change } = (await device.figures()).mrr;
    assert.deepEqual([totalCents, certainty, change.isEstimate], [1000, "estimate", true]);
});

test("an estimated member makes their line an estimate, and the renewal that settles them is no movement", async t => {
    const { shop, device, passDays, movement } = await followedWith(t);
    shop.subscribe(shop.club, { pays: 1000 }).changePlan({ pays: 1025 });
    assert.deepEqual(await movement(), { new: "1: ≈ +$11" });
    assert.ok((await device.figures()).mrr.change.isEstimate);
    passDays(32);
    assert.deepEqual(await movement(), {});
    assert.equal((await device.figures()).mrr.totalCents, 1025);
});

test("a clock that ran ahead for a moment leaves the movement as it was", async t => {
    const { shop, members, movement } = await followedWith(t, {}, {});
    shop.subscribe(shop.club);
    members[0].setStatus("cancelled");
    const moved = { new: "1: +$10.00", lost: "1: −$10.00" };
    assert.deepEqual(await movement(), moved);
    passTime(31 * DAY_MS);
    assert.notDeepEqual(await movement(), moved);
    passTime(-31 * DAY_MS);
    assert.deepEqual(await movement(), moved);
});

test("an upgrade of ours that corrects prices is no movement, and sends every member again", async t => {
    const { shop, members, stack, device, passDays, movement } = await followedWith(
        t,
        { taxRate: 0.2 },
        {},
        {},
    );
    members[0].changePlan({ tier: "Pro" });
    members[1].setStatus("cancelled");
    await stack.settled();
    passDays(2);
    await movement();
    const changesBefore = (await device.rows("subscribers")).map(({ change }) => change);
    await restartFromSchema004(stack, db =>
        db("subscribers").where({ id: members[0].id }).update({ amountCents: 2082 }),
    );
    assert.deepEqual(await movement(), {});
    assert.match((await device.figures()).mrr.change.since, /^2027-03-03/);
    for (const { change, lastSale } of await device.rows("subscribers")) {
        assert.ok(change > Math.max(...changesBefore) && shop.salesById.has(lastSale.id));
    }

    passDays(1);
    members[0].setStatus("pending_cancellation");
    assert.deepEqual(await movement(), { lost: "1: −$20.83" });
});
