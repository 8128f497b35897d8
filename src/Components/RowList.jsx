import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import { useRowFocus } from "../Device/focus";
import { LIST_TOP } from "./listStart.js";
import { usePullToRefresh } from "./usePullToRefresh.jsx";
import { useScrollToTop } from "./useScrollToTop.js";

/**
 * At the top, a new row should push the others down rather than arrive out of sight. iOS keeps a stale
 * anchor if anchoring is switched off and on, so there it stays on, and scrolls back up by itself.
 */
const anchoringOf = isAtTop =>
    Platform.OS === "ios" ? { autoscrollToTopThreshold: SPACE.md } : { disabled: isAtTop };

/**
 * A list of `ListRow`s. It opens `start.offset` points into the item at `start.index`, and tells
 * `onMove` of the same for the item at its top as it is scrolled.
 */
const RowList = ({ start = LIST_TOP, onMove, ...props }) => {
    const list = useScrollToTop();
    const startsAtTop = start.index === 0 && start.offset === 0;
    const [isAtTop, setIsAtTop] = useState(startsAtTop);
    const noteMove = ({ nativeEvent: { contentOffset } }) => {
        const { y } = contentOffset;
        if (!list.current || props.data.length === 0) return;
        const index = Math.max(0, list.current.getFirstVisibleIndex());
        const offset = y - (list.current.getLayout(index)?.y ?? y);
        const move = { index, offset, isAtTop: y <= SPACE.md };
        setIsAtTop(move.isAtTop);
        onMove?.(move);
    };
    return (
        <View style={styles.fill} ref={useRowFocus()}>
            <FlashList
                ref={list}
                initialScrollIndex={startsAtTop ? undefined : start.index}
                initialScrollIndexParams={{ viewOffset: start.offset }}
                maintainVisibleContentPosition={anchoringOf(isAtTop)}
                onScroll={noteMove}
                refreshControl={usePullToRefresh()}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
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
