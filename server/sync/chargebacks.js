import { addDays, daysFromToday, startOf } from "../days.js";
import { getProduct } from "../gumroad/catalog.js";
import { getSummary } from "../gumroad/summary.js";
import { writeCatalog } from "../ledger/catalog.js";
import { importedDaysOf } from "./audit.js";
import { acceptedGaps, Gap } from "./gaps.js";
import { readAgain } from "./readAgain.js";

// A product's revenue falls with a chargeback, and the summary does not. Both come from one index at
// Gumroad, so what lies between them is the product's chargebacks, however far that index lags.

// Card networks give buyers 120 days to dispute a charge.
const DISPUTE_WINDOW_DAYS = 180;
const MOST_COMPARISONS = 3;

const chargedBackIn = ledger =>
    ledger.from("sales").where({ isChargedBack: true, isRefunded: false });

const chargedBackSums = ledger =>
    chargedBackIn(ledger)
        .groupBy("productId")
        .select("productId", ledger.db.raw("SUM(priceCents - refundedCents) AS cents"));

/** Each product's revenue is read first, so that a sale in between widens a gap and never hides one. */
const readGaps = async (ledger, send, days) => {
    const products = await ledger.from("products");
    const netCents = new Map();
    for (const row of (await getSummary(send, { ...days, groupBy: "product" })) ?? []) {
        netCents.set(row.id, (netCents.get(row.id) ?? 0) + row.grossCents - row.refundedCents);
    }
    const ours = new Map((await chargedBackSums(ledger)).map(row => [row.productId, row]));
    const accepted = await acceptedGaps(ledger);
    return new Map(
        products
            .filter(({ id }) => netCents.has(id))
            .map(({ id, revenueCents }) => [
                id,
                new Gap({
                    id: `chargebacks ${id}`,
                    names: ["cents"],
                    theirs: { cents: netCents.get(id) - revenueCents },
                    ours: ours.get(id),
                    readOurs: () => chargedBackSums(ledger).where({ productId: id }).first(),
                    accepted,
                }),
            ]),
    );
};

/** The listed products, and the deleted ones whose sales can still be disputed. */
const productsToCheck = async ledger => {
    const listed = await ledger.from("products").where({ isDeleted: false }).pluck("id");
    const lately = await ledger
        .from("sales")
        .where("createdAt", ">=", startOf(daysFromToday(-DISPUTE_WINDOW_DAYS)))
        .distinct()
        .pluck("productId");
    return { listed, deleted: lately.filter(id => !listed.includes(id)) };
};

/** Finds the chargebacks and won disputes that no webhook told of. The products must be freshly read. */
export const auditChargebacks = async ({ ledger, reader }, send) => {
    // A dispute won and another lost could cancel out in a product's sum, so the known ones come first.
    await readAgain({ ledger, reader }, send, await chargedBackIn(ledger));

    const days = await importedDaysOf(ledger);
    const { listed, deleted } = await productsToCheck(ledger);
    let suspects = [...listed, ...deleted];
    let toRead = deleted;
    let gaps;
    // A gap that a sale opened between the two reads closes at the next comparison.
    for (let round = 0; round < MOST_COMPARISONS && suspects.length > 0; round++) {
        for (const id of toRead) await writeCatalog(ledger, "products", await getProduct(send, id));
        gaps = await readGaps(ledger, send, days);
        suspects = suspects.filter(id => gaps.get(id)?.isExplained === false);
        toRead = suspects;
    }
    for (const productId of suspects) {
        const pages = reader.pages(send, { productId, after: addDays(days.from, -1) });
        await gaps.get(productId).settle(ledger, pages);
    }
};
