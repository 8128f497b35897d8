import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../Config/sizes.js";
import Tappable from "./Tappable.jsx";
import { useColors } from "./useColors.js";

/** With `onPress` the whole card is a button. With `isGroup` its children are rows with lines between. */
const Card = ({ isGroup = false, style, children, ...props }) => {
    const colors = useColors();
    const Surface = props.onPress ? Tappable : View;
    const withLines = () =>
        Children.toArray(children).map((row, place) => (
            <Fragment key={row.key}>
                {place > 0 && <View style={[styles.line, { backgroundColor: colors.border }]} />}
                {row}
            </Fragment>
        ));
    return (
        <Surface
            style={[
                styles.card,
                !isGroup && styles.padded,
                { backgroundColor: colors.card, boxShadow: colors.shadow },
                style,
            ]}
            {...props}
        >
            {isGroup ? withLines() : children}
        </Surface>
    );
};

export default Card;

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card },
    padded: { padding: SPACE.md, gap: SPACE.sm },
    line: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACE.md },
});
