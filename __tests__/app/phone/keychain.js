// Behaves as react-native-keychain 11's native code does on each platform.
import { Platform } from "react-native";
import { ERROR_CODE, STORAGE_TYPE } from "../../../node_modules/react-native-keychain/src/enums";

export * from "../../../node_modules/react-native-keychain/src/enums";

export const keychain = {};

export const resetKeychain = () =>
    Object.assign(keychain, {
        items: new Map(),
        biometry: Platform.OS === "ios" ? "FaceID" : "Fingerprint",
        // The error with which every read fails, if any.
        readError: null,
        // Android stores an item unprotected, without an error, when it has no strong biometrics.
        hasStrongBiometrics: true,
        // Resolves when the owner passes the system's prompt, and rejects otherwise.
        prompt: jest.fn(async () => {}),
    });

export const failure = (code, message = code) => Object.assign(new Error(message), { code });

export const cancelled = () => failure(ERROR_CODE.AUTH_CANCELED);

export const setGenericPassword = async (
    username,
    password,
    { service, accessControl, accessible },
) => {
    const isProtected =
        Boolean(accessControl) && (Platform.OS === "ios" || keychain.hasStrongBiometrics);
    const androidStorage = isProtected ? STORAGE_TYPE.AES_GCM : STORAGE_TYPE.AES_GCM_NO_AUTH;
    keychain.items.set(service, { username, password, isProtected, accessControl, accessible });
    return { service, storage: Platform.OS === "ios" ? "keychain" : androidStorage };
};

export const getGenericPassword = async ({ service }) => {
    const item = keychain.items.get(service);
    if (!item) return false;
    if (keychain.readError) throw keychain.readError;
    if (item.isProtected) await keychain.prompt();
    return { service, username: item.username, password: item.password };
};

export const resetGenericPassword = async ({ service }) => {
    keychain.items.delete(service);
    return true;
};

export const getSupportedBiometryType = async () => keychain.biometry;
