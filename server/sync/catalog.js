import PQueue from "p-queue";
import { hasPassed } from "../days.js";
import { getProductsPage, getSubscriber, getSubscribersPage } from "../gumroad/catalog.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { pagesFrom } from "../gumroad/replies.js";
import { memberships, writeCatalog } from "../ledger/catalog.js";
import { finishListRead, lastListRead, unreadMemberships } from "../ledger/listReads.js";
import { createTurns } from "../promises.js";

const PRODUCTS = { name: "Reading products", subject: "products" };
const PRODUCT = { name: "Looking up a product", subject: "products" };
const MEMBERSHIPS = { name: "Listing memberships", subject: "members" };
const MEMBERS = { name: "Reading a membership", subject: "members" };
const MEMBER = { name: "Reading a member", subject: "members" };

const LISTS_AT_ONCE = 24;
const MEMBERS_AT_ONCE = 8;
// With more than this waiting to be read one by one, the lists are read instead.
const MOST_WAITING_MEMBERS = 200;
const LONG_LIST_PAGES = 50;
// An open app refreshes every four minutes, so a long list is still read within fifteen.
const LONG_LIST_COOLDOWN_MS = 10 * 60_000;

const inTurn = createTurns();

/** Keeps one seller's products and subscribers current. Each list, and each member, is a job of its own. */
export class Catalog {
    #parts;
    #startedAt = {};
    #lists = new PQueue({ concurrency: LISTS_AT_ONCE });
    #members = new PQueue({ concurrency: MEMBERS_AT_ONCE });

    constructor({ gumroad, ledger, worker }) {
        this.#parts = { gumroad, ledger, worker };
    }

    /** Starts on the lists that have never been read. */
    async resume() {
        const { ledger, worker } = this.#parts;
        if (!(await lastListRead(ledger, "products")) && !worker.has(PRODUCTS)) {
            this.#readProducts();
        }
        await this.#readNewMemberships();
    }

    /** Reads all "products" or "subscribers" again. Rejects if a list fails. */
    async read(table, priority) {
        const { ledger, worker } = this.#parts;
        this.#startedAt[table] = Date.now();
        if (table === "products") return this.#readProducts(priority);
        // The first read of the members is joined, as an app opens just after it has begun.
        const isFirst = !(await lastListRead(ledger, table));
        worker.promote(MEMBERS, priority);
        const lists = isFirst ? [] : await this.#readMemberships(priority);
        // The products may name a membership that is new.
        await worker.settled(PRODUCTS);
        await worker.settled(MEMBERS);
        await Promise.all(lists);
    }

    /** Like `read`, but passes over a long list that is being read, or was lately. */
    async readUnlessLong(table, priority) {
        const last = await lastListRead(this.#parts.ledger, table);
        const isLong = last?.pages >= LONG_LIST_PAGES;
        const startedAt = Math.max(this.#startedAt[table] ?? 0, last?.readAt);
        if (!isLong || hasPassed(startedAt, LONG_LIST_COOLDOWN_MS)) {
            await this.read(table, priority);
        }
    }

    /** A new sale can name a product that is new or renamed, and a charge can change how its member stands. */
    noteNewSales(sales) {
        const { ledger, worker } = this.#parts;
        for (const [id, name] of new Map(sales.map(sale => [sale.productId, sale.productName]))) {
            worker.run(PRODUCT, { id }, async () => {
                const isKnown = await ledger.from("products").where({ id, name }).first();
                if (!isKnown) this.#readProducts(Priority.INTERACTIVE);
            });
        }
        for (const { subscriptionId } of sales) if (subscriptionId) this.readMember(subscriptionId);
    }

    readMember(id) {
        const { gumroad, ledger, worker } = this.#parts;
        const priority = Priority.INTERACTIVE;
        if (this.#members.size >= MOST_WAITING_MEMBERS) return void this.#readMemberships(priority);
        const askedAt = gumroad.nextReadSequence();
        const enqueue = run => this.#members.add(run);
        worker.run(MEMBER, { id, priority, enqueue }, async ({ send }) => {
            const member = await ledger.from("subscribers").where({ id }).first();
            if (member?.readSequence > askedAt) return;
            // Gumroad answers by id for a test subscription and an instalment plan too.
            const known =
                member ?? (await ledger.from("sales").where({ subscriptionId: id }).first());
            if (!known || !(await memberships(ledger).where({ id: known.productId }).first())) {
                return;
            }
            await writeCatalog(ledger, "subscribers", await getSubscriber(send, id));
        });
    }

    #readProducts(priority) {
        const readList = this.#listReader({ table: "products" }, getProductsPage);
        return this.#parts.worker.run(PRODUCTS, { priority }, job =>
            readList(job, () => this.#readNewMemberships(job.priority)),
        );
    }

    /** Resolves, once they have begun, with the reads of the memberships' lists. */
    #readMemberships(priority) {
        const { ledger, worker } = this.#parts;
        return worker.run(MEMBERSHIPS, { priority }, async job =>
            (await memberships(ledger).pluck("id")).map(id =>
                this.#readMembership(id, job.priority),
            ),
        );
    }

    async #readNewMemberships(priority) {
        const { ledger, worker } = this.#parts;
        for (const id of await unreadMemberships(ledger)) {
            if (!worker.has(MEMBERS, id)) this.#readMembership(id, priority);
        }
    }

    #readMembership(productId, priority) {
        const getPage = (send, key) => getSubscribersPage(send, productId, key);
        const options = { id: productId, priority, enqueue: run => this.#lists.add(run) };
        const readList = this.#listReader({ table: "subscribers", productId }, getPage);
        return this.#parts.worker.run(MEMBERS, options, readList);
    }

    /** The work of reading one list. When it is tried again, it goes on from the page that failed. */
    #listReader(list, getPage) {
        const { gumroad, ledger } = this.#parts;
        let read;
        let nextKey = null;
        return async ({ send, noteProgress }, afterPage) => {
            if (!nextKey) {
                const readSequence = gumroad.nextReadSequence();
                read = { readSequence, readAt: Date.now(), pages: 0, hasUnreadable: false };
            }
            for await (const page of pagesFrom(nextKey, key => getPage(send, key))) {
                await inTurn(() => writeCatalog(ledger, list.table, page));
                await afterPage?.();
                read.pages++;
                read.hasUnreadable ||= page.hasUnreadable;
                nextKey = page.nextKey;
                if (nextKey) noteProgress();
            }
            // Only a member's own record says when they left.
            for (const id of await finishListRead(ledger, list, read)) this.readMember(id);
        };
    }
}
