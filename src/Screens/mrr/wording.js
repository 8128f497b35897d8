import { MONTHS_BY_RECURRENCE, MOVEMENT_DAYS } from "../../../common/mrr.js";
import { formatNearDate } from "../../Config/dates.js";
import { formatAmount, formatChange } from "../../Config/money.js";
import { recurrenceName, standingName } from "../../Config/wording.js";
import { dateIn } from "../../Revenue/memberDates.js";
import { isMovement } from "../../Revenue/mrr.js";

const NAMES = {
    new: "New",
    payingMore: "Paying more",
    payingLess: "Paying less",
    lost: "Lost",
    estimated: "Estimated",
    unknown: "Status not known",
};

const EVENTS = {
    joined: "Joined",
    beganToPay: "Paying since",
    changed: "Changed",
    trialEnds: "Trial ends",
    ends: "Ends",
    failed: "Failed",
    left: "Left",
    lastSale: "Last sale",
};

/** "Joined Mar 3", or null. */
export const describeDate = (line, member) => {
    const { event, at } = dateIn(line, member);
    return at ? `${EVENTS[event]} ${formatNearDate(at)}` : null;
};

export const lineName = line =>
    NAMES[line] ?? (line in MONTHS_BY_RECURRENCE ? recurrenceName(line) : standingName(line));

/** The amount of a line's group, or of one member's share in it. */
export const formatShare = (line, { mrrCents, isEstimate }) =>
    (isMovement(line) ? formatChange : formatAmount)(mrrCents, isEstimate);

export const toneOfChange = cents => {
    if (cents === 0) return "muted";
    return cents > 0 ? "green" : "red";
};

export const periodOfChange = ({ since, isWholeWindow }) =>
    isWholeWindow ? `in ${MOVEMENT_DAYS} days` : `since ${formatNearDate(since)}`;

/** MRR's change as a `text` and its `tone`, or null while it is not known. */
export const describeChange = ({ change }) => {
    if (!change) return null;
    const { cents, isEstimate } = change;
    const amount = cents === 0 && !isEstimate ? "No change" : formatChange(cents, isEstimate);
    return { text: `${amount} ${periodOfChange(change)}`, tone: toneOfChange(cents) };
};
