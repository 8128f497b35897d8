import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { Budget } from "../../server/gumroad/budget.js";
import { KeptWaiting } from "../../server/gumroad/errors.js";

/** A budget on a clock that the test moves, with the order in which requests were let through. */
const budgetOf = (t, perMinute) => {
    let now = 0;
    t.mock.method(performance, "now", () => now);
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const budget = new Budget(perMinute, 1000);
    const sent = [];
    const ask = (owner, count, isBulk) => {
        for (let asked = 0; asked < count; asked++) {
            budget
                .take({ owner, isBulk, signal: new AbortController().signal })
                .then(() => sent.push(owner));
        }
        return settle();
    };
    const wait = seconds => {
        now += seconds * 1000;
        t.mock.timers.tick(seconds * 1000);
        return settle();
    };
    return { budget, sent, ask, wait };
};

test("an import bursts to 90% of the minute, and live reads get the rest", async t => {
    const { sent, ask, wait } = budgetOf(t, 100);
    await ask("importer", 150, true);
    assert.equal(sent.length, 90);
    await wait(30);
    await ask("watcher", 15, false);
    assert.equal(sent.length, 100);

    await wait(30);
    assert.equal(sent.length, 100);
    await wait(1);
    assert.deepEqual(sent.slice(100, 106), [...Array(5).fill("watcher"), "importer"]);
    assert.equal(sent.length, 165);
});

test("sellers take turns", async t => {
    const { sent, ask, wait } = budgetOf(t, 10);
    await ask("a", 30, true);
    await ask("b", 3, true);
    await wait(61);
    assert.equal(sent.slice(9).join(""), "abababaaa");
});

test("a 429 holds everyone back, for longer each time or as long as Gumroad says", async t => {
    const { budget, sent, ask, wait } = budgetOf(t, 100);
    for (const [seconds, retryAfter] of [[1], [2], [30, 30]]) {
        const before = sent.length;
        budget.throttle(retryAfter);
        await ask("a", 1, false);
        await wait(seconds - 0.5);
        assert.equal(sent.length, before);
        await wait(0.5);
        assert.equal(sent.length, before + 1);
    }
});

test("a request that gives up waiting spends nothing", async t => {
    const { budget, sent, ask, wait } = budgetOf(t, 10);
    await ask("a", 10, false);
    const impatient = new AbortController();
    const waiting = budget.take({ owner: "b", signal: impatient.signal });
    impatient.abort();
    await assert.rejects(waiting, KeptWaiting);
    await wait(61);
    await ask("a", 10, false);
    assert.equal(sent.length, 20);
});
