import { Platform } from "react-native";

export const STACK_OPTIONS = {
    headerShown: false,
    // On the web a covered screen is otherwise not displayed, and a list in it loses its place.
    presentation: Platform.OS === "web" ? "transparentModal" : "card",
};
