import Tag from "../../Components/Tag.jsx";
import { tagOf } from "../../Revenue/worth.js";

const TONES = { Refunded: "red", Chargeback: "red", "Partly refunded": "amber" };

const SaleTag = ({ sale }) => {
    const label = tagOf(sale);
    return label && <Tag label={label} tone={TONES[label] ?? "grey"} />;
};

export default SaleTag;
