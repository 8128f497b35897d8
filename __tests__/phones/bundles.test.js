import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, relative } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { folderFor } from "../support/command.js";

const CLI = "node_modules/react-native/cli.js";
const HERMESC = {
    linux: "linux64-bin/hermesc",
    darwin: "osx-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};
const NATIVE_LIBRARIES = [
    "@notifee/react-native",
    "@react-native-async-storage/async-storage",
    "@react-native-clipboard/clipboard",
    "@react-native-community/netinfo",
    "@react-native-vector-icons/material-design-icons",
    "react-native-app-auth",
    "react-native-gesture-handler",
    "react-native-haptic-feedback",
    "react-native-keychain",
    "react-native-linear-gradient",
    "react-native-safe-area-context",
    "react-native-screens",
    "react-native-svg",
];

const run = (file, args) => promisify(execFile)(file, args, { maxBuffer: 2 ** 26 });
const node = (...args) => run(process.execPath, args);

for (const platform of ["ios", "android"]) {
    test(`${platform}: every native library is autolinked`, async () => {
        const { dependencies } = JSON.parse((await node(CLI, "config")).stdout);
        const linked = Object.keys(dependencies).filter(
            name => dependencies[name].platforms[platform],
        );
        assert.deepEqual(linked.sort(), NATIVE_LIBRARIES);
    });

    test(`${platform}: codegen reads the libraries' specs`, async t => {
        const output = folderFor(t);
        await node(
            "node_modules/react-native/scripts/generate-codegen-artifacts.js",
            "-p",
            ".",
            "-t",
            platform,
            "-o",
            output,
        );
        const generated = readdirSync(output, { recursive: true }).join("\n");
        for (const spec of [/keychain/i, /asyncstorage/i, /rnscreens/, /haptic/i]) {
            assert.match(generated, spec);
        }
    });

    test(`${platform}: the bundle builds, compiles with Hermes and holds only the phone's code`, async t => {
        const bundle = join(folderFor(t), "index.bundle");
        const options = [
            "--platform",
            platform,
            "--dev",
            "false",
            "--minify",
            "false",
            "--entry-file",
            "index.js",
        ];
        await node(
            CLI,
            "bundle",
            ...options,
            "--bundle-output",
            bundle,
            "--sourcemap-output",
            `${bundle}.map`,
        );

        const sources = JSON.parse(readFileSync(`${bundle}.map`)).sources.map(path =>
            relative(".", path).replaceAll("\\", "/"),
        );
        assert.ok(sources.includes("src/Device/keychain.js"));
        const foreign =
            /^(server|sandbox|web|e2e|bench|__tests__)\/|^src\/.*\.web\.js|node_modules\/(react-native-web|react-dom|fastify|knex|zod)/;
        assert.deepEqual(
            sources.filter(path => foreign.test(path)),
            [],
        );

        await run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
            "-w",
            "-emit-binary",
            "-out",
            `${bundle}.hbc`,
            bundle,
        ]);
        assert.ok(statSync(`${bundle}.hbc`).size > 1_000_000);
    });
}
