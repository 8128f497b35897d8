import { hashOf } from "../accounts/secrets.js";
import { DAY_MS } from "../days.js";
import { Ledger } from "../ledger/ledger.js";
import { createBuyerMemory } from "./buyers.js";
import { OpenApps } from "./openApps.js";
import { SellerSync } from "./sellerSync.js";
import { webhookUrlOf } from "./webhooks.js";

/** Every seller's sync. One is started when it is first needed, and runs until it is stopped. */
export class Syncs {
    #bySeller = new Map();
    #buyers = createBuyerMemory();
    #isStopped = false;

    constructor({ db, vault, settings, ...parts }) {
        Object.assign(this, { db, vault, settings, parts });
        this.openApps = new OpenApps(settings.requestsPerMinute);
    }

    of(sellerId) {
        if (!this.#bySeller.has(sellerId)) {
            const starting = this.#start(sellerId);
            this.#bySeller.set(sellerId, starting);
            starting.catch(() => this.#bySeller.delete(sellerId));
        }
        return this.#bySeller.get(sellerId);
    }

    async byWebhookSecret(secret) {
        const seller = await this.db("sellers")
            .where({ hookHash: hashOf(secret) })
            .first("id");
        return seller && this.of(seller.id);
    }

    async #start(sellerId) {
        const ledger = await Ledger.open(this.db, sellerId);
        const sync = new SellerSync({
            ...this.parts,
            ledger,
            log: this.parts.log.child({ seller: ledger.seller.gumroadId }),
            buyers: this.#buyers.of(sellerId),
            webhookUrl: webhookUrlOf(this.settings, this.vault.open(ledger.seller.hookSecret)),
        });
        if (this.#isStopped) sync.stop();
        sync.start();
        return sync;
    }

    /** Takes up the reading that a restart cut short, and starts the daily passes that are due. */
    async startWhatIsDue() {
        const sellers = () => this.db("sellers").where({ isErasing: false });
        const unfinished = sellers().where(seller =>
            seller
                .whereRaw("completeFrom IS NOT 0")
                .orWhereIn("id", this.db("ranges").select("sellerId")),
        );
        for (const id of await unfinished.pluck("id")) await this.of(id);
        // A pass is never more than a day away, unless the clock has been set back.
        const due = sellers().whereNotBetween("nextPassAt", [Date.now() + 1, Date.now() + DAY_MS]);
        for (const id of await due.pluck("id")) (await this.of(id)).startDailyPass();
    }

    async running() {
        const outcomes = await Promise.allSettled(this.#bySeller.values());
        return outcomes.flatMap(({ value }) => value ?? []);
    }

    async hasStorageProblem() {
        return (await this.running()).some(
            ({ tasks }) => tasks.problem?.cause === "server_storage",
        );
    }

    async stopOf(sellerId) {
        const starting = this.#bySeller.get(sellerId);
        this.#bySeller.delete(sellerId);
        await (await starting?.catch(() => null))?.stop();
    }

    async stopAll() {
        this.#isStopped = true;
        await Promise.all((await this.running()).map(sync => sync.stop()));
    }
}
