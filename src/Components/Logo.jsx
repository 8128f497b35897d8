import Svg, { Rect } from "react-native-svg";
import { useColors } from "./useColors.js";

const BAR_HEIGHTS = [14, 22, 32];

/** The same mark as the app icon. */
const Logo = ({ size = 64 }) => {
    const { button, onBrand } = useColors();
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Rect width="64" height="64" rx="14" fill={button} />
            {BAR_HEIGHTS.map((height, place) => (
                <Rect
                    key={height}
                    x={16 + place * 12}
                    y={48 - height}
                    width="8"
                    height={height}
                    rx="3"
                    fill={onBrand}
                />
            ))}
        </Svg>
    );
};

export default Logo;
