import { existsSync, readFileSync } from "node:fs";
import dotenv from "dotenv";
import { SetupError } from "./errors.js";

/** Why dotenv would pass over this line, or misread its value. Null if it would not. */
const faultIn = (line, name, nextLine = "") => {
    const value = dotenv.parse(line)[name];
    if (value === undefined) return `write it as ${name}=value`;
    const isContinued = /^\s*[^\s#=][^=]*$/.test(nextLine) && /^$|[,;]$/.test(value);
    if (isContinued) return `write all of ${name}'s value on that line`;
    if (/[“”‘’„]/.test(value)) return `write ${name} with straight quotes, or with none`;
    if (/[\n\r]/.test(value)) {
        return `put ${name} in single quotes, as \\n and \\r are line breaks in double ones`;
    }
    if (/^["'`]|["'`]$/.test(value)) return `the quotes around ${name}'s value do not match`;
    // A key can hold any characters, so there a dollar sign is no mistake.
    if (name !== "TOKEN_KEY" && /(^|[/\\:])\$[{(a-z_]|%[a-z_]{3,}%/i.test(value)) {
        return `write ${name} out in full, as variables such as $HOME are not expanded`;
    }
    return null;
};

/** What the `.env` file at `path` sets. A line for one of `names` that would be misread is an error. */
export const readEnvFile = (path, names) => {
    const text = existsSync(path) ? readFileSync(path, "utf8") : "";
    if (text.includes("\0")) throw new SetupError(`${path} is not UTF-8 text. Save it as UTF-8.`);
    // The name may follow a shell's own words, as in `set`, `setx` or `$env:`, or an opening quote.
    const start = new RegExp(`^[^#=]*?\\b(${names.join("|")})\\b`, "i");
    const lines = text.split(/\r\n?|\n/);
    for (const [place, line] of lines.entries()) {
        const name = line.match(start)?.[1].toUpperCase();
        const fault = name && faultIn(line, name, lines[place + 1]);
        if (fault) throw new SetupError(`${path}, line ${place + 1}: ${fault}.`);
    }
    return dotenv.parse(text);
};
