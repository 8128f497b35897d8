import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import NoSales from "../../Components/NoSales.jsx";
import { usePullToRefresh } from "../../Components/usePullToRefresh.jsx";
import { SPACE } from "../../Config/sizes.js";
import { useFigures, useProductNames } from "../../stores/records.js";
import SaleRow from "./SaleRow.jsx";
import { itemAt, itemCountOf, itemOfPeriod, sectionsOf } from "./sections.js";

const ITEMS_PER_STEP = 500;

/**
 * At the top, a new sale should push the others down rather than arrive out of sight. iOS keeps a stale
 * anchor if anchoring is switched off and on, so there it stays on, and scrolls back up by itself.
 */
const anchoringOf = isAtTop =>
    Platform.OS === "ios" ? { autoscrollToTopThreshold: SPACE.md } : { disabled: isAtTop };

const ScrolledList = ({ figures, names, period, selectedId, onSelect }) => {
    const sections = sectionsOf(figures);
    const [firstItem] = useState(() => itemOfPeriod(sections, period));
    // FlashList lays out every item that it is given, so it is given more only as the seller scrolls.
    const [reach, setReach] = useState(firstItem + ITEMS_PER_STEP);
    const [isAtTop, setIsAtTop] = useState(firstItem === 0);
    const itemCount = itemCountOf(sections);
    const length = Math.min(reach, itemCount);
    // FlashList redraws a recycled cell only when its item changes, so no two items are the same.
    const items = useMemo(() => Array.from({ length }, () => ({ itemCount })), [length, itemCount]);

    // Counted from the oldest, a sale keeps its key as new ones arrive, so the list holds its place.
    // During the first sync it is the old end that grows.
    const keyOf = (_, index) => {
        const { title, position } = itemAt(sections, index);
        return (
            title ??
            (figures.all.isRead ? `up ${figures.all.rowCount - position}` : `down ${position}`)
        );
    };

    const renderItem = ({ index }) => {
        const { title, position } = itemAt(sections, index);
        if (!title) {
            return (
                <SaleRow
                    index={figures.salesIndex}
                    position={position}
                    names={names}
                    selectedId={selectedId}
                    onSelect={onSelect}
                />
            );
        }
        return (
            <Label
                role="heading"
                aria-level={2}
                variant="label"
                tone="muted"
                style={styles.heading}
            >
                {title}
            </Label>
        );
    };

    return (
        <FlashList
            testID="sale-list"
            data={items}
            renderItem={renderItem}
            keyExtractor={keyOf}
            maintainVisibleContentPosition={anchoringOf(isAtTop)}
            onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= SPACE.md)}
            getItemType={(_, index) =>
                sections.some(({ item }) => item === index) ? "heading" : "sale"
            }
            initialScrollIndex={firstItem || undefined}
            onEndReached={() => setReach(length + ITEMS_PER_STEP)}
            onEndReachedThreshold={4}
            refreshControl={usePullToRefresh()}
            contentContainerStyle={styles.content}
            ListEmptyComponent={figures.all.isRead ? <NoSales /> : null}
            ListFooterComponent={
                !figures.all.isRead && length === itemCount ? (
                    <EmptyState title="Importing older sales…" />
                ) : null
            }
        />
    );
};

/** `params.jump` changes with each tap on a revenue card, and starts the list again at `params.period`. */
const SaleList = ({ params, ...selection }) => {
    const figures = useFigures();
    const names = useProductNames();
    return (
        figures &&
        names && (
            <ScrolledList
                key={params?.jump}
                figures={figures}
                names={names}
                period={params?.period}
                {...selection}
            />
        )
    );
};

export default SaleList;

const styles = StyleSheet.create({
    content: { paddingBottom: SPACE.md },
    heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
