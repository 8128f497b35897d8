/** Makes `exclusive(name, work)`, which runs work of the same name one at a time across all tabs. */
export const createLocks = () => (name, work) => navigator.locks.request(name, () => work());
