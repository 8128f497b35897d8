import Card from "../../Components/Card.jsx";
import { formatCount } from "../../Config/wording.js";
import { mrrGroupsOf } from "../../Revenue/mrr.js";
import MrrLine from "./MrrLine.jsx";

const MrrGroups = ({ mrr }) => (
    <Card testID="mrr-groups" isGroup>
        {mrrGroupsOf(mrr).map(({ recurrence, ...group }) => (
            <MrrLine
                key={recurrence}
                line={recurrence}
                group={group}
                caption={formatCount(group.count, "active member")}
            />
        ))}
    </Card>
);

export default MrrGroups;
