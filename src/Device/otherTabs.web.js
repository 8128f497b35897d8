const channel = new BroadcastChannel("sales-dashboard");

/** Says that what is stored under `subject` has changed. */
export const tellOtherTabs = subject => channel.postMessage(subject);

/** Returns the function that stops listening. */
export const onWordFromOtherTabs = (subject, listener) => {
    const onMessage = ({ data }) => data === subject && listener();
    channel.addEventListener("message", onMessage);
    return () => channel.removeEventListener("message", onMessage);
};
