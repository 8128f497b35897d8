// A phone runs one copy of the app, so there is nobody to tell.

export const tellOtherTabs = () => {};

export const onWordFromOtherTabs = () => () => {};

export const takeTurnToListen = listen => listen();
