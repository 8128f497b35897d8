import { Readable } from "node:stream";
import pLimit from "p-limit";
import PQueue from "p-queue";
import { startOf } from "../days.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { salesPages } from "../gumroad/salesPages.js";
import { advanceRange } from "../ledger/ranges.js";
import { createTurns } from "../promises.js";
import { RANGES_AT_ONCE } from "./ranges.js";

/** The kind of job for each reason that a range can be due for. */
const KINDS = {
    import: { name: "The import", subject: "history" },
    catchUp: { name: "Catching up", subject: "sales" },
    recheck: { name: "Reading days that differ", subject: "refunds" },
    dailyPass: { name: "A daily pass", subject: "history" },
};

const inTurn = createTurns();

/** Reads the ranges that are due, newest first. Their progress is stored with each page. */
export class RangeQueue {
    #parts;
    // A line for each reason, so that a refresh never waits behind an import.
    #lines = {};
    #dailyRequests = pLimit(1);

    constructor({ ledger, reader, worker, onImported }) {
        this.#parts = { ledger, reader, worker, onImported };
    }

    /** Starts on ranges that `addRanges` has stored. */
    start(ranges, priority) {
        for (const { id, reason, after } of ranges) {
            const line = (this.#lines[reason] ??= new PQueue({ concurrency: RANGES_AT_ONCE }));
            const enqueue = run => line.add(run, { priority: startOf(after) });
            const options = {
                id,
                enqueue,
                priority: reason === "dailyPass" ? Priority.UPKEEP : priority,
            };
            this.#parts.worker.run(KINDS[reason], options, job => this.#read(id, job));
        }
    }

    /** Takes up what a restart cut short, or a migration added. */
    async resume() {
        this.start(await this.#parts.ledger.from("ranges").orderBy("after", "desc"));
    }

    /** Resolves when each range that is due for this reason has been read at `priority`, or has failed. */
    finish(reason, priority) {
        const { worker } = this.#parts;
        worker.promote(KINDS[reason], priority);
        return worker.settled(KINDS[reason]);
    }

    async #read(id, { send, noteProgress }) {
        const { ledger, reader, onImported } = this.#parts;
        const range = await ledger.from("ranges").where({ id }).first();
        if (!range) return;
        const sendGently = request => this.#dailyRequests(send, request);
        const pages = salesPages(range.reason === "dailyPass" ? sendGently : send, range);
        // As a stream, the next page is asked for while this one waits to be stored.
        for await (const page of Readable.from(pages, { highWaterMark: 1 })) {
            const advance = transaction => advanceRange(transaction, range, page);
            const { hasEndedImport } = await inTurn(() => reader.store(page, advance));
            noteProgress();
            if (hasEndedImport) onImported();
        }
    }
}
