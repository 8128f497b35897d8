import { StackActions } from "@react-navigation/native";
import { Platform } from "react-native";

/** Opens a tab from anywhere, and closes the screens that cover the tabs. */
export const openTab = (navigation, screen, params) => {
    const open = () => navigation.navigate("Tabs", { screen, params }, { pop: true });
    // The container has no state until the first navigation, which a tapped alert can be.
    const { type, index } = navigation.getState() ?? {};
    const areTabsCovered = type === "stack" && index > 0;
    if (Platform.OS !== "web" || !areTabsCovered) return open();
    // In one step, the new tab would replace the old in the browser's history, and Back could leave the app.
    navigation.dispatch(StackActions.popToTop());
    setTimeout(open);
};
