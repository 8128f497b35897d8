import { isoOf } from "../../common/iso.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { CATALOG_JSON, catalogVersion } from "../ledger/catalog.js";
import { lastListRead } from "../ledger/listReads.js";
import { unreadBefore } from "../ledger/ranges.js";
import { CHANGE_COLUMNS, changesJson, newestUnreadableAt, withBuyer } from "../ledger/sales.js";
import { importStatusOf } from "./importStatus.js";

// An import waits a moment in every ten seconds, which is nothing to tell of.
const NOTABLE_DELAY_MS = 5000;

const timeOf = ms => (ms ? new Date(ms).toISOString() : null);

const isoOrNull = seconds => (seconds ? isoOf(seconds) : null);

/** Subscribers are only as complete as the list of products that they were read by. */
const listStatusOf = async (transaction, table) => {
    const products = await lastListRead(transaction, "products");
    const own = await lastListRead(transaction, table);
    return {
        isRead: Boolean(products && own),
        hasUnreadable: Boolean(products?.hasUnreadable || own?.hasUnreadable),
        readAt: timeOf(own?.readAt),
    };
};

/** What devices mirror: the ledger's changes, and how far they can be trusted. It asks nothing of Gumroad. */
export class Feed {
    #parts;

    constructor({ gumroad, ledger, buyers, worker, timings }) {
        this.#parts = { gumroad, ledger, buyers, worker, timings };
    }

    /** Differs whenever `problem` does, so that a device can say which one it has seen. */
    get problemKey() {
        const { problem } = this.#parts.worker;
        return problem ? [problem.cause, ...problem.unchecked, problem.failures].join("-") : "none";
    }

    /** One page of the sales that changed after `number`. The status holds once the last page is stored. */
    readSales(number, { withBuyers }) {
        return this.#parts.ledger.transact(async transaction => {
            const { rows, ...position } = await transaction.changedAfter(
                "sales",
                number,
                CHANGE_COLUMNS,
            );
            const changes = await changesJson(transaction, rows);
            return {
                changes,
                ...position,
                sales: changes.flatMap(change => {
                    const buyer = withBuyers && this.#parts.buyers.get(change.id);
                    return buyer ? withBuyer(change, buyer) : [];
                }),
                ...(await this.#statusOf(transaction)),
            };
        });
    }

    async #statusOf(transaction) {
        const { gumroad, worker, timings } = this.#parts;
        const { polledAt, areMembersPriced } = transaction.seller;
        const { progress, ...imported } = await importStatusOf(transaction);
        const isWaiting = () => gumroad.delayMsFor(Priority.BULK) > NOTABLE_DELAY_MS;
        const members = await listStatusOf(transaction, "subscribers");
        const catchUp = await transaction
            .from("ranges")
            .where({ reason: "catchUp" })
            .orderBy("dueSince")
            .first();
        const readAt = catchUp?.dueSince ?? polledAt;
        // What is put right within a moment makes no figure flicker.
        const overdueAt = Date.now() - timings.staleAfterMs;
        return {
            readAt: timeOf(readAt),
            readAgeMs: readAt && Date.now() - readAt,
            ...imported,
            progress: progress && { ...progress, isWaiting: isWaiting() },
            isCatchingUp: catchUp?.dueSince <= overdueAt,
            staleBefore: isoOrNull(await unreadBefore(transaction, "recheck", overdueAt)),
            unreadableAt: await newestUnreadableAt(transaction),
            catalogVersion: await catalogVersion(transaction),
            membersReadAt: areMembersPriced && members.isRead ? members.readAt : null,
            problem: worker.problem,
            problemKey: this.problemKey,
        };
    }

    /** Products or subscribers: all of them, or those that changed after `number`, gone ones included. */
    readCatalog(table, number) {
        return this.#parts.ledger.transact(async transaction => {
            const { rows, ...position } = await transaction.changedAfter(table, number ?? 0);
            const { isRead, hasUnreadable } = await listStatusOf(transaction, table);
            const shown = rows
                .filter(row => number !== undefined || !row.isDeleted)
                .map(CATALOG_JSON[table]);
            const reply = { [table]: shown, ...position, isRead, hasUnreadable };
            if (table === "products") return reply;
            const { trackedSince, joinedAt, areMembersPriced } = transaction.seller;
            reply.trackedSince = timeOf(trackedSince ?? joinedAt);
            if (areMembersPriced) return reply;
            // A newer charge may be unread, so no amount is given, and every row will be sent again.
            return {
                ...reply,
                subscribers: shown.map(row => ({
                    ...row,
                    amountCents: null,
                    lastAmountCents: null,
                })),
                since: position.hasMore ? position.since : `${transaction.epoch}.0`,
            };
        });
    }
}
