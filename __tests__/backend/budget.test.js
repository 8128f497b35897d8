import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { Budget } from "../../server/gumroad/budget.js";
import { KeptWaiting } from "../../server/gumroad/errors.js";
import { Priority } from "../../server/gumroad/share.js";
import { OpenApps } from "../../server/sync/openApps.js";

const { WATCHED, BACKGROUND, SPARE } = Priority;

/** A budget on a clock that the test moves, with the order in which requests were let through. */
const budgetOf = (t, perMinute) => {
    let now = 0;
    t.mock.method(performance, "now", () => now);
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const budget = new Budget(perMinute, 1000);
    const sent = [];
    const refused = [];
    const ask = (owner, count, priority) => {
        for (let asked = 0; asked < count; asked++) {
            budget.take({ owner, priority, signal: new AbortController().signal }).then(
                () => sent.push(owner),
                error => refused.push(error.kind),
            );
        }
        return settle();
    };
    const countOf = owner => sent.filter(other => other === owner).length;
    const wait = seconds => {
        now += seconds * 1000;
        t.mock.timers.tick(seconds * 1000);
        return settle();
    };
    return { budget, sent, refused, countOf, ask, wait };
};

test("a seller alone bursts to 90% of the minute, and watched reads get the rest", async t => {
    const { sent, ask, wait } = budgetOf(t, 100);
    await ask("importer", 150, BACKGROUND);
    assert.equal(sent.length, 90);
    await wait(30);
    await ask("watcher", 15, WATCHED);
    assert.equal(sent.length, 100);
    await wait(30);
    assert.equal(sent.length, 100);
});

test("an import that began with watched reads leaves room for its own seller's sales, and a sign-in", async t => {
    const { countOf, ask } = budgetOf(t, 300);
    await ask("importer", 40, WATCHED);
    await ask("importer", 900, BACKGROUND);
    assert.equal(countOf("importer"), 270);
    await ask("importer", 100, WATCHED);
    await ask("sign-ins", 2, WATCHED);
    assert.deepEqual(["importer", "sign-ins"].map(countOf), [285, 2]);
});

test("an import leaves room for each active seller's refresh and sales", async t => {
    const { countOf, ask, wait } = budgetOf(t, 300);
    const others = [..."abcdefghij"];
    for (const owner of others) await ask(owner, 1, WATCHED);
    await wait(120);
    await ask("importer", 900, BACKGROUND);
    for (const owner of others) await ask(owner, 10, WATCHED);
    await ask("sign-ins", 2, WATCHED);
    assert.deepEqual([...others, "sign-ins", "importer"].map(countOf), [
        ...Array(10).fill(11),
        2,
        150,
    ]);
});

for (const [doing, priority] of Object.entries(Priority)) {
    test(`a seller with endless ${doing} work takes no more than an equal share`, async t => {
        const { countOf, ask, wait } = budgetOf(t, 300);
        await ask("hog", 5000, priority);
        await ask("importer", 5000, BACKGROUND);
        await wait(61);
        const before = countOf("importer");
        await wait(61);
        assert.equal(countOf("importer") - before, 135);
    });
}

test("within a share, what is watched goes first, and spare work leaves room for it", async t => {
    const { budget, sent, ask } = budgetOf(t, 300);
    await ask("seller", 1000, SPARE);
    assert.equal(sent.length, 162);
    await ask("seller", 100, WATCHED);
    assert.equal(sent.length, 262);
    assert.ok(budget.isHoldingUp("seller"));
});

test("a 429 holds everyone back, for longer each time, and a long pause is told as a failure", async t => {
    const { budget, sent, refused, ask, wait } = budgetOf(t, 100);
    for (const seconds of [1, 2]) {
        const before = sent.length;
        budget.throttle();
        await ask("a", 1, WATCHED);
        await wait(seconds - 0.5);
        assert.equal(sent.length, before);
        await wait(0.5);
        assert.equal(sent.length, before + 1);
    }
    budget.throttle(30);
    await ask("b", 1, WATCHED);
    await wait(28);
    await ask("b", 1, WATCHED);
    assert.deepEqual([sent.length, refused], [2, ["throttled"]]);
    await wait(2);
    assert.equal(sent.length, 3);
});

test("a request that gives up waiting spends nothing", async t => {
    const { budget, sent, ask, wait } = budgetOf(t, 10);
    await ask("a", 9, BACKGROUND);
    const impatient = new AbortController();
    const waiting = budget.take({ owner: "b", priority: BACKGROUND, signal: impatient.signal });
    impatient.abort();
    await assert.rejects(waiting, KeptWaiting);
    await wait(61);
    await ask("a", 9, BACKGROUND);
    assert.equal(sent.length, 18);
});

test("polls slow down once open apps would take more than their part of the budget", () => {
    const openApps = new OpenApps(300);
    const slowdowns = Array.from({ length: 120 }, (_, sellerId) => openApps.slowdownWith(sellerId));
    assert.deepEqual([slowdowns[0], slowdowns[29], slowdowns[119]], [1, 1, 4]);
});
