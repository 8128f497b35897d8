// Each line has one date that matters for a member: a `word` for what happened, and the time `at` which it did.

const joined = member => ({ word: "Joined", at: member.joinedAt });

const lastPaid = member => ({ word: "Last paid", at: member.lastSale?.createdAt });

const changed = member => ({ word: "Changed", at: member.movement.at });

const ends = member => ({ word: "Ends", at: member.endsAt });

const arrived = (member, movementStart) =>
    member.joinedAt < movementStart
        ? { word: "Paying since", at: member.movement.at }
        : joined(member);

const lost = member => {
    const { standing, endsAt, movement } = member;
    if (standing === "cancelling") return ends(member);
    if (standing === "failing") return { word: "Failed", at: movement.at };
    return standing === "left" ? { word: "Left", at: endsAt ?? movement.at } : lastPaid(member);
};

const DATES = {
    new: arrived,
    payingMore: changed,
    payingLess: changed,
    lost,
    trial: member => ({ word: "Trial ends", at: member.trialEndsAt }),
    cancelling: ends,
    estimated: lastPaid,
    failing: lastPaid,
    unknown: lastPaid,
};

const LINES_OF_DATES_TO_COME = ["trial", "cancelling"];

/** The `rows` of a line's members, each with its `date`, and the nearest to today first. */
export const inOrderOfDate = (rows, line, movementStart) => {
    const dateOf = DATES[line] ?? joined;
    const direction = LINES_OF_DATES_TO_COME.includes(line) ? 1 : -1;
    return rows
        .map(({ member, share }) => {
            const date = dateOf(member, movementStart);
            return { member, share, date, order: direction * (Date.parse(date.at) || 0) };
        })
        .sort((a, b) => a.order - b.order);
};
