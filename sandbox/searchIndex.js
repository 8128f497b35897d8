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
        day: {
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
    #days = new Map();
    #products = new Map();
    #productsByDay = new Map();
    #waiting = [];
    #format;

    constructor(timeZone) {
        this.#format = new Intl.DateTimeFormat("en-US", {
            timeZone,
            dateStyle: "medium",
            timeStyle: "short",
        });
    }

    /** The seller's own date of a moment, as a key and as Gumroad's `daystamp`. */
    localTime(at) {
        const [month, date, year, time, half] = this.#format.format(at * 1000).split(/[,\s]+/);
        return {
            day: new Date(`${date} ${month} ${year} UTC`).toISOString().slice(0, 10),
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

    #book({ day, product, indexed }, sign) {
        this.#days.set(day, addSums(this.#days.get(day) ?? noSums(), indexed.day, sign));
        if (!this.#productsByDay.has(day)) this.#productsByDay.set(day, new Map());
        const products = this.#productsByDay.get(day);
        products.set(product, addSums(products.get(product) ?? noSums(), indexed.day, sign));
        const sums = this.#products.get(product) ?? { cents: 0, count: 0 };
        this.#products.set(product, addSums(sums, indexed.product, sign));
    }

    daysBetween(from, to) {
        this.#catchUp();
        return [...this.#days]
            .filter(([day]) => day >= from && day <= to)
            .sort(([a], [b]) => a.localeCompare(b));
    }

    productsBetween(from, to) {
        const products = new Map();
        for (const [day] of this.daysBetween(from, to)) {
            for (const [product, sums] of this.#productsByDay.get(day)) {
                products.set(product, addSums(products.get(product) ?? noSums(), sums));
            }
        }
        return [...products];
    }

    productSums(product) {
        this.#catchUp();
        return this.#products.get(product) ?? { cents: 0, count: 0 };
    }
}
