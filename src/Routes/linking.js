import { Platform } from "react-native";

/** The web's addresses. They sit under /app, clear of the backend's own routes. */
export const LINKING = {
    enabled: Platform.OS === "web",
    prefixes: [],
    config: {
        initialRouteName: "Tabs",
        screens: {
            Tabs: {
                screens: {
                    Dashboard: "",
                    Transactions: {
                        initialRouteName: "SaleList",
                        screens: { SaleList: "app/sales", SaleDetail: "app/sales/:id" },
                    },
                    Products: {
                        initialRouteName: "ProductList",
                        screens: { ProductList: "app/products", ProductDetail: "app/products/:id" },
                    },
                    Settings: "app/settings",
                },
            },
            Mrr: "app/mrr",
            Members: "app/mrr/:line",
            Differences: "app/figures",
            Plans: "app/plans",
            Sale: "app/sale/:id",
        },
    },
};
