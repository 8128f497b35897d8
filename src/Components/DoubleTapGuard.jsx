import { useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { forgetTap, useLastTap } from "../stores/lastTap.js";

const DOUBLE_TAP_MS = 500;
// How far the second half of a double tap can stray from the first.
const REACH = 24;

/**
 * A tap can put a new control under the finger, which the second half of a double tap would press. So the
 * spot that was tapped is covered for a moment. The rest of the screen takes taps as usual.
 */
const DoubleTapGuard = () => {
    const tap = useLastTap(state => state.tap);
    useEffect(() => {
        const timer = tap && setTimeout(forgetTap, DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [tap]);
    if (!tap?.x) return null;
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]} aria-hidden>
            {/* A browser moves a touch to the nearest control, so the cover has to be one. */}
            <Pressable
                tabIndex={-1}
                android_disableSound
                // The keyboard's focus stays where the first tap put it, and a wheel scrolls what is beneath.
                onMouseDown={event => event.preventDefault()}
                onWheel={forgetTap}
                style={[styles.cover, { left: tap.x - REACH, top: tap.y - REACH }]}
            />
        </View>
    );
};

export default DoubleTapGuard;

const styles = StyleSheet.create({
    layer: { overflow: "hidden", pointerEvents: "box-none" },
    cover: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
