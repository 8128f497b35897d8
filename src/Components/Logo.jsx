import Svg, { Rect } from "react-native-svg";
import { useColors } from "./useColors.js";

const BAR_HEIGHTS = [14, 22, 32];

/** The same mark as the app icon. */
const Logo = ({ size = 64, isInverted = false }) => {
    const { button, onBrand } = useColors();
    const [ground, bars] = isInverted ? [onBrand, button] : [button, onBrand];
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Rect width="64" height="64" rx="14" fill={ground} />
            {BAR_HEIGHTS.map((height, place) => (
                <Rect
                    key={height}
                    x={16 + place * 12}
                    y={48 - height}
                    width="8"
                    height={height}
                    rx="3"
                    fill={bars}
                />
            ))}
        </Svg>
    );
};

export default Logo;
