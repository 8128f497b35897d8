import { isoOf } from "../../common/iso.js";
import { nowInSeconds } from "../days.js";
import { importedFrom } from "../ledger/ranges.js";

// The first few seconds say little about the pace.
const PACE_KNOWN_AFTER_MS = 3000;

const minutesLeftOf = (readCount, total, elapsedMs) =>
    total && readCount && elapsedMs > PACE_KNOWN_AFTER_MS
        ? Math.round((Math.max(0, total - readCount) * elapsedMs) / readCount / 60_000)
        : null;

/** How far the import has come, as the feed tells it. `progress` and `estimate` are null once it has ended. */
export const importStatusOf = async transaction => {
    const from = await importedFrom(transaction);
    const completeFrom = from > nowInSeconds() ? null : isoOf(from);
    if (transaction.isImported) return { completeFrom, estimate: null, progress: null };
    const row = await transaction.from("imports").first();
    const { readCount = 0, total = null, estimate = null } = row ?? {};
    const minutesLeft = minutesLeftOf(readCount, total, Date.now() - transaction.seller.joinedAt);
    return {
        completeFrom,
        estimate: JSON.parse(estimate),
        progress: { readCount, total, minutesLeft },
    };
};
