import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import ListRow from "../../Components/ListRow.jsx";
import { startOf } from "../../Components/listStart.js";
import NoSales from "../../Components/NoSales.jsx";
import RowList from "../../Components/RowList.jsx";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { SPACE } from "../../Config/sizes.js";
import { placeIn, savePlace, useJumpKey } from "../../stores/places.js";
import { useFigures, useProductNames, useSalesAround } from "../../stores/records.js";
import { chunkOrderAt, NEWEST } from "../../Sync/browse.js";
import { LISTS } from "../../Sync/lists.js";
import SaleRow from "./SaleRow.jsx";
import { indexOfPosition, itemsOf, keyOf, sectionsOf } from "./sections.js";

const ITEMS_PER_STEP = 500;
const { orderOf } = LISTS.sales;

/**
 * FlashList guesses an undrawn item's height from others of its type, and a new guess moves all the rows
 * below. So each heading has a type to itself.
 */
const typeOf = ({ title, note }) => title ?? note ?? "sale";

const sectionFor = (figures, period) =>
    sectionsOf(figures).find(section => section.period === period);

const orderAt = (place, figures) => {
    const position = sectionFor(figures, place?.period)?.from;
    return place?.key ?? (position ? chunkOrderAt(figures.salesIndex, position) : NEWEST);
};

const startAt = (place, { figures, start, sales }) => {
    const found = place?.key ? sales.findIndex(sale => orderOf(sale) <= place.key) : -1;
    if (found === -1) return { index: sectionFor(figures, place?.period)?.index ?? 0, offset: 0 };
    return startOf(place, indexOfPosition(sectionsOf(figures), start + found));
};

const ScrolledList = ({ around, onNeed, place, names, selectedId, onSelect }) => {
    const { figures } = around;
    const [start] = useState(() => startAt(place, around));
    // FlashList lays out every item that it is given, so it is given more only as the seller scrolls.
    const [reach, setReach] = useState(0);
    const length = Math.max(
        reach,
        start.index + ITEMS_PER_STEP,
        around.start + around.sales.length,
    );
    const items = useMemo(
        () => itemsOf(sectionsOf(around.figures), around, length),
        [around, length],
    );

    const noteMove = move => {
        const item = items[move.index] ?? {};
        // A heading stands for the section that it begins.
        const section = sectionsOf(figures)
            .filter(({ index }) => index <= move.index)
            .pop();
        const top = item.sale
            ? { key: orderOf(item.sale), offset: move.offset }
            : { period: section?.period };
        savePlace("sales", move.isAtTop ? null : top);
        const position = item.position ?? section?.from ?? 0;
        onNeed(move.isAtTop ? NEWEST : chunkOrderAt(figures.salesIndex, position));
    };

    const renderItem = ({ item: { title, note, position, sale } }) => {
        if (title) return <SectionTitle style={styles.words}>{title}</SectionTitle>;
        if (note) {
            return (
                <Label variant="small" tone="muted" style={styles.note}>
                    {note}
                </Label>
            );
        }
        if (!sale) return <ListRow aria-hidden />;
        return (
            <SaleRow
                testID="sale-row"
                sale={sale}
                position={position}
                names={names}
                isSelected={sale.id === selectedId}
                onSelect={onSelect}
            />
        );
    };

    const isImporting = !figures.all.isRead;
    return (
        <RowList
            testID="sale-list"
            data={items}
            renderItem={renderItem}
            keyExtractor={keyOf}
            getItemType={typeOf}
            start={start}
            onMove={noteMove}
            onEndReached={() => setReach(items.length + ITEMS_PER_STEP)}
            onEndReachedThreshold={4}
            ListEmptyComponent={isImporting ? null : <NoSales />}
            ListFooterComponent={
                isImporting && items.length < length ? (
                    <EmptyState title="Importing older sales…" />
                ) : null
            }
        />
    );
};

/** Opens where the seller last was, or at the period that they have jumped to. */
const PlacedList = ({ figures, ...props }) => {
    const [place] = useState(() => placeIn("sales"));
    const [order, setOrder] = useState(() => orderAt(place, figures));
    const around = useSalesAround(order);
    const names = useProductNames();
    if (!around || !names) return null;
    return <ScrolledList {...{ around, names, place }} onNeed={setOrder} {...props} />;
};

const SaleList = selection => {
    const jumpKey = useJumpKey("sales");
    const figures = useFigures();
    return figures && <PlacedList key={jumpKey} figures={figures} {...selection} />;
};

export default SaleList;

const styles = StyleSheet.create({
    words: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
    note: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
