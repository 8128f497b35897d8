import assert from "node:assert/strict";
import { test } from "node:test";
import { AxeBuilder } from "@axe-core/playwright";
import { ago, DAY_MS, HOUR_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { TABLET } from "./support/browser.js";
import { signedIn } from "./support/fixture.js";

const DATE = "[A-Z][a-z]{2} \\d\\d?";

const emailOf = member => member.firstCharge.buyer.email;

/** The pattern of a member's row, which ends with a date. */
const rowOf = (member, ...lines) =>
    new RegExp(`^${[emailOf(member), ...lines].join("\n").replace(/[$+.]/g, "\\$&")} ${DATE}$`);

const back = app => app.byRole("button", "Back").click();

/** Opens a line of the MRR screen, reads its only member, and goes back. */
const showsMember = async (app, line, row) => {
    await app.tap(`mrr-line-${line}`);
    await app.holds("member-row", row);
    assert.equal(await app.byId("member-row").count(), 1);
    await back(app);
};

test("the MRR screen says what moved it and who, as the control page changes members", async t => {
    const shop = emptyShop();
    const [upgraded, downgraded, left] = ["Basic", "Pro", "Basic"].map(tier =>
        shop.subscribe(shop.club, { tier, ...ago(10 * DAY_MS) }),
    );
    const { app, stack } = await signedIn(t, shop);
    await app.holds("change-mrr", new RegExp(`^No change since ${DATE}$`));
    await app.tap("card-mrr");
    await app.holds("mrr-total", "$45.00");
    await app.holds("members-read", /^Members last read \d/);

    const controls = await app.context.newPage();
    await controls.goto(stack.sandbox.url);
    for (const name of ["Upgrade a", "Downgrade a", "End a membership", "Start a free trial"]) {
        await controls.getByRole("button", { name }).click();
    }
    await app.holds("mrr-line-new", /^New\n1 member\n\+\$10.00/);
    await app.holds("mrr-line-payingMore", /^Paying more\n1 member\n\+\$15.00/);
    await app.holds("mrr-line-payingLess", /^Paying less\n1 member\n−\$15.00/);
    await app.holds("mrr-line-lost", /^Lost\n1 member\n−\$10.00/);
    await showsMember(
        app,
        "new",
        rowOf(shop.club.subscriptions.at(-1), "+$10.00", "Club · Basic", "Joined"),
    );
    await showsMember(app, "payingMore", rowOf(upgraded, "+$15.00", "Club · Pro", "Changed"));
    await showsMember(app, "payingLess", rowOf(downgraded, "−$15.00", "Club · Basic", "Changed"));
    await showsMember(app, "lost", rowOf(left, "−$10.00", "Club · Basic", "Left"));

    await app.tap("mrr-line-lost");
    await controls.getByRole("button", { name: "Cancel a member" }).click();
    await app.holds("member-total", new RegExp(`^2 members since ${DATE}: −\\$20.00 a month$`));
    await app.sees(emailOf(upgraded));
    await controls.getByRole("button", { name: "Fail a member's payment" }).click();
    await app.tap("refresh");
    await app.sees(emailOf(downgraded));
    await back(app);
    await app.holds("mrr-total", "$10.00");
    await app.holds("mrr-change", new RegExp(`^Change since ${DATE}\n−\\$35.00$`));
    await back(app);
    await app.holds("change-mrr", /^−\$35.00 since/);

    await controls.goto(
        `${stack.sandbox.url}/customers/sale/${encodeURIComponent(left.firstCharge.id)}`,
    );
    await controls.getByText(emailOf(left)).waitFor();
});

test("each recurrence and standing opens its members, and a member their newest sale, by keyboard too", async t => {
    const shop = emptyShop();
    shop.club.tiers.Free = { monthly: 0 };
    const join = (days, plan) => shop.subscribe(shop.club, { ...plan, ...ago(days * DAY_MS) });
    const [free, failing, cancelling] = [join(50, { tier: "Pro" }), join(32), join(40)];
    free.changePlan({ tier: "Free" }, ago(49 * DAY_MS));
    failing.failPayment();
    const renewal = cancelling.renew({ at: cancelling.dueAt });
    cancelling.setStatus("pending_cancellation");
    const trial = join(1, { type: "trial", tier: "Pro", recurrence: "yearly" });
    const { app } = await signedIn(t, shop);
    await app.tap("card-mrr");
    await showsMember(app, "yearly", rowOf(trial, "$20.83", "Club · Pro", "Joined"));
    await showsMember(app, "trial", rowOf(trial, "$20.83", "Club · Pro", "Trial ends"));
    await showsMember(app, "failing", rowOf(failing, "$10.00", "Club · Basic", "Last sale"));
    await showsMember(app, "notCharged", rowOf(free, "$25.00", "Club · Pro", "Joined"));
    await app.tap("mrr-line-monthly");
    await app.sees("No members here.");
    await back(app);

    await app.holds("mrr-line-cancelling", /^Cancelling\n1 member, not counted\n\$10.00/);
    await app.byId("mrr-line-cancelling").press("Enter");
    await app.holds("member-row", rowOf(cancelling, "$10.00", "Club · Basic", "Ends"));
    await app.byId("member-row").press("Enter");
    await app.sees(String(renewal.orderId));
    await back(app);
    await app.holds("member-total", "1 member: $10.00 a month");

    await app.page.setViewportSize(TABLET);
    await app.sees("Select a member to see their newest sale.");
    await app.byId("member-row").press("Enter");
    await app.sees(String(renewal.orderId));
    assert.equal(await app.byId("member-row").getAttribute("aria-current"), "true");
    const audit = new AxeBuilder({ page: app.page }).withTags(["wcag2a", "wcag2aa"]);
    assert.deepEqual((await audit.analyze()).violations, []);
    await back(app);
    await app.holds("mrr-total", "$20.83");
});

test("a long list of members opens on the newest, and scrolls on to the oldest", async t => {
    const shop = emptyShop();
    const members = Array.from({ length: 5200 }, (_, place) =>
        shop.subscribe(shop.club, { recurrence: "yearly", ...ago(300 * DAY_MS - place * HOUR_MS) }),
    );
    const { app } = await signedIn(t, shop);
    await app.tap("card-mrr");
    await app.tap("mrr-line-yearly");
    await app.holds("member-total", "5,200 members: $52,000.00 a month");
    await app.sees(emailOf(members.at(-1)));
    await eventually(async () => {
        await app.byId("member-list").evaluate(list => (list.scrollTop = list.scrollHeight));
        assert.ok(await app.byText(emailOf(members[0])).isVisible());
    }, 30_000);
});

test("a list of members reveals nothing over the plan's limit, and an address that names none says so", async t => {
    const shop = emptyShop();
    const member = shop.subscribe(shop.club, ago(DAY_MS));
    const { app } = await signedIn(t, shop);
    await app.page.goto(`${app.url}/app/mrr/constructor`);
    await app.sees("There is no such list of members.");
    await app.page.goto(`${app.url}/app/mrr/monthly`);
    await app.sees(emailOf(member));

    shop.subscribe(shop.club, { tier: "Pro", recurrence: "yearly" });
    await app.byId("banner-over-limit").waitFor();
    assert.doesNotMatch(await app.page.locator("body").innerHTML(), /@example\.com|10\.00|20\.83/);
});

test("a member whose price cannot be settled makes MRR read as an estimate, and says so", async t => {
    const shop = emptyShop();
    shop.subscribe(shop.club, { pays: 1000 }).changePlan({ pays: 1010 });
    const { app } = await signedIn(t, shop);
    await app.holds("total-mrr", /^≈ \$1\d$/);
    await app.tap("card-mrr");
    await app.holds("mrr-asides", /^Estimated\n1 member.*\n≈ \$1\d\n/);
    await app.holds("mrr-line-monthly", /^Monthly\n1 active member\n≈ \$1\d\n/);
    await app.holds("mrr-line-quarterly", /\n\$0.00/);
    await app.tap("mrr-line-estimated");
    await app.holds("member-row", /@example.com\n≈ \$1\d\n/);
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
    await app.holds("membership", "Membership status\nActive\nPays\n$13.08 a month");
    member.setStatus("pending_cancellation");
    await app.holds("membership", /^Membership status\nCancelling\nEnds on\n\w+ \d+, \d{4}$/);
    member.setStatus("cancelled");
    await app.holds("membership", /^Membership status\nEnded\nEnded on\n/);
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
