import { DAY_SECONDS, startOf } from "../days.js";
import { endOfPeriod, HOUR_SECONDS, isJustAfterPeriod, SLOWEST_CHARGE_SECONDS } from "./periods.js";
import { afterDiscount } from "./priceList.js";

// Until then, Gumroad could credit a second upgrade on the smaller amount that the first was charged.
const SMALL_CREDITS = { from: startOf("2026-01-01"), until: startOf("2026-08-01") };

/** Gumroad's credit for what is left of a period after the UTC day of the upgrade. */
const creditFor = (amount, paidAt, recurrence, upgradedAt) => {
    const endOfDay = upgradedAt - (upgradedAt % DAY_SECONDS) + DAY_SECONDS;
    const endAt = endOfPeriod(paidAt, recurrence);
    return Math.round((amount * Math.max(0, endAt - endOfDay)) / (endAt - paidAt));
};

// Several credits can be possible, so each reading of a charge is weighed: how likely it was
// beforehand, times how much likelier it is to have given the price that it gives than an odd one.
const CHANCE = { likeliest: 1, otherRecurrence: 0.3, againstEvidence: 0.01, noCredit: 0.3 };
const FIT = { listPrice: 1500, sameDiscount: 150, roundAgain: 150, round: 10, onTime: 100 };
// The weight of all prices that no reading gives, when the old one is itself an estimate.
const DOUBTFUL_OLD_PRICE = 20;
const SURE_SHARE = 0.98;

/** Each way in which the charge can have come about: the full `amount`, or up to `most`. */
const readingsOf = (charge, old, prices) => {
    const paid = prices.amountOf(charge);
    const { createdAt, seenAt, isRecurringCharge, isRefunded, isChargedBack } = old.charge;
    const mayHaveBeenSlow =
        isRecurringCharge !== 0 && !(seenAt && seenAt < createdAt + HOUR_SECONDS);
    const latestPaidAt = createdAt + (mayHaveBeenSlow ? SLOWEST_CHARGE_SECONDS : 0);
    const mayBeSmall =
        charge.createdAt >= SMALL_CREDITS.from && charge.createdAt < SMALL_CREDITS.until;
    const credited = new Set([old.amount, mayBeSmall ? prices.amountOf(old.charge) : old.amount]);
    const otherChance = old.shown.length > 0 ? CHANCE.againstEvidence : CHANCE.otherRecurrence;
    const readings = [...credited]
        .flatMap(amount =>
            old.recurrences.map((recurrence, place) => ({
                recurrence,
                chance:
                    place === 0 || old.shown.includes(recurrence) ? CHANCE.likeliest : otherChance,
                amount: paid + creditFor(amount, createdAt, recurrence, charge.createdAt),
                most: paid + creditFor(amount, latestPaidAt, recurrence, charge.createdAt),
            })),
        )
        // A cheaper plan waits for the renewal, so it is never charged with a credit.
        .filter(
            ({ amount, most }) =>
                amount === paid || most >= old.amount || prices.isSame(charge, most, old.amount),
        );
    // No credit is given for a charge that was given back, or to a member on a free tier.
    if (isRefunded || isChargedBack || prices.hasFreeTier || readings.length === 0) {
        const [recurrence] = old.recurrences;
        readings.push({ recurrence, chance: CHANCE.noCredit, amount: paid, most: paid });
    }
    return readings;
};

/** The price that a reading comes to, and its `fit` with the prices that the member could be expected to have. */
const recognise = ({ recurrence, amount }, charge, old, prices) => {
    const comesTo = seatPrice => prices.isSame(charge, amount, seatPrice * charge.quantity);
    const listPrices = Object.values(prices.pricesFor(charge));
    const listPrice = listPrices.find(comesTo);
    if (listPrice) return { amount: listPrice * charge.quantity, fit: FIT.listPrice };
    const oldSeatPrice = old.amount / old.charge.quantity;
    if (charge.quantity !== old.charge.quantity && comesTo(oldSeatPrice)) {
        return { amount, fit: FIT.listPrice };
    }
    const oldListPrice = prices.pricesFor(old.charge)[recurrence];
    const percentOff = Math.round(100 * (1 - oldSeatPrice / oldListPrice));
    const discounted = listPrices.flatMap(price => [
        afterDiscount(price, percentOff),
        price - (oldListPrice - oldSeatPrice),
    ]);
    if (oldSeatPrice < oldListPrice && discounted.some(comesTo)) {
        return { amount, fit: FIT.sameDiscount };
    }
    const rounding = prices.roundingOf(charge);
    const isRound = price => Math.abs(price - 100 * Math.round(price / 100)) <= rounding;
    const roundFit = (isRound(old.amount) ? FIT.roundAgain : FIT.round) / (1 + 2 * rounding);
    return { amount, fit: isRound(amount) ? Math.max(1, roundFit) : 1 };
};

/** The full price behind a charge that is flagged as an upgrade: what was charged, plus the credit for the `old` plan. */
export const amountAfterUpgrade = (charge, old, prices) => {
    const paid = prices.amountOf(charge);
    const readings = readingsOf(charge, old, prices);
    if (readings.every(({ most }) => most === paid)) return { amount: paid, isSure: true };

    const weights = new Map();
    let total = old.isSure ? 0 : DOUBTFUL_OLD_PRICE;
    for (const reading of readings) {
        const { amount, fit } = recognise(reading, charge, old, prices);
        const isOnTime = isJustAfterPeriod(
            old.charge,
            reading.recurrence,
            charge.createdAt,
            HOUR_SECONDS,
        );
        const weight = reading.chance * fit * (isOnTime ? FIT.onTime : 1);
        weights.set(amount, (weights.get(amount) ?? 0) + weight);
        total += weight + (reading.most > reading.amount ? reading.chance : 0);
    }
    const [[amount, weight]] = [...weights].sort(([, a], [, b]) => b - a);
    // Gumroad charges its minimum however little is owed, which hides the price.
    const isHidden = paid <= prices.leastCharge + prices.roundingOf(charge);
    return { amount, isSure: !isHidden && weight >= SURE_SHARE * total };
};
