/**
 * How far Gumroad's own sums for one day or one product stand from the ledger's. Some gaps are
 * permanent (preorders, exchange rounding), so what counts is how far a gap has moved from the
 * one last accepted.
 */
export class Gap {
    /** `readOurs` gives the ledger's sums now, and `isAbout` picks the changes that bear on them. */
    constructor(shop, { figures, theirs, ours, readOurs, accepted, isAbout }) {
        Object.assign(this, { shop, figures, theirs, ours, readOurs, isAbout });
        this.accepted = accepted ? JSON.parse(accepted) : figures.map(() => 0);
    }

    get #sizes() {
        return this.figures.map(
            figure => (this.theirs?.[figure] ?? 0) - (this.ours?.[figure] ?? 0),
        );
    }

    get text() {
        return JSON.stringify(this.#sizes);
    }

    get hasMoved() {
        return this.#sizes.some((size, place) => size !== this.accepted[place]);
    }

    get isExplained() {
        return this.#sizes.every((size, place) =>
            this.shop.recent.couldExplain(
                this.isAbout,
                this.figures[place],
                size - this.accepted[place],
            ),
        );
    }

    /** Reads from `pages` only until the gap is explained. False if they run out first. */
    async explainBy(pages) {
        for (;;) {
            this.ours = await this.readOurs();
            if (this.isExplained) return true;
            if ((await pages.next()).done) return false;
        }
    }
}

export const acceptedGaps = async ledger =>
    new Map((await ledger.from("acceptedGaps")).map(({ id, gap }) => [id, gap]));

export const acceptGap = (ledger, id, gap) =>
    ledger.write(transaction => transaction.put("acceptedGaps", [{ id, gap: gap.text }]));
