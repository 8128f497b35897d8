// Longer than the backend's long poll, and than its own retries of Gumroad.
const TIMEOUT_MS = 30_000;

const KINDS_BY_CODE = {
    not_found: "notFound",
    ledger_changed: "ledgerChanged",
    gumroad_busy: "gumroadBusy",
    gumroad_failing: "gumroadFailing",
    gumroad_unreachable: "gumroadFailing",
    gumroad_unexpected: "gumroadFailing",
    server_private: "serverPrivate",
    server_storage: "serverStorage",
    server_error: "server",
    too_many_requests: "server",
};

/** The kind of error that one of the backend's codes stands for. */
export const kindOfCode = code => KINDS_BY_CODE[code] ?? "refused";

/** `kind` is "offline", when the backend cannot be reached, "sessionEnded", or one that `kindOfCode` gives. */
export class ApiError extends Error {
    constructor(kind, message) {
        super(message);
        this.kind = kind;
    }
}

const kindOf = (status, body) => {
    if (status === 401) return "sessionEnded";
    if (body?.error) return kindOfCode(body.error);
    // An error that is not in the backend's own words comes from a proxy that could not reach it.
    return status >= 500 ? "offline" : "refused";
};

// Built by hand, as React Native's URL drops the "==" that ends Gumroad's ids.
const queryOf = values =>
    Object.entries(values)
        .filter(([, value]) => value)
        .map(([name, value], place) => `${place ? "&" : "?"}${name}=${encodeURIComponent(value)}`)
        .join("");

/** The one function through which the app calls the backend. */
export const createRequest =
    ({ baseUrl, token, onSessionEnded }) =>
    async (path, { method = "GET", query = {}, body, signal } = {}) => {
        const controller = new AbortController();
        const abort = () => controller.abort();
        const timer = setTimeout(abort, TIMEOUT_MS);
        signal?.addEventListener("abort", abort);
        if (signal?.aborted) abort();
        try {
            const response = await fetch(baseUrl + path + queryOf(query), {
                method,
                headers: {
                    ...(token && { Authorization: `Bearer ${token}` }),
                    ...(body && { "Content-Type": "application/json" }),
                },
                body: body && JSON.stringify(body),
                signal: controller.signal,
            });
            if (response.ok) return response.status === 204 ? null : await response.json();
            const refusal = await response.json().catch(() => null);
            const kind = kindOf(response.status, refusal);
            if (kind === "sessionEnded") onSessionEnded?.();
            throw new ApiError(kind, refusal?.message ?? `The server answered ${response.status}.`);
        } catch (error) {
            if (error instanceof ApiError) throw error;
            throw new ApiError("offline", "The server cannot be reached.");
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener("abort", abort);
        }
    };
