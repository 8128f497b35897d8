import { setMaxListeners } from "node:events";
import { Readable } from "node:stream";
import getStream, { MaxBufferError } from "get-stream";
import pRetry, { AbortError } from "p-retry";
import { parseJson } from "../../common/json.js";
import { GumroadError, throttled } from "./errors.js";
import { RateLimiter } from "./rateLimiter.js";

const RESENDS = 3;
// Far above the largest real reply, which is a page of sales or a summary of all history.
const LARGEST_REPLY_CHARACTERS = 16 * 2 ** 20;
const BAD_GRANTS = new Set(["invalid_grant", "invalid_request"]);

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

/** Sends every request to Gumroad: within its rate limits, with a timeout, and again after a brief fault. */
export class Transport {
    #stop = new AbortController();
    #limiter;

    constructor({ apiUrl, requestsPerMinute, timings, lastReadSequence }) {
        Object.assign(this, { apiUrl, timings, lastReadSequence });
        this.#limiter = new RateLimiter(requestsPerMinute, timings.rateLimitSecondMs);
        setMaxListeners(0, this.#stop.signal);
    }

    /** Reads are numbered as they begin, so that a slow reply never overwrites a newer one. */
    nextReadSequence() {
        return ++this.lastReadSequence;
    }

    delayMsFor(owner, priority) {
        return this.#limiter.delayMsFor(owner, priority);
    }

    /**
     * Resolves with `{ json, readSequence }`. `signal` ends the wait for the rate limiter, not a request in flight.
     * `isRepeatable: false` is for a call that takes effect each time it arrives.
     */
    async send({ owner, priority, signal = this.#stop.signal, isRepeatable = true, ...request }) {
        const acquire = () => this.#limiter.acquire({ owner, priority, signal });
        let failure;
        await acquire();
        return pRetry(
            async () => {
                // If there is no room to send it again, what went wrong is still the failure itself.
                if (failure) await acquire().catch(() => Promise.reject(new AbortError(failure)));
                return this.#sendOnce(owner, request);
            },
            {
                onFailedAttempt: ({ error }) => (failure = error),
                retries: isRepeatable ? RESENDS : 0,
                minTimeout: this.timings.firstResendMs,
                maxRetryTime: this.timings.resendWindowMs,
                // A query that was too wide would be refused again, so its caller narrows it.
                shouldRetry: ({ error }) => error.isRetryable && error.kind !== "queryTimeout",
                signal: this.#stop.signal,
            },
        );
    }

    async #fetch({ method = "GET", path, query = {}, form, token }) {
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
        const flight = new AbortController();
        const abort = () => flight.abort();
        const timer = setTimeout(abort, this.timings.requestTimeoutMs);
        this.#stop.signal.addEventListener("abort", abort);
        try {
            const response = await fetch(
                `${this.apiUrl}${path}${search.size ? `?${search}` : ""}`,
                {
                    method,
                    headers: {
                        accept: "application/json",
                        ...(token && { authorization: `Bearer ${token}` }),
                    },
                    body: form && new URLSearchParams(form),
                    redirect: "manual",
                    signal: flight.signal,
                },
            );
            // Node's fetch never ends a compressed body that is aborted as its last bytes are unpacked.
            const body = Readable.fromWeb(response.body, { signal: flight.signal });
            const text = await getStream(body, { maxBuffer: LARGEST_REPLY_CHARACTERS });
            return { response, text };
        } catch (error) {
            if (error instanceof MaxBufferError) {
                throw new GumroadError("unexpected", "Gumroad's reply was too large.");
            }
            throw flight.signal.aborted
                ? new GumroadError("timeout", "Gumroad did not answer in time.")
                : new GumroadError("unreachable", "Gumroad could not be reached.");
        } finally {
            clearTimeout(timer);
            this.#stop.signal.removeEventListener("abort", abort);
        }
    }

    async #sendOnce(owner, request) {
        const readSequence = this.nextReadSequence();
        const { response, text } = await this.#fetch(request);
        const json = parseJson(text);
        if (response.status === 429) {
            this.#limiter.pause(owner, Number(response.headers.get("retry-after")) || 0);
        }
        const failure = failureOf(response, text, json);
        if (failure) throw failure;
        return { json, readSequence };
    }

    close() {
        this.#stop.abort();
        this.#limiter.close();
    }
}
