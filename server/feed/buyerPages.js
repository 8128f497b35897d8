import { addDays, startOf, utcDayOf } from "../days.js";
import { salesPages } from "../gumroad/salesPages.js";
import { createTurns } from "../promises.js";

// Gumroad's list can be entered at a UTC midnight, or with the key that followed a page. The ledger
// keeps each such key on that page's last row, so even one long day can be read side by side.

// What Gumroad's pages hold today. With any other size, this only costs time.
const ROWS_PER_STRETCH = 100;

const inTurn = createTurns();

const canEnterAfter = (row, next) =>
    !next || row.nextPageKey !== null || utcDayOf(row.createdAt) !== utcDayOf(next.createdAt);

/** Cuts the wanted ones among `rows`, which follow one another newest first, into stretches of about a page. */
export const stretchesOf = (rows, isWanted) => {
    const stretches = [];
    for (let left = rows; left.some(isWanted);) {
        left = left.slice(left.findIndex(isWanted));
        const isAnEnd = (row, place) => canEnterAfter(row, left[place + 1]);
        const length =
            left.slice(0, ROWS_PER_STRETCH).findLastIndex(isAnEnd) + 1 ||
            left.findIndex(isAnEnd) + 1;
        stretches.push(left.slice(0, length).filter(isWanted));
        left = left.slice(length);
    }
    return stretches;
};

/** Reads the pages that hold a `stretch` of the ledger's rows, from the nearest way in above it. */
export const readStretch = async (ledger, reader, send, stretch) => {
    const [first, last] = [stretch[0], stretch.at(-1)];
    const before = addDays(utcDayOf(first.createdAt), 1);
    const above = await ledger
        .from("sales")
        .whereRaw("(createdAt, id) > (?, ?)", [first.createdAt, first.id])
        .where("createdAt", "<", startOf(before))
        .whereNotNull("nextPageKey")
        .orderBy(["createdAt", "id"])
        .first("nextPageKey");
    const after = utcDayOf(last.createdAt);
    const range = { after, before, key: above?.nextPageKey, untilAt: last.createdAt };
    for await (const page of salesPages(send, range)) {
        await inTurn(() => reader.store(page));
        if (page.seenIds.includes(last.id)) return;
    }
};
