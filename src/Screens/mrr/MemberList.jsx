import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import PlacedRowList from "../../Components/PlacedRowList.jsx";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { groupIn, isMovement } from "../../Revenue/mrr.js";
import { listNameOf, useMembers } from "../../stores/members.js";
import { placeIn } from "../../stores/places.js";
import { useFigures, useProductNames } from "../../stores/records.js";
import MemberRow from "./MemberRow.jsx";
import { formatShare, periodOfChange } from "./wording.js";

// Two screenfuls open at once in any shop. The rest are read as the seller scrolls towards them.
const FIRST_ROWS = 24;

const keyOf = ({ member }) => member.id;

/** The members in one line of MRR, under their count and total. */
const MemberList = ({ line, selectedSaleId, onSelect }) => {
    const { bottom } = useSafeAreaInsets();
    const mrr = useFigures(figures => figures.mrr);
    const names = useProductNames();
    const name = listNameOf(line);
    const [wanted, setWanted] = useState(() => (placeIn(name) ? Infinity : FIRST_ROWS));
    const rows = useMembers(line, wanted);
    if (!rows || !mrr || mrr.certainty === "unknown") {
        return <EmptyState title="Reading your members…" />;
    }

    const group = groupIn(mrr, line);
    const period = isMovement(line) && mrr.change ? ` ${periodOfChange(mrr.change)}` : "";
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
                name={name}
                onEndReached={() => setWanted(Infinity)}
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
