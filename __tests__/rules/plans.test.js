import assert from "node:assert/strict";
import { test } from "node:test";
import { estimateBetween } from "../../src/Revenue/estimate.js";
import { accessOf, activePlanOf, planLabelOf } from "../../src/Revenue/plans.js";
import { entitlementOf, receiptAfter } from "../../src/Revenue/receipts.js";
import { DAY_MS } from "../support/clock.js";

const BOUGHT = Date.parse("2026-01-10T12:00Z");

const between = (leastCents, mostCents = leastCents) => ({ leastCents, mostCents });

const labelAfter = (days, receipt) =>
    planLabelOf(
        entitlementOf(
            { planId: "launch", purchasedAt: BOUGHT, ...receipt },
            BOUGHT + days * DAY_MS,
        ),
    );

test("a plan shows figures below its limit and not at it", () => {
    for (const [plan, limit] of Object.entries({
        free: 15_000,
        launch: 100_000,
        growth: 500_000,
    })) {
        assert.equal(accessOf(plan, between(limit - 1)), "open");
        assert.equal(accessOf(plan, between(limit)), "overLimit");
    }
    for (const plan of ["indie", "lifetime"]) {
        assert.equal(accessOf(plan, between(1e12, Infinity)), "open");
    }
});

test("a limited plan shows nothing while the last 30 days could turn out either way", () => {
    assert.equal(accessOf("free", between(100, Infinity)), "unknown");
    assert.equal(accessOf("free", between(15_000, Infinity)), "overLimit");
});

test("an estimate decides the limit only when it leaves no doubt", () => {
    const [from, noon, to] = ["2026-01-01T00:00Z", "2026-01-01T12:00Z", "2026-01-02T00:00Z"];
    const accessWith = (totalCents, start) =>
        accessOf("free", estimateBetween([{ from, to, totalCents, count: 1 }], start, null));
    assert.equal(accessWith(10_000, from), "open");
    assert.equal(accessWith(14_500, from), "unknown");
    assert.equal(accessWith(15_500, from), "unknown");
    assert.equal(accessWith(20_000, from), "overLimit");
    // All of that day's sales may have been made before the period began.
    assert.equal(accessWith(90_000, noon), "unknown");
});

test("a trial turns active after three days and then renews", () => {
    assert.equal(labelAfter(2.99), "Launch (trial)");
    assert.equal(labelAfter(3), "Launch");
    assert.equal(labelAfter(400), "Launch");
});

test("a cancelled trial lapses to Free when it ends", () => {
    const cancelled = { cancelledAt: BOUGHT + DAY_MS };
    assert.equal(labelAfter(2, cancelled), "Launch (trial)");
    assert.equal(labelAfter(3, cancelled), "Free");
});

test("a cancelled subscription lasts to the end of its month", () => {
    const cancelled = { cancelledAt: BOUGHT + 10 * DAY_MS };
    assert.equal(labelAfter(33, cancelled), "Launch");
    assert.equal(labelAfter(34, cancelled), "Free");
});

test("only the first purchase has a trial", () => {
    const first = receiptAfter(null, "launch", BOUGHT);
    const switched = receiptAfter(first, "growth", BOUGHT + 2 * DAY_MS);
    assert.deepEqual(
        [2.5, 3].map(days => labelAfter(days, switched)),
        ["Growth (trial)", "Growth"],
    );
    const afterALapse = receiptAfter(
        { ...first, cancelledAt: BOUGHT },
        "launch",
        BOUGHT + 9 * DAY_MS,
    );
    assert.equal(labelAfter(9, afterALapse), "Launch");
});

test("buying again, or buying a smaller plan, keeps the time that was paid for", () => {
    const now = BOUGHT + 10 * DAY_MS;
    const cancelled = { ...receiptAfter(null, "growth", BOUGHT), cancelledAt: now };
    assert.deepEqual(entitlementOf(receiptAfter(cancelled, "growth", now), now), {
        ...entitlementOf(cancelled, now),
        willRenew: true,
    });
    const smaller = receiptAfter(cancelled, "launch", now);
    assert.deepEqual(
        [33, 34].map(days => labelAfter(days, smaller)),
        ["Growth", "Launch"],
    );
});

test("Lifetime never expires, and no receipt is Free", () => {
    assert.equal(labelAfter(36_500, { planId: "lifetime" }), "Lifetime");
    assert.equal(activePlanOf(entitlementOf(null, BOUGHT)), "free");
});
