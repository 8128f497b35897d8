import { useMemo } from "react";
import EmptyState from "../Components/EmptyState.jsx";
import Gated from "../Components/Gated.jsx";
import Screen from "../Components/Screen.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { isLine } from "../Revenue/mrr.js";
import MemberList from "../Screens/mrr/MemberList.jsx";
import { lineName } from "../Screens/mrr/wording.js";
import { openSaleList } from "../Screens/transactions/navigation.js";
import SaleDetail from "../Screens/transactions/SaleDetail.jsx";
import Panes from "./Panes.jsx";

/** From tablet width a member's sale opens beside the list. It is in the route, so it outlasts the lock. */
const ListAndSale = ({ navigation, params: { line, id, createdAt } }) => {
    const { isSideBySide } = useBreakpoints();
    const sale = useMemo(() => id && { id, createdAt }, [id, createdAt]);
    if (!isSideBySide) {
        return <MemberList line={line} onSelect={chosen => navigation.navigate("Sale", chosen)} />;
    }
    const list = <MemberList line={line} selectedSaleId={id} onSelect={navigation.setParams} />;
    return (
        <Panes list={list} selection={sale}>
            {sale ? (
                <SaleDetail params={sale} showList={() => openSaleList(navigation)} />
            ) : (
                <EmptyState
                    icon="account-outline"
                    title="Select a member to see their newest sale."
                />
            )}
        </Panes>
    );
};

/** The members in one line of MRR. In a browser the line comes from the address, so it can be anything. */
const Members = ({ navigation, route: { params } }) => (
    <Screen
        title={isLine(params.line) ? lineName(params.line) : "Members"}
        onBack={() => navigation.goBack()}
        isSynced
    >
        {isLine(params.line) ? (
            <Gated>
                <ListAndSale key={params.line} {...{ navigation, params }} />
            </Gated>
        ) : (
            <EmptyState icon="help" title="There is no such list of members." />
        )}
    </Screen>
);

export default Members;
