import { create } from "zustand";
import { haptic } from "./settings.js";

export const useToast = create(() => ({ toast: null, count: 0 }));

const show = toast => useToast.setState(({ count }) => ({ toast, count: count + 1 }));

export const dismissToast = toast =>
    useToast.getState().toast === toast && useToast.setState({ toast: null });

export const showToast = message => show({ message, isError: false });

export const showError = message => {
    haptic("warning");
    show({ message, isError: true });
};

/** Wraps what a control does, so that a failure is always shown. */
export const reportingFailure =
    (message, action) =>
    (...values) =>
        action(...values).catch(() => showError(message));
