/** Why a figure is an estimate. */
export const DOUBTS = {
    importing: "Still importing",
    catchingUp: "Reading new sales",
    rechecking: "Checking a change",
    unreadableSale: "A sale can't be read",
    unpricedMembers: "Some amounts unknown",
    estimatedMembers: "Some amounts estimated",
};

const CAUSES = {
    gumroadFailing: "Gumroad isn't answering properly",
    gumroadBusy: "Gumroad is busy",
    serverStorage: "The server can't store new data",
    deviceStorage: "This device can't store new data. Free some space",
    app: "Something went wrong in the app",
};

const UNCHECKED = {
    sales: "new sales",
    refunds: "refunds",
    members: "members",
    products: "products",
    history: "older sales",
    buyers: "buyers",
};

const listOf = words =>
    words.length > 1 ? `${words.slice(0, -1).join(", ")} or ${words[words.length - 1]}` : words[0];

/** Names the cause of a sync's problem, and what it could not check. */
export const describeProblem = ({ cause, unchecked }) => {
    const subjects = Object.keys(UNCHECKED).flatMap(name =>
        unchecked.includes(name) ? UNCHECKED[name] : [],
    );
    return [
        `${CAUSES[cause] ?? "The server has a problem"}.`,
        subjects.length > 0 && `Couldn't check ${listOf(subjects)}.`,
        "Trying again.",
    ]
        .filter(Boolean)
        .join(" ");
};
