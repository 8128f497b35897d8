export const TIMINGS = {
    // A try that starts at the end of the retry window still ends inside the app's 30 s timeout.
    requestTimeoutMs: 8000,
    retryWindowMs: 12_000,
    firstRetryMs: 250,
    firstThrottleMs: 1000,
    // How long a route waits for the budget, or for background work, before it answers anyway.
    answerWithinMs: 2500,
    longPollMs: 25_000,
    // The rests between rounds, during which a burst of webhooks merges.
    hintRestMs: 1000,
    catalogRestMs: 2000,
    pollMs: 20_000,
    slowPollMs: 5 * 60_000,
    upkeepMs: 60_000,
};
