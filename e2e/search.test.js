import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS } from "../__tests__/support/clock.js";
import { eventually } from "../__tests__/support/stack.js";
import { DESKTOP, PHONE, TABLET } from "./support/browser.js";
import { signedIn } from "./support/fixture.js";
import { busyShop, hasFocusOn, scrollBy, staysAt } from "./support/lists.js";
import { withLock } from "./support/withLock.js";
import { signedInWithoutBuyers } from "./support/withoutBuyers.js";

const REGULAR = { email: "art@example.com", name: "Café Crème" };

/** One buyer has paid $3, $2 and, long ago, $1. Another's address contains theirs. */
const shopWithRegular = () => {
    const shop = busyShop();
    shop.sell(shop.book, { price: 100, buyer: REGULAR, ...ago(140 * DAY_MS) });
    shop.refund(shop.sell(shop.book, { price: 200, buyer: REGULAR, ...ago(22 * DAY_MS) }));
    shop.sell(shop.book, { price: 900, buyer: { email: "smart@example.com" }, ...ago(DAY_MS) });
    shop.sell(shop.book, {
        price: 300,
        buyer: { ...REGULAR, email: "Art@Example.com" },
        ...ago(60_000),
    });
    return shop;
};

const searchFor = async (app, text) => {
    await app.tap("tab-transactions");
    await app.tap("search");
    await app.page.keyboard.type(text);
};

const listsAmounts = (app, amounts) =>
    eventually(async () => {
        const fromTopDown = await app
            .byId("sale-row")
            .evaluateAll(rows =>
                rows
                    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                    .map(row => row.innerText.match(/\$\S+/)[0]),
            );
        assert.deepEqual(fromTopDown, amounts);
    });

test("search lists a buyer's sales under their count and total, live and offline, and what is typed goes nowhere", async t => {
    const shop = shopWithRegular();
    const { app } = await signedIn(t, shop);
    const sent = [];
    app.context.on("request", request => sent.push(request.url(), request.postData()));
    await searchFor(app, " CREME, cafe");
    await listsAmounts(app, ["$3.00", "$2.00", "$1.00"]);
    await app.holds("search-summary", "3 results\n$4.00");
    shop.sell(shop.book, { price: 400, buyer: REGULAR });
    await listsAmounts(app, ["$4.00", "$3.00", "$2.00", "$1.00"]);
    await app.holds("search-summary", "4 results\n$8.00");
    assert.doesNotMatch([...sent, app.page.url(), await app.stored()].join(), /creme\b/i);

    await app.context.setOffline(true);
    await app.byId("banner-offline").waitFor();
    await app.byId("search-input").fill(`#${shop.sales[0].orderId}`);
    await app.holds("search-summary", "1 result\n$0.01");
    await app.sees(shop.sales[0].buyer.email);
    await app.byId("search-input").fill("nobody");
    await app.sees("No sales match.");
});

test("Back, the lock and every layout keep the search and its place, and closing it returns to the list's", async t => {
    const { app, lockAndUnlock } = await withLock(t, busyShop());
    await app.tap("tab-transactions");
    const placeInList = await scrollBy(app, "sale-list", 1000);
    await app.tap("search");
    await app.page.keyboard.type("sample");
    const place = await scrollBy(app, "search-results", 5000);
    for (const interrupt of [
        async () => {
            await app.byText(place.name).click();
            await app.byRole("button", "Back").click();
        },
        lockAndUnlock,
        () => app.page.setViewportSize(TABLET),
        () => app.page.setViewportSize(DESKTOP),
    ]) {
        await interrupt();
        await staysAt(app, "search-results", place);
        assert.equal(await app.byId("search-input").inputValue(), "sample");
    }
    await app.byId("search-input").fill("buyer");
    await app.holds("search-summary", "700 results\n$7.00");
    assert.equal(await app.byId("search-results").evaluate(list => list.scrollTop), 0);
    await app.tap("search");
    await staysAt(app, "sale-list", placeInList);
});

test("while buyers are missing search says how much it has searched, and then fills in", async t => {
    const { app, releaseBuyers } = await signedInWithoutBuyers(t, shopWithRegular());
    await searchFor(app, "creme");
    await app.holds(
        "search-summary",
        /^0 results so far\n.*\nSearched 0 of 704 sales\. The other buyers haven't/,
    );
    assert.equal(await app.byText("No sales match.").count(), 0);
    releaseBuyers();
    await app.holds("search-summary", "3 results\n$4.00");
});

test("over the plan's limit search shows nothing, and a sign-out forgets it", async t => {
    const shop = shopWithRegular();
    const { app } = await signedIn(t, shop);
    await searchFor(app, "creme");
    await app.holds("search-summary", /^3 results/);
    const large = shop.sell(shop.book, { price: 20_000 });
    await app.byId("banner-over-limit").waitFor();
    assert.doesNotMatch(await app.page.content(), /example\.com|creme|\d results|testid="search/i);
    shop.refund(large);
    await app.holds("search-summary", /^3 results/);
    await app.signOut();
    await app.signIn();
    await app.tap("tab-transactions");
    await app.byId("sale-list").waitFor();
    assert.equal(await app.byId("search-input").count(), 0);
});

test("by keyboard, Tab goes from the field to the results, and Escape steps back out", async t => {
    const { app } = await signedIn(t, shopWithRegular(), { viewport: DESKTOP });
    await searchFor(app, "creme");
    await app.holds("search-summary", "3 results\n$4.00");
    for (const key of ["Tab", "Enter"]) await app.page.keyboard.press(key);
    await app.holds("sale-detail", /^\$3\.00/);
    for (const [key, control] of [
        ["Escape", "Book, $3.00"],
        ["Shift+Tab", "Search by e-mail"],
        ["Escape", "Search"],
    ]) {
        await app.page.keyboard.press(key);
        await hasFocusOn(app, control);
    }
    assert.equal(await app.byId("search-input").count(), 0);
});

for (const viewport of [PHONE, DESKTOP]) {
    test(`a sale leads to Gumroad, and to the purchases of just its buyer, ${viewport.width} wide`, async t => {
        const shop = shopWithRegular();
        const { app, stack } = await signedIn(t, shop, { viewport });
        await app.byId("newest-sale").first().click();
        const [gumroad] = await Promise.all([
            app.context.waitForEvent("page"),
            app.tap("open-in-gumroad"),
        ]);
        await gumroad.waitForURL(
            `${stack.sandbox.url}/customers/sale/${encodeURIComponent(shop.sales.at(-1).id)}`,
        );
        await gumroad.close();
        for (let times = 0; times < 2; times++) {
            await app.tap("buyer-purchases");
            await listsAmounts(app, ["$3.00", "$2.00", "$1.00"]);
            assert.doesNotMatch(app.page.url(), /example/i);
            await app.byId("sale-row").filter({ hasText: "$1.00" }).click();
            await app.holds("sale-detail", /^\$1\.00/);
        }
        await app.tap("tab-dashboard");
        await app.tap("card-all");
        await app.sees("Earlier");
    });
}
