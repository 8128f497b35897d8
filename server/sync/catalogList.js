import { hasPassed } from "../days.js";
import { pagesFrom } from "../gumroad/replies.js";
import { Priority } from "../gumroad/share.js";
import { forEachAtOnce } from "../jobs.js";
import { finishCatalogRead, lastCatalogRead, writeCatalog } from "../ledger/catalog.js";

const MOST_PAGES_OF_A_SHORT_LIST = 10;
// Polls come every four minutes, so a long list is read again within fifteen.
const LONG_LIST_REST_MS = 10 * 60_000;
const SOURCES_AT_ONCE = 4;

const isShort = lastRead => lastRead?.pages <= MOST_PAGES_OF_A_SHORT_LIST;

/**
 * Reads the whole list of one seller's products, or subscribers, into `table`.
 * `getSources` gives the ids that `getPage` lists by: the memberships, for subscribers.
 */
export class CatalogList {
    #unfinished = null;

    constructor({ gumroad, ledger, tasks }, { table, checks, getSources, getPage }) {
        Object.assign(this, { gumroad, ledger, table, getSources, getPage });
        this.task = tasks.add({ name: `Reading ${table}`, checks }, () => this.#read());
    }

    lastRead() {
        return lastCatalogRead(this.ledger, this.table);
    }

    /** Resolves when the list has been read whole at least once. */
    async readOnce() {
        if (!(await this.lastRead())) await this.task.join();
    }

    /** Reads a short list again. A long one is read in the background, if it has rested. */
    async refresh() {
        const lastRead = await this.lastRead();
        if (isShort(lastRead)) return this.task.run();
        if (lastRead && hasPassed(lastRead.readAt, LONG_LIST_REST_MS)) this.task.join();
    }

    async #begin() {
        const sources = await this.getSources();
        return {
            readNo: this.gumroad.nextReadNo(),
            readAt: Date.now(),
            pages: 0,
            hasUnreadable: false,
            nextKeys: new Map(sources.map(source => [source, null])),
        };
    }

    /** After a failure a long list goes on from the page that failed, and a short one starts afresh. */
    async #read() {
        const lastRead = await this.lastRead();
        if (!this.#unfinished || isShort(lastRead)) this.#unfinished = await this.#begin();
        const read = this.#unfinished;
        const isAwaited = !lastRead || isShort(lastRead);
        const send = this.gumroad.sender(isAwaited ? Priority.WATCHED : Priority.BACKGROUND);
        await forEachAtOnce([...read.nextKeys], SOURCES_AT_ONCE, async ([source, firstKey]) => {
            for await (const page of pagesFrom(firstKey, key => this.getPage(send, source, key))) {
                await writeCatalog(this.ledger, this.table, page);
                read.pages++;
                read.hasUnreadable ||= page.hasUnreadable;
                read.nextKeys.set(source, page.nextKey);
            }
            read.nextKeys.delete(source);
        });
        await finishCatalogRead(this.ledger, this.table, read);
        this.#unfinished = null;
    }
}
