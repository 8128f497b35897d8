// Gumroad's summary counts preorders and chargebacks that we do not, and lags a little.
const MARGIN = 0.1;
const MOST_GUESSED_SHARE = 0.05;

/**
 * Estimates the sales from `from` to `to` by `spans` of Gumroad's summary. Times are ISO. The truth
 * lies between `leastCents` and `mostCents`. A span that lies partly outside is taken to be spread
 * evenly, and `guessedCents` is how far that can be wrong.
 */
export const estimateBetween = (spans, from, to) => {
    const estimate = { totalCents: 0, count: 0, leastCents: 0, mostCents: 0, guessedCents: 0 };
    const [start, end] = [Date.parse(from), Date.parse(to)];
    for (const span of spans) {
        const [spanStart, spanEnd] = [Date.parse(span.from), Date.parse(span.to)];
        const overlap = Math.min(end, spanEnd) - Math.max(start, spanStart);
        if (overlap <= 0) continue;
        const part = overlap / (spanEnd - spanStart);
        estimate.totalCents += Math.round(span.totalCents * part);
        estimate.count += Math.round(span.count * part);
        estimate.mostCents += span.totalCents * (1 + MARGIN);
        if (part === 1) estimate.leastCents += span.totalCents * (1 - MARGIN);
        else estimate.guessedCents += span.totalCents * Math.max(part, 1 - part);
    }
    return estimate;
};

/** Whether a figure of `totalCents` that rests on this estimate is worth showing. */
export const isCloseEnough = (totalCents, { guessedCents }) =>
    guessedCents <= MOST_GUESSED_SHARE * totalCents;
