import Card from "../../Components/Card.jsx";
import SectionTitle from "../../Components/SectionTitle.jsx";
import { formatCount } from "../../Config/wording.js";
import { mrrAsidesOf } from "../../Revenue/mrr.js";
import MrrLine from "./MrrLine.jsx";

const NOTES = {
    trial: "counted",
    estimated: "counted until a renewal settles the price",
    cancelling: "not counted",
    failing: "not counted",
    notCharged: "not counted, shown at what they last paid",
    unknown: "not counted, as Gumroad gives no status that we know",
};

/** The members who may soon move MRR, or make it uncertain. */
const MrrAsides = ({ mrr }) => {
    const asides = mrrAsidesOf(mrr);
    if (asides.length === 0) return null;
    return (
        <>
            <SectionTitle>Members to watch</SectionTitle>
            <Card testID="mrr-asides" isGroup>
                {asides.map(({ name, ...group }) => (
                    <MrrLine
                        key={name}
                        line={name}
                        group={group}
                        caption={`${formatCount(group.count, "member")}, ${NOTES[name]}`}
                    />
                ))}
            </Card>
        </>
    );
};

export default MrrAsides;
