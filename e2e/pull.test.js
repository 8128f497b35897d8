import assert from "node:assert/strict";
import { test } from "node:test";
import { signedIn } from "./support/fixture.js";
import { busyShop, scrollBy } from "./support/lists.js";

/** Drags a finger from the middle of the screen. Resolves with the function that lifts it. */
const drag = async (app, { across = 0, down }) => {
    const devtools = await app.context.newCDPSession(app.page);
    const touch = (type, touchPoints) =>
        devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await touch("touchStart", [{ x: 300, y: 300 }]);
    for (let step = 1; step <= 10; step++) {
        await touch("touchMove", [{ x: 300 + (across * step) / 10, y: 300 + (down * step) / 10 }]);
    }
    return () => touch("touchEnd", []);
};

test("a pull refreshes the Dashboard and both lists, and no other drag does", async t => {
    const shop = busyShop();
    const { app, stack } = await signedIn(t, shop, { hasTouch: true, isMobile: true });
    // With no webhook, only a refresh finds the refund of an old sale.
    stack.behaviour.webhookCopies = 0;
    let refreshes = 0;
    app.page.on("request", request => (refreshes += request.url().includes("audit=start")));
    const screens = { dashboard: "$6.99", products: "$6.98", transactions: "$6.97" };
    for (const [place, [tab, total]] of Object.entries(screens).entries()) {
        await app.tap(`tab-${tab}`);
        await app.page.locator("[data-row]:not([inert] *)").first().waitFor();
        shop.refund(shop.sales[place]);
        const lift = await drag(app, { down: 200 });
        await app.byId("pull-spinner").waitFor();
        await lift();
        await app.byId("pull-spinner").waitFor({ state: "detached" });
        await app.page.getByTestId("total-all").getByText(total).waitFor({ state: "attached" });
    }
    assert.equal(refreshes, 3);

    await (
        await drag(app, { down: 50 })
    )();
    await (
        await drag(app, { across: -250, down: 120 })
    )();
    await scrollBy(app, "sale-list", 100);
    await (
        await drag(app, { down: 300 })
    )();
    await app.page.waitForTimeout(500);
    assert.equal(refreshes, 3);
    assert.equal(await app.byId("sale-detail").count(), 0);
});
