import { expect, test } from "vitest";

import { readAndroidApplication, readPlist, readProjectFile } from "./read-project";

const APP_GROUP_ID = "group.eu.kontor.app";
const EXTENSION_ID = "eu.kontor.app.broadcast";

test("Android declares a private foreground service for call audio", async () => {
    const { service } = await readAndroidApplication();

    expect(service?.map(({ $ }) => $)).toContainEqual({
        "android:exported": "false",
        "android:foregroundServiceType": expect.stringContaining("mediaPlayback|microphone"),
        "android:name": "eu.kontor.foregroundservice.ForegroundService",
    });
});

test("Android enables the media projection service at launch", async () => {
    const source = await readProjectFile(
        "android/app/src/main/java/eu/kontor/app/MainApplication.kt",
    );

    expect(source).toMatch(/enableMediaProjectionService = true.*loadReactNative\(this\)/s);
});

test("Android has the notification icon that both services look up", async () => {
    const drawable = await readProjectFile("android/app/src/main/res/drawable/ic_notification.xml");

    expect(drawable).toContain('android:pathData="M');
});

test("iOS continues call audio in the background", async () => {
    expect((await readPlist()).UIBackgroundModes).toContain("audio");
});

test("iOS tells react-native-webrtc the App Group and the broadcast extension", async () => {
    expect(await readPlist()).toMatchObject({
        RTCAppGroupIdentifier: APP_GROUP_ID,
        RTCScreenSharingExtension: EXTENSION_ID,
    });
});

test("iOS embeds a broadcast upload extension", async () => {
    const project = await readProjectFile("ios/Kontor.xcodeproj/project.pbxproj");

    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${EXTENSION_ID}`);
    expect(project).toMatch(/KontorBroadcast\.appex in Embed/);
    expect(await readPlist("targets/broadcast/Info.plist")).toMatchObject({
        NSExtension: { NSExtensionPointIdentifier: "com.apple.broadcast-services-upload" },
    });
});

test.each([
    "ios/Kontor/Kontor.entitlements",
    "ios/.targets/KontorBroadcast/generated.entitlements",
])("%s grants the App Group", async (filePath) => {
    expect(await readPlist(filePath)).toMatchObject({
        "com.apple.security.application-groups": [APP_GROUP_ID],
    });
});
