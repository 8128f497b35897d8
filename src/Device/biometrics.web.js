import { readSecret, removeSecret, writeSecret } from "./keychain";

const MARKER = "lock";
const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0x04;

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

// The browser's own prompt offers the device's passcode.
export const HAS_PASSCODE_FALLBACK = true;

export const hasBiometrics = async () =>
    Boolean(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable());

/** Resolves with "passed", "failed", or "hopeless" when trying again will not help. */
export const verifyOwner = async () => {
    const stored = await readSecret(MARKER);
    if (!stored) return "hopeless";
    try {
        const { response } = await navigator.credentials.get({
            publicKey: {
                challenge: randomBytes(),
                allowCredentials: [
                    {
                        type: "public-key",
                        id: new Uint8Array(JSON.parse(stored)),
                        transports: ["internal"],
                    },
                ],
                userVerification: "required",
            },
        });
        return new Uint8Array(response.authenticatorData)[FLAGS_BYTE] & USER_VERIFIED
            ? "passed"
            : "failed";
    } catch {
        return "failed";
    }
};

export const forgetOwner = () => removeSecret(MARKER);

/** Resolves with whether the lock is set up and has been opened once. */
export const enrolOwner = async () => {
    try {
        const { rawId } = await navigator.credentials.create({
            publicKey: {
                challenge: randomBytes(),
                rp: { name: "Sales Dashboard" },
                user: {
                    // With the same id each time, a new passkey replaces the last.
                    id: Uint8Array.of(1),
                    name: "Sales Dashboard lock",
                    displayName: "Sales Dashboard lock",
                },
                pubKeyCredParams: [ES256, RS256].map(alg => ({ type: "public-key", alg })),
                authenticatorSelection: {
                    authenticatorAttachment: "platform",
                    residentKey: "preferred",
                    userVerification: "required",
                },
            },
        });
        await writeSecret(MARKER, JSON.stringify([...new Uint8Array(rawId)]));
        return true;
    } catch {
        return false;
    }
};
