import { Platform } from "react-native";
import * as Keychain from "react-native-keychain";
import { removeSecret, serviceOf } from "./keychain";

// The keychain has no call that only authenticates, so a protected marker is stored and read back.
const MARKER = "lock";
const ANDROID_11 = 30;
const PROTECTED_ANDROID_STORAGE = [Keychain.STORAGE_TYPE.AES_GCM, Keychain.STORAGE_TYPE.RSA];
const LOCKOUTS = [
    Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT,
    Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
];

export const HAS_PASSCODE_FALLBACK = Platform.OS !== "android" || Platform.Version >= ANDROID_11;

const OPTIONS = {
    service: serviceOf(MARKER),
    accessControl: HAS_PASSCODE_FALLBACK
        ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
        : Keychain.ACCESS_CONTROL.BIOMETRY_ANY,
    authenticationPrompt: { title: "Unlock Sales Dashboard" },
};

export const hasBiometrics = async () => (await Keychain.getSupportedBiometryType()) !== null;

/** Resolves with "passed", "failed", or "hopeless" when trying again will not help. */
export const verifyOwner = async () => {
    try {
        // A missing marker answers false with no prompt, which proves nothing about who is there.
        return (await Keychain.getGenericPassword(OPTIONS)) ? "passed" : "hopeless";
    } catch (error) {
        return LOCKOUTS.includes(error.code) ? "hopeless" : "failed";
    }
};

export const forgetOwner = () => removeSecret(MARKER);

/** Resolves with whether the lock is set up and has been opened once. */
export const enrolOwner = async () => {
    const stored = await Keychain.setGenericPassword(MARKER, MARKER, {
        ...OPTIONS,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }).catch(() => false);
    // Android falls back to storage that never prompts, and says so only here.
    const isProtected =
        stored && (Platform.OS !== "android" || PROTECTED_ANDROID_STORAGE.includes(stored.storage));
    if (isProtected && (await verifyOwner()) === "passed") return true;
    await forgetOwner();
    return false;
};
