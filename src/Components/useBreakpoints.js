import { useWindowDimensions } from "react-native";
import { BREAKPOINT } from "../Config/sizes.js";

export const useBreakpoints = () => {
    const { width } = useWindowDimensions();
    return {
        isSideBySide: width >= BREAKPOINT.sideBySide,
        hasSidebar: width >= BREAKPOINT.sidebar,
    };
};
