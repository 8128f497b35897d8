import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";

export const randomToken = () => randomBytes(32).toString("base64url");

export const hashOf = token => createHash("sha256").update(token).digest("base64url");

/** Encrypts the secrets that the server must be able to use again. */
export const createVault = tokenKey => {
    const key = Buffer.from(hkdfSync("sha256", tokenKey, "", "stored secrets", 32));
    return {
        seal(secret) {
            const nonce = randomBytes(12);
            const cipher = createCipheriv(CIPHER, key, nonce);
            const body = Buffer.concat([cipher.update(secret), cipher.final()]);
            return [nonce, cipher.getAuthTag(), body]
                .map(part => part.toString("base64url"))
                .join(".");
        },
        open(sealed) {
            const [nonce, tag, body] = sealed
                .split(".")
                .map(part => Buffer.from(part, "base64url"));
            const decipher = createDecipheriv(CIPHER, key, nonce).setAuthTag(tag);
            return Buffer.concat([decipher.update(body), decipher.final()]).toString();
        },
    };
};
