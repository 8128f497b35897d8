import assert from "node:assert/strict";
import { ago, HOUR_MS } from "../../__tests__/support/clock.js";
import { emptyShop } from "../../__tests__/support/shops.js";
import { eventually } from "../../__tests__/support/stack.js";

/** Long lists of sales and drafts, within the Free plan. */
export const busyShop = () => {
    const shop = emptyShop();
    for (let step = 700; step > 0; step--) {
        shop.sell(shop.book, { price: 1, ...ago(step * 5 * HOUR_MS) });
    }
    for (let made = 0; made < 40; made++) {
        shop.addProduct({ name: `Draft ${100 + made}`, published: false });
    }
    return shop;
};

/** The first line or address of the top row that is wholly in view, and how far down it stands. */
export const topRowIn = (app, listId) =>
    app.byId(listId).evaluate(list => {
        const rows = [...list.querySelectorAll("[data-row]")].map(row => ({
            name: (row.innerText.match(/\S+@\S+/) ?? row.innerText.match(/.*/))[0],
            y: Math.round(row.getBoundingClientRect().top - list.getBoundingClientRect().top),
        }));
        return rows.filter(({ y }) => y >= 0).sort((a, b) => a.y - b.y)[0];
    });

export const scrollBy = async (app, listId, distance) => {
    await app.byId(listId).locator("[data-row]").first().waitFor();
    for (let step = 0; step < 5; step++) {
        await app.byId(listId).evaluate((list, by) => (list.scrollTop += by), distance / 5);
        await app.page.waitForTimeout(200);
    }
    return topRowIn(app, listId);
};

export const staysAt = async (app, listId, { name, y }) => {
    await app.page.waitForTimeout(400);
    await eventually(async () => {
        const top = await topRowIn(app, listId);
        assert.ok(top.name === name && Math.abs(top.y - y) <= 2, JSON.stringify([top, name, y]));
    }, 3000);
};

/** The label or the text of the control that has the keyboard's focus. */
export const focusedIn = app =>
    app.page.evaluate(() => {
        const { ariaLabel, innerText, role } = document.activeElement;
        return role ? (ariaLabel ?? innerText) : "";
    });

export const hasFocusOn = (app, text) =>
    eventually(async () => assert.ok((await focusedIn(app)).includes(text), text), 2000);
