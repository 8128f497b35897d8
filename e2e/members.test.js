import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { signedIn } from "./support/fixture.js";

test("the MRR screen says why it moved, as the control page cancels, fails and upgrades members", async t => {
    const shop = emptyShop();
    shop.club.tiers.Free = { monthly: 0 };
    const details = ago(50 * DAY_MS);
    shop.subscribe(shop.club, { tier: "Pro", ...details }).changePlan({ tier: "Free" }, details);
    for (let joined = 0; joined < 3; joined++) shop.subscribe(shop.club, ago(10 * DAY_MS));
    shop.subscribe(shop.club, { type: "trial" });
    const { app, stack } = await signedIn(t, shop);
    await app.tap("card-mrr");
    await app.holds("mrr-total", "$40.00");
    await app.holds("members-read", /^Members last read \d/);
    await app.holds(
        "mrr-asides",
        /^On trial\n1 member, counted\n\$10.00\nNot being charged\n1 member.*\n\$25.00$/,
    );

    const controls = await app.context.newPage();
    await controls.goto(stack.sandbox.url);
    const act = name => controls.getByRole("button", { name }).click();
    await act("Cancel a member");
    await app.holds("mrr-total", "$30.00");
    await app.holds("mrr-asides", /Cancelling\n1 member, not counted\n\$10.00/);
    await act("Fail a member's payment");
    await app.tap("refresh");
    await app.holds("mrr-total", "$20.00");
    await app.holds("mrr-asides", /Payment failing\n1 member, not counted\n\$10.00/);
    await act("Upgrade a member");
    await app.holds("mrr-total", "$35.00");
});

test("a member whose price cannot be settled makes MRR read as an estimate, and says so", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club, { pays: 1000 }).changePlan({ pays: 1010 });
    const { app } = await signedIn(t, shop);
    await app.holds("total-mrr", /^≈ \$1\d$/);
    await app.tap("card-mrr");
    await app.holds("mrr-asides", /^Estimated\n1 member.*\n≈ \$1\d$/);
    await app.holds("mrr-groups", /^Monthly\n1 active subscriber\n≈ \$1\d\nQuarterly\n.*\n\$0.00/);
});

test("a membership sale shows what the buyer was charged, and where the member stands now", async t => {
    const shop = emptyShop();
    const tiers = { Basic: { monthly: 1200 } };
    const member = shop.subscribe(
        shop.addProduct({ name: "Euro Club", tiers, currency: "eur", usdRate: 1.09 }),
    );
    const { app } = await signedIn(t, shop);
    await app.tap("tab-transactions");
    await app.tap("sale-row");
    await app.sees("€12 ($13.08)");
    await app.holds("membership", "Member now\nActive\nPays\n$13.08 a month");
    member.setStatus("pending_cancellation");
    await app.holds("membership", "Member now\nCancelling");
    member.setStatus("cancelled");
    await app.holds("membership", "Member now\nEnded");
});

test("the Dashboard's note opens the reasons for which Gumroad shows another number", async t => {
    const { app } = await signedIn(t, emptyShop());
    await app.tap("figure-notes");
    await app.holds(
        "differences",
        /Time zone[^]*US Pacific[^]*after fees[^]*Failing payments count/,
    );
    await app.byRole("button", "Back").click();
    await app.holds("total-all", "$0.00");
});

test("MTR stands against the limit, and from 90% the Dashboard says so", async t => {
    const shop = emptyShop();
    shop.sell(shop.book, { price: 13_499 });
    const { app } = await signedIn(t, shop);
    await app.holds("total-month", "$134.99");
    assert.equal(await app.byId("banner-near-limit").count(), 0);
    shop.sell(shop.book, { price: 1500 });
    await app.holds("banner-near-limit", /Near the Free limit\n\$149 of \$150/);
    await app.tap("tab-settings");
    await app.holds("current-plan", /\$149 of \$150/);
    await app.tap("upgrade");
    await app.holds("mtr", "$149 of $150");
});
