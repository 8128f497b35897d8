import { setTimeout as sleep } from "node:timers/promises";
import { endsWithin } from "../promises.js";

// During an import, pages that land this close together reach an app in one reply.
const IMPORT_BATCH_MS = 150;

/** Resolves at the first of `events`, each an emitter, a name and maybe a test, or with `until`. */
const firstOf = async (events, until) => {
    const stops = [];
    const heard = new Promise(resolve => {
        for (const [emitter, name, isWanted = () => true] of events) {
            const listener = () => isWanted() && resolve();
            emitter.on(name, listener);
            stops.push(() => emitter.off(name, listener));
        }
    });
    await until(heard);
    for (const stop of stops) stop();
};

/**
 * Holds a request for changes until there is something to answer it with: with `wait`, any change
 * after `number`, another problem or an alert; with `refreshed`, that promise.
 */
export const holdRequest = async (
    { seller, sessions, mailboxes, timings },
    { session, query, raw },
    { number, refreshed },
) => {
    const { ledger, feed, worker } = seller;
    const seenKey = query.problemKey ?? feed.problemKey;
    const hasNews = () =>
        query.wait &&
        (ledger.lastChange > number ||
            feed.problemKey !== seenKey ||
            mailboxes.has(session.pushToken));
    if (hasNews() || !(query.wait || refreshed)) return;
    const events = [
        [ledger.events, "change", hasNews],
        [worker, "problem", hasNews],
        [mailboxes.events, `alert ${session.pushToken}`, hasNews],
        [sessions, `changed ${session.tokenHash}`],
        [raw.socket, "close"],
    ];
    await firstOf(events, heard =>
        refreshed
            ? endsWithin(timings.answerWithinMs, Promise.race([heard, refreshed]))
            : endsWithin(timings.longPollMs, heard),
    );
    if (!ledger.isImported) await sleep(IMPORT_BATCH_MS);
};
