// Expo transpiles only this file; tsx lets it import other TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { z } from "zod";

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
const faceIDPermission = "Kontor uses Face ID to unlock the app if you turn on the app lock.";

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
    ios: {
        appleTeamId,
        bundleIdentifier: applicationId,
        infoPlist: {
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
        permissions: [
            // Routes call audio to a headset.
            "android.permission.BLUETOOTH_CONNECT",
            // Android may otherwise delay a reminder past the start of its event.
            "android.permission.SCHEDULE_EXACT_ALARM",
            "android.permission.USE_EXACT_ALARM",
        ],
        // Expo's template and expo-screen-capture request these.
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.READ_MEDIA_IMAGES",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.WRITE_EXTERNAL_STORAGE",
            // expo-auth-session depends on expo-application, which links the Play install referrer.
            "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
        ],
    },
    plugins: [
        // The manifest of the debug variant overrides `usesCleartextTraffic`.
        ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
        [
            "expo-calendar",
            {
                calendarPermission:
                    "Kontor copies your meetings to its own calendar on this device.",
                remindersPermission: false,
            },
        ],
        ["expo-dev-client", { addGeneratedScheme: false }],
        [
            "expo-image-picker",
            { photosPermission: "Kontor uploads only the photos and videos that you choose." },
        ],
        ["expo-local-authentication", { faceIDPermission }],
        ["expo-localization", { supportedLocales: ["en", "de", "fr"] }],
        [
            "expo-notifications",
            { color: themeColors.dark.accent, icon: "./assets/splash-icon.png" },
        ],
        ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission }],
        [
            "expo-splash-screen",
            { backgroundColor, image: "./assets/splash-icon.png", imageWidth: 140 },
        ],
        ["expo-sqlite", { enableFTS: true, useSQLCipher: true }],
        "./plugins/with-backups-disabled.ts",
        "./plugins/with-foreground-service.ts",
        "./plugins/with-screen-share.ts",
        "@bacons/apple-targets",
        [
            "@config-plugins/react-native-webrtc",
            {
                cameraPermission: "Kontor uses the camera in calls and for photos that you send.",
                microphonePermission:
                    "Kontor uses the microphone in calls and for videos that you send.",
            },
        ],
    ],
};

export default config;
