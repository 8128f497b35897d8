import { DAY_SECONDS as DAY, nowInSeconds } from "./clock.js";
import { generateShop } from "./generatedShop.js";
import { Shop } from "./shop.js";

const MINUTE = 60;

/** Its last 30 days hold under $75, so ten more sales of any product stay under the Free limit. */
export const smallShop = () => {
    const shop = new Shop({
        key: "small",
        name: "Paper Lantern Studio",
        about: "A small shop on the Free plan, with members, a refund and a draft.",
    });
    const now = nowInSeconds();
    const ago = seconds => ({ at: now - seconds });
    const icons = shop.addProduct({ name: "Icon Pack", price: 600 });
    const brushes = shop.addProduct({ name: "Ink Brush Set", price: 750 });
    const guide = shop.addProduct({ name: "Colour Guide", price: 0, isPayWhatYouWant: true });
    const club = shop.addProduct({
        name: "Studio Club",
        tiers: {
            Member: { monthly: 500, quarterly: 1400, biannually: 2600, yearly: 4800 },
            Patron: { monthly: 700, quarterly: 2000, biannually: 3800, yearly: 7000 },
        },
    });
    shop.addProduct({ name: "Lettering Course", price: 4900, published: false });

    for (let week = 60; week >= 5; week -= 2) {
        shop.sell(week % 3 ? icons : brushes, ago(week * 7 * DAY + week * 97 * MINUTE));
    }
    shop.subscribe(club, { recurrence: "yearly", ...ago(200 * DAY) });
    shop.subscribe(club, { recurrence: "biannually", ...ago(110 * DAY) });
    shop.subscribe(club, { recurrence: "quarterly", tier: "Patron", ...ago(47 * DAY) });
    shop.subscribe(club, ago(75 * DAY)).setStatus("cancelled");
    const renewed = shop.subscribe(club, ago(42 * DAY));
    renewed.renew({ at: renewed.dueAt });
    shop.subscribe(club, ago(6 * DAY));
    shop.sell(brushes, ago(23 * DAY));
    shop.sell(icons, ago(17 * DAY));
    shop.refund(shop.sell(brushes, ago(9 * DAY)), 250);
    shop.sell(guide, ago(4 * DAY));
    shop.refund(shop.sell(icons, ago(3 * DAY)));
    shop.sell(icons, ago(DAY));
    shop.sell(brushes, ago(25 * MINUTE));
    shop.sell(icons, ago(4 * MINUTE));
    return shop;
};

/** A second membership, with members of each standing that a generated shop lacks. */
const addTypeCircle = shop => {
    const tiers = {
        Supporter: { monthly: 800 },
        Studio: { monthly: 2000 },
        Reader: { monthly: 0 },
    };
    const circle = shop.addProduct({ name: "Type Circle", tiers });
    const daysAgo = days => ({ at: nowInSeconds() - days * DAY });
    for (const days of [1, 2, 3]) {
        shop.subscribe(circle, { type: "trial", ...daysAgo(days) });
        shop.subscribe(circle, { tier: "Studio", ...daysAgo(31 + days) }).failPayment();
        shop.subscribe(circle, daysAgo(70 + days)).changePlan({ tier: "Reader" }, daysAgo(60));
    }
};

export const largeShop = () => {
    const shop = generateShop({
        key: "large",
        name: "Northlight Type",
        about: "12,000 sales over nearly three years, and 300 members, above the Free limit.",
        sales: 12_000,
        products: 14,
    });
    addTypeCircle(shop);
    return shop;
};

export const newShop = () => {
    const shop = new Shop({
        key: "new",
        name: "Fresh Start",
        about: "A new account with no sales.",
    });
    shop.addProduct({ name: "First Zine", price: 400 });
    return shop;
};
