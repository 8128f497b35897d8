import Card from "../../Components/Card.jsx";
import Field from "../../Components/Field.jsx";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { formatAmount } from "../../Config/money.js";
import { formatCount, standingName } from "../../Config/wording.js";
import { mrrAsidesOf } from "../../Revenue/mrr.js";

const NOTES = {
    trial: "counted",
    estimated: "counted until a renewal settles the price",
    cancelling: "not counted",
    failing: "not counted",
    notCharged: "not counted, shown at what they last paid",
    unknown: "not counted, as Gumroad gives no status that we know",
};

/** The members who explain why MRR moved, or is about to. */
const MrrAsides = ({ mrr }) => {
    const asides = mrrAsidesOf(mrr);
    if (asides.length === 0) return null;
    return (
        <>
            <SectionTitle>Behind the figure, per month</SectionTitle>
            <Card testID="mrr-asides" isGroup>
                {asides.map(({ name, count, mrrCents, isEstimate }) => (
                    <Field
                        key={name}
                        name={name === "estimated" ? "Estimated" : standingName(name)}
                        caption={`${formatCount(count, "member")}, ${NOTES[name]}`}
                        value={formatAmount(mrrCents, isEstimate)}
                    />
                ))}
            </Card>
        </>
    );
};

export default MrrAsides;
