import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { useColors } from "./useColors.js";

const SMUDGE_SPACING = 13;

/** Looks like blurred text, but is drawn: real blur does nothing on iOS, and would leave the text readable. */
const Blurred = ({ width = 96, height = 24 }) => {
    const { muted } = useColors();
    const id = `smudge${useId().replace(/\W/g, "")}`;
    const radius = height / 2;
    const count = Math.floor((width - height) / SMUDGE_SPACING) + 1;
    return (
        <View testID="blurred" aria-hidden>
            <Svg width={width} height={height}>
                <Defs>
                    <RadialGradient id={id}>
                        <Stop offset="0" stopColor={muted} stopOpacity="0.45" />
                        <Stop offset="1" stopColor={muted} stopOpacity="0" />
                    </RadialGradient>
                </Defs>
                {Array.from({ length: count }, (_, place) => (
                    <Ellipse
                        key={place}
                        cx={radius + place * SMUDGE_SPACING}
                        cy={radius}
                        rx={radius}
                        ry={radius - (place % 3)}
                        fill={`url(#${id})`}
                    />
                ))}
            </Svg>
        </View>
    );
};

export default Blurred;
