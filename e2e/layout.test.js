import assert from "node:assert/strict";
import { test } from "node:test";
import { AxeBuilder } from "@axe-core/playwright";
import { emptyShop } from "../__tests__/support/shops.js";
import packageJson from "../package.json" with { type: "json" };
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
        ["figure-notes", "differences", "Back"],
        ["tab-transactions", "sale-row"],
        ["search", "search-input"],
        ["sale-row", "sale-detail"],
        ["buyer-purchases", "search-summary"],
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
        await app.page.locator('[data-testid="answers"][inert]').waitFor({ state: "detached" });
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

test("on a desktop the sidebar names the seller and stays, and the Dashboard has the newest sales and MRR's groups", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop, { viewport: DESKTOP });
    await app.holds("seller-name", shop.name);
    await app.holds(
        "overview",
        /Newest sales[^]*MRR by recurrence\nMonthly\n2 active members\n\$10\.00/,
    );
    const { buyer } = shop.sell(shop.products[0]);
    await app.holds("newest-sale", new RegExp(buyer.email));
    await app.byId("newest-sale").first().click();
    await app.holds("sale-detail", new RegExp(buyer.email));

    for (const testId of ["tab-dashboard", "card-mrr", "tab-settings", "upgrade", "tab-settings"]) {
        await app.tap(testId);
    }
    await app.sees(`Version ${packageJson.version}`);
});

test("a toast stands clear of the header, and says so when the clipboard refuses", async t => {
    const { app } = await signedIn(t, smallShop());
    await app.page.evaluate(() => {
        navigator.clipboard.writeText = () => Promise.reject(new Error("Denied."));
    });
    await app.tap("tab-transactions");
    await app.byId("sale-row").first().click();
    await app.byRole("button", "Copy e-mail").click();
    const toast = app.byText("Couldn't copy. Allow this site to use the clipboard.");
    await toast.waitFor();
    assert.ok((await toast.boundingBox()).y > PHONE.height / 2);
    await toast.waitFor({ state: "hidden" });
});
