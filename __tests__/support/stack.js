import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { variablesFor } from "../../sandbox/demo.js";
import { startSandbox } from "../../sandbox/server.js";
import { startBackend } from "../../server/backend.js";
import { settingsFrom } from "../../server/settings.js";
import { TIMINGS } from "../../server/timings.js";
import { DAY_MS, passTime } from "./clock.js";

const QUICK_TIMINGS = {
    ...TIMINGS,
    firstResendMs: 1,
    jobRetry: { firstMs: 50, longestMs: 2000 },
    webhookCooldownMs: 0,
};

/** For a test that counts what one try costs. */
export const NO_RETRIES = { jobRetry: { firstMs: 3_600_000, longestMs: 3_600_000 } };

/** An open app polls four times a second, where users' do every 25 seconds. */
export const QUICK_POLLS = { pollMs: 200, longPollMs: 250, refreshPollMs: 2400 };

/** Options for a stack on which a few sales fill many pages. */
export const SMALL_PAGES = { behaviour: { pageSize: 10 } };

export const isSalesPage = ({ url }) => /^\/v2\/sales(\?|$)/.test(url);

export const pagesIn = urls => urls.filter(url => isSalesPage({ url })).length;

/** Has the sandbox hold back its replies to some requests. Returns the function that lets them go. */
export const holdReplies = (stack, isHeld) => {
    let release;
    const released = new Promise(resolve => (release = () => resolve()));
    stack.behaviour.onReply = request => (isHeld(request) ? released : null);
    return release;
};

export const freePort = async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
};

export const eventually = async (check, withinMs = 10_000) => {
    const deadline = performance.now() + withinMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (performance.now() > deadline) throw error;
            await sleep(20);
        }
    }
};

/** Approves on the sandbox's consent page, and returns what the app would send to the backend. */
export const approve = async ({ sandbox, settings }, shop) => {
    const codeVerifier = randomBytes(32).toString("base64url");
    const redirectUri = settings.redirectUris[1];
    const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        response_type: "code",
        scope: "view_sales",
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
        code_challenge_method: "S256",
    });
    const response = await fetch(`${sandbox.url}/oauth/authorize?${query}`, {
        method: "POST",
        body: new URLSearchParams({ shop: shop.key, decision: "approve" }),
        redirect: "manual",
    });
    const code = new URL(response.headers.get("location")).searchParams.get("code");
    return { code, codeVerifier, redirectUri };
};

/** The real backend, on real SQLite in a folder of its own, against the sandbox. */
export class Stack {
    requests = [];
    logged = [];
    devices = [];

    /** Tests pass days in moments, so neither side has its rate limits unless `isRateLimited`. */
    static async start(shops, { variables, timings, behaviour, isRateLimited = false } = {}) {
        const stack = new Stack();
        stack.timings = { ...QUICK_TIMINGS, ...timings };
        if (!isRateLimited) stack.timings.rateLimitSecondMs = 0;
        stack.shops = shops;
        stack.sandbox = await startSandbox(shops);
        stack.behaviour = stack.sandbox.behaviour;
        Object.assign(stack.behaviour, { hasRateLimits: isRateLimited, ...behaviour });
        stack.behaviour.onRequest = request => {
            const { method, url } = request;
            stack.requests.push({
                method,
                url,
                shop: stack.shopOf(request),
                at: performance.now(),
            });
        };
        stack.variables = {
            ...variablesFor(stack.sandbox),
            HOST: "127.0.0.1",
            DATA_DIR: mkdtempSync(join(tmpdir(), "sales-dashboard-test-")),
        };
        // A test in another process can take a free port before the backend listens on it.
        await eventually(async () => {
            stack.configure({ PORT: String(await freePort()), ...variables });
            await stack.startBackend();
        });
        return stack;
    }

    /** The shop that a request to the sandbox is for. */
    shopOf({ headers }) {
        return this.sandbox.grants.shopsByToken.get(headers.authorization?.slice("Bearer ".length));
    }

    configure(variables) {
        Object.assign(this.variables, variables);
        this.settings = settingsFrom(this.variables);
        this.url = `http://localhost:${this.settings.port}`;
        this.sandbox.grants.application.redirectUris = this.settings.redirectUris;
    }

    async startBackend() {
        const logger = { stream: { write: line => this.logged.push(line) } };
        this.backend = await startBackend(this.settings, { timings: this.timings, logger });
        // Unlike a browser's, Node's fetch fails on a connection that the last backend has just closed.
        await eventually(() => this.call("/health"));
    }

    async stopBackend() {
        const { backend } = this;
        this.backend = null;
        await backend?.close();
    }

    async restartBackend(variables) {
        await this.stopBackend();
        this.configure(variables);
        await this.startBackend();
    }

    /** Resolves when every webhook has been delivered and the backend has acted on it. */
    async settled() {
        await this.sandbox.webhooks.delivered();
        await this.backend?.accounts.idle();
    }

    async keepUp() {
        this.backend.accounts.keepUp();
        await this.settled();
    }

    async letADayPass() {
        passTime(DAY_MS);
        for (const shop of this.shops) shop.renewDue();
        await this.keepUp();
    }

    /** The addresses that reached the sandbox while `work` ran and settled. */
    async requestsDuring(work) {
        await this.settled();
        const before = this.requests.length;
        await work();
        await this.settled();
        return this.requests.slice(before).map(({ url }) => url);
    }

    async call(path, { token, method = "GET", body } = {}) {
        const response = await fetch(this.url + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(body && { "content-type": "application/json" }),
            },
            body: typeof body === "object" ? JSON.stringify(body) : body,
        });
        const text = await response.text();
        return { status: response.status, text, json: text ? JSON.parse(text) : null };
    }

    /** Resolves with the token at once, as the import begins. */
    async signIn(shop) {
        const { json } = await this.call("/auth/session", {
            method: "POST",
            body: await approve(this, shop),
        });
        const token = json.accessToken;
        // A session that its app never uses soon ends.
        if (token) {
            await this.call("/push/register", { method: "DELETE", token, body: { token: "none" } });
        }
        return token;
    }

    async signInAndImport(shop) {
        const token = await this.signIn(shop);
        await this.settled();
        return token;
    }

    async close() {
        await Promise.all(this.devices.map(device => device.close()));
        await Promise.all([this.stopBackend(), this.sandbox.close()]);
        rmSync(this.settings.dataDir, { recursive: true, force: true });
    }
}

/** A stack that is closed when the test ends. */
export const stackFor = async (test, shops, options) => {
    const stack = await Stack.start(shops, options);
    test.after(() => stack.close());
    return stack;
};
