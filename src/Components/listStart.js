// A row that is brought into view keeps a few above it, so that it is not taken for the first.
const ROWS_ABOVE = 2;

export const LIST_TOP = { index: 0, offset: 0 };

/** A `RowList`'s `start` for a saved place, whose row is now at `index`. */
export const startOf = ({ offset }, index) =>
    offset === undefined
        ? { index: Math.max(0, index - ROWS_ABOVE), offset: 0 }
        : { index, offset };
