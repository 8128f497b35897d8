import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import { formatMoney } from "../../Config/money.js";
import { formatCount, recurrenceName } from "../../Config/wording.js";
import { mrrGroupsOf } from "../../Revenue/mrr.js";

const MrrGroups = ({ mrr }) => (
    <Card isGroup>
        {mrrGroupsOf(mrr).map(({ recurrence, count, mrrCents }) => (
            <Field
                key={recurrence}
                name={recurrenceName(recurrence)}
                caption={formatCount(count, "active subscriber")}
                value={formatMoney(mrrCents)}
            />
        ))}
    </Card>
);

export default MrrGroups;
