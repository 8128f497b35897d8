import { DAY_SECONDS as DAY, nowInSeconds } from "../../sandbox/clock.js";
import { seededRandom } from "../../sandbox/generatedShop.js";
import { Shop } from "../../sandbox/shop.js";
import { setClock } from "./clock.js";

const SLOW_CHARGE_SECONDS = 26 * 3600;
const TAX_RATES = [0.081, 0.1, 0.18, 0.19, 0.2, 0.21, 0.255];
const RECURRENCES = [
    "monthly",
    "monthly",
    "monthly",
    "quarterly",
    "biannually",
    "yearly",
    "yearly",
    "every_two_years",
];

/** Each is the chance of something, but for the mean days between a member's whims. */
export const MIXES = {
    trueToLife: {
        whimDays: 730,
        trial: 0.2,
        discount: 0.15,
        ownPrice: 0.08,
        seats: 0.05,
        slowCard: 0.03,
        failure: 0.03,
        taxInside: 1 / 3,
        business: 0.1,
    },
    restless: {
        whimDays: 50,
        trial: 0.3,
        discount: 0.3,
        ownPrice: 0.3,
        seats: 0.2,
        slowCard: 0.15,
        failure: 0.1,
        taxInside: 1 / 3,
        business: 0.3,
    },
};

const pricesFrom = monthly => ({
    monthly,
    quarterly: monthly && 3 * monthly - 100,
    biannually: 5 * monthly,
    yearly: 10 * monthly,
    every_two_years: 18 * monthly,
});

const CLUBS = [
    { name: "Dollars", monthly: [500, 1200, 2500] },
    { name: "Odd dollars", monthly: [499, 999, 2499] },
    { name: "Free or dollars", monthly: [0, 800, 2000] },
    { name: "Euros", monthly: [600, 1500], currency: "eur", usdRate: 1.09 },
    { name: "Yen", monthly: [800, 2000], currency: "jpy", usdRate: 0.67 },
];

/** Members who join, renew, change plan, fail to pay, leave and come back, at random and in order of time. */
export class Lives {
    #agenda = [];

    constructor({ seed, members, days, mix, isInDollars = false }) {
        Object.assign(this, {
            mix,
            random: seededRandom(seed),
            endAt: nowInSeconds() + days * DAY,
        });
        this.shop = new Shop({ key: `lives-${seed}`, name: "Lives" });
        const offered = CLUBS.filter(({ currency }) => !isInDollars || !currency);
        const clubs = offered.map(({ monthly, ...details }) => {
            const tiers = Object.fromEntries(
                monthly.map((price, n) => [`Tier ${n}`, pricesFrom(price)]),
            );
            return this.shop.addProduct({ ...details, tiers });
        });
        const sometime = () => this.random() * days * DAY;
        for (let joined = 0; joined < members; joined++) {
            this.#after(sometime(), () => this.#join(this.#pick(clubs)));
        }
        for (const club of clubs) {
            this.#after(sometime(), () => this.#raisePrices(club));
            if (club.currency === "usd") continue;
            for (let day = 20; day < days; day += 20) {
                this.#after(day * DAY, () => (club.usdRate *= 0.98 + this.random() * 0.04));
            }
        }
    }

    /** Moves the clock to the next event and plays it. False, with the clock at the end, when none is left. */
    step() {
        const next = this.#agenda.pop();
        setClock((next?.at ?? this.endAt) * 1000);
        next?.act();
        return Boolean(next);
    }

    /** The time of the next event, or Infinity. */
    get nextAt() {
        return this.#agenda.at(-1)?.at ?? Infinity;
    }

