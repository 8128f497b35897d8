import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Card from "./Card.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

/** A row of two lines: `title` and `amount` over `subtitle` and `note`. `tag` goes before the amount. */
const ListRow = ({
    title,
    amount,
    subtitle,
    note,
    tag,
    isVoid = false,
    isSelected = false,
    ...props
}) => {
    const colors = useColors();
    return (
        <View style={styles.margin}>
            <Card
                aria-current={isSelected}
                style={[styles.card, isSelected && { backgroundColor: colors.blue.fill }]}
                {...props}
            >
                <View style={styles.line}>
                    <Label variant="strong" numberOfLines={1} style={styles.lead}>
                        {title}
                    </Label>
                    <Label
                        variant="amount"
                        tone={isVoid ? "muted" : "text"}
                        style={[styles.trail, isVoid && styles.struck]}
                    >
                        {amount}
                    </Label>
                </View>
                <View style={styles.line}>
                    <Label variant="caption" tone="muted" numberOfLines={1} style={styles.lead}>
                        {subtitle}
                    </Label>
                    {tag}
                    <Label variant="caption" tone="muted" style={styles.trail}>
                        {note}
                    </Label>
                </View>
            </Card>
        </View>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    margin: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    card: { paddingVertical: SPACE.sm + SPACE.xs, gap: 0 },
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
    lead: { flexGrow: 1, flexBasis: 56, overflow: "hidden" },
    trail: { maxWidth: "100%" },
    struck: { textDecorationLine: "line-through" },
});
