import { useEffect, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, SIZE } from "../Config/sizes.js";

const FULL_PULL = 96;
// How far the spinner comes down from its place just out of sight.
const SPINNER_TRAVEL = 56;

/** Follows one finger that drags `scroller` down from its top, and tells how much of a full pull that is. */
const watchPulls = (scroller, { onPull, onFullPull }) => {
    const listening = new AbortController();
    const listen = (type, listener) =>
        scroller.addEventListener(type, listener, { passive: true, signal: listening.signal });
    let origin = null;
    let share = 0;
    const startFrom = touch => {
        origin = touch && { x: touch.clientX, y: touch.clientY };
        onPull((share = 0));
    };
    listen("touchstart", ({ touches }) =>
        startFrom(touches.length === 1 && scroller.scrollTop <= 0 ? touches[0] : null),
    );
    listen("touchmove", ({ touches: [{ clientX, clientY }] }) => {
        if (!origin) return;
        if (scroller.scrollTop > 0) return startFrom(null);
        const down = clientY - origin.y;
        share = down > Math.abs(clientX - origin.x) ? Math.min(1, down / FULL_PULL) : 0;
        onPull(share);
    });
    listen("touchend", () => {
        if (share === 1) onFullPull();
        startFrom(null);
    });
    listen("touchcancel", () => startFrom(null));
    // Otherwise the browser takes the same pull as its own, and reloads the page.
    scroller.style.overscrollBehaviorY = "contain";
    return () => listening.abort();
};

/**
 * react-native-web's own does nothing. Its scroll view draws this as its first child. The spinner stays
 * until the promise from `onRefresh` settles, so it does not show for a refresh from the header's button.
 */
export const RefreshControl = ({ onRefresh, colors: [color], progressBackgroundColor }) => {
    const anchor = useRef(null);
    const [pulled, setPulled] = useState(0);
    const [isRefreshing, setIsRefreshing] = useState(false);
    useEffect(() => {
        const onFullPull = () => {
            setIsRefreshing(true);
            onRefresh().finally(() => setIsRefreshing(false));
        };
        return watchPulls(anchor.current.parentElement, { onPull: setPulled, onFullPull });
    }, [onRefresh]);
    const share = isRefreshing ? 1 : pulled;
    const shown = {
        backgroundColor: progressBackgroundColor,
        opacity: share === 1 ? 1 : share / 2,
        transform: [{ translateY: share * SPINNER_TRAVEL }],
    };
    return (
        <View ref={anchor} style={styles.anchor}>
            {share > 0 && (
                <View testID="pull-spinner" style={[styles.spinner, shown]} aria-hidden>
                    <ActivityIndicator
                        color={color}
                        animating={isRefreshing}
                        hidesWhenStopped={false}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    anchor: { alignItems: "center", zIndex: 1, pointerEvents: "none" },
    spinner: {
        position: "absolute",
        bottom: 0,
        width: SIZE.iconTile,
        height: SIZE.iconTile,
        justifyContent: "center",
        borderRadius: RADIUS.pill,
    },
});
