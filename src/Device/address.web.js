export const resetAddress = () => history.replaceState(null, "", "/");
