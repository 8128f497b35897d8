import { isoOf } from "../../common/iso.js";
import { parseJson } from "../../common/json.js";
import { hasFields, isBoolean, isText } from "../../common/shapes.js";
import { withBuyerApart } from "../Api/sales.js";

const FORMAT_VERSION = 3;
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
    // Sales before this time are known to differ from Gumroad's, and are being read again.
    staleBefore: null,
    // When the backend last read new sales: by its own clock, and in milliseconds by this device's.
    lastSyncAt: null,
    salesReadAt: null,
    buyerRound: { number: 0, startedAt: Date.now() },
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

/** A first sync that format 1 left unfinished is replayed. */
const fromFormat1 = ({ history, catchUp, replayFrom: _unused, knownId: _alsoUnused, ...kept }) => ({
    ...kept,
    since: history ? LEDGER_START : kept.since,
    isBehind: Boolean(catchUp),
    completeFrom: history ? history.completeFrom : BEGINNING_OF_TIME,
    membersReadAt: kept.subscribers.isRead ? kept.lastSyncAt : null,
});

/** Format 2's estimate ended where the sales that had been read began. */
const fromFormat2 = ({ estimate = null, ...kept }) => ({
    ...emptyState(kept.owner),
    ...kept,
    version: FORMAT_VERSION,
    estimate: estimate && {
        ...estimate,
        to: kept.completeFrom ?? estimate.spans[estimate.spans.length - 1].to,
    },
    salesReadAt: kept.lastSyncAt ? Date.parse(kept.lastSyncAt) : null,
});

const isListState = hasFields({ isRead: isBoolean });
const isState = hasFields({ owner: isText, products: isListState, subscribers: isListState });
const isEntry = hasFields({ size: Number.isInteger, last: isText });
const isRow = hasFields({ id: isText });

export const isIndex = value => Array.isArray(value) && value.every(isEntry);

/** The state in stored text of any released format, or null if it is damaged or from a later one. */
export const readState = text => {
    const state = parseJson(text);
    if (!isState(state)) return null;
    if (state.version === 1) return fromFormat2(fromFormat1(state));
    if (state.version === 2) return fromFormat2(state);
    return state.version === FORMAT_VERSION ? state : null;
};

/** The rows in a stored chunk, or null if it is damaged. Formats 1 and 2 kept a buyer's fields among the sale's. */
export const readRows = text => {
    const rows = parseJson(text);
    if (!Array.isArray(rows) || !rows.every(isRow)) return null;
    return rows.map(row => (row.buyerEmail === undefined ? row : withBuyerApart(row)));
};
