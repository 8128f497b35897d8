import assert from "node:assert/strict";
import { test } from "node:test";
import { runCommand } from "../__tests__/support/command.js";
import { eventually, freePort } from "../__tests__/support/stack.js";
import { smallShop } from "../sandbox/sampleShops.js";
import { openApp, signedIn } from "./support/fixture.js";

const FAILED = "Sign-in failed, try again.";

test("a denial says so, and going back from the consent page changes nothing", async t => {
    const { app } = await openApp(t, smallShop());
    await app.tap("sign-in");
    await app.page.getByRole("button", { name: "Deny" }).waitFor();
    await app.page.goBack();
    await app.byId("sign-in").waitFor();
    assert.equal(await app.byText(FAILED).count(), 0);

    await app.answerConsent("Deny");
    await app.sees(FAILED);
    await app.signIn();
});

test("when the trip to the consent page is stopped, sign-in can be tapped again", async t => {
    const { app } = await openApp(t, smallShop(), { serviceWorkers: "block" });
    await app.page.route("**/oauth/authorize*", route => route.abort("aborted"), { times: 1 });
    const stopped = app.page.waitForEvent("requestfailed");
    await app.tap("sign-in");
    await stopped;
    assert.equal(await app.byText(FAILED).count(), 0);
    await app.signIn();
});

test("a wrong state, and a callback opened again, sign nobody in", async t => {
    const shop = smallShop();
    const { app, stack } = await openApp(t, shop);
    await app.tap("sign-in");
    await app.page.waitForURL(/authorize/);
    await app.page.goto(app.page.url().replace(/state=[^&]+/, "state=forged"));
    await app.page.getByRole("button", { name: "Approve" }).click();
    await app.sees(FAILED);
    assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []);

    const callback = app.page.waitForRequest(/auth\/callback/);
    await app.signIn();
    assert.equal(app.page.url(), `${app.url}/`);
    await app.signOut();
    await app.page.goto((await callback).url());
    await app.sees(FAILED);
});

test("after a denial the seller can go back and approve, and approving once more changes nothing", async t => {
    const shop = smallShop();
    const { app, stack } = await openApp(t, shop);
    const approveAgain = async () => {
        await app.page.goBack();
        await app.page.getByRole("button", { name: "Approve" }).click();
    };
    await app.answerConsent("Deny");
    await app.sees(FAILED);
    await approveAgain();
    await app.showsFiguresOf(shop);

    await approveAgain();
    await app.sees("You are already signed in. To use another account, sign out first.");
    await app.showsFiguresOf(shop);
    assert.equal(stack.sandbox.grants.tokensOf(shop).length, 1);
});

test("consent can be given in another window of the same browser", async t => {
    const shop = smallShop();
    const { app } = await openApp(t, shop);
    await app.tap("sign-in");
    await app.page.waitForURL(/authorize/);
    const consentUrl = app.page.url();
    await app.page.goBack();
    const other = await app.anotherTab();
    await other.page.goto(consentUrl);
    await other.page.getByRole("button", { name: "Approve" }).click();
    for (const tab of [other, app]) await tab.showsFiguresOf(shop);
});

test("two tabs that are signed out fall quiet", async t => {
    const { app } = await signedIn(t, smallShop());
    const other = await app.anotherTab();
    await app.signOut();
    await other.byId("sign-in").waitFor();
    await app.page.waitForTimeout(500);
    const heard = await app.page.evaluate(async () => {
        const words = [];
        new BroadcastChannel("sales-dashboard").onmessage = ({ data }) => words.push(data);
        await new Promise(resolve => setTimeout(resolve, 500));
        return words;
    });
    assert.deepEqual(heard, []);
});

test("a private server says so", async t => {
    const { app, stack } = await openApp(t, smallShop());
    await app.isInstalled();
    await stack.restartBackend({ ALLOWED_SELLERS: "owner@example.com" });
    await app.answerConsent("Approve");
    await app.sees("This server is private. Ask its owner to let your Gumroad account in.");
});

test("after the browser closes its databases, a sale still shows and a sign-out holds", async t => {
    const shop = smallShop();
    const { app, stack } = await openApp(t, shop);
    await app.page.addInitScript(() => {
        const { transaction } = IDBDatabase.prototype;
        const connections = new Set();
        IDBDatabase.prototype.transaction = function (...values) {
            connections.add(this);
            return transaction.apply(this, values);
        };
        window.closeDatabases = () => connections.forEach(connection => connection.close());
        navigator.storage.persist = async () => (window.askedToPersist = true);
    });
    await app.signIn();
    assert.ok(await app.page.evaluate(() => window.askedToPersist));
    await app.page.evaluate(() => window.closeDatabases());
    shop.sell(shop.products[0]);
    await app.showsFiguresOf(shop);

    await app.page.evaluate(() => window.closeDatabases());
    await app.signOut();
    await eventually(() => assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []));
    await app.page.reload();
    await app.byId("sign-in").waitFor();
    assert.doesNotMatch(await app.stored(), /example\.com|Paper Lantern/);
});

