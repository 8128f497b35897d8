const isCounted = sale => sale.kind === "sale" && !sale.isRefunded && !sale.isChargedBack;

export const worthOf = sale => (isCounted(sale) ? sale.priceCents - sale.refundedCents : 0);

export const totalOf = sales => {
    const total = { totalCents: 0, count: 0 };
    for (const sale of sales) {
        total.totalCents += worthOf(sale);
        total.count += Number(isCounted(sale));
    }
    return total;
};

export const addTotals = totals => {
    const sum = { totalCents: 0, count: 0 };
    for (const { totalCents, count } of totals) {
        sum.totalCents += totalCents;
        sum.count += count;
    }
    return sum;
};

/** Why a sale is worth less than its price, or null. */
export const tagOf = sale => {
    if (sale.kind === "test") return "Test";
    if (sale.kind === "trial") return "Free trial";
    if (sale.kind === "planChange") return "Plan change";
    if (sale.isRefunded) return "Refunded";
    if (sale.isChargedBack) return "Chargeback";
    return sale.refundedCents > 0 ? "Partly refunded" : null;
};
