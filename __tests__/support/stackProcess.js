// Runs a stack for Jest, which cannot load the backend itself. The parent calls these by message.
import assert from "node:assert/strict";
import { TIMINGS } from "../../server/timings.js";
import { emptyShop } from "./shops.js";
import { approve, eventually, Stack } from "./stack.js";

let shop;
let stack;

const CALLS = {
    async start() {
        shop = emptyShop();
        shop.sell(shop.book, { price: 4321, buyer: { email: "first@example.com" } });
        // The app tells of each of the backend's retries, so they keep their real pace.
        stack = await Stack.start([shop], { timings: { jobRetry: TIMINGS.jobRetry } });
        return stack.url;
    },
    close: () => stack.close(),
    approve: () => approve(stack, shop),
    sell: details => shop.sell(shop.book, details).id,
    sellMany: sales => sales.forEach(details => shop.sell(shop.book, details)),
    refund: id => void shop.refund(shop.sales.find(sale => sale.id === id)),
    subscribe: details => void shop.subscribe(shop.club, details),
    renameBook: name => (shop.book.name = name),
    behave: behaviour => void Object.assign(stack.behaviour, behaviour),
    revokeApp: () => stack.sandbox.revokeApp(shop),
    tokenCount: () => stack.sandbox.grants.tokensOf(shop).length,
    waitForReceipt: () =>
        eventually(async () => assert.ok(await stack.backend.db("receipts").first())),
    stopBackend: () => stack.stopBackend(),
    startBackend: () => stack.startBackend(),
};

process.on("message", async ({ id, name, value }) => {
    await stack?.settled();
    const result = await CALLS[name](value);
    await stack.settled();
    process.send({ id, result });
});
