import { useEffect } from "react";
import Card from "../../Components/Card.jsx";
import EmptyState from "../../Components/EmptyState.jsx";
import Field from "../../Components/Field.jsx";
import Headline from "../../Components/Headline.jsx";
import Page from "../../Components/Page.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatMoney } from "../../Config/money.js";
import { formatNumber, recurrenceName } from "../../Config/wording.js";
import { jumpTo, revealSelection, usePlaces } from "../../stores/places.js";
import { useFigures, useProducts } from "../../stores/records.js";
import { formatListPrice, GROUP_NAMES, groupOf, isCounted } from "./wording.js";

const jumpToProduct = product => {
    usePlaces.setState({ productGroup: groupOf(product) });
    jumpTo(groupOf(product), { key: product.id });
};

const ProductDetail = ({ params }) => {
    const products = useProducts();
    const mrr = useFigures(figures => figures.mrr);
    const product = products?.find(({ id }) => id === params.id);
    useEffect(() => {
        if (product) revealSelection("product", product.id, () => jumpToProduct(product));
    }, [product]);
    if (!products || !mrr) return <EmptyState title="Loading the product…" />;
    if (!product) {
        return (
            <EmptyState
                icon="help"
                title="Product not found."
                hint="It may have been deleted on Gumroad."
            />
        );
    }
    return (
        <Page testID="product-detail">
            <Headline
                title={product.name}
                caption={product.isSubscription ? "Membership" : "One-time purchase"}
            >
                <Tag
                    label={GROUP_NAMES[groupOf(product)]}
                    tone={product.published ? "green" : "grey"}
                />
            </Headline>
            <Card isGroup>
                <Field name="Price" value={formatListPrice(product)} />
                <Field
                    name="Sales"
                    value={
                        isCounted(product) ? formatNumber(product.countedSales) : "Not known yet"
                    }
                />
                <Field name="Revenue" value={formatMoney(product.revenueCents)} />
                {product.isSubscription && (
                    <Field
                        name="Recurrence"
                        value={product.recurrences.map(recurrenceName).join(", ")}
                    />
                )}
                {product.isSubscription && (
                    <Field
                        name="Active members"
                        value={
                            mrr.certainty !== "unknown"
                                ? formatNumber(mrr.activeByProduct[product.id] ?? 0)
                                : "Not known yet"
                        }
                    />
                )}
            </Card>
        </Page>
    );
};

export default ProductDetail;
