import { daysFromToday } from "../days.js";
import { getSale } from "../gumroad/sales.js";
import { productSums } from "../ledger/sales.js";
import { drain, LATEST_ARRIVAL_DAYS } from "./audit.js";
import { acceptedGaps, acceptGap, Gap } from "./gaps.js";

// Card networks give buyers 120 days to dispute a charge.
const DISPUTE_WINDOW_DAYS = 180;

/** A dispute won and another lost could cancel out in a product's sum, so each is read by id. */
const rereadChargebacks = async (shop, send) => {
    const ids = await shop.ledger
        .from("sales")
        .where({ isChargedBack: true, isRefunded: false })
        .pluck("id");
    for (const id of ids) await shop.takeIn(await getSale(send, id));
};

/** A product's revenue, unlike the summary, falls with a chargeback. False while one is in doubt. */
const auditProducts = async (shop, send, startedAt) => {
    const { ledger } = shop;
    const products = await ledger.from("products").where({ isDeleted: false });
    const theirs = new Map(
        products.map(({ id, revenueCents }) => [id, { worthCents: revenueCents }]),
    );
    const accepted = await acceptedGaps(ledger);
    let isSettled = true;
    for (const ours of await productSums(ledger)) {
        const { productId } = ours;
        if (!theirs.has(productId)) {
            await drain(
                shop.readSales(send, { productId, after: daysFromToday(-DISPUTE_WINDOW_DAYS) }),
            );
            continue;
        }
        const gap = new Gap(shop, {
            figures: ["worthCents"],
            theirs: theirs.get(productId),
            ours,
            readOurs: () => productSums(ledger, { productId }).first(),
            accepted: accepted.get(productId),
            // What this pass has itself put right is old news to Gumroad, and explains no lag.
            isAbout: change =>
                change.productId === productId && (change.isJustSold || change.at < startedAt),
        });
        if (!gap.hasMoved) continue;
        if (await gap.explainBy(shop.readSales(send, { productId }))) {
            isSettled &&= !gap.hasMoved;
            continue;
        }
        // A lag taken for permanent would hide a later chargeback, so a gap must be seen twice.
        const firstSighting = `seen ${productId}`;
        const isConfirmed = accepted.get(firstSighting) === gap.text;
        await acceptGap(ledger, isConfirmed ? productId : firstSighting, gap);
        isSettled &&= isConfirmed;
    }
    return isSettled;
};

/**
 * Puts right what neither a webhook nor the summary told of. Resolves with false when Gumroad's
 * figures were too fresh to judge, and the pass should run again soon.
 */
export const runDailyPass = async shop => {
    await shop.ensureWebhooks();
    if (!shop.seller.isHistoryRead) return true;
    const send = shop.sender({ isBulk: true });
    const startedAt = Date.now();
    const hasSummary = await shop.audit();
    await drain(
        shop.readSales(send, hasSummary ? { after: daysFromToday(-LATEST_ARRIVAL_DAYS) } : {}),
    );
    await shop.catalog.readEverything();
    if (!hasSummary) return true;
    await rereadChargebacks(shop, send);
    return auditProducts(shop, send, startedAt);
};
