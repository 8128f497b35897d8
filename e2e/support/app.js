import assert from "node:assert/strict";
import { eventually } from "../../__tests__/support/stack.js";
import { dollars, truthOf } from "../../__tests__/support/truth.js";
import { PHONE } from "./browser.js";

const WAIT_MS = 20_000;
const NOTIFICATIONS_LOCK = "the test's view of notifications";

/** Chromium drops a notification from its list if that is read while it is being shown, so the two take turns. */
const lockWhileShowing = lock => {
    if (!window.isSecureContext) return;
    const { prototype } = window.ServiceWorkerRegistration;
    const { showNotification } = prototype;
    prototype.showNotification = function (...details) {
        return navigator.locks.request(lock, { mode: "shared" }, () =>
            showNotification.apply(this, details),
        );
    };
};

/** The web app in one tab, used as a seller would use it. */
export class App {
    problems = [];

    static async open(browser, url, options) {
        const context = await browser.newContext({ viewport: PHONE, ...options });
        context.setDefaultTimeout(WAIT_MS);
        await context.addInitScript(lockWhileShowing, NOTIFICATIONS_LOCK);
        const app = new App(context, await context.newPage(), url);
        app.timeZone = options?.timezoneId;
        await app.page.goto(url);
        return app;
    }

    constructor(context, page, url) {
        Object.assign(this, { context, page, url });
        page.on("pageerror", error => this.problems.push(error.stack));
        page.on(
            "console",
            message =>
                /Content Security Policy/.test(message.text()) &&
                this.problems.push(message.text()),
        );
    }

    async anotherTab(path = "") {
        const app = new App(this.context, await this.context.newPage(), this.url);
        await app.page.goto(this.url + path);
        return app;
    }

    /** What is on the screen in front: covered screens stay in the page, but inert. */
    #inFront(locator) {
        return locator.and(this.page.locator(":not([inert] *)"));
    }

    byId(testId) {
        return this.#inFront(this.page.getByTestId(testId));
    }

    byText(text) {
        return this.#inFront(this.page.getByText(text, { exact: true }));
    }

    byRole(role, name) {
        return this.#inFront(this.page.getByRole(role, { name, exact: true }));
    }

    tap(testId) {
        return this.byId(testId).click();
    }

    sees(text) {
        return this.byText(text).first().waitFor();
    }

    holds(testId, expected) {
        return eventually(async () => {
            const text = await this.byId(testId).first().innerText();
            if (expected instanceof RegExp) assert.match(text, expected);
            else assert.equal(text, expected);
        }, WAIT_MS);
    }

    async answerConsent(decision, shop) {
        await this.tap("sign-in");
        if (shop) await this.page.locator(`input[value="${shop.key}"]`).check();
        await this.page.getByRole("button", { name: decision }).click();
    }

    async signIn(shop) {
        await this.answerConsent("Approve", shop);
        await this.holds("last-updated", /Last updated/);
        await this.byId("import-progress").waitFor({ state: "detached", timeout: 600_000 });
    }

    async signOut() {
        for (const testId of ["tab-settings", "sign-out", "sign-out-confirm"]) {
            await this.tap(testId);
        }
        await this.byId("sign-in").waitFor();
    }

    async buy(planId) {
        for (const testId of ["tab-settings", "upgrade", `plan-${planId}`, "store-confirm"]) {
            await this.tap(testId);
        }
        await this.byId("current-plan").waitFor();
    }

    async switchOn(setting) {
        await this.tap("tab-settings");
        await this.byRole("switch", setting).click();
        await eventually(async () => assert.ok(await this.byRole("switch", setting).isChecked()));
    }

    async showsFiguresOf(shop) {
        const { today, month, all, mrrCents } = truthOf(shop, { timeZone: this.timeZone });
        for (const [period, { totalCents, count }] of Object.entries({ today, month, all })) {
            await this.holds(`total-${period}`, dollars(totalCents));
            await this.holds(
                `card-${period}`,
                new RegExp(`\\n${count.toLocaleString("en-US")} sales?$`),
            );
        }
        await this.holds("total-mrr", dollars(mrrCents));
    }

    /** Scrolls the list of sales to its end, and answers with the buyer seen at each place in it. */
    async buyersThroughAScroll() {
        await this.byId("sale-row").first().waitFor();
        return this.byId("sale-list").evaluate(async list => {
            const buyersByPlace = new Map();
            for (
                let before = -1;
                list.scrollTop > before;
                list.scrollTop += list.clientHeight / 2
            ) {
                before = list.scrollTop;
                await new Promise(resolve => setTimeout(resolve, 80));
                const view = list.getBoundingClientRect();
                for (const row of list.querySelectorAll('[data-testid="sale-row"]')) {
                    const { top } = row.getBoundingClientRect();
                    if (top < view.top || top > view.bottom) continue;
                    const place = Math.round((top + list.scrollTop) / 8);
                    buyersByPlace.set(place, row.textContent.match(/buyer\d+@example\.com/)?.[0]);
                }
            }
            return [...buyersByPlace].sort(([a], [b]) => a - b).map(([, buyer]) => buyer);
        });
    }

    /** Once this resolves, the app can open with the network off. */
    isInstalled() {
        return this.page.waitForFunction(() => navigator.serviceWorker.controller);
    }

    setVisibility(state) {
        return this.page.evaluate(value => {
            Object.defineProperty(document, "visibilityState", { value, configurable: true });
            document.dispatchEvent(new Event("visibilitychange"));
        }, state);
    }

    /** Everything that the page has stored, as text. */
    async stored() {
        return JSON.stringify(await this.context.storageState({ indexedDB: true }));
    }

    async addFingerprintReader() {
        const devtools = await this.context.newCDPSession(this.page);
        await devtools.send("WebAuthn.enable");
        const { authenticatorId } = await devtools.send("WebAuthn.addVirtualAuthenticator", {
            options: {
                protocol: "ctap2",
                transport: "internal",
                hasResidentKey: true,
                hasUserVerification: true,
                isUserVerified: true,
            },
        });
        return {
            knowsFinger: isUserVerified =>
                devtools.send("WebAuthn.setUserVerified", { authenticatorId, isUserVerified }),
            passkeyCount: async () =>
                (await devtools.send("WebAuthn.getCredentials", { authenticatorId })).credentials
                    .length,
        };
    }

    async notifications() {
        const [worker] = this.context.serviceWorkers();
        return worker.evaluate(async lock => {
            const shown = await navigator.locks.request(lock, () =>
                self.registration.getNotifications(),
            );
            return shown.map(({ title, body }) => ({ title, body }));
        }, NOTIFICATIONS_LOCK);
    }

    /** Closes the app, and waits until its service worker knows. */
    async leave() {
        await this.page.close();
        const [worker] = this.context.serviceWorkers();
        await eventually(async () =>
            assert.equal(
                await worker.evaluate(async () => (await self.clients.matchAll()).length),
                0,
            ),
        );
    }

    /** Taps the newest alert. If that opens a window, resolves with its path. */
    tapNotification() {
        return this.context.serviceWorkers()[0].evaluate(async () => {
            const notification = (await self.registration.getNotifications()).at(-1);
            // Only a real click may open or focus a window, so the request is caught instead.
            let path;
            self.clients.openWindow = async url => (path = url);
            self.WindowClient.prototype.focus = async () => {};
            const event = new self.NotificationEvent("notificationclick", { notification });
            let handling;
            event.waitUntil = work => (handling = work);
            self.dispatchEvent(event);
            await handling;
            return path;
        });
    }
}
