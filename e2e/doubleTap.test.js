import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { openApp } from "./support/fixture.js";

/** The app, with a clock that the test can hold, so that two taps are a double tap however busy the machine is. */
const withClock = async (t, shop) => {
    const { app } = await openApp(t, shop, { hasTouch: true });
    await app.page.clock.install();
    await app.signIn();
    return app;
};

const whileTimeStands = async ({ page }, work) => {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await work();
    await page.clock.resume();
};

/** The middle of the area that all of `boxes` cover. */
const pointIn = (...boxes) => {
    const middleOf = (start, size) => {
        const from = Math.max(...boxes.map(box => box[start]));
        const to = Math.min(...boxes.map(box => box[start] + box[size]));
        assert.ok(from < to, "the controls do not overlap");
        return (from + to) / 2;
    };
    return [middleOf("x", "width"), middleOf("y", "height")];
};

/** The second half comes once `next` is on screen, a little to the side of the first, as a thumb's does. */
const doubleTap = (app, [x, y], next) =>
    whileTimeStands(app, async () => {
        await app.page.touchscreen.tap(x, y);
        for (let ms = 0; ms < 400 && !(await app.byId(next).first().isVisible()); ms += 2) {
            await app.page.clock.runFor(2);
        }
        await app.byId(next).first().waitFor();
        await app.page.touchscreen.tap(x + 6, y - 4);
    });

test("the second half of a double tap opens no dialog, answers none, and presses nothing behind one", async t => {
    const app = await withClock(t, emptyShop());
    const boxOf = testId => app.byId(testId).boundingBox();
    await app.tap("tab-settings");
    const settings = await app.page.locator("body").ariaSnapshot();
    const { x: switchX } = await app.byRole("switch", "Haptics").boundingBox();

    await doubleTap(app, pointIn(await boxOf("upgrade")), "plan-growth");
    await app.tap("plan-growth");
    const confirm = await boxOf("store-confirm");
    await app.tap("store-cancel");

    await doubleTap(app, pointIn(await boxOf("plan-growth"), confirm), "answers");
    await app.byRole("button", "Start free trial").waitFor();

    await doubleTap(app, [switchX + 10, pointIn(confirm)[1]], "current-plan");
    await app.tap("restore");
    await app.sees("Restored Growth (trial).");
    const switchesIn = snapshot =>
        snapshot.match(/Biometric lock[^]*switch "Sale notifications".*/)[0];
    assert.equal(switchesIn(await app.page.locator("body").ariaSnapshot()), switchesIn(settings));
});

test("a double tap on a figure opens the list and no sale in it", async t => {
    const app = await withClock(t, smallShop());
    await doubleTap(app, pointIn(await app.byId("card-today").boundingBox()), "sale-row");
    await app.tap("refresh");
    assert.equal(new URL(app.page.url()).pathname, "/app/sales");
});

test("a tap elsewhere is taken at once", async t => {
    const app = await withClock(t, emptyShop());
    await whileTimeStands(app, async () => {
        for (const control of [app.byId("tab-settings"), app.byRole("radio", "Dark")]) {
            await app.page.touchscreen.tap(...pointIn(await control.boundingBox()));
        }
    });
    assert.ok(await app.byRole("radio", "Dark").isChecked());
});
