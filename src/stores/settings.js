import { create } from "zustand";
import { parseJson } from "../../common/json.js";
import { playHaptic } from "../Device/haptics.js";
import { onWordFromOtherTabs, tellOtherTabs } from "../Device/otherTabs";
import { appStorage } from "../Device/storage.js";

const KEY = "settings";
const DEFAULTS = {
    theme: "system",
    biometricLock: false,
    haptics: true,
    saleAlerts: false,
    pushToken: null,
};

export const useSettings = create(() => DEFAULTS);

export const loadSettings = async () =>
    useSettings.setState({ ...DEFAULTS, ...parseJson(await appStorage.getItem(KEY)) });

export const saveSettings = async changes => {
    useSettings.setState(changes);
    await appStorage.setItem(KEY, JSON.stringify(useSettings.getState()));
    tellOtherTabs(KEY);
};

/** `kind` is "light", "success" or "warning". */
export const haptic = kind => useSettings.getState().haptics && playHaptic(kind);

export const watchSettings = () => onWordFromOtherTabs(KEY, loadSettings);
