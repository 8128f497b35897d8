import { isoOf } from "../../common/iso.js";
import { parseJson } from "../../common/json.js";

const FORMAT_VERSION = 2;
const UNREAD_LIST = { since: null, isRead: false, hasUnreadable: false };

export const LEDGER_START = "0";
export const NO_PROBLEM_KEY = "none";
export const BEGINNING_OF_TIME = isoOf(0);

/** What the cache knows besides its rows. */
export const emptyState = owner => ({
    version: FORMAT_VERSION,
    owner,
    generation: `${Date.now()}${Math.random()}`,
    revision: 0,
    nextChunk: 0,
    // The ledger position that has been applied, and whether it is known to leave sales out.
    since: LEDGER_START,
    isBehind: false,
    // Every sale from this time on is held. Until all are, the backend's estimate and progress.
    completeFrom: null,
    estimate: null,
    progress: null,
    unreadableAt: null,
    lastSyncAt: null,
    // What the backend last said it could not check.
    problem: null,
    problemKey: NO_PROBLEM_KEY,
    // The number of the last alert that any tab has shown.
    lastAlert: 0,
    catalogVersion: null,
    membersReadAt: null,
    products: UNREAD_LIST,
    subscribers: UNREAD_LIST,
});

/** Its rows and indexes are as format 2 has them. A first sync that it left unfinished is replayed. */
const fromFormat1 = ({ history, catchUp, replayFrom: _unused, knownId: _alsoUnused, ...kept }) => ({
    ...emptyState(kept.owner),
    ...kept,
    version: FORMAT_VERSION,
    since: history ? LEDGER_START : kept.since,
    isBehind: Boolean(catchUp),
    completeFrom: history ? history.completeFrom : BEGINNING_OF_TIME,
    membersReadAt: kept.subscribers.isRead ? kept.lastSyncAt : null,
});

/** The state in stored text of any released format, or null if it is damaged or from a later one. */
export const readState = text => {
    const state = parseJson(text);
    if (state?.version === 1 && state.subscribers) return fromFormat1(state);
    return state?.version === FORMAT_VERSION ? state : null;
};
