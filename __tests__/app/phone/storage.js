import { MemoryStorage } from "../../support/memoryStorage.js";

export const databases = {};

export const createAsyncStorage = name => (databases[name] ??= new MemoryStorage());

/** What an uninstall removes. On iOS the keychain stays. */
export const wipeAppData = () =>
    Object.values(databases).forEach(database => database.values.clear());
