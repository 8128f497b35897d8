import { addDays, DAY_MS, daysFromToday, utcDayOf } from "../days.js";
import { Priority } from "../gumroad/share.js";
import { salesIn } from "../ledger/sales.js";
import { audit } from "./audit.js";
import { auditChargebacks } from "./chargebacks.js";
import { LATEST_ARRIVAL_DAYS } from "./newSales.js";

const AFTER_IMPORT_MS = 60 * 60_000;
const MOST_UNREADABLE_DAYS = 30;

/** A row that is still unreadable is marked again as its day is read, and the other marks go. */
const retryUnreadable = async ({ gumroad, ledger, reader }, send) => {
    const times = await ledger.from("unreadableSales").orderBy("readNo").pluck("createdAt");
    for (const after of [...new Set(times.map(utcDayOf))].slice(0, MOST_UNREADABLE_DAYS)) {
        const day = { after, before: addDays(after, 1) };
        const readNo = gumroad.nextReadNo();
        await reader.read(send, day);
        await ledger.transact(async transaction => {
            const mended = salesIn(transaction, day, "unreadableSales").where(
                "readNo",
                "<",
                readNo,
            );
            if (await mended.delete()) transaction.nextChange();
        });
    }
};

/** Puts right, on spare budget, what neither a webhook nor a refresh has told of. */
export const runDailyPass = async ({
    gumroad,
    ledger,
    reader,
    recent,
    newSales,
    catalog,
    reread,
}) => {
    if (!ledger.isImported) {
        return ledger.updateSeller({ nextPassAt: Date.now() + AFTER_IMPORT_MS });
    }
    const send = gumroad.sender(Priority.SPARE);
    await reread.startTodaysSlice();
    await newSales.read();
    const hasSummary = await audit({ ledger, reader, recent }, send);
    if (!hasSummary) await reread.startWholeRound();
    // The summary leaves out trials, so it cannot tell of one that was listed late.
    else await reader.read(send, { after: daysFromToday(-LATEST_ARRIVAL_DAYS) });
    await retryUnreadable({ gumroad, ledger, reader }, send);
    await catalog.subscribers.task.run();
    await catalog.products.task.run();
    if (hasSummary) await auditChargebacks({ ledger, reader }, send);
    await ledger.updateSeller({ nextPassAt: Date.now() + DAY_MS });
};
