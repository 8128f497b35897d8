import { addWebhook, listWebhooks, removeWebhook, WEBHOOK_EVENTS } from "../gumroad/webhooks.js";
import { allEnded } from "../promises.js";

export const WEBHOOK_PATH = "/hooks/gumroad/";

export const webhookUrlOf = ({ publicUrl }, secret) => publicUrl + WEBHOOK_PATH + secret;

const secretIn = url => url.slice(url.lastIndexOf(WEBHOOK_PATH));

const hasSameSecret = (hook, url) => hook.url.endsWith(secretIn(url));

/** Ours has either our secret, at an old address, or our address, with an old secret. */
const isOurs = (hook, url) =>
    hasSameSecret(hook, url) || hook.url.startsWith(url.replace(secretIn(url), WEBHOOK_PATH));

const ensureOne = async (send, event, url) => {
    const ours = (await listWebhooks(send, event)).filter(hook => isOurs(hook, url));
    const kept = ours.find(hook => hook.url === url);
    if (!kept && !(await addWebhook(send, event, url))) return false;
    for (const hook of ours) if (hook !== kept) await removeWebhook(send, hook.id);
    return true;
};

/**
 * Leaves exactly one webhook for each event, at `url`. False if Gumroad refuses that address.
 * An add whose answer was lost may have landed, so each try starts from the list.
 */
export const ensureWebhooks = async (send, url) => {
    const [first, ...others] = WEBHOOK_EVENTS;
    if (!(await ensureOne(send, first, url))) return false;
    await allEnded(others.map(event => ensureOne(send, event, url)));
    return true;
};

/** Goes by the secret alone, as the seller may already have signed in again and been given another. */
export const removeWebhooks = async (send, url) => {
    for (const event of WEBHOOK_EVENTS) {
        for (const hook of await listWebhooks(send, event)) {
            if (hasSameSecret(hook, url)) await removeWebhook(send, hook.id);
        }
    }
};
