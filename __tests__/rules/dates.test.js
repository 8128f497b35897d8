import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAgo, timeZoneName } from "../../src/Config/dates.js";

test("how long ago a sale was never names the wrong day", t => {
    process.env.TZ = "UTC";
    t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2026-03-10T23:30Z") });
    const expected = {
        "2026-03-10T23:35Z": "just now",
        "2026-03-10T23:29Z": "1 minute ago",
        "2026-03-10T22:31Z": "59 minutes ago",
        "2026-03-10T00:10Z": "23 hours ago",
        "2026-03-09T23:30Z": "yesterday",
        "2026-03-09T00:00Z": "yesterday",
        "2026-03-08T23:59Z": "2 days ago",
    };
    for (const [time, text] of Object.entries(expected)) assert.equal(formatAgo(time), text);
});

test("a time zone is named by its place, if it has one", () => {
    const expected = {
        "America/New_York": "New York time",
        "America/North_Dakota/New_Salem": "New Salem time",
        "Etc/GMT+4": "local time",
        UTC: "local time",
    };
    for (const [zone, name] of Object.entries(expected)) {
        process.env.TZ = zone;
        assert.equal(timeZoneName(), name);
    }
});
