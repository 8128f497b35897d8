import { readSecret, writeSecret } from "./keychain";

// Kept apart from the app's data, as a store's records would be, so that they outlast a wipe.
const NAME = "local-store-receipts";

export const readReceipt = () => readSecret(NAME);

export const writeReceipt = text => writeSecret(NAME, text);
