import { StyleSheet, View } from "react-native";
import Label from "../../Components/Label.jsx";
import { formatMoney } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { formatCount, formatNumber } from "../../Config/wording.js";

const describeProgress = ({ searchedCount, saleCount, isReading }) => {
    if (saleCount === null) {
        return `Searched ${formatCount(searchedCount, "sale")}. The others haven't reached this device yet.`;
    }
    const searched = `Searched ${formatNumber(searchedCount)} of ${formatCount(saleCount, "sale")}`;
    return isReading
        ? `${searched}…`
        : `${searched}. The other buyers haven't reached this device yet.`;
};

/** The count and worth of all results, and while they may be only a part, how much has been searched. */
const SearchSummary = ({ results }) => {
    const { count, totalCents, isComplete, isReading } = results;
    const soFar = isComplete ? "" : " so far";
    return (
        <View
            testID="search-summary"
            role="status"
            aria-live="polite"
            aria-busy={isReading}
            style={styles.summary}
        >
            <View style={styles.line}>
                <Label variant="label" tone="muted">
                    {formatCount(count, "result") + soFar}
                </Label>
                <Label variant="label">{formatMoney(totalCents) + soFar}</Label>
            </View>
            {!isComplete && (
                <Label variant="caption" tone="muted">
                    {describeProgress(results)}
                </Label>
            )}
        </View>
    );
};

export default SearchSummary;

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: SPACE.md,
    },
});
