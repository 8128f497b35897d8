import { Shop } from "../../sandbox/shop.js";
import { Device } from "./device.js";
import { stackFor } from "./stack.js";

/** A shop with a $10 `book`, a `club` of two tiers, and no sales. */
export const emptyShop = (key = "test", details) => {
    const shop = new Shop({ key, name: "Test Shop", ...details });
    shop.book = shop.addProduct({ name: "Book", price: 1000 });
    shop.club = shop.addProduct({
        name: "Club",
        tiers: {
            Basic: { monthly: 1000, quarterly: 3000, yearly: 12_000, every_two_years: 20_000 },
            Pro: { monthly: 2500, quarterly: 7000, yearly: 25_000, every_two_years: 45_000 },
        },
    });
    return shop;
};

/** A stack for `shop`, and a device that has finished its first sync. */
export const synced = async (test, shop, options) => {
    const stack = await stackFor(test, [shop], options);
    const device = await Device.signedIn(stack, shop);
    await device.refresh();
    await stack.settled();
    return { stack, device };
};

export const withoutWebhooks = async (test, shop, options) => {
    const parts = await synced(test, shop, options);
    parts.stack.behaviour.webhookCopies = 0;
    return parts;
};
