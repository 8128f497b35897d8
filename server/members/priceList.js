import { minorUnitsPerMajor } from "../../common/currency.js";
import { leastChargeIn } from "../gumroad/currencies.js";
import { listedCentsOf } from "./tax.js";

/** Gumroad takes a whole percentage off each seat, and rounds what it takes. */
export const afterDiscount = (seatPrice, percentOff) =>
    seatPrice - Math.round((seatPrice * percentOff) / 100);

/**
 * A membership's prices today. They are evidence of what a member pays, and never the answer.
 * Amounts are as Gumroad prorates them: in minor units of the product's currency, with any tax that is inside.
 */
export class PriceList {
    constructor({ tiers = "{}", recurrences = "[]", currency = "USD" } = {}) {
        this.tiers = JSON.parse(tiers);
        this.recurrences = JSON.parse(recurrences);
        this.currency = currency;
        this.leastCharge = leastChargeIn(currency);
        this.hasFreeTier = Object.values(this.tiers).flatMap(Object.values).includes(0);
    }

    /** The price of one seat, for each recurrence that the charge's tier has. */
    pricesFor(charge) {
        return this.tiers[charge.tier] ?? {};
    }

    amountOf(charge) {
        if (this.currency === "USD" || !charge.listingAmount) return listedCentsOf(charge);
        return Math.round(charge.listingAmount * minorUnitsPerMajor(this.currency));
    }

    /** How far an amount that is worked out from `charge` can be off, as Gumroad converts it through USD cents. */
    roundingOf(charge) {
        const unitsPerCent = this.amountOf(charge) / listedCentsOf(charge);
        return unitsPerCent > 1 ? 2 * Math.round(unitsPerCent / 2) : 0;
    }

    /** One unit more is allowed, as a charge succeeds some seconds after the time that it bears. */
    isSame(charge, a, b) {
        return Math.abs(a - b) <= 1 + this.roundingOf(charge);
    }
}
