import ListRow from "../../Components/ListRow.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatAgo } from "../../Config/dates.js";
import { formatMoney } from "../../Config/money.js";
import { chargeName } from "../../Config/wording.js";
import { tagOf, worthOf } from "../../Revenue/worth.js";
import { productNameOf } from "./productName.js";
import SaleTag from "./SaleTag.jsx";
import { useBuyerText } from "./useBuyerText.js";

const SaleRow = ({ sale, position, names, onSelect, ...props }) => {
    const buyer = useBuyerText(sale, position);
    const isVoid = worthOf(sale) === 0 && sale.priceCents > 0;
    const amount = formatMoney(isVoid ? sale.priceCents : worthOf(sale));
    const ago = formatAgo(sale.createdAt);
    const name = productNameOf(sale, names) + (sale.quantity ? ` × ${sale.quantity}` : "");
    const charge = chargeName(sale);
    return (
        <ListRow
            aria-label={[name, amount, buyer, charge, tagOf(sale), ago].filter(Boolean).join(", ")}
            title={name}
            amount={amount}
            subtitle={buyer}
            note={ago}
            // A row has room for one tag, and what changes the amount matters more.
            tags={
                tagOf(sale) ? (
                    <SaleTag sale={sale} />
                ) : (
                    charge && <Tag label={charge} tone="green" />
                )
            }
            isVoid={isVoid}
            onPress={() => onSelect({ id: sale.id, createdAt: sale.createdAt })}
            {...props}
        />
    );
};

export default SaleRow;
