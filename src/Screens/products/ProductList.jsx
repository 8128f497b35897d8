import { StyleSheet, View } from "react-native";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import ListRow from "../../Components/ListRow.jsx";
import PlacedRowList from "../../Components/PlacedRowList.jsx";
import Segmented from "../../Components/Segmented.jsx";
import { formatMoney } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { usePlaces } from "../../stores/places.js";
import { useFigures, useProducts } from "../../stores/records.js";
import { formatListPrice, GROUP_NAMES, groupOf, isCounted } from "./wording.js";

const Group = ({ group, products, isRead, selectedId, onSelect }) => {
    const renderItem = ({ item: product }) => (
        <ListRow
            testID="product-row"
            title={product.name}
            amount={formatMoney(product.revenueCents)}
            subtitle={formatListPrice(product)}
            note={
                isCounted(product) ? formatCount(product.countedSales, "sale") : "Counting sales…"
            }
            isSelected={product.id === selectedId}
            onPress={() => onSelect({ id: product.id })}
        />
    );

    return (
        <PlacedRowList
            name={group}
            testID="product-list"
            data={products}
            renderItem={renderItem}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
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
                    options={GROUP_NAMES}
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
                    group={group}
                    products={products.filter(product => groupOf(product) === group)}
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
