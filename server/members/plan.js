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
        const priced = { charge, ...fullPriceBehind(charge, plan, trialRows, prices) };
        const shown = recurrencesShownBy(priced, prices);
        const next = rows[rows.indexOf(charge) + 1];
        const sightings = [
            { recurrence: charge.seenRecurrence, at: charge.seenAt },
            { recurrence: member.recurrence, at: now },
        ].filter(
            ({ recurrence, at }) =>
                recurrence && at >= charge.createdAt && (!next || at < next.createdAt),
        );
        const known =
            statedRecurrenceOf(charge, rows) ?? (plan && recurrenceBetween(plan.charge, charge));
        const evidence = { shown, sightings, present: member.recurrence, prices };
        plan = {
            ...priced,
            shown,
            recurrences: known ? [known] : recurrencesOf(priced, evidence),
        };
    }
    return plan;
};

/** The member's newest plan. Their `rows` are oldest first, and they were last read at `now`. */
export const newestPlanOf = (member, rows, prices, now) => {
    const charges = rows.filter(({ kind }) => kind !== "trial");
    if (charges.length === 0) {
        // During a trial each change of plan has an uncharged row, at the plan's full price.
        const charge = rows.at(-1);
        return { charge, ...fullPriceIn(charge, prices), recurrences: [member.recurrence] };
    }
    // The charge before the newest ordinary one is the last that can say anything.
    const first = Math.max(0, charges.findLastIndex(({ isUpgrade }) => !isUpgrade) - 1);
    return planAfter(member, charges.slice(first), { rows, prices, now });
};
