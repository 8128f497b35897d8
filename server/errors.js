/** A refusal with a code and a message that are meant for the caller. */
export class Refusal extends Error {
    constructor(status, code, message) {
        super(message);
        Object.assign(this, { status, code });
    }
}

export const sessionEnded = () => new Refusal(401, "session_ended", "Session ended.");

export const privateServer = seller =>
    Object.assign(new Refusal(403, "server_private", "This server is private."), { seller });

export const ledgerChanged = () =>
    new Refusal(410, "ledger_changed", "The ledger was erased or restored. Read everything again.");

export const badRequest = message => new Refusal(400, "bad_request", message);

/** A fault in how the server was set up, told in one line. */
export class SetupError extends Error {}
