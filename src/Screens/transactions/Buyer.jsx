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
    const { email, name, country } = sale.buyer;
    return (
        <Card isGroup>
            {email ? <BuyerEmail email={email} /> : <Field name="E-mail" value="Not given" />}
            {name && <Field name="Name" value={name} />}
            <Field name="Country" value={country ? countryName(country) : "Not given"} />
        </Card>
    );
};

export default Buyer;
