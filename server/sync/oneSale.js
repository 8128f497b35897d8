import { Refusal } from "../errors.js";
import { getSale } from "../gumroad/sales.js";
import { changeJson, changesJson } from "../ledger/sales.js";

/** A sale that the list has never shown comes back with no change number, and joins no total. */
export const readOneSale = async ({ ledger, reader }, send, id) => {
    const page = await getSale(send, id, ledger.seller.buyerId);
    const [sale] = page.sales;
    if (!sale) throw new Refusal(404, "not_found", "Sale not found.");
    const stored = () => ledger.from("sales").where({ id: sale.id });
    if (!(await stored().first())) {
        return {
            ...changeJson({ ...sale, kind: page.isOwnPurchase ? "test" : sale.kind }),
            ...sale.buyer,
        };
    }
    await reader.store(page);
    const [change] = await changesJson(ledger, await stored());
    return { ...change, ...sale.buyer };
};
