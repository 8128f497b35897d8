/** NetInfo watches Chromium's link type, which can stay the same while the page goes offline. */
export const onConnectionChange = listener => {
    const listening = new AbortController();
    for (const event of ["online", "offline"]) {
        addEventListener(event, () => listener(), { signal: listening.signal });
    }
    return () => listening.abort();
};
