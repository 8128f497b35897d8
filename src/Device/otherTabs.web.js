const channel = new BroadcastChannel("sales-dashboard");

/** Says that what is stored under `subject` has changed. */
export const tellOtherTabs = subject => channel.postMessage(subject);

/** Returns the function that stops listening. */
export const onWordFromOtherTabs = (subject, listener) => {
    const onMessage = ({ data }) => data === subject && listener();
    channel.addEventListener("message", onMessage);
    return () => channel.removeEventListener("message", onMessage);
};

// Longer than one long poll, and short enough for a sale to alert within a minute.
const LONGEST_WAIT_MS = 40_000;

/**
 * Hidden tabs take turns to listen, as a browser allows few connections to one host. A tab that has been
 * frozen never ends its turn, so the others wait only so long, and one that is shown does not wait.
 */
export const takeTurnToListen = listen => {
    if (document.visibilityState === "visible") return listen();
    return navigator.locks
        .request("listen", { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }, () => listen())
        .catch(error => (error.name === "TimeoutError" ? listen() : Promise.reject(error)));
};
