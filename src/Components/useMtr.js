import { formatDollars, formatFigure, formatMoney } from "../Config/money.js";
import { activePlanOf, PLANS } from "../Revenue/plans.js";
import { useEntitlement } from "../stores/entitlement.js";
import { useFigures } from "../stores/records.js";

/** Monthly tracked revenue, which every plan may see: as `mtrText`, and against the limit as `usageText`. */
export const useMtr = () => {
    const month = useFigures(figures => figures.month);
    const plan = useEntitlement(({ entitlement }) => activePlanOf(entitlement));
    const { limitCents } = PLANS[plan];
    const mtrCents = Math.floor(month?.leastCents ?? 0);
    const figure = month && formatFigure(month);
    const mtrText =
        figure ?? (mtrCents > 0 ? `at least ${formatMoney(mtrCents)}` : "not known yet");
    // Rounded down, so that a cent under the limit does not read as at it.
    const used = month?.certainty === "exact" ? formatDollars(mtrCents - (mtrCents % 100)) : figure;
    const hasUsage = used && limitCents !== Infinity;
    return {
        plan,
        mtrCents,
        mtrText,
        usageText: hasUsage ? `${used} of ${formatDollars(limitCents)}` : mtrText,
    };
};
