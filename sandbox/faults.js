import { setTimeout as sleep } from "node:timers/promises";

const html = (reply, status, text) =>
    reply.code(status).type("text/html").send(`<html><body><h1>${text}</h1></body></html>`);

export const answerDeadToken = reply =>
    reply
        .code(401)
        .header("WWW-Authenticate", 'Bearer realm="Doorkeeper", error="invalid_token"')
        .send();

/** The ways in which Gumroad, or Cloudflare in front of it, fails a request. */
export const FAULTS = {
    401: answerDeadToken,
    429: reply => reply.code(429).type("text/plain").send("Retry later\n"),
    500: reply => html(reply, 500, "Something went wrong"),
    502: reply => html(reply, 502, "Bad gateway"),
    "HTML 401": reply => html(reply, 401, "Authorization required"),
    "HTML 200": reply => html(reply, 200, "Down for maintenance"),
    redirect: reply => reply.redirect("/no-such-page"),
    timeout: reply => reply.hijack(),
    "dropped connection": reply => reply.hijack().raw.destroy(),
    "query timeout": async (reply, { queryTimeoutMs }) => {
        await sleep(queryTimeoutMs, null, { ref: false });
        reply.code(400).send({ status: 400, error: "Query timed out. Try a smaller date range." });
    },
};
