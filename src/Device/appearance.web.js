// The settings cannot be read before the first paint, so web/public/launch-theme.js reads this copy.
const THEME_KEY = "sales-dashboard.theme";

const { dataset, style } = document.documentElement;

/** The theme to draw with until the settings have been read. */
export const LAUNCH_THEME = ["light", "dark"].includes(dataset.theme) ? dataset.theme : "system";

/** Makes the browser's own parts, such as scroll bars and focus rings, follow the chosen theme. */
export const applyTheme = theme => {
    style.colorScheme = theme === "system" ? "light dark" : theme;
    dataset.theme = theme;
    try {
        localStorage.setItem(THEME_KEY, theme);
    } catch {
        // On a full device, the next launch begins in the system's theme.
    }
};
