/** `list` is "products" or "subscribers". `kept` takes what the backend has, with no read of Gumroad. */
export const fetchCatalog = (request, list, { since, kept }) =>
    request(`/${list}`, { query: { since, kept } });
