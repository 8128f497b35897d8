import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Icon from "../../Components/Icon.jsx";
import Label from "../../Components/Label.jsx";
import Tappable from "../../Components/Tappable.jsx";
import { SPACE } from "../../Config/sizes.js";
import { listNameOf } from "../../stores/members.js";
import { savePlace } from "../../stores/places.js";
import { formatShare, lineName } from "./wording.js";

/** One line of MRR, with the amount of its `group`. It opens its members. */
const MrrLine = ({ line, group, caption, tone }) => {
    const navigation = useNavigation();
    const open = () => {
        savePlace(listNameOf(line), null);
        navigation.navigate("Members", { line });
    };
    return (
        <Tappable testID={`mrr-line-${line}`} style={styles.row} onPress={open}>
            <View style={styles.pair}>
                <View style={styles.words}>
                    <Label variant="small">{lineName(line)}</Label>
                    <Label variant="caption" tone="muted">
                        {caption}
                    </Label>
                </View>
                <Label variant="label" tone={tone}>
                    {formatShare(line, group)}
                </Label>
            </View>
            <Icon name="chevron-right" />
        </Tappable>
    );
};

export default MrrLine;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        padding: SPACE.md,
        paddingRight: SPACE.sm,
    },
    pair: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: SPACE.md,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
