export const up = ({ schema }) =>
    schema
        .alterTable("products", table => {
            // Null until the seller's history has been read and counted.
            table.integer("countedSales");
            table.boolean("isPayWhatYouWant");
        })
        .alterTable("sales", table => {
            table.index(["sellerId", "productId", "kind", "isRefunded", "isChargedBack"]);
        });

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
