import { Platform, useWindowDimensions } from "react-native";
import { BREAKPOINT, SIZE } from "../Config/sizes.js";

export const useBreakpoints = () => {
    const { width, height, fontScale } = useWindowDimensions();
    const isWeb = Platform.OS === "web";
    // A phone goes by its shorter side, so that rows keep their height when it turns. A browser's zoom narrows the page.
    const listWidth = Math.min(width, isWeb ? width : height, SIZE.phone);
    return {
        isSideBySide: width >= BREAKPOINT.sideBySide,
        // On a tablet the status bar's white text would lie over a white sidebar.
        hasSidebar: isWeb && width >= BREAKPOINT.sidebar,
        hasLargeText: listWidth / fontScale < BREAKPOINT.twoToALine,
    };
};
