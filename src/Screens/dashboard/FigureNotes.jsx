import Card from "../../Components/Card.jsx";
import IconRow from "../../Components/IconRow.jsx";
import { formatMoment, timeZoneName } from "../../Config/dates.js";

// Members are read every few minutes, so a shorter gap than this is nothing to tell of.
const MEMBERS_BEHIND_MS = 5 * 60_000;

const updatedText = ({ lastSyncAt, mrr }) => {
    if (!lastSyncAt) return "Not updated yet";
    const isMrrBehind =
        mrr.readAt && Date.parse(lastSyncAt) - Date.parse(mrr.readAt) > MEMBERS_BEHIND_MS;
    return `Last updated ${formatMoment(lastSyncAt)}${isMrrBehind ? `, and MRR ${formatMoment(mrr.readAt)}` : ""}`;
};

/** What a seller needs to know to hold these figures against Gumroad's own. */
const FigureNotes = ({ figures }) => (
    <Card isGroup>
        <IconRow
            testID="last-updated"
            icon="update"
            title={updatedText(figures)}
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
