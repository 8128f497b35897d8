import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { useBreakpoints } from "../../Components/useBreakpoints.js";
import { SPACE } from "../../Config/sizes.js";
import { useProductNames, useSalesAround } from "../../stores/records.js";
import { NEWEST } from "../../Sync/browse.js";
import { openSaleInList } from "../transactions/navigation.js";
import SaleRow from "../transactions/SaleRow.jsx";
import MrrGroups from "../mrr/MrrGroups.jsx";

const NEWEST_COUNT = 5;

/** What stands under the Dashboard's figures: the newest sales, and where there is room MRR's groups. */
const Overview = () => {
    const navigation = useNavigation();
    const { isSideBySide } = useBreakpoints();
    const names = useProductNames();
    const { figures, sales } = useSalesAround(NEWEST) ?? {};
    if (!figures?.all.rowCount) return null;
    const open = params =>
        isSideBySide
            ? openSaleInList(navigation, { ...params, isFromOtherTab: true })
            : navigation.navigate("Sale", params);
    return (
        <View testID="overview" style={styles.columns}>
            <View style={styles.sales}>
                <SectionTitle>Newest sales</SectionTitle>
                <View style={styles.rows}>
                    {sales
                        .slice(0, Math.min(NEWEST_COUNT, figures.all.rowCount))
                        .map((sale, position) => (
                            <SaleRow
                                key={sale.id}
                                testID="newest-sale"
                                {...{ sale, position, names }}
                                onSelect={open}
                            />
                        ))}
                </View>
            </View>
            {isSideBySide && figures.mrr.certainty !== "unknown" && (
                <View style={styles.groups}>
                    <SectionTitle>MRR by recurrence</SectionTitle>
                    <MrrGroups mrr={figures.mrr} />
                </View>
            )}
        </View>
    );
};

export default Overview;

const styles = StyleSheet.create({
    columns: { flexDirection: "row", gap: SPACE.md },
    sales: { flex: 1, gap: SPACE.sm },
    // The rows bring the margins that they have in a list.
    rows: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.xs },
    groups: { flex: 1, gap: SPACE.sm },
});
