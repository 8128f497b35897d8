import ListRow from "../../Components/ListRow.jsx";
import Tag from "../../Components/Tag.jsx";
import { formatAgo } from "../../Config/dates.js";
import { formatMoney } from "../../Config/money.js";
import { chargeName } from "../../Config/wording.js";
import { tagOf, worthOf } from "../../Revenue/worth.js";
import { useBuyerFirst } from "../../stores/records.js";
import { productNameOf } from "./productName.js";
import SaleTag from "./SaleTag.jsx";

const SaleRow = ({ sale, position, names, onSelect, ...props }) => {
    useBuyerFirst(sale, position);
    const isVoid = worthOf(sale) === 0 && sale.priceCents > 0;
    const amount = formatMoney(isVoid ? sale.priceCents : worthOf(sale));
    const ago = formatAgo(sale.createdAt);
    const name = productNameOf(sale, names) + (sale.quantity ? ` × ${sale.quantity}` : "");
    const buyer = sale.buyer?.email ?? "Loading buyer…";
    const charge = chargeName(sale);
    return (
        <ListRow
            aria-label={[name, amount, buyer, charge, tagOf(sale), ago].filter(Boolean).join(", ")}
            title={name}
            amount={amount}
            subtitle={buyer}
            note={ago}
            tags={
                <>
                    {charge && <Tag label={charge} tone="green" />}
                    <SaleTag sale={sale} />
                </>
            }
            isVoid={isVoid}
            onPress={() => onSelect({ id: sale.id, createdAt: sale.createdAt })}
            {...props}
        />
    );
};

export default SaleRow;