test("a frozen tab that holds the turn to listen holds up no other", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop);
    const hidden = await app.anotherTab();
    await hidden.page.addInitScript(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        const { timeout } = AbortSignal;
        AbortSignal.timeout = ms => timeout(ms / 40);
    });
    await app.page.evaluate(
        () => void navigator.locks.request("listen", () => new Promise(() => {})),
    );
    shop.sell(shop.products[0]);
    await app.showsFiguresOf(shop);

    await app.context.route("**/sales/changes*", (route, request) =>
        request.frame() === app.page.mainFrame() ? undefined : route.continue(),
    );
    await hidden.page.reload();
    for (let sold = 0; sold < 3; sold++) {
        shop.sell(shop.products[0]);
        await hidden.showsFiguresOf(shop);
    }
});

test("turning the lock on again replaces its passkey", async t => {
    const { app } = await openApp(t, smallShop());
    const reader = await app.addFingerprintReader();
    await app.signIn();
    for (let times = 0; times < 2; times++) {
        await app.switchOn("Biometric lock");
        await app.byRole("switch", "Biometric lock").click();
    }
    assert.equal(await reader.passkeyCount(), 1);
});

test("a prompt that is passed just before an hour away leaves the app locked", async t => {
    const { app } = await openApp(t, smallShop());
    await app.page.clock.install();
    const { knowsFinger } = await app.addFingerprintReader();
    await app.signIn();
    await app.switchOn("Biometric lock");
    await app.page.addInitScript(() => {
        const get = navigator.credentials.get.bind(navigator.credentials);
        const held = new Promise(resolve => (window.letAnswerArrive = resolve));
        navigator.credentials.get = async options => {
            window.answer = await get(options);
            return held.then(() => window.answer);
        };
    });
    await app.page.goto(`${app.url}/app/sales`);
    await eventually(async () => assert.ok(await app.page.evaluate(() => "answer" in window)));
    await app.setVisibility("hidden");
    await app.page.evaluate(() => window.letAnswerArrive());
    await app.byId("unlock").waitFor({ state: "detached" });

    await knowsFinger(false);
    await app.page.clock.fastForward("01:00:00");
    await app.setVisibility("visible");
    await app.sees("Not unlocked. Try again.");
    assert.doesNotMatch(await app.page.content(), /example\.com/);
});

test("a revoked token ends the session, in every tab, and wipes the cache", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop);
    const other = await app.anotherTab();
    await other.showsFiguresOf(shop);
    assert.match(await app.stored(), /buyer\d+@example\.com/);
    await stack.settled();
    stack.sandbox.revokeApp(shop);

    await app.page.reload();
    await Promise.any([app.sees("Session ended."), other.sees("Session ended.")]);
    for (const tab of [app, other]) await tab.byId("sign-in").waitFor();
    await eventually(async () =>
        assert.doesNotMatch(await app.stored(), /example\.com|Paper Lantern/),
    );
});

test("signing out offline wipes at once, keeps the theme and plan, and reaches the backend later", async t => {
    const shop = smallShop();
    const { app, stack } = await signedIn(t, shop, { permissions: ["notifications"] });
    await app.buy("indie");
    await app.byRole("radio", "Dark").click();
    await app.switchOn("Sale notifications");
    await app.context.setOffline(true);
    await app.signOut();
    await eventually(async () =>
        assert.doesNotMatch(await app.stored(), /example\.com|Paper Lantern/),
    );
    assert.equal(stack.sandbox.grants.tokensOf(shop).length, 1);

    await app.context.setOffline(false);
    await eventually(() => assert.deepEqual(stack.sandbox.grants.tokensOf(shop), []));
    await app.signIn();
    await app.tap("tab-settings");
    await app.sees("Indie (trial)");
    assert.ok(await app.byRole("radio", "Dark").isChecked());
    assert.equal(await app.byRole("switch", "Sale notifications").isChecked(), false);
});

test("two tabs both follow a sale, and the page contacts no other host", async t => {
    const shop = smallShop();
    const { app } = await signedIn(t, shop);
    const hosts = new Set();
    app.context.on("request", request => hosts.add(new URL(request.url()).origin));
    const other = await app.anotherTab();
    await other.showsFiguresOf(shop);
    shop.subscribe(shop.products[3]);
    await app.showsFiguresOf(shop);
    await other.showsFiguresOf(shop);
    assert.deepEqual([...hosts], [app.url]);
});

test("the demo signs in, shows a sale from its control page, and stops quietly under an open app", async t => {
    const demo = runCommand(["--demo"], { PORT: String(await freePort()) });
    t.after(() => demo.stop());
    const [, url, controlUrl] = await demo.prints(/demo: (\S+)\n.*: (\S+)\n/);
    const { app } = await openApp(t, []);
    await app.page.goto(url);
    await app.signIn();
    const shop = smallShop();
    await app.showsFiguresOf(shop);

    const control = await app.context.newPage();
    await control.goto(controlUrl);
    await control.getByRole("button", { name: "Make a sale" }).first().click();
    shop.sell(shop.products[0]);
    await app.showsFiguresOf(shop);

    await app.page.waitForTimeout(500);
    const printed = demo.output;
    assert.equal(await demo.stop(), 0);
    assert.equal(demo.output, printed);
});
