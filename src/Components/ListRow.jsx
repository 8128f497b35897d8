import { StyleSheet, View } from "react-native";
import { SPACE } from "../Config/sizes.js";
import Card from "./Card.jsx";
import Label from "./Label.jsx";
import RowTitle from "./RowTitle.jsx";
import { useBreakpoints } from "./useBreakpoints.js";
import { useColors } from "./useColors.js";

// An empty text has no height.
const BLANK = "\u00a0";

const Caption = ({ style, children }) => (
    <Label variant="caption" tone="muted" numberOfLines={1} style={style}>
        {children || BLANK}
    </Label>
);

/**
 * A row of two lines: `title`, `tags` and `amount` over `subtitle` and `note`. With large text it has
 * four. All rows have one height at any width, so a list knows where those are that it has not drawn.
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
    const { hasLargeText } = useBreakpoints();
    const pair = hasLargeText ? styles.stacked : styles.apart;
    return (
        <View style={styles.margin}>
            <Card
                aria-current={isSelected}
                dataSet={props.onPress && { row: true }}
                style={[styles.card, isSelected && { backgroundColor: colors.blue.fill }]}
                {...props}
            >
                <View style={pair}>
                    <View style={[styles.line, styles.shrinking]}>
                        <RowTitle>{title || BLANK}</RowTitle>
                        {!hasLargeText && tags}
                    </View>
                    <View style={styles.line}>
                        <Label
                            variant="amount"
                            tone={isVoid ? "muted" : "text"}
                            numberOfLines={1}
                            style={[styles.whole, isVoid && styles.struck]}
                        >
                            {amount || BLANK}
                        </Label>
                        {hasLargeText && <View style={styles.shrinking}>{tags}</View>}
                    </View>
                </View>
                <View style={pair}>
                    <Caption style={styles.shrinking}>{subtitle}</Caption>
                    <Caption style={styles.whole}>{note}</Caption>
                </View>
            </Card>
        </View>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    margin: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    card: { paddingVertical: SPACE.sm + SPACE.xs, gap: 0 },
    apart: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.md },
    stacked: { alignItems: "flex-start" },
    line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, maxWidth: "100%" },
    shrinking: { flexShrink: 1 },
    whole: { flexShrink: 0 },
    struck: { textDecorationLine: "line-through" },
});
