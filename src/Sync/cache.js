import pLimit from "p-limit";
import QuickLRU from "quick-lru";
import { parseJson } from "../../common/json.js";
import { groupByChunk, mergeRows, splitEvenly } from "./chunks.js";
import { digestOf, readDigest } from "./digest.js";
import { LISTS } from "./lists.js";
import { emptyState, isIndex, readRows, readState } from "./state.js";
import { withStorageErrors } from "./storageError.js";

const CHUNKS_IN_MEMORY = 24;
// A scan parses a few chunks at a time, between frames, while the storage reads the next.
const CHUNKS_PER_READ = 8;
const READS_AT_ONCE = 3;
const LIST_NAMES = Object.keys(LISTS);

const storageKeyOf = ({ key }) => `chunk ${key}`;

const digestKeyOf = ({ key }) => `digest ${key}`;

/** The cache began afresh, so whatever was under way must too. */
export class CacheWasReset extends Error {}

/** Its owner has signed out. */
export class CacheIsClosed extends Error {}

export const wipeCache = ({ storage, exclusive }) => exclusive("cache", () => storage.clear());

/**
 * The device's copy of one seller's sales, products and subscribers. Rows, indexes and cursors are
 * written together or not at all, under a lock that browser tabs share.
 * `onChange` hears of each write, with the lists that it changed.
 */
export class Cache {
    state = null;
    indexes = null;
    #chunks = new QuickLRU({ maxSize: CHUNKS_IN_MEMORY });

    constructor({ storage, exclusive, owner, isOwnerSignedIn, onChange, onReset }) {
        Object.assign(this, { exclusive, owner, isOwnerSignedIn, onChange, onReset });
        this.storage = withStorageErrors(storage);
    }

    /** Runs `work` while nothing can write, with `state` and `indexes` as they are in storage. */
    read(work = () => this.state) {
        return this.exclusive("cache", async () => {
            await this.#load();
            return work();
        });
    }

