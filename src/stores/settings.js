import { create } from "zustand";
import { parseJson } from "../../common/json.js";
import { playHaptic } from "../Device/haptics.js";
import { tellOtherTabs } from "../Device/otherTabs";
import { appStorage } from "../Device/storage.js";

export const SETTINGS_KEY = "settings";
const DEFAULTS = {
    theme: "system",
    biometricLock: false,
    haptics: true,
    saleAlerts: false,
    pushToken: null,
};

export const useSettings = create(() => DEFAULTS);

export const loadSettings = async () =>
    useSettings.setState({ ...DEFAULTS, ...parseJson(await appStorage.getItem(SETTINGS_KEY)) });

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
