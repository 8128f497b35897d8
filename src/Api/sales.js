/** The backend sends a buyer's fields among the sale's. The app keeps them apart, as they arrive apart. */
export const withBuyerApart = ({ buyerEmail, buyerName, country, ...sale }) =>
    buyerEmail === undefined
        ? sale
        : { ...sale, buyer: { email: buyerEmail, name: buyerName, country } };

const withBuyersApart = reply => ({ ...reply, sales: reply.sales.map(withBuyerApart) });

/** The sales from the one with the id `from` back to `until`, with their buyers. */
export const fetchSales = (request, query) => request("/sales", { query }).then(withBuyersApart);

export const fetchChanges = (request, query) =>
    request("/sales/changes", { query }).then(withBuyersApart);

/** Null when Gumroad has no such sale. */
export const fetchSale = async (request, id) => {
    // An id can come from the address bar, and these would name another route.
    if (/^(changes|\.*)$/.test(id)) return null;
    return request(`/sales/${encodeURIComponent(id)}`).then(withBuyerApart, error => {
        if (error.kind === "notFound") return null;
        throw error;
    });
};
