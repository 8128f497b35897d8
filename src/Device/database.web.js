import { openDB } from "idb";

// The layout that async-storage gives a database on the web, in which earlier releases stored theirs.
const TABLE = "entries";

/**
 * The calls of async-storage that the app uses. That library keeps one connection and never replaces it,
 * though browsers close them under a page in the background. So here each call has its own.
 */
export const createDatabase = name => {
    const transact = async (mode, work) => {
        const db = await openDB(name, 1, { upgrade: created => created.createObjectStore(TABLE) });
        try {
            const { store, done } = db.transaction(TABLE, mode);
            const [results] = await Promise.all([Promise.all(work(store)), done]);
            return results;
        } finally {
            db.close();
        }
    };
    const getMany = async keys => {
        const values = await transact("readonly", store => keys.map(key => store.get(key)));
        return Object.fromEntries(keys.map((key, place) => [key, values[place] ?? null]));
    };
    const setMany = entries =>
        transact("readwrite", store =>
            Object.entries(entries).map(([key, value]) => store.put(value, key)),
        );
    return {
        getMany,
        setMany,
        getItem: async key => (await getMany([key]))[key],
        setItem: (key, value) => setMany({ [key]: value }),
        removeItem: key => transact("readwrite", store => [store.delete(key)]),
        clear: () => transact("readwrite", store => [store.clear()]),
    };
};

/** Otherwise a browser may evict the cache, and Safari does after seven days. */
export const askToKeepData = async () => navigator.storage?.persist?.();
