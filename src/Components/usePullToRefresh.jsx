import { RefreshControl } from "../Device/refreshControl";
import { refresh, useSync } from "../stores/sync.js";
import { useColors } from "./useColors.js";

/** A scroll view's `refreshControl`. */
export const usePullToRefresh = () => {
    const colors = useColors();
    const isRefreshing = useSync(state => state.isRefreshing);
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.muted}
            colors={[colors.onBrand]}
            progressBackgroundColor={colors.button}
        />
    );
};
