import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { RequestCancelled } from "../../server/gumroad/errors.js";
import { Priority, RateLimiter } from "../../server/gumroad/rateLimiter.js";

const { SIGN_IN, INTERACTIVE, POLL, BULK, UPKEEP } = Priority;

/** A limiter with the default rate, on a clock that the test moves, and the requests that it let through. */
const limiterFor = t => {
    let now = 0;
    t.mock.method(performance, "now", () => now);
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const limiter = new RateLimiter(2280, 1000);
    const sent = [];
    const refused = [];
    const ask = (owner, count, priority) => {
        for (let asked = 0; asked < count; asked++) {
            limiter.acquire({ owner, priority, signal: new AbortController().signal }).then(
                () => sent.push({ owner, at: now }),
                error => refused.push([owner, error.kind]),
            );
        }
        return settle();
    };
    const countOf = owner => sent.filter(request => request.owner === owner).length;
    const wait = async seconds => {
        for (let waited = 0; waited < seconds; waited++) {
            now += 1000;
            t.mock.timers.tick(1000);
            await settle();
        }
    };
    return { limiter, sent, refused, countOf, ask, wait };
};

test("background work leaves a fifth of each ten seconds to those who are waiting", async t => {
    const { countOf, ask, wait } = limiterFor(t);
    await ask("importer", 1000, BULK);
    await ask("open app", 1, POLL);
    await wait(9);
    await ask("refresher", 100, INTERACTIVE);
    assert.deepEqual(["importer", "open app", "refresher"].map(countOf), [304, 0, 76]);
});

test("the most urgent request goes first, and a sign-in before all", async t => {
    const { sent, ask, wait } = limiterFor(t);
    await ask("earlier", 380, INTERACTIVE);
    for (const priority of [UPKEEP, BULK, POLL, INTERACTIVE, SIGN_IN]) {
        await ask(priority, 1, priority);
    }
    await wait(10);
    assert.deepEqual(
        sent.slice(380).map(({ owner }) => owner),
        [SIGN_IN, INTERACTIVE, POLL, BULK, UPKEEP],
    );
});

test("daily passes take a quarter of the rate, evenly, and so keep no import waiting", async t => {
    const { countOf, ask, wait } = limiterFor(t);
    await ask("passes", 1000, UPKEEP);
    await wait(19);
    await ask("importer", 200, BULK);
    assert.deepEqual(["passes", "importer"].map(countOf), [180, 200]);
});

test("sellers take turns, however much one of them asks for", async t => {
    const { countOf, ask, wait } = limiterFor(t);
    await ask("large", 2000, BULK);
    await ask("small", 200, BULK);
    await wait(10);
    assert.deepEqual(["large", "small"].map(countOf), [304 + 152, 152]);
});

test("one seller's import stops at 1,300 a minute, and all of their requests at 1,450", async t => {
    const { countOf, ask, wait } = limiterFor(t);
    await ask("seller", 2000, BULK);
    await wait(50);
    assert.equal(countOf("seller"), 1300);
    await ask("seller", 200, INTERACTIVE);
    await ask("other", 1, BULK);
    await wait(9);
    assert.deepEqual(["seller", "other"].map(countOf), [1450, 1]);
});

test("an import stops at 5,000 an hour, and the seller's polls go on", async t => {
    const { limiter, countOf, ask, wait } = limiterFor(t);
    await ask("seller", 5100, BULK);
    await wait(600);
    assert.equal(countOf("seller"), 5000);
    assert.equal(limiter.delayMsFor("seller", BULK), 3000_000);
    await ask("seller", 1, POLL);
    assert.equal(countOf("seller"), 5001);
    await wait(3000);
    assert.equal(countOf("seller"), 5101);
});

test("a pause holds only its seller, and a long one is told to them as a failure", async t => {
    const { limiter, refused, countOf, ask, wait } = limiterFor(t);
    limiter.pause("limited", 30);
    await ask("limited", 1, INTERACTIVE);
    await ask("other", 1, BULK);
    await wait(28);
    await ask("limited", 1, INTERACTIVE);
    await wait(1);
    assert.deepEqual(["limited", "other"].map(countOf), [0, 1]);
    await wait(1);
    assert.deepEqual([countOf("limited"), refused], [1, [["limited", "throttled"]]]);
});

test("a request that gives up waiting spends nothing", async t => {
    const { limiter, sent, ask, wait } = limiterFor(t);
    await ask("a", 304, BULK);
    const impatient = new AbortController();
    const waiting = limiter.acquire({ owner: "b", priority: BULK, signal: impatient.signal });
    impatient.abort();
    await assert.rejects(waiting, RequestCancelled);
    await wait(10);
    await ask("a", 304, BULK);
    assert.equal(sent.length, 608);
});
