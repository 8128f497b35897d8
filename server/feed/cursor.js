import { z } from "zod";
import { badRequest } from "../errors.js";

export const LATEST_TIME = 2 ** 33;

const seconds = z.int().min(0).max(LATEST_TIME);

const cursorShape = z.object({
    // The last sale that was sent, or null if none has been.
    last: z.object({ id: z.string(), createdAt: seconds }).nullable(),
    untilAt: seconds,
    readCount: z.int().nonnegative(),
});

export const LONGEST_CURSOR = 1000;

export const encodeCursor = cursor => Buffer.from(JSON.stringify(cursor)).toString("base64url");

export const decodeCursor = text => {
    try {
        return cursorShape.parse(JSON.parse(Buffer.from(text, "base64url")));
    } catch {
        throw badRequest("cursor: not a cursor that this server gave out.");
    }
};
