// Where tax is inside the listed price, a charge's `priceCents` leaves it out and `listedTaxCents` is the rest.

// The rates that Gumroad collects are whole or half percents, but for Switzerland's two.
const PERCENTS = [2.6, 8.1, ...Array.from({ length: 60 }, (_, halves) => (halves + 1) / 2)];

export const listedCentsOf = ({ priceCents, listedTaxCents }) => priceCents + listedTaxCents;

const withoutTax = (listedCents, percent) => Math.round((100 * listedCents) / (100 + percent));

const percentsOf = (charge, candidates) =>
    candidates.filter(percent => withoutTax(listedCentsOf(charge), percent) === charge.priceCents);

/**
 * What the seller gets of `listedCents` at the tax rate of `charge`. Gumroad does not state the rate, and a
 * small charge fits several, so the member's `previous` one narrows them down.
 */
export const priceWithoutTax = (listedCents, charge, previous) => {
    if (charge.listedTaxCents === 0) return { priceCents: listedCents, isSure: true };
    const own = percentsOf(charge, PERCENTS);
    const shared = percentsOf(previous, own);
    const prices = new Set(
        (shared.length > 0 ? shared : own).map(percent => withoutTax(listedCents, percent)),
    );
    if (prices.size === 1) return { priceCents: [...prices][0], isSure: true };
    const priceCents = Math.round((listedCents * charge.priceCents) / listedCentsOf(charge));
    return { priceCents, isSure: false };
};
