import { readFile } from "node:fs/promises";
import path from "node:path";

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    XML,
} from "expo/config-plugins";

const SERVICE_CLASS_NAME = "eu.kontor.foregroundservice.ForegroundService";

/** Must cover every type in src/platform/foreground-service.ts. */
const PERMISSIONS_BY_SERVICE_TYPE = {
    mediaPlayback: "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    microphone: "android.permission.FOREGROUND_SERVICE_MICROPHONE",
    remoteMessaging: "android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING",
};

const withServiceDeclaration: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            manifestConfig.modResults,
        );
        const otherServices = (application.service ?? []).filter(
            (service) => service.$["android:name"] !== SERVICE_CLASS_NAME,
        );
        const attributes = {
            "android:exported": "false" as const,
            "android:foregroundServiceType": Object.keys(PERMISSIONS_BY_SERVICE_TYPE).join("|"),
            "android:name": SERVICE_CLASS_NAME,
        };
        application.service = [...otherServices, { $: attributes }];
        return manifestConfig;
    });

const withServicePermissions: ConfigPlugin = (config) =>
    AndroidConfig.Permissions.withPermissions(config, [
        "android.permission.FOREGROUND_SERVICE",
        ...Object.values(PERMISSIONS_BY_SERVICE_TYPE),
    ]);

/** This service and react-native-webrtc's look the drawable up by the name `ic_notification`. */
const withNotificationIcon: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const { platformProjectRoot, projectRoot } = modConfig.modRequest;
            const mark = await readFile(path.join(projectRoot, "assets/mark.svg"), "utf8");
            const [, width, height, pathData] =
                /viewBox="0 0 (\d+) (\d+)".* d="([^"]+)"/s.exec(mark) ?? [];
            if (pathData === undefined) throw new Error("assets/mark.svg has no viewBox and path");
            await XML.writeXMLAsync({
                path: path.join(
                    platformProjectRoot,
                    "app/src/main/res/drawable/ic_notification.xml",
                ),
                xml: {
                    vector: {
                        $: {
                            "android:height": "24dp",
                            "android:viewportHeight": height,
                            "android:viewportWidth": width,
                            "android:width": "24dp",
                            "xmlns:android": "http://schemas.android.com/apk/res/android",
                        },
                        path: {
                            $: {
                                "android:fillColor": "#FFFFFFFF",
                                "android:fillType": "evenOdd",
                                "android:pathData": pathData,
                            },
                        },
                    },
                },
            });
            return modConfig;
        },
    ]);

const withForegroundService: ConfigPlugin = (config) =>
    withPlugins(config, [withServiceDeclaration, withServicePermissions, withNotificationIcon]);

export default withForegroundService;
