import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { mergeRuns } from "../../common/mergeRuns.js";
import {
    getProduct,
    getProductsPage,
    getSubscriber,
    getSubscribersPage,
} from "../gumroad/catalog.js";
import { pagesFrom } from "../gumroad/replies.js";
import {
    finishCatalogRead,
    lastCatalogRead,
    memberships,
    writeProducts,
    writeSubscribers,
} from "../ledger/catalog.js";

const MOST_FOREGROUND_PAGES = 10;
const BACKGROUND_EVERY_MS = 15 * 60_000;
const MEMBERSHIPS_AT_ONCE = 4;
const MOST_NAMED = 5000;
const SUBSCRIBERS_PER_PAGE = 100;

const WRITERS = { products: writeProducts, subscribers: writeSubscribers };

/** Keeps one seller's products and subscribers current, reading only what was named where it can. */
export class Catalog {
    #productIds = new Set();
    #subscriptionIds = new Set();
    #underWay = {};
    #startedAt = {};

    constructor(shop) {
        this.shop = shop;
    }

    /** Resolves when `table` is as fresh as a refresh makes it. A long list is read in the background. */
    async refresh(table) {
        const last = await lastCatalogRead(this.shop.ledger, table);
        if (!last) return this.#underWay[table] ?? this.#readAll(table);
        if (last.pages <= MOST_FOREGROUND_PAGES) return this.#readAll(table);
        const restedMs = Date.now() - Math.max(last.readAt, this.#startedAt[table] ?? 0);
        if (!this.#underWay[table] && restedMs >= BACKGROUND_EVERY_MS) this.#readAll(table);
    }

    async readEverything() {
        await this.#readAll("products");
        await this.#readAll("subscribers");
    }

    noteSales(changes) {
        for (const { before, row } of changes) {
            this.#productIds.add(row.productId);
            if (!before && row.subscriptionId) this.#subscriptionIds.add(row.subscriptionId);
        }
        if (changes.length > 0) this.shop.jobs.start("A catalog update", this.#readNamed());
    }

    noteSubscription(id) {
        if (this.#subscriptionIds.size < MOST_NAMED) this.#subscriptionIds.add(id);
        this.shop.jobs.start("A catalog update", this.#readNamed());
    }

    #fullReads = {
        products: mergeRuns(() =>
            this.#readWhole("products", send => [key => getProductsPage(send, key)]),
        ),
        subscribers: mergeRuns(async () => {
            if (!(await lastCatalogRead(this.shop.ledger, "products"))) {
                await this.refresh("products");
            }
            const ids = await memberships(this.shop.ledger).pluck("id");
            await this.#readWhole("subscribers", send =>
                ids.map(id => key => getSubscribersPage(send, id, key)),
            );
        }),
    };

    #readAll(table) {
        this.#startedAt[table] = Date.now();
        const read = this.#fullReads[table]().finally(() => {
            if (this.#underWay[table] === read) this.#underWay[table] = null;
        });
        this.#underWay[table] = read;
        return this.shop.jobs.start(`Reading ${table}`, read);
    }

    async #write(table, page) {
        const { ledger } = this.shop;
        const before = ledger.lastChange;
        await WRITERS[table](ledger, page);
        if (ledger.lastChange > before) this.shop.emit("news");
    }

    async #readWhole(table, pageReaders) {
        const read = { readNo: this.shop.transport.nextReadNo(), pages: 0, hasUnreadable: false };
        await pLimit(MEMBERSHIPS_AT_ONCE).map(
            pageReaders(this.shop.taperingSender()),
            async readPage => {
                for await (const page of pagesFrom(null, readPage)) {
                    read.pages++;
                    read.hasUnreadable ||= page.hasUnreadable;
                    await this.#write(table, page);
                }
            },
        );
        await finishCatalogRead(this.shop.ledger, table, read);
        this.shop.emit("news");
    }

    #readNamed = mergeRuns(async () => {
        const { ledger, jobs, timings } = this.shop;
        const productIds = this.#productIds;
        const subscriptionIds = this.#subscriptionIds;
        this.#productIds = new Set();
        this.#subscriptionIds = new Set();
        try {
            const send = this.shop.taperingSender();
            // A test subscription has no charge in the ledger, and Gumroad answers for it by id alone.
            const charges = await ledger.whereIn("sales", "subscriptionId", [...subscriptionIds]);
            const members = new Map(charges.map(sale => [sale.subscriptionId, sale.productId]));
            await this.#readProducts(send, new Set([...productIds, ...members.values()]));
            await this.#readSubscribers(send, members);
        } catch (error) {
            if (error.isPassing) {
                for (const id of productIds) this.#productIds.add(id);
                for (const id of subscriptionIds) this.#subscriptionIds.add(id);
            }
            throw error;
        }
        await sleep(timings.catalogRestMs, null, { signal: jobs.signal });
    });

    async #readProducts(send, ids) {
        const last = await lastCatalogRead(this.shop.ledger, "products");
        if (ids.size > last?.pages) return this.#readAll("products");
        for (const id of ids) await this.#write("products", await getProduct(send, id));
    }

    /** `members` maps subscription ids to product ids. Instalment plans are not memberships. */
    async #readSubscribers(send, members) {
        for (const productId of await memberships(this.shop.ledger).pluck("id")) {
            const unread = new Set([...members.keys()].filter(id => members.get(id) === productId));
            // New members head the list, where one page does the work of a hundred reads by id.
            let pagesLeft = unread.size > 2 ? Math.ceil(unread.size / SUBSCRIBERS_PER_PAGE) : 0;
            const pages = pagesFrom(null, key => getSubscribersPage(send, productId, key));
            for await (const page of pagesLeft > 0 ? pages : []) {
                await this.#write("subscribers", page);
                for (const { id } of page.rows) unread.delete(id);
                if (--pagesLeft === 0) break;
            }
            for (const id of unread) {
                await this.#write("subscribers", await getSubscriber(send, id));
            }
        }
    }
}
