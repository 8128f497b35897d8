import { askToNotify, onNotificationTap } from "./notifications";

const receivers = new Set();

const randomPart = () => Math.random().toString(36).slice(2);

/** The local Push. Its token is made up, and its payloads come from the backend while the app runs. */
export const Push = {
    requestPermission: askToNotify,
    getToken: async () => `local-${randomPart()}${randomPart()}${randomPart()}`,
    onReceive(listener) {
        receivers.add(listener);
        return () => receivers.delete(listener);
    },
    onOpen: onNotificationTap,
    /** Hands a payload, `{ saleId }`, to the listeners of `onReceive`. Resolves when they have ended. */
    emit: payload => Promise.all([...receivers].map(listener => listener(payload))),
};
