import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import Icon from "../Components/Icon.jsx";
import Label from "../Components/Label.jsx";
import Logo from "../Components/Logo.jsx";
import { openTab } from "../Components/openTab.js";
import Tappable from "../Components/Tappable.jsx";
import { useColors } from "../Components/useColors.js";
import { RADIUS, SIZE, SPACE } from "../Config/sizes.js";
import { scrollToTop } from "../stores/places.js";
import { useSession } from "../stores/session.js";
import { TAB_ICONS, testIdOfTab } from "./tabIcons.js";

/** The tabs on a desktop. It stands beside the root stack, whose `state` it is given, so no screen covers it. */
const Sidebar = ({ state: { routes }, navigation }) => {
    const colors = useColors();
    const sellerName = useSession(({ session }) => session?.sellerName);
    const currentTab = getFocusedRouteNameFromRoute(routes[0]) ?? "Dashboard";
    const open = name =>
        name === currentTab && routes.length === 1 ? scrollToTop() : openTab(navigation, name);
    return (
        <View
            role="navigation"
            style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
            <LinearGradient
                colors={colors.summaryGradient}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.seller}
            >
                <Logo size={SIZE.iconTile} isInverted />
                <Label testID="seller-name" variant="strong" tone="onBrand" numberOfLines={2}>
                    {sellerName}
                </Label>
            </LinearGradient>
            {Object.entries(TAB_ICONS).map(([name, icon]) => {
                const isOpen = name === currentTab;
                const tone = isOpen ? "blue" : "muted";
                return (
                    <Tappable
                        key={name}
                        testID={testIdOfTab(name)}
                        aria-label={name}
                        aria-current={isOpen && "page"}
                        onPress={() => open(name)}
                        style={[styles.item, isOpen && { backgroundColor: colors.blue.fill }]}
                    >
                        <Icon name={icon} tone={tone} />
                        <Label variant="label" tone={tone}>
                            {name}
                        </Label>
                    </Tappable>
                );
            })}
        </View>
    );
};

export default Sidebar;

const styles = StyleSheet.create({
    bar: { width: SIZE.sidebar, gap: SPACE.xs, borderRightWidth: StyleSheet.hairlineWidth },
    seller: { padding: SPACE.lg, gap: SPACE.sm, marginBottom: SPACE.sm },
    item: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        marginHorizontal: SPACE.sm,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.card,
    },
});
