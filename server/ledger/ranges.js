import { startOf } from "../days.js";
import { highestIn } from "../db/database.js";
import { updateProductTotals } from "./productTotals.js";

// The stored queue of the ranges of days that are due to be read, and what it says of the ledger.
// A range's `reason` is "import", "catchUp", "recheck" or "dailyPass".

/**
 * Adds ranges to the queue, and answers with their rows. One that is there already starts again.
 * `dueSince` is the time, in ms, from which the ledger is known to have been without what they hold.
 */
export const addRanges = async (transaction, reason, ranges, dueSince = Date.now()) => {
    const rows = ranges.map(({ after, before, key = null, untilAt = null }) => ({
        id: [reason, after, before, key, untilAt].join(" "),
        version: transaction.nextChange(),
        ...{ reason, after, before, key, untilAt, dueSince },
        unreadBefore: startOf(before),
    }));
    await transaction.put("ranges", rows);
    return rows;
};

const advanceImport = async (transaction, page) => {
    const count = page.sales.filter(({ kind }) => kind === "sale").length;
    await transaction.from("imports").increment("readCount", count);
    if (await transaction.from("ranges").where({ reason: "import" }).first()) return false;
    await transaction.from("imports").delete();
    await transaction.updateSeller({ importState: "done" });
    await updateProductTotals(transaction, await transaction.from("products").pluck("id"));
    return true;
};

/** Moves a range past one of its pages, unless it has been added again since it was begun. */
export const advanceRange = async (transaction, { id, version, reason }, page) => {
    const { rest, oldestAt } = page;
    const row = transaction.from("ranges").where({ id, version });
    if (rest) {
        const unreadBefore = rest.key ? oldestAt + 1 : startOf(rest.before);
        await row.update({ before: rest.before, key: rest.key, unreadBefore });
    } else {
        await row.delete();
    }
    // Open apps show how far the other reasons have come.
    if (reason !== "dailyPass") transaction.nextChange();
    return { hasEndedImport: reason === "import" && (await advanceImport(transaction, page)) };
};

/** The time before which ranges are unread that were due for `reason` by `dueBy`, or 0 if none is. */
export const unreadBefore = (tables, reason, dueBy = Number.MAX_SAFE_INTEGER) =>
    highestIn(
        [tables.from("ranges").where({ reason }).where("dueSince", "<=", dueBy)],
        "unreadBefore",
    );

/** The import has read every sale from this time on. */
export const importedFrom = async tables =>
    tables.seller.importState === "unplanned" ? Infinity : unreadBefore(tables, "import");
