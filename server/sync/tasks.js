import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { mergeRuns } from "../../common/mergeRuns.js";
import { retryDelayMs } from "../../common/retry.js";
import { isStorageError } from "../db/database.js";
import { GumroadError } from "../gumroad/errors.js";

const causeOf = error => {
    if (error.kind === "throttled") return "gumroad_busy";
    if (error instanceof GumroadError) return "gumroad_failing";
    return isStorageError(error) ? "server_storage" : "server_error";
};

/** One kind of work for one seller. It runs one at a time, and is tried again until it succeeds. */
class Task {
    error = null;
    failures = 0;
    startedAt = Date.now();
    #latestRun = null;
    #retry;

    constructor(tasks, { name, checks, restMs = 0 }, work) {
        Object.assign(this, { tasks, name, checks, restMs, work });
    }

    get isRunning() {
        return this.#latestRun !== null;
    }

    /** Resolves when a run that began after this call has ended. Nobody need wait for it. */
    run() {
        const run = this.#runMerged().finally(() => {
            if (this.#latestRun === run) this.#latestRun = null;
        });
        this.#latestRun = run;
        return this.tasks.jobs.track(run);
    }

    /** Like `run`, but content with a run that is under way. */
    join() {
        return this.#latestRun ?? this.run();
    }

    stop() {
        clearTimeout(this.#retry);
    }

    #runMerged = mergeRuns(async () => {
        const { signal } = this.tasks.jobs;
        signal.throwIfAborted();
        clearTimeout(this.#retry);
        this.startedAt = Date.now();
        try {
            await this.work();
            if (this.error) this.#setError(null);
        } catch (error) {
            if (!signal.aborted) this.#fail(error);
            throw error;
        } finally {
            if (this.restMs > 0) await sleep(this.restMs, null, { signal });
        }
    });

    #fail(error) {
        if (!this.error) this.tasks.jobs.logFailure(this.name, error);
        this.#setError(error);
        this.#retry = setTimeout(() => this.run(), retryDelayMs(this.failures, this.tasks.retry));
    }

    #setError(error) {
        this.error = error;
        this.failures = error ? this.failures + 1 : 0;
        this.tasks.noteProblemChanged();
    }
}

/** All of one seller's tasks, under one retry policy. Emits "problem" when `problem` may have changed. */
export class Tasks extends EventEmitter {
    #all = [];

    constructor({ jobs, retry }) {
        super();
        Object.assign(this, { jobs, retry });
        this.setMaxListeners(0);
        jobs.signal.addEventListener("abort", () => this.#all.forEach(task => task.stop()));
    }

    /** `checks` names what goes unchecked while the task fails. Without it, sellers are not told. */
    add(details, work) {
        const task = new Task(this, details, work);
        this.#all.push(task);
        return task;
    }

    noteProblemChanged() {
        this.emit("problem");
    }

    /** Stands from a task's first failure until that task succeeds. Null when all is well. */
    get problem() {
        const failing = this.#all.filter(task => task.error && task.checks);
        if (failing.length === 0) return null;
        const causes = failing.map(task => causeOf(task.error));
        return {
            cause: causes.find(cause => cause === "server_storage") ?? causes[0],
            unchecked: [...new Set(failing.map(task => task.checks))],
            failures: Math.max(...failing.map(task => task.failures)),
        };
    }

    /** Tries now what has failed, for a seller who is watching. */
    retryFailed() {
        for (const task of this.#all) if (task.error && !task.isRunning) task.run();
    }
}
