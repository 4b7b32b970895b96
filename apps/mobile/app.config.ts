// Expo transpiles only this file; tsx lets it import other TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { z } from "zod";

import {
    ADDED_ANDROID_PERMISSIONS,
    BLOCKED_ANDROID_PERMISSIONS,
    getUsageDescriptions,
} from "./app-permissions";
import { version } from "./package.json";
import { themeColors } from "./src/theme/tokens";

const {
    KONTOR_APPLE_TEAM_ID: appleTeamId,
    KONTOR_APPLICATION_ID: applicationId,
    KONTOR_BUILD_VARIANT: buildVariant,
    KONTOR_SERVER_URL: defaultServerUrl,
} = z
    .object({
        KONTOR_APPLE_TEAM_ID: z.string().optional(),
        KONTOR_APPLICATION_ID: z.string().default("eu.kontor.app"),
        KONTOR_BUILD_VARIANT: z.enum(["development", "release"]).default("release"),
        KONTOR_SERVER_URL: z.url().default("https://kontor.example"),
    })
    .parse(process.env);
const backgroundColor = themeColors.dark.background;

const config: ExpoConfig = {
    name: "Kontor",
    slug: "kontor",
    scheme: "kontor",
    version,
    platforms: ["ios", "android"],
    icon: "./assets/icon.png",
    backgroundColor,
    userInterfaceStyle: "automatic",
    extra: { defaultServerUrl },
    locales: {
        de: { ios: getUsageDescriptions("de") },
        en: { ios: getUsageDescriptions("en") },
        fr: { ios: getUsageDescriptions("fr") },
    },
    ios: {
        appleTeamId,
        bundleIdentifier: applicationId,
        infoPlist: {
            ...getUsageDescriptions("en"),
            // A development build loads its bundle from Metro over the local network.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: buildVariant === "development",
            },
            // A call continues in the background.
            UIBackgroundModes: ["audio"],
        },
    },
    android: {
        package: applicationId,
        adaptiveIcon: {
            backgroundColor,
            foregroundImage: "./assets/adaptive-icon.png",
            monochromeImage: "./assets/adaptive-icon.png",
        },
        allowBackup: false,
        permissions: ADDED_ANDROID_PERMISSIONS,
        blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
        // The manifest of the debug variant overrides `usesCleartextTraffic`.
        ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
        ["expo-calendar", { remindersPermission: false }],
        ["expo-dev-client", { addGeneratedScheme: false }],
        "expo-image-picker",
        "expo-local-authentication",
        ["expo-localization", { supportedLocales: ["en", "de", "fr"] }],
        [
            "expo-notifications",
            { color: themeColors.dark.accent, icon: "./assets/splash-icon.png" },
        ],
        ["expo-secure-store", { configureAndroidBackup: false }],
        [
            "expo-splash-screen",
            { backgroundColor, image: "./assets/splash-icon.png", imageWidth: 140 },
        ],
        ["expo-sqlite", { enableFTS: true, useSQLCipher: true }],
        "./plugins/with-backups-disabled.ts",
        "./plugins/with-camera-storage-permission.ts",
        "./plugins/with-foreground-service.ts",
        "./plugins/with-screen-share.ts",
        "@bacons/apple-targets",
        "@config-plugins/react-native-webrtc",
    ],
};

export default config;
