import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { eventually } from "./stack.js";

const COMMAND = join(import.meta.dirname, "../../bin/gumroad-sales-dashboard.js");

export const folderFor = test => {
    const folder = mkdtempSync(join(tmpdir(), "sales-dashboard-test-"));
    test.after(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
};

/** The package's command in a process of its own, with only these variables set. */
export const runCommand = (args, env, cwd = tmpdir()) => {
    const child = spawn(process.execPath, [COMMAND, ...args], { env, cwd });
    const run = { child, output: "" };
    for (const stream of [child.stdout, child.stderr]) {
        stream.on("data", text => (run.output += text));
    }
    run.exited = once(child, "close").then(([code]) => code);
    run.prints = pattern =>
        eventually(() => run.output.match(pattern) ?? Promise.reject(new Error(run.output)));
    run.stop = (signal = "SIGINT") => {
        child.kill(signal);
        return run.exited;
    };
    return run;
};
