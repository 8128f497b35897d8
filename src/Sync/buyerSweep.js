import { pullBuyers, runsOf } from "./buyers.js";
import { chunkFor, sizeOf, splitEvenly } from "./chunks.js";
import { buyerRoundOf, hasBuyer, LISTS } from "./lists.js";

// Gumroad lists a hundred sales to a page, so passing over fewer than that saves no request.
const LONGEST_GAP = 100;
// Two requests at a time, so that the backend reads for one while the device stores the other.
const REQUESTS_AT_ONCE = 2;
const SALES_PER_REQUEST = 2400;
const ROUND_MS = 30 * 86_400_000;

/**
 * Fetches the buyers whom nobody is waiting to see, newest first: those that the cache lacks, and once
 * a month all of them, as a buyer can be edited or erased and Gumroad tells nobody.
 */
export class BuyerSweep {
    #cache;
    #request;
    // Where requests have failed. Those chunks wait until all the others have had their turn.
    #failedOrders = [];

    constructor(cache, request) {
        this.#cache = cache;
        this.#request = request;
    }

    async hasWork() {
        const state = await this.#cache.read();
        const { number, startedAt } = state.buyerRound;
        if (Math.abs(Date.now() - startedAt) >= ROUND_MS) {
            const buyerRound = { number: number + 1, startedAt: Date.now() };
            await this.#cache.commit(state, "sales", [], () => ({ buyerRound }));
        }
        // Figures come first, unless their import is stuck.
        const isBusy = state.isBehind || (state.progress && !state.problem);
        return !isBusy && this.#dueChunks().length > 0;
    }

    async step() {
        const runs = await this.#cache.read(() => this.#nextRuns());
        const pulls = runs.map(run =>
            pullBuyers(this.#cache, this.#request, run, { spare: true }).catch(error => {
                this.#failedOrders.push(LISTS.sales.orderOf(run[0]));
                throw error;
            }),
        );
        await Promise.allSettled(pulls);
        await Promise.all(pulls);
    }

    #dueChunks() {
        const { indexes, state } = this.#cache;
        return indexes.sales.filter(
            ({ sums }) => sums.lacksBuyers || (sums.buyerRound ?? 0) < state.buyerRound.number,
        );
    }

    async #nextRuns() {
        const { indexes, state } = this.#cache;
        const index = indexes.sales;
        const failed = this.#failedOrders.map(order => index[chunkFor(index, order)]);
        let chunks = this.#dueChunks().filter(entry => !failed.includes(entry));
        if (chunks.length === 0) {
            this.#failedOrders = [];
            chunks = this.#dueChunks();
        }
        const isDue = ({ sale }) => !hasBuyer(sale) || buyerRoundOf(sale) < state.buyerRound.number;
        const due = [];
        for (const entry of chunks) {
            if (due.length + entry.size > REQUESTS_AT_ONCE * SALES_PER_REQUEST) break;
            const start = sizeOf(index.slice(0, index.indexOf(entry)));
            const sales = await this.#cache.rowsOf(entry);
            due.push(...sales.map((sale, row) => ({ sale, position: start + row })).filter(isDue));
            if (runsOf(due, LONGEST_GAP).length > REQUESTS_AT_ONCE) break;
        }
        return runsOf(due, LONGEST_GAP)
            .flatMap(run => splitEvenly(run, SALES_PER_REQUEST))
            .slice(0, REQUESTS_AT_ONCE);
    }
}
