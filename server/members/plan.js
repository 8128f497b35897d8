import {
    recurrenceBetween,
    recurrencesOf,
    recurrencesShownBy,
    statedRecurrenceOf,
} from "./recurrence.js";
import { listedCentsOf, priceWithoutTax } from "./tax.js";
import { amountAfterUpgrade } from "./upgrade.js";

// A plan is what a `charge` paid for: its full `amount` as listed, the `priceCents` that the seller gets
// of that, whether those are sure, and the `recurrences` that it can have had, the likeliest first.

const ONE_REQUEST_SECONDS = 30;

/** Within one second, an upgrade comes after the charge that it upgrades. */
export const oldestFirst = (a, b) =>
    a.createdAt - b.createdAt || a.isUpgrade - b.isUpgrade || a.change - b.change;

const fullPriceIn = (row, prices) => ({
    amount: prices.amountOf(row),
    priceCents: row.priceCents,
    isSure: true,
});

/** `trialRows` are the member's uncharged rows. */
const fullPriceBehind = (charge, previous, trialRows, prices) => {
    if (!charge.isUpgrade || charge.priceCents === 0) return fullPriceIn(charge, prices);
    // For a member who began with a trial, each new plan has an uncharged row at its full price.
    const row = trialRows.findLast(
        ({ createdAt }) =>
            createdAt <= charge.createdAt && createdAt > charge.createdAt - ONE_REQUEST_SECONDS,
    );
    if (row) return fullPriceIn(row, prices);
    if (!previous) return { ...fullPriceIn(charge, prices), isSure: trialRows.length > 0 };
    const { amount, isSure } = amountAfterUpgrade(charge, previous, prices);
    const listedCents = Math.round((amount * listedCentsOf(charge)) / prices.amountOf(charge));
    const net = priceWithoutTax(listedCents, charge, previous.charge);
    return { amount, priceCents: net.priceCents, isSure: isSure && net.isSure };
};

/** The plan of the last of `charges`. Each charge is read in the light of the one before it. */
const planAfter = (member, charges, { rows, prices, now }) => {
    const trialRows = rows.filter(({ kind }) => kind === "trial");
    let plan;
    for (const charge of charges) {
        const next = rows[rows.indexOf(charge) + 1];
        const renewedAs = next && recurrenceBetween(charge, next);
        const price = fullPriceBehind(charge, plan, trialRows, prices);
        // A renewal is charged in full, so it settles a price that was in doubt.
        const priced = {
            charge,
            ...(renewedAs && !price.isSure ? fullPriceIn(next, prices) : price),
        };
        const shown = recurrencesShownBy(priced, prices);
        const sightings = [
            { recurrence: charge.seenRecurrence, at: charge.seenAt },
            { recurrence: member.recurrence, at: now },
        ].filter(
            ({ recurrence, at }) =>
                recurrence && at >= charge.createdAt && (!next || at < next.createdAt),
        );
        const known =
            statedRecurrenceOf(charge, rows) ??
            renewedAs ??
            (plan && recurrenceBetween(plan.charge, charge));
        const evidence = { shown, sightings, present: member.recurrence, prices };
        plan = {
            ...priced,
            shown,
            recurrences: known ? [known] : recurrencesOf(priced, evidence),
        };
    }
    return plan;
};

/** During a trial each plan has an uncharged row, at its full price. */
const trialPlanOf = (member, charge, rows, prices) => {
    const stated = charge === rows.at(-1) ? member.recurrence : statedRecurrenceOf(charge, rows);
    const recurrences = stated
        ? [stated]
        : [...new Set([member.recurrence, ...prices.recurrences])];
    return { charge, ...fullPriceIn(charge, prices), recurrences };
};

/**
 * The member's newest plan, or the one that they had `at` a time; null if they had none.
 * Their `rows` are oldest first, and they were last read at `now`.
 */
export const planOf = (member, rows, prices, { now, at = Infinity }) => {
    const earlier = rows.filter(({ createdAt }) => createdAt <= at);
    if (earlier.length === 0) return null;
    const charges = earlier.filter(({ kind }) => kind !== "trial");
    if (charges.length === 0) return trialPlanOf(member, earlier.at(-1), rows, prices);
    // The charge before the newest ordinary one is the last that can say anything.
    const first = Math.max(0, charges.findLastIndex(({ isUpgrade }) => !isUpgrade) - 1);
    return planAfter(member, charges.slice(first), { rows, prices, now });
};
