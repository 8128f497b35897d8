import { createDatabase } from "./database";

// Kept apart from the app's data, as a store's records would be, so that they outlast a wipe.
const storage = createDatabase("local-store-receipts");

export const readReceipt = () => storage.getItem("receipt");

export const writeReceipt = text => storage.setItem("receipt", text);
