export const fetchSales = (request, { cursor, until }) =>
    request("/sales", { query: cursor ? { cursor } : { until } });

export const fetchChanges = (request, { signal, ...query }) =>
    request("/sales/changes", { query, signal });

/** Null when Gumroad has no such sale. */
export const fetchSale = (request, id) =>
    request(`/sales/${encodeURIComponent(id)}`).catch(error => {
        if (error.kind === "notFound") return null;
        throw error;
    });
