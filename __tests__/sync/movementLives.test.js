import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { DAY_SECONDS as DAY, nowInSeconds } from "../../sandbox/clock.js";
import { readMembers } from "../../src/Sync/members.js";
import { restoreClock, setClock } from "../support/clock.js";
import { Lives, MIXES } from "../support/lives.js";
import { MovementRecord } from "../support/movementRecord.js";
import { synced } from "../support/shops.js";

const SEED = Number(process.env.SEED ?? 20_270_109);
const MEMBERS = 120 * Number(process.env.SCALE ?? 1);
const DAYS_BEFORE_SIGN_IN = 150;
const DAYS_FOLLOWED = 72;
const CHECK_EVERY_DAYS = 6;
const LINES = ["new", "payingMore", "payingLess", "lost"];

beforeEach(() => setClock("2027-01-06T12:00:00Z"));
afterEach(restoreClock);

const sumOf = amounts => amounts.reduce((sum, cents) => sum + cents, 0);

/** Holds each line's members and amount against the record. Only a member who is marked may differ. */
const check = async (device, record, signedInAt, tally) => {
    const now = nowInSeconds();
    const start = Math.max(signedInAt, now - 30 * DAY);
    const expected = record.movedBetween(start, now);
    const { change, movement } = (await device.figures()).mrr;
    const shown = new Map();
    for (const line of LINES) {
        const members = await readMembers(device.cache, line);
        for (const { member, share } of members) {
            shown.set(member.id, { line, cents: share.mrrCents });
        }
        const { count = 0, mrrCents = 0, isEstimate = false } = movement[line] ?? {};
        assert.equal(count, members.length);
        assert.equal(mrrCents, sumOf(members.map(({ share }) => share.mrrCents)));
        assert.equal(
            isEstimate,
            members.some(({ share }) => share.isEstimate),
        );
    }

    let doubtfulCents = 0;
    for (const row of await device.rows("subscribers")) {
        if (!(row.movement ?? row).isEstimate) continue;
        doubtfulCents += (shown.get(row.id)?.cents ?? 0) - (expected.get(row.id)?.cents ?? 0);
        tally.estimated += Number(shown.delete(row.id));
        expected.delete(row.id);
    }
    assert.deepEqual(shown, expected);
    assert.equal(change.cents - doubtfulCents, record.mrrAt(now) - record.mrrAt(start));
    for (const { line } of shown.values()) tally[line]++;
};

const RUNS = {
    "true-to-life members, with webhooks": { mix: MIXES.trueToLife, webhookCopies: 1 },
    "restless members, read once a day": { mix: MIXES.restless, webhookCopies: 0 },
};

for (const [name, { mix, webhookCopies }] of Object.entries(RUNS)) {
    test(`${name}, move MRR as the sandbox's own record does`, async t => {
        const days = DAYS_BEFORE_SIGN_IN + DAYS_FOLLOWED + 1;
        // An upgrade in another currency gives the exchange rate only so closely.
        const lives = new Lives({ seed: SEED, members: MEMBERS, days, mix, isInDollars: true });
        const signedInAt = nowInSeconds() + DAYS_BEFORE_SIGN_IN * DAY;
        while (lives.nextAt < signedInAt) lives.step();
        setClock(signedInAt * 1000);
        const record = new MovementRecord(lives.shop);
        const { stack, device } = await synced(t, lives.shop, { behaviour: { webhookCopies } });

        const tally = { new: 0, payingMore: 0, payingLess: 0, lost: 0, estimated: 0 };
        for (let day = 1; day <= DAYS_FOLLOWED; day++) {
            // The app stays closed, and each daily pass falls due a little later than the last.
            const passAt = signedInAt + day * (DAY + 60);
            while (lives.nextAt < passAt) {
                lives.step();
                record.note();
                await stack.settled();
            }
            setClock(passAt * 1000);
            await stack.keepUp();
            if (day % CHECK_EVERY_DAYS > 0) continue;
            await device.pull();
            await check(device, record, signedInAt, tally);
        }
        t.diagnostic(JSON.stringify(tally));
        assert.ok(tally.estimated < sumOf(LINES.map(line => tally[line])) / 5);
        if (mix === MIXES.restless) assert.ok(LINES.every(line => tally[line] > 0));
    });
}
