import { StyleSheet, TextInput } from "react-native";
import { useColors } from "../../Components/useColors.js";
import { RADIUS, SIZE, SPACE } from "../../Config/sizes.js";
import { TEXT_STYLES } from "../../Config/typography.js";
import { closeSearch, noteSearchFocus, searchFor } from "../../stores/search.js";

// Autofill keeps what is typed, and a browser's spell check can send it away.
const PRIVATE = {
    autoComplete: "off",
    importantForAutofill: "no",
    autoCorrect: false,
    spellCheck: false,
};

const SearchField = ({ search }) => {
    const colors = useColors();
    return (
        <TextInput
            testID="search-input"
            role="searchbox"
            aria-label="Search by e-mail, name or order number"
            placeholder="E-mail, name or order number"
            placeholderTextColor={colors.muted}
            value={search.text}
            onChangeText={text => searchFor(text)}
            onKeyPress={({ nativeEvent: { key, isComposing } }) =>
                key === "Escape" && !isComposing && closeSearch()
            }
            autoFocus={search.wantsFocus}
            onFocus={noteSearchFocus}
            autoCapitalize="none"
            enterKeyHint="search"
            style={[
                styles.field,
                { color: colors.text, backgroundColor: colors.card, boxShadow: colors.shadow },
            ]}
            {...PRIVATE}
        />
    );
};

export default SearchField;

const styles = StyleSheet.create({
    field: {
        // With a line height as well, iOS sets the text too low.
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        minHeight: SIZE.touch,
        marginHorizontal: SPACE.md,
        marginTop: SPACE.md,
        marginBottom: SPACE.xs,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
    },
});
