/** How long failed work waits before it is tried again: 2 s, 4 s, 8 s and so on, up to `longestMs`. */
export const retryDelayMs = (failures, { firstMs, longestMs }) =>
    Math.min(firstMs * 2 ** (failures - 1), longestMs);

export const FIRST_RETRY_MS = 2000;
