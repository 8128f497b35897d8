import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import PlacedRowList from "../../Components/PlacedRowList.jsx";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { groupIn, isMovement } from "../../Revenue/mrr.js";
import { useMembers } from "../../stores/members.js";
import { useFigures, useProductNames } from "../../stores/records.js";
import { inOrderOfDate } from "./memberDates.js";
import MemberRow from "./MemberRow.jsx";
import { formatShare, periodOfChange } from "./wording.js";

const keyOf = ({ member }) => member.id;

/** The members in one line of MRR, under their count and total. */
const MemberList = ({ line, selectedSaleId, onSelect }) => {
    const { bottom } = useSafeAreaInsets();
    const mrr = useFigures(figures => figures.mrr);
    const names = useProductNames();
    const members = useMembers(line);
    const start = isMovement(line) ? mrr?.change?.since : null;
    const rows = useMemo(
        () => members && inOrderOfDate(members, line, start),
        [members, line, start],
    );
    if (!rows || !mrr || mrr.certainty === "unknown") {
        return <EmptyState title="Reading your members…" />;
    }

    const group = groupIn(mrr, line);
    const period = start ? ` ${periodOfChange(mrr.change)}` : "";
    if (!group) {
        return <EmptyState icon="account-multiple-outline" title={`No members here${period}.`} />;
    }
    return (
        <>
            <Label testID="member-total" variant="small" tone="muted" style={styles.total}>
                {formatCount(group.count, "member")}
                {period}: {formatShare(line, group)} a month
            </Label>
            <PlacedRowList
                testID="member-list"
                name={`members ${line}`}
                data={rows}
                keyExtractor={keyOf}
                renderItem={({ item }) => (
                    <MemberRow row={item} {...{ line, names, selectedSaleId, onSelect }} />
                )}
                contentContainerStyle={{ paddingBottom: SPACE.md + bottom }}
            />
        </>
    );
};

export default MemberList;

const styles = StyleSheet.create({
    total: { padding: SPACE.md, paddingBottom: SPACE.sm },
});
