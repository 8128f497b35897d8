import Card from "../../Components/Card.jsx";
import EmptyState from "../../Components/EmptyState.jsx";
import Field from "../../Components/Field.jsx";
import Headline from "../../Components/Headline.jsx";
import Page from "../../Components/Page.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatMoney } from "../../Config/money.js";
import { formatNumber, recurrenceName } from "../../Config/wording.js";
import { useFigures, useProducts } from "../../stores/records.js";
import { isCounted, priceOf } from "./wording.js";

const ProductDetail = ({ params }) => {
    const products = useProducts();
    const mrr = useFigures(figures => figures.mrr);
    if (!products || !mrr) return <EmptyState title="Loading the product…" />;
    const product = products.find(({ id }) => id === params.id);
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
                    label={product.published ? "Published" : "Draft"}
                    tone={product.published ? "green" : "grey"}
                />
            </Headline>
            <Card isGroup>
                <Field
                    name={product.isSubscription ? "Lowest price" : "Price"}
                    value={priceOf(product)}
                />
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
                        name="Active subscribers"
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
