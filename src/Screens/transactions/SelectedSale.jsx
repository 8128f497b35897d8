import { useEffect } from "react";
import { jumpInSales, revealSelection } from "../../stores/places.js";
import { useOrderInList } from "../../stores/records.js";
import SaleDetail from "./SaleDetail.jsx";

/** The detail of the Transactions tab, whose list follows it. */
const SelectedSale = props => {
    const { id } = props.params;
    const key = useOrderInList(props.params);
    useEffect(() => {
        if (key) revealSelection("sale", id, () => jumpInSales({ key }));
    }, [id, key, props.params]);
    return <SaleDetail {...props} />;
};

export default SelectedSale;
