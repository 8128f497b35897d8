import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "../../Components/EmptyState.jsx";
import Label from "../../Components/Label.jsx";
import ListRow from "../../Components/ListRow.jsx";
import Segmented from "../../Components/Segmented.jsx";
import { usePullToRefresh } from "../../Components/usePullToRefresh.jsx";
import { formatMoney } from "../../Config/money.js";
import { SPACE } from "../../Config/sizes.js";
import { formatCount } from "../../Config/wording.js";
import { useFigures, useProducts } from "../../stores/records.js";
import { priceOf } from "./price.js";

const GROUPS = { published: "Published", draft: "Draft" };

const ProductList = ({ selectedId, onSelect }) => {
    const [group, setGroup] = useState("published");
    const products = useProducts();
    const { isRead, hasUnreadable } = useFigures(figures => figures.products) ?? {};

    const renderItem = ({ item: product }) => (
        <ListRow
            testID="product-row"
            title={product.name}
            amount={formatMoney(product.revenueCents)}
            subtitle={priceOf(product)}
            note={formatCount(product.salesCount, "sale")}
            isSelected={product.id === selectedId}
            onPress={() => onSelect({ id: product.id })}
        />
    );

    return (
        <>
            <View style={styles.top}>
                <Segmented
                    label="Product status"
                    options={GROUPS}
                    value={group}
                    onChange={setGroup}
                />
                {hasUnreadable && (
                    <Label variant="caption" tone="amber">
                        Incomplete: Gumroad sent a product that can’t be read.
                    </Label>
                )}
            </View>
            <FlashList
                key={group}
                data={products?.filter(({ published }) => published === (group === "published"))}
                renderItem={renderItem}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={usePullToRefresh()}
                contentContainerStyle={styles.content}
                ListEmptyComponent={
                    products && isRead ? (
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
        </>
    );
};

export default ProductList;

const styles = StyleSheet.create({
    top: { padding: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
    content: { paddingBottom: SPACE.md },
});
