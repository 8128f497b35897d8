import { Platform, RefreshControl } from "react-native";
import { refreshShop, useShop } from "../stores/shop.js";
import { useColors } from "./useColors.js";

/** A list's `refreshControl`. The web has no such gesture, and gets a button in the header instead. */
export const usePullToRefresh = () => {
    const colors = useColors();
    const isRefreshing = useShop(shop => shop.isRefreshing);
    if (Platform.OS === "web") return undefined;
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshShop}
            tintColor={colors.muted}
            colors={[colors.button]}
        />
    );
};
