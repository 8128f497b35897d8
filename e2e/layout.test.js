import assert from "node:assert/strict";
import { test } from "node:test";
import { AxeBuilder } from "@axe-core/playwright";
import { ago, DAY_MS, HOUR_MS } from "../__tests__/support/clock.js";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { dollars, truthOf } from "../__tests__/support/truth.js";
import { generateShop } from "../sandbox/generatedShop.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { DESKTOP, PHONE, TABLET } from "./support/browser.js";
import { openApp, signedIn } from "./support/fixture.js";

/** Goes through every screen, and calls `look` on each. */
const tour = async (app, shop, look) => {
    const { knowsFinger } = await app.addFingerprintReader();
    await app.byId("sign-in").waitFor();
    await look("sign-in");
    await app.signIn();
    await look("dashboard");
    const stops = [
        ["card-mrr", "mrr-total", "Back"],
        ["tab-transactions", "sale-row"],
        ["sale-row", "sale-detail"],
        ["tab-products", "product-row"],
        ["product-row", "product-detail"],
        ["tab-settings", "upgrade"],
        ["sign-out", "sign-out-confirm", "Stay signed in"],
        ["upgrade", "plan-indie"],
        ["plan-indie", "store-confirm", "Cancel", "Back"],
    ];
    for (const [control, result, ...exits] of stops) {
        await app.byId(control).first().click();
        await app.byId(result).first().waitFor();
        await look(result);
        for (const exit of exits) await app.byRole("button", exit).click();
    }
    await app.switchOn("Biometric lock");
    await app.tap("tab-dashboard");
    shop.sell(shop.products[0], { price: 900_000 });
    await app.byId("banner-over-limit").waitFor();
    await look("over the limit");
    await app.tap("tab-transactions");
    await look("hidden sale");
    await knowsFinger(false);
    await app.page.reload();
    await app.sees("Not unlocked. Try again.");
    await look("lock");
};

for (const [colorScheme, viewport] of [
    ["light", PHONE],
    ["dark", PHONE],
    ["light", DESKTOP],
    ["dark", TABLET],
]) {
    test(`axe finds nothing serious on any screen, ${colorScheme}, ${viewport.width} wide`, async t => {
        const shop = smallShop();
        const { app } = await openApp(t, shop, { colorScheme, viewport });
        const found = [];
        await tour(app, shop, async screen => {
            const { violations } = await new AxeBuilder({ page: app.page })
                .setLegacyMode()
                .analyze();
            for (const { id, impact, nodes } of violations) {
                if (["serious", "critical"].includes(impact)) {
                    found.push(`${screen}: ${id} ${nodes[0].html}`);
                }
            }
        });
        assert.deepEqual(found, []);
    });
}

test("markup in a name stays text, and long names and large amounts stay on a small screen", async t => {
    const name = `<img src=x onerror="document.title='hit'"> ${"Unbroken".repeat(12)}`;
    const shop = emptyShop("test", { name });
    shop.book.name = name;
    shop.sell(shop.book, {
        price: 123_456_789_012,
        buyer: { name, email: `${"long".repeat(20)}@example.com` },
    });
    const { app } = await signedIn(t, shop, { viewport: { width: 320, height: 568 } });
    await app.buy("indie");
    const stops = {
        "tab-dashboard": "total-all",
        "tab-products": "product-row",
        "product-row": "product-detail",
        "tab-transactions": "sale-row",
        "sale-row": "sale-detail",
    };
    for (const [control, result] of Object.entries(stops)) {
        await app.byId(control).first().click();
        await app.holds(result, /\$1,234,567,890\.12/);
        const overflowing = await app.page.evaluate(
            () =>
                [...document.querySelectorAll("#root *:not([inert] *)")].filter(
                    element => element.getBoundingClientRect().right > innerWidth + 1,
                ).length,
        );
        assert.equal(overflowing, 0, result);
    }
    await app.sees(name);
    assert.equal(await app.page.locator('img[src="x"]').count(), 0);
});

