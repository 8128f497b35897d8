// Runs a backend apart from the sandbox, and writes a snapshot of its heap to each path that it is sent.
import { writeHeapSnapshot } from "node:v8";
import { startBackend } from "../../server/backend.js";

const [settings, timings] = JSON.parse(process.argv[2]);
await startBackend(settings, { timings, logger: { level: "silent" } });
process.on("message", path => process.send(writeHeapSnapshot(path)));
process.send("ready");
