import { mergeRuns } from "../../common/mergeRuns.js";
import { DAY_MS } from "../days.js";
import { Refusal } from "../errors.js";
import { revokeToken } from "../gumroad/oauth.js";
import { Priority } from "../gumroad/share.js";
import { Jobs } from "../jobs.js";
import { finishErasing } from "../ledger/erase.js";
import { removeWebhooks, webhookUrlOf } from "../sync/webhooks.js";

const RETRY_REVOKING_FOR_MS = 7 * DAY_MS;

/** Sellers from sign-in to erasure. */
export class Accounts {
    #stoppings = new Set();

    constructor({ db, vault, sessions, admission, syncs, transport, settings, log }) {
        Object.assign(this, { db, vault, sessions, admission, syncs, transport, settings, log });
        this.jobs = new Jobs(log);
        sessions.on("ended", (session, ending) => this.#afterSessionEnded(session, ending));
    }

    #sender(options) {
        return request => this.transport.send({ ...options, ...request });
    }

    async signIn(grant) {
        const token = await this.admission.tokenFor(grant);
        const seller = await this.admission.sellerOf(token).catch(async error => {
            await this.db("revocations").insert({
                gumroadToken: this.vault.seal(token),
                endedAt: Date.now(),
            });
            this.#cleanUp();
            throw error.kind === "deadToken"
                ? new Refusal(400, "sign_in_refused", error.message)
                : error;
        });
        const { accessToken, sellerId } = await this.sessions.begin(seller, token);
        this.log.info({ seller: seller.gumroadId }, "Signed in");
        (await this.syncs.of(sellerId)).webhooks.run();
        return { accessToken, sellerId: seller.gumroadId, sellerName: seller.name };
    }

    #afterSessionEnded({ sellerId, gumroadId }, { isLast, isRevoked }) {
        this.log.info(
            { seller: gumroadId },
            `Session ended${isRevoked ? " by Gumroad" : ""}${isLast ? "; erasing the ledger" : ""}`,
        );
        if (isLast) {
            const stopping = this.syncs
                .stopOf(sellerId)
                .finally(() => this.#stoppings.delete(stopping));
            this.#stoppings.add(stopping);
        }
        this.#cleanUp();
    }

    #cleanUp() {
        this.jobs.start("Erasing a ledger", this.#erase());
        this.jobs.start("Revoking a token", this.#revokeEnded());
    }

    #erase = mergeRuns(() => finishErasing(this.db, this.jobs.signal));

    /** What fails here stays queued, so a sign-out during an outage still reaches Gumroad. */
    #revokeEnded = mergeRuns(async () => {
        await this.db("revocations")
            .where("endedAt", "<", Date.now() - RETRY_REVOKING_FOR_MS)
            .delete();
        const ended = await this.db("revocations");
        // A webhook that is still being added must land before the list is read.
        await Promise.allSettled(this.#stoppings);
        const options = { owner: "sign-outs", priority: Priority.BACKGROUND };
        for (const { id, gumroadToken, hookSecret } of ended) {
            const token = this.vault.open(gumroadToken);
            if (hookSecret) {
                await removeWebhooks(
                    this.#sender({ ...options, token }),
                    webhookUrlOf(this.settings, this.vault.open(hookSecret)),
                ).catch(error => {
                    if (error.isRetryable || !error.kind) throw error;
                });
            }
            await revokeToken(this.#sender(options), this.settings, token);
            await this.db("revocations").where({ id }).delete();
        }
    });

    /** Starts whatever has fallen due. */
    keepUp() {
        const keepUp = async () => {
            await this.sessions.endUnused();
            this.#cleanUp();
            await this.syncs.startWhatIsDue();
        };
        this.jobs.start("Upkeep", keepUp());
        this.jobs.start("Checking who may sign in", this.admission.endUnwelcome());
    }

    /** Resolves when no background work is running. Failed work may still be waiting to be tried again. */
    async idle() {
        for (;;) {
            const busy = [this, ...(await this.syncs.running())].find(({ jobs }) => !jobs.isIdle);
            if (!busy) return;
            await busy.jobs.idle();
        }
    }

    async stop() {
        await Promise.all([this.jobs.stop(), this.syncs.stopAll(), ...this.#stoppings]);
    }
}
