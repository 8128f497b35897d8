import assert from "node:assert/strict";
import { test } from "node:test";
import { isReceipt } from "../../common/receipt.js";
import { formatDate } from "../../src/Config/dates.js";
import { STORE_PRODUCTS } from "../../src/Config/storePrices.js";
import { estimateBetween } from "../../src/Revenue/estimate.js";
import { accessOf, activePlanOf, planLabelOf } from "../../src/Revenue/plans.js";
import {
    betterReceiptOf,
    entitlementOf,
    receiptAfter,
    receiptCancelled,
} from "../../src/Revenue/receipts.js";
import { describePurchase } from "../../src/Screens/plans/wording.js";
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
        accessOf("free", estimateBetween([{ from, to, totalCents, count: 1 }], start, to));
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

test("of two receipts the larger plan is better, and of two copies of one the later", () => {
    const now = BOUGHT + 10 * DAY_MS;
    const lifetime = receiptAfter(null, "lifetime", BOUGHT - DAY_MS);
    const growth = receiptAfter(null, "growth", BOUGHT);
    const launch = receiptAfter(null, "launch", BOUGHT + 1);
    const cancelled = receiptCancelled(growth, now);
    const pairs = [
        [lifetime, receiptAfter(null, "indie", BOUGHT)],
        [growth, launch],
        [launch, receiptCancelled(growth, BOUGHT + DAY_MS)],
        [cancelled, growth],
        [receiptAfter(growth, "launch", BOUGHT + DAY_MS), growth],
        // Bought again on a device whose clock is behind.
        [receiptAfter(cancelled, "growth", now - DAY_MS), cancelled],
        [growth, null],
    ];
    for (const [better, worse] of pairs) {
        assert.equal(betterReceiptOf(better, worse, now), better);
        assert.equal(betterReceiptOf(worse, better, now), better);
    }
});

test("whatever the store sells gives a receipt that can be read back", () => {
    const indie = receiptAfter(null, "indie", BOUGHT);
    for (const { planId } of STORE_PRODUCTS) {
        assert.ok(isReceipt(receiptAfter(indie, planId, BOUGHT + 10 * DAY_MS)), planId);
    }
});

test("a purchase says what will happen, and when", () => {
    const growth = receiptAfter(null, "growth", BOUGHT);
    const [trialEnd, monthEnd] = [3, 34].map(days => formatDate(BOUGHT + days * DAY_MS));
    const cancelledOn = day => receiptCancelled(growth, BOUGHT + day * DAY_MS);
    const cases = [
        [null, "launch", 0, `Free for 3 days, then $2.99 a month from ${trialEnd}.`],
        [growth, "launch", 1, `Your trial goes on as Launch until ${trialEnd}, then costs $2.99`],
        [growth, "launch", 9, `You keep Growth until ${monthEnd}. Launch starts then, at $2.99`],
        [growth, "indie", 9, `Indie starts now, and renews on ${monthEnd} at $9.99 a month.`],
        [growth, "lifetime", 1, "Lifetime starts now, for $149.00 once. Your Growth trial ends"],
        [growth, "lifetime", 9, "Your Growth subscription ends now, and will not renew."],
        [cancelledOn(8), "growth", 9, `Growth goes on, and renews on ${monthEnd} at $5.99`],
        [cancelledOn(1), "growth", 9, "Growth starts now, at $5.99 a month. There is no second"],
    ];
    for (const [held, planId, day, expected] of cases) {
        const now = BOUGHT + day * DAY_MS;
        const text = describePurchase({
            product: { ...STORE_PRODUCTS.find(one => one.planId === planId), hasTrial: !held },
            before: entitlementOf(held, now),
            after: entitlementOf(receiptAfter(held, planId, now), now),
        });
        assert.ok(text.includes(expected), text);
    }
});
