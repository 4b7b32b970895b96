import { glob } from "tinyglobby";
import { expect, test } from "vitest";

import { ROOT_DIRECTORY } from "../expo-cli";
import { readAndroidManifest, readPlist, readProjectFile } from "./read-project";

// List a permission with its use. Block an unused one in app-permissions.ts.
const ANDROID_PERMISSIONS = [
    "android.permission.ACCESS_NETWORK_STATE", // Network monitor
    "android.permission.ACCESS_WIFI_STATE", // Network monitor
    "android.permission.BLUETOOTH", // Headsets in calls, before Android 12
    "android.permission.BLUETOOTH_CONNECT", // Headsets in calls
    "android.permission.CAMERA", // Calls and photos
    "android.permission.DETECT_SCREEN_CAPTURE", // expo-screen-capture fails to load without it
    "android.permission.FOREGROUND_SERVICE", // Calls in the background
    "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK", // Call audio in the background
    "android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION", // Screen share
    "android.permission.FOREGROUND_SERVICE_MICROPHONE", // The microphone in the background
    "android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING", // The socket in the background
    "android.permission.INTERNET", // The server
    "android.permission.MODIFY_AUDIO_SETTINGS", // Speaker or earpiece
    "android.permission.POST_NOTIFICATIONS", // Notifications
    "android.permission.READ_CALENDAR", // Device calendar sync
    "android.permission.RECEIVE_BOOT_COMPLETED", // Reminders after a restart
    "android.permission.RECORD_AUDIO", // Calls
    "android.permission.SCHEDULE_EXACT_ALARM", // Reminders, before Android 13
    "android.permission.USE_BIOMETRIC", // App lock
    "android.permission.USE_EXACT_ALARM", // Reminders
    "android.permission.USE_FINGERPRINT", // App lock, before Android 9
    "android.permission.VIBRATE", // Haptics
    "android.permission.WAKE_LOCK", // Calls with the screen off
    "android.permission.WRITE_CALENDAR", // Device calendar sync
    "android.permission.WRITE_EXTERNAL_STORAGE", // The camera, before Android 10
];

const IOS_USAGE_DESCRIPTIONS = [
    "NSCalendarsFullAccessUsageDescription", // Device calendar sync
    "NSCalendarsUsageDescription", // Device calendar sync before iOS 17
    "NSCameraUsageDescription", // Calls and photos
    "NSFaceIDUsageDescription", // App lock
    "NSLocalNetworkUsageDescription", // A server on the same network
    "NSMicrophoneUsageDescription", // Calls
    "NSPhotoLibraryAddUsageDescription", // "Save Image" in the share sheet
    "NSPhotoLibraryUsageDescription", // App Review requires it of every app that links the photo picker
];

test("Android requests exactly the listed permissions", async () => {
    expect(await listAndroidPermissions()).toEqual(new Set(ANDROID_PERMISSIONS));
});

test("iOS requests exactly the listed permissions", async () => {
    const keys = Object.keys(await readPlist()).filter((key) => key.endsWith("UsageDescription"));

    expect(new Set(keys)).toEqual(new Set(IOS_USAGE_DESCRIPTIONS));
});

test("Android requests the storage permission only up to Android 9", async () => {
    const { manifest } = await readAndroidManifest();

    expect(manifest["uses-permission"]?.map(({ $ }) => $)).toContainEqual({
        "android:maxSdkVersion": "28",
        "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
        "tools:replace": "android:maxSdkVersion",
    });
});

test("iOS keeps no library's default permission text", async () => {
    const infoPlist = await readPlist();

    for (const key of IOS_USAGE_DESCRIPTIONS) expect(infoPlist[key]).toMatch(/^Kontor /);
});

test.for(["de", "en", "fr"])("iOS has each permission text in language %s", async (language) => {
    const strings = await readProjectFile(
        `ios/Kontor/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings.match(/^\w+(?= = "Kontor [^"]+";$)/gm)).toEqual(IOS_USAGE_DESCRIPTIONS);
});

/** Merges the manifests of the app and its npm libraries, as Gradle does. */
async function listAndroidPermissions(): Promise<Set<string>> {
    const libraryManifestPaths = await glob(
        "{,apps/mobile/}node_modules/{,@*/}*/android/src/main/AndroidManifest.xml",
        { absolute: true, cwd: ROOT_DIRECTORY },
    );
    const manifests = await Promise.all([
        readAndroidManifest(),
        ...libraryManifestPaths.map((filePath) => readAndroidManifest(filePath)),
    ]);
    const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
    const blockedNames = entries
        .filter((entry) => entry.$["tools:node"] === "remove")
        .map((entry) => entry.$["android:name"]);
    const names = entries.map((entry) => entry.$["android:name"]);
    return new Set(names.filter((name) => !blockedNames.includes(name)));
}
