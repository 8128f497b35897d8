// Gumroad says only how a member stands now, so the ledger keeps each time that they were not alive.
// Such a pause began between `earliest` and `latest`, and had ended by `endedBy`, which is null while it lasts.

const FROM_THE_START = { earliest: 0, latest: 0, endedBy: null };

/**
 * The pauses of a member who is seen for the first time. One who joined before `trackedSince`, and is not
 * alive or was missing from a whole list, has not counted since then.
 */
export const firstPausesOf = ({ joinedAt, state }, { trackedSince, wereAllListed }) =>
    joinedAt > trackedSince || (state === "alive" && !wereAllListed) ? [] : [FROM_THE_START];

/** A clock that was ahead leaves times that are still to come. */
const noLaterThan = (now, { earliest, latest, endedBy }) => ({
    earliest: Math.min(earliest, now),
    latest: Math.min(latest, now),
    endedBy: endedBy && Math.min(endedBy, now),
});

/** The member's `stored` pauses, brought up to date by how they stand at `now`. */
export const updatedPausesOf = (member, stored, now) => {
    const pauses = stored.map(pause => noLaterThan(now, pause));
    const open = pauses.at(-1)?.endedBy === null ? pauses.pop() : null;
    if (member.state === "alive") {
        // A status that we could not read is no sign that they ever stopped.
        const hasReturned = open && member.standing !== "unknown";
        return hasReturned ? [...pauses, { ...open, endedBy: now }] : pauses;
    }
    const pause = open ?? { earliest: member.pricedAt ?? 0, latest: now, endedBy: null };
    const at = member.cancelRequestedAt;
    return [...pauses, at && at <= pause.latest ? { ...pause, earliest: at, latest: at } : pause];
};
