/**
 * The list's headings, each with the place of its item and of its first sale. Nothing here grows
 * with the number of sales: a row finds its own sale by position.
 */
export const sectionsOf = ({ today, month, all }) =>
    [
        { period: "today", title: "Today", from: 0, to: today.rowCount },
        { period: "month", title: "Past 30 days", from: today.rowCount, to: month.rowCount },
        { period: "all", title: "Earlier", from: month.rowCount, to: all.rowCount },
    ]
        .filter(({ from, to }) => to > from)
        .map((section, headingsBefore) => ({ ...section, item: section.from + headingsBefore }));

export const itemCountOf = sections => (sections[sections.length - 1]?.to ?? 0) + sections.length;

/** `{ title }` for a heading, and `{ position }` for a sale. */
export const itemAt = (sections, item) => {
    const section = sections.filter(other => other.item <= item).pop();
    return section.item === item
        ? { title: section.title }
        : { position: section.from + item - section.item - 1 };
};

/** A period with no heading of its own lies wholly at the top. */
export const itemOfPeriod = (sections, period) =>
    sections.find(section => section.period === period)?.item ?? 0;
