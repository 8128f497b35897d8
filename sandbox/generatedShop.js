import { createHash } from "node:crypto";
import { nowInSeconds, Shop } from "./shop.js";

const DAY = 86_400;
const RECENT_DAYS = 30;
const RECENT_SHARE = 0.15;
const SUBJECTS = ["Icon", "Brush", "Font", "Texture", "Preset", "Mockup", "Sound", "Pattern"];
const FORMS = ["Pack", "Kit", "Course", "Handbook", "Library"];
const PRICES = [500, 900, 1200, 1900, 2900, 4900];
const DAYS_BY_RECURRENCE = { monthly: 30, quarterly: 91, biannually: 182, yearly: 365 };
const TIERS = {
    Basic: { monthly: 500, quarterly: 1400, biannually: 2500, yearly: 4900 },
    Pro: { monthly: 1200, quarterly: 3200, biannually: 6100, yearly: 11900 },
};

const seededRandom = seed => {
    let draws = 0;
    return () => createHash("md5").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
};

/** A shop with exactly `sales` listed sales over `days` days, about 15% of them in the last 30. */
export const generateShop = ({
    seed = 1,
    sales,
    products = 8,
    subscribers = Math.floor(sales / 40),
    days = 1000,
    ...identity
}) => {
    const random = seededRandom(seed);
    const pick = choices => choices[Math.floor(random() * choices.length)];
    const now = nowInSeconds();
    const randomTime = () => {
        const daysAgo =
            random() < RECENT_SHARE
                ? random() * RECENT_DAYS
                : RECENT_DAYS + random() * (days - RECENT_DAYS);
        return now - 1 - Math.floor(daysAgo * DAY);
    };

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
    for (let member = 0; member < subscribers; member++) {
        const recurrence = pick(Object.keys(DAYS_BY_RECURRENCE));
        const lastChargeAt = randomTime();
        const firstChargeAt = lastChargeAt - DAYS_BY_RECURRENCE[recurrence] * DAY;
        const isRenewed = random() < 0.5 && firstChargeAt > now - days * DAY;
        const plan = { recurrence, tier: pick(Object.keys(TIERS)) };
        let subscription;
        const join = at => {
            subscription = shop.subscribe(pick(memberships), { ...plan, at });
            if (random() < 0.05) shop.setStatus(subscription, "pending_cancellation");
        };
        events.push([isRenewed ? firstChargeAt : lastChargeAt, join]);
        if (isRenewed) events.push([lastChargeAt, at => shop.charge(subscription, { at })]);
    }
    const sellOneOff = at => {
        const sale = shop.sell(pick(oneOffs), { at });
        const luck = sale.price ? random() : 1;
        if (luck < 0.02) shop.refund(sale);
        else if (luck < 0.025) shop.refund(sale, 200);
        else if (luck < 0.028) shop.dispute(sale, { isWon: luck < 0.026 });
    };
    while (events.length < sales) events.push([randomTime(), sellOneOff]);
    for (const [at, happen] of events.sort(([a], [b]) => a - b)) happen(at);
    return shop;
};
