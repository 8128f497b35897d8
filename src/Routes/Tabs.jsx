import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../Components/Icon.jsx";
import Tappable from "../Components/Tappable.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { useColors } from "../Components/useColors.js";
import { RADIUS, SIZE } from "../Config/sizes.js";
import { TEXT_STYLES } from "../Config/typography.js";
import DashboardScreen from "../Screens/dashboard/DashboardScreen.jsx";
import ProductDetail from "../Screens/products/ProductDetail.jsx";
import ProductList from "../Screens/products/ProductList.jsx";
import SettingsScreen from "../Screens/settings/SettingsScreen.jsx";
import SaleDetail from "../Screens/transactions/SaleDetail.jsx";
import SaleList from "../Screens/transactions/SaleList.jsx";
import ListAndDetail from "./ListAndDetail.jsx";

const Tab = createBottomTabNavigator();

const ICONS = {
    Dashboard: "view-dashboard-outline",
    Transactions: "receipt-text-outline",
    Products: "package-variant",
    Settings: "cog-outline",
};

const Transactions = () => (
    <ListAndDetail
        list={{
            name: "SaleList",
            title: "Transactions",
            Content: SaleList,
            icon: ICONS.Transactions,
            prompt: "Select a sale to see its buyer.",
        }}
        detail={{ name: "SaleDetail", title: "Transaction", Content: SaleDetail }}
    />
);

const Products = () => (
    <ListAndDetail
        list={{
            name: "ProductList",
            title: "Products",
            Content: ProductList,
            icon: ICONS.Products,
            prompt: "Select a product to see its figures.",
        }}
        detail={{ name: "ProductDetail", title: "Product", Content: ProductDetail }}
    />
);

const tabIcon =
    name =>
    ({ focused }) => <Icon name={ICONS[name]} tone={focused ? "blue" : "muted"} />;

// The default button brings an inline style sheet, which the content security policy refuses.
const tabButton = ({ onPress, role, style, testID, children, ...props }) => (
    <Tappable
        aria-label={props["aria-label"]}
        aria-selected={props["aria-selected"]}
        {...{ onPress, role, style, testID }}
    >
        {children}
    </Tappable>
);

const Tabs = () => {
    const colors = useColors();
    const { bottom } = useSafeAreaInsets();
    const { hasSidebar } = useBreakpoints();
    const placement = hasSidebar
        ? {
              tabBarPosition: "left",
              tabBarStyle: styles.sidebar,
              tabBarItemStyle: styles.sidebarItem,
              tabBarActiveBackgroundColor: colors.blue.fill,
              tabBarLabelStyle: TEXT_STYLES.label,
          }
        : { tabBarStyle: { height: SIZE.header + bottom }, tabBarLabelStyle: TEXT_STYLES.tag };
    const optionsFor = ({ route: { name } }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${name.toLowerCase()}`,
        tabBarAccessibilityLabel: name,
        tabBarIcon: tabIcon(name),
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.blue.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        ...placement,
    });
    return (
        <Tab.Navigator screenOptions={optionsFor} detachInactiveScreens={Platform.OS !== "web"}>
            <Tab.Screen name="Dashboard" component={DashboardScreen} />
            <Tab.Screen name="Transactions" component={Transactions} />
            <Tab.Screen name="Products" component={Products} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
};

export default Tabs;

const styles = StyleSheet.create({
    sidebar: { minWidth: 220, width: 220 },
    sidebarItem: { borderRadius: RADIUS.card },
});
