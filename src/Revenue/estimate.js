// Gumroad's summary counts preorders and chargebacks that we do not, and lags a little.
const MARGIN = 0.1;

/**
 * Estimates the sales from `from` to `to` by `spans` of Gumroad's summary, as if each span's sales
 * were spread evenly over it. The truth lies between `leastCents` and `mostCents`. Times are ISO.
 */
export const estimateBetween = (spans, from, to) => {
    const estimate = { totalCents: 0, count: 0, leastCents: 0, mostCents: 0 };
    const [start, end] = [Date.parse(from), to === null ? Infinity : Date.parse(to)];
    for (const span of spans) {
        const [spanStart, spanEnd] = [Date.parse(span.from), Date.parse(span.to)];
        const overlap = Math.min(end, spanEnd) - Math.max(start, spanStart);
        if (overlap <= 0) continue;
        const part = overlap / (spanEnd - spanStart);
        estimate.totalCents += Math.round(span.totalCents * part);
        estimate.count += Math.round(span.count * part);
        estimate.leastCents += part === 1 ? span.totalCents * (1 - MARGIN) : 0;
        estimate.mostCents += span.totalCents * (1 + MARGIN);
    }
    return estimate;
};
