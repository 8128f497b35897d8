/** Null for text that is missing or damaged. */
export const parseJson = text => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};
