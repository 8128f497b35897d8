import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StyleSheet, View } from "react-native";
import EmptyState from "../Components/EmptyState.jsx";
import Gated from "../Components/Gated.jsx";
import Screen from "../Components/Screen.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { useColors } from "../Components/useColors.js";
import { useAccess } from "../stores/access.js";
import { STACK_OPTIONS } from "./stackOptions.js";

const Stack = createNativeStackNavigator();

const Unselected = ({ icon, prompt }) => {
    const isFocused = useIsFocused();
    return useAccess() === "open" && isFocused && <EmptyState icon={icon} title={prompt} />;
};

/**
 * A stack of a list and its detail. From tablet width the list moves out to stand beside the
 * stack. The selection is the stack's own state in both layouts, so it outlasts a resize.
 */
const ListAndDetail = ({ list, detail }) => {
    const colors = useColors();
    const { isSideBySide } = useBreakpoints();

    const renderList = (navigation, selectedId) => (
        <Gated>
            <list.Content
                selectedId={selectedId}
                onSelect={selection => navigation.navigate(detail.name, selection)}
            />
        </Gated>
    );

    const renderSideBySide = ({ state: { routes }, navigation, children }) => (
        <Screen title={list.title} isSynced>
            <View style={styles.panes}>
                <View style={[styles.listPane, { borderColor: colors.border }]}>
                    {renderList(navigation, routes[1]?.params.id)}
                </View>
                <View style={styles.detailPane}>{children}</View>
            </View>
        </Screen>
    );

    const renderListScreen = ({ navigation }) =>
        isSideBySide ? (
            <Unselected icon={list.icon} prompt={list.prompt} />
        ) : (
            <Screen title={list.title} isSynced>
                {renderList(navigation)}
            </Screen>
        );

    const renderDetailScreen = ({ navigation, route }) => {
        const content = (
            <Gated>
                <detail.Content params={route.params} />
            </Gated>
        );
        if (isSideBySide) return content;
        return (
            <Screen title={detail.title} onBack={() => navigation.goBack()} isSynced>
                {content}
            </Screen>
        );
    };

    return (
        <Stack.Navigator
            layout={isSideBySide ? renderSideBySide : undefined}
            screenOptions={{
                ...STACK_OPTIONS,
                animation: isSideBySide ? "none" : "default",
                contentStyle: { backgroundColor: colors.background },
            }}
        >
            <Stack.Screen name={list.name}>{renderListScreen}</Stack.Screen>
            <Stack.Screen name={detail.name}>{renderDetailScreen}</Stack.Screen>
        </Stack.Navigator>
    );
};

export default ListAndDetail;

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    listPane: { width: "45%", maxWidth: 480, borderRightWidth: StyleSheet.hairlineWidth },
    detailPane: { flex: 1 },
});
