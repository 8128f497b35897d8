import pRetry from "p-retry";
import { parseJson } from "../../common/json.js";
import { Budget } from "./budget.js";
import { GumroadError, KeptWaiting } from "./errors.js";

const RETRIES = 3;
const BAD_GRANTS = new Set(["invalid_grant", "invalid_request"]);

const throttled = () => new GumroadError("throttled", "Gumroad is limiting requests.");

const failureOf = ({ status, headers }, text, json) => {
    if (status === 429) return throttled();
    // Cloudflare's pages and a wrong client secret are 401s too, and must sign nobody out.
    if (status === 401 && (text === "" || /invalid_token/.test(headers.get("www-authenticate")))) {
        return new GumroadError("deadToken", "Gumroad no longer accepts this token.");
    }
    if (json?.error === "invalid_client" || json?.error === "unauthorized_client") {
        return new GumroadError("unexpected", "Gumroad refused this server's client id or secret.");
    }
    if (status === 400 && BAD_GRANTS.has(json?.error)) {
        return new GumroadError("badGrant", "Gumroad refused the sign-in code.");
    }
    if (status === 400 && /^Query timed out/.test(json?.error)) {
        return new GumroadError("queryTimeout", "Gumroad's query timed out.");
    }
    if (status >= 500 || !json) {
        return new GumroadError("unreachable", `Gumroad answered ${status} without data.`);
    }
    const isAnswer = status === 200 || (status === 404 && json.success === false);
    return isAnswer ? null : new GumroadError("unexpected", `Gumroad answered ${status}.`);
};

/** Sends every request to Gumroad: within the budget, with a timeout, and again after a passing fault. */
export class Transport {
    #stop = new AbortController();

    constructor({ apiUrl, requestsPerMinute, timings, lastReadNo }) {
        Object.assign(this, { apiUrl, timings, lastReadNo });
        this.budget = new Budget(requestsPerMinute, timings.firstThrottleMs);
    }

    /** Reads are numbered as they begin, so that a slow reply never overwrites a newer one. */
    nextReadNo() {
        return ++this.lastReadNo;
    }

    /**
     * Resolves with `{ json, readNo }`. `signal` ends the wait for the budget, not a request in flight.
     * `isRepeatable: false` is for a call that takes effect each time it arrives.
     */
    async send({ owner, isBulk, signal, isRepeatable = true, ...request }) {
        const { firstRetryMs, retryWindowMs } = this.timings;
        await this.#takeTurn({ owner, isBulk, signal: signal ?? this.#stop.signal });
        const retryUntil = performance.now() + retryWindowMs;
        return pRetry(
            async attempt => {
                if (attempt > 1) {
                    const leftMs = Math.max(1, Math.ceil(retryUntil - performance.now()));
                    await this.#takeTurn({ owner, signal: AbortSignal.timeout(leftMs) });
                }
                return this.#sendOnce(request);
            },
            {
                retries: isRepeatable ? RETRIES : 0,
                minTimeout: firstRetryMs,
                maxRetryTime: retryWindowMs,
                shouldRetry: ({ error }) => error.isPassing,
                signal: this.#stop.signal,
            },
        );
    }

    #takeTurn(turn) {
        return this.budget.take(turn).catch(error => {
            // Someone is watching a live read, and should hear that Gumroad is refusing.
            throw error instanceof KeptWaiting && !turn.isBulk && this.budget.isThrottled
                ? throttled()
                : error;
        });
    }

    async #sendOnce({ method = "GET", path, query = {}, form, token }) {
        const readNo = this.nextReadNo();
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
        let response, text;
        try {
            response = await fetch(`${this.apiUrl}${path}${search.size ? `?${search}` : ""}`, {
                method,
                headers: {
                    accept: "application/json",
                    ...(token && { authorization: `Bearer ${token}` }),
                },
                body: form && new URLSearchParams(form),
                redirect: "manual",
                signal: AbortSignal.timeout(this.timings.requestTimeoutMs),
            });
            text = await response.text();
        } catch (error) {
            throw error.name === "TimeoutError"
                ? new GumroadError("timeout", "Gumroad did not answer in time.")
                : new GumroadError("unreachable", "Gumroad could not be reached.");
        }
        const json = parseJson(text);
        if (response.status === 429) {
            this.budget.throttle(Number(response.headers.get("retry-after")));
        }
        const failure = failureOf(response, text, json);
        if (failure) throw failure;
        this.budget.noteSuccess();
        return { json, readNo };
    }

    close() {
        this.#stop.abort();
    }
}
