import { ago, DAY_MS, HOUR_MS, MINUTE_MS, passTime } from "./clock.js";
import { Device } from "./device.js";
import { listedSales } from "./truth.js";

// All that can happen in the model-based test. Each event takes the `world` and a number to choose by.

const FAULTS = ["429", "HTML 429", "500", "502", "HTML 200", "dropped connection", "query timeout"];

export const TIME_ZONES = [
    "America/Los_Angeles",
    "Asia/Kolkata",
    "Pacific/Kiritimati",
    "Etc/GMT+12",
];

const pick = (choices, number) => choices[number % choices.length];
const withOne = (choices, number, act) => choices.length > 0 && act(pick(choices, number));
const oneOffs = ({ shop }) => shop.products.filter(product => !product.tiers && !product.isDeleted);
const club = ({ shop }) => shop.products.find(product => product.tiers);
const charged = ({ shop }) =>
    listedSales(shop).filter(sale => sale.type !== "trial" && sale.price > 0);

/** Members renew as time passes, and a shop that is never quiet sells too. */
export const letTimePass = (world, ms) => {
    passTime(ms);
    world.shop.renewDue();
    if (world.isNeverQuiet) SALES.sell(world, 0);
};

const SALES = {
    sell: (world, number) => world.shop.sell(pick(oneOffs(world), number)),
    sellMany: (world, number) => {
        for (let sold = 0; sold < 5 + (number % 30); sold++) SALES.sell(world, number + sold);
    },
    sellOddly: (world, number) => {
        const { shop } = world;
        const [first, second] = oneOffs(world);
        pick(
            [
                () => shop.sellBundle(first, [first, second]),
                () => shop.sellGift(second),
                () => shop.sell(first, { type: "test" }),
                () => shop.sell(first, { type: "preorder" }),
                () => shop.sell(first, { type: "commissionCompletion" }),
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
};

const CATALOG = {
    subscribe: (world, number) =>
        world.shop.subscribe(club(world), {
            recurrence: pick(["monthly", "quarterly", "yearly"], number),
        }),
    changeMember: (world, number) =>
        withOne([...world.shop.subscriptionsById.values()], number, member => {
            letTimePass(world, 1000);
            pick(
                [
                    () => member.changePlan({ tier: "Pro" }),
                    () => member.changePlan({ tier: "Basic" }),
                    () => member.setStatus("cancelled"),
                    () => member.failPayment(),
                    () => member.restart(),
                ],
                Math.floor(number / 7),
            )();
        }),
    upgradeOnRenewalDay: (world, number) => {
        const member = world.shop.subscribe(club(world), ago(27 * DAY_MS));
        letTimePass(world, member.dueAt * 1000 - Date.now() + pick([-HOUR_MS, HOUR_MS], number));
        letTimePass(world, 1000);
        member.changePlan({ tier: "Pro" });
    },
    rename: (world, number) => (pick(world.shop.products, number).name = `Renamed ${number}`),
    deleteProduct: (world, number) => {
        if (oneOffs(world).length > 2) pick(oneOffs(world), number).isDeleted = true;
    },
};

const GUMROAD = {
    setWebhooks: ({ stack }, number) =>
        (stack.behaviour.webhookCopies = pick([0, 0, 1, 2], number)),
    setTimeZone: ({ shop }, number) => shop.setTimeZone(pick(TIME_ZONES, number)),
    setSummary: ({ stack, shop }, number) => {
        stack.behaviour.hasSummary = number % 3 > 0;
        shop.search.lagMs = pick([0, 3 * MINUTE_MS], number);
    },
    injectFaults: ({ stack }, number) => {
        let countdown = number % 9;
        let left = 1 + (number % 7);
        stack.behaviour.fault = () => countdown-- <= 0 && left-- > 0 && pick(FAULTS, number);
    },
};

const BACKEND = {
    wait: (world, number) => letTimePass(world, pick([1000, 6 * MINUTE_MS, 5 * HOUR_MS], number)),
    letADayPass: async world => {
        letTimePass(world, DAY_MS);
        await world.stack.keepUp();
    },
    settle: ({ stack }) => stack.settled(),
    restartBackend: ({ stack }) => stack.restartBackend(),
};

/** A sign-in can fail while Gumroad does, and the seller then tries again. */
export const signInDevice = async ({ stack, shop }) => {
    for (;;) {
        const token = await stack.signIn(shop);
        if (token) return new Device(stack, token);
    }
};

const signOut = async (world, places) => {
    for (const place of places) {
        const device = world.devices[place];
        await device.close();
        await world.stack.call("/auth/session", { method: "DELETE", token: device.token });
    }
    for (const place of places) world.devices[place] = await signInDevice(world);
};

// An app that is open runs its real loops, with their retries, while the other events happen.
const APPS = {
    refresh: (world, number) => pick(world.devices, number).refresh(),
    open: (world, number) => void pick(world.devices, number).open(),
    close: (world, number) => pick(world.devices, number).close(),
    killMidSync: async (world, number) => {
        const device = pick(world.devices, number);
        device.requestsBeforeKill = Math.floor(number / 2) % 8;
        await device.refresh();
        device.requestsBeforeKill = Infinity;
        await device.close();
    },
    loseConnection: async (world, number) => {
        const device = pick(world.devices, number);
        device.isOffline = true;
        await device.open().refresh();
        device.isOffline = false;
    },
    failAWrite: (world, number) =>
        (pick(world.devices, number).storage.writesBeforeFailure = number % 5),
    signOutOne: (world, number) => signOut(world, [number % 2]),
    signOutAll: world => signOut(world, [0, 1]),
};

export const EVENTS = { ...SALES, ...CATALOG, ...GUMROAD, ...BACKEND, ...APPS };
