import { isoOf } from "../../common/iso.js";
import { nowInSeconds } from "../days.js";
import { importedFrom } from "../ledger/ranges.js";

/** How far the import has come, as the feed tells it. `progress` and `estimate` are null once it has ended. */
export const importStatusOf = async transaction => {
    const from = await importedFrom(transaction);
    const completeFrom = from > nowInSeconds() ? null : isoOf(from);
    if (transaction.isImported) return { completeFrom, estimate: null, progress: null };
    const row = await transaction.from("imports").first();
    const { readCount = 0, total = null, estimate = null } = row ?? {};
    const msPerSale = Math.max(0, Date.now() - transaction.seller.joinedAt) / readCount;
    const minutesLeft =
        total && readCount
            ? Math.round((Math.max(0, total - readCount) * msPerSale) / 60_000)
            : null;
    return {
        completeFrom,
        estimate: JSON.parse(estimate),
        progress: { readCount, total, minutesLeft },
    };
};
