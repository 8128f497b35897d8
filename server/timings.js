import { FIRST_RETRY_MS } from "../common/retry.js";

export const TIMINGS = {
    // Gumroad takes 15 s to refuse a query that is too wide, and that refusal must be heard.
    requestTimeoutMs: 20_000,
    // A request is sent again only within this window, so that it ends inside the app's 30 s timeout.
    resendWindowMs: 8000,
    firstResendMs: 250,
    // A sign-in sends two requests, and each may have to outwait one of the rate limiter's windows.
    signInWaitMs: 12_000,
    // A little over a second, as a request reaches Gumroad a little after it is counted here.
    rateLimitSecondMs: 1010,
    jobRetry: { firstMs: FIRST_RETRY_MS, longestMs: 5 * 60_000 },
    // How long a route waits for the rate limiter, or for background work, before it answers anyway.
    answerWithinMs: 2500,
    // How long the ledger may be known to differ from Gumroad before its figures are estimates.
    staleAfterMs: 2000,
    longPollMs: 25_000,
    webhookCooldownMs: 1000,
    buyerCacheMs: 100_000,
    pollMs: 20_000,
    refreshPollMs: 4 * 60_000,
    upkeepMs: 60_000,
};
