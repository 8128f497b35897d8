import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../Components/Icon.jsx";
import Tappable from "../Components/Tappable.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { useColors } from "../Components/useColors.js";
import { SIZE } from "../Config/sizes.js";
import { TEXT_STYLES } from "../Config/typography.js";
import DashboardScreen from "../Screens/dashboard/DashboardScreen.jsx";
import ProductDetail from "../Screens/products/ProductDetail.jsx";
import ProductList from "../Screens/products/ProductList.jsx";
import SettingsScreen from "../Screens/settings/SettingsScreen.jsx";
import SearchableSales from "../Screens/transactions/SearchableSales.jsx";
import SearchButton from "../Screens/transactions/SearchButton.jsx";
import SelectedSale from "../Screens/transactions/SelectedSale.jsx";
import { scrollToTop } from "../stores/places.js";
import ListAndDetail from "./ListAndDetail.jsx";
import { TAB_ICONS, testIdOfTab } from "./tabIcons.js";

const Tab = createBottomTabNavigator();
const IS_WEB = Platform.OS === "web";

const Transactions = () => (
    <ListAndDetail
        kind="sale"
        list={{
            name: "SaleList",
            title: "Transactions",
            Content: SearchableSales,
            action: <SearchButton />,
            icon: TAB_ICONS.Transactions,
            prompt: "Select a sale to see its buyer.",
        }}
        detail={{ name: "SaleDetail", title: "Transaction", Content: SelectedSale }}
    />
);

const Products = () => (
    <ListAndDetail
        kind="product"
        list={{
            name: "ProductList",
            title: "Products",
            Content: ProductList,
            icon: TAB_ICONS.Products,
            prompt: "Select a product to see its figures.",
        }}
        detail={{ name: "ProductDetail", title: "Product", Content: ProductDetail }}
    />
);

const tabIcon =
    name =>
    ({ focused }) => <Icon name={TAB_ICONS[name]} tone={focused ? "blue" : "muted"} />;

// The default button brings an inline style sheet, which the content security policy refuses.
const tabButton = ({ onPress, role, style, testID, children, ...props }) => (
    <Tappable
        aria-label={props["aria-label"]}
        aria-selected={props["aria-selected"]}
        style={[style, styles.tab]}
        {...{ onPress, role, testID }}
    >
        {children}
    </Tappable>
);

const listenersFor = ({ navigation }) => ({
    tabPress: () => navigation.isFocused() && scrollToTop(),
});

const Tabs = () => {
    const colors = useColors();
    const { bottom } = useSafeAreaInsets();
    const { hasSidebar } = useBreakpoints();
    const isFocused = useIsFocused();
    const optionsFor = ({ route: { name } }) => ({
        headerShown: false,
        tabBarButtonTestID: testIdOfTab(name),
        tabBarAccessibilityLabel: name,
        tabBarIcon: tabIcon(name),
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.blue.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: SIZE.header + bottom },
        tabBarLabelStyle: TEXT_STYLES.tag,
    });
    return (
        <View style={styles.fill} inert={!isFocused}>
            <Tab.Navigator
                screenOptions={optionsFor}
                screenListeners={listenersFor}
                tabBar={hasSidebar ? () => null : undefined}
                // Each tab that is opened is then a page in the browser's history, and Back retraces them.
                backBehavior={IS_WEB ? "fullHistory" : "firstRoute"}
                detachInactiveScreens={!IS_WEB}
            >
                <Tab.Screen name="Dashboard" component={DashboardScreen} />
                <Tab.Screen name="Transactions" component={Transactions} />
                <Tab.Screen name="Products" component={Products} />
                <Tab.Screen name="Settings" component={SettingsScreen} />
            </Tab.Navigator>
        </View>
    );
};

export default Tabs;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    tab: { paddingHorizontal: 0 },
});
