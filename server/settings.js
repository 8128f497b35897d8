import { homedir } from "node:os";
import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import appJson from "../app.json" with { type: "json" };
import { readEnvFile } from "./envFile.js";
import { SetupError } from "./errors.js";

const wholeNumber = (least, most) => {
    const error = `must be a whole number from ${least} to ${most}`;
    return z
        .string()
        .regex(/^\d+$/, error)
        .transform(Number)
        .pipe(z.number().min(least, error).max(most, error));
};

const ORIGIN_ERROR = "must be an address with no path, such as https://sales.example.com";
const origin = z
    .url({ protocol: /^https?$/, error: ORIGIN_ERROR })
    .transform(text => new URL(text))
    .refine(url => url.href === `${url.origin}/`, ORIGIN_ERROR)
    .transform(url => url.origin);

const credential = z
    .string()
    .regex(/^[\w.~+/=-]+$/, "holds a space, a quote or another stray character");

const listOf = (item, error) =>
    z
        .string()
        .transform(text => text.toLowerCase().match(/[^\s,;]+/g) ?? [])
        .refine(
            items => items.length > 0 && items.every(one => item.safeParse(one).success),
            error,
        );

const proxy = z.union([
    z.enum(["loopback", "linklocal", "uniquelocal"]),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4().refine(range => !range.endsWith("/0")),
    z.cidrv6().refine(range => !range.endsWith("/0")),
]);

const VARIABLES = z.object({
    GUMROAD_CLIENT_ID: credential.optional(),
    GUMROAD_CLIENT_SECRET: credential.optional(),
    GUMROAD_URL: origin.default("https://gumroad.com"),
    GUMROAD_API_URL: origin.default("https://api.gumroad.com"),
    GUMROAD_REQUESTS_PER_MINUTE: wholeNumber(10, 10_000_000).default(2280),
    HOST: z
        .string()
        .regex(/^[\w.:%-]+$/, "must be a host name or an IP address")
        .default("localhost"),
    PORT: wholeNumber(1, 65_535).default(3000),
    PUBLIC_URL: origin.optional(),
    ALLOWED_SELLERS: listOf(
        z.email({ pattern: z.regexes.unicodeEmail }),
        "must be e-mail addresses, separated by commas",
    ).optional(),
    TRUST_PROXY: listOf(
        proxy,
        "must be your proxy's address or range, such as 172.16.0.0/12, or loopback or uniquelocal",
    ).default(["loopback"]),
    DATA_DIR: z.string().default(envPaths("gumroad-sales-dashboard", { suffix: "" }).data),
    TOKEN_KEY: z.string().min(32, "must be at least 32 characters long").optional(),
});

/** The environment, over what the `.env` file at `path` holds. */
export const readVariables = (path, environment) => {
    const file = readEnvFile(path, Object.keys(VARIABLES.shape));
    const set = Object.entries(environment).filter(([, value]) => value.trim());
    return { ...file, ...Object.fromEntries(set) };
};

export const settingsFrom = variables => {
    const given = Object.keys(VARIABLES.shape).map(name => [
        name,
        variables[name]?.trim() || undefined,
    ]);
    const { data, error } = VARIABLES.safeParse(Object.fromEntries(given));
    if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

    const publicUrl = data.PUBLIC_URL ?? new URL(`http://localhost:${data.PORT}`).origin;
    const redirectUris = [`${publicUrl}/auth/callback`, appJson.phoneRedirectUri];
    const missing = ["GUMROAD_CLIENT_ID", "GUMROAD_CLIENT_SECRET"].filter(name => !data[name]);
    if (missing.length > 0) {
        throw new SetupError(
            `Set ${missing.join(" and ")} in .env or the environment. To get them, create an application at ` +
                `${data.GUMROAD_URL}/settings/advanced with the redirect URI "${redirectUris.join(" ")}".`,
        );
    }
    return {
        clientId: data.GUMROAD_CLIENT_ID,
        clientSecret: data.GUMROAD_CLIENT_SECRET,
        gumroadUrl: data.GUMROAD_URL,
        apiUrl: data.GUMROAD_API_URL,
        requestsPerMinute: data.GUMROAD_REQUESTS_PER_MINUTE,
        host: data.HOST,
        port: data.PORT,
        publicUrl,
        redirectUris,
        allowedSellers: data.ALLOWED_SELLERS ?? null,
        trustedProxies: data.TRUST_PROXY,
        dataDir: resolve(data.DATA_DIR.replace(/^~(?=$|[/\\])/, homedir())),
        tokenKey: data.TOKEN_KEY,
    };
};
