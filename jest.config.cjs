const projectFor = platform => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
    testMatch: ["<rootDir>/__tests__/app/*.test.jsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/app/phone/setup.js"],
    transform: { "\\.[jt]sx?$": "babel-jest" },
    transformIgnorePatterns: [
        "node_modules/(?!(@?react-native|@react-navigation|@notifee|@shopify|p-limit|yocto-queue|quick-lru|standard-navigation))",
    ],
});

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 120_000 };
