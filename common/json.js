/** Null for text that is missing or damaged. */
export const parseJson = text => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/** Null also for a value of which `fits` says no. */
export const parseJsonAs = (fits, text) => {
    const value = parseJson(text);
    return fits(value) ? value : null;
};

/** The items of a list for which `fits` says yes. Empty for text that holds no list. */
export const parseJsonListOf = (fits, text) => parseJsonAs(Array.isArray, text)?.filter(fits) ?? [];
