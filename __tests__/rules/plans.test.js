import assert from "node:assert/strict";
import { test } from "node:test";
import { accessOf, activePlanOf, planLabelOf } from "../../src/Revenue/plans.js";
import { entitlementOf } from "../../src/Revenue/receipts.js";
import { DAY_MS } from "../support/clock.js";

const BOUGHT = Date.parse("2026-01-10T12:00Z");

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
        assert.equal(accessOf(plan, { totalCents: limit - 1, isRead: true }), "open");
        assert.equal(accessOf(plan, { totalCents: limit, isRead: true }), "overLimit");
    }
    for (const plan of ["indie", "lifetime"]) {
        assert.equal(accessOf(plan, { totalCents: 1e12, isRead: false }), "open");
    }
});

test("a limited plan shows nothing until the last 30 days are read", () => {
    assert.equal(accessOf("free", { totalCents: 100, isRead: false }), "unknown");
    assert.equal(accessOf("free", { totalCents: 15_000, isRead: false }), "overLimit");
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

test("Lifetime never expires, and no receipt is Free", () => {
    assert.equal(labelAfter(36_500, { planId: "lifetime" }), "Lifetime");
    assert.equal(activePlanOf(entitlementOf(null, BOUGHT)), "free");
});
