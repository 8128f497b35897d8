@font-face {
    font-family: "Poppins-Regular";
    src: url("../assets/fonts/Poppins-Regular.ttf");
    font-display: swap;
}

@font-face {
    font-family: "Poppins-Medium";
    src: url("../assets/fonts/Poppins-Medium.ttf");
    font-display: swap;
}

@font-face {
    font-family: "Poppins-SemiBold";
    src: url("../assets/fonts/Poppins-SemiBold.ttf");
    font-display: swap;
}

@font-face {
    font-family: "MaterialDesignIcons";
    src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

/* The colours of the app's first screen, so that nothing white shows before the script has run. */
html {
    background: #1976d2;
    color: #ffffff;
}

html[data-theme="dark"] {
    background: #0a2540;
}

@media (prefers-color-scheme: dark) {
    html:not([data-theme="light"]) {
        background: #0a2540;
    }
}

#root {
    display: flex;
}
