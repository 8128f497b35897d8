import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";
import appJson from "./app.json" with { type: "json" };
import { PALETTES } from "./src/Config/colors.js";

export default defineConfig({
    root: "web",
    logLevel: "warn",
    define: { __DEV__: "false", global: "globalThis" },
    resolve: {
        alias: [
            { find: /^react-native$/, replacement: "react-native-web" },
            {
                find: "react-native-linear-gradient",
                replacement: "react-native-web-linear-gradient",
            },
        ],
        extensions: [".web.js", ".web.jsx", ".mjs", ".js", ".jsx", ".json"],
    },
    // Default imports of CommonJS packages then resolve as they do under Metro.
    legacy: { inconsistentCjsInterop: true },
    build: {
        outDir: "../dist",
        emptyOutDir: true,
        assetsInlineLimit: 0,
        chunkSizeWarningLimit: 2000,
        // The libraries' "use client" lines mean nothing without server components.
        rolldownOptions: { checks: { moduleLevelDirective: false } },
    },
    plugins: [
        VitePWA({
            injectRegister: "script-defer",
            manifest: {
                name: appJson.displayName,
                short_name: appJson.displayName,
                theme_color: PALETTES.light.header,
                background_color: PALETTES.light.header,
                icons: [192, 512].map(size => ({
                    src: `icon-${size}.png`,
                    sizes: `${size}x${size}`,
                    type: "image/png",
                })),
            },
            workbox: {
                globPatterns: ["**/*.{html,js,css,ttf}"],
                navigateFallback: null,
                importScripts: ["page-loads.js", "notification-taps.js"],
                skipWaiting: true,
                clientsClaim: true,
            },
        }),
    ],
});
