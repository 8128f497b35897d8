import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatAgo, formatDateTime } from "../../src/Config/dates.js";
import { mrrGroupsOf, mrrOf } from "../../src/Revenue/mrr.js";
import { periodStarts } from "../../src/Revenue/periods.js";
import { readFigures } from "../../src/Sync/figures.js";
import { readMembers } from "../../src/Sync/members.js";
import { BEGINNING_OF_TIME } from "../../src/Sync/state.js";
import { Device } from "../support/device.js";

const SEED = 7;
const MINUTE = 60_000;

// Moments beside a clock change, including zones that skip midnight or move by half an hour.
const MOMENTS = [
    ["America/New_York", "2026-03-08T07:00Z"],
    ["America/New_York", "2026-11-01T06:00Z"],
    ["Europe/Berlin", "2026-10-25T01:00Z"],
    ["America/Santiago", "2026-09-06T04:00Z"],
    ["America/Santiago", "2026-04-05T03:00Z"],
    ["America/Havana", "2026-11-01T05:00Z"],
    ["Australia/Lord_Howe", "2026-10-03T15:30Z"],
    ["Asia/Kathmandu", "2026-01-01T00:00Z"],
    ["Pacific/Kiritimati", "2028-02-29T10:00Z"],
];

const cacheWith = async (list, ...batches) => {
    const { cache } = new Device();
    for (const rows of batches) {
        await cache.commit(await cache.read(), list, rows, () => ({
            completeFrom: BEGINNING_OF_TIME,
        }));
    }
    return cache;
};

const saleAt = (id, ms, details) => ({
    id: String(id),
    createdAt: new Date(ms).toISOString().replace(".000", ""),
    kind: "sale",
    priceCents: 1000,
    refundedCents: 0,
    isRefunded: false,
    isChargedBack: false,
    change: 1,
    ...details,
});

const nearMidnights = fc.tuple(
    fc.constantFrom(0, 1, 2, 28, 29, 30, 31, 400),
    fc.nat(95),
    fc.constantFrom(0, 1000),
);

const moneyStates = fc.record({
    kind: fc.constantFrom("sale", "sale", "sale", "trial"),
    priceCents: fc.integer({ min: 100, max: 99_999 }),
    refundedCents: fc.constantFrom(0, 0, 99),
    isRefunded: fc.constantFrom(false, false, true),
    isChargedBack: fc.constantFrom(false, false, true),
});

test("totals equal a naive count by calendar date, across time zones and clock changes", () =>
    fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...MOMENTS),
            fc.constantFrom(-1, 0, 1, 28, 29, 30),
            fc.nat(95),
            fc.array(fc.tuple(nearMidnights, moneyStates), { maxLength: 700, size: "max" }),
            async ([timeZone, clockChange], daysLater, quarters, drawn) => {
                process.env.TZ = timeZone;
                const now = Date.parse(clockChange) + (daysLater * 96 + quarters) * 15 * MINUTE;
                const sales = drawn.map(([[days, quartersAgo, ms], money], id) =>
                    saleAt(id, now - (days * 96 + quartersAgo) * 15 * MINUTE - ms, money),
                );
                const calendar = new Intl.DateTimeFormat("en-CA", { timeZone });
                const dateOf = time => Date.parse(calendar.format(new Date(time))) / 86_400_000;
                const naive = days => {
                    const total = { totalCents: 0, count: 0 };
                    for (const sale of sales) {
                        if (dateOf(now) - dateOf(sale.createdAt) >= days) continue;
                        if (sale.kind === "trial" || sale.isRefunded || sale.isChargedBack) {
                            continue;
                        }
                        total.totalCents += sale.priceCents - sale.refundedCents;
                        total.count += 1;
                    }
                    return total;
                };

                const cache = await cacheWith("sales", sales.slice(0, 300), sales.slice(250));
                const figures = await readFigures(cache, periodStarts(now));
                for (const [period, days] of Object.entries({
                    today: 1,
                    month: 30,
                    all: Infinity,
                })) {
                    const { totalCents, count } = figures[period];
                    assert.deepEqual({ totalCents, count }, naive(days), period);
                }
            },
        ),
        { seed: SEED, numRuns: 150 },
    ));

