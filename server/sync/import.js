import { addDays, DAY_MS, daysBetween, daysFromToday } from "../days.js";
import { FIRST_DAY } from "../gumroad/sales.js";
import { addRanges } from "../ledger/ranges.js";
import { sumsByDay } from "../ledger/sales.js";
import { countsOf, cutRanges } from "./ranges.js";

// Only the proportions matter: this gives a few thousand sales in all, which is one round of ranges.
const ASSUMED_SALES_TODAY = 300;

const allOfHistory = () => ({ after: FIRST_DAY, before: daysFromToday(2) });

/** With no summary to go by, each day is taken to hold fewer sales the older it is. */
const assumedCounts = () => {
    const today = daysFromToday(0);
    return new Map(
        Array.from({ length: daysBetween(FIRST_DAY, today) }, (_, age) => [
            addDays(today, -age),
            ASSUMED_SALES_TODAY / (age + 1),
        ]),
    );
};

/** Queues all of a new seller's history, cut by Gumroad's `summary` if there is one. */
export const planImport = (ledger, summary) =>
    ledger.transact(async transaction => {
        const counts = summary ? countsOf(summary.sums) : assumedCounts();
        await transaction.db("imports").insert({ sellerId: ledger.sellerId });
        await transaction.updateSeller({ importState: "reading" });
        return addRanges(transaction, "import", cutRanges([allOfHistory()], counts));
    });

/** Queues all of history again, which finds what no webhook and no sum has told of. */
export const planDailyPass = ledger =>
    ledger.transact(async transaction => {
        const counts = countsOf(await sumsByDay(transaction));
        await transaction.from("ranges").where({ reason: "dailyPass" }).delete();
        await transaction.updateSeller({ nextPassAt: Date.now() + DAY_MS });
        return addRanges(transaction, "dailyPass", cutRanges([allOfHistory()], counts));
    });
