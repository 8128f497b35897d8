import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { eventually } from "../__tests__/support/stack.js";
import { signedIn } from "./support/fixture.js";

test("a long count stays on one line, and its tile in line with the next", async t => {
    const shop = emptyShop();
    for (let joined = 0; joined < 1200; joined++) shop.subscribe(shop.club);
    const { app } = await signedIn(t, shop);
    await app.buy("lifetime");
    await app.tap("tab-dashboard");
    const placeOf = async (tile, text) => {
        const { y, height } = await app.byId(`card-${tile}`).getByText(text).boundingBox();
        return { y, height };
    };
    for (const width of [320, 360, 375, 390, 820, 1366]) {
        await app.page.setViewportSize({ width, height: 844 });
        await eventually(async () => {
            assert.deepEqual(await placeOf("mrr", "MRR"), await placeOf("all", "All time"));
            assert.deepEqual(
                await placeOf("mrr", "1,200 members"),
                await placeOf("all", "1,200 sales"),
            );
        });
    }
});
