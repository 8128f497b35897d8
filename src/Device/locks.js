import pLimit from "p-limit";

/** Makes `exclusive(name, work)`, which runs work of the same name one at a time. */
export const createLocks = () => {
    const locks = {};
    return (name, work) => (locks[name] ??= pLimit(1))(work);
};
