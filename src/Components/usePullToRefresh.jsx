import { Platform, RefreshControl } from "react-native";
import { refresh, useSync } from "../stores/sync.js";
import { useColors } from "./useColors.js";

/** A list's `refreshControl`. The web has no such gesture, and gets a button in the header instead. */
export const usePullToRefresh = () => {
    const colors = useColors();
    const isRefreshing = useSync(state => state.isRefreshing);
    if (Platform.OS === "web") return undefined;
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.muted}
            colors={[colors.button]}
        />
    );
};
