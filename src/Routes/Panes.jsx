import { StyleSheet, View } from "react-native";
import { useColors } from "../Components/useColors.js";
import { usePaneFocus } from "../Device/focus";

/** A `list` beside the detail of its `selection`. */
const Panes = ({ list, selection, children }) => {
    const colors = useColors();
    const { listPane, detailPane } = usePaneFocus(selection);
    return (
        <View style={styles.panes}>
            <View ref={listPane} style={[styles.list, { borderColor: colors.border }]}>
                {list}
            </View>
            <View ref={detailPane} style={styles.detail}>
                {children}
            </View>
        </View>
    );
};

export default Panes;

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    list: { width: "45%", maxWidth: 480, borderRightWidth: StyleSheet.hairlineWidth },
    detail: { flex: 1 },
});
