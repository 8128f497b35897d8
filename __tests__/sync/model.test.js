import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateShop } from "../../sandbox/generatedShop.js";
import { MINUTE_MS, restoreClock } from "../support/clock.js";
import { EVENTS, letTimePass, signInDevice, TIME_ZONES } from "../support/histories.js";
import { eventually, Stack } from "../support/stack.js";
import {
    comparable,
    countedSalesOf,
    listedSales,
    revenueCentsOf,
    truthOf,
} from "../support/truth.js";

const HISTORIES = Number(process.env.HISTORIES ?? 30);
const SEED = Number(process.env.SEED ?? 20_270_106);

const COMMON = ["sell", "refund", "listLate", "dispute", "refresh", "open", "setWebhooks"];

const histories = fc.record({
    seed: fc.nat(999),
    sales: fc.nat(150),
    days: fc.constantFrom(35, 500),
    pageSize: fc.constantFrom(3, 10, 100),
    startsSynced: fc.boolean(),
    isNeverQuiet: fc.boolean(),
    webhookCopies: fc.constantFrom(0, 0, 1),
    timeZone: fc.constantFrom(...TIME_ZONES),
    events: fc.array(fc.tuple(fc.constantFrom(...Object.keys(EVENTS), ...COMMON), fc.nat(9999)), {
        maxLength: 30,
        size: "max",
    }),
});

// Played before the drawn histories, as a short run can miss the rarer repairs.
const EXAMPLES = [0, 1].map(webhookCopies => [
    {
        seed: 1,
        sales: 120,
        days: 500,
        pageSize: 10,
        timeZone: TIME_ZONES[0],
        startsSynced: true,
        isNeverQuiet: true,
        webhookCopies,
        events: [
            ["sellMany", 20],
            ["refresh", 0],
            ["dispute", 3],
            ["refund", 5],
            ["listLate", 199],
            ["listTrialLate", 69],
            ["settle", 0],
        ],
    },
]);

const assertHoldsWhatTheSummaryShows = async (device, shop) => {
    const held = new Map((await device.rows("sales")).map(sale => [sale.id, sale.refundedCents]));
    const sales = listedSales(shop).filter(({ type }) => type !== "trial");
    // The summary leaves out a commission's second payment, and lacks the newest sales while it lags.
    // Either cancels out a late sale of the same day and price.
    const unsummed = sales.filter(({ indexed }) => !indexed);
    const isCancelledOut = ({ indexed, day, price }) =>
        indexed && unsummed.some(other => other.day === day && other.price === price);
    for (const sale of sales.filter(({ type }) => type !== "commissionCompletion")) {
        if (held.has(sale.id) || !isCancelledOut(sale)) {
            assert.equal(held.get(sale.id), sale.refundedCents);
        }
    }
};

/** A member whose price the charges cannot settle makes MRR an estimate, which is no fault. */
const assertIsRight = async (device, shop) => {
    const figures = await device.figures();
    const isEstimated = figures.mrr.doubt === "estimatedMembers";
    const truth = truthOf(shop);
    // Gumroad's least charge hides under a dollar of each such member's price.
    const mostErrorCents = 100 * (figures.mrr.asides.estimated?.count ?? 0);
    assert.ok(Math.abs(figures.mrr.totalCents - truth.mrrCents) <= mostErrorCents);
    assert.deepEqual(comparable(figures), { ...truth, mrrCents: figures.mrr.totalCents });
    const certainties = ["exact", "exact", "exact", isEstimated ? "estimate" : "exact"];
    assert.deepEqual(await device.certainties(), certainties);
    await device.assertHoldsEachSaleOnce(shop);
};

const assertProductsAreCurrent = async (device, shop) => {
    const lines = (products, totalsOf) =>
        products
            .filter(({ isDeleted }) => !isDeleted)
            .map(one => [one.id, one.name, totalsOf(one)].join())
            .sort();
    assert.deepEqual(
        lines(await device.rows("products"), row => [row.countedSales, row.revenueCents]),
        lines(shop.products, product => [
            countedSalesOf(shop, product),
            revenueCentsOf(shop, product),
        ]),
    );
};

const refreshWithSuccess = device =>
    eventually(async () => assert.equal(await device.refresh(), null));

const playOut = async ({
    events,
    startsSynced,
    isNeverQuiet,
    webhookCopies,
    pageSize,
    ...details
}) => {
    const shop = generateShop({
        ...details,
        products: 5,
        subscribers: Math.floor(details.sales / 20),
    });
    const behaviour = { webhookCopies, pageSize, queryTimeoutMs: 20, retryAfterSeconds: 0.02 };
    const stack = await Stack.start([shop], { behaviour });
    try {
        const world = { shop, stack, isNeverQuiet };
        // Unless it starts synced, the history happens while the backend imports with no app open.
        world.devices = [await signInDevice(world), await signInDevice(world)];
        const { devices } = world;
        if (startsSynced) {
            await stack.settled();
            await Promise.all(devices.map(device => device.refresh()));
        }
        for (const [name, number] of events) await EVENTS[name](world, number);

        stack.behaviour.fault = "";
        for (const device of devices) device.storage.writesBeforeFailure = Infinity;
        letTimePass(world, 6 * MINUTE_MS);
        await eventually(async () => {
            await stack.settled();
            const { json } = await stack.call("/sales/changes", devices[0]);
            assert.deepEqual([json.problem, json.progress], [null, null], stack.logged.join("\n"));
        });
        await refreshWithSuccess(devices[0]);
        if (stack.behaviour.hasSummary) await assertHoldsWhatTheSummaryShows(devices[0], shop);
        await stack.settled();
        await EVENTS.letADayPass(world);

        for (const device of devices) {
            await refreshWithSuccess(device);
            await eventually(() => assertIsRight(device.open(), shop), 2000);
            await eventually(() => assertProductsAreCurrent(device, shop), 2000);
            await eventually(() => device.assertHasBuyers(shop));
        }
    } finally {
        await stack.close();
        restoreClock();
    }
};

test("after any history, one refresh puts right what the summary shows, and one daily pass the rest", () =>
    fc.assert(fc.asyncProperty(histories, playOut), {
        numRuns: HISTORIES,
        seed: SEED,
        examples: EXAMPLES,
        includeErrorInReport: true,
        // Real timing makes a history differ from run to run, which misleads shrinking.
        endOnFailure: true,
    }));
