import { createHash } from "node:crypto";
import { DAY_SECONDS as DAY, nowInSeconds } from "./clock.js";
import { Shop } from "./shop.js";
import { MONTHS, periodAfter } from "./subscription.js";

const RECENT_DAYS = 30;
const RECENT_SHARE = 0.15;
const SUBJECTS = ["Icon", "Brush", "Font", "Texture", "Preset", "Mockup", "Sound", "Pattern"];
const FORMS = ["Pack", "Kit", "Course", "Handbook", "Library"];
const PRICES = [500, 900, 1200, 1900, 2900, 4900];
// As members choose them: most pay monthly or yearly.
const RECURRENCES = [...Object.keys(MONTHS), "monthly", "monthly", "monthly", "yearly"];
const MEAN_MONTHS_OF_MEMBERSHIP = 14;
// For every three members, one more has come and gone.
const FORMER_PER_MEMBER = 1 / 3;
const TIERS = {
    Basic: { monthly: 500, quarterly: 1400, biannually: 2500, yearly: 4900, every_two_years: 8900 },
    Pro: {
        monthly: 1200,
        quarterly: 3200,
        biannually: 6100,
        yearly: 11900,
        every_two_years: 21900,
    },
};

export const seededRandom = seed => {
    let draws = 0;
    return () => createHash("md5").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
};

/** When a member who joined at `joinedAt` was charged, renewing on time up to `untilAt`. */
const chargeTimesOf = (recurrence, joinedAt, untilAt) => {
    const times = [];
    for (let at = joinedAt; at <= untilAt; at = periodAfter(at, recurrence)) times.push(at);
    return times;
};

/**
 * A shop with exactly `sales` listed sales over `days` days. `recentSales` of them are in the last
 * 30, or more if its members' renewals alone come to more. Its `subscribers` renew on time, and
 * joined lately enough for their charges to fit in `sales`.
 */
export const generateShop = ({
    seed = 1,
    sales,
    recentSales = Math.round(sales * RECENT_SHARE),
    products = 8,
    subscribers = Math.floor(sales / 40),
    days = 1000,
    ...identity
}) => {
    const random = seededRandom(seed);
    const pick = choices => choices[Math.floor(random() * choices.length)];
    const now = nowInSeconds();
    const timeBetween = (fewestDays, mostDays) =>
        now - 1 - Math.floor((fewestDays + random() * (mostDays - fewestDays)) * DAY);

    const shop = new Shop({ key: `shop-${seed}-${sales}`, name: "Generated Shop", ...identity });
    const memberships = [];
    const oneOffs = [];
    for (let place = 0; place < products; place++) {
        const subject = SUBJECTS[place % SUBJECTS.length];
        const volume =
            place < SUBJECTS.length ? "" : ` ${Math.ceil((place + 1) / SUBJECTS.length)}`;
        if (place % 25 === 1) {
            memberships.push(shop.addProduct({ name: `${subject} Club${volume}`, tiers: TIERS }));
        } else {
            const name = `${subject} ${pick(FORMS)}${volume}`;
            const published = place % 10 !== 7;
            const price = place % 20 === 19 ? 0 : pick(PRICES);
            oneOffs.push(shop.addProduct({ name, price, published }));
        }
    }

    // Events run oldest first, so that the indexes only ever append.
    const events = [];
    const cancellations = [];
    const meanDays =
        30 * Math.min(MEAN_MONTHS_OF_MEMBERSHIP, (0.8 * sales) / Math.max(1, subscribers) - 2);
    const addMember = hasLeft => {
        const plan = { recurrence: pick(RECURRENCES), tier: pick(Object.keys(TIERS)) };
        const stayDays = Math.min(days, -Math.log(1 - random()) * meanDays);
        const untilAt = hasLeft ? timeBetween(0, days - stayDays) : now - 1;
        const [joinedAt, ...renewals] = chargeTimesOf(
            plan.recurrence,
            untilAt - Math.floor(stayDays * DAY),
            untilAt,
        );
        if (events.length + renewals.length >= sales) return;
        let subscription;
        const join = at => {
            subscription = shop.subscribe(pick(memberships), { ...plan, at });
            if (hasLeft) cancellations.push([subscription, "cancelled", untilAt]);
            else if (random() < 0.05) {
                cancellations.push([subscription, "pending_cancellation", untilAt]);
            }
        };
        events.push([joinedAt, join]);
        for (const time of renewals) events.push([time, at => subscription.renew({ at })]);
    };
    for (let member = 0; member < subscribers * (1 + FORMER_PER_MEMBER); member++) {
        addMember(member >= subscribers);
    }
    const sellOneOff = at => {
        const sale = shop.sell(pick(oneOffs), { at });
        const luck = sale.price ? random() : 1;
        if (luck < 0.02) shop.refund(sale);
        else if (luck < 0.025) shop.refund(sale, 200);
        else if (luck < 0.028) shop.dispute(sale, { isWon: luck < 0.026 });
    };
    let recentCount = events.filter(([at]) => at >= now - RECENT_DAYS * DAY).length;
    while (events.length < sales) {
        const isRecent = recentCount++ < recentSales;
        events.push([
            isRecent ? timeBetween(0, RECENT_DAYS) : timeBetween(RECENT_DAYS, days),
            sellOneOff,
        ]);
    }
    for (const [at, happen] of events.sort(([a], [b]) => a - b)) happen(at);
    for (const [member, status, at] of cancellations) member.setStatus(status, { at });
    return shop;
};
