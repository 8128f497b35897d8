import assert from "node:assert/strict";
import { ApiError, createRequest } from "../../src/Api/request.js";
import { createLocks } from "../../src/Device/locks.js";
import { takeTurnToListen } from "../../src/Device/otherTabs.js";
import { readFigures } from "../../src/Sync/figures.js";
import { Sync } from "../../src/Sync/sync.js";
import { MemoryStorage } from "./memoryStorage.js";
import { eventually } from "./stack.js";
import { comparable, listedSales, truthOf } from "./truth.js";

const QUICK_RETRY = { firstMs: 20, longestMs: 150 };

/** Unlike a browser's, Node's fetch can leave a compressed reply pending for good once it is aborted. */
const untilAborted = (reply, { signal }) =>
    new Promise((resolve, reject) => {
        const giveUp = () => reject(new ApiError("offline", "The app was closed."));
        signal.addEventListener("abort", giveUp);
        reply.then(resolve, reject).finally(() => signal.removeEventListener("abort", giveUp));
    });

/** The app's real cache and sync, with no screens, on storage that outlives a relaunch. */
export class Device {
    storage = new MemoryStorage();
    exclusive = createLocks();
    owner = "seller";
    isOpen = false;
    isOffline = false;
    alerts = [];
    // Each problem that the app has shown, and null for each time that it cleared.
    problems = [];
    // The app is killed as the reply to this many more requests arrives.
    requestsBeforeKill = Infinity;
    onChange = () => {};

    /** A closed app, with nothing cached, of a seller whose import has ended. */
    static async signedIn(stack, shop) {
        return new Device(stack, await stack.signInAndImport(shop));
    }

    /** `details` stand in for the members above. */
    constructor(stack, token, details) {
        Object.assign(this, { baseUrl: stack?.url, token, ...details });
        stack?.devices.push(this);
        this.#launch();
    }

    get cache() {
        return this.sync.cache;
    }

    #launch() {
        const send = createRequest(this);
        this.request = send;
        const sync = new Sync({
            storage: this.storage,
            exclusive: this.exclusive,
            owner: this.owner,
            isOwnerSignedIn: async () => true,
            retry: QUICK_RETRY,
            takeTurnToListen,
            request: async (path, options) => {
                const reply = this.isOffline
                    ? null
                    : await untilAborted(send(path, options), options);
                const isKilled = this.requestsBeforeKill-- === 0;
                if (isKilled) sync.stop();
                if (isKilled || this.isOffline) throw new ApiError("offline", "No connection.");
                return reply;
            },
            onChange: lists => this.onChange(lists),
            onAlert: ({ saleId }) => this.alerts.push(saleId),
            onProblem: problem => {
                if (problem?.cause !== this.problems.at(-1)?.cause) this.problems.push(problem);
            },
        });
        this.sync = sync;
    }

    open() {
        if (!this.isOpen) this.refreshed = this.sync.start();
        this.isOpen = true;
        return this;
    }

    /** Closes the app, and forgets all that it held in memory. */
    async close() {
        this.isOpen = false;
        await this.sync.stop();
        this.#launch();
    }

    /** Refreshes, opening the app for just that long if it is closed. Resolves with its problem. */
    async refresh() {
        if (this.isOpen) return this.sync.refresh();
        const problem = await this.open().refreshed;
        await this.close();
        return problem;
    }

    /** Takes what the ledger holds, with no read of Gumroad. */
    async pull() {
        while ((await this.sync.pull()).hasMore);
    }

    figures() {
        return readFigures(this.cache);
    }

    async certainties() {
        const { today, month, all, mrr } = await this.figures();
        return [today, month, all, mrr].map(({ certainty }) => certainty);
    }

    rows(list) {
        const { cache } = this;
        return cache.read(async () => {
            const rows = [];
            for (const entry of cache.indexes[list]) rows.push(...(await cache.rowsOf(entry)));
            return rows;
        });
    }

    /** Every figure is exact and equals the shop's own, and every listed sale is held exactly once. */
    async assertEquals(shop) {
        assert.deepEqual(comparable(await this.figures()), truthOf(shop));
        assert.deepEqual(await this.certainties(), ["exact", "exact", "exact", "exact"]);
        await this.assertHoldsEachSaleOnce(shop);
    }

    async assertHoldsEachSaleOnce(shop) {
        const ids = sales => sales.map(({ id }) => id).sort();
        assert.deepEqual(ids(await this.rows("sales")), ids(listedSales(shop)));
    }

    comesToEqual(shop, withinMs) {
        return eventually(() => this.assertEquals(shop), withinMs);
    }

    async assertHasBuyers(shop) {
        // The index answers first, as tests ask this many times a second.
        const index = await this.cache.read(() => this.cache.indexes.sales);
        assert.ok(!index.some(({ sums }) => sums.lacksBuyers), "Some sales lack their buyers.");
        for (const { id, buyer } of await this.rows("sales")) {
            assert.equal(buyer?.email, shop.salesById.get(id).buyer.email);
        }
    }
}
