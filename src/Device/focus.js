// A phone's own focus follows the screen, so only the web has work to do here.

export const useRowFocus = () => undefined;

export const useEscapeKey = () => {};

export const usePaneFocus = () => ({});

export const useFocusReturn = () => undefined;

export const useFocusMemory = () => undefined;
