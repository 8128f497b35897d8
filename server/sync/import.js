import { addDays, daysFromToday, startOf } from "../days.js";
import { GumroadError } from "../gumroad/errors.js";
import { FIRST_DAY } from "../gumroad/sales.js";
import { Priority } from "../gumroad/share.js";
import { getSummary } from "../gumroad/summary.js";
import { allEnded, endsWithin } from "../jobs.js";
import { countUncountedProducts } from "../ledger/productCounts.js";
import { countOf } from "../ledger/sales.js";
import { readOlderSummary, RECENT_DAYS, storeSummary, unreadCountIn } from "./estimate.js";
import { priceMembers } from "./pricing.js";
import { cutRange, RangeQueue } from "./ranges.js";

// A history this short is read in one burst, which prices the members too.
const SHORT_HISTORY = 2000;
// A summary that fails this often, while the list of sales answers, is as good as absent.
const MOST_SUMMARY_FAILURES = 5;

const cutBy = (range, days) => {
    const units = new Map(days.map(day => [day.id, day.units]));
    return cutRange(range, day => units.get(day));
};

/** A seller's first sync: today, the past 30 days, the members' charges, and then older history. */
export class Import {
    #summaryFailures = 0;

    constructor({
        gumroad,
        ledger,
        reader,
        tasks,
        log,
        timings,
        newSales,
        subscribers,
        onFinished,
    }) {
        Object.assign(this, {
            gumroad,
            ledger,
            reader,
            log,
            timings,
            newSales,
            subscribers,
            onFinished,
        });
        this.queue = new RangeQueue("import", { ledger, reader });
        this.task = tasks.add({ name: "The import", checks: "history" }, () => this.#run());
        this.members = tasks.add({ name: "Pricing members", checks: "members" }, () =>
            this.#priceMembers(),
        );
    }

    async #run() {
        if (this.ledger.isImported) return;
        this.log.info("Importing");
        const yesterday = daysFromToday(-1);
        const recentFrom = daysFromToday(-RECENT_DAYS);
        await this.#plan(yesterday, range => cutRange(range, () => Infinity));
        const readingToday = this.#read(Priority.WATCHED, yesterday);
        const planningRecent = this.#planRecent(recentFrom);
        await allEnded([
            allEnded([readingToday, planningRecent]).then(() =>
                this.#read(Priority.BACKGROUND, recentFrom),
            ),
            planningRecent.then(() => this.#planOlder()),
        ]);

        const pricing = this.members.run().catch(() => {});
        if (!(await this.#isHistoryShort()) && (await this.#areMembersListedSoon())) await pricing;
        await this.#read(Priority.BACKGROUND);
        this.log.info({ sales: await countOf(this.ledger.from("sales")) }, "Imported");
        this.onFinished();
    }

    /** Queues the days back to `after` that are not queued yet, in the ranges that `cut` makes. */
    #plan(after, cut) {
        return this.ledger.transact(async transaction => {
            const before = transaction.seller.plannedFrom;
            if (before !== null && before <= after) return;
            await this.queue.add(transaction, await cut({ after, before }, transaction));
            await transaction.updateSeller({ plannedFrom: after });
        });
    }

    /** These days are few enough to read one page after another, so they do not wait for a summary. */
    async #planRecent(after) {
        if (this.ledger.seller.plannedFrom <= after) return;
        const from = addDays(after, -1);
        const send = this.gumroad.sender(Priority.WATCHED);
        const days = await getSummary(send, { from, to: daysFromToday(1) }).catch(error => {
            if (!(error instanceof GumroadError)) throw error;
        });
        await this.#plan(after, async (range, transaction) => {
            if (days) await storeSummary(transaction, days, from);
            return cutBy(range, days ?? []);
        });
    }

    async #planOlder() {
        const { plannedFrom, summaryFrom } = this.ledger.seller;
        if (plannedFrom === FIRST_DAY) return;
        const send = this.gumroad.sender(Priority.WATCHED);
        const summary = await readOlderSummary(send, summaryFrom ?? daysFromToday(2)).catch(
            async error => {
                // In a general outage this fails too, and the summary's failure is not counted.
                await this.newSales.firstPage.run();
                if (++this.#summaryFailures < MOST_SUMMARY_FAILURES) throw error;
            },
        );
        await this.#plan(FIRST_DAY, async ({ after, before }, transaction) => {
            if (!summary) return [{ after, before }];
            await storeSummary(transaction, summary.days, FIRST_DAY);
            const stored = await transaction.from("summaryDays");
            return cutBy({ after: summary.firstDay, before }, stored);
        });
    }

    #read(priority, from) {
        return this.queue.read(this.gumroad.sender(priority), {
            from,
            onDone: transaction => this.#noteProgress(transaction),
        });
    }

    async #noteProgress(transaction) {
        const { plannedFrom } = transaction.seller;
        const newest = await this.queue.rowsIn(transaction).orderBy("after", "desc").first();
        if (!newest && plannedFrom === FIRST_DAY) {
            await transaction.from("summaryDays").delete();
            await transaction.updateSeller({ completeFrom: 0, areMembersPriced: true });
            return countUncountedProducts(transaction);
        }
        // Nothing is complete until the range that reaches up to now has been read.
        if (newest?.before === null) return;
        await transaction.updateSeller({ completeFrom: startOf(newest?.before ?? plannedFrom) });
    }

    async #isHistoryShort() {
        return (
            ((await unreadCountIn(this.ledger, this.ledger.seller)) ?? Infinity) <= SHORT_HISTORY
        );
    }

    /** Older history gives way to the members' charges, but not to a list of members that hangs. */
    #areMembersListedSoon() {
        return endsWithin(this.timings.memberListWaitMs, this.subscribers.readOnce()).catch(
            () => false,
        );
    }

    async #priceMembers() {
        const { gumroad, ledger, reader } = this;
        await this.subscribers.readOnce();
        if (ledger.seller.areMembersPriced || (await this.#isHistoryShort())) return;
        const unreadCount = (await unreadCountIn(ledger, ledger.seller)) ?? Infinity;
        const send = gumroad.sender(Priority.BACKGROUND);
        if (await priceMembers({ ledger, reader }, send, unreadCount)) {
            await ledger.updateSeller({ areMembersPriced: true });
        }
    }
}
