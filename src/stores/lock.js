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
    const { leftAt, returnedAt } = useLock.getState();
    if (!isLockOn() || !leftAt || returnedAt !== null) return false;
    const wall = Date.now() - leftAt.wall;
    const steady = performance.now() - leftAt.steady;
    return Math.max(wall, steady) >= AWAY_LIMIT_MS || wall < steady - CLOCK_TOLERANCE_MS;
};

export const isLockedNow = () => useLock.getState().isLocked || hasBeenAwayTooLong();

const whilePrompting = async prompt => {
    useLock.setState({ isPrompting: true });
    try {
        return await prompt();
    } finally {
        useLock.setState({ isPrompting: false });
    }
};

const OPEN = { isLocked: false, isPromptDue: false, failures: 0 };

export const unlock = async () => {
    if (useLock.getState().isPrompting) return;
    useLock.setState({ isPromptDue: false });
    const outcome = await whilePrompting(verifyOwner);
    useLock.setState(({ failures }) => ({
        leftAt: null,
        ...(outcome === "passed"
            ? OPEN
            : { failures: outcome === "hopeless" ? MOST_FAILURES : failures + 1 }),
    }));
};

const checkAvailability = async () =>
    useLock.setState({ isAvailable: await hasBiometrics().catch(() => false) });

const onAppState = state => {
    const { isPrompting, isLocked, isPromptDue, leftAt, returnedAt } = useLock.getState();
    // The system's prompt itself takes the app out of the foreground.
    if (state === "background" && !isPrompting) {
        // An always-on display can report a moment of "active", which must not restart the count.
        const isStillAway =
            leftAt && (returnedAt === null || performance.now() - returnedAt < GLANCE_MS);
        useLock.setState({ leftAt: isStillAway ? leftAt : clocks(), returnedAt: null });
    }
    if (state !== "active") return useLock.setState({ isCovered: isLockOn() });

    const mustLock = !isPrompting && hasBeenAwayTooLong();
    useLock.setState({
        isCovered: false,
        isLocked: isLocked || mustLock,
        returnedAt: returnedAt ?? performance.now(),
    });
    if (mustLock || isPromptDue) unlock();
    checkAvailability();
};

/** Starts the lock for a session, locked if it is on. Returns the function that stops it. */
export const watchLock = () => {
    const isOn = isLockOn();
    useLock.setState({
        isLocked: isOn,
        isPromptDue: isOn,
        isCovered: false,
        failures: 0,
        leftAt: null,
    });
    checkAvailability();
    const subscription = AppState.addEventListener("change", onAppState);
    // Another tab, which is unlocked, can turn the lock off.
    const stopFollowing = useSettings.subscribe(({ biometricLock }) => {
        if (!biometricLock) useLock.setState({ ...OPEN, isCovered: false });
    });
    if (isOn && AppState.currentState === "active") unlock();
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
        // The lock is off whether or not its marker goes, and turning it on replaces that.
        if (!isOn) await forgetOwner().catch(() => {});
    },
);
