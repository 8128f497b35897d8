import { fetchCatalog } from "../Api/catalog.js";
import { fetchChanges } from "../Api/sales.js";
import { inRound } from "./buyers.js";
import { NO_PROBLEM_KEY } from "./state.js";

/**
 * What a reply says of the ledger holds for the cache only once its last page is stored. The estimate and
 * the progress hold at once, as a slow device may not reach a last page until the import has ended.
 */
const statusIn = (reply, before) =>
    reply.hasMore
        ? { isBehind: true, estimate: reply.estimate ?? before.estimate, progress: reply.progress }
        : {
              isBehind: reply.isCatchingUp,
              completeFrom: reply.completeFrom ?? before.completeFrom,
              estimate: reply.estimate,
              progress: reply.progress,
              unreadableAt: reply.unreadableAt,
              staleBefore: reply.staleBefore,
              ...(reply.readAt &&
                  reply.readAt !== before.lastSyncAt && {
                      lastSyncAt: reply.readAt,
                      salesReadAt: Date.now() - reply.readAgeMs,
                  }),
          };

/** Stores the page that follows `since`. Resolves with false if the cache is no longer at that position. */
const storePage = async ({ cache, alerts }, asked, since, reply) => {
    let stored = asked;
    const patchOf = state => {
        stored = state;
        const told = {
            lastAlert: Math.max(state.lastAlert, ...reply.alerts.map(({ number }) => number)),
        };
        // A refresh, or another tab, may have moved on while this request waited.
        if (state.since !== since) return told;
        return {
            ...told,
            since: reply.since,
            problem: reply.problem,
            problemKey: reply.problemKey,
            ...statusIn(reply, state),
        };
    };
    const sales = [...reply.changes, ...inRound(asked, reply.sales)];
    try {
        await cache.commit(asked, "sales", sales, patchOf);
    } finally {
        alerts.tell(reply.alerts, stored);
    }
    return stored.since === since;
};

/** Stores the ledger's changes, each page with its position. The last reply `hasMore` if it was overtaken. */
export const pullChanges = async ({ cache, request, alerts }, query) => {
    const asked = await cache.read();
    let { since } = asked;
    // A refresh names no problem, so that an app that has just opened hears at once of one that stands.
    const problemKey = query.audit === "start" ? NO_PROBLEM_KEY : asked.problemKey;
    const lastAlert = String(alerts.lastToldOf(asked));
    let reply = await fetchChanges(request, { ...query, since, problemKey, lastAlert });
    const { isAuditing } = reply;
    for (;;) {
        // The next page is fetched while this one is stored.
        const next = reply.hasMore
            ? fetchChanges(request, { since: reply.since, lastAlert })
            : null;
        next?.catch(() => {});
        const isInStep = await storePage({ cache, alerts }, asked, since, reply);
        if (!next || !isInStep) return { ...reply, isAuditing, hasMore: !isInStep };
        since = reply.since;
        reply = await next;
    }
};

const pullList = async (cache, request, list) => {
    for (let hasMore = true; hasMore;) {
        const asked = await cache.read();
        const reply = await fetchCatalog(request, list, asked[list].since);
        const { since, hasUnreadable } = reply;
        const isRead = reply.isRead && (asked[list].isRead || !reply.hasMore);
        const { trackedSince } = reply.hasMore ? asked[list] : reply;
        await cache.commit(asked, list, reply[list], () => ({
            [list]: { since, isRead, hasUnreadable, trackedSince },
        }));
        hasMore = reply.hasMore;
    }
};

/** Brings products and subscribers level with what a reply of `pullChanges` says of them. */
export const pullCatalog = async (cache, request, { catalogVersion, membersReadAt }) => {
    const state = await cache.read();
    const isNewlyPriced = membersReadAt !== null && state.membersReadAt === null;
    if (catalogVersion !== state.catalogVersion || isNewlyPriced) {
        // Subscribers have no amounts until the backend has read the charges that price them.
        const lists = membersReadAt ? ["products", "subscribers"] : ["products"];
        const pulls = lists.map(list => pullList(cache, request, list));
        // If one fails, the other must end before a retry starts it again.
        await Promise.allSettled(pulls);
        await Promise.all(pulls);
    }
    await cache.commit(state, "subscribers", [], before => ({
        catalogVersion,
        membersReadAt: membersReadAt ?? before.membersReadAt,
    }));
};
