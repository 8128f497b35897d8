import { useState } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import ListRow from "../../Components/ListRow.jsx";
import RowList from "../../Components/RowList.jsx";
import Segmented from "../../Components/Segmented.jsx";
import { formatMoney } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { usePlaces } from "../../stores/places.js";
import { useFigures, useProducts } from "../../stores/records.js";
import { isCounted, priceOf } from "./wording.js";

const GROUPS = { published: "Published", draft: "Draft" };

const Group = ({ products, isRead, selectedId, onSelect }) => {
    const [start] = useState(() => {
        const { key, offset } = usePlaces.getState().products ?? {};
        const index = products.findIndex(({ id }) => id === key);
        return index === -1 ? { index: 0, offset: 0 } : { index, offset };
    });

    const renderItem = ({ item: product }) => (
        <ListRow
            testID="product-row"
            title={product.name}
            amount={formatMoney(product.revenueCents)}
            subtitle={priceOf(product)}
            note={
                isCounted(product) ? formatCount(product.countedSales, "sale") : "Counting sales…"
            }
            isSelected={product.id === selectedId}
            onPress={() => onSelect({ id: product.id })}
        />
    );

    return (
        <RowList
            testID="product-list"
            data={products}
            renderItem={renderItem}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            start={start}
            onMove={({ index, offset }) =>
                usePlaces.setState({ products: { key: products[index]?.id, offset } })
            }
            ListEmptyComponent={
                isRead ? (
                    <EmptyState
                        icon="package-variant"
                        title="No products in this group."
                        hint="Products are added and published on Gumroad."
                    />
                ) : (
                    <EmptyState title="Reading your products…" />
                )
            }
        />
    );
};

const ProductList = selection => {
    const group = usePlaces(({ productGroup }) => productGroup);
    const products = useProducts();
    const { isRead, hasUnreadable } = useFigures(figures => figures.products) ?? {};
    return (
        <>
            <View style={styles.top}>
                <Segmented
                    label="Product status"
                    options={GROUPS}
                    value={group}
                    onChange={productGroup => usePlaces.setState({ productGroup })}
                />
                {hasUnreadable && (
                    <Label variant="caption" tone="amber">
                        Incomplete: Gumroad sent a product that can’t be read.
                    </Label>
                )}
            </View>
            {products && (
                <Group
                    key={group}
                    products={products.filter(
                        ({ published }) => published === (group === "published"),
                    )}
                    isRead={isRead}
                    {...selection}
                />
            )}
        </>
    );
};

export default ProductList;

const styles = StyleSheet.create({
    top: { padding: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
