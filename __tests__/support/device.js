import assert from "node:assert/strict";
import { ApiError, createRequest } from "../../src/Api/request.js";
import { createLocks } from "../../src/Device/locks.js";
import { periodStarts } from "../../src/Revenue/periods.js";
import { Cache } from "../../src/Sync/cache.js";
import { readFigures } from "../../src/Sync/figures.js";
import { LiveSync } from "../../src/Sync/live.js";
import { Sync } from "../../src/Sync/sync.js";
import { MemoryStorage } from "./memoryStorage.js";
import { comparable, listedSales, truthOf } from "./truth.js";

/** The app's real cache and sync, with no screens, on storage that outlives a relaunch. */
export class Device {
    storage = new MemoryStorage();
    alerts = [];
    // The app is killed as the reply to this many more requests arrives.
    requestsBeforeKill = Infinity;
    onChange = () => {};

    static async signedIn(stack, shop) {
        return new Device(stack.url, await stack.signIn(shop));
    }

    constructor(baseUrl, token) {
        Object.assign(this, { baseUrl, token });
        this.relaunch();
    }

    relaunch(exclusive = createLocks()) {
        const send = createRequest(this);
        let isKilled = false;
        const request = async (...call) => {
            const reply = isKilled ? null : await send(...call);
            isKilled ||= this.requestsBeforeKill-- === 0;
            if (isKilled) throw new ApiError("offline", "The app was killed.");
            return reply;
        };
        this.request = request;
        this.cache = new Cache({
            storage: this.storage,
            exclusive,
            owner: "seller",
            isOwnerSignedIn: async () => true,
            onChange: () => this.onChange(),
        });
        const onReply = ({ alerts }) => this.alerts.push(...alerts.map(({ saleId }) => saleId));
        this.sync = new Sync({
            cache: this.cache,
            request,
            exclusive,
            retrying: step => step(),
            onReply,
        });
    }

    refresh() {
        return this.sync.refresh();
    }

    /** Keeps the app open until the function that this returns is called. */
    open() {
        const ignore = () => {};
        const live = new LiveSync({
            sync: this.sync,
            exclusive: createLocks(),
            onOffline: ignore,
            onRefresh: ignore,
            onFailure: ignore,
        });
        const listening = live.start();
        return () => {
            live.stop();
            return listening;
        };
    }

    figures() {
        return readFigures(this.cache, periodStarts(Date.now()));
    }

    rows(list) {
        return this.cache.read(async () => {
            const rows = [];
            for (const entry of this.cache.indexes[list]) {
                rows.push(...(await this.cache.rowsOf(entry)));
            }
            return rows;
        });
    }

    /** Every figure is whole and equals the shop's own, and every listed sale is held exactly once. */
    async assertEquals(shop) {
        const figures = await this.figures();
        assert.deepEqual(comparable(figures), truthOf(shop));
        assert.ok(
            [figures.all, figures.mrr].every(({ isComplete }) => isComplete),
            "a figure is incomplete",
        );
        const ids = sales => sales.map(({ id }) => id).sort();
        assert.deepEqual(ids(await this.rows("sales")), ids(listedSales(shop)));
    }
}
