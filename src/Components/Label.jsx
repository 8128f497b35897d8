import { Text } from "react-native";
import { TEXT_STYLES } from "../Config/typography.js";
import { useColors } from "./useColors.js";

/** All of the app's text. `tone` is "text", "muted", "onBrand" or the name of a colour such as "blue". */
const Label = ({ variant = "body", tone = "text", style, ...props }) => {
    const color = useColors()[tone];
    return (
        <Text style={[TEXT_STYLES[variant], { color: color.text ?? color }, style]} {...props} />
    );
};

export default Label;
