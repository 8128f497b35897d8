import Gated from "../../Components/Gated.jsx";
import Screen from "../../Components/Screen.jsx";
import { openSaleList } from "./navigation.js";
import SaleDetail from "./SaleDetail.jsx";

/** A sale by itself, over the screen that opened it. */
const SaleScreen = ({ navigation, route }) => (
    <Screen title="Transaction" onBack={() => navigation.goBack()} isSynced>
        <Gated>
            <SaleDetail params={route.params} showList={() => openSaleList(navigation)} />
        </Gated>
    </Screen>
);

export default SaleScreen;
