import Button from "../../Components/Button.jsx";
import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import Label from "../../Components/Label.jsx";
import { countryName } from "../../Config/wording.js";
import { hasBuyer } from "../../Sync/lists.js";
import BuyerEmail from "./BuyerEmail.jsx";
import { useWait } from "./useWait.js";

const WAITS = {
    loading: "Loading buyer…",
    offline: "This buyer isn't saved on this device yet, and will show when you are back online.",
    late: "Gumroad hasn't sent this buyer yet. They will show here as soon as it does.",
};

/** A sale's buyer, who can arrive after the sale itself. */
const Buyer = ({ sale, hasFailed, onRetry }) => {
    const wait = useWait(hasBuyer(sale) ? null : sale.id);
    if (wait) {
        const canRetry = hasFailed && wait !== "offline";
        return (
            <Card>
                <Label variant="small" tone="muted">
                    {canRetry ? "The buyer couldn't be loaded." : WAITS[wait]}
                </Label>
                {canRetry && <Button label="Try again" onPress={onRetry} />}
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
