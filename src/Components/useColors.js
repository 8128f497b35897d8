import { useColorScheme } from "react-native";
import { PALETTES } from "../Config/colors.js";
import { useSettings } from "../stores/settings.js";

export const useColors = () => {
    const system = useColorScheme();
    const theme = useSettings(settings => settings.theme);
    return PALETTES[theme] ?? PALETTES[system] ?? PALETTES.light;
};
