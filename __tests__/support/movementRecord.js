// MRR's movement as the sandbox's own members give it, worked out with none of the app's code.
import { DAY_SECONDS as DAY, nowInSeconds } from "../../sandbox/clock.js";
import { aliveMembersOf, perMonth } from "./truth.js";

const GRACE_SECONDS = 10 * DAY;

/** A charge that was in progress counts from the time that it bears, once it has been listed. */
const centsAt = ({ charge, chargeInProgress, dueAt }, at) => {
    const hasSettled = chargeInProgress?.isListed;
    const { cents, recurrence } = (hasSettled ? chargeInProgress : charge).plan;
    return hasSettled || at <= dueAt + GRACE_SECONDS ? perMonth(cents, recurrence) : 0;
};

const lineOf = (from, to) => {
    if (from === 0 || to === 0) return from === 0 ? "new" : "lost";
    return from < to ? "payingMore" : "payingLess";
};

/** How a shop's members stood at each time that it was told to `note`. */
export class MovementRecord {
    #notes = [];

    constructor(shop) {
        this.shop = shop;
        this.note();
    }

    note() {
        const members = aliveMembersOf(this.shop).map(
            ({ id, lastPaid, charges, chargeInProgress, dueAt }) => [
                id,
                { charge: lastPaid ?? charges.at(-1), chargeInProgress, dueAt },
            ],
        );
        this.#notes.push({ at: nowInSeconds(), members: new Map(members) });
    }

    /** Each member who counts for another amount `until` than `from`, by id, with their `line` and `cents`. */
    movedBetween(from, until) {
        const moved = new Map();
        for (const id of this.shop.subscriptionsById.keys()) {
            const [before, after] = [from, until].map(at => this.#centsOf(id, at));
            if (before !== after) {
                moved.set(id, { line: lineOf(before, after), cents: after - before });
            }
        }
        return moved;
    }

    mrrAt(at) {
        const ids = [...this.shop.subscriptionsById.keys()];
        return ids.reduce((sum, id) => sum + this.#centsOf(id, at), 0);
    }

    #centsOf(id, at) {
        const member = this.#notes.findLast(note => note.at <= at).members.get(id);
        return member ? centsAt(member, at) : 0;
    }
}
