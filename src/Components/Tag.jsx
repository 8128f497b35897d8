import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../Config/sizes.js";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const Tag = ({ label, tone }) => (
    <View style={[styles.tag, { backgroundColor: useColors()[tone].fill }]}>
        <Label variant="tag" tone={tone} numberOfLines={1}>
            {label}
        </Label>
    </View>
);

export default Tag;

const styles = StyleSheet.create({
    tag: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill, maxWidth: "100%" },
});
