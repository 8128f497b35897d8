import { addDays, DAY_SECONDS, hasPassed, nowInSeconds, utcDayOf } from "../days.js";
import { SALES_PER_PAGE } from "../gumroad/sales.js";
import { Priority } from "../gumroad/share.js";
import { cutRange, RangeQueue } from "./ranges.js";

/** A slow payment can be listed this long after the time that it bears. */
export const LATEST_ARRIVAL_DAYS = 10;
const FRESH_FOR_MS = 60_000;

/** What is left after `page`, down to `untilAt`, cut as if sales had kept that page's pace. */
const rangesAfter = ({ sales, oldestAt, rest }, untilAt) => {
    const pageSeconds = (sales[0]?.createdAt ?? oldestAt) - oldestAt;
    const salesPerDay = (SALES_PER_PAGE * DAY_SECONDS) / Math.max(1, pageSeconds);
    const after = utcDayOf(untilAt);
    if (rest.before <= after) return [];
    const [first, ...others] = cutRange({ after, before: rest.before }, () => salesPerDay);
    return [{ ...first, key: rest.key }, ...others].map(range => ({ ...range, untilAt }));
};

/** Reads the newest page. If that does not reach the sales already read, a catch-up reads the rest. */
export class NewSales {
    #firstPageReadAt = null;

    constructor({ gumroad, ledger, reader, tasks }) {
        Object.assign(this, { gumroad, ledger, reader });
        this.queue = new RangeQueue("catchUp", { ledger, reader });
        this.firstPage = tasks.add({ name: "Reading new sales", checks: "sales" }, () =>
            this.#readFirstPage(),
        );
        this.catchUp = tasks.add({ name: "Catching up", checks: "sales" }, () =>
            this.queue.read(gumroad.sender(Priority.WATCHED), {
                onDone: transaction => this.#noteIfCaughtUp(transaction),
            }),
        );
    }

    /** Resolves when every sale made before this call has been read. */
    async read() {
        await this.firstPage.run();
        await this.catchUp.run();
    }

    /** Whether sales are known to be missing, other than in the moment that a burst takes to read. */
    async isBehind(transaction) {
        const isSlow =
            this.catchUp.error || hasPassed(transaction.seller.readAt ?? 0, FRESH_FOR_MS);
        return Boolean(isSlow) && !(await this.queue.isEmpty(transaction));
    }

    async #readFirstPage() {
        const { newestAt, newestId, joinedAt } = this.ledger.seller;
        const untilAt = Math.min(newestAt ?? Math.floor(joinedAt / 1000), nowInSeconds());
        const after = addDays(utcDayOf(untilAt), -LATEST_ARRIVAL_DAYS);
        const readAt = Date.now();
        const send = this.gumroad.sender(Priority.WATCHED);
        for await (const page of this.reader.pages(send, { after, untilAt })) {
            // A window that Gumroad made us narrow can be empty.
            if (page.rest && page.seenIds.length === 0) continue;
            // The time alone cannot tell, where many sales share the newest one's second.
            const hasReached = !page.rest || page.seenIds.includes(newestId);
            const missed = hasReached ? [] : rangesAfter(page, untilAt);
            await this.ledger.transact(async transaction => {
                await this.queue.add(transaction, missed);
                await transaction.updateSeller({
                    newestAt: page.sales[0]?.createdAt ?? untilAt,
                    newestId: page.sales[0]?.id ?? null,
                    utcOffset: page.utcOffset ?? transaction.seller.utcOffset,
                });
                this.#firstPageReadAt = readAt;
                await this.#noteIfCaughtUp(transaction);
            });
            if (missed.length > 0) this.catchUp.run();
            return;
        }
    }

    async #noteIfCaughtUp(transaction) {
        if (!(await this.queue.isEmpty(transaction))) return;
        await transaction.updateSeller({
            readAt: this.#firstPageReadAt ?? transaction.seller.readAt,
        });
    }
}
