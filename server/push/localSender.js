import { EventEmitter } from "node:events";
import QuickLRU from "quick-lru";

const KEEP_MS = 2 * 60_000;
const MOST_TOKENS = 10_000;
const MOST_WAITING = 5000;

/** A push sender with no service behind it: alerts wait briefly for a running app to collect them. */
export const createLocalSender = () => {
    const mailboxes = new QuickLRU({ maxSize: MOST_TOKENS, maxAge: KEEP_MS });
    const events = new EventEmitter().setMaxListeners(0);
    return {
        /** Emits `alert ${token}` when one is waiting for that token. */
        events,
        async send(token, payload) {
            const waiting = mailboxes.get(token) ?? [];
            if (waiting.length < MOST_WAITING) waiting.push(payload);
            mailboxes.set(token, waiting);
            events.emit(`alert ${token}`);
        },
        has: token => mailboxes.has(token),
        collect(token) {
            const waiting = mailboxes.get(token) ?? [];
            mailboxes.delete(token);
            return waiting;
        },
    };
};
