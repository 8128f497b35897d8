import { FIRST_RETRY_MS } from "../common/retry.js";

export const TIMINGS = {
    // Gumroad takes 15 s to refuse a query that is too wide, and that refusal must be heard.
    requestTimeoutMs: 20_000,
    // A request is sent again only within this window, so that it ends inside the app's 30 s timeout.
    resendWindowMs: 8000,
    firstResendMs: 250,
    firstThrottleMs: 1000,
    taskRetry: { firstMs: FIRST_RETRY_MS, longestMs: 5 * 60_000 },
    // How long a route waits for the budget, or for background work, before it answers anyway.
    answerWithinMs: 2500,
    memberListWaitMs: 30_000,
    longPollMs: 25_000,
    // The rests between rounds, during which a burst of webhooks merges.
    hintRestMs: 1000,
    catalogRestMs: 2000,
    pollMs: 20_000,
    refreshPollMs: 4 * 60_000,
    upkeepMs: 60_000,
};
