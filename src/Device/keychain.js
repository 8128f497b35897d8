import * as Keychain from "react-native-keychain";

/** The phone is locked. The secret is intact, and a later read will find it. */
export class KeychainIsLocked extends Error {}

export const serviceOf = name => `sales-dashboard.${name}`;

// On Android a secret whose key is gone, as after a restored backup, has no error code of its own.
const isLostForGood = ({ code, message }) =>
    code === Keychain.ERROR_CODE.AUTH_INVALIDATED || /Decryption failed/.test(message);

/** Null when there is no such secret, or when it can never be read again. Any other failure may pass. */
export const readSecret = async name => {
    try {
        const stored = await Keychain.getGenericPassword({ service: serviceOf(name) });
        return stored ? stored.password : null;
    } catch (error) {
        if (isLostForGood(error)) return null;
        throw error.code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED
            ? new KeychainIsLocked()
            : error;
    }
};

export const writeSecret = (name, secret) =>
    Keychain.setGenericPassword(name, secret, {
        service: serviceOf(name),
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });

export const removeSecret = name => Keychain.resetGenericPassword({ service: serviceOf(name) });
