import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { DAY_SECONDS, nowInSeconds } from "./clock.js";

dayjs.extend(utc);

export const MONTHS = { monthly: 1, quarterly: 3, biannually: 6, yearly: 12, every_two_years: 24 };
const TRIAL_SECONDS = 7 * DAY_SECONDS;
// Gumroad has no forints. They stand for the next currency that it adds.
const LEAST_CHARGES = {
    usd: 99,
    gbp: 59,
    eur: 79,
    jpy: 99,
    krw: 111_000,
    sek: 999,
    vnd: 25_618,
    huf: 35_000,
};

export const withoutTax = (listedCents, taxRate) => Math.round(listedCents / (1 + taxRate));

export const periodAfter = (at, recurrence) =>
    dayjs.unix(at).utc().add(MONTHS[recurrence], "month").unix();

/**
 * One member, charged as Gumroad charges. A plan is a `tier`, a `recurrence`, a `quantity` of seats
 * and the member's own `price` in the product's currency. Each charge remembers the plan that it paid for.
 */
export class Subscription {
    status = "alive";
    // The rows that Gumroad lists, and the charge that it does not list yet.
    charges = [];
    chargeInProgress = null;
    // A downgrade, or the seller's new price, which waits for the next renewal.
    nextPlan = null;
    // When they asked to cancel, and when the membership ends or ended. A restart clears these.
    times = {};

    /** `percentOff` is a lasting discount code, `pays` a pay-what-you-want price, and `taxRate` a tax inside the price. */
    constructor(shop, product, { percentOff = 0, taxRate = 0, ...choices }) {
        Object.assign(this, { id: shop.newId(), shop, product, percentOff, taxRate });
        this.plan = {
            tier: Object.keys(product.tiers ?? {})[0],
            recurrence: "monthly",
            quantity: 1,
        };
        this.plan = this.#planWith(choices);
    }

    #planWith({
        tier = this.plan.tier,
        recurrence = this.plan.recurrence,
        quantity = this.plan.quantity,
        pays,
    }) {
        const listPrice = this.product.tiers?.[tier][recurrence] ?? this.product.price;
        const seatPrice = listPrice - Math.round((listPrice * this.percentOff) / 100);
        return { tier, recurrence, quantity, price: pays ?? seatPrice * quantity };
    }

    get lastPaid() {
        return this.charges.findLast(({ type }) => type !== "trial");
    }

    /** A period runs from the time that its charge bears, however long the charge took. */
    get dueAt() {
        const { lastPaid } = this;
        return lastPaid ? periodAfter(lastPaid.at, lastPaid.plan.recurrence) : this.trialEndsAt;
    }

    /** Whether Gumroad will charge this member when they fall due. */
    get isRenewing() {
        return this.status === "alive" && this.plan.price > 0 && !this.chargeInProgress;
    }

    begin(details) {
        if (details.type === "trial") {
            this.trialEndsAt = (details.at ?? nowInSeconds()) + TRIAL_SECONDS;
        }
        this.firstCharge = this.#charge(this.plan.price, { isRenewal: false, ...details });
    }

    /** A plan change that was waiting is applied first, and the charge is then flagged as an upgrade. */
    renew(details) {
        const isUpgrade = this.#applyNextPlan(details?.at);
        if (this.status === "pending_failure") this.status = "alive";
        return this.#charge(this.plan.price, { isUpgrade, ...details });
    }

    failPayment() {
        if (this.dueAt <= nowInSeconds()) this.#applyNextPlan();
        this.status = "pending_failure";
    }

    /** The seller moves this member to today's list price. */
    moveToListPrice() {
        this.nextPlan = this.#planWith({});
    }

    /** Answers with the charge, if the change is charged at once. */
    changePlan(choices, { at = nowInSeconds(), ...details } = {}) {
        const [old, plan] = [this.plan, this.#planWith(choices)];
        const isUpgrade = plan.price >= old.price;
        const { lastPaid } = this;
        const isGivenBack =
            lastPaid && (lastPaid.refundedCents === lastPaid.price || lastPaid.isDisputed);
        const isOverdue = this.dueAt <= at || isGivenBack;
        const isFree = plan.price === 0 || at < this.trialEndsAt;
        const isCharged = !isFree && (isOverdue || isUpgrade);
        const credit = isOverdue || !lastPaid ? 0 : this.#creditAt(at);
        if (isFree || isCharged) this.#apply(plan, at);
        else this.nextPlan = plan;
        this.setStatus("alive");
        this.shop.emit("ping", "subscription_updated", this);
        if (!isCharged) return null;
        const owed = Math.max(plan.price - credit, LEAST_CHARGES[this.product.currency]);
        return this.#charge(owed, { at, isUpgrade, ...details });
    }

    /** A member who comes back after their paid time has run out pays for a new period. */
    restart() {
        this.setStatus("alive");
        if (this.dueAt <= nowInSeconds() && this.plan.price > 0) this.renew();
    }

    setStatus(status, { at = nowInSeconds() } = {}) {
        if (status === this.status) return;
        this.status = status;
        this.times = this.#timesAfter(status, at);
        const resource = {
            alive: "subscription_restarted",
            pending_cancellation: "cancellation",
            pending_failure: null,
        }[status];
        if (resource !== null) this.shop.emit("ping", resource ?? "subscription_ended", this);
    }

    #timesAfter(status, at) {
        const { times } = this;
        return (
            {
                alive: {},
                pending_cancellation: {
                    cancelRequestedAt: at,
                    cancelledAt: Math.max(at, this.dueAt ?? at),
                },
                cancelled: { cancelRequestedAt: at, ...times, cancelledAt: at },
                failed_payment: { ...times, failedAt: at },
                fixed_subscription_period_ended: { ...times, endedAt: at },
            }[status] ?? times
        );
    }

    #creditAt(at) {
        const endOfDay = at - (at % DAY_SECONDS) + DAY_SECONDS;
        const period = this.dueAt - this.lastPaid.at;
        return Math.round((this.plan.price * Math.max(0, this.dueAt - endOfDay)) / period);
    }

    #applyNextPlan(at) {
        const plan = this.nextPlan;
        if (plan) this.#apply(plan, at);
        return Boolean(plan);
    }

    /** Gumroad keeps a row for each plan, which it lists if the member began with a trial. */
    #apply(plan, at) {
        Object.assign(this, { plan, nextPlan: null });
        if (!this.trialEndsAt) return;
        this.#charge(plan.price, { at, type: "trial", isRenewal: false, isPlanChange: true });
    }

    #charge(amount, details) {
        const { product, plan, firstCharge, taxRate } = this;
        const inCents = minorUnits => Math.round(minorUnits * product.usdRate);
        const sale = this.shop.sell(product, {
            subscription: this,
            tier: plan.tier,
            quantity: plan.quantity,
            isRenewal: true,
            price: inCents(amount),
            taxRate,
            plan: {
                recurrence: plan.recurrence,
                cents: withoutTax(details.price ?? inCents(plan.price), taxRate),
            },
            ...(firstCharge && { buyer: firstCharge.buyer, isBusiness: firstCharge.isBusiness }),
            ...details,
        });
        if (details.isPending) this.chargeInProgress = sale;
        return sale;
    }

    noteListed(sale) {
        this.charges.push(sale);
        if (sale === this.chargeInProgress) this.chargeInProgress = null;
    }
}
