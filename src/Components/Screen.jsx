import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusMemory } from "../Device/focus";
import Header from "./Header.jsx";
import SyncBanners from "./SyncBanners.jsx";
import { useColors } from "./useColors.js";

/** A header over its content. `isSynced` is for screens that show the seller's sales or products. */
const Screen = ({ title, subtitle, onBack, isSynced = false, children }) => {
    const colors = useColors();
    const { left, right } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    return (
        // On the web a covered screen stays laid out, and `inert` keeps the keyboard out of it.
        <View
            style={[styles.fill, { backgroundColor: colors.background }]}
            inert={!isFocused}
            ref={useFocusMemory(isFocused)}
        >
            <Header
                title={title}
                subtitle={subtitle}
                onBack={onBack}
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
