import { sizeOf } from "./chunks.js";
import { matcherOf, searchTextOf } from "./searchTerms.js";
import { BEGINNING_OF_TIME } from "./state.js";

// Results show after each step, and the sync can write. Steps start short, for the first results, and double.
const FIRST_STEP_CHUNKS = 16;
const MOST_STEP_CHUNKS = 128;

const matchesIn = ({ texts, worths }, isMatch) => {
    const matches = { rows: [], totalCents: 0, sales: null };
    for (let row = 0; row < texts.length; row++) {
        if (!isMatch(texts[row])) continue;
        matches.rows.push(row);
        matches.totalCents += worths[row];
    }
    return matches;
};

const sum = (items, numberOf) => items.reduce((total, item) => total + numberOf(item), 0);

/**
 * Searches the cached sales. The first search reads every chunk's digest, newest first, and keeps it in
 * memory. Later ones read only chunks that have changed or that hold a result. A search stores nothing.
 */
export class SaleSearch {
    #cache;
    // By each chunk's key: its index `entry`, its digest with search `texts`, and its `matches` for the terms of `termsKey`.
    #chunks = new Map();
    #generation = null;
    #hasReadAll = false;

    constructor(cache) {
        this.#cache = cache;
    }

    /**
     * Resolves with the newest `limit` matching `sales`, and the `count` and `totalCents` of all. Unless
     * `isComplete`, only `searchedCount` sales had a buyer to search, of `saleCount`, which is null while
     * sales are still arriving. `onProgress` hears the results so far while the first search reads.
     * With no `terms` it finds nothing, and only does that reading.
     */
    async find(terms, { limit, signal, onProgress }) {
        for (let step = 0; ; step++) {
            const results = await this.#cache.read(async () => {
                this.#forgetOutdated();
                // What is in memory answers a key at once.
                if (step > 0 || this.#chunks.size === 0) await this.#digestMore(signal);
                if (signal?.aborted) throw new Error("Another search has taken over.");
                return this.#collect(terms, limit);
            });
            this.#hasReadAll ||= !results.isReading;
            if (!results.isReading) return results;
            // Once all have been read, a chunk that is rewritten must not drop out of the list for a moment.
            if (!this.#hasReadAll) onProgress?.(results);
        }
    }

    #forgetOutdated() {
        const { indexes, state } = this.#cache;
        if (state.generation !== this.#generation) this.#chunks.clear();
        this.#generation = state.generation;
        for (const { key, revision } of indexes.sales) {
            if (this.#chunks.get(key)?.entry.revision !== revision) this.#chunks.delete(key);
        }
    }

    #digestMore(signal) {
        const count = Math.min(MOST_STEP_CHUNKS, Math.max(FIRST_STEP_CHUNKS, this.#chunks.size));
        const unread = this.#cache.indexes.sales.filter(({ key }) => !this.#chunks.has(key));
        const keep = ({ fields, ...digest }, entry) =>
            this.#chunks.set(entry.key, { ...digest, entry, texts: fields.map(searchTextOf) });
        return this.#cache.scanDigests(unread.slice(0, count), keep, signal);
    }

    async #collect(terms, limit) {
        const { indexes, state } = this.#cache;
        const chunks = indexes.sales.map(({ key }) => this.#chunks.get(key)).filter(Boolean);
        const termsKey = JSON.stringify(terms);
        const isMatch = terms ? matcherOf(terms) : () => false;
        for (const chunk of chunks) {
            if (chunk.termsKey === termsKey) continue;
            Object.assign(chunk, { termsKey, matches: matchesIn(chunk, isMatch) });
        }
        const hasEverySale = state.completeFrom === BEGINNING_OF_TIME && !state.isBehind;
        const saleCount = hasEverySale ? sizeOf(indexes.sales) : null;
        const searchedCount = sum(chunks, ({ buyerCount }) => buyerCount);
        return {
            terms,
            sales: await this.#newestSales(chunks, limit),
            count: sum(chunks, ({ matches }) => matches.rows.length),
            totalCents: sum(chunks, ({ matches }) => matches.totalCents),
            searchedCount,
            saleCount,
            isReading: chunks.length < indexes.sales.length,
            isComplete: searchedCount === saleCount,
        };
    }

    async #newestSales(chunks, limit) {
        const shown = [];
        let count = 0;
        for (const chunk of chunks) {
            if (count >= limit) break;
            if (chunk.matches.rows.length > 0) shown.push(chunk);
            count += chunk.matches.rows.length;
        }
        const unread = shown.filter(({ matches }) => !matches.sales).map(({ entry }) => entry);
        await this.#cache.scan(unread, (sales, { key }) => {
            const { matches } = this.#chunks.get(key);
            matches.sales = matches.rows.map(row => sales[row]);
        });
        return shown.flatMap(({ matches }) => matches.sales).slice(0, limit);
    }
}
