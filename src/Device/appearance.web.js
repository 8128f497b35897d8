/** Makes the browser's own parts, such as scroll bars and focus rings, follow the chosen theme. */
export const applyTheme = theme => {
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
};
