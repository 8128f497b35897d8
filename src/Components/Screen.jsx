import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEscapeKey, useFocusMemory } from "../Device/focus";
import Header from "./Header.jsx";
import SyncBanners from "./SyncBanners.jsx";
import { useColors } from "./useColors.js";

/**
 * A header, which can hold a button as its `action`, over its content.
 * `isSynced` is for screens that show the seller's sales or products.
 */
const Screen = ({ title, subtitle, onBack, action, isSynced = false, children }) => {
    const colors = useColors();
    const { left, right } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const screen = useFocusMemory(isFocused);
    useEscapeKey(screen, onBack);
    return (
        // On the web a covered screen stays laid out, and `inert` keeps the keyboard out of it.
        <View
            style={[styles.fill, { backgroundColor: colors.background }]}
            inert={!isFocused}
            ref={screen}
        >
            <Header
                title={title}
                subtitle={subtitle}
                onBack={onBack}
                action={action}
                canRefresh={isSynced && isFocused}
            />
            <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
                {isSynced && isFocused && <SyncBanners />}
                {children}
            </View>
        </View>
    );
};

export default Screen;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
