export const MONTHS_BY_RECURRENCE = {
    monthly: 1,
    quarterly: 3,
    biannually: 6,
    yearly: 12,
    every_two_years: 24,
};

const mrrOfOne = ({ amountCents, recurrence, productId }) => {
    const mrrCents = Math.round((amountCents ?? 0) / MONTHS_BY_RECURRENCE[recurrence]);
    return {
        totalCents: mrrCents,
        unpricedCount: Number(amountCents === null),
        byRecurrence: { [recurrence]: { count: 1, mrrCents } },
        activeByProduct: { [productId]: 1 },
    };
};

export const addMrr = summaries => {
    const sum = { totalCents: 0, unpricedCount: 0, byRecurrence: {}, activeByProduct: {} };
    for (const summary of summaries) {
        sum.totalCents += summary.totalCents;
        sum.unpricedCount += summary.unpricedCount;
        for (const [recurrence, group] of Object.entries(summary.byRecurrence)) {
            sum.byRecurrence[recurrence] ??= { count: 0, mrrCents: 0 };
            sum.byRecurrence[recurrence].count += group.count;
            sum.byRecurrence[recurrence].mrrCents += group.mrrCents;
        }
        for (const [productId, count] of Object.entries(summary.activeByProduct)) {
            sum.activeByProduct[productId] = (sum.activeByProduct[productId] ?? 0) + count;
        }
    }
    return sum;
};

/** Each alive subscriber's monthly share is rounded to a cent before the shares are summed. */
export const mrrOf = subscribers =>
    addMrr(subscribers.filter(({ status }) => status === "alive").map(mrrOfOne));

/** The groups to show: the usual four always, and two-year plans only when they have members. */
export const mrrGroupsOf = ({ byRecurrence }) =>
    Object.keys(MONTHS_BY_RECURRENCE)
        .map(recurrence => ({ recurrence, count: 0, mrrCents: 0, ...byRecurrence[recurrence] }))
        .filter(({ recurrence, count }) => count > 0 || recurrence !== "every_two_years");
