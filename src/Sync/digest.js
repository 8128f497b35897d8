import { parseJson } from "../../common/json.js";
import { worthOf } from "../Revenue/worth.js";
import { hasBuyer } from "./lists.js";

/** A sale's address, name and order number, with tabs between. */
export const searchFieldsOf = ({ buyer, orderId }) =>
    [buyer?.email, buyer?.name, orderId].join("\t");

/** All that search needs of a chunk of sales, in about a seventh of its size. */
export const digestOf = sales => ({
    fields: sales.map(searchFieldsOf),
    worths: sales.map(worthOf),
    buyerCount: sales.filter(hasBuyer).length,
});

/** The digest of a chunk of `size` sales in stored text, or null if it is missing or damaged. */
export const readDigest = (text, size) => {
    const digest = parseJson(text);
    return digest?.fields?.length === size && digest.worths?.length === size ? digest : null;
};
