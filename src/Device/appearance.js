import { Appearance } from "react-native";

/** Makes the system's own parts, such as scroll bars and prompts, follow the chosen theme. */
export const applyTheme = theme => {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
};
