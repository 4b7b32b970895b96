// Prefixes of the packages that ship only ES modules, Flow or JSX.
const transformedPackages = [
    "@expo",
    "@gorhom",
    "@noble",
    "@panva/hpke-noble",
    "@react-native",
    "@react-navigation",
    "@scure",
    "@shopify/flash-list",
    "expo",
    "hpke",
    "kysely",
    "nativewind",
    "react-native",
    "standard-navigation",
    "ts-mls",
    "uuid",
];

module.exports = {
    globalSetup: "<rootDir>/test/global-setup.mjs",
    globalTeardown: "<rootDir>/test/global-teardown.mjs",
    testTimeout: 120_000,
    projects: ["ios", "android"].map((platform) => ({
        preset: `jest-expo/${platform}`,
        resolver: "react-native-worklets/jest/resolver",
        setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/network-setup.js"],
        setupFilesAfterEnv: ["<rootDir>/test/native-mocks.ts"],
        transformIgnorePatterns: [
            `/node_modules/(?!${transformedPackages.join("|")})`,
            "/node_modules/@react-native/babel-preset/",
        ],
    })),
};
