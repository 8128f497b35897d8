import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Card from "./Card.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

/**
 * A row of two lines: `title` and `amount` over `subtitle`, `tags` and `note`. Nothing is cut short, as
 * names and addresses often differ only at their ends, so what does not fit takes another line.
 */
const ListRow = ({
    title,
    amount,
    subtitle,
    note,
    tags,
    isVoid = false,
    isSelected = false,
    ...props
}) => {
    const colors = useColors();
    return (
        <View style={styles.margin}>
            <Card
                aria-current={isSelected}
                dataSet={props.onPress && { row: true }}
                style={[styles.card, isSelected && { backgroundColor: colors.blue.fill }]}
                {...props}
            >
                <View style={styles.line}>
                    <Label variant="strong" style={styles.title}>
                        {title}
                    </Label>
                    <Label
                        variant="amount"
                        tone={isVoid ? "muted" : "text"}
                        style={[styles.whole, isVoid && styles.struck]}
                    >
                        {amount}
                    </Label>
                </View>
                <View style={styles.line}>
                    <Label variant="caption" tone="muted" style={styles.whole}>
                        {subtitle}
                    </Label>
                    <View style={[styles.line, styles.whole, styles.trail]}>
                        {tags}
                        <Label variant="caption" tone="muted">
                            {note}
                        </Label>
                    </View>
                </View>
            </Card>
        </View>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    margin: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    card: { paddingVertical: SPACE.sm + SPACE.xs, gap: 0 },
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 0 },
    whole: { maxWidth: "100%" },
    trail: { marginLeft: "auto" },
    struck: { textDecorationLine: "line-through" },
});
