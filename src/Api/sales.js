/** The sales from the one with the id `from` back to `until`, with their buyers. */
export const fetchSales = (request, query) => request("/sales", { query });

export const fetchChanges = (request, query) => request("/sales/changes", { query });

/** Null when Gumroad has no such sale. */
export const fetchSale = (request, id) =>
    request(`/sales/${encodeURIComponent(id)}`).catch(error => {
        if (error.kind === "notFound") return null;
        throw error;
    });
