export const DAY_SECONDS = 86_400;

export const nowInSeconds = () => Math.floor(Date.now() / 1000);
