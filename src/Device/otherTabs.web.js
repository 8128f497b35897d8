const channel = new BroadcastChannel("sales-dashboard");

/** Says that what is stored under `subject` has changed. */
export const tellOtherTabs = subject => channel.postMessage(subject);

export const onWordFromOtherTabs = (subject, listener) =>
    channel.addEventListener("message", ({ data }) => data === subject && listener());
