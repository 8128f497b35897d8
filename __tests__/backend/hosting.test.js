import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "../support/clock.js";
import { emptyShop } from "../support/shops.js";
import { approve, stackFor } from "../support/stack.js";

test("ALLOWED_SELLERS refuses anyone else, revokes their token, keeps nothing and logs it", async t => {
    const [owner, stranger] = [emptyShop("owner"), emptyShop("stranger")];
    const stack = await stackFor(t, [owner, stranger], {
        variables: { ALLOWED_SELLERS: "friend@example.com, Owner@Example.com" },
    });
    const { status, json } = await stack.call("/auth/session", {
        method: "POST",
        body: await approve(stack, stranger),
    });
    await stack.settled();
    assert.deepEqual([status, json.error], [403, "server_private"]);
    assert.deepEqual(stack.sandbox.grants.tokensOf(stranger), []);
    assert.deepEqual(await stack.backend.db("sellers"), []);

    const token = await stack.signInAndImport(owner);
    await stack.call("/auth/session", { method: "DELETE", token });
    const lines = stack.logged.map(line => JSON.parse(line)).filter(({ seller }) => seller);
    assert.deepEqual(
        lines.map(({ seller, msg }) => [seller, msg]),
        [
            [stranger.id, "Sign-in refused: This server is private."],
            [owner.id, "Signed in"],
            [owner.id, "Importing"],
            [owner.id, "Imported"],
            [owner.id, "Session ended; erasing the ledger"],
        ],
    );
    assert.ok(lines.every(({ time }) => Date.now() - Date.parse(time) < MINUTE_MS));
});

test("setting ALLOWED_SELLERS ends the sessions of those whom it leaves out", async t => {
    const shops = [emptyShop("owner"), emptyShop("stranger")];
    const stack = await stackFor(t, shops);
    const tokens = [await stack.signInAndImport(shops[0]), await stack.signInAndImport(shops[1])];
    await stack.restartBackend({ ALLOWED_SELLERS: "owner@example.com" });
    await stack.settled();
    const replies = await Promise.all(tokens.map(token => stack.call("/products", { token })));
    assert.deepEqual(
        replies.map(({ status }) => status),
        [200, 401],
    );
    assert.deepEqual(stack.sandbox.grants.tokensOf(shops[1]), []);
});

test("only a trusted proxy's clients each get a rate limit of their own", async t => {
    const stack = await stackFor(t, []);
    const remainingFor = async client => {
        const { headers } = await fetch(`${stack.url}/health`, {
            headers: { "x-forwarded-for": client },
        });
        return Number(headers.get("x-ratelimit-remaining"));
    };
    const twoClients = async () => [
        await remainingFor("192.0.2.1"),
        await remainingFor("192.0.2.2"),
    ];
    assert.deepEqual(await twoClients(), [5999, 5999]);
    await stack.restartBackend({ TRUST_PROXY: "172.16.0.0/12" });
    // They now share one limit, with each other and with the stack's own look at /health.
    assert.deepEqual(await twoClients(), [5998, 5997]);
    await stack.restartBackend({ TRUST_PROXY: "172.16.0.0/12, 127.0.0.1" });
    assert.deepEqual(await twoClients(), [5999, 5999]);
});
