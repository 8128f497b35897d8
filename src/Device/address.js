// A phone has no address bar.
export const resetAddress = () => {};
