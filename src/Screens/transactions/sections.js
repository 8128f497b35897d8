const NO_SALES_TODAY = { note: "No sales today." };

/** The list's sections, each with its leading items, the place of the first, and the positions of its sales. */
export const sectionsOf = ({ today, month, all }) => {
    const isQuietToday = today.isRead && today.rowCount === 0 && all.rowCount > 0;
    const sections = [
        { period: "today", title: "Today", from: 0, to: today.rowCount },
        {
            period: "month",
            title: "Past 30 days, before today",
            from: today.rowCount,
            to: month.rowCount,
        },
        { period: "all", title: "Earlier", from: month.rowCount, to: all.rowCount },
    ].filter(({ period, from, to }) => to > from || (period === "today" && isQuietToday));
    let leadingCount = 0;
    return sections.map(({ period, title, from, to }) => {
        const leading = to > from ? [{ title }] : [{ title }, NO_SALES_TODAY];
        const index = from + leadingCount;
        leadingCount += leading.length;
        return { period, leading, index, from, to };
    });
};

/** The index of the item for the sale at `position`. */
export const indexOfPosition = (sections, position) => {
    const section = sections.filter(({ from }) => from <= position).pop();
    return section ? section.index + section.leading.length + position - section.from : 0;
};

/**
 * The first `reach` or so items: `{ title }`, `{ note }`, or for a sale `{ position }`, with the `sale` itself
 * if it is among the `sales` from `start`. No others are in memory, however long the list.
 */
export const itemsOf = (sections, { start, sales }, reach) => {
    const items = [];
    for (const { leading, from, to } of sections) {
        if (items.length >= reach) break;
        items.push(...leading);
        for (let position = from; position < to && items.length < reach; position++) {
            items.push({ position, sale: sales[position - start] });
        }
    }
    return items;
};

export const keyOf = ({ title, note, position, sale }) =>
    title ?? note ?? sale?.id ?? `unread ${position}`;
