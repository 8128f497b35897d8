import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { readVariables, settingsFrom } from "../../server/settings.js";
import { folderFor, runCommand } from "../support/command.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { freePort, isSalesPage, stackFor } from "../support/stack.js";

const CREDENTIALS = { GUMROAD_CLIENT_ID: "id", GUMROAD_CLIENT_SECRET: "secret" };

const assertOneLineFailure = async (run, pattern) => {
    assert.equal(await run.exited, 1);
    assert.match(run.output, pattern);
    assert.equal(run.output.trim().split("\n").length, 1, run.output);
};

const settingsIn = (t, content, environment = {}) => {
    const path = join(folderFor(t), ".env");
    writeFileSync(path, content);
    return settingsFrom(readVariables(path, environment));
};

test("--help works, and a wrong option or a missing client id gets one line", async t => {
    const help = runCommand(["--help"], {});
    assert.equal(await help.exited, 0);
    assert.match(help.output, /--demo/);
    await assertOneLineFailure(runCommand(["--dmeo"], {}), /--dmeo.*--help/);
    await assertOneLineFailure(
        runCommand([], {}, folderFor(t)),
        /Set GUMROAD_CLIENT_ID and GUMROAD_CLIENT_SECRET.*auth\/callback salesdashboard:/,
    );
});

test("a busy port, a folder in use and a changed key each get one line", async t => {
    const { stack } = await synced(t, emptyShop());
    const start = variables => runCommand([], { ...stack.variables, ...variables }, folderFor(t));
    await assertOneLineFailure(start({ DATA_DIR: folderFor(t) }), /Port \d+ is in use/);
    await assertOneLineFailure(
        start({ PORT: String(await freePort()) }),
        /another server is using it/,
    );
    await stack.stopBackend();
    await assertOneLineFailure(start({ TOKEN_KEY: "k".repeat(32) }), /TOKEN_KEY is not the key/);
});

test("the demo ignores .env, sells from its control page and stops cleanly", async t => {
    const folder = folderFor(t);
    writeFileSync(join(folder, ".env"), "PORT=not a port\n");
    const demo = runCommand(["--demo"], { PORT: String(await freePort()) }, folder);
    t.after(() => demo.stop("SIGKILL"));
    const [, url, controlUrl] = await demo.prints(/demo: (\S+)\n.*: (\S+)\n/);
    assert.equal((await fetch(`${url}/health`)).status, 200);

    const [, product] = (await (await fetch(controlUrl)).text()).match(
        /<option value="([^"]+)">Icon Pack/,
    );
    const sold = await fetch(`${controlUrl}/control/shop`, {
        method: "POST",
        body: new URLSearchParams({ shop: "small", product, action: "sale" }),
    });
    assert.match(await sold.text(), /Sold Icon Pack for \$6\.00/);
    assert.equal(await demo.stop(), 0);
});

test("killing the server in the middle of an import loses and doubles nothing", async t => {
    const shop = generateShop({ sales: 3000 });
    const stack = await stackFor(t, [shop]);
    await stack.stopBackend();
    const server = runCommand([], stack.variables, folderFor(t));
    t.after(() => server.stop("SIGKILL"));
    await server.prints(/Redirect URI/);
    stack.behaviour.fault = () => void (stack.requests.length === 200 && server.stop("SIGKILL"));
    const device = new Device(stack, await stack.signIn(shop));
    await server.exited;

    await stack.startBackend();
    await stack.settled();
    await device.pull();
    await device.assertEquals(shop);
    const pages = stack.requests.filter(isSalesPage).length;
    assert.ok(pages < 400, `${pages} pages`);
});

test("a .env gives the same settings however it was typed or saved", t => {
    const clean = settingsIn(
        t,
        "GUMROAD_CLIENT_ID=id\nGUMROAD_CLIENT_SECRET=secret\nPUBLIC_URL=https://sales.example.com\n",
    );
    const typed =
        "\uFEFFGUMROAD_CLIENT_ID = id  \r\n# A note\r\n\r\nexport GUMROAD_CLIENT_SECRET=\"secret\" # kept\r\nPORT=\r\nPUBLIC_URL='HTTPS://Sales.Example.com/'";
    assert.deepEqual(settingsIn(t, typed), clean);
    assert.deepEqual([clean.host, clean.port, clean.requestsPerMinute], ["localhost", 3000, 300]);
    assert.equal(settingsIn(t, "PORT=1", { ...CREDENTIALS, PORT: "2" }).port, 2);
});

test("a setting that cannot be read is named, with its cause", t => {
    const faults = [
        ["PORT=30OO", /PORT must be a whole number/],
        ["GUMROAD_REQUESTS_PER_MINUTE=1,200", /PER_MINUTE must be a whole number/],
        ["PUBLIC_URL=sales.example.com", /PUBLIC_URL must be an address/],
        ["PUBLIC_URL=https://example.com/sales", /with no path/],
        ["TOKEN_KEY=short", /TOKEN_KEY must be at least/],
        ["\nPORT 8080", /line 2: write it as PORT=value/],
        ["port=8080", /line 1: write it as PORT=value/],
        [Buffer.from("\uFEFFPORT=8080", "utf16le"), /not UTF-8/],
    ];
    for (const [content, message] of faults) {
        assert.throws(() => settingsIn(t, content, CREDENTIALS), message);
    }
    assert.throws(
        () => settingsIn(t, "GUMROAD_CLIENT_ID=“id”"),
        /GUMROAD_CLIENT_ID holds a space, a quote/,
    );
});
