// Longer than the backend's long poll, and than its own retries of Gumroad.
const TIMEOUT_MS = 30_000;

const KINDS_BY_STATUS = {
    401: "sessionEnded",
    404: "notFound",
    410: "ledgerChanged",
    429: "busy",
};

/**
 * `kind` is "offline" (no answer from the backend), "unreachable" (no answer in time, or none from
 * Gumroad), "busy", "server", "sessionEnded", "notFound", "ledgerChanged" or "refused".
 */
export class ApiError extends Error {
    constructor(kind, message) {
        super(message);
        this.kind = kind;
        this.isRetryable = ["unreachable", "busy", "server"].includes(kind);
        this.isOutage = kind === "offline" || kind === "unreachable";
    }
}

const kindOf = (status, body) => {
    if (status < 500) return KINDS_BY_STATUS[status] ?? "refused";
    // A 5xx that is not in the backend's own words comes from a proxy that could not reach it.
    return !body?.error || body.error === "gumroad_unreachable" ? "unreachable" : "server";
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
            if (response.status === 401) onSessionEnded?.();
            const refusal = await response.json().catch(() => null);
            throw new ApiError(
                kindOf(response.status, refusal),
                refusal?.message ?? `The server answered ${response.status}.`,
            );
        } catch (error) {
            if (error instanceof ApiError) throw error;
            throw controller.signal.aborted && !signal?.aborted
                ? new ApiError("unreachable", "The server did not answer in time.")
                : new ApiError("offline", "The server cannot be reached.");
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener("abort", abort);
        }
    };
