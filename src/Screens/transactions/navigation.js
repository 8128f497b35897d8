import { noteSelection } from "../../stores/places.js";

const openTransactions = (navigation, params) =>
    navigation.navigate("Tabs", { screen: "Transactions", params }, { pop: true });

export const openSaleList = navigation =>
    openTransactions(navigation, { screen: "SaleList", pop: true });

/** Selects a sale in Transactions from elsewhere. The list moves to it, even if it was selected before. */
export const openSaleInList = (navigation, params) => {
    noteSelection("sale", null);
    openTransactions(navigation, { screen: "SaleDetail", initial: false, params });
};
