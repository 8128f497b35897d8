import { Appearance } from "react-native";

/** The theme to draw with until the settings have been read. */
export const LAUNCH_THEME = "system";

/** Makes the system's own parts, such as scroll bars and prompts, follow the chosen theme. */
export const applyTheme = theme => {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
};
