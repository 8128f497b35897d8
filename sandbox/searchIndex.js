const UNINDEXED_TYPES = new Set([
    "trial",
    "test",
    "bundleChild",
    "giftReceiver",
    "commissionCompletion",
]);

export const noSums = () => ({
    gross_cents: 0,
    net_cents: 0,
    units: 0,
    refunded_cents: 0,
    refunded_units: 0,
});

export const addSums = (total, sums, sign = 1) => {
    for (const name in sums) total[name] += sign * sums[name];
    return total;
};

const entryFor = sale => {
    const isKept = !sale.isDisputed || sale.isDisputeWon;
    const net = sale.price - sale.refundedCents;
    const isRefunded = sale.price > 0 && net === 0;
    return {
        summary: {
            gross_cents: sale.price,
            net_cents: net,
            units: 1,
            refunded_cents: sale.refundedCents,
            refunded_units: Number(sale.refundedCents > 0),
        },
        product: { cents: isKept ? net : 0, count: Number(isKept && !isRefunded) },
    };
};

/** The index behind Gumroad's summary and product figures, which can lag behind the sales list. */
export class SearchIndex {
    lagMs = 0;
    #sumsBy = { day: new Map(), hour: new Map() };
    #products = new Map();
    #waiting = [];
    #format;

    constructor(timeZone) {
        this.setTimeZone(timeZone, []);
    }

    /** Files all of the shop's `sales` under their times in the seller's new zone. */
    setTimeZone(timeZone, sales) {
        this.#format = new Intl.DateTimeFormat("en-US", {
            timeZone,
            dateStyle: "medium",
            timeStyle: "short",
        });
        for (const sale of sales) {
            if (sale.indexed) this.#book(sale, -1);
            Object.assign(sale, this.localTime(sale.at));
            if (sale.indexed) this.#book(sale, 1);
        }
    }

    /** The seller's own time of a moment: as the summary's keys, and as Gumroad's `daystamp`. */
    localTime(at) {
        const [month, date, year, time, half] = this.#format.format(at * 1000).split(/[,\s]+/);
        const day = new Date(`${date} ${month} ${year} UTC`).toISOString().slice(0, 10);
        const hours = (parseInt(time, 10) % 12) + (half === "PM" ? 12 : 0);
        return {
            day,
            hour: `${day}T${String(hours).padStart(2, "0")}:00`,
            daystamp: `${date.padStart(2)} ${month} ${year} ${time.padStart(5)} ${half}`,
        };
    }

    update(sale) {
        if (UNINDEXED_TYPES.has(sale.type)) return;
        this.#waiting.push({ sale, entry: entryFor(sale), shownAt: Date.now() + this.lagMs });
        this.#catchUp();
    }

    #catchUp() {
        while (this.#waiting[0]?.shownAt <= Date.now()) {
            const { sale, entry } = this.#waiting.shift();
            if (sale.indexed) this.#book(sale, -1);
            sale.indexed = entry;
            this.#book(sale, 1);
        }
    }

    #book(sale, sign) {
        const { product, indexed } = sale;
        for (const [unit, sums] of Object.entries(this.#sumsBy)) {
            sums.set(sale[unit], addSums(sums.get(sale[unit]) ?? noSums(), indexed.summary, sign));
        }
        const sums = this.#products.get(product) ?? { cents: 0, count: 0 };
        this.#products.set(product, addSums(sums, indexed.product, sign));
    }

    /** The sums of each "day" or "hour" that has sales, in the days `from` to `to`. */
    sumsBetween(unit, from, to) {
        this.#catchUp();
        return [...this.#sumsBy[unit]]
            .filter(([key, { units }]) => units > 0 && key >= from && key.slice(0, 10) <= to)
            .sort(([a], [b]) => (a < b ? -1 : 1));
    }

    productSums(product) {
        this.#catchUp();
        return this.#products.get(product) ?? { cents: 0, count: 0 };
    }
}
