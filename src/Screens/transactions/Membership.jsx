import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import { formatDate } from "../../Config/dates.js";
import { formatAmount } from "../../Config/money.js";
import { recurrencePeriod, standingName } from "../../Config/wording.js";
import { useFigures, useMemberOf, useProducts } from "../../stores/records.js";

const formatMemberPrice = ({ amountCents, isEstimate, recurrence }) =>
    `${formatAmount(amountCents, isEstimate)} ${recurrencePeriod(recurrence)}`;

/** Where the member behind a sale stands today. An instalment plan has a subscription too, but no member. */
const Membership = ({ sale }) => {
    const member = useMemberOf(sale);
    const areMembersRead = useFigures(({ mrr }) => mrr.certainty !== "unknown");
    const product = useProducts()?.find(({ id }) => id === sale.productId);
    if (!product?.isSubscription || member === undefined || sale.kind === "test") return null;
    const standing = member ? member.standing : areMembersRead && "left";
    return (
        <Card testID="membership" isGroup>
            <Field name="Membership status" value={standingName(standing)} />
            {member?.status === "alive" && member.amountCents > 0 && (
                <Field
                    name={standing === "trial" ? "Will pay" : "Pays"}
                    value={formatMemberPrice(member)}
                />
            )}
            {member?.endsAt && (
                <Field
                    name={standing === "left" ? "Ended on" : "Ends on"}
                    value={formatDate(member.endsAt)}
                />
            )}
        </Card>
    );
};

export default Membership;
