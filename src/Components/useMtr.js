import { formatFigure, formatMoney } from "../Config/money.js";
import { useFigures } from "../stores/records.js";

/** Monthly tracked revenue, which every plan may see, and how to say it. */
export const useMtr = () => {
    const month = useFigures(figures => figures.month);
    const mtrCents = Math.floor(month?.leastCents ?? 0);
    const unknownText = mtrCents > 0 ? `at least ${formatMoney(mtrCents)}` : "not known yet";
    return { mtrCents, mtrText: (month && formatFigure(month)) ?? unknownText };
};
