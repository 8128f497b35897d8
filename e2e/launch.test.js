import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { openApp, signedIn } from "./support/fixture.js";

const IPHONE =
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Mobile Safari/604.1";

test("a device that names no time zone gets the Dashboard", async t => {
    const shop = smallShop();
    const { app } = await openApp(t, shop);
    await app.page.addInitScript(() => {
        const { resolvedOptions } = Intl.DateTimeFormat.prototype;
        Intl.DateTimeFormat.prototype.resolvedOptions = function () {
            return { ...resolvedOptions.call(this), timeZone: undefined };
        };
    });
    await app.signIn();
    await app.showsFiguresOf(shop);
    await app.holds("last-updated", /midnight, local time/);
});

test("any other error while drawing gets a screen that offers to reload", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop);
    // The fault comes with the tap, as any redraw before it would take the tabs away.
    await app.page.evaluate(() => {
        const breakNumbers = () =>
            Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: null });
        addEventListener("click", breakNumbers, { capture: true, once: true });
    });
    await app.tap("tab-products");
    await app.sees("Something went wrong");
    await app.tap("reload");
    await app.showsFiguresOf(shop);
});

test("the first visit after a new release gets it, and the installed copy serves when the server cannot", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop);
    await app.isInstalled();
    let answer;
    await app.context.route(`${app.url}/`, route => route.fulfill(answer));
    answer = { contentType: "text/html", body: "<h1>The next release</h1>" };
    await app.page.reload();
    await app.sees("The next release");

    answer = { status: 502, body: "Bad gateway" };
    await app.page.reload();
    await app.showsFiguresOf(shop);
});

test("in dark mode the page is dark before its script has run", async t => {
    const { app } = await openApp(t, [], { colorScheme: "dark", serviceWorkers: "block" });
    await app.context.route("**/assets/*.js", route => route.abort());
    await app.page.reload();
    const background = await app.page.evaluate(
        () => getComputedStyle(document.documentElement).backgroundColor,
    );
    assert.equal(background, "rgb(10, 37, 64)");
});

test("with Dark chosen on a light device, every frame of the launch is dark", async t => {
    const { app } = await signedIn(t, emptyShop(), { colorScheme: "light" });
    await app.tap("tab-settings");
    await app.byRole("radio", "Dark").click();
    await app.stored();
    await app.page.addInitScript(() => {
        window.grounds = new Set();
        const noteGround = () => {
            const paints = document.elementsFromPoint(3, 600).map(element => {
                const { backgroundImage, backgroundColor } = getComputedStyle(element);
                return backgroundImage + backgroundColor;
            });
            window.grounds.add(paints.join().match(/rgb\(.*?\)/)?.[0]);
            requestAnimationFrame(noteGround);
        };
        requestAnimationFrame(noteGround);
    });
    await app.page.reload();
    await app.tap("tab-dashboard");
    assert.deepEqual(await app.page.evaluate(() => [...window.grounds]), [
        "rgb(10, 37, 64)",
        "rgb(18, 18, 18)",
    ]);
});

test("the app can be installed, and an iPhone's Safari tab says that alerts need that", async t => {
    const { app } = await openApp(t, emptyShop(), { userAgent: IPHONE });
    await app.isInstalled();
    const devtools = await app.context.newCDPSession(app.page);
    const { errors, data } = await devtools.send("Page.getAppManifest");
    assert.deepEqual([errors, JSON.parse(data).display], [[], "standalone"]);

    await app.page.addInitScript(() => delete window.Notification);
    await app.signIn();
    await app.tap("tab-settings");
    await app.sees("First add the app to your Home Screen: Share, then Add to Home Screen");
    assert.ok(await app.byRole("switch", "Sale notifications").isDisabled());
});