test("from 768 wide the list stands beside the detail, and resizing keeps the selection", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop, { viewport: { width: 768, height: 900 } });
    const { email } = shop.listed.sales.at(-2).buyer;
    await app.tap("tab-transactions");
    await app.byId("sale-row").first().click();
    await app.byId("sale-row").filter({ hasText: email }).click();
    await app.holds("sale-detail", new RegExp(email));

    await app.page.setViewportSize({ width: 767, height: 900 });
    await app.byRole("button", "Back").waitFor();
    await app.holds("sale-detail", new RegExp(email));
    assert.equal(await app.byId("sale-row").count(), 0);
    await app.page.setViewportSize(DESKTOP);
    await app.page.locator('[aria-current="true"]', { hasText: email }).waitFor();
    await app.holds("sale-detail", new RegExp(email));
});

test("a revenue card opens the list at its period, which keeps its place and scrolls to the end", async t => {
    const shop = generateShop({ sales: 1500 });
    shop.sell(shop.products[0]);
    const { app } = await signedIn(t, shop);
    await app.buy("indie");
    const isAtTop = heading =>
        eventually(async () => {
            const { y } = await app.byRole("heading", heading).boundingBox();
            assert.ok(y > 40 && y < 70, `${heading} is at ${y}`);
        });
    for (const [period, heading] of Object.entries({
        month: "Past 30 days",
        today: "Today",
        all: "Earlier",
    })) {
        await app.tap("tab-dashboard");
        await app.tap(`card-${period}`);
        await isAtTop(heading);
    }
    await app.page.mouse.click(200, 300);
    await app.byRole("button", "Back").click();
    await isAtTop("Earlier");
    await app.tap("tab-settings");
    await app.tap("tab-transactions");
    await isAtTop("Earlier");
    for (let sold = 0; sold < 3; sold++) shop.sell(shop.products[0]);
    await app.page
        .locator(`[data-testid="total-all"]:text-is("${dollars(truthOf(shop).all.totalCents)}")`)
        .waitFor({ state: "attached" });
    await isAtTop("Earlier");

    await app.page.mouse.move(200, 300);
    await eventually(async () => {
        await app.page.mouse.wheel(0, 30_000);
        assert.ok(await app.byText(shop.listed.sales[0].buyer.email).count());
    });
});

test("scrolling the list shows each sale once, in order", async t => {
    const shop = emptyShop();
    for (let hours = 150; hours > 0; hours--) {
        shop.sell(shop.book, { price: 1, ...ago(hours * 9 * HOUR_MS) });
    }
    const { app } = await signedIn(t, shop);
    await app.tap("tab-transactions");
    assert.deepEqual(
        await app.buyersThroughAScroll(),
        shop.listed.sales.map(({ buyer }) => buyer.email).reverse(),
    );
});

test("the day's first sale shows at the top of an open list", async t => {
    const shop = emptyShop();
    for (let days = 2; days < 60; days++) {
        shop.sell(shop.book, { price: 100, ...ago(days * DAY_MS) });
    }
    const { app } = await signedIn(t, shop);
    await app.tap("tab-transactions");
    await app.sees("Past 30 days");
    const { buyer } = shop.sell(shop.book);
    await app.sees(buyer.email);
    await app.page.waitForTimeout(500);
    assert.ok((await app.byRole("heading", "Today").boundingBox()).y > 40);
});

test("the keyboard reaches and works every kind of control, and none on a covered screen", async t => {
    const { app } = await signedIn(t, smallShop());
    const press = async (name, key) => {
        for (let presses = 0; presses < 60; presses++) {
            await app.page.keyboard.press("Tab");
            const focused = await app.page.evaluate(() => {
                const { ariaLabel, innerText, role } = document.activeElement;
                return role ? (ariaLabel ?? innerText) : "";
            });
            if (name.test(focused)) return app.page.keyboard.press(key);
        }
        assert.fail(`${name} cannot be reached`);
    };
    await press(/^Transactions$/, "Enter");
    await press(/^Icon Pack, \$6\.00/, "Enter");
    await app.byId("sale-detail").waitFor();
    await assert.rejects(press(/^Icon Pack, |^All time/, "Enter"), /cannot be reached/);
    await press(/^Back$/, "Space");
    await press(/^Settings$/, "Enter");
    await press(/^Dark$/, "Space");
    await press(/^Haptics$/, "Space");
    assert.ok(await app.byRole("radio", "Dark").isChecked());
    assert.equal(await app.byRole("switch", "Haptics").isChecked(), false);
});
