/**
 * How far Gumroad's own sums for one day or one product stand from the ledger's. Some gaps are
 * permanent (preorders, exchange rounding), so what counts is how far a gap has moved from the
 * one last accepted.
 */
export class Gap {
    /**
     * `theirs` and `ours` are sums by name, and `readOurs` gives the ledger's anew.
     * `isLag(moves)` says whether Gumroad's sums may have moved that far only because they lag.
     */
    constructor({ id, names, theirs, ours, readOurs, accepted, isLag = () => false }) {
        Object.assign(this, { id, names, theirs, ours, readOurs, isLag });
        this.accepted = accepted.get(id) ?? names.map(() => 0);
    }

    get #sizes() {
        return this.names.map(name => (this.theirs?.[name] ?? 0) - (this.ours?.[name] ?? 0));
    }

    get isExplained() {
        const moves = this.#sizes.map((size, place) => [
            this.names[place],
            size - this.accepted[place],
        ]);
        return moves.every(([, move]) => move === 0) || this.isLag(Object.fromEntries(moves));
    }

    /** Reads from `pages` only until the gap is explained. If they run out first, it is accepted. */
    async settle(ledger, pages) {
        do {
            this.ours = await this.readOurs();
            if (this.isExplained) return;
        } while (!(await pages.next()).done);
        const row = { id: this.id, gap: JSON.stringify(this.#sizes) };
        await ledger.transact(transaction => transaction.put("acceptedGaps", [row]));
    }
}

export const acceptedGaps = async ledger =>
    new Map((await ledger.from("acceptedGaps")).map(({ id, gap }) => [id, JSON.parse(gap)]));
