import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import { formatAmount } from "../../Config/money.js";
import { formatCount, recurrenceName } from "../../Config/wording.js";
import { mrrGroupsOf } from "../../Revenue/mrr.js";

const MrrGroups = ({ mrr }) => (
    <Card testID="mrr-groups" isGroup>
        {mrrGroupsOf(mrr).map(({ recurrence, count, mrrCents, isEstimate }) => (
            <Field
                key={recurrence}
                name={recurrenceName(recurrence)}
                caption={formatCount(count, "active subscriber")}
                value={formatAmount(mrrCents, isEstimate)}
            />
        ))}
    </Card>
);

export default MrrGroups;
