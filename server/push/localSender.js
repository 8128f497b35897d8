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
    // Starting from the clock keeps the numbers rising across a restart.
    const mailboxOf = token => mailboxes.get(token) ?? { alerts: [], lastNumber: Date.now() };
    return {
        /** Emits `alert ${token}` when one is waiting for that token. */
        events,
        async send(token, payload) {
            const { alerts, lastNumber } = mailboxOf(token);
            const alert = { ...payload, number: lastNumber + 1, sentAt: Date.now() };
            mailboxes.set(token, {
                alerts: [...alerts.slice(1 - MOST_WAITING), alert],
                lastNumber: alert.number,
            });
            events.emit(`alert ${token}`);
        },
        has: token => mailboxOf(token).alerts.length > 0,
        peek: token =>
            mailboxOf(token).alerts.map(({ sentAt, ...alert }) => ({
                ...alert,
                ageMs: Date.now() - sentAt,
            })),
        clear: token => mailboxes.delete(token),
        /** Drops the alerts up to `number`, which the app has shown. */
        confirm(token, number) {
            if (!token) return;
            const { alerts, lastNumber } = mailboxOf(token);
            // A number that is still to come was given out before the clock was set back.
            const step = number > lastNumber ? number - lastNumber + alerts.length : 0;
            mailboxes.set(token, {
                alerts: alerts
                    .map(alert => ({ ...alert, number: alert.number + step }))
                    .filter(alert => alert.number > number),
                lastNumber: lastNumber + step,
            });
        },
    };
};
