import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { SIZE } from "../Config/sizes.js";
import { useColors } from "./useColors.js";

/** Always decoration: the control around an icon carries the label. */
const Icon = ({ name, tone = "muted", size = SIZE.icon }) => {
    const color = useColors()[tone];
    return <MaterialDesignIcons name={name} size={size} color={color.text ?? color} aria-hidden />;
};

export default Icon;
