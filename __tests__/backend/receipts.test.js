import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { DATABASE_FILE } from "../../server/db/database.js";
import { emptyShop } from "../support/shops.js";
import { stackFor } from "../support/stack.js";

const RECEIPT = {
    planId: "growth",
    purchasedAt: Date.UTC(2026, 0),
    cancelledAt: null,
    hasTrial: true,
};

const save = (stack, token, receipt) =>
    stack.call("/receipt", { method: "PUT", token, body: { receipt } });

const read = async (stack, token) => (await stack.call("/receipt", { token })).json.receipt;

test("a receipt is kept for its seller alone, past their last sign-out, and without their id", async t => {
    const [buyer, other] = [emptyShop("buyer"), emptyShop("other")];
    const stack = await stackFor(t, [buyer, other]);
    const token = await stack.signInAndImport(buyer);
    assert.equal((await save(stack, token, { ...RECEIPT, sellerId: buyer.id })).status, 204);
    await stack.call("/auth/session", { method: "DELETE", token });
    await stack.settled();
    assert.equal((await stack.call("/receipt", { token })).status, 401);
    assert.equal((await save(stack, undefined, RECEIPT)).status, 401);
    await stack.stopBackend();
    assert.ok(!readFileSync(join(stack.settings.dataDir, DATABASE_FILE)).includes(buyer.id));

    await stack.startBackend();
    assert.equal(await read(stack, await stack.signIn(other)), null);
    assert.deepEqual(await read(stack, await stack.signIn(buyer)), RECEIPT);
});

test("what is no receipt, or is too large, is refused and replaces nothing", async t => {
    const shop = emptyShop();
    const stack = await stackFor(t, [shop]);
    const token = await stack.signIn(shop);
    await save(stack, token, RECEIPT);
    const damaged = [
        { planId: "platinum" },
        { planId: "free" },
        { purchasedAt: undefined },
        { purchasedAt: "yesterday" },
        { cancelledAt: 1e18 },
        { hasTrial: "yes" },
        { paidFor: { planId: "constructor", until: 1 } },
    ].map(change => ({ ...RECEIPT, ...change }));
    for (const receipt of [undefined, null, "lifetime", [], ...damaged]) {
        assert.equal((await save(stack, token, receipt)).status, 400, JSON.stringify(receipt));
    }
    assert.equal((await save(stack, token, { ...RECEIPT, note: "x".repeat(1024) })).status, 413);
    assert.deepEqual(await read(stack, token), RECEIPT);
});
