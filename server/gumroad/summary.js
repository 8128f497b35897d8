import { z } from "zod";
import { daysFromToday, nowInSeconds } from "../days.js";
import { expect } from "./replies.js";
import { FIRST_DAY } from "./sales.js";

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
            .transform(row => [
                row.key,
                {
                    units: row.units,
                    refundedUnits: row.refunded_units,
                    grossCents: Math.round(row.gross_cents),
                    refundedCents: Math.round(row.refunded_cents),
                },
            ]),
    );

const BREAKDOWNS = {
    day: breakdownOf(z.iso.date()),
    hour: breakdownOf(z.iso.datetime({ local: true, precision: -1 })),
};

/**
 * Gumroad's own `sums` over the seller's days `from` to `to`, both included, as a map from each "day"
 * or "hour" in the seller's time zone. It gives hours for a week at most. Null where it has no summary.
 */
export const getSummary = async (
    send,
    // The seller's own date can be a day ahead of UTC.
    { from = FIRST_DAY, to = daysFromToday(1), groupBy = "day" } = {},
) => {
    const readAt = nowInSeconds();
    const query = { from, to, group_by: groupBy };
    const { json } = await send({ path: "/v2/sales/summary", query });
    // Where the summary is not deployed, Gumroad takes its path for the id of a sale.
    if (json.success === false) return null;
    return { sums: new Map(expect(BREAKDOWNS[groupBy], json.breakdown, "summary")), readAt };
};
