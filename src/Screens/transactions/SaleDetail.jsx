import Button from "../../Components/Button.jsx";
import Card from "../../Components/Card.jsx";
import EmptyState from "../../Components/EmptyState.jsx";
import Field from "../../Components/Field.jsx";
import Headline from "../../Components/Headline.jsx";
import Page from "../../Components/Page.jsx";
import { formatDateTime } from "../../Config/dates.js";
import { formatMoney } from "../../Config/money.js";
import { chargeName, formatNumber } from "../../Config/wording.js";
import { worthOf } from "../../Revenue/worth.js";
import { useProductNames, useSale } from "../../stores/records.js";
import Buyer from "./Buyer.jsx";
import Membership from "./Membership.jsx";
import { productNameOf } from "./productName.js";
import SaleLinks from "./SaleLinks.jsx";
import SaleTag from "./SaleTag.jsx";
import { useWait } from "./useWait.js";

const refundOf = ({ isRefunded, refundedCents }) => {
    if (isRefunded) return "Yes";
    return refundedCents > 0 ? `${formatMoney(refundedCents)} of it` : "No";
};

const MissingSale = ({ id, sale, hasFailed, retry }) => {
    const wait = useWait(id);
    if (hasFailed) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title="This sale couldn't be loaded."
                hint="It isn't saved on this device yet."
            >
                <Button label="Try again" onPress={retry} />
            </EmptyState>
        );
    }
    if (sale === null) {
        return (
            <EmptyState
                icon="help"
                title="Sale not found."
                hint="Gumroad has no such sale in this account."
            />
        );
    }
    const hint = wait === "late" && "Gumroad is slow to answer.";
    return <EmptyState title="Loading the sale…" hint={hint} />;
};

const SaleCards = ({ sale, hasFailed, retry, showList }) => {
    const names = useProductNames();
    return (
        <>
            <Headline title={formatMoney(sale.priceCents)} caption={productNameOf(sale, names)}>
                <SaleTag sale={sale} />
            </Headline>
            <Buyer sale={sale} hasFailed={hasFailed} onRetry={retry} />
            {sale.subscriptionId && <Membership sale={sale} />}
            <Card isGroup>
                {sale.foreignPrice && (
                    <Field
                        name="Buyer was charged"
                        value={`${sale.foreignPrice} (${formatMoney(sale.priceCents)})`}
                    />
                )}
                {sale.quantity && <Field name="Quantity" value={formatNumber(sale.quantity)} />}
                {sale.variant && <Field name="Variant" value={sale.variant} />}
                {sale.subscriptionId &&
                    sale.kind === "sale" &&
                    sale.isRecurringCharge !== undefined && (
                        <Field name="Subscription" value={chargeName(sale) ?? "First charge"} />
                    )}
                <Field name="Refunded" value={refundOf(sale)} />
                {worthOf(sale) !== sale.priceCents && (
                    <Field name="Counts as" value={formatMoney(worthOf(sale))} />
                )}
                <Field name="Date" value={formatDateTime(sale.createdAt)} />
                {sale.orderId !== undefined && (
                    <Field name="Order ID" value={sale.orderId ?? "Not given"} />
                )}
            </Card>
            <SaleLinks sale={sale} showList={showList} />
        </>
    );
};

/** Its page stays while one sale gives way to another, so that it keeps the keyboard's focus. */
const SaleDetail = ({ params, showList }) => {
    const found = useSale(params);
    return (
        <Page testID={found.sale ? "sale-detail" : undefined}>
            {found.sale ? (
                <SaleCards {...found} showList={showList} />
            ) : (
                <MissingSale id={params.id} {...found} />
            )}
        </Page>
    );
};

export default SaleDetail;
