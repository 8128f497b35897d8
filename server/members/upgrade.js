import { DAY_SECONDS, HOUR_SECONDS, startOf } from "../days.js";
import { endOfPeriod, isJustAfterPeriod } from "./periods.js";
import { afterDiscount } from "./priceList.js";

// Between these days, Gumroad credited a second upgrade on the smaller amount that the first was charged.
const SMALL_CREDITS = { from: startOf("2026-05-18"), until: startOf("2026-07-23") };

/** Gumroad's credit for what is left of a period after the UTC day of the upgrade. */
const creditFor = (amount, paidAt, recurrence, upgradedAt) => {
    const endOfDay = upgradedAt - (upgradedAt % DAY_SECONDS) + DAY_SECONDS;
    const endAt = endOfPeriod(paidAt, recurrence);
    return Math.round((amount * Math.max(0, endAt - endOfDay)) / (endAt - paidAt));
};

// Several credits can be possible, so each reading of a charge is weighed: how likely it was
// beforehand, times how much likelier it is to have given the price that it gives than an odd one.
const CHANCE = {
    likeliest: 1,
    otherRecurrence: 0.3,
    againstEvidence: 0.03,
    noCredit: 0.3,
    givenBackLater: 0.5,
};
const FIT = { listPrice: 1500, sameDiscount: 150, roundAgain: 150, round: 10, onTime: 100 };
// The weight of all prices that no reading gives, when the old one is itself an estimate.
const DOUBTFUL_OLD_PRICE = 20;
const SURE_SHARE = 0.98;

const rounded = price => 100 * Math.round(price / 100);

/** Each way in which the charge can have come about, with the `full` price that it then has. */
const readingsOf = (charge, old, prices) => {
    const paid = prices.amountOf(charge);
    const { createdAt, isRefunded, isChargedBack, isDisputeWon } = old.charge;
    const mayBeSmall =
        charge.createdAt >= SMALL_CREDITS.from && charge.createdAt < SMALL_CREDITS.until;
    const credited = new Set([old.amount, mayBeSmall ? prices.amountOf(old.charge) : old.amount]);
    const otherChance = old.shown.length > 0 ? CHANCE.againstEvidence : CHANCE.otherRecurrence;
    // A dispute that has since been won may have been open at the time of the upgrade.
    const mayBeGivenBack = isRefunded || isChargedBack || isDisputeWon;
    const readingOf = (amount, recurrence) => {
        const isLikeliest = recurrence === old.recurrences[0] || old.shown.includes(recurrence);
        const full = paid + creditFor(amount, createdAt, recurrence, charge.createdAt);
        const chance = isLikeliest ? CHANCE.likeliest : otherChance;
        return { recurrence, full, chance: chance * (mayBeGivenBack ? CHANCE.givenBackLater : 1) };
    };
    const readings = [...credited]
        .flatMap(amount => old.recurrences.map(recurrence => readingOf(amount, recurrence)))
        // A cheaper plan waits for the renewal, so it is never charged with a credit.
        .filter(
            ({ full }) =>
                full === paid || full >= old.amount || prices.isSame(charge, full, old.amount),
        );
    // No credit is given for a charge that was given back, or to a member on a free tier.
    if (mayBeGivenBack || prices.hasFreeTier || readings.length === 0) {
        const [recurrence] = old.recurrences;
        readings.push({ recurrence, chance: CHANCE.noCredit, full: paid });
    }
    return readings;
};

/**
 * The price that a reading comes to, and its `fit` with the prices that the member could be expected to have.
 * It `isNamed` if the member seems to choose their own, as they could then have chosen any.
 */
const recognise = ({ recurrence, full }, charge, old, prices) => {
    const reachedOf = seatPrices =>
        seatPrices
            .map(seatPrice => seatPrice * charge.quantity)
            .find(price => prices.isSame(charge, full, price));
    const listPrices = Object.values(prices.pricesFor(charge));
    const oldSeatPrice = old.amount / old.charge.quantity;
    const oldListPrice = prices.pricesFor(old.charge)[recurrence];
    const listPrice = reachedOf(listPrices);
    if (listPrice) {
        const isNamed = oldSeatPrice > oldListPrice + prices.roundingOf(old.charge);
        return { amount: listPrice, fit: FIT.listPrice, isNamed };
    }
    const isSameEachSeat = charge.quantity !== old.charge.quantity && reachedOf([oldSeatPrice]);
    if (isSameEachSeat) return { amount: full, fit: FIT.listPrice };
    const percentOff = Math.round(100 * (1 - oldSeatPrice / oldListPrice));
    const discounted = listPrices.flatMap(price => [
        afterDiscount(price, percentOff),
        price - (oldListPrice - oldSeatPrice),
    ]);
    const sameDiscount = oldSeatPrice < oldListPrice && reachedOf(discounted);
    if (sameDiscount) return { amount: full, fit: FIT.sameDiscount };
    const rounding = prices.roundingOf(charge);
    const isRound = price => Math.abs(price - rounded(price)) <= rounding;
    const roundFit = (isRound(old.amount) ? FIT.roundAgain : FIT.round) / (1 + 2 * rounding);
    return { amount: full, fit: isRound(full) ? roundFit : 1, isNamed: true };
};

const weigh = (reading, charge, old, prices) => {
    const { recurrence, chance, full } = reading;
    const paid = prices.amountOf(charge);
    const { amount, fit, isNamed } = recognise(reading, charge, old, prices);
    const isOnTime = isJustAfterPeriod(old.charge, recurrence, charge.createdAt, HOUR_SECONDS);
    return {
        // With no credit there is nothing to round, so $10.00 is not taken for a list price of $9.99.
        amount: full === paid ? paid : amount,
        weight: chance * fit * (isOnTime ? FIT.onTime : 1),
        // A named price can bear out the likeliest reading, but not overrule it.
        canSettle: !isNamed || isOnTime || chance === CHANCE.likeliest,
    };
};

const weightOf = weighed => weighed.reduce((total, { weight }) => total + weight, 0);

/** The full price behind a charge that is flagged as an upgrade: what was charged, plus the credit for the `old` plan. */
export const amountAfterUpgrade = (charge, old, prices) => {
    const paid = prices.amountOf(charge);
    const readings = readingsOf(charge, old, prices);
    if (readings.every(({ full }) => full === paid)) return { amount: paid, isSure: true };

    const weighed = readings.map(reading => weigh(reading, charge, old, prices));
    const [best] = weighed
        .map(({ amount }) => weighed.filter(other => other.amount === amount))
        .sort((a, b) => weightOf(b) - weightOf(a));
    const total = weightOf(weighed) + (old.isSure ? 0 : DOUBTFUL_OLD_PRICE);
    const standsOut =
        weightOf(best) >= SURE_SHARE * total && best.some(({ canSettle }) => canSettle);
    // Gumroad charges its minimum however little is owed, which hides the price.
    const isHidden = paid <= prices.leastCharge + prices.roundingOf(charge);
    return { amount: best[0].amount, isSure: standsOut && !isHidden };
};
