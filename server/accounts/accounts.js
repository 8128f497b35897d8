import pLimit from "p-limit";
import { mergeRuns } from "../../common/mergeRuns.js";
import { DAY_MS } from "../days.js";
import { Refusal, sessionEnded } from "../errors.js";
import { exchangeCode, getSeller, revokeToken } from "../gumroad/oauth.js";
import { Jobs } from "../jobs.js";
import { Ledger } from "../ledger/ledger.js";
import { runDailyPass } from "../sync/dailyPass.js";
import { Shop } from "../sync/shop.js";
import { removeWebhooks, WEBHOOK_PATH } from "../sync/webhooks.js";
import { hashOf } from "./secrets.js";
import { Sessions } from "./sessions.js";

const RETRY_PASS_MS = 60 * 60_000;
const RETRY_REVOKING_FOR_MS = 7 * DAY_MS;
const PASSES_AT_ONCE = 2;

/** Sellers from sign-in to erasure, and the shop that runs for each in between. */
export class Accounts {
    #shops = new Map();
    #closings = new Set();

    constructor({ db, vault, transport, relay, settings, timings, log }) {
        Object.assign(this, { db, vault, transport, relay, settings, timings, log });
        this.jobs = new Jobs(log);
        this.sessions = new Sessions(db, vault).on("ended", (sellerId, isLast) =>
            this.jobs.start("Ending a session", this.#afterSessionEnded(sellerId, isLast)),
        );
    }

    #sender(options) {
        return request => this.transport.send({ owner: "accounts", ...options, ...request });
    }

    #webhookUrlOf(hookSecret) {
        return this.settings.publicUrl + WEBHOOK_PATH + this.vault.open(hookSecret);
    }

    async signIn(grant) {
        const signal = AbortSignal.timeout(this.timings.retryWindowMs);
        const token = await exchangeCode(this.#sender({ signal }), this.settings, grant);
        const seller = await getSeller(this.#sender({ signal, token })).catch(async error => {
            await this.db("revocations").insert({
                gumroadToken: this.vault.seal(token),
                endedAt: Date.now(),
            });
            throw error.kind === "deadToken"
                ? new Refusal(400, "sign_in_refused", error.message)
                : error;
        });
        const { accessToken, sellerId } = await this.sessions.begin(seller, token);
        const shop = await this.shopOf(sellerId);
        shop.jobs.start("Registering webhooks", shop.ensureWebhooks());
        return { accessToken, sellerId: seller.gumroadId, sellerName: seller.name };
    }

    shopOf(sellerId) {
        if (!this.#shops.has(sellerId)) {
            const opening = this.#openShop(sellerId);
            this.#shops.set(sellerId, opening);
            opening.catch(() => this.#shops.delete(sellerId));
        }
        return this.#shops.get(sellerId);
    }

    async #openShop(id) {
        const seller = await this.db("sellers").where({ id }).first();
        if (!seller) throw sessionEnded();
        const { sessions, transport, relay, timings, log } = this;
        const ledger = await Ledger.open(this.db, id);
        const webhookUrl = this.#webhookUrlOf(seller.hookSecret);
        return new Shop({ seller, ledger, sessions, transport, relay, webhookUrl, timings, log });
    }

    async shopByWebhookSecret(secret) {
        const seller = await this.db("sellers")
            .where({ hookHash: hashOf(secret) })
            .first("id");
        return seller && this.shopOf(seller.id);
    }

    async #afterSessionEnded(sellerId, isLast) {
        const shop = this.#shops.get(sellerId);
        if (isLast) {
            this.#shops.delete(sellerId);
            const closing = shop
                ?.then(open => open.close())
                .finally(() => this.#closings.delete(closing));
            if (closing) this.#closings.add(closing);
        } else {
            (await shop)?.emit("news");
        }
        await this.#revokeEnded();
    }

    /** What fails here stays queued, so a sign-out during an outage still reaches Gumroad. */
    #revokeEnded = mergeRuns(async () => {
        await this.db("revocations")
            .where("endedAt", "<", Date.now() - RETRY_REVOKING_FOR_MS)
            .delete();
        const ended = await this.db("revocations");
        // A webhook that is still being added must land before the list is read.
        await Promise.allSettled(this.#closings);
        for (const { id, gumroadToken, hookSecret } of ended) {
            const token = this.vault.open(gumroadToken);
            if (hookSecret) {
                await removeWebhooks(
                    this.#sender({ token, isBulk: true }),
                    this.#webhookUrlOf(hookSecret),
                ).catch(error => {
                    if (error.isPassing || !error.kind) throw error;
                });
            }
            await revokeToken(this.#sender(), this.settings, token);
            await this.db("revocations").where({ id }).delete();
        }
    });

    #runDuePasses = mergeRuns(async () => {
        const due = await this.db("sellers").where("nextPassAt", "<=", Date.now()).pluck("id");
        await pLimit(PASSES_AT_ONCE).map(due, async id => {
            if (this.jobs.signal.aborted) return;
            const shop = await this.shopOf(id);
            const isSettled = await shop.jobs
                .start("A daily pass", runDailyPass(shop))
                .catch(() => false);
            await this.db("sellers")
                .where({ id })
                .update({ nextPassAt: Date.now() + (isSettled ? DAY_MS : RETRY_PASS_MS) });
        });
    });

    /** Starts whatever has fallen due. */
    keepUp() {
        this.jobs.start("Ending sessions", this.sessions.endUnused().then(this.#revokeEnded));
        this.jobs.start("The daily passes", this.#runDuePasses());
    }

    async #openShops() {
        const outcomes = await Promise.allSettled(this.#shops.values());
        return outcomes.flatMap(({ value }) => value ?? []);
    }

    /** Resolves when no background work is left. */
    async idle() {
        for (;;) {
            const busy = [this, ...(await this.#openShops())].find(({ jobs }) => !jobs.isIdle);
            if (!busy) return;
            await busy.jobs.idle();
        }
    }

    async close() {
        const stopped = this.jobs.stop();
        await Promise.all((await this.#openShops()).map(shop => shop.close()));
        await stopped;
    }
}
