/** The sales from the one with the id `from` back to `until`, with their buyers. */
export const fetchSales = (request, query) => request("/sales", { query });

export const fetchChanges = (request, query) => request("/sales/changes", { query });

/** Null when Gumroad has no such sale. */
export const fetchSale = async (request, id) => {
    // An id can come from the address bar, and these would name another route.
    if (/^(changes|\.*)$/.test(id)) return null;
    return request(`/sales/${encodeURIComponent(id)}`).catch(error => {
        if (error.kind === "notFound") return null;
        throw error;
    });
};
