import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import DoubleTapGuard from "./Components/DoubleTapGuard.jsx";
import Toasts from "./Components/Toasts.jsx";
import { useColors } from "./Components/useColors.js";
import { applyTheme } from "./Device/appearance";
import RootRoutes from "./Routes/RootRoutes.jsx";
import CrashScreen from "./Screens/crash/CrashScreen.jsx";
import { launch } from "./stores/launch.js";
import { queryClient } from "./stores/queries.js";
import { useSettings } from "./stores/settings.js";

const App = () => {
    // The root shows alone for a frame at launch, so it has the colour of the first screen.
    const [backgroundColor] = useColors().brandGradient;
    const theme = useSettings(settings => settings.theme);
    useEffect(launch, []);
    useEffect(() => applyTheme(theme), [theme]);
    return (
        <GestureHandlerRootView style={[styles.fill, { backgroundColor }]}>
            <SafeAreaProvider>
                <QueryClientProvider client={queryClient}>
                    <StatusBar barStyle="light-content" />
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                        <RootRoutes />
                    </ErrorBoundary>
                    <Toasts />
                    <DoubleTapGuard />
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
