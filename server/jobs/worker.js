import { EventEmitter } from "node:events";
import { mergeRuns } from "../../common/mergeRuns.js";
import { retryDelayMs } from "../../common/retry.js";
import { isStorageError } from "../db/database.js";
import { sessionEnded } from "../errors.js";
import { GumroadError } from "../gumroad/errors.js";
import { Priority } from "../gumroad/rateLimiter.js";
import { JobSender } from "./jobSender.js";

const causeOf = error => {
    if (error.kind === "throttled") return "gumroad_busy";
    if (error instanceof GumroadError) return "gumroad_failing";
    return isStorageError(error) ? "server_storage" : "server_error";
};

/**
 * Runs jobs in the background, and tries each again until it succeeds. A job fails alone.
 *
 * A job's `kind` has a `name` for the log, and the `subject` that goes unchecked while it fails. Without
 * a subject, sellers are not told. Emits "problem" when `problem` may have changed.
 */
export class Worker extends EventEmitter {
    #parts;
    #jobs = new Map();
    #failing = new Set();
    #retryRound = 0;
    #retryTimer;
    #isStopped = false;

    constructor({ send, retry, log }) {
        super();
        this.setMaxListeners(0);
        this.#parts = { send, retry, log };
    }

    /**
     * Resolves as a run of `work` does that began after this call; nobody need wait for that.
     * Calls for the same `kind` and `id` merge, and run one at a time. `enqueue` puts a run in a line.
     * `work` is given `send`, its `priority`, and `noteProgress` for when it has got past a failure.
     */
    run(kind, { id = "", priority = Priority.BULK, enqueue = run => run() }, work) {
        const key = `${kind.name} ${id}`;
        const job = this.#jobs.get(key) ?? {
            key,
            kind,
            failures: 0,
            sender: new JobSender(this.#parts.send, priority),
            runMerged: mergeRuns(() => enqueue(() => this.#attempt(job))),
        };
        this.#jobs.set(key, Object.assign(job, { work }));
        job.sender.promote(priority);
        return this.#start(job);
    }

    /** Whether this job is running, or waiting to be tried again. */
    has(kind, id = "") {
        return this.#jobs.has(`${kind.name} ${id}`);
    }

    /** Makes the jobs of this `kind` at least as urgent as `priority`. */
    promote(kind, priority) {
        for (const job of this.#jobs.values()) if (job.kind === kind) job.sender.promote(priority);
    }

    /** Resolves when no job of this `kind`, or of any, is running. Some may be waiting to be tried again. */
    async settled(kind) {
        while (this.#runsOf(kind).length > 0) await Promise.allSettled(this.#runsOf(kind));
    }

    get isIdle() {
        return this.#runsOf().length === 0;
    }

    /** Stands while a job is failing, and is null when all is well. */
    get problem() {
        const failing = [...this.#failing].filter(({ kind }) => kind.subject);
        if (failing.length === 0) return null;
        const causes = failing.map(({ cause }) => cause);
        return {
            cause: causes.includes("server_storage") ? "server_storage" : causes[0],
            unchecked: [...new Set(failing.map(({ kind }) => kind.subject))],
            failures: failing.reduce((most, { failures }) => Math.max(most, failures), 0),
        };
    }

    /**
     * Tries one failed job of each kind now: the one that has failed least. The others follow as soon
     * as one gets through, so an outage costs few requests however much is due.
     */
    retryFailed() {
        const waiting = [...this.#failing].filter(job => !job.latestRun);
        const mostFailedFirst = waiting.sort((a, b) => b.failures - a.failures);
        const byKind = new Map(mostFailedFirst.map(job => [job.kind, job]));
        for (const job of byKind.values()) this.#start(job);
    }

    stop() {
        this.#isStopped = true;
        clearTimeout(this.#retryTimer);
        for (const job of this.#jobs.values()) job.sender.cancel();
        return this.settled();
    }

    #runsOf(kind) {
        return [...this.#jobs.values()]
            .filter(job => job.latestRun && (!kind || job.kind === kind))
            .map(job => job.latestRun);
    }

    #start(job) {
        const run = job.runMerged().finally(() => {
            if (job.latestRun !== run) return;
            job.latestRun = null;
            if (!this.#failing.has(job)) this.#jobs.delete(job.key);
        });
        // A failure is told through `problem` and the log.
        run.catch(() => {});
        return (job.latestRun = run);
    }

    async #attempt(job) {
        if (this.#isStopped) throw sessionEnded();
        const { send, priority } = job.sender;
        const noteProgress = () => this.#noteProgress(job);
        try {
            const result = await job.work({ send, priority, noteProgress });
            noteProgress();
            return result;
        } catch (error) {
            if (!this.#isStopped) this.#noteFailure(job, error);
            throw error;
        }
    }

    #noteProgress(job) {
        job.failures = 0;
        if (!this.#failing.delete(job)) return;
        for (const other of this.#failing) {
            if (other.kind !== job.kind) continue;
            this.#failing.delete(other);
            if (!other.latestRun) this.#start(other);
        }
        this.emit("problem");
    }

    #noteFailure(job, error) {
        const { log, retry } = this.#parts;
        const cause = causeOf(error);
        if (![...this.#failing].some(other => other.kind === job.kind && other.cause === cause)) {
            if (cause === "server_error") log.error(`${job.kind.name} failed: ${error.stack}`);
            else log.warn(`${job.kind.name} failed: ${error.message}`);
        }
        this.#failing.add(Object.assign(job, { cause, failures: job.failures + 1 }));
        this.emit("problem");

        // A new failure is tried again soon, however long others have been failing.
        const isSooner = job.failures === 1 && this.#retryRound > 1;
        if (this.#retryTimer && !isSooner) return;
        clearTimeout(this.#retryTimer);
        this.#retryRound = job.failures === 1 ? 1 : this.#retryRound + 1;
        this.#retryTimer = setTimeout(
            () => {
                this.#retryTimer = null;
                this.retryFailed();
            },
            retryDelayMs(this.#retryRound, retry),
        );
    }
}
