import { groupIn, shareOf } from "../Revenue/mrr.js";
import { chunkFor, sizeOf } from "./chunks.js";
import { LISTS } from "./lists.js";

/**
 * Each `member` in a line of MRR, with their `share` of it, in no order. Only chunks that hold one are
 * read, and of those none that an earlier call for this line has left in `found`.
 */
export const readMembers = (cache, line, found = new WeakMap()) =>
    cache.read(async () => {
        const entries = cache.indexes.subscribers.filter(({ sums }) => groupIn(sums, line));
        await cache.scan(
            entries.filter(entry => !found.has(entry)),
            (members, entry) => {
                const all = members.map(member => ({ member, share: shareOf(member, line) }));
                found.set(
                    entry,
                    all.filter(({ share }) => share),
                );
            },
        );
        return entries.flatMap(entry => found.get(entry));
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
