import ListRow from "../../Components/ListRow.jsx";
import { formatAgo } from "../../Config/dates.js";
import { formatMoney } from "../../Config/money.js";
import { tagOf, worthOf } from "../../Revenue/worth.js";
import { useSaleAt } from "../../stores/records.js";
import { productNameOf } from "./productName.js";
import SaleTag from "./SaleTag.jsx";

const BLANK = "\u00a0";

const SaleRow = ({ index, position, names, selectedId, onSelect }) => {
    const sale = useSaleAt(index, position);
    if (!sale) return <ListRow title={BLANK} subtitle={BLANK} aria-hidden />;
    const isVoid = worthOf(sale) === 0 && sale.priceCents > 0;
    const amount = formatMoney(isVoid ? sale.priceCents : worthOf(sale));
    const ago = formatAgo(sale.createdAt);
    const name = productNameOf(sale, names);
    const buyer = sale.buyerEmail ?? "Loading buyer…";
    return (
        <ListRow
            testID="sale-row"
            aria-label={[name, amount, buyer, tagOf(sale), ago].filter(Boolean).join(", ")}
            title={name}
            amount={amount}
            subtitle={buyer}
            note={ago}
            tag={<SaleTag sale={sale} />}
            isVoid={isVoid}
            isSelected={sale.id === selectedId}
            onPress={() => onSelect({ id: sale.id, createdAt: sale.createdAt })}
        />
    );
};

export default SaleRow;
