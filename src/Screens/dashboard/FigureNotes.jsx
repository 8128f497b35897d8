import Card from "../../Components/Card.jsx";
import IconRow from "../../Components/IconRow.jsx";
import { formatMoment, timeZoneName } from "../../Config/dates.js";

/** What a seller needs to know to hold these figures against Gumroad's own. */
const FigureNotes = ({ lastSyncAt, hasUnreadableSales }) => (
    <Card isGroup>
        {hasUnreadableSales && (
            <IconRow
                icon="alert-outline"
                tone="amber"
                title="Gumroad sent a sale that can't be read"
                caption="Figures marked Incomplete may be off by it. Each refresh tries it again."
            />
        )}
        <IconRow
            testID="last-updated"
            icon="update"
            title={lastSyncAt ? `Last updated ${formatMoment(lastSyncAt)}` : "Not updated yet"}
            caption={`Today starts at midnight, ${timeZoneName()} time.`}
        />
        <IconRow
            icon="currency-usd"
            tone="green"
            title="US dollars, before fees"
            caption="Refunds and chargebacks are taken off."
        />
    </Card>
);

export default FigureNotes;
