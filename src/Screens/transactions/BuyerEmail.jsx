import { Pressable, StyleSheet, View } from "react-native";
import Field from "../../Components/Field.jsx";
import IconButton from "../../Components/IconButton.jsx";
import { SPACE } from "../../Config/sizes.js";
import { copyText } from "../../Device/clipboard";
import { haptic } from "../../stores/settings.js";
import { reportingFailure, showToast } from "../../stores/toasts.js";

/** A long press copies it. The button does the same for a keyboard or a screen reader. */
const BuyerEmail = ({ email }) => {
    const copy = reportingFailure(
        "Couldn't copy. Allow this site to use the clipboard.",
        async () => {
            await copyText(email);
            haptic("light");
            showToast("E-mail copied.");
        },
    );
    return (
        <View style={styles.row}>
            <Pressable
                testID="buyer-email"
                accessible={false}
                tabIndex={-1}
                onLongPress={copy}
                style={styles.field}
            >
                <Field name="E-mail" value={email} />
            </Pressable>
            <IconButton icon="content-copy" tone="blue" label="Copy e-mail" onPress={copy} />
        </View>
    );
};

export default BuyerEmail;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.sm },
    field: { flex: 1, marginRight: -SPACE.md, userSelect: "none" },
});
