import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import BrandScreen from "../Components/BrandScreen.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { useColors } from "../Components/useColors.js";
import { FONTS } from "../Config/typography.js";
import { resetAddress } from "../Device/address";
import DifferencesScreen from "../Screens/dashboard/DifferencesScreen.jsx";
import LockScreen from "../Screens/lock/LockScreen.jsx";
import MrrScreen from "../Screens/mrr/MrrScreen.jsx";
import PlansScreen from "../Screens/plans/PlansScreen.jsx";
import { openSaleInList, openSaleList } from "../Screens/transactions/navigation.js";
import SaleScreen from "../Screens/transactions/SaleScreen.jsx";
import { useAlerts } from "../stores/alerts.js";
import { useLock } from "../stores/lock.js";
import { jumpToPeriod } from "../stores/places.js";
import { LINKING } from "./linking.js";
import Members from "./Members.jsx";
import { savedStateOf } from "./savedState.js";
import Sidebar from "./Sidebar.jsx";
import { STACK_OPTIONS } from "./stackOptions.js";
import Tabs from "./Tabs.jsx";

const Stack = createNativeStackNavigator();

const font = fontFamily => ({ fontFamily, fontWeight: "normal" });

const themeOf = ({ isDark, blue, background, card, text, border }) => ({
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: blue.text, background, card, text, border },
    fonts: {
        regular: font(FONTS.regular),
        medium: font(FONTS.medium),
        bold: font(FONTS.semiBold),
        heavy: font(FONTS.semiBold),
    },
});

const Layout = ({ children, ...stack }) => (
    <View style={styles.row}>
        {useBreakpoints().hasSidebar && <Sidebar {...stack} />}
        <View style={styles.fill}>{children}</View>
    </View>
);

const renderLayout = props => <Layout {...props} />;

const Navigator = props => {
    const navigation = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    const tapped = useAlerts(alerts => alerts.tapped);

    // A tapped alert waits in its store until the lock is open and this is mounted.
    useEffect(() => {
        if (!isReady || !tapped) return;
        useAlerts.setState({ tapped: null });
        if (tapped.saleId) {
            openSaleInList(navigation, { id: tapped.saleId });
        } else {
            jumpToPeriod("today");
            openSaleList(navigation);
        }
    }, [isReady, navigation, tapped]);

    return (
        <NavigationContainer
            ref={navigation}
            theme={themeOf(useColors())}
            linking={LINKING}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
            {...props}
        >
            <Stack.Navigator screenOptions={STACK_OPTIONS} layout={renderLayout}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="Mrr" component={MrrScreen} />
                <Stack.Screen name="Members" component={Members} />
                <Stack.Screen name="Differences" component={DifferencesScreen} />
                <Stack.Screen name="Plans" component={PlansScreen} />
                <Stack.Screen name="Sale" component={SaleScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};

/** While locked the screens are not mounted at all, and they come back where they were. */
const SellerRoutes = () => {
    const { isLocked, isCovered } = useLock();
    const place = useRef(undefined);
    // A sign-in returns to the address that it began at, which must not be the last seller's.
    useEffect(() => resetAddress, []);
    if (isLocked) return <LockScreen />;
    return (
        <>
            <View style={[styles.fill, isCovered && styles.hidden]} aria-hidden={isCovered}>
                <Navigator
                    initialState={place.current}
                    onStateChange={state => (place.current = savedStateOf(state))}
                />
            </View>
            {isCovered && <BrandScreen />}
        </>
    );
};

export default SellerRoutes;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flex: 1, flexDirection: "row" },
    hidden: { opacity: 0 },
});
