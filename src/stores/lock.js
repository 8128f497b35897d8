import { AppState } from "react-native";
import { create } from "zustand";
import { enrolOwner, forgetOwner, hasBiometrics, verifyOwner } from "../Device/biometrics";
import { saveSettings, useSettings } from "./settings.js";
import { reportingFailure } from "./toasts.js";

const AWAY_LIMIT_MS = 60_000;
const CLOCK_TOLERANCE_MS = 2000;
const GLANCE_MS = 1500;
export const MOST_FAILURES = 5;

/** `isCovered` hides the screens from the app switcher while the app is not in front. */
export const useLock = create(() => ({
    isAvailable: null,
    isLocked: false,
    isCovered: false,
    isPrompting: false,
    failures: 0,
}));

let leftAt = null;
let returnedAt = null;
let isPromptDue = false;

const isLockOn = () => useSettings.getState().biometricLock;

const clocks = () => ({ wall: Date.now(), steady: performance.now() });

/** The steady clock can stop while a phone sleeps and the wall clock can be set, so both must agree. */
const hasBeenAwayTooLong = () => {
    if (!leftAt) return false;
    const wall = Date.now() - leftAt.wall;
    const steady = performance.now() - leftAt.steady;
    return Math.max(wall, steady) >= AWAY_LIMIT_MS || wall < steady - CLOCK_TOLERANCE_MS;
};

export const isLockedNow = () =>
    useLock.getState().isLocked || (isLockOn() && returnedAt === null && hasBeenAwayTooLong());

const whilePrompting = async prompt => {
    useLock.setState({ isPrompting: true });
    try {
        return await prompt();
    } finally {
        useLock.setState({ isPrompting: false });
    }
};

export const unlock = async () => {
    if (useLock.getState().isPrompting) return;
    isPromptDue = false;
    const outcome = await whilePrompting(verifyOwner);
    leftAt = null;
    useLock.setState(({ failures }) =>
        outcome === "passed"
            ? { isLocked: false, failures: 0 }
            : { failures: outcome === "hopeless" ? MOST_FAILURES : failures + 1 },
    );
};

const checkAvailability = async () =>
    useLock.setState({ isAvailable: await hasBiometrics().catch(() => false) });

const onAppState = state => {
    const { isPrompting, isLocked } = useLock.getState();
    // The system's prompt itself takes the app out of the foreground.
    if (state === "background" && !isPrompting) {
        // An always-on display can report a moment of "active", which must not restart the count.
        const isStillAway =
            leftAt && (returnedAt === null || performance.now() - returnedAt < GLANCE_MS);
        if (!isStillAway) leftAt = clocks();
        returnedAt = null;
    }
    if (state !== "active") return useLock.setState({ isCovered: isLockOn() });

    const mustLock = isLockOn() && !isPrompting && returnedAt === null && hasBeenAwayTooLong();
    returnedAt ??= performance.now();
    useLock.setState({ isCovered: false, isLocked: isLocked || mustLock });
    if (mustLock || isPromptDue) unlock();
    checkAvailability();
};

/** Starts the lock for a session, locked if it is on. Returns the function that stops it. */
export const watchLock = () => {
    leftAt = null;
    isPromptDue = isLockOn();
    useLock.setState({ isLocked: isLockOn(), isCovered: false, failures: 0 });
    checkAvailability();
    const subscription = AppState.addEventListener("change", onAppState);
    if (isPromptDue && AppState.currentState === "active") unlock();
    return () => subscription.remove();
};

export const setBiometricLock = reportingFailure(
    "The lock couldn't be changed, so it is as it was.",
    async isOn => {
        if (isOn && !(await whilePrompting(enrolOwner))) {
            throw new Error("The owner was not verified.");
        }
        await saveSettings({ biometricLock: isOn });
        if (!isOn) await forgetOwner();
    },
);
