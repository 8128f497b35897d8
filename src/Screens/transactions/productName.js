/** The list of products has the present name. One that Gumroad no longer lists keeps the name that it was sold under. */
export const productNameOf = (sale, names) =>
    names?.get(sale.productId) ?? sale.productName ?? "Deleted product";
