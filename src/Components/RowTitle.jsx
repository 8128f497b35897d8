import { Platform, StyleSheet, Text } from "react-native";
import Label from "./Label.jsx";

const LONGEST_WHOLE_NAME = 20;
const LONGEST_ENDING = 9;

/** A long name's start, and as many of its last words as make a short ending. */
const splitName = name => {
    const cut = name.indexOf(" ", name.length - LONGEST_ENDING);
    return name.length > LONGEST_WHOLE_NAME && cut > 0 ? [name.slice(0, cut), name.slice(cut)] : [];
};

/** A name on one line. Names often differ only at their ends, so one that is too long loses its middle. */
const RowTitle = ({ children: name }) => {
    // A browser can only cut the end off a text, so there the ending is a text of its own.
    const [start, ending] = Platform.OS === "web" ? splitName(name) : [];
    return ending ? (
        <Label variant="strong" style={[styles.title, styles.parts]}>
            <Text numberOfLines={1} style={styles.title}>
                {start}
            </Text>
            <Text numberOfLines={1} style={styles.ending}>
                {ending}
            </Text>
        </Label>
    ) : (
        <Label variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
            {name}
        </Label>
    );
};

export default RowTitle;

const styles = StyleSheet.create({
    // It takes only the room that it needs, or a name written from the right would end against the amount.
    title: { flexShrink: 1 },
    parts: { display: "flex" },
    // Where there is room for only one of them, the start wins.
    ending: { flexShrink: 0, maxWidth: "calc(100% - 72px)", whiteSpace: "pre" },
});
