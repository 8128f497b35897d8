import assert from "node:assert/strict";
import { after } from "node:test";
import { Stack } from "../../__tests__/support/stack.js";
import { App } from "./app.js";
import { launchBrowser } from "./browser.js";

const browser = await launchBrowser();
after(() => browser.close());

/** A time zone in which it is now about noon, so that no test straddles a midnight. */
const NOON_ZONE = `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString("en", { signDisplay: "always" })}`;

/**
 * Opens the app, signed out, on a backend and a sandbox of its own. `anotherDevice` opens it again with nothing
 * stored. Any error in a page fails the test.
 */
export const openApp = async (test, shops, { timings, ...options } = {}) => {
    const stack = await Stack.start([shops].flat(), { timings });
    const apps = [];
    test.after(async () => {
        for (const { context } of apps) await context.close();
        await stack.close();
        for (const { problems } of apps) assert.deepEqual(problems, []);
    });
    const anotherDevice = async () => {
        const app = await App.open(browser, stack.url, { timezoneId: NOON_ZONE, ...options });
        apps.push(app);
        return app;
    };
    return { app: await anotherDevice(), stack, anotherDevice };
};

export const signedIn = async (test, shop, options) => {
    const opened = await openApp(test, shop, options);
    await opened.app.signIn();
    await opened.stack.settled();
    return opened;
};
