import { Refusal } from "../errors.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { Worker } from "../jobs/worker.js";
import { finishErasing } from "../ledger/erase.js";
import { revoke } from "./revocations.js";

const UPKEEP = { name: "Upkeep" };
const ALLOW_LIST = { name: "Checking who may sign in" };
const ERASURE = { name: "Erasing a ledger" };
const REVOCATIONS = { name: "Listing ended sessions" };
const REVOCATION = { name: "Revoking a token" };

/** Sellers from sign-in to erasure. */
export class Accounts {
    #parts;
    #worker;
    #stop = new AbortController();
    // For each seller whose sync is stopping, by their webhook secret.
    #stoppings = new Map();

    constructor({ db, vault, sessions, admission, sellers, transport, settings, timings, log }) {
        this.#parts = { db, vault, sessions, admission, sellers, settings, log };
        const send = request => transport.send(request);
        this.#worker = new Worker({ send, retry: timings.jobRetry, log });
        sessions.on("ended", (session, ending) => this.#afterSessionEnded(session, ending));
    }

    async signIn(grant) {
        const { db, vault, sessions, admission, sellers, log } = this.#parts;
        const token = await admission.tokenFor(grant);
        const seller = await admission.sellerOf(token).catch(async error => {
            await db("revocations").insert({
                gumroadToken: vault.seal(token),
                endedAt: Date.now(),
            });
            this.#cleanUp();
            throw error.kind === "deadToken"
                ? new Refusal(400, "sign_in_refused", error.message)
                : error;
        });
        const { accessToken, ...session } = await sessions.begin(seller, token);
        admission.noteValid(session);
        log.info({ seller: seller.gumroadId }, "Signed in");
        (await sellers.of(session.sellerId)).sync.ensureWebhooks(Priority.BULK);
        return { accessToken, sellerId: seller.gumroadId, sellerName: seller.name };
    }

    /** Starts whatever has fallen due. */
    keepUp() {
        const { sessions, admission, sellers } = this.#parts;
        this.#worker.run(UPKEEP, {}, async () => {
            await sessions.endUnused();
            this.#cleanUp();
            await sellers.startWhatIsDue();
        });
        this.#worker.run(ALLOW_LIST, {}, () => admission.endUnwelcome());
    }

    /** Resolves when no background work is running. Failed work may still be waiting to be tried again. */
    async idle() {
        for (;;) {
            const workers = [this.#worker, ...(await this.#parts.sellers.workers())];
            const busy = workers.find(worker => !worker.isIdle);
            if (!busy) return;
            await busy.settled();
        }
    }

    async stop() {
        this.#stop.abort();
        const { sellers } = this.#parts;
        await Promise.all([this.#worker.stop(), sellers.stopAll(), ...this.#stoppings.values()]);
    }

    #afterSessionEnded({ sellerId, gumroadId }, { isLast, isRevoked, hookSecret }) {
        const { sellers, log } = this.#parts;
        log.info(
            { seller: gumroadId },
            `Session ended${isRevoked ? " by Gumroad" : ""}${isLast ? "; erasing the ledger" : ""}`,
        );
        if (isLast) {
            const stopping = sellers
                .stop(sellerId)
                .finally(() => this.#stoppings.delete(hookSecret));
            this.#stoppings.set(hookSecret, stopping);
        }
        this.#cleanUp();
    }

    #cleanUp() {
        const { db, vault, settings } = this.#parts;
        const worker = this.#worker;
        worker.run(ERASURE, {}, () => finishErasing(db, this.#stop.signal));
        worker.run(REVOCATIONS, {}, async () => {
            for (const revocation of await db("revocations")) {
                if (worker.has(REVOCATION, revocation.id)) continue;
                worker.run(REVOCATION, { id: revocation.id }, async ({ send }) => {
                    // A webhook that is still being added must land before the list is read.
                    await this.#stoppings.get(revocation.hookSecret);
                    await revoke({ db, vault, settings }, send, revocation);
                });
            }
        });
    }
}
