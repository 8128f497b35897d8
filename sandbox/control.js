import { z } from "zod";
import { FAULTS } from "./faults.js";
import { controlPage, salePage } from "./pages.js";

const behaviourForm = z.object({
    latencyMs: z.coerce.number().min(0).max(60_000),
    fault: z.enum(["", ...Object.keys(FAULTS)]),
    webhookCopies: z.coerce.number().int().min(0).max(2),
});

const describe = sale => `${sale.product.name} for $${(sale.price / 100).toFixed(2)}`;

const buy = (shop, product, type) =>
    product.tiers ? shop.subscribe(product, { type }).firstCharge : shop.sell(product, { type });

/** The paid tier that is `step` places dearer than this member's, if there is one. */
const tierBeside =
    step =>
    ({ product: { tiers }, plan: { tier, recurrence } }) => {
        const names = Object.keys(tiers)
            .filter(name => tiers[name][recurrence] > 0)
            .sort((a, b) => tiers[a][recurrence] - tiers[b][recurrence]);
        return names[names.indexOf(tier) + step];
    };
const higherTierOf = tierBeside(1);
const lowerTierOf = tierBeside(-1);

// Two changes to one member are one movement of MRR, so each action prefers a member whom none has touched.
const touched = new WeakSet();

/** An action on the shop's oldest paying member of whom `isFit` holds. */
const onAMember =
    (act, isFit = () => true) =>
    shop => {
        const fit = [...shop.subscriptionsById.values()].filter(
            one => one.product.tiers && one.lastPaid && one.isRenewing && isFit(one),
        );
        const member = fit.find(one => !touched.has(one)) ?? fit[0];
        if (!member) return "No member is left for that.";
        touched.add(member);
        return `${member.firstCharge.buyer.email}, of ${member.product.name}, ${act(member)}.`;
    };

/** The page on which a person makes things happen in a sample shop. */
export const controlRoutes = async (app, { shops, behaviour, revokeApp }) => {
    const actions = {
        sale: (shop, product) => `Sold ${describe(buy(shop, product, "sale"))}.`,
        test: (shop, product) => `Made a test purchase of ${describe(buy(shop, product, "test"))}.`,
        trial: shop => {
            const club = shop.products.find(({ tiers }) => tiers);
            return club
                ? `Started a free trial of ${describe(buy(shop, club, "trial"))}.`
                : "This shop has no membership.";
        },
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
        end: onAMember(member => {
            member.setStatus("cancelled");
            return "left";
        }),
        fail: onAMember(member => {
            member.failPayment();
            return "failed to pay";
        }),
        upgrade: onAMember(member => {
            member.changePlan({ tier: higherTierOf(member) });
            return `moved up to ${member.plan.tier}`;
        }, higherTierOf),
        // A cheaper plan waits for the renewal, unless the last charge has been given back.
        downgrade: onAMember(member => {
            member.shop.refund(member.lastPaid);
            member.changePlan({ tier: lowerTierOf(member) });
            return `was refunded, and moved down to ${member.plan.tier}`;
        }, lowerTierOf),
        revoke: shop => {
            revokeApp(shop);
            return "Revoked the app's tokens and webhooks.";
        },
    };
    const showOutcome = (reply, outcome) => reply.redirect(`/?${new URLSearchParams({ outcome })}`);

    app.get("/", async ({ query }, reply) =>
        reply.type("text/html").send(controlPage(shops, behaviour, query.outcome)),
    );

    // Gumroad's own page for a sale, which the app links to.
    app.get("/customers/sale/:id", async ({ params }, reply) => {
        const sale = shops.map(shop => shop.salesById.get(params.id)).find(Boolean);
        return reply
            .code(sale ? 200 : 404)
            .type("text/html")
            .send(salePage(sale));
    });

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
