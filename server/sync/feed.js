import { once } from "node:events";
import { endsWithin } from "../jobs.js";
import { CATALOG_JSON, catalogVersion, lastCatalogRead } from "../ledger/catalog.js";
import { changeJson, newestUnreadableAt } from "../ledger/sales.js";

const MOST_PASSED_ON = 500;

const waitForNews = async (shop, hasNews, hungUp) => {
    shop.hints.pollIfDue();
    if (hasNews()) return;
    const waiting = new AbortController();
    const news = once(shop, "news", { signal: waiting.signal }).catch(() => {});
    await endsWithin(shop.timings.longPollMs, Promise.race([news, hungUp]));
    waiting.abort();
};

/**
 * What changed in the ledger after `since`. Sales that are read while the request is open pass
 * through to it whole, which spares the app, and Gumroad, a second read of them.
 */
export const readChanges = async (shop, { since, audit, wait, hasAlerts, hungUp }) => {
    const { ledger } = shop;
    const number = since ? await ledger.numberOf(since) : ledger.lastChange;
    const sales = [];
    const passOn = (read = []) => sales.length < MOST_PASSED_ON && sales.push(...read);
    let isAuditing = false;
    shop.on("news", passOn);
    try {
        if (audit) {
            const auditing = audit === "start" ? shop.audit() : shop.lastAudit;
            isAuditing = !(await endsWithin(shop.timings.answerWithinMs, auditing));
        }
        if (wait) await waitForNews(shop, () => ledger.lastChange > number || hasAlerts(), hungUp);
    } finally {
        shop.off("news", passOn);
    }
    const { rows, ...position } = await ledger.changedAfter("sales", number);
    return {
        changes: rows.map(changeJson),
        ...position,
        sales,
        isAuditing,
        unreadableAt: await newestUnreadableAt(ledger),
        catalogVersion: await catalogVersion(ledger),
        isGumroadReachable: shop.isReachable,
        readAt: shop.newestReadAt && new Date(shop.newestReadAt).toISOString(),
    };
};

/** Products or subscribers: all of them, or with `since` those that changed, gone ones included. */
export const readCatalog = async (shop, table, { since, kept }) => {
    const { ledger } = shop;
    const number = since ? await ledger.numberOf(since) : 0;
    if (!kept) await endsWithin(shop.timings.answerWithinMs, shop.catalog.refresh(table));
    // Subscribers are only as complete as the list of products that they were read by.
    const sources = [...new Set(["products", table])];
    const reads = await Promise.all(sources.map(source => lastCatalogRead(ledger, source)));
    const { rows, ...position } = await ledger.changedAfter(table, number);
    return {
        [table]: rows.filter(row => since || !row.isDeleted).map(CATALOG_JSON[table]),
        ...position,
        isRead: reads.every(Boolean),
        hasUnreadable: reads.some(read => Boolean(read?.hasUnreadable)),
    };
};
