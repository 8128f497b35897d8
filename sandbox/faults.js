import { setTimeout as sleep } from "node:timers/promises";

const html = (reply, status, text) =>
    reply.code(status).type("text/html").send(`<html><body><h1>${text}</h1></body></html>`);

export const answerDeadToken = reply =>
    reply
        .code(401)
        .header("WWW-Authenticate", 'Bearer realm="Doorkeeper", error="invalid_token"')
        .send();

export const answerRateLimited = (reply, seconds) =>
    reply
        .code(429)
        .header("Retry-After", seconds)
        .send({ success: false, message: `Rate limited. Retry after ${seconds} seconds.` });

/** The ways in which Gumroad, or Cloudflare in front of it, fails a request. */
export const FAULTS = {
    401: answerDeadToken,
    403: reply => reply.code(403).send(),
    429: (reply, { retryAfterSeconds }) => answerRateLimited(reply, retryAfterSeconds),
    500: reply => html(reply, 500, "Something went wrong"),
    502: reply => html(reply, 502, "Bad gateway"),
    "HTML 401": reply => html(reply, 401, "Authorization required"),
    "HTML 429": reply => html(reply, 429, "Error 1015"),
    "HTML 200": reply => html(reply, 200, "Down for maintenance"),
    redirect: reply => reply.redirect("/no-such-page"),
    timeout: reply => reply.hijack(),
    "dropped connection": reply => reply.hijack().raw.destroy(),
    "query timeout": async (reply, { queryTimeoutMs }) => {
        await sleep(queryTimeoutMs, null, { ref: false });
        reply.code(400).send({ status: 400, error: "Query timed out. Try a smaller date range." });
    },
};
