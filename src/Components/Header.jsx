import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "../Config/sizes.js";
import { refresh, useSync } from "../stores/sync.js";
import IconButton from "./IconButton.jsx";
import Label from "./Label.jsx";
import { useColors } from "./useColors.js";

const ONE_LINE = { tone: "onBrand", numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

const Header = ({ title, subtitle, onBack, action, canRefresh }) => {
    const colors = useColors();
    const { top, left, right } = useSafeAreaInsets();
    const isRefreshing = useSync(state => state.isRefreshing);
    return (
        <View
            style={{
                backgroundColor: colors.header,
                paddingTop: top,
                paddingLeft: left,
                paddingRight: right,
            }}
        >
            <View style={styles.bar}>
                {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
                <View style={styles.words}>
                    <Label role="heading" variant="heading" {...ONE_LINE}>
                        {title}
                    </Label>
                    {subtitle && (
                        <Label variant="caption" style={styles.subtitle} {...ONE_LINE}>
                            {subtitle}
                        </Label>
                    )}
                </View>
                {action}
                {canRefresh && Platform.OS === "web" && (
                    <IconButton
                        testID="refresh"
                        icon="refresh"
                        label="Refresh"
                        isBusy={isRefreshing}
                        onPress={refresh}
                    />
                )}
            </View>
        </View>
    );
};

export default Header;

const styles = StyleSheet.create({
    bar: {
        minHeight: SIZE.header,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: SPACE.sm,
    },
    words: { flex: 1, marginHorizontal: SPACE.sm },
    subtitle: { maxWidth: "80%" },
});
