import { create } from "zustand";
import { parseJson } from "../../common/json.js";
import { isBoolean, isOneOf, isText } from "../../common/shapes.js";
import { LAUNCH_THEME } from "../Device/appearance";
import { playHaptic } from "../Device/haptics.js";
import { tellOtherTabs } from "../Device/otherTabs";
import { appStorage } from "../Device/storage.js";

export const SETTINGS_KEY = "settings";
const DEFAULTS = {
    theme: "system",
    biometricLock: false,
    haptics: true,
    saleAlerts: false,
    wereAlertsDenied: false,
    pushToken: null,
};
const CHECKS = { theme: isOneOf(["system", "light", "dark"]), pushToken: isText };

export const useSettings = create(() => ({ ...DEFAULTS, theme: LAUNCH_THEME }));

/** A stored value of the wrong kind gives way to its default, but never turns the lock off. */
export const loadSettings = async () => {
    const stored = parseJson(await appStorage.getItem(SETTINGS_KEY)) ?? {};
    const usable = Object.keys(DEFAULTS)
        .filter(name => (CHECKS[name] ?? isBoolean)(stored[name]))
        .map(name => [name, stored[name]]);
    const biometricLock = Boolean(stored.biometricLock);
    useSettings.setState({ ...DEFAULTS, ...Object.fromEntries(usable), biometricLock });
};

/** A change shows at once, and is taken back if it cannot be stored. */
export const saveSettings = async changes => {
    const before = useSettings.getState();
    // Each save is told to the other tabs, so one that changes nothing could go back and forth for ever.
    if (Object.keys(changes).every(name => changes[name] === before[name])) return;
    useSettings.setState(changes);
    try {
        await appStorage.setItem(SETTINGS_KEY, JSON.stringify(useSettings.getState()));
    } catch (error) {
        useSettings.setState(
            Object.fromEntries(Object.keys(changes).map(name => [name, before[name]])),
        );
        throw error;
    }
    tellOtherTabs(SETTINGS_KEY);
};

/** `kind` is "light", "success" or "warning". */
export const haptic = kind => useSettings.getState().haptics && playHaptic(kind);
