const joined = member => ({ event: "joined", at: member.joinedAt });

const lastSale = member => ({ event: "lastSale", at: member.lastSale?.createdAt });

const changed = member => ({ event: "changed", at: member.movement.at });

const ends = member => ({ event: "ends", at: member.endsAt });

/** A new member can also be one who has come back, or has moved up from a free tier. */
const arrived = member =>
    member.movement.at === member.joinedAt
        ? joined(member)
        : { event: "beganToPay", at: member.movement.at };

const lost = member => {
    const { standing, endsAt, movement } = member;
    if (standing === "cancelling") return ends(member);
    if (standing === "failing") return { event: "failed", at: movement.at };
    return standing === "left" ? { event: "left", at: endsAt ?? movement.at } : lastSale(member);
};

const DATES = {
    new: arrived,
    payingMore: changed,
    payingLess: changed,
    lost,
    trial: member => ({ event: "trialEnds", at: member.trialEndsAt }),
    cancelling: ends,
    failing: lastSale,
};

const LINES_OF_DATES_TO_COME = ["trial", "cancelling"];

/** The date that matters for a member in a line of MRR: an `event`, and the time that it is `at`, if known. */
export const dateIn = (line, member) => (DATES[line] ?? joined)(member);

/** A line's members are listed by this number, lowest first: the soonest to end, or else the latest. */
export const rankIn = (line, member) => {
    const seconds = Date.parse(dateIn(line, member).at) / 1000 || 0;
    return LINES_OF_DATES_TO_COME.includes(line) ? seconds : -seconds;
};
