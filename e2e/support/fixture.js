import assert from "node:assert/strict";
import { after } from "node:test";
import { Stack } from "../../__tests__/support/stack.js";
import { App } from "./app.js";
import { launchBrowser } from "./browser.js";

const browser = await launchBrowser();
after(() => browser.close());

/** A time zone in which it is now about noon, so that no test straddles a midnight. */
const NOON_ZONE = `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString("en", { signDisplay: "always" })}`;

/** Opens the app, signed out, on a backend and a sandbox of its own. Any error in the page fails the test. */
export const openApp = async (test, shops, { timings, ...options } = {}) => {
    const stack = await Stack.start([shops].flat(), { timings });
    const app = await App.open(browser, stack.url, { timezoneId: NOON_ZONE, ...options });
    test.after(async () => {
        await app.context.close();
        await stack.close();
        assert.deepEqual(app.problems, []);
    });
    return { app, stack };
};

export const signedIn = async (test, shop, options) => {
    const opened = await openApp(test, shop, options);
    await opened.app.signIn();
    await opened.stack.settled();
    return opened;
};
