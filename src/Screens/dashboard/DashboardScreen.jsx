import Card from "../../Components/Card.jsx";
import NoSales from "../../Components/NoSales.jsx";
import Page from "../../Components/Page.jsx";
import Screen from "../../Components/Screen.jsx";
import { usePullToRefresh } from "../../Components/usePullToRefresh.jsx";
import { SIZE } from "../../Config/sizes.js";
import { useAccess } from "../../stores/access.js";
import { useFigures } from "../../stores/records.js";
import { useSession } from "../../stores/session.js";
import FigureNotes from "./FigureNotes.jsx";
import FigureTiles from "./FigureTiles.jsx";
import ImportProgress from "./ImportProgress.jsx";
import NearLimitBanner from "./NearLimitBanner.jsx";
import Overview from "./Overview.jsx";

const DashboardScreen = () => {
    const sellerName = useSession(({ session }) => session?.sellerName);
    const figures = useFigures();
    const access = useAccess();
    return (
        <Screen title="Dashboard" subtitle={`Welcome, ${sellerName}`} isSynced>
            <NearLimitBanner />
            <Page testID="dashboard" maxWidth={SIZE.page} refreshControl={usePullToRefresh()}>
                <FigureTiles />
                {figures && (!figures.all.isRead || figures.mrr.certainty === "unknown") && (
                    <ImportProgress figures={figures} />
                )}
                {figures?.all.isRead && figures.all.rowCount === 0 && (
                    <Card>
                        <NoSales />
                    </Card>
                )}
                {figures && <FigureNotes figures={figures} />}
                {access === "open" && <Overview />}
            </Page>
        </Screen>
    );
};

export default DashboardScreen;
