import js from "@eslint/js";
import reactNative from "@react-native/eslint-config/flat";
import globals from "globals";

// Imports run one way: a folder may use only those after it.
const LAYERS = [
    ["Routes"],
    ["Screens"],
    ["Components"],
    ["stores"],
    ["Sync"],
    ["Api", "Device"],
    ["Config"],
    ["Revenue"],
];

const forbidImports = (files, group, message) => ({
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const layerRules = LAYERS.flatMap((folders, depth) =>
    folders.map(folder => {
        const above = LAYERS.slice(0, depth + 1)
            .flat()
            .filter(other => other !== folder);
        const outside = ["server", "sandbox", "web", ...above].map(name => `../**/${name}/*`);
        const react = ["Sync", "Api", "Revenue"].includes(folder) ? ["react", "react-native"] : [];
        return forbidImports(
            [`src/${folder}/**`],
            [...outside, ...react],
            `${folder} may not depend on this.`,
        );
    }),
);

// These pass in Jest and Chromium, and fail on a phone.
const MISSING_ON_PHONES = {
    globals: [
        "structuredClone",
        "TextDecoder",
        "crypto",
        "DOMException",
        "EventSource",
        "URL",
        "URLSearchParams",
    ],
    methods: ["toSorted", "formatToParts"],
    statics: {
        Object: ["groupBy"],
        Promise: ["withResolvers"],
        Array: ["fromAsync"],
        Intl: ["RelativeTimeFormat", "DisplayNames", "PluralRules"],
        AbortSignal: ["timeout", "any"],
    },
};

const APP_FILES = ["index.js", "src/**/*.{js,jsx}", "web/*.js", "__tests__/app/**/*.{js,jsx}"];
const [{ plugins, rules, settings }] = reactNative.filter(
    config => config.plugins?.["react-hooks"],
);

export default [
    { ignores: ["android", "ios", "dist"] },
    js.configs.recommended,
    {
        files: ["**/*.{js,jsx,cjs}"],
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        rules: {
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            curly: ["error", "multi-line"],
            eqeqeq: "error",
            "prefer-const": "error",
        },
    },
    { ignores: ["src/**", "web/**", "common/**"], languageOptions: { globals: globals.node } },
    {
        files: APP_FILES,
        plugins,
        settings,
        languageOptions: { globals: { ...globals["shared-node-browser"], __DEV__: "readonly" } },
        rules: Object.fromEntries(Object.entries(rules).filter(([name]) => /^react/.test(name))),
    },
    {
        files: ["**/*.web.js", "web/*.js", "web/public/launch-theme.js", "e2e/**", "bench/**"],
        languageOptions: { globals: globals.browser },
    },
    { files: ["web/public/*.js"], languageOptions: { globals: globals.serviceworker } },
    { files: ["__tests__/app/**"], languageOptions: { globals: globals.jest } },
    {
        files: ["src/**", "common/**"],
        ignores: ["**/*.web.js"],
        rules: {
            "no-restricted-globals": ["error", ...MISSING_ON_PHONES.globals],
            "no-restricted-properties": [
                "error",
                ...MISSING_ON_PHONES.methods.map(property => ({ property })),
                ...Object.entries(MISSING_ON_PHONES.statics).flatMap(([object, properties]) =>
                    properties.map(property => ({ object, property })),
                ),
            ],
        },
    },
    ...layerRules,
    forbidImports(
        ["server/**"],
        ["**/sandbox/*", "**/src/*"],
        "The backend shares only common/ with the app, and knows nothing of the sandbox.",
    ),
];
