import { create } from "zustand";
import { haptic } from "./settings.js";

export const useToast = create(() => ({ toast: null }));

export const showToast = message => useToast.setState({ toast: { message, isError: false } });

export const showError = message => {
    haptic("warning");
    useToast.setState({ toast: { message, isError: true } });
};

/** Wraps what a control does, so that a failure is always shown. */
export const reportingFailure =
    (message, action) =>
    (...values) =>
        action(...values).catch(() => showError(message));
