import Button from "../../Components/Button.jsx";
import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import Label from "../../Components/Label.jsx";
import { countryName } from "../../Config/wording.js";
import { hasBuyer } from "../../Sync/lists.js";
import BuyerEmail from "./BuyerEmail.jsx";

/** A sale's buyer, who can arrive after the sale itself. */
const Buyer = ({ sale, hasFailed, onRetry }) => {
    if (!hasBuyer(sale)) {
        return (
            <Card>
                <Label tone="muted">
                    {hasFailed ? "The buyer couldn't be loaded." : "Loading buyer…"}
                </Label>
                {hasFailed && <Button label="Try again" onPress={onRetry} />}
            </Card>
        );
    }
    return (
        <Card isGroup>
            {sale.buyerEmail ? (
                <BuyerEmail email={sale.buyerEmail} />
            ) : (
                <Field name="E-mail" value="Not given" />
            )}
            {sale.buyerName && <Field name="Name" value={sale.buyerName} />}
            <Field name="Country" value={sale.country ? countryName(sale.country) : "Not given"} />
        </Card>
    );
};

export default Buyer;
