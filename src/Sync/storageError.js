/** The device's storage failed, as it does when the device is full. */
export class StorageError extends Error {}

const fail = cause => Promise.reject(new StorageError(cause?.message, { cause }));

/** The calls of `storage` that the cache makes, with failures that can be told from the app's own. */
export const withStorageErrors = storage => ({
    getItem: key => storage.getItem(key).catch(fail),
    getMany: keys => storage.getMany(keys).catch(fail),
    setMany: entries => storage.setMany(entries).catch(fail),
    clear: () => storage.clear().catch(fail),
});
