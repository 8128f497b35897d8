import { Platform, useWindowDimensions } from "react-native";
import { BREAKPOINT } from "../Config/sizes.js";

export const useBreakpoints = () => {
    const { width } = useWindowDimensions();
    // On a tablet the status bar's white text would lie over a white sidebar.
    const hasSidebar = Platform.OS === "web" && width >= BREAKPOINT.sidebar;
    return { isSideBySide: width >= BREAKPOINT.sideBySide, hasSidebar };
};
