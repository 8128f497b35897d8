import { sumsByDay, unstatedRefundsIn } from "./sales.js";

/**
 * Gives an amount to each refund that Gumroad's row does not state, from the summary's `sums` by day.
 * That takes a day with only one such row, on which the ledger and the summary have the same sales,
 * and as many of them refunded.
 */
export const settleUnstatedRefunds = (ledger, { sums }) =>
    ledger.transact(async transaction => {
        const rows = await unstatedRefundsIn(transaction);
        for (const row of rows) {
            const { id, day } = row;
            const theirs = sums.get(day);
            if (!theirs || rows.some(other => other.day === day && other !== row)) continue;
            const ours = (await sumsByDay(transaction, { day })).get(day);
            const gap = theirs.refundedCents - ours.refundedCents;
            const refundedCents = row.refundedCents + gap;
            const isSettled =
                theirs.units === ours.units &&
                theirs.grossCents === ours.grossCents &&
                theirs.refundedUnits === ours.refundedUnits + Number(row.refundedCents === 0) &&
                refundedCents > 0 &&
                refundedCents < row.priceCents;
            if (!isSettled || gap === 0) continue;
            await transaction.record("sales", [{ id, refundedCents }], row.readSequence);
        }
    });
