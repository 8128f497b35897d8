import { StyleSheet } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import { RADIUS, SIZE } from "../Config/sizes.js";
import Icon from "./Icon.jsx";
import { useColors } from "./useColors.js";

/** An icon on a `gradient`, or else on the tint of its `tone`. */
const IconTile = ({ name, tone = "blue", gradient }) => {
    const { fill } = useColors()[tone];
    return (
        <LinearGradient
            colors={gradient ?? [fill, fill]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.tile}
        >
            <Icon name={name} tone={gradient ? "onBrand" : tone} />
        </LinearGradient>
    );
};

export default IconTile;

const styles = StyleSheet.create({
    tile: {
        width: SIZE.iconTile,
        height: SIZE.iconTile,
        borderRadius: RADIUS.card,
        alignItems: "center",
        justifyContent: "center",
    },
});
