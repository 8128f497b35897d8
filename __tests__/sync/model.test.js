import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateShop } from "../../sandbox/generatedShop.js";
import { ago, DAY_MS, HOUR_MS, MINUTE_MS, passTime, restoreClock } from "../support/clock.js";
import { Device } from "../support/device.js";
import { Stack } from "../support/stack.js";
import { listedSales } from "../support/truth.js";

const HISTORIES = Number(process.env.HISTORIES ?? 30);
const SEED = Number(process.env.SEED ?? 20_270_106);
const FAULTS = ["429", "500", "502", "HTML 200", "dropped connection", "query timeout"];
const TIME_ZONES = ["America/Los_Angeles", "Asia/Kolkata", "Pacific/Kiritimati", "Etc/GMT+12"];

const pick = (choices, number) => choices[number % choices.length];
const oneOffs = ({ shop }) => shop.products.filter(product => !product.tiers);
const club = ({ shop }) => shop.products.find(product => product.tiers);
const charged = ({ shop }) =>
    listedSales(shop).filter(sale => sale.type !== "trial" && sale.price > 0);
const members = ({ shop }) => [...shop.subscriptionsById.values()];
const withOne = (choices, number, act) => choices.length > 0 && act(pick(choices, number));

// A sync may fail here, as it may on a phone. What counts is that the next one puts all right.
const trySync = (world, number) =>
    pick(world.devices, number)
        .refresh()
        .catch(() => {});

const EVENTS = {
    sell: (world, number) => world.shop.sell(pick(oneOffs(world), number)),
    sellMany: (world, number) => {
        for (let sold = 0; sold < 5 + (number % 30); sold++) EVENTS.sell(world, number + sold);
    },
    sellOddly: (world, number) => {
        const { shop } = world;
        const [first, second] = oneOffs(world);
        pick(
            [
                () => shop.sellBundle(first, [first, second]),
                () => shop.sellGift(second),
                () => shop.sell(first, { type: "test" }),
                // Odd prices: a difference that exactly cancels a missed change hides it (docs/sync.md).
                () => shop.sell(first, { type: "preorder", price: 1013 }),
                () => shop.sell(first, { type: "commissionCompletion", price: 1237 }),
            ],
            number,
        )();
    },
    listLate: (world, number) =>
        world.shop.sell(pick(oneOffs(world), number), ago((number % 200) * HOUR_MS)),
    listTrialLate: (world, number) =>
        world.shop.subscribe(club(world), { type: "trial", ...ago((number % 70) * HOUR_MS) }),
    refund: (world, number) => withOne(charged(world), number, sale => world.shop.refund(sale)),
    refundPart: (world, number) =>
        withOne(charged(world), number, sale => world.shop.refund(sale, 100)),
    dispute: (world, number) => withOne(charged(world), number, sale => world.shop.dispute(sale)),
    winDispute: (world, number) =>
        withOne(
            charged(world).filter(sale => sale.isDisputed),
            number,
            sale => world.shop.dispute(sale, { isWon: true }),
        ),
    subscribe: (world, number) =>
        world.shop.subscribe(club(world), {
            recurrence: pick(["monthly", "quarterly", "yearly"], number),
        }),
    changeMember: (world, number) =>
        withOne(members(world), number, member => {
            passTime(1000);
            pick(
                [
                    () => world.shop.charge(member),
                    () => {
                        // Only a period that is paid for can be prorated.
                        world.shop.charge(member);
                        passTime(1000);
                        world.shop.changeTier(member, "Pro", { price: 333, isProrated: true });
                    },
                    ...["cancelled", "pending_failure", "alive"].map(
                        status => () => world.shop.setStatus(member, status),
                    ),
                ],
                Math.floor(number / 7),
            )();
        }),
    setWebhooks: ({ stack }, number) =>
        (stack.behaviour.webhookCopies = pick([0, 0, 1, 2], number)),
    setSummary: ({ stack, shop }, number) => {
        stack.behaviour.hasSummary = number % 3 > 0;
        shop.search.lagMs = pick([0, 3 * MINUTE_MS], number);
    },
    injectFaults: ({ stack }, number) => {
        let countdown = number % 9;
        let left = 1 + (number % 7);
        stack.behaviour.fault = () => countdown-- <= 0 && left-- > 0 && pick(FAULTS, number);
    },
    wait: (world, number) => passTime(pick([1000, 6 * MINUTE_MS, 5 * HOUR_MS], number)),
    letADayPass: async ({ stack }) => {
        passTime(DAY_MS);
        await stack.keepUp();
    },
    settle: ({ stack }) => stack.settled(),
    restartBackend: ({ stack }) => stack.restartBackend(),
    refresh: trySync,
    listen: (world, number) =>
        pick(world.devices, number)
            .sync.listenOnce({ wait: false })
            .catch(() => {}),
    refreshInBackground: (world, number) => {
        world.running.push(trySync(world, number));
    },
    killAppMidSync: async (world, number) => {
        await Promise.all(world.running);
        const device = pick(world.devices, number);
        device.requestsBeforeKill = Math.floor(number / 2) % 8;
        await trySync(world, number);
        device.requestsBeforeKill = Infinity;
        device.relaunch();
    },
    failAWrite: (world, number) =>
        (pick(world.devices, number).storage.writesBeforeFailure = number % 5),
};

const COMMON = ["sell", "refund", "listLate", "dispute", "refresh", "refresh", "setWebhooks"];

const histories = fc.record({
    seed: fc.nat(999),
    sales: fc.nat(150),
    days: fc.constantFrom(35, 500),
    startsSynced: fc.boolean(),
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
        timeZone: TIME_ZONES[0],
        startsSynced: true,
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
    for (const { id, type, refundedCents } of listedSales(shop)) {
        if (type !== "trial" && type !== "commissionCompletion") {
            assert.equal(held.get(id), refundedCents);
        }
    }
};

const playOut = async ({ events, startsSynced, webhookCopies, ...details }) => {
    const shop = generateShop({
        ...details,
        products: 4,
        subscribers: Math.floor(details.sales / 20),
    });
    const stack = await Stack.start([shop]);
    try {
        const devices = [await Device.signedIn(stack, shop), await Device.signedIn(stack, shop)];
        const world = { shop, stack, devices, running: [] };
        stack.behaviour.webhookCopies = webhookCopies;
        if (startsSynced) await Promise.all(devices.map(device => device.refresh()));
        for (const [name, number] of events) await EVENTS[name](world, number);
        await Promise.all(world.running);

        stack.behaviour.fault = "";
        for (const device of devices) device.storage.writesBeforeFailure = Infinity;
        passTime(6 * MINUTE_MS);
        await stack.settled();
        await devices[0].refresh();
        if (stack.behaviour.hasSummary) await assertHoldsWhatTheSummaryShows(devices[0], shop);
        await stack.settled();
        await EVENTS.letADayPass(world);

        for (const device of devices) {
            await device.refresh();
            await device.assertEquals(shop);
        }
    } finally {
        await stack.close();
        restoreClock();
    }
};

test("after any history, one refresh puts right what the summary shows, and a daily pass the rest", () =>
    fc.assert(fc.asyncProperty(histories, playOut), {
        numRuns: HISTORIES,
        seed: SEED,
        examples: EXAMPLES,
        includeErrorInReport: true,
    }));
