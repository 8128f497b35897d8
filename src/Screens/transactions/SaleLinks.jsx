import Card from "../../Components/Card.jsx";
import IconRow from "../../Components/IconRow.jsx";
import { useOpenInGumroad } from "../../stores/gumroadLinks.js";
import { searchFor } from "../../stores/search.js";

/** Where a sale leads: to its buyer's other purchases, and to Gumroad, as our own token can only read. */
const SaleLinks = ({ sale, showList }) => {
    const openInGumroad = useOpenInGumroad();
    const email = sale.buyer?.email;
    const showPurchases = () => {
        searchFor(email, { isWholeAddress: true });
        showList();
    };
    return (
        <Card isGroup>
            {Boolean(email) && (
                <IconRow
                    testID="buyer-purchases"
                    icon="account-search-outline"
                    title="All purchases by this buyer"
                    caption="Every sale to this address"
                    onPress={showPurchases}
                />
            )}
            <IconRow
                testID="open-in-gumroad"
                icon="open-in-new"
                title="Open in Gumroad"
                caption="Refund it, or resend its receipt"
                onPress={() => openInGumroad(sale)}
            />
        </Card>
    );
};

export default SaleLinks;
