const SEARCH_LAG_MS = 5 * 60_000;

const figuresOf = row => {
    const isCharged = row?.kind === "sale";
    return {
        units: Number(isCharged),
        grossCents: isCharged ? row.priceCents : 0,
        refundedCents: isCharged ? row.refundedCents : 0,
        worthCents: row?.worthCents ?? 0,
    };
};

/** The last few minutes' changes, which Gumroad's summary and product figures may not show yet. */
export class RecentChanges {
    #changes = [];

    /** Of an import's `changes`, only `news` and sales that were just made can be that fresh. */
    note(changes, news) {
        const now = Date.now();
        while (this.#changes[0]?.at < now - SEARCH_LAG_MS) this.#changes.shift();
        for (const change of changes) {
            const { before, row } = change;
            const isJustSold = row.createdAt * 1000 >= now - SEARCH_LAG_MS;
            if (!isJustSold && !news.includes(change)) continue;
            const { day, productId } = row;
            this.#changes.push({
                at: now,
                isJustSold,
                day,
                productId,
                from: figuresOf(before),
                to: figuresOf(row),
            });
        }
    }

    /** Whether a lag behind the changes that `isAbout` picks could put Gumroad's `figure` off by `gap`. */
    couldExplain(isAbout, figure, gap) {
        const since = Date.now() - SEARCH_LAG_MS;
        let lowest = 0;
        let highest = 0;
        for (const change of this.#changes) {
            if (change.at < since || !isAbout(change)) continue;
            const unseen = change.from[figure] - change.to[figure];
            if (unseen < 0) lowest += unseen;
            else highest += unseen;
        }
        return gap >= lowest && gap <= highest;
    }
}
