import { isoOf } from "../../common/iso.js";
import { addMrr } from "../Revenue/mrr.js";
import { addTotals, totalOf } from "../Revenue/worth.js";
import { chunkFor } from "./chunks.js";

const ALL_TIME = "0";

const sizeOf = entries => entries.reduce((size, entry) => size + entry.size, 0);

/** Whole chunks come from the index, so only the one that the period starts in is read. */
const totalFrom = async (cache, start) => {
    const index = cache.indexes.sales;
    const edge = chunkFor(index, start);
    const isEdgeSplit = index[edge]?.last < start;
    const whole = isEdgeSplit ? index.slice(0, edge) : index;
    const edgeRows = isEdgeSplit
        ? (await cache.rowsOf(index[edge])).filter(sale => sale.createdAt >= start)
        : [];
    const { history, catchUp, unreadableAt } = cache.state;
    const isRead = !history || (history.completeFrom !== null && history.completeFrom <= start);
    return {
        ...addTotals([...whole.map(({ sums }) => sums), totalOf(edgeRows)]),
        rowCount: sizeOf(whole) + edgeRows.length,
        isRead,
        isComplete: isRead && !catchUp && !(unreadableAt >= start && unreadableAt !== null),
    };
};

const mrrIn = ({ indexes, state: { subscribers } }) => {
    const mrr = addMrr(indexes.subscribers.map(({ sums }) => sums));
    const isComplete = subscribers.isRead && !subscribers.hasUnreadable && mrr.unpricedCount === 0;
    return { ...mrr, isRead: subscribers.isRead, isComplete };
};

/** All that the Dashboard shows, for periods that begin at `starts`. */
export const readFigures = (cache, starts) =>
    cache.read(async () => {
        const { history, lastSyncAt, unreadableAt, products } = cache.state;
        return {
            today: await totalFrom(cache, isoOf(starts.today / 1000)),
            month: await totalFrom(cache, isoOf(starts.month / 1000)),
            all: await totalFrom(cache, ALL_TIME),
            mrr: mrrIn(cache),
            indexes: cache.indexes,
            products,
            importing:
                history && (history.progress ?? { readCount: 0, total: null, minutesLeft: null }),
            hasUnreadableSales: unreadableAt !== null,
            lastSyncAt,
        };
    });