    #after(seconds, act) {
        const at = nowInSeconds() + Math.max(2, Math.ceil(seconds));
        if (at >= this.endAt) return;
        this.#agenda.splice(this.#agenda.findLastIndex(other => other.at > at) + 1, 0, { at, act });
    }

    #pick(choices) {
        return choices[Math.floor(this.random() * choices.length)];
    }

    #happens(name) {
        return this.random() < this.mix[name];
    }

    /** Most who name their own price name a round one. */
    #ownPrice(product, { tier, recurrence, quantity }) {
        const price = (product.tiers[tier][recurrence] || 300) * quantity * (1 + 3 * this.random());
        return this.random() < 0.8 ? Math.ceil(price / 100) * 100 : Math.ceil(price);
    }

    #join(club) {
        const plan = {
            tier: this.#pick(Object.keys(club.tiers)),
            recurrence: this.#pick(RECURRENCES),
            quantity: this.#happens("seats") ? this.#pick([2, 3, 5]) : 1,
        };
        const habits = {
            namesPrice: this.#happens("ownPrice"),
            hasSlowCard: this.#happens("slowCard"),
        };
        const member = this.shop.subscribe(club, {
            ...plan,
            ...(habits.namesPrice && { pays: this.#ownPrice(club, plan) }),
            percentOff: this.#happens("discount") ? this.#pick([10, 20, 25, 50]) : 0,
            taxRate: this.#happens("taxInside") ? this.#pick(TAX_RATES) : 0,
            isBusiness: this.#happens("business"),
            type: this.#happens("trial") ? "trial" : "sale",
        });
        Object.assign(member, habits);
        this.#awaitRenewal(member);
        this.#awaitWhim(member);
    }

    #raisePrices(club) {
        const [name] = Object.entries(club.tiers).at(-1);
        club.tiers[name] = pricesFrom(club.tiers[name].monthly + 300);
        if (this.random() < 0.5) return;
        for (const member of club.subscriptions) {
            if (member.plan.tier === name && !member.namesPrice) member.moveToListPrice();
        }
    }

    #awaitRenewal(member) {
        const { dueAt } = member;
        this.#after(dueAt - nowInSeconds() + this.random() * 60, () => {
            if (member.dueAt !== dueAt) return;
            if (member.status === "pending_cancellation") member.setStatus("cancelled");
            if (member.isRenewing) this.#renew(member);
        });
    }

    #renew(member) {
        if (this.#happens("failure")) {
            member.failPayment();
            return this.#after((1 + 4 * this.random()) * DAY, () => {
                if (member.status !== "pending_failure") return;
                if (this.random() < 0.5) this.#renew(member);
                else member.setStatus("failed_payment");
            });
        }
        const charge = member.renew({ isPending: member.hasSlowCard });
        if (!member.hasSlowCard) return this.#awaitRenewal(member);
        this.#after(SLOW_CHARGE_SECONDS, () => {
            this.shop.settle(charge);
            this.#awaitRenewal(member);
        });
    }

    #awaitWhim(member) {
        this.#after(-Math.log(1 - this.random()) * this.mix.whimDays * DAY, () => {
            const { dueAt } = member;
            // Gumroad lets nothing change while a charge is in progress.
            if (!member.chargeInProgress) this.#actOnAWhim(member);
            if (member.dueAt !== dueAt) this.#awaitRenewal(member);
            this.#awaitWhim(member);
        });
    }

    #actOnAWhim(member) {
        const { product, plan, lastPaid } = member;
        if (member.status !== "alive" && this.random() < 0.7) return member.restart();
        const change = choices => {
            const pays = member.namesPrice
                ? this.#ownPrice(product, { ...plan, ...choices })
                : undefined;
            member.changePlan({ ...choices, pays });
        };
        const otherThan = (now, choices) => this.#pick(choices.filter(choice => choice !== now));
        const changeTier = () => change({ tier: otherThan(plan.tier, Object.keys(product.tiers)) });
        const cancel = () => member.status === "alive" && member.setStatus("pending_cancellation");
        this.#pick([
            changeTier,
            changeTier,
            changeTier,
            () => change({ recurrence: otherThan(plan.recurrence, RECURRENCES) }),
            () => change({ quantity: otherThan(plan.quantity, [1, 2, 4]) }),
            cancel,
            cancel,
            () => lastPaid?.price > 0 && this.shop.refund(lastPaid),
        ])();
    }
}
