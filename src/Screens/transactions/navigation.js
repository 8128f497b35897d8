import { openTab } from "../../Components/openTab.js";
import { noteSelection } from "../../stores/places.js";

export const openSaleList = navigation =>
    openTab(navigation, "Transactions", { screen: "SaleList", pop: true });

/** Selects a sale in Transactions from elsewhere. The list moves to it, even if it was selected before. */
export const openSaleInList = (navigation, params) => {
    noteSelection("sale", null);
    openTab(navigation, "Transactions", { screen: "SaleDetail", initial: false, params });
};
