const LARGEST_READABLE = 2_000_000;

/** async-storage as Android has it: writes are atomic, and a value over 2 MB cannot be read back. */
export class MemoryStorage {
    values = new Map();
    bytesRead = 0;
    bytesWritten = 0;
    // How many more writes succeed before one fails.
    writesBeforeFailure = Infinity;
    isFull = false;

    async getItem(key) {
        const value = this.values.get(key) ?? null;
        if (value?.length > LARGEST_READABLE) {
            throw new Error("Row too big to fit into CursorWindow");
        }
        this.bytesRead += value?.length ?? 0;
        return value;
    }

    async getMany(keys) {
        const values = await Promise.all(keys.map(key => this.getItem(key)));
        return Object.fromEntries(keys.map((key, place) => [key, values[place]]));
    }

    async setMany(entries) {
        if (this.isFull || this.writesBeforeFailure-- === 0) throw new Error("The disk is full");
        for (const [key, value] of Object.entries(entries)) {
            this.values.set(key, value);
            this.bytesWritten += value.length;
        }
    }

    setItem(key, value) {
        return this.setMany({ [key]: value });
    }

    async removeItem(key) {
        this.values.delete(key);
    }

    async clear() {
        this.values.clear();
    }
}
