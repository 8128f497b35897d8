export const MONTHS_BY_RECURRENCE = {
    monthly: 1,
    quarterly: 3,
    biannually: 6,
    yearly: 12,
    every_two_years: 24,
};

/** The members whom the MRR screen lists under its groups, to explain the total. */
const ASIDES = ["trial", "estimated", "cancelling", "failing", "notCharged", "unknown"];

const groupOfOne = ({ recurrence, isEstimate }, cents) => ({
    count: 1,
    mrrCents: Math.round((cents ?? 0) / MONTHS_BY_RECURRENCE[recurrence]),
    ...(isEstimate && { isEstimate }),
});

const mrrOfOne = member => {
    const { status, standing, amountCents, lastAmountCents, recurrence, productId } = member;
    const isAlive = status === "alive";
    const isCounted = isAlive && standing !== "notCharged";
    const share = groupOfOne(member, amountCents);
    return {
        totalCents: isCounted ? share.mrrCents : 0,
        unpricedCount: Number(isAlive && amountCents === null),
        byRecurrence: isCounted ? { [recurrence]: share } : {},
        activeByProduct: isCounted ? { [productId]: 1 } : {},
        asides: {
            ...(ASIDES.includes(standing) && {
                [standing]: groupOfOne(member, lastAmountCents),
            }),
            ...(isAlive && member.isEstimate && { estimated: share }),
        },
    };
};

const addGroups = (sum, groups = {}) => {
    for (const [name, { count, mrrCents, isEstimate }] of Object.entries(groups)) {
        sum[name] ??= { count: 0, mrrCents: 0 };
        sum[name].count += count;
        sum[name].mrrCents += mrrCents;
        if (isEstimate) sum[name].isEstimate = true;
    }
};

export const addMrr = summaries => {
    const sum = {
        totalCents: 0,
        unpricedCount: 0,
        byRecurrence: {},
        activeByProduct: {},
        asides: {},
    };
    for (const summary of summaries) {
        sum.totalCents += summary.totalCents;
        sum.unpricedCount += summary.unpricedCount;
        addGroups(sum.byRecurrence, summary.byRecurrence);
        addGroups(sum.asides, summary.asides);
        for (const [productId, count] of Object.entries(summary.activeByProduct)) {
            sum.activeByProduct[productId] = (sum.activeByProduct[productId] ?? 0) + count;
        }
    }
    return sum;
};

/** Each alive subscriber's monthly share is rounded to a cent before the shares are summed. */
export const mrrOf = subscribers => addMrr(subscribers.map(mrrOfOne));

export const countedMembersOf = ({ byRecurrence }) =>
    Object.values(byRecurrence).reduce((sum, { count }) => sum + count, 0);

/** The asides that have members. */
export const mrrAsidesOf = ({ asides }) =>
    ASIDES.filter(name => asides[name]).map(name => ({ name, ...asides[name] }));

/** The groups to show: the usual four always, and two-year plans only when they have members. */
export const mrrGroupsOf = ({ byRecurrence }) =>
    Object.keys(MONTHS_BY_RECURRENCE)
        .map(recurrence => ({ recurrence, count: 0, mrrCents: 0, ...byRecurrence[recurrence] }))
        .filter(({ recurrence, count }) => count > 0 || recurrence !== "every_two_years");
