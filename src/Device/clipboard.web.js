/** Rejects if the browser refuses, which the library's own web version does not tell. */
export const copyText = text => navigator.clipboard.writeText(text);
