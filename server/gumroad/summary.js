import { z } from "zod";
import { addDays } from "../days.js";
import { allEnded } from "../jobs.js";
import { expect, id } from "./replies.js";

export const SUMMARY_SPAN_DAYS = 366;

const breakdownOf = key =>
    z.array(
        z
            .object({
                key,
                units: z.number(),
                refunded_units: z.number().catch(0),
                gross_cents: z.number(),
                refunded_cents: z.number(),
            })
            .transform(row => ({
                id: row.key,
                units: row.units,
                refundedUnits: row.refunded_units,
                grossCents: Math.round(row.gross_cents),
                refundedCents: Math.round(row.refunded_cents),
            })),
    );

const BREAKDOWNS = { day: breakdownOf(z.iso.date()), product: breakdownOf(id) };

const getYear = async (send, query) => {
    const { json } = await send({ path: "/v2/sales/summary", query });
    // Where the summary is not deployed, Gumroad takes its path for the id of a sale.
    if (json.success === false) return null;
    return expect(BREAKDOWNS[query.group_by], json.breakdown, "summary");
};

/**
 * Gumroad's own sums over the seller's days `from` to `to`, both included, with a row for each
 * "day" or "product" in each year. Null where Gumroad has no summary.
 */
export const getSummary = async (send, { from, to, groupBy = "day" }) => {
    const reads = [];
    for (let last = to; last >= from; last = addDays(last, -SUMMARY_SPAN_DAYS)) {
        const first = addDays(last, 1 - SUMMARY_SPAN_DAYS);
        reads.push(
            getYear(send, { from: first > from ? first : from, to: last, group_by: groupBy }),
        );
    }
    const years = await allEnded(reads);
    return years.includes(null) ? null : years.flat();
};
