const RETRYABLE_KINDS = new Set(["unreachable", "timeout", "queryTimeout", "throttled"]);

/**
 * `kind` is one of the retryable kinds, "deadToken", "badGrant", "repeatedKey" or "unexpected".
 * The message never quotes a reply, as replies hold buyer data.
 */
export class GumroadError extends Error {
    constructor(kind, message) {
        super(message);
        this.kind = kind;
        this.isRetryable = RETRYABLE_KINDS.has(kind);
    }
}

export const throttled = () => new GumroadError("throttled", "Gumroad is limiting requests.");

/** What `read` resolves with, or null if Gumroad fails it. For what the caller can do without. */
export const unlessGumroadFails = read =>
    read.catch(error => (error instanceof GumroadError ? null : Promise.reject(error)));

/** The request was never sent: its caller gave up before the rate limiter had room for it. */
export class RequestCancelled extends Error {
    constructor() {
        super("Gumroad's request limit is used up for the moment.");
    }
}
