import { z } from "zod";
import { MONTHS_BY_RECURRENCE } from "../../common/mrr.js";
import { GumroadError } from "./errors.js";

export const id = z.string().min(1).max(200);

export const recurrence = z.enum(Object.keys(MONTHS_BY_RECURRENCE));

export const seconds = z.iso
    .datetime({ offset: true })
    .transform(iso => Math.floor(Date.parse(iso) / 1000));

// Gumroad's own columns hold 255 characters. A longer text would be copied into every row that names it.
const LONGEST_TEXT = 255;

export const cutText = whole => whole.slice(0, LONGEST_TEXT).toWellFormed();

export const text = z.string().transform(cutText);

/** Text that Gumroad may omit, null or leave empty. */
export const optionalText = z
    .string()
    .trim()
    .min(1)
    .transform(cutText)
    .nullable()
    .default(null)
    .catch(null);

export const expect = (schema, value, subject) => {
    const { success, data } = schema.safeParse(value);
    if (!success) throw new GumroadError("unexpected", `Gumroad sent no readable ${subject}.`);
    return data;
};

const rawRows = z.array(z.unknown());
const pageKey = z.string().max(200).nullish();

/** A page's raw rows under `name`, and the key of the next page or null. */
export const pageOf = (json, name) => ({
    rows: expect(rawRows, json[name], `list of ${name}`),
    nextKey: expect(pageKey, json.next_page_key, "page key") || null,
});

/** Rows that cannot be read are only noted, so that they hold up none of the others. */
export const readableRows = (schema, rows) => {
    const parsed = rows.map(row => schema.safeParse(row).data);
    const unreadable = rows.filter((_, place) => !parsed[place]);
    return {
        rows: parsed.filter(Boolean),
        hasUnreadable: unreadable.length > 0,
        unreadableIds: unreadable.flatMap(row => id.safeParse(row?.id).data ?? []),
    };
};

/** Follows page keys from `firstKey`, and fails rather than loop when one repeats. */
export async function* pagesFrom(firstKey, readPage) {
    const seen = new Set([firstKey]);
    let key = firstKey;
    do {
        const page = await readPage(key);
        key = page.nextKey;
        if (key && seen.has(key)) {
            throw new GumroadError("repeatedKey", "Gumroad repeated a page key.");
        }
        seen.add(key);
        yield page;
    } while (key);
}
