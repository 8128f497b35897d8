import ListRow from "../../Components/ListRow.jsx";
import { useLastSale } from "../../stores/members.js";
import { useBuyerText } from "../transactions/useBuyerText.js";
import { describeDate, formatShare } from "./wording.js";

/** The backend keeps no buyer, so a member's e-mail comes from the device's copy of their newest sale. */
const MemberRow = ({ row: { member, share }, line, names, selectedSaleId, onSelect }) => {
    const { sale, position } = useLastSale(member) ?? {};
    const buyer = useBuyerText(sale, position);
    const title = member.lastSale ? buyer : "No sale read yet";
    const amount = formatShare(line, share);
    const plan = [names?.get(member.productId), member.tier].filter(Boolean).join(" · ");
    const note = describeDate(line, member);
    return (
        <ListRow
            testID="member-row"
            aria-label={[title, `${amount} a month`, plan, note].filter(Boolean).join(", ")}
            subtitle={plan}
            isSelected={Boolean(selectedSaleId) && member.lastSale?.id === selectedSaleId}
            onPress={member.lastSale && (() => onSelect(member.lastSale))}
            {...{ title, amount, note }}
        />
    );
};

export default MemberRow;
