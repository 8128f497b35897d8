import { z } from "zod";
import { FAULTS } from "./faults.js";
import { controlPage } from "./pages.js";

const behaviourForm = z.object({
    latencyMs: z.coerce.number().min(0).max(60_000),
    fault: z.enum(["", ...Object.keys(FAULTS)]),
    webhookCopies: z.coerce.number().int().min(0).max(2),
});

const describe = sale => `${sale.product.name} for $${(sale.price / 100).toFixed(2)}`;

const buy = (shop, product, type) =>
    product.tiers ? shop.subscribe(product, { type }).firstCharge : shop.sell(product, { type });

/** The tier that costs the next most at this member's recurrence, if there is one. */
const nextTierOf = ({ product, plan: { tier, recurrence } }) =>
    Object.keys(product.tiers)
        .filter(name => product.tiers[name][recurrence] > product.tiers[tier][recurrence])
        .sort((a, b) => product.tiers[a][recurrence] - product.tiers[b][recurrence])[0];

/** An action on the shop's newest paying member of whom `isFit` holds. */
const onAMember =
    (act, isFit = () => true) =>
    shop => {
        const member = [...shop.subscriptionsById.values()].findLast(
            one => one.product.tiers && one.lastPaid && one.isRenewing && isFit(one),
        );
        return member
            ? `A member of ${member.product.name} ${act(member)}.`
            : "No member is left for that.";
    };

/** The page on which a person makes things happen in a sample shop. */
export const controlRoutes = async (app, { shops, behaviour, revokeApp }) => {
    const actions = {
        sale: (shop, product) => `Sold ${describe(buy(shop, product, "sale"))}.`,
        test: (shop, product) => `Made a test purchase of ${describe(buy(shop, product, "test"))}.`,
        refund: shop => {
            const sale = shop.listed.sales.findLast(
                ({ type, price, refundedCents }) => type !== "trial" && refundedCents < price,
            );
            if (!sale) return "No sale is left to refund.";
            shop.refund(sale);
            return `Refunded ${describe(sale)}.`;
        },
        cancel: onAMember(member => {
            member.setStatus("pending_cancellation");
            return "cancelled";
        }),
        fail: onAMember(member => {
            member.failPayment();
            return "failed to pay";
        }),
        upgrade: onAMember(member => {
            member.changePlan({ tier: nextTierOf(member) });
            return `moved up to ${member.plan.tier}`;
        }, nextTierOf),
        revoke: shop => {
            revokeApp(shop);
            return "Revoked the app's tokens and webhooks.";
        },
    };
    const showOutcome = (reply, outcome) => reply.redirect(`/?${new URLSearchParams({ outcome })}`);

    app.get("/", async ({ query }, reply) =>
        reply.type("text/html").send(controlPage(shops, behaviour, query.outcome)),
    );

    app.post("/control/shop", async ({ body = {} }, reply) => {
        const shop = shops.find(({ key }) => key === body.shop);
        const product = shop?.products.find(({ id }) => id === body.product);
        const isKnown = product && Object.hasOwn(actions, body.action);
        return showOutcome(
            reply,
            isKnown ? actions[body.action](shop, product) : "Choose a product and an action.",
        );
    });

    app.post("/control/behaviour", async ({ body }, reply) => {
        const { data, error } = behaviourForm.safeParse(body);
        Object.assign(behaviour, data);
        return showOutcome(reply, error ? z.prettifyError(error) : "Applied.");
    });
};
