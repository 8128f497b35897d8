import { rankIn } from "../Revenue/memberDates.js";
import { groupIn, shareOf } from "../Revenue/mrr.js";
import { chunkFor, sizeOf } from "./chunks.js";
import { LISTS } from "./lists.js";

const rowsIn = (line, members) =>
    members.flatMap(member => {
        const share = shareOf(member, line);
        return share ? { member, share, rank: rankIn(line, member) } : [];
    });

/**
 * Each `member` in a line of MRR with their `share` of it, in order: all of them, or `atLeast` the first so
 * many, which are in no more chunks than that. No chunk is read that an earlier call has left in `found`.
 */
export const readMembers = (cache, line, { atLeast = Infinity, found = new WeakMap() } = {}) =>
    cache.read(async () => {
        const firstRankOf = ({ sums }) => sums.firstRanks?.[line] ?? 0;
        const all = cache.indexes.subscribers.filter(({ sums }) => groupIn(sums, line));
        const lastRank = all.map(firstRankOf).sort((a, b) => a - b)[atLeast - 1] ?? Infinity;
        const entries = all.filter(entry => firstRankOf(entry) <= lastRank);
        await cache.scan(
            entries.filter(entry => !found.has(entry)),
            (members, entry) => found.set(entry, rowsIn(line, members)),
        );
        return entries
            .flatMap(entry => found.get(entry))
            .filter(({ rank }) => rank <= lastRank)
            .sort((a, b) => a.rank - b.rank);
    });

/** A member's newest `sale`, which is undefined until it is cached, and its `position` among all sales. */
export const findLastSale = (cache, { lastSale }) =>
    cache.read(async () => {
        const index = cache.indexes.sales;
        if (!lastSale || index.length === 0) return {};
        const place = chunkFor(index, LISTS.sales.orderOf(lastSale));
        const sales = await cache.rowsOf(index[place]);
        const row = sales.findIndex(({ id }) => id === lastSale.id);
        return { sale: sales[row], position: sizeOf(index.slice(0, place)) + row };
    });
