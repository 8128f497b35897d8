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

/** The request was never sent: its turn in the budget did not come in time. */
export class KeptWaiting extends Error {
    constructor() {
        super("Gumroad's request limit is used up for the moment.");
    }
}
