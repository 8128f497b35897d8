// A long list is stored as chunks of rows in falling order, and an index with one entry per chunk:
// its key, its size, the order of its last row and the sums of its rows.

/** The place in `index` of the chunk that holds, or would hold, a row of this order. */
export const chunkFor = (index, order) => {
    let low = 0;
    let high = index.length - 1;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (index[middle].last > order) low = middle + 1;
        else high = middle;
    }
    return low;
};

export const sizeOf = entries => entries.reduce((size, entry) => size + entry.size, 0);

/** Groups rows by the place of their chunk. */
export const groupByChunk = (index, rows, orderOf) => {
    const groups = new Map();
    for (const row of rows) {
        const place = chunkFor(index, orderOf(row));
        if (!groups.has(place)) groups.set(place, []);
        groups.get(place).push(row);
    }
    return groups;
};

/** `stored` with `rows` merged in by id, or `stored` itself if none of them is news. */
export const mergeRows = (stored, rows, { orderOf, merge }) => {
    const merged = [...stored];
    const places = new Map(stored.map((row, place) => [row.id, place]));
    let hasNews = false;
    for (const row of rows) {
        const place = places.get(row.id) ?? merged.length;
        const before = merged[place];
        const after = before ? merge(before, row) : row;
        if (before && !hasNews && JSON.stringify(after) === JSON.stringify(before)) continue;
        merged[place] = after;
        places.set(row.id, place);
        hasNews = true;
    }
    if (!hasNews) return stored;
    if (merged.length === stored.length) return merged;
    return merged
        .map(row => ({ row, order: orderOf(row) }))
        .sort((a, b) => (a.order < b.order ? 1 : -1))
        .map(({ row }) => row);
};

export const splitEvenly = (rows, mostRows) => {
    const size = Math.ceil(rows.length / Math.ceil(rows.length / mostRows));
    const pieces = [];
    for (let start = 0; start < rows.length; start += size) {
        pieces.push(rows.slice(start, start + size));
    }
    return pieces;
};
