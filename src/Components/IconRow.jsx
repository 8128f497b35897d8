import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Icon from "./Icon.jsx";
import IconTile from "./IconTile.jsx";
import Label from "./Label.jsx";
import Tappable from "./Tappable.jsx";

/** A row of a grouped card: icon tile, title, caption, and a control as its child or else `onPress`. */
const IconRow = ({ icon, tone, title, caption, children, ...props }) => {
    const Row = props.onPress ? Tappable : View;
    return (
        <Row style={styles.row} {...props}>
            <IconTile name={icon} tone={tone} />
            <View style={styles.words}>
                <Label variant="label">{title}</Label>
                <Label variant="caption" tone="muted">
                    {caption}
                </Label>
            </View>
            {props.onPress ? <Icon name="chevron-right" /> : children}
        </Row>
    );
};

export default IconRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
    words: { flex: 1 },
});
