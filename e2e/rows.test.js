import assert from "node:assert/strict";
import { test } from "node:test";
import { ago, DAY_MS, HOUR_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { signedIn } from "./support/fixture.js";
import { signedInWithoutBuyers } from "./support/withoutBuyers.js";

const heightsOf = async rows =>
    new Set(await rows.evaluateAll(all => all.map(row => row.offsetHeight)));

test("on a narrow screen rows have one height, a long name's ending, their mark and, when old, their date", async t => {
    const shop = emptyShop();
    shop.book.name = "The Complete Lettering Course, Part Two";
    const buyer = { email: "a.long.address.19@example.com", country: ["Taiwan", "TW"] };
    shop.sell(shop.book, { buyer, ...ago(HOUR_MS) });
    shop.refund(shop.sell(shop.book, { quantity: 3, buyer }), 100);
    const member = shop.subscribe(shop.club, { at: Date.parse("2026-02-03T12:00Z") / 1000 });
    member.renew(ago(27 * DAY_MS + HOUR_MS));
    const { email } = member.firstCharge.buyer;
    const { app } = await signedIn(t, shop, {
        viewport: { width: 320, height: 640 },
        locale: "de-DE",
    });
    await app.tap("tab-transactions");
    const rows = app.byId("sale-row");
    await eventually(async () =>
        assert.deepEqual(
            (await rows.allInnerTexts()).map(text => text.replace(/\s+/g, " ")),
            [
                `${shop.book.name} × 3 Partly refunded $9.00 ${buyer.email} just now`,
                `${shop.book.name} $10.00 ${buyer.email} 1 hour ago`,
                `Club Renewal $10.00 ${email} 27 days ago`,
                `Club $10.00 ${email} 3. Feb. 2026`,
            ],
        ),
    );
    assert.equal((await heightsOf(rows)).size, 1);
    const [ending, amount] = await Promise.all(
        ["Part Two", "$10.00"].map(text =>
            rows.nth(1).getByText(text, { exact: true }).boundingBox(),
        ),
    );
    assert.ok(ending.x + ending.width < amount.x);
    const cutShort = await app.page.evaluate(() =>
        [...document.querySelectorAll('[data-testid="sale-row"] *, [data-testid^="tab-"] *')]
            .filter(element => element.scrollWidth > element.clientWidth + 1)
            .map(element => element.textContent),
    );
    assert.deepEqual(
        cutShort.filter(text => !/^The Complete|× 3$|^a\.long/.test(text)),
        [],
    );

    // As a phone's page is when it is zoomed for large text.
    await app.page.setViewportSize({ width: 240, height: 640 });
    await eventually(async () => {
        const [name, price] = await Promise.all(
            ["Club", "$10.00"].map(text => rows.nth(2).getByText(text).boundingBox()),
        );
        assert.ok(price.y >= name.y + name.height);
        assert.equal((await heightsOf(rows)).size, 1);
    });
    await rows.first().click();
    for (const whole of [shop.book.name, buyer.email, "Taiwan"]) await app.sees(whole);
});

test("an Arabic name starts where other names do, and the segments have one width", async t => {
    const shop = emptyShop();
    shop.book.name = "دليل الخط العربي";
    const { app } = await signedIn(t, shop);
    await app.tap("tab-products");
    const leftOf = name =>
        app.byText(name).evaluate(element => {
            const letters = document.createRange();
            letters.selectNodeContents(element);
            return Math.round(letters.getBoundingClientRect().left);
        });
    assert.equal(await leftOf(shop.book.name), await leftOf("Club"));
    const widthOf = async name => (await app.byRole("radio", name).boundingBox()).width;
    assert.equal(await widthOf("Published"), await widthOf("Draft"));
});

test("a buyer who is held up, or cannot come with no connection, is not said to be loading", async t => {
    const shop = smallShop();
    const { app, stack, releaseBuyers } = await signedInWithoutBuyers(t, shop, {
        viewport: { width: 768, height: 900 },
    });
    await app.tap("tab-transactions");
    await app.byId("sale-row").last().click();
    await app.sees("Buyer not received yet");
    await app.holds("sale-detail", /Gumroad hasn't sent this buyer yet/);
    assert.equal(await app.byText("Loading buyer…").count(), 0);
    await app.context.setOffline(true);
    await app.sees("Buyer not saved yet");
    await app.holds("sale-detail", /will show when you are back online/);
    releaseBuyers();
    await stack.settled();
    await app.context.setOffline(false);
    await app.holds("sale-detail", /@example\.com/);
});
