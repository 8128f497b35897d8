import { monthlyCentsOf, MONTHS_BY_RECURRENCE, MOVEMENT_DAYS } from "../../common/mrr.js";

/** The members whom the MRR screen lists under its groups, to explain the total. */
const ASIDES = ["trial", "estimated", "cancelling", "failing", "notCharged", "unknown"];

/** The ways in which a member can have moved MRR. */
const MOVEMENTS = ["new", "payingMore", "payingLess", "lost"];
const DAY_MS = 86_400_000;

const isCounted = ({ status, standing }) => status === "alive" && standing !== "notCharged";

const countedCentsOf = member =>
    isCounted(member) ? monthlyCentsOf(member.amountCents, member.recurrence) : 0;

// MRR is told in lines: recurrences, asides and movements. A line's group is its `count` of members and their `mrrCents`.

const groupOfOne = (mrrCents, isEstimate) =>
    isEstimate ? { count: 1, mrrCents, isEstimate } : { count: 1, mrrCents };

const recurrenceOfOne = member =>
    isCounted(member)
        ? { [member.recurrence]: groupOfOne(countedCentsOf(member), member.isEstimate) }
        : {};

const asidesOfOne = member => {
    const { status, standing, lastAmountCents, recurrence, isEstimate } = member;
    const asides = {};
    if (ASIDES.includes(standing)) {
        asides[standing] = groupOfOne(monthlyCentsOf(lastAmountCents, recurrence), isEstimate);
    }
    if (status === "alive" && isEstimate) {
        asides.estimated = groupOfOne(countedCentsOf(member), true);
    }
    return asides;
};

const movementNameOf = (fromCents, toCents) => {
    if (fromCents === 0) return "new";
    if (toCents === 0) return "lost";
    return toCents > fromCents ? "payingMore" : "payingLess";
};

const movementOfOne = member => {
    if (!member.movement) return {};
    const { fromCents, isEstimate } = member.movement;
    const toCents = countedCentsOf(member);
    return { [movementNameOf(fromCents, toCents)]: groupOfOne(toCents - fromCents, isEstimate) };
};

const mrrOfOne = member => ({
    totalCents: countedCentsOf(member),
    unpricedCount: Number(member.status === "alive" && member.amountCents === null),
    byRecurrence: recurrenceOfOne(member),
    activeByProduct: isCounted(member) ? { [member.productId]: 1 } : {},
    asides: asidesOfOne(member),
    movement: movementOfOne(member),
});

export const isMovement = line => MOVEMENTS.includes(line);

export const isLine = name =>
    [...Object.keys(MONTHS_BY_RECURRENCE), ...ASIDES, ...MOVEMENTS].includes(name);

/** A line's group in a sum of MRR, or undefined if it has no members. A sum that an earlier release cached lacks some. */
export const groupIn = ({ byRecurrence, asides, movement }, line) =>
    byRecurrence[line] ?? asides?.[line] ?? movement?.[line];

export const linesOf = member => [
    ...Object.keys(recurrenceOfOne(member)),
    ...Object.keys(asidesOfOne(member)),
    ...Object.keys(movementOfOne(member)),
];

/** What one member adds to a line, or undefined if they are not in it. */
export const shareOf = (member, line) => {
    if (isMovement(line)) return movementOfOne(member)[line];
    return (ASIDES.includes(line) ? asidesOfOne : recurrenceOfOne)(member)[line];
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
        movement: {},
    };
    for (const summary of summaries) {
        sum.totalCents += summary.totalCents;
        sum.unpricedCount += summary.unpricedCount;
        addGroups(sum.byRecurrence, summary.byRecurrence);
        addGroups(sum.asides, summary.asides);
        addGroups(sum.movement, summary.movement);
        for (const [productId, count] of Object.entries(summary.activeByProduct)) {
            sum.activeByProduct[productId] = (sum.activeByProduct[productId] ?? 0) + count;
        }
    }
    return sum;
};

/** Each alive member's monthly share is rounded to a cent before the shares are summed. */
export const mrrOf = members => addMrr(members.map(mrrOfOne));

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

/** All four movements, whose amounts have signs. */
export const mrrMovementsOf = ({ movement }) =>
    MOVEMENTS.map(name => ({ name, count: 0, mrrCents: 0, ...movement[name] }));

/**
 * What the movements add up to. They are as of the members' last read, at `readAt`, so no device's clock or
 * time zone comes into it. They go back to `since`, which is no earlier than the members have been tracked.
 */
export const mrrChangeOf = (mrr, trackedSince) => {
    const movements = mrrMovementsOf(mrr);
    const windowStart = Date.parse(mrr.readAt) - MOVEMENT_DAYS * DAY_MS;
    const isWholeWindow = Date.parse(trackedSince) <= windowStart;
    return {
        cents: movements.reduce((sum, { mrrCents }) => sum + mrrCents, 0),
        isEstimate: mrr.doubt === "unpricedMembers" || movements.some(line => line.isEstimate),
        since: isWholeWindow ? new Date(windowStart).toISOString() : trackedSince,
        isWholeWindow,
    };
};
