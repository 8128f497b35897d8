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
    isPromptDue: false,
    failures: 0,
    // The clocks as the app last left the front, and the steady one as it came back.
    leftAt: null,
    returnedAt: null,
}));

const isLockOn = () => useSettings.getState().biometricLock;

const clocks = () => ({ wall: Date.now(), steady: performance.now() });

/** The steady clock can stop while a phone sleeps and the wall clock can be set, so both must agree. */
const hasBeenAwayTooLong = () => {
    const { isPrompting, leftAt, returnedAt } = useLock.getState();
    // The prompt may be the one that turns the lock on.
    if (!(isLockOn() || isPrompting) || !leftAt || returnedAt !== null) return false;
    const wall = Date.now() - leftAt.wall;
    const steady = performance.now() - leftAt.steady;
    return Math.max(wall, steady) >= AWAY_LIMIT_MS || wall < steady - CLOCK_TOLERANCE_MS;
};

export const isLockedNow = () => useLock.getState().isLocked || hasBeenAwayTooLong();

const whilePrompting = async prompt => {
    useLock.setState({ isPrompting: true, isPromptDue: false, leftAt: null });
    try {
        return await prompt();
    } finally {
        useLock.setState({ isPrompting: false });
    }
};

const OPEN = { isLocked: false, isPromptDue: false, failures: 0 };

export const unlock = async () => {
    if (useLock.getState().isPrompting) return;
    const outcome = await whilePrompting(verifyOwner);
    const { failures, isPromptDue } = useLock.getState();
    // An answer that arrives after a long absence says nothing of who holds the device now.
    const isStale = isPromptDue || hasBeenAwayTooLong();
    if (outcome !== "passed") {
        useLock.setState({ failures: outcome === "hopeless" ? MOST_FAILURES : failures + 1 });
    } else if (!isStale) useLock.setState(OPEN);
    lockIfDue();
};

const lockIfDue = () => {
    if (!isLockOn() || !useLock.getState().isPromptDue) return;
    useLock.setState({ isLocked: true });
    if (AppState.currentState === "active") unlock();
};

const checkAvailability = async () =>
    useLock.setState({ isAvailable: await hasBiometrics().catch(() => false) });

const onAppState = state => {
    const { isPromptDue, leftAt, returnedAt } = useLock.getState();
    if (state === "background") {
        // An always-on display can report a moment of "active", which must not restart the count.
        const isStillAway =
            leftAt && (returnedAt === null || performance.now() - returnedAt < GLANCE_MS);
        useLock.setState({ leftAt: isStillAway ? leftAt : clocks(), returnedAt: null });
    }
    if (state !== "active") return useLock.setState({ isCovered: isLockOn() });

    useLock.setState({
        isPromptDue: isPromptDue || hasBeenAwayTooLong(),
        returnedAt: returnedAt ?? performance.now(),
    });
    lockIfDue();
    useLock.setState({ isCovered: false });
    checkAvailability();
};

/** Starts the lock for a session, locked if it is on. Returns the function that stops it. */
export const watchLock = () => {
    useLock.setState({ ...OPEN, isPromptDue: isLockOn(), isCovered: false, leftAt: null });
    checkAvailability();
    const subscription = AppState.addEventListener("change", onAppState);
    // Another tab, which is unlocked, can turn the lock off.
    const stopFollowing = useSettings.subscribe(({ biometricLock }) => {
        if (!biometricLock) useLock.setState({ ...OPEN, isCovered: false });
    });
    lockIfDue();
    return () => {
        subscription.remove();
        stopFollowing();
    };
};

export const setBiometricLock = reportingFailure(
    "The lock couldn't be changed, so it is as it was.",
    async isOn => {
        if (isOn && !(await whilePrompting(enrolOwner))) {
            throw new Error("The owner was not verified.");
        }
        await saveSettings({ biometricLock: isOn });
        lockIfDue();
        // The lock is off whether or not its marker goes, and turning it on replaces that.
        if (!isOn) await forgetOwner().catch(() => {});
    },
);