    async #load() {
        const state = readState(await this.storage.getItem("state"));
        if (state?.owner !== this.owner) return this.#beginAfresh();
        if (state.generation === this.state?.generation && state.revision === this.state.revision) {
            return;
        }
        const stored = await this.storage.getMany(LIST_NAMES);
        const indexes = Object.fromEntries(LIST_NAMES.map(list => [list, parseJson(stored[list])]));
        if (!Object.values(indexes).every(isIndex)) return this.#beginAfresh();
        const wasReset = this.state !== null && state.generation !== this.state.generation;
        Object.assign(this, { state, indexes });
        if (wasReset) this.onReset();
    }

    async #beginAfresh() {
        if (!(await this.isOwnerSignedIn())) throw new CacheIsClosed();
        const wasOpen = this.state !== null;
        await this.storage.clear();
        await this.#store(
            emptyState(this.owner),
            Object.fromEntries(LIST_NAMES.map(list => [list, []])),
            [],
        );
        if (wasOpen) this.onReset();
    }

    async #store(state, indexes, chunks) {
        const values = { state, ...indexes };
        for (const { entry, rows, digest } of chunks) {
            values[storageKeyOf(entry)] = rows;
            if (digest) values[digestKeyOf(entry)] = digest;
        }
        await this.storage.setMany(
            Object.fromEntries(
                Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
            ),
        );
        Object.assign(this, { state, indexes: { ...this.indexes, ...indexes } });
        for (const { entry, rows } of chunks) this.#chunks.set(this.#memoryKeyOf(entry), rows);
        this.onChange(Object.keys(indexes));
    }

    #memoryKeyOf({ key, revision }) {
        return `${this.state.generation} ${key} ${revision}`;
    }

    async #loadRows(entry) {
        const read = () => this.storage.getItem(storageKeyOf(entry));
        const text = await read().catch(async () => {
            // If the storage answers for another value and again not for this one, this one is damaged.
            await this.storage.getItem("state");
            return read().catch(() => null);
        });
        return readRows(text);
    }

    /** A chunk's rows. Only for use inside `read`. */
    async rowsOf(entry) {
        const rows = this.#chunks.get(this.#memoryKeyOf(entry)) ?? (await this.#loadRows(entry));
        if (rows?.length !== entry.size) {
            await this.#beginAfresh();
            throw new CacheWasReset();
        }
        this.#chunks.set(this.#memoryKeyOf(entry), rows);
        return rows;
    }

    /**
     * Hands `visit` the rows and the entry of each of these chunks, in any order, until `signal` aborts.
     * It pushes no chunk that the screens use out of memory. Only for use inside `read`.
     */
    async scan(entries, visit, signal) {
        const unvisited = new Set(entries);
        const readTogether = async group => {
            if (signal?.aborted) return;
            const texts = await this.storage.getMany(group.map(storageKeyOf)).catch(() => null);
            if (!texts || signal?.aborted) return;
            for (const entry of group) {
                const rows = readRows(texts[storageKeyOf(entry)]);
                if (rows?.length !== entry.size) continue;
                unvisited.delete(entry);
                visit(rows, entry);
            }
        };
        const stored = entries.filter(entry => !this.#chunks.has(this.#memoryKeyOf(entry)));
        await pLimit(READS_AT_ONCE).map(splitEvenly(stored, CHUNKS_PER_READ), readTogether);
        if (signal?.aborted) return;
        // The rest are in memory, or could not be read. `rowsOf` tells a damaged chunk from failing storage.
        for (const entry of unvisited) visit(await this.rowsOf(entry), entry);
    }

    /** As `scan`, for the digests of chunks of sales. One that is not stored is made from its rows. */
    async scanDigests(entries, visit, signal) {
        if (entries.length === 0) return;
        const texts = await this.storage.getMany(entries.map(digestKeyOf)).catch(() => ({}));
        const lacking = [];
        for (const entry of entries) {
            const digest = readDigest(texts[digestKeyOf(entry)], entry.size);
            if (digest) visit(digest, entry);
            else lacking.push(entry);
        }
        await this.scan(lacking, (rows, entry) => visit(digestOf(rows), entry), signal);
    }

    /** The stored rows, by id, that these rows name. */
    lookUp(list, rows) {
        return this.read(async () => {
            const index = this.indexes[list];
            const found = new Map();
            for (const [place, group] of index.length
                ? groupByChunk(index, rows, LISTS[list].orderOf)
                : []) {
                const ids = new Set(group.map(({ id }) => id));
                for (const row of await this.rowsOf(index[place])) {
                    if (ids.has(row.id)) found.set(row.id, row);
                }
            }
            return found;
        });
    }

    /**
     * Merges `rows` into `list`, and what `patchOf` makes of the present state into that state,
     * unless the cache was reset since `basis`.
     */
    commit(basis, list, rows, patchOf = () => null) {
        return this.read(async () => {
            if (basis.generation !== this.state.generation) throw new CacheWasReset();
            const { orderOf, mostRows, sumsOf } = LISTS[list];
            const state = { ...this.state, ...patchOf(this.state) };
            const revision = state.revision + 1;
            const index = [...this.indexes[list]];
            const chunks = [];
            // From the last place back, so that a split leaves the places still to do as they were.
            for (const [place, group] of [...groupByChunk(index, rows, orderOf)].sort(
                ([a], [b]) => b - a,
            )) {
                const before = index[place];
                const stored = before ? await this.rowsOf(before) : [];
                const merged = mergeRows(stored, group, LISTS[list]);
                if (merged === stored) continue;
                const pieces = splitEvenly(merged, mostRows).map((piece, number) => ({
                    rows: piece,
                    // The newest chunk goes without, so that a new sale costs nothing more for search.
                    digest: list === "sales" && place + number > 0 ? digestOf(piece) : null,
                    entry: {
                        key: before && number === 0 ? before.key : state.nextChunk++,
                        revision,
                        size: piece.length,
                        last: orderOf(piece[piece.length - 1]),
                        // Always summed again from the rows, so that an error cannot build up.
                        sums: sumsOf(piece),
                    },
                }));
                index.splice(place, 1, ...pieces.map(({ entry }) => entry));
                chunks.push(...pieces);
            }
            if (chunks.length === 0 && JSON.stringify(state) === JSON.stringify(this.state)) return;
            await this.#store(
                { ...state, revision },
                chunks.length ? { [list]: index } : {},
                chunks,
            );
        });
    }

    reset(basis) {
        return this.read(() => basis.generation === this.state.generation && this.#beginAfresh());
    }
}
