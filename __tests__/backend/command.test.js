import assert from "node:assert/strict";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import semver from "semver";
import packageJson from "../../package.json" with { type: "json" };
import { generateShop } from "../../sandbox/generatedShop.js";
import { readVariables, settingsFrom } from "../../server/settings.js";
import { folderFor, runCommand } from "../support/command.js";
import { Device } from "../support/device.js";
import { emptyShop, synced } from "../support/shops.js";
import { freePort, isSalesPage, SMALL_PAGES, stackFor } from "../support/stack.js";

const CREDENTIALS = { GUMROAD_CLIENT_ID: "id", GUMROAD_CLIENT_SECRET: "secret" };

const assertOneLineFailure = async (run, pattern) => {
    const running = setTimeout(run.stop, 20_000);
    assert.equal(await run.exited.finally(() => clearTimeout(running)), 1);
    assert.match(run.output, pattern);
    assert.equal(run.output.trim().split("\n").length, 1, run.output);
};

const settingsIn = (t, content, environment = {}) => {
    const path = join(folderFor(t), ".env");
    writeFileSync(path, content);
    return settingsFrom(readVariables(path, environment));
};

test("--help and --version work, and a wrong option or a missing client id gets one line", async t => {
    const help = runCommand(["--help"], {});
    assert.equal(await help.exited, 0);
    assert.match(help.output, /--demo/);
    const version = runCommand(["--version"], {});
    assert.deepEqual([await version.exited, version.output], [0, `${packageJson.version}\n`]);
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

test("a damaged database, and a lost, empty or wrong key, each get one line with the remedy", async t => {
    const { stack } = await synced(t, generateShop({ sales: 500 }));
    await stack.stopBackend();
    const [database, key] = ["ledger.sqlite", "token.key"].map(name =>
        join(stack.settings.dataDir, name),
    );
    const failsWith = async (path, content, pattern) => {
        const intact = readFileSync(path);
        if (content === null) rmSync(path);
        else writeFileSync(path, content);
        await assertOneLineFailure(runCommand([], stack.variables, folderFor(t)), pattern);
        assert.equal(existsSync(path), content !== null);
        writeFileSync(path, intact);
    };
    const bytes = readFileSync(database);
    const half = Math.floor(bytes.length / 8192) * 4096;
    for (const content of [
        "not a database, but long enough".repeat(9),
        bytes.subarray(0, half),
        Buffer.from(bytes).fill(0, half),
    ]) {
        await failsWith(database, content, /ledger\.sqlite is damaged\. Restore a backup, or move/);
    }
    for (const content of [null, "", "\n"]) {
        await failsWith(key, content, /token\.key is missing or empty.*Restore it/);
    }
    await failsWith(key, "another key", /token\.key is not the key.*Restore that key/);
    await stack.startBackend();
});

test("an empty key is replaced while nothing is stored with it, and the server says who may sign in", async t => {
    const stack = await stackFor(t, []);
    await stack.stopBackend();
    const key = join(stack.settings.dataDir, "token.key");
    writeFileSync(key, "");
    const server = runCommand([], stack.variables, folderFor(t));
    t.after(() => server.stop());
    await server.prints(/Who may sign in: any Gumroad seller/);
    assert.ok(readFileSync(key).length >= 32);
});

test("no package needs a later Node than the README names", () => {
    const [, node] = readFileSync("README.md", "utf8").match(/Node ([\d.]+) or later/);
    const { packages } = JSON.parse(readFileSync("package-lock.json"));
    const tooNew = Object.keys(packages).filter(
        name => !semver.satisfies(node, packages[name].engines?.node ?? "*"),
    );
    assert.deepEqual(tooNew, []);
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
    const stack = await stackFor(t, [shop], SMALL_PAGES);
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
    assert.deepEqual([clean.host, clean.port, clean.requestsPerMinute], ["localhost", 3000, 2280]);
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
        ['$env:PUBLIC_URL="https://example.com"', /line 1: write it as PUBLIC_URL=value/],
        ['"PUBLIC_URL=https://example.com"', /line 1: write it as PUBLIC_URL=value/],
        ['set "PORT=8080"', /line 1: write it as PORT=value/],
        ["DATA_DIR=$HOME/data", /line 1: write DATA_DIR out in full/],
        ['DATA_DIR="${HOME}/data"', /line 1: write DATA_DIR out in full/],
        ["DATA_DIR=%APPDATA%\\x", /line 1: write DATA_DIR out in full/],
        ['DATA_DIR="C:\\new\\reports"', /line 1: put DATA_DIR in single quotes/],
        ["DATA_DIR=“/srv/data”", /line 1: write DATA_DIR with straight quotes/],
        ['DATA_DIR="/srv/data', /line 1: the quotes around DATA_DIR's value do not match/],
        ["ALLOWED_SELLERS=me", /ALLOWED_SELLERS must be e-mail addresses/],
        ["ALLOWED_SELLERS=,", /ALLOWED_SELLERS must be e-mail addresses/],
        ["ALLOWED_SELLERS=a@example.com,\n  b@example.com", /line 1: write all of ALLOWED_SELLERS/],
        ["ALLOWED_SELLERS=\na@example.com", /line 1: write all of ALLOWED_SELLERS/],
        ["TRUST_PROXY=true", /TRUST_PROXY must be your proxy's address/],
        [Buffer.from("\uFEFFPORT=8080", "utf16le"), /not UTF-8/],
    ];
    for (const [content, message] of faults) {
        assert.throws(() => settingsIn(t, content, CREDENTIALS), message);
    }
    assert.throws(
        () => settingsIn(t, "GUMROAD_CLIENT_ID=my id"),
        /GUMROAD_CLIENT_ID holds a space, a quote/,
    );
});