test("MRR equals a naive sum of each alive subscriber's rounded share", () => {
    const months = { monthly: 1, quarterly: 3, biannually: 6, yearly: 12, every_two_years: 24 };
    const subscriber = fc.record({
        productId: fc.constantFrom("a", "b", "c"),
        recurrence: fc.constantFrom(...Object.keys(months)),
        status: fc.constantFrom("alive", "alive", "cancelled", "failed_payment", "ended", "other"),
        amountCents: fc.nat(50_000),
    });
    return fc.assert(
        fc.asyncProperty(fc.array(subscriber, { maxLength: 600, size: "max" }), async drawn => {
            let expected = 0;
            for (const { status, amountCents, recurrence } of drawn) {
                const divisor = months[recurrence];
                if (status === "alive") {
                    expected += Math.floor((2 * amountCents + divisor) / (2 * divisor));
                }
            }
            const rows = drawn.map((row, id) => ({ ...row, id: String(id), change: 1 }));
            const { mrr } = await readFigures(
                await cacheWith("subscribers", rows),
                periodStarts(0),
            );
            assert.equal(mrr.totalCents, expected);
            assert.equal(
                mrrGroupsOf(mrr).reduce((sum, group) => sum + group.mrrCents, 0),
                expected,
            );
        }),
        { seed: SEED, numRuns: 60 },
    );
});

test("the top of a list of members is read from a few chunks, and is how the whole list begins", async () => {
    const members = Array.from({ length: 3000 }, (_, id) => ({
        id: String(id),
        productId: "a",
        status: "alive",
        recurrence: id % 3 ? "monthly" : "yearly",
        amountCents: 1200,
        joinedAt: new Date(((id * 7919) % 3000) * MINUTE).toISOString(),
        change: 1,
    }));
    const cache = await cacheWith("subscribers", members);
    const found = new Map();
    const top = await readMembers(cache, "yearly", { atLeast: 4, found });
    const whole = await readMembers(cache, "yearly");
    assert.deepEqual(
        whole.map(({ member }) => member.joinedAt),
        members
            .filter(one => one.recurrence === "yearly")
            .map(one => one.joinedAt)
            .sort()
            .reverse(),
    );
    assert.deepEqual(top, whole.slice(0, Math.max(4, top.length)));
    assert.equal(found.size, 4);
});

test("two-year plans are a group only when they have members", () => {
    const member = {
        status: "alive",
        recurrence: "every_two_years",
        amountCents: 2400,
        productId: "a",
    };
    assert.equal(mrrGroupsOf(mrrOf([])).length, 4);
    assert.deepEqual(mrrGroupsOf(mrrOf([member])).at(-1), {
        recurrence: "every_two_years",
        count: 1,
        mrrCents: 100,
    });
});

test("a sale made late on the 16th in UTC is today's, and dated the 17th, in Tokyo", async () => {
    const cache = await cacheWith("sales", [saleAt(1, Date.parse("2026-02-16T16:00Z"))]);
    const now = Date.parse("2026-02-17T03:00Z");
    process.env.TZ = "Asia/Tokyo";
    assert.equal((await readFigures(cache, periodStarts(now))).today.totalCents, 1000);
    assert.match(formatDateTime("2026-02-16T16:00:00Z"), /\b17\b.*\b0?1:00\b/);

    process.env.TZ = "Europe/London";
    assert.equal((await readFigures(cache, periodStarts(now))).today.totalCents, 0);
});

test("a sale is given its date from the moment that it leaves the past 30 days", t => {
    process.env.TZ = "UTC";
    t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2026-03-30T04:00Z") });
    assert.equal(formatAgo("2026-03-01T00:00:00Z"), "29 days ago");
    assert.match(formatAgo("2026-02-28T23:59:59Z"), /\b28\b.*2026/);
});
