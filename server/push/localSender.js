import { EventEmitter } from "node:events";
import QuickLRU from "quick-lru";
import { DAY_MS } from "../days.js";

const MOST_TOKENS = 10_000;
const MOST_WAITING = 2000;

/**
 * A push sender with no service behind it: alerts wait for a running app to collect them. Each has a
 * rising `number`, and stays until the app names it, as a reply can be lost on its way.
 */
export const createLocalSender = () => {
    const mailboxes = new QuickLRU({ maxSize: MOST_TOKENS, maxAge: DAY_MS });
    const events = new EventEmitter().setMaxListeners(0);
    let lastNumber = 0;
    const waitingFor = token => mailboxes.get(token) ?? [];
    return {
        /** Emits `alert ${token}` when one is waiting for that token. */
        events,
        async send(token, payload) {
            // Following the clock keeps the numbers rising across a restart.
            lastNumber = Math.max(lastNumber + 1, Date.now());
            const alert = { ...payload, number: lastNumber, sentAt: Date.now() };
            mailboxes.set(token, [...waitingFor(token).slice(1 - MOST_WAITING), alert]);
            events.emit(`alert ${token}`);
        },
        has: token => waitingFor(token).length > 0,
        peek: token =>
            waitingFor(token).map(({ sentAt, ...alert }) => ({
                ...alert,
                ageMs: Date.now() - sentAt,
            })),
        /** Drops the alerts up to `number`, or all of them. */
        drop(token, number = Infinity) {
            if (!mailboxes.has(token)) return;
            mailboxes.set(
                token,
                waitingFor(token).filter(alert => alert.number > number),
            );
        },
    };
};
