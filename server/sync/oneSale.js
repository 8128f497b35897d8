import { Refusal } from "../errors.js";
import { getSale } from "../gumroad/sales.js";
import { saleJson } from "../ledger/sales.js";

/** A sale that the list has never shown comes back with no change number, and joins no total. */
export const readOneSale = async (shop, session, id) => {
    const send = shop.sender({
        session,
        signal: AbortSignal.timeout(shop.timings.retryWindowMs / 2),
    });
    const read = await getSale(send, id, shop.seller.buyerId);
    const isListed = await shop.ledger.from("sales").where({ id }).first("id");
    const [sale] = isListed
        ? (await shop.takeIn(read)).sales
        : read.sales.map(row =>
              saleJson({ ...row, kind: read.isOwnPurchase ? "test" : row.kind }, row.details),
          );
    if (sale) return sale;
    throw new Refusal(404, "not_found", "Sale not found.");
};
