import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { DAY_MS, restoreClock, setClock } from "../support/clock.js";
import { Lives, MIXES } from "../support/lives.js";
import { synced } from "../support/shops.js";
import { aliveMembersOf, monthlyCentsOf, perMonth, truthOf } from "../support/truth.js";

const SEED = Number(process.env.SEED ?? 20_270_106);
const SCALE = Number(process.env.SCALE ?? 1);
const DAYS = 800;
const CHECK_EVERY_MS = 20 * DAY_MS;
// A small prorated charge gives the exchange rate only so closely.
const FOREIGN_MARGIN = 0.005;
const MOST_ERROR = 0.005;

beforeEach(() => setClock("2027-01-06T12:00:00Z"));
afterEach(restoreClock);

const percent = share => `${(100 * share).toFixed(2)}%`;

const describe = ({ product, plan, charges }) =>
    JSON.stringify([
        product.name,
        plan,
        new Date(Date.now()),
        charges
            .slice(-4)
            .map(row => [new Date(row.at * 1000), row.type, row.price, row.isUpgrade, row.plan]),
    ]);

/** Holds each member against the sandbox's truth, and adds them to `tally`. */
const check = async (device, shop, tally) => {
    await device.refresh();
    const rows = new Map((await device.rows("subscribers")).map(row => [row.id, row]));
    const members = aliveMembersOf(shop);
    let shownCents = 0;
    for (const member of members) {
        const row = rows.get(member.id);
        const [truth, shown] = [monthlyCentsOf(member), perMonth(row.amountCents, row.recurrence)];
        shownCents += shown;
        const margin = member.product.currency === "usd" ? 0 : 1 + truth * FOREIGN_MARGIN;
        tally.members++;
        // Gumroad does not say that a member has moved to a free tier, but nothing is what they pay.
        if (shown === 0 && member.plan.price === 0) continue;
        if (row.isEstimate) tally.estimated++;
        else if (Math.abs(shown - truth) > margin) {
            tally.wrong.push(`${shown}, not ${truth}: ${describe(member)}`);
        }
    }
    const { certainty, totalCents } = (await device.figures()).mrr;
    const alive = members.map(({ id }) => rows.get(id));
    assert.equal(totalCents, shownCents);
    const { mrrCents } = truthOf(shop);
    tally.trueCents += mrrCents;
    tally.errorCents += Math.abs(totalCents - mrrCents);
    assert.equal(certainty, alive.some(row => row.isEstimate) ? "estimate" : "exact");
};

const WAYS = {
    "as they happen": {
        members: 40,
        // Among so few, one member who stays estimated for some months is 1%.
        mostEstimated: 0.02,
        async play(t, lives, tally) {
            const { stack, device } = await synced(t, lives.shop);
            for (let checkedAt = Date.now(); lives.step();) {
                await stack.settled();
                if (Date.now() - checkedAt < CHECK_EVERY_MS) continue;
                checkedAt = Date.now();
                await check(device, lives.shop, tally);
            }
        },
    },
    "only at the end": {
        // With a few hundred, chance alone moves the estimated share by half a percent.
        members: 2000,
        mostEstimated: 0.006,
        async play(t, lives, tally) {
            while (lives.step());
            await check((await synced(t, lives.shop)).device, lives.shop, tally);
        },
    },
};

for (const [way, { members, mostEstimated, play }] of Object.entries(WAYS)) {
    for (const [name, mix] of Object.entries(MIXES)) {
        test(`${name} members, synced ${way}, are each right or marked as an estimate`, async t => {
            const tally = { members: 0, estimated: 0, trueCents: 0, errorCents: 0, wrong: [] };
            await play(
                t,
                new Lives({ seed: SEED, members: members * SCALE, days: DAYS, mix }),
                tally,
            );
            const share = tally.estimated / tally.members;
            const error = tally.errorCents / tally.trueCents;
            t.diagnostic(
                `${percent(share)} of ${tally.members} members are estimated, and MRR is ${percent(error)} off`,
            );
            assert.deepEqual(tally.wrong, []);
            if (mix !== MIXES.trueToLife) return;
            assert.ok(share < mostEstimated, percent(share));
            assert.ok(error < MOST_ERROR, percent(error));
        });
    }
}
