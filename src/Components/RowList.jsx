import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import { useRowFocus } from "../Device/focus";
import { usePullToRefresh } from "./usePullToRefresh.jsx";
import { useScrollToTop } from "./useScrollToTop.js";

/**
 * A list of `ListRow`s. It opens `start.offset` points into the item at `start.index`, and tells
 * `onMove` of the same for the item at its top as it is scrolled.
 */
const RowList = ({ start, onMove, ...props }) => {
    const list = useScrollToTop();
    const noteMove = ({ nativeEvent: { contentOffset } }) => {
        const { y } = contentOffset;
        if (!list.current || props.data.length === 0) return;
        const index = Math.max(0, list.current.getFirstVisibleIndex());
        onMove({
            index,
            offset: y - (list.current.getLayout(index)?.y ?? y),
            isAtTop: y <= SPACE.md,
        });
    };
    return (
        <View style={styles.fill} ref={useRowFocus()}>
            <FlashList
                ref={list}
                initialScrollIndex={start.index > 0 || start.offset > 0 ? start.index : undefined}
                initialScrollIndexParams={{ viewOffset: start.offset }}
                onScroll={noteMove}
                refreshControl={usePullToRefresh()}
                contentContainerStyle={styles.content}
                {...props}
            />
        </View>
    );
};

export default RowList;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { paddingBottom: SPACE.md },
});
