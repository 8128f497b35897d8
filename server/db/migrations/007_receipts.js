// It has no link to `sellers`, as a receipt outlasts the seller's last session.
export const up = ({ schema }) =>
    schema.createTable("receipts", table => {
        table.text("sellerHash").primary();
        table.text("receipt").notNullable();
    });

export { down } from "./004_counted_sales.js";
