import { endOfPeriod, GRACE_SECONDS, LATEST_RENEWAL_SECONDS } from "./periods.js";
import { recurrencesOf, recurrencesShownBy } from "./recurrence.js";
import { amountAfterUpgrade } from "./upgrade.js";

const ONE_REQUEST_SECONDS = 30;

/** Within one second, an upgrade comes after the charge that it upgrades. */
export const oldestFirst = (a, b) =>
    a.createdAt - b.createdAt || a.isUpgrade - b.isUpgrade || a.change - b.change;

/** The full price of the plan that `charge` paid for. `trialRows` are the member's uncharged rows. */
const amountOf = (charge, previous, trialRows, prices) => {
    if (!charge.isUpgrade) return { amount: prices.amountOf(charge), isSure: true };
    // For a member who began with a trial, each new plan has an uncharged row at its full price.
    const row = trialRows.findLast(
        ({ createdAt }) =>
            createdAt <= charge.createdAt && createdAt > charge.createdAt - ONE_REQUEST_SECONDS,
    );
    if (row) return { amount: prices.amountOf(row), isSure: true };
    if (previous) return amountAfterUpgrade(charge, previous, prices);
    return { amount: prices.amountOf(charge), isSure: trialRows.length > 0 };
};

/** The plan that the last of `charges` paid for: its full `amount`, and the `recurrences` that it can have had. */
const planAfter = (member, charges, { trialRows, prices, now }) => {
    let plan;
    for (const [place, charge] of charges.entries()) {
        const priced = { charge, ...amountOf(charge, plan, trialRows, prices) };
        const shown = recurrencesShownBy(priced, plan, prices);
        // A move to a free tier can bring another recurrence, which matters if nothing shows the old one.
        const moveToFree =
            shown.length === 0 &&
            trialRows.find(row => row.priceCents === 0 && row.createdAt > charge.createdAt);
        const next = charges[place + 1] ?? moveToFree;
        const sightings = [
            { recurrence: charge.seenRecurrence, at: charge.seenAt },
            { recurrence: member.recurrence, at: now },
        ].filter(
            ({ recurrence, at }) =>
                recurrence && at >= charge.createdAt && (!next || at < next.createdAt),
        );
        const evidence = { shown, sightings, present: member.recurrence, prices };
        plan = { ...priced, shown, recurrences: recurrencesOf(priced, evidence) };
    }
    return plan;
};

const newestPlanOf = (member, rows, prices, now) => {
    const sorted = rows.toSorted(oldestFirst);
    const charges = sorted.filter(({ kind }) => kind !== "trial");
    if (charges.length === 0) {
        // During a trial each change of plan has an uncharged row, at the plan's full price.
        const charge = sorted.at(-1);
        return {
            charge,
            amount: prices.amountOf(charge),
            recurrences: [member.recurrence],
            isSure: true,
        };
    }
    // The charge before the newest ordinary one is the last that can say anything.
    const first = Math.max(0, charges.findLastIndex(({ isUpgrade }) => !isUpgrade) - 1);
    const trialRows = sorted.filter(({ kind }) => kind === "trial");
    return planAfter(member, charges.slice(first), { trialRows, prices, now });
};

/** How a member who is alive stands at `now`, if their next charge is due at `dueAt`. */
const standingOf = ({ trialEndsAt }, dueAt, prices, now) => {
    if (now < trialEndsAt) return { standing: "trial", isSure: true, holdsUntil: trialEndsAt };
    if (now <= dueAt) return { standing: "paying", isSure: true, holdsUntil: dueAt };
    if (now > dueAt + GRACE_SECONDS) {
        return { standing: "notCharged", isSure: true, holdsUntil: null };
    }
    // A renewal in progress looks the same as a move to a free tier.
    const isSure = !prices.hasFreeTier && now <= dueAt + LATEST_RENEWAL_SECONDS;
    return { standing: "paying", isSure, holdsUntil: now };
};

/**
 * What a member pays at `now`, from the `rows` that the ledger holds of their subscription:
 * `priceCents` for each `recurrence`, their `standing`, and whether that `isEstimate`.
 * Unless more is read, the answer `holdsUntil` that time, or for good if that is null.
 */
export const priceOf = (member, rows, prices, now) => {
    const isAlive = member.state === "alive";
    if (rows.length === 0) {
        const standing = isAlive ? "paying" : member.state;
        const { recurrence } = member;
        return { priceCents: null, recurrence, standing, isEstimate: true, holdsUntil: null };
    }
    const { charge, amount, recurrences, isSure } = newestPlanOf(member, rows, prices, now);
    const priceCents = amount && Math.round((amount * charge.priceCents) / prices.amountOf(charge));
    const [likeliest, ...rivals] = recurrences.map(recurrence => {
        if (!isAlive) return { standing: member.state, isSure: true, holdsUntil: null };
        if (priceCents === 0) return { standing: "notCharged", isSure: true, holdsUntil: null };
        const dueAt =
            charge.kind === "trial"
                ? (member.trialEndsAt ?? endOfPeriod(charge.createdAt, "monthly"))
                : endOfPeriod(charge.createdAt, recurrence);
        return standingOf(member, dueAt, prices, now);
    });
    const isFreeAnyway = [likeliest, ...rivals].every(({ standing }) => standing === "notCharged");
    const isEstimate = !isFreeAnyway && !(isSure && likeliest.isSure && rivals.length === 0);
    return {
        priceCents,
        recurrence: recurrences[0],
        standing: likeliest.standing,
        isEstimate,
        holdsUntil: isEstimate && isAlive ? now : likeliest.holdsUntil,
    };
};
