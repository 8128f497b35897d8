import { randomBytes } from "node:crypto";
import { z } from "zod";
import { DAY_SECONDS, nowInSeconds } from "../days.js";
import { badRequest } from "../errors.js";

export const MOST_RANGES = 40;

const day = z.iso.date().nullable();
const seconds = z
    .int()
    .min(0)
    .max(2 ** 33);

// A range is the UTC days from `after` up to `before`. All in it that is newer than `reachedAt`
// has been read, and `key` is its next page. The last range is open-ended.
const cursorShape = z.object({
    walkId: z.string().max(20),
    isFirstPage: z.boolean(),
    until: z.object({ id: z.string().max(200), createdAt: seconds }).nullable(),
    readCount: z.int().nonnegative(),
    ranges: z
        .array(
            z.object({
                after: day,
                before: day,
                key: z.string().max(200).nullable(),
                reachedAt: seconds,
            }),
        )
        .min(1)
        .max(2 * MOST_RANGES),
});

/** A walk from the newest sale back to `until`, or through all of history when that is null. */
export const newCursor = until => ({
    walkId: randomBytes(9).toString("base64url"),
    isFirstPage: true,
    until,
    readCount: 0,
    ranges: [{ after: null, before: null, key: null, reachedAt: nowInSeconds() + DAY_SECONDS }],
});

export const encodeCursor = cursor => Buffer.from(JSON.stringify(cursor)).toString("base64url");

export const decodeCursor = text => {
    try {
        return cursorShape.parse(JSON.parse(Buffer.from(text, "base64url")));
    } catch {
        throw badRequest("cursor: not a cursor that this server gave out.");
    }
};
