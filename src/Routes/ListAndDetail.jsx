import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import EmptyState from "../Components/EmptyState.jsx";
import Gated from "../Components/Gated.jsx";
import Screen from "../Components/Screen.jsx";
import { useBreakpoints } from "../Components/useBreakpoints.js";
import { useColors } from "../Components/useColors.js";
import { useAccess } from "../stores/access.js";
import { noteSelection } from "../stores/places.js";
import Panes from "./Panes.jsx";
import { STACK_OPTIONS } from "./stackOptions.js";

const Stack = createNativeStackNavigator();

const Unselected = ({ icon, prompt }) => {
    const isFocused = useIsFocused();
    return useAccess() === "open" && isFocused && <EmptyState icon={icon} title={prompt} />;
};

/** Back from a detail that another tab opened closes it, and goes on back to that tab. */
const detailListeners = ({ navigation, route }) => ({
    beforeRemove: ({ data: { action } }) => {
        if (action.type === "GO_BACK" && route.params.isFromOtherTab === true) {
            navigation.getParent().goBack();
        }
    },
});

/**
 * A stack of a list and its detail. From tablet width the list moves out to stand beside the
 * stack. The selection is the stack's own state in both layouts, so it outlasts a resize.
 */
const ListAndDetail = ({ kind, list, detail }) => {
    const colors = useColors();
    const { isSideBySide } = useBreakpoints();

    const renderList = (navigation, selectedId) => {
        const select = selection => {
            noteSelection(kind, selection.id);
            navigation.navigate(detail.name, selection);
        };
        return (
            <Gated>
                <list.Content selectedId={selectedId} onSelect={select} />
            </Gated>
        );
    };

    const renderSideBySide = ({ state: { routes }, navigation, children }) => {
        const selection = routes[1]?.params;
        return (
            <Screen title={list.title} action={list.action} isSynced>
                <Panes list={renderList(navigation, selection?.id)} selection={selection}>
                    {children}
                </Panes>
            </Screen>
        );
    };

    const renderListScreen = ({ navigation }) =>
        isSideBySide ? (
            <Unselected icon={list.icon} prompt={list.prompt} />
        ) : (
            <Screen title={list.title} action={list.action} isSynced>
                {renderList(navigation)}
            </Screen>
        );

    const renderDetailScreen = ({ navigation, route }) => {
        const content = (
            <Gated>
                <detail.Content
                    params={route.params}
                    showList={() => isSideBySide || navigation.popTo(list.name)}
                />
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
            <Stack.Screen name={detail.name} listeners={detailListeners}>
                {renderDetailScreen}
            </Stack.Screen>
        </Stack.Navigator>
    );
};

export default ListAndDetail;
