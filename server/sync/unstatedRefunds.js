import { daySums, unstatedRefundsIn } from "../ledger/sales.js";

/**
 * Gives an amount to each refund that Gumroad's row does not state, from `theirs`, the summary by day.
 * That takes a day with only one such row, whose sales the ledger and the summary agree on,
 * and with no other refund that the summary may still lack.
 */
export const settleUnstatedRefunds = ({ ledger, recent }, theirs) =>
    ledger.transact(async transaction => {
        const rows = await unstatedRefundsIn(transaction);
        for (const row of rows) {
            const { id, day } = row;
            const summary = theirs.get(day);
            if (!summary || rows.some(other => other.day === day && other !== row)) continue;
            const ours = await daySums(transaction).where({ day }).first();
            const gap = summary.refundedCents - ours.refundedCents;
            const refundedCents = row.refundedCents + gap;
            const isSettled =
                summary.units === ours.units &&
                summary.grossCents === ours.grossCents &&
                !recent.hasRefundOn(day) &&
                refundedCents > 0 &&
                refundedCents < row.priceCents;
            if (!isSettled || gap === 0) continue;
            await transaction.record("sales", [{ id, refundedCents }], row.readNo);
            await transaction.from("acceptedGaps").where({ id: day }).delete();
        }
    });
