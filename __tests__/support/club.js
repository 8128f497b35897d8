import { formatFigure } from "../../src/Config/money.js";
import { DAY_MS, passTime } from "./clock.js";
import { emptyShop, synced } from "./shops.js";

const LONGEST_UNUSED_DAYS = 60;

export const everyRecurrence = monthly => ({
    monthly,
    quarterly: 3 * monthly,
    biannually: 6 * monthly,
    yearly: 10 * monthly,
});

export const mrrOn = async device => {
    await device.refresh();
    return formatFigure((await device.figures()).mrr);
};

/** A shop with one membership, whose MRR is read by a backend that has been following it, or by a new one. */
export const clubWith = async (t, isFollowed, tiers, details) => {
    const shop = emptyShop();
    const club = shop.addProduct({ name: "Guild", tiers, ...details });
    const followed = isFollowed ? await synced(t, shop) : null;
    const syncedDevice = async () => {
        await followed?.stack.settled();
        return (followed ?? (await synced(t, shop))).device;
    };
    const mrr = async () => mrrOn(await syncedDevice());
    const passDays = async days => {
        for (let left = days; left > 0; left -= LONGEST_UNUSED_DAYS) {
            if (followed) await mrr();
            passTime(Math.min(left, LONGEST_UNUSED_DAYS) * DAY_MS);
        }
    };
    const passToRenewalOf = member => passDays((member.dueAt * 1000 + 5000 - Date.now()) / DAY_MS);
    return { shop, club, mrr, syncedDevice, passDays, passToRenewalOf };
};
