/** What the backend holds of `list`, "products" or "subscribers", that changed after `since`. */
export const fetchCatalog = (request, list, since) =>
    request(`/${list}`, { query: { since, kept: true } });
